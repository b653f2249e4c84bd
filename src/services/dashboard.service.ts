import {resolveDayRange} from '../domain/date-selection';
import {getMonth, listDays, toDayNumber} from '../domain/day';
import {
  getPreviousRange,
  type DashboardPeriod,
} from '../domain/period-comparison';
import {assertPermission, hasPermission} from '../domain/permissions';
import {
  createEmptyMonth,
  sumSalesFigures,
  type SalesFigures,
} from '../domain/sales-figures';
import type {Day, DayRange, Money, Quantity} from '../models/common.model';
import type {Product} from '../models/product.model';
import type {TotalsResult} from '../storage/read-totals';
import {TABLES} from '../storage/tables';
import {TOTALS} from '../storage/totals';
import {TOP_ROW_COUNT} from '../storage/totals-format';
import {createRanking} from '../utils/ranking';
import {getTotalBalance} from './cash-book.service';
import {getDebtTotals} from './customer-list.service';
import {findProduct} from './product.service';
import {getToday, type StoreContext} from './store-context';

/** One top row is spare, because the row of typed lines is not a product. */
const TOP_PRODUCT_COUNT = TOP_ROW_COUNT - 1;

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

/** Returns a function that gives each day's figures, for a range within this month and the last. */
function createDayReader(
  {view}: StoreContext,
  today: Day,
): (range: DayRange) => SalesFigures[] {
  const months = view.getTable(TABLES.monthFigures);
  const getMonthDays = (day: Day) =>
    months.get(getMonth(day)) ?? createEmptyMonth(day);
  const firstDay = resolveDayRange('lastMonth', today).from;
  const firstNumber = toDayNumber(firstDay);
  const days = getMonthDays(firstDay).concat(getMonthDays(today));
  return ({from, to}) =>
    days.slice(
      toDayNumber(from) - firstNumber,
      toDayNumber(to) - firstNumber + 1,
    );
}

function listTopProducts(
  context: StoreContext,
  sales: TotalsResult<'qty' | 'revenue'>,
): TopProduct[] {
  const quantities = sales.listAmounts('qty');
  const revenues = sales.listAmounts('revenue');
  const listRanks = createRanking(revenues, index => sales.getKey(index));
  const topProducts: TopProduct[] = [];
  listRanks(0, TOP_ROW_COUNT).forEach(index => {
    const product = findProduct(context, sales.getKey(index));
    const revenue = revenues[index] as Money;
    if (product && revenue > 0) {
      topProducts.push({product, qty: quantities[index] as Quantity, revenue});
    }
  });
  return topProducts.slice(0, TOP_PRODUCT_COUNT);
}

export async function readDashboard(
  context: StoreContext,
  period: DashboardPeriod = 'today',
  today: Day = getToday(context),
): Promise<Dashboard> {
  assertPermission(context.access, 'dashboard');
  const range = resolveDayRange(period, today);
  const [productSales] = await context.view.readManyTotals([
    {totals: TOTALS.productSales, range, isTopOnly: true},
  ]);
  const readDays = createDayReader(context, today);
  const comparePeriod = (name: DashboardPeriod): PeriodFigures => ({
    current: sumSalesFigures(readDays(resolveDayRange(name, today))),
    previous: sumSalesFigures(readDays(getPreviousRange(name, today))),
  });

  const week = resolveDayRange('last7Days', today);
  const chartRange = range.from < week.from ? range : week;
  const chartDays = listDays(chartRange);
  const {total: unpaidTotal, debtorCount} = getDebtTotals(context);
  return {
    period,
    periods: {
      today: comparePeriod('today'),
      last7Days: comparePeriod('last7Days'),
      thisMonth: comparePeriod('thisMonth'),
    },
    dailyRevenue: readDays(chartRange).map(({revenue}, index) => ({
      day: chartDays[index] as Day,
      revenue,
    })),
    unpaidTotal,
    debtorCount,
    cashTotal: hasPermission(context.access, 'owner')
      ? getTotalBalance(context)
      : null,
    topProducts: listTopProducts(context, productSales),
  };
}
