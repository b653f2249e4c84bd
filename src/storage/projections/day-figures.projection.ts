import {countDays, getMonth, getMonthRange} from '../../domain/day';
import {
  createEmptyMonth,
  sumSalesFigures,
  type SalesFigures,
} from '../../domain/sales-figures';
import type {Day} from '../../models/common.model';
import type {Postings} from '../postings';
import {TABLES} from '../tables';

export function postDayFigures(
  postings: Postings,
  day: Day,
  {revenue = 0, itemQty = 0, saleCount = 0}: Partial<SalesFigures>,
): void {
  const dayIndex = countDays({from: getMonthRange(day).from, to: day}) - 1;
  postings.updateValue(
    TABLES.monthFigures,
    getMonth(day),
    (storedDays, sign) => {
      const days = storedDays?.slice() ?? createEmptyMonth(day);
      days[dayIndex] = sumSalesFigures([
        days[dayIndex] as SalesFigures,
        {
          revenue: sign * revenue,
          itemQty: sign * itemQty,
          saleCount: sign * saleCount,
        },
      ]);
      return days;
    },
  );
}
