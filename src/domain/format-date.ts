import {format} from 'date-fns/format';
import {enUS} from 'date-fns/locale/en-US';
import {id} from 'date-fns/locale/id';
import {parseISO} from 'date-fns/parseISO';
import type {Day, Language} from '../models/common.model';
import {toBusinessDay, toTimeOfDay} from './day';

const LOCALES = {id, en: enUS};

/** Returns `7 Jan 2027`, or follows another date-fns `pattern`. */
export function formatDay(
  day: Day,
  language: Language,
  pattern = 'd MMM yyyy',
): string {
  return format(parseISO(day), pattern, {locale: LOCALES[language]});
}

/** Returns `14.05` in Indonesian and `14:05` in English. */
export function formatTime(
  at: number,
  utcOffsetMinutes: number,
  language: Language,
): string {
  const time = toTimeOfDay(at, utcOffsetMinutes);
  return language === 'id' ? time.replace(':', '.') : time;
}

export function formatDateTime(
  at: number,
  utcOffsetMinutes: number,
  language: Language,
): string {
  const day = formatDay(toBusinessDay(at, utcOffsetMinutes), language);
  return `${day}, ${formatTime(at, utcOffsetMinutes, language)}`;
}
