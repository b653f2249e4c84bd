import type {Day, Money, Quantity} from '../models/common.model';
import {countDays, getMonthRange} from './day';

/** What the dashboard compares between periods. */
export interface SalesFigures {
  revenue: Money;
  itemQty: Quantity;
  saleCount: number;
}

export function sumSalesFigures(parts: readonly SalesFigures[]): SalesFigures {
  const sums = {revenue: 0, itemQty: 0, saleCount: 0};
  parts.forEach(({revenue, itemQty, saleCount}) => {
    sums.revenue += revenue;
    sums.itemQty += itemQty;
    sums.saleCount += saleCount;
  });
  return sums;
}

/** Returns zeros for each day of the month that `day` is in. */
export function createEmptyMonth(day: Day): SalesFigures[] {
  return new Array(countDays(getMonthRange(day))).fill(sumSalesFigures([]));
}
