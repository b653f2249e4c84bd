import {assertPermission} from '../domain/permissions';
import {
  DEFAULT_CASH_BOOK,
  type CashBook,
  type CashBookFields,
} from '../models/cash-book.model';
import type {Money} from '../models/common.model';
import {CASH_BOOK_ID} from '../models/settings.model';
import {TABLES} from '../storage/tables';
import {AppError} from '../utils/app-error';
import {sumBy} from '../utils/collections';
import {getEntity} from './entities';
import {listActivePaymentMethods} from './payment-method.service';
import {commitRecords, createPatches} from './records';
import type {StoreContext} from './store-context';

export interface CashBookInput extends Partial<CashBookFields> {
  openingBalance?: Money;
}

export function getOpeningBalance(
  context: StoreContext,
  cashBookId: string,
): Money {
  assertPermission(context.access, 'owner');
  return (
    context.view.getTable(TABLES.openingBalances).get(cashBookId)?.amount ?? 0
  );
}

export function getBookBalance(
  context: StoreContext,
  cashBookId: string,
): Money {
  const {view} = context;
  return (
    getOpeningBalance(context, cashBookId) +
    (view.getTable(TABLES.salesCash).get(cashBookId) ?? 0) +
    (view.getTable(TABLES.otherCash).get(cashBookId) ?? 0)
  );
}

function sortCashBooks(books: ReadonlyMap<string, CashBook>): CashBook[] {
  const getRank = ({id}: CashBook) => (id === CASH_BOOK_ID ? 0 : 1);
  return Array.from(books.values()).sort(
    (a, b) => getRank(a) - getRank(b) || a.name.localeCompare(b.name),
  );
}

/** Archived books included. The drawer's book comes first, then the others by name. */
export function listAllCashBooks({view}: StoreContext): readonly CashBook[] {
  return view.deriveFromTable(TABLES.cashBooks, sortCashBooks);
}

/** The books that new records may use. */
export function listCashBooks(context: StoreContext): CashBook[] {
  return listAllCashBooks(context).filter(book => !book.archived);
}

export function getTotalBalance(context: StoreContext): Money {
  assertPermission(context.access, 'owner');
  return sumBy(listAllCashBooks(context), ({id}) =>
    getBookBalance(context, id),
  );
}

function listMethodsOfBook(context: StoreContext, cashBookId: string) {
  return listActivePaymentMethods(context).filter(
    method => method.cashBookId === cashBookId,
  );
}

/** Lists every book with its balance and the active methods that pay into it, archived books last. */
export async function readBookBalances(context: StoreContext) {
  await context.view.flush();
  return listAllCashBooks(context)
    .map(book => ({
      book,
      balance: getBookBalance(context, book.id),
      methodNames: listMethodsOfBook(context, book.id).map(({name}) => name),
    }))
    .sort((a, b) => Number(a.book.archived) - Number(b.book.archived));
}

/** Creates a book when `cashBookId` is absent. Returns its id. */
export async function saveCashBook(
  context: StoreContext,
  {openingBalance, ...fields}: CashBookInput,
  cashBookId?: string,
): Promise<string> {
  assertPermission(context.access, 'owner');
  const base = cashBookId
    ? getEntity(context, TABLES.cashBooks, cashBookId)
    : {...DEFAULT_CASH_BOOK, id: context.createId()};
  const baseBalance = context.view
    .getTable(TABLES.openingBalances)
    .get(base.id) ?? {id: base.id, amount: 0};
  await commitRecords(context, [
    ...createPatches(context, 'cashBook', base, fields),
    ...createPatches(context, 'openingBalance', baseBalance, {
      amount: openingBalance,
    }),
  ]);
  return base.id;
}

/** Refuses a book that holds money or that an active payment method pays into. */
export async function archiveCashBook(
  context: StoreContext,
  cashBookId: string,
): Promise<void> {
  await context.view.flush();
  if (getBookBalance(context, cashBookId) !== 0) {
    throw new AppError(
      'cashBookNotEmpty',
      `cashBookId=${cashBookId} has a balance`,
    );
  }
  const [method] = listMethodsOfBook(context, cashBookId);
  if (method) {
    throw new AppError(
      'cashBookInUse',
      `methodId=${method.id} pays into cashBookId=${cashBookId}`,
      {method: method.name},
    );
  }
  await saveCashBook(context, {archived: true}, cashBookId);
}
