import {DAY_MS} from '../../src/domain/day';
import {sellProducts} from './sell';

/** Sells as `sellProducts` does, `dayCount` days before now. */
export function sellDaysAgo(context, dayCount, lines, saleFields?) {
  const getTime = () => context.clock.now() - dayCount * DAY_MS;
  const clock = {now: getTime, createRecordTime: getTime};
  return sellProducts({...context, clock}, lines, saleFields);
}
