import type {Day, DayRange} from '../models/common.model';
import {addDays, getMonthRange} from './day';

const PRESET_RESOLVERS = {
  today: today => ({from: today, to: today}),
  yesterday: today => ({from: addDays(today, -1), to: addDays(today, -1)}),
  last7Days: today => ({from: addDays(today, -6), to: today}),
  last30Days: today => ({from: addDays(today, -29), to: today}),
  thisMonth: today => ({from: getMonthRange(today).from, to: today}),
  lastMonth: today => getMonthRange(addDays(getMonthRange(today).from, -1)),
  thisYear: today => ({from: `${today.slice(0, 4)}-01-01`, to: today}),
} satisfies Record<string, (today: Day) => DayRange>;

export type DatePreset = keyof typeof PRESET_RESOLVERS;

/** A preset, which moves with the current day, or a fixed range. */
export type DateSelection = DatePreset | DayRange;

export function resolveDayRange(
  selection: DateSelection,
  today: Day,
): DayRange {
  return typeof selection === 'string'
    ? PRESET_RESOLVERS[selection](today)
    : selection;
}
