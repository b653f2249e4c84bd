import {addDays, toBusinessDay} from '../domain/day';
import type {DayRange} from '../models/common.model';
import type {Page} from '../storage/read-page';
import type {StoreContext} from './store-context';

const MAX_DAY = '9999-12-31';

/** Returns the days after `range` that have totals, or null if there are none. */
export async function findLaterRange(
  {view}: StoreContext,
  range: DayRange | undefined,
): Promise<DayRange | null> {
  await view.flush();
  const lastDay = view.getPostedDays()?.to;
  return range && lastDay && range.to < lastDay
    ? {from: addDays(range.to, 1), to: lastDay}
    : null;
}

/**
 * Cuts `range` off at the day on which the newest-first `page` ends. A sparse
 * list that is merged into the page need not be searched any further back.
 */
export function narrowToPage(
  {utcOffsetMinutes}: StoreContext,
  range: DayRange | undefined,
  {nextCursor}: Page<unknown>,
): DayRange | undefined {
  return nextCursor
    ? {
        from: toBusinessDay(nextCursor.at, utcOffsetMinutes),
        to: range?.to ?? MAX_DAY,
      }
    : range;
}
