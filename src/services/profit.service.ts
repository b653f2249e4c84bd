import {assertPermission} from '../domain/permissions';
import type {Money} from '../models/common.model';
import type {TotalsQuery} from '../storage/read-totals';
import {TOTALS} from '../storage/totals';
import type {StoreContext} from './store-context';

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

export async function getProfitAndLoss(
  context: StoreContext,
  query: TotalsQuery = {},
): Promise<ProfitAndLoss> {
  assertPermission(context.access, 'owner');
  const sales = (
    await context.view.readTotals(TOTALS.dailySales, query)
  ).sumRows();
  const {costOfGoods, stockLoss, costedLineCount} = (
    await context.view.readTotals(TOTALS.dailyCosts, query)
  ).sumRows();
  const entries = (
    await context.view.readTotals(TOTALS.entries, query)
  ).sumRows();
  const otherIncome = entries.income + sales.rounding;
  const expenses = entries.expense + sales.writtenOff;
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
