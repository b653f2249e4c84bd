import {assertPermission} from '../domain/permissions';
import type {Money} from '../models/common.model';
import type {TotalsQuery} from '../storage/read-totals';
import {selectColumns, TOTALS} from '../storage/totals';
import type {StoreContext} from './store-context';

const SALES_TOTALS = selectColumns(TOTALS.dailySales, [
  'revenue',
  'returnedRevenue',
  'rounding',
  'writtenOff',
  'lineCount',
]);

export interface ProfitAndLoss {
  revenue: Money;
  costOfGoods: Money;
  /** Includes cash rounding. */
  otherIncome: Money;
  /** Includes debts written off. */
  expenses: Money;
  profit: Money;
  stockLoss: Money;
  profitAfterLoss: Money;
  /** Sale lines that count at no cost because none is known. */
  uncostedLineCount: number;
}

/** The stored totals that profit is calculated from. */
export async function readProfitTotals(
  context: StoreContext,
  query: TotalsQuery,
) {
  assertPermission(context.access, 'owner');
  const [sales, costs, entries] = await context.view.readSummary(
    [SALES_TOTALS, TOTALS.dailyCosts, TOTALS.entries],
    query,
  );
  return {sales: sales.sumRows(), costs: costs.sumRows(), entries};
}

export function calculateProfitAndLoss({
  sales,
  costs: {costOfGoods, stockLoss, costedLineCount},
  entries,
}: Awaited<ReturnType<typeof readProfitTotals>>): ProfitAndLoss {
  const {income, expense} = entries.sumRows();
  const otherIncome = income + sales.rounding;
  const expenses = expense + sales.writtenOff;
  const profit = sales.revenue - costOfGoods + otherIncome - expenses;
  return {
    revenue: sales.revenue,
    costOfGoods,
    otherIncome,
    expenses,
    profit,
    stockLoss,
    profitAfterLoss: profit - stockLoss,
    uncostedLineCount: sales.lineCount - costedLineCount,
  };
}

export async function getProfitAndLoss(
  context: StoreContext,
  query: TotalsQuery = {},
): Promise<ProfitAndLoss> {
  return calculateProfitAndLoss(await readProfitTotals(context, query));
}
