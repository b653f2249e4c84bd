import type {CostInput} from '../domain/average-cost';
import type {SaleFacets} from '../domain/sale-filter';
import type {SaleBalance, SaleStatus} from '../domain/sale-state';
import type {SparseFigures} from '../domain/shift-figures';
import type {LedgerEntry} from '../domain/stock-entry';
import type {Valuation} from '../domain/valuation';
import type {Day, Envelope, Money, Position} from '../models/common.model';
import type {MethodSnapshot} from '../models/sale.model';
import {BOOK_ROW_CODEC, DRAWER_ROW_CODEC} from './codecs/money.codec';
import {
  createDefaultCodec,
  POSITION_CODEC,
  TIME_CODEC,
  type RowCodec,
} from './codecs/row.codec';
import {LEDGER_CODEC, VALUATION_CODEC} from './codecs/stock.codec';
import type {ListDefinition, Scope} from './definitions';
import type {PageLayout} from './list-page';

function defineList<Row extends Position>(
  name: string,
  scopes: readonly Scope[],
  {
    capacity = 300,
    codec = createDefaultCodec<Row>(),
  }: Partial<PageLayout<Row>> = {},
): ListDefinition<Row> {
  return {name, scopes, capacity, codec};
}

/** An index that names sales by time alone, which is a fifth of the size of a position. */
function defineSaleIndex(
  name: string,
  codec: RowCodec<Position>,
): ListDefinition<Position> {
  return {name, scopes: ['shared'], capacity: 1000, codec, isAppendOnly: true};
}

/** Per product. */
export const STOCK_LEDGER = defineList<LedgerEntry>('stockLedger', ['shared'], {
  // The smallest at which a head page keeps 32 rows: one screenful.
  capacity: 160,
  codec: LEDGER_CODEC,
});
/** Per product. */
export const COST_INPUTS = defineList<CostInput>('costInputs', ['private'], {
  capacity: 100,
});
/** Per product: its valuations, except those of plain sales, which follow from the others. */
export const VALUATIONS = defineList<Valuation>('valuations', ['private'], {
  capacity: 100,
  codec: VALUATION_CODEC,
});

/** Per customer: their sales and opening debts. */
export const CUSTOMER_SALES = defineList<SaleFacets>('customerSales', [
  'shared',
]);
/** Per employee: the times of their sales, with an empty `id`. */
export const EMPLOYEE_SALES = defineSaleIndex('employeeSales', TIME_CODEC);
/** Per `getMethodListKey`: the times of the sales that had a payment by the method, with an empty `id`. */
export const METHOD_SALES = defineSaleIndex('methodSales', TIME_CODEC);
export function getMethodListKey(
  methodId: string,
  employeeId?: string,
): string {
  return employeeId ? `${methodId}:${employeeId}` : methodId;
}
/** Per `SaleCondition` other than `paid`: sales and opening debts. */
export const STATUS_SALES = defineList<SaleFacets>('statusSales', ['shared']);
export interface ReturnRow extends Position {
  sale: Position;
  /** Who took the goods back. */
  employeeId: string;
  /** The methods by which the sale was paid. */
  methodIds: string[];
}
/** The returns that lower revenue: those of sales that are not voided. */
export const RETURN_ROWS = defineList<ReturnRow>('returnRows', ['shared']);

/** Per supplier: the positions of their purchases. */
export const SUPPLIER_PURCHASES = defineList<Position>('supplierPurchases', [
  'private',
]);

/** The positions of the purchases with money owed. */
export const UNPAID_PURCHASES = defineList<Position>('unpaidPurchases', [
  'private',
]);

/** Per device code. Here `at` is the receipt's sequence number, and `id` the sale's time. */
export const RECEIPT_INDEX = defineSaleIndex('receiptIndex', POSITION_CODEC);

export interface UnsettledSale extends Position, SaleBalance {
  status: SaleStatus;
  customerId: string | null;
  employeeId: string;
  dueDay?: Day;
}
/** Sales and opening debts with money owed, due back or over-refunded. */
export const UNSETTLED_SALES = defineList<UnsettledSale>('unsettledSales', [
  'shared',
]);

/** Per customer: the sales and opening debts on which they owe. */
export const OPEN_DEBTS = defineList<UnsettledSale>('openDebts', ['shared']);

export interface CustomerPaymentRow
  extends Position, Pick<MethodSnapshot, 'methodName' | 'methodType'> {
  amount: Money;
  employeeName: string;
  repaymentId?: string;
  sale: Position;
}
/** Per customer: the payments that they made after a sale or an opening debt. */
export const CUSTOMER_PAYMENTS = defineList<CustomerPaymentRow>(
  'customerPayments',
  ['shared'],
);

/** The group of records that a row comes from. */
export interface RowSource extends Position {
  group: 'sales' | 'purchases' | 'cashEntries' | 'shifts';
}

export type BookRowType =
  | 'payment'
  | 'refund'
  | 'purchase'
  | 'income'
  | 'expense'
  | 'capital_in'
  | 'capital_out'
  | 'transfer_in'
  | 'transfer_out';

export interface BookRow
  extends Position, Partial<Pick<MethodSnapshot, 'methodId' | 'methodType'>> {
  type: BookRowType;
  cashBookId: string;
  /** Negative when money leaves the book. */
  amount: Money;
  employeeId: string;
  /** A receipt number, a customer or supplier, a category or a note. */
  label: string;
  source: RowSource;
}
/** Per cash book: every movement of money. */
export const BOOK_ROWS = defineList<BookRow>(
  'bookRows',
  ['shared', 'private'],
  {codec: BOOK_ROW_CODEC},
);

export type EntryType = 'income' | 'expense';

export interface EntryRow extends Position {
  /** Null for a written-off debt. */
  category: string | null;
  /** Null for a written-off debt, which moves no cash. */
  cashBookId: string | null;
  /** Negative only for a write-off that was recovered. */
  amount: Money;
  employeeId: string;
  note: string;
  source: RowSource;
}
/** Per `EntryType`: the other income and the expenses that count, except cash rounding. */
export const ENTRY_ROWS = defineList<EntryRow>('entryRows', [
  'shared',
  'private',
]);

export interface DrawerRow extends Position {
  figures: SparseFigures;
}
/** Per `getDrawerKey`: what each record adds to a shift, as it was first recorded. */
export const DRAWER_ROWS = defineList<DrawerRow>(
  'drawerRows',
  ['shared', 'private'],
  {codec: DRAWER_ROW_CODEC},
);
/** What voids, payment corrections and cancellations changed, at the position of each changed row. */
export const DRAWER_CORRECTIONS = defineList<DrawerRow & {drawerKey: string}>(
  'drawerCorrections',
  ['shared', 'private'],
);
/** One person's sales on one phone or, with `cashBookId`, their other movements in that book. */
export function getDrawerKey(
  {employeeId, deviceCode}: Pick<Envelope, 'employeeId' | 'deviceCode'>,
  cashBookId = '',
): string {
  return `${employeeId}:${deviceCode}:${cashBookId}`;
}
