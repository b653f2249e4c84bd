import {addDays, getMonthRange, listDays, toBusinessDay} from '../domain/day';
import {assertPermission} from '../domain/permissions';
import {getPosition} from '../domain/position';
import type {DayRange, Money, Position} from '../models/common.model';
import {BOOK_ROWS, type BookRow, type RowSource} from '../storage/lists';
import {
  DEFAULT_PAGE_SIZE,
  mapPage,
  type Page,
  type PageQuery,
  type PageRequest,
} from '../storage/read-page';
import type {TotalsQuery} from '../storage/read-totals';
import {NO_ID, TOTALS} from '../storage/totals';
import {sumBy} from '../utils/collections';
import {
  getBookBalance,
  getTotalBalance,
  listAllCashBooks,
} from './cash-book.service';
import {findLaterRange} from './day-ranges';
import type {StoreContext} from './store-context';

export interface LedgerFilter extends TotalsQuery {
  /** All books when absent. */
  cashBookId?: string;
  methodId?: string;
}

export interface LedgerRow extends BookRow {
  /** After this row. Null under a filter that leaves rows out of the books. */
  balance: Money | null;
}

export interface LedgerSummary {
  moneyIn: Money;
  moneyOut: Money;
  /** At the start and end of the range. Null as for `LedgerRow.balance`. */
  balances: {opening: Money; closing: Money} | null;
}

/** Carries the running balance to the next page. */
interface LedgerCursor extends Position {
  balance?: Money;
}

function skipsRows({employeeId, methodId}: LedgerFilter): boolean {
  return employeeId !== undefined || methodId !== undefined;
}

async function readFlows({view}: StoreContext, filter: LedgerFilter) {
  const totals = await view.readTotals(TOTALS.cashFlows, filter);
  return totals.listKeys().flatMap(key => {
    const [cashBookId = NO_ID, methodId] = key.split(':');
    const isMatch =
      (!filter.cashBookId || filter.cashBookId === cashBookId) &&
      (!filter.methodId || filter.methodId === methodId);
    return isMatch ? {cashBookId, ...totals.getRow(key)} : [];
  });
}

/** Splits `range` at the start of each month, newest first. */
function splitByMonth(range: DayRange): DayRange[] {
  const parts: DayRange[] = [];
  for (let to = range.to; to >= range.from;) {
    const monthStart = getMonthRange(to).from;
    parts.push({from: monthStart > range.from ? monthStart : range.from, to});
    to = addDays(monthStart, -1);
  }
  return parts;
}

/**
 * Returns up to `limit` rows. Only the days and books whose totals show a match
 * are scanned, so a rare method or employee costs no scan of the whole history.
 */
async function readSparseRows(
  context: StoreContext,
  filter: LedgerFilter,
  {cursor, limit, filter: isMatch}: PageQuery<BookRow> & {limit: number},
): Promise<BookRow[]> {
  const range = filter.range ?? context.view.getPostedDays();
  const cursorDay =
    cursor && toBusinessDay(cursor.at, context.utcOffsetMinutes);
  const readBookIds = async (part: DayRange) => {
    const flows = await readFlows(context, {...filter, range: part});
    return [...new Set(flows.map(flow => flow.cashBookId))];
  };
  const months = range
    ? splitByMonth({from: range.from, to: cursorDay ?? range.to})
    : [];
  const rows: BookRow[] = [];
  for (const month of months) {
    const hasRows = (await readBookIds(month)).length > 0;
    for (const day of hasRows ? listDays(month).reverse() : []) {
      const dayRange = {from: day, to: day};
      const page = await context.view.readPage(BOOK_ROWS, {
        range: dayRange,
        listKeys: await readBookIds(dayRange),
        cursor: day === cursorDay ? cursor : null,
        limit: limit - rows.length,
        filter: isMatch,
      });
      rows.push(...page.rows);
      if (rows.length >= limit) {
        return rows;
      }
    }
  }
  return rows;
}

async function readBookRows(
  context: StoreContext,
  filter: LedgerFilter & {group?: RowSource['group']},
  {cursor, limit = DEFAULT_PAGE_SIZE}: PageRequest,
): Promise<Page<BookRow>> {
  const {range, cashBookId, employeeId, methodId, group} = filter;
  const isMatch = (row: BookRow) =>
    (!employeeId || row.employeeId === employeeId) &&
    (!methodId || row.methodId === methodId) &&
    (!group || row.source.group === group);
  if (!skipsRows(filter)) {
    const listKeys = cashBookId
      ? [cashBookId]
      : listAllCashBooks(context).map(book => book.id);
    return context.view.readPage(BOOK_ROWS, {
      range,
      listKeys,
      cursor,
      limit,
      filter: isMatch,
    });
  }
  const rows = await readSparseRows(context, filter, {
    cursor,
    limit: limit + 1,
    filter: isMatch,
  });
  const next = rows[limit];
  return {
    rows: rows.slice(0, limit),
    nextCursor: next ? getPosition(next) : null,
  };
}

/** Lists the payments and refunds of sales, newest first. */
export async function readPaymentRows(
  context: StoreContext,
  filter: LedgerFilter,
  request: PageRequest = {},
): Promise<Page<BookRow>> {
  assertPermission(context.access, 'salesReports');
  return readBookRows(context, {...filter, group: 'sales'}, request);
}

/** Works back from the current balance, so a range that ends today reads nothing. */
async function readClosingBalance(
  context: StoreContext,
  {range, cashBookId}: LedgerFilter,
): Promise<Money> {
  const laterRange = await findLaterRange(context, range);
  const laterFlows = laterRange
    ? await readFlows(context, {range: laterRange, cashBookId})
    : [];
  const balance = cashBookId
    ? getBookBalance(context, cashBookId)
    : getTotalBalance(context);
  return balance - sumBy(laterFlows, flow => flow.moneyIn - flow.moneyOut);
}

export async function readLedgerSummary(
  context: StoreContext,
  filter: LedgerFilter,
): Promise<LedgerSummary> {
  assertPermission(context.access, 'owner');
  const flows = await readFlows(context, filter);
  const moneyIn = sumBy(flows, flow => flow.moneyIn);
  const moneyOut = sumBy(flows, flow => flow.moneyOut);
  if (skipsRows(filter)) {
    return {moneyIn, moneyOut, balances: null};
  }
  const closing = await readClosingBalance(context, filter);
  return {
    moneyIn,
    moneyOut,
    balances: {opening: closing - moneyIn + moneyOut, closing},
  };
}

/** Lists every movement of money, newest first, with the running balance. */
export async function readLedgerRows(
  context: StoreContext,
  filter: LedgerFilter,
  request: PageRequest & {cursor?: LedgerCursor | null} = {},
): Promise<Page<LedgerRow>> {
  assertPermission(context.access, 'owner');
  const page = await readBookRows(context, filter, request);
  if (skipsRows(filter)) {
    return mapPage(page, row => ({...row, balance: null}));
  }
  let balance =
    request.cursor?.balance ?? (await readClosingBalance(context, filter));
  const rows: LedgerRow[] = [];
  for (const row of page.rows) {
    rows.push({...row, balance});
    balance -= row.amount;
  }
  const nextCursor: LedgerCursor | null = page.nextCursor && {
    ...page.nextCursor,
    balance,
  };
  return {rows, nextCursor};
}
