import type {Day, DayRange} from '../models/common.model';
import {resolveDayRange} from './date-selection';
import {addDays, countDays} from './day';

export const DASHBOARD_PERIODS = ['today', 'last7Days', 'thisMonth'] as const;
export type DashboardPeriod = (typeof DASHBOARD_PERIODS)[number];

/** Returns yesterday, the 7 days before, or the same days of last month. */
export function getPreviousRange(
  period: DashboardPeriod,
  today: Day,
): DayRange {
  const range = resolveDayRange(period, today);
  const dayCount = countDays(range);
  if (period !== 'thisMonth') {
    return {from: addDays(range.from, -dayCount), to: addDays(range.from, -1)};
  }
  const lastMonth = resolveDayRange('lastMonth', today);
  const sameDay = addDays(lastMonth.from, dayCount - 1);
  return {...lastMonth, to: sameDay < lastMonth.to ? sameDay : lastMonth.to};
}

/** Returns the change in whole percent, or null if `previous` gives no base for one. */
export function calculateChangePercent(
  current: number,
  previous: number,
): number | null {
  return previous > 0
    ? Math.round(((current - previous) * 100) / previous)
    : null;
}
