import {assertPermission} from '../domain/permissions';
import {
  DEFAULT_CASH_BOOK,
  type CashBookFields,
} from '../models/cash-book.model';
import type {Money} from '../models/common.model';
import {TABLES} from '../storage/tables';
import {getEntity} from './entities';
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
