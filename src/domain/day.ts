import type {Day, DayRange} from '../models/common.model';
import {getOrInsert} from '../utils/collections';

// Days are cut by arithmetic on the store's fixed UTC offset, because Hermes
// has no dependable time zones and the phone's zone may not be the store's.

const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

// Formatting a date costs far more than a look-up, and a shop has few days.
const daysByNumber = new Map<number, Day>();

export function toBusinessDay(at: number, utcOffsetMinutes: number): Day {
  const dayNumber = Math.floor((at + utcOffsetMinutes * MINUTE_MS) / DAY_MS);
  return getOrInsert(daysByNumber, dayNumber, () =>
    new Date(dayNumber * DAY_MS).toISOString().slice(0, 10),
  );
}

/** Returns `HH:mm` in the store's offset. */
export function toTimeOfDay(at: number, utcOffsetMinutes: number): string {
  const time = new Date(at + utcOffsetMinutes * MINUTE_MS);
  const hours = String(time.getUTCHours()).padStart(2, '0');
  const minutes = String(time.getUTCMinutes()).padStart(2, '0');
  return `${hours}:${minutes}`;
}

export function getDayStart(day: Day, utcOffsetMinutes: number): number {
  return Date.parse(`${day}T00:00:00Z`) - utcOffsetMinutes * MINUTE_MS;
}

export function addDays(day: Day, dayCount: number): Day {
  return toBusinessDay(getDayStart(day, 0) + dayCount * DAY_MS, 0);
}

export function countDays({from, to}: DayRange): number {
  return (getDayStart(to, 0) - getDayStart(from, 0)) / DAY_MS + 1;
}

export function listDays(range: DayRange): Day[] {
  return Array.from({length: countDays(range)}, (_, index) =>
    addDays(range.from, index),
  );
}

/** Returns `YYYY-MM`. */
export function getMonth(day: Day): string {
  return day.slice(0, 7);
}

export function getMonthRange(day: Day): DayRange {
  const lastDayStart = Date.UTC(
    Number(day.slice(0, 4)),
    Number(day.slice(5, 7)),
    0,
  );
  return {from: `${getMonth(day)}-01`, to: toBusinessDay(lastDayStart, 0)};
}

/** Returns `YYYY`. */
export function getYear(day: Day): string {
  return day.slice(0, 4);
}

/**
 * Covers the days that `range` shares with `bounds` by whole years (`YYYY`), whole
 * months (`YYYY-MM`) and single days. A period may reach past `range` only where
 * it also reaches past `bounds`.
 */
export function splitIntoPeriods(
  range: DayRange,
  bounds: DayRange,
  longestPeriod: 'year' | 'month',
): string[] {
  const firstDay = range.from > bounds.from ? range.from : bounds.from;
  const lastDay = range.to < bounds.to ? range.to : bounds.to;
  const isCovered = ({from, to}: DayRange) =>
    (from >= firstDay || firstDay === bounds.from) &&
    (to <= lastDay || lastDay === bounds.to);

  const periods: string[] = [];
  let day = firstDay;
  while (day <= lastDay) {
    const year = getYear(day);
    const month = getMonthRange(day);
    const yearRange = {from: `${year}-01-01`, to: `${year}-12-31`};
    let periodEnd = day;
    if (longestPeriod === 'year' && isCovered(yearRange)) {
      periods.push(year);
      periodEnd = yearRange.to;
    } else if (isCovered(month)) {
      periods.push(getMonth(day));
      periodEnd = month.to;
    } else {
      periods.push(day);
    }
    day = addDays(periodEnd, 1);
  }
  return periods;
}
