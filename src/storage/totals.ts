import {CONCESSION_FIGURES} from '../models/shift.model';
import type {Scope, TotalsDefinition} from './definitions';

function defineTotals<const Column extends string>(
  name: string,
  scopes: readonly Scope[],
  columns: readonly Column[],
  options?: Pick<TotalsDefinition<NoInfer<Column>>, 'keyedBy' | 'rankedBy'>,
): TotalsDefinition<Column> {
  return {name, scopes, columns, storedColumns: columns, ...options};
}

function defineDailyTotals<const Column extends string>(
  name: string,
  scope: Scope,
  columns: readonly Column[],
): TotalsDefinition<Column> {
  return defineTotals(name, [scope], columns, {keyedBy: 'day'});
}

/** For a read that need not parse the other columns. */
export function selectColumns<Column extends string, Selected extends Column>(
  {name, scopes, storedColumns, keyedBy}: TotalsDefinition<Column>,
  columns: readonly Selected[],
): TotalsDefinition<Selected> {
  return {name, scopes, columns, storedColumns, keyedBy};
}

/** The row key of typed lines in `productSales`, and of purchases with no supplier. */
export const NO_ID = '';

export const TOTALS = {
  /**
   * Keyed by day. `revenue`, `tax`, `itemQty` and `rounding` are net of returns,
   * and `received` of refunds. Voided sales count only in `voidCount` and `received`.
   */
  dailySales: defineDailyTotals('dailySales', 'shared', [
    'saleCount',
    'revenue',
    'tax',
    'taxableRevenue',
    'itemQty',
    'lineCount',
    'discount',
    'rounding',
    'received',
    'returnedRevenue',
    'returnedTax',
    'writtenOff',
    'voidCount',
  ]),
  /** Keyed by day. Sale lines with no cost are `lineCount` less `costedLineCount`. */
  dailyCosts: defineDailyTotals('dailyCosts', 'private', [
    'costOfGoods',
    'costedLineCount',
    'stockLoss',
  ]),
  /**
   * Keyed by product; net of returns, in base units. `lineCount` counts sold and
   * returned lines alike, so every product with a cost of goods has a row here.
   */
  productSales: defineTotals(
    'productSales',
    ['shared'],
    ['qty', 'revenue', 'lineCount'],
    {keyedBy: 'product', rankedBy: 'revenue'},
  ),
  /** Keyed by product; a bundle carries the cost of its components. */
  productCostOfGoods: defineTotals(
    'productCostOfGoods',
    ['private'],
    ['costOfGoods'],
    {keyedBy: 'product'},
  ),
  /** Keyed by product; signed changes of stock. */
  stockFlows: defineTotals(
    'stockFlows',
    ['shared'],
    ['sold', 'purchased', 'adjusted', 'transferred'],
    {keyedBy: 'product'},
  ),
  /**
   * Keyed by payment method. The columns from `saleCount` on are those of
   * `dailySales`, over the sales with any payment by the method.
   */
  payments: defineTotals(
    'payments',
    ['shared'],
    [
      'paymentCount',
      'paid',
      'refunded',
      'saleCount',
      'revenue',
      'tax',
      'discount',
      'rounding',
      'returnedRevenue',
      'voidCount',
    ],
  ),
  /** Keyed by `<cashBookId>:<methodId>`; the method is empty for money that is not a sale's. */
  cashFlows: defineTotals(
    'cashFlows',
    ['shared', 'private'],
    ['moneyIn', 'moneyOut'],
  ),
  /** Keyed by employee. Voided sales do not count. */
  concessions: defineTotals('concessions', ['shared'], CONCESSION_FIGURES),
  /** Keyed by category. Cash rounding and write-offs are in `dailySales`. */
  entries: defineTotals('entries', ['private'], ['income', 'expense']),
  /** Keyed by supplier; `paid` counts on the day of the purchase. */
  purchases: defineTotals(
    'purchaseTotals',
    ['private'],
    ['purchaseCount', 'total', 'paid', 'owed'],
  ),
};
