import {CONCESSION_FIGURES} from '../models/shift.model';
import type {Scope, TotalsDefinition} from './definitions';

function defineTotals<const Column extends string>(
  name: string,
  scopes: readonly Scope[],
  columns: readonly Column[],
  keyedBy?: TotalsDefinition<Column>['keyedBy'],
): TotalsDefinition<Column> {
  return {name, scopes, columns, keyedBy};
}

function defineDailyTotals<const Column extends string>(
  name: string,
  scope: Scope,
  columns: readonly Column[],
): TotalsDefinition<Column> {
  return defineTotals(name, [scope], columns, 'day');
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
    'product',
  ),
  /** Keyed by product; a bundle carries the cost of its components. */
  productCostOfGoods: defineTotals(
    'productCostOfGoods',
    ['private'],
    ['costOfGoods'],
    'product',
  ),
  /** Keyed by product; signed changes of stock. */
  stockFlows: defineTotals(
    'stockFlows',
    ['shared'],
    ['sold', 'purchased', 'adjusted', 'transferred'],
    'product',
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
