import {resolveDayRange, type DateSelection} from '../domain/date-selection';
import type {Currency, Money} from '../models/common.model';
import {groupBy, sumBy} from '../utils/collections';
import {getTotalBalance} from './cash-book.service';
import {getDebtTotals} from './customer-list.service';
import {getProfitAndLoss} from './profit.service';
import {getSettings} from './settings.service';
import {getToday, type StoreContext} from './store-context';

/** `revenue` and `profit` cover a range; `receivables` and `cash` are as of now. */
export interface StoreOverview {
  currency: Currency;
  revenue: Money;
  profit: Money;
  receivables: Money;
  cash: Money;
}

/** A preset in `dates` is resolved in the store's own UTC offset. */
export async function readStoreOverview(
  context: StoreContext,
  dates: DateSelection,
): Promise<StoreOverview> {
  const range = resolveDayRange(dates, getToday(context));
  const {revenue, profit} = await getProfitAndLoss(context, {range});
  return {
    currency: getSettings(context).currency,
    revenue,
    profit,
    receivables: getDebtTotals(context).total,
    cash: getTotalBalance(context),
  };
}

/** Returns one total per currency, since amounts are never converted. */
export function sumOverviews(
  overviews: readonly StoreOverview[],
): StoreOverview[] {
  return Array.from(
    groupBy(overviews, overview => overview.currency),
    ([currency, group]) => ({
      currency,
      revenue: sumBy(group, overview => overview.revenue),
      profit: sumBy(group, overview => overview.profit),
      receivables: sumBy(group, overview => overview.receivables),
      cash: sumBy(group, overview => overview.cash),
    }),
  );
}
