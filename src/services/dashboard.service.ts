import {resolveDayRange} from '../domain/date-selection';
import {getMonthRange, listDays} from '../domain/day';
import {
  getPreviousRange,
  type DashboardPeriod,
} from '../domain/period-comparison';
import {assertPermission, hasPermission} from '../domain/permissions';
import type {Day, DayRange, Money, Quantity} from '../models/common.model';
import type {Product} from '../models/product.model';
import {TABLES} from '../storage/tables';
import {TOTALS} from '../storage/totals';
import {createRanking} from '../utils/ranking';
import {getTotalBalance} from './cash-book.service';
import {getDebtTotals} from './customer-list.service';
import {getToday, type StoreContext} from './store-context';

const TOP_PRODUCT_COUNT = 5;

export interface SalesFigures {
  revenue: Money;
  itemQty: Quantity;
  saleCount: number;
}

export interface PeriodFigures {
  current: SalesFigures;
  previous: SalesFigures;
}

export interface DayRevenue {
  day: Day;
  revenue: Money;
}

export interface TopProduct {
  product: Product;
  qty: Quantity;
  revenue: Money;
}

export interface Dashboard {
  period: DashboardPeriod;
  periods: Record<DashboardPeriod, PeriodFigures>;
  /** The days of `period`, and at least the last seven. */
  dailyRevenue: DayRevenue[];
  /** In `period`, by revenue. */
  topProducts: TopProduct[];
  unpaidTotal: Money;
  debtorCount: number;
  /** Null for a cashier. */
  cashTotal: Money | null;
}

async function readTopProducts(
  {view}: StoreContext,
  range: DayRange,
): Promise<TopProduct[]> {
  const sales = await view.readTotals(TOTALS.productSales, {range});
  const products = view.getTable(TABLES.products);
  const listRanks = createRanking(
    sales.listKeys(),
    sales.listAmounts('revenue'),
  );
  // One spare rank, because the row of typed lines is not a product.
  return listRanks(0, TOP_PRODUCT_COUNT + 1)
    .flatMap(productId => products.get(productId) ?? [])
    .map(product => {
      const {qty, revenue} = sales.getRow(product.id);
      return {product, qty, revenue};
    })
    .filter(({revenue}) => revenue > 0)
    .slice(0, TOP_PRODUCT_COUNT);
}

export async function readDashboard(
  context: StoreContext,
  period: DashboardPeriod = 'today',
  today: Day = getToday(context),
): Promise<Dashboard> {
  assertPermission(context.access, 'dashboard');
  // Two whole months are two stored values, and hold every range that is shown.
  const sales = await context.view.readTotals(TOTALS.dailySales, {
    range: {
      from: resolveDayRange('lastMonth', today).from,
      to: getMonthRange(today).to,
    },
  });
  const days = sales.listKeys();
  const revenues = sales.listAmounts('revenue');
  const itemQuantities = sales.listAmounts('itemQty');
  const saleCounts = sales.listAmounts('saleCount');

  function sumRange({from, to}: DayRange): SalesFigures {
    const sums = {revenue: 0, itemQty: 0, saleCount: 0};
    for (let index = 0; index < days.length; index++) {
      const day = days[index] as Day;
      if (day >= from && day <= to) {
        sums.revenue += revenues[index] as number;
        sums.itemQty += itemQuantities[index] as number;
        sums.saleCount += saleCounts[index] as number;
      }
    }
    return sums;
  }
  const comparePeriod = (name: DashboardPeriod): PeriodFigures => ({
    current: sumRange(resolveDayRange(name, today)),
    previous: sumRange(getPreviousRange(name, today)),
  });

  const range = resolveDayRange(period, today);
  const week = resolveDayRange('last7Days', today);
  const {total: unpaidTotal, debtorCount} = getDebtTotals(context);
  return {
    period,
    periods: {
      today: comparePeriod('today'),
      last7Days: comparePeriod('last7Days'),
      thisMonth: comparePeriod('thisMonth'),
    },
    dailyRevenue: listDays(range.from < week.from ? range : week).map(day => ({
      day,
      revenue: revenues[days.indexOf(day)] ?? 0,
    })),
    unpaidTotal,
    debtorCount,
    cashTotal: hasPermission(context.access, 'owner')
      ? getTotalBalance(context)
      : null,
    topProducts: await readTopProducts(context, range),
  };
}
