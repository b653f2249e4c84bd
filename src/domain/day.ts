import type {Day, DayRange} from '../models/common.model';
import {getOrInsert} from '../utils/collections';

// Days are cut by arithmetic on the store's fixed UTC offset, because Hermes
// has no dependable time zones and the phone's zone may not be the store's.

const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

// Formatting or parsing a date costs far more than a look-up, and a shop has few days.
const daysByNumber = new Map<number, Day>();
const numbersByDay = new Map<Day, number>();
const monthRangesByDay = new Map<Day, DayRange>();

function formatDayNumber(dayNumber: number): Day {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
}

function parseDayNumber(day: Day): number {
  return Math.floor(Date.parse(`${day}T00:00:00Z`) / DAY_MS);
}

function fromDayNumber(dayNumber: number): Day {
  return getOrInsert(daysByNumber, dayNumber, formatDayNumber);
}

/** Returns the number of days since 1 January 1970. */
export function toDayNumber(day: Day): number {
  return getOrInsert(numbersByDay, day, parseDayNumber);
}

export function toBusinessDay(at: number, utcOffsetMinutes: number): Day {
  return fromDayNumber(
    Math.floor((at + utcOffsetMinutes * MINUTE_MS) / DAY_MS),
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
  return toDayNumber(day) * DAY_MS - utcOffsetMinutes * MINUTE_MS;
}

export function addDays(day: Day, dayCount: number): Day {
  return fromDayNumber(toDayNumber(day) + dayCount);
}

export function countDays({from, to}: DayRange): number {
  return toDayNumber(to) - toDayNumber(from) + 1;
}

export function listDays({from, to}: DayRange): Day[] {
  const days: Day[] = [];
  const lastNumber = toDayNumber(to);
  for (let number = toDayNumber(from); number <= lastNumber; number++) {
    days.push(fromDayNumber(number));
  }
  return days;
}

/** Returns `YYYY-MM`. */
export function getMonth(day: Day): string {
  return day.slice(0, 7);
}

function calculateMonthRange(day: Day): DayRange {
  const lastDayStart = Date.UTC(
    Number(day.slice(0, 4)),
    Number(day.slice(5, 7)),
    0,
  );
  return {from: `${getMonth(day)}-01`, to: toBusinessDay(lastDayStart, 0)};
}

export function getMonthRange(day: Day): Readonly<DayRange> {
  return getOrInsert(monthRangesByDay, day, calculateMonthRange);
}

/** Returns `YYYY`. */
export function getYear(day: Day): string {
  return day.slice(0, 4);
}

function getYearRange(day: Day): DayRange {
  const year = getYear(day);
  return {from: `${year}-01-01`, to: `${year}-12-31`};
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
    const month = getMonthRange(day);
    let periodEnd = day;
    if (!isCovered(month)) {
      periods.push(day);
    } else if (longestPeriod === 'year' && isCovered(getYearRange(day))) {
      periods.push(getYear(day));
      periodEnd = getYearRange(day).to;
    } else {
      periods.push(getMonth(day));
      periodEnd = month.to;
    }
    day = addDays(periodEnd, 1);
  }
  return periods;
}
