import {allocateRepayment} from '../domain/debt';
import {assertPermission} from '../domain/permissions';
import {getPosition} from '../domain/position';
import type {Day, Money, Position} from '../models/common.model';
import type {Payment, WriteOff} from '../models/sale-event.model';
import {OPEN_DEBTS, type UnsettledSale} from '../storage/lists';
import {AppError} from '../utils/app-error';
import {splitIntoChunks, sumBy} from '../utils/collections';
import {getCustomer} from './customer.service';
import type {Tender} from './payment-method.service';
import {settleDebt} from './payment.service';
import {commitRecords, createEnvelope, createEventEnvelope} from './records';
import {readSales, type StoredSale} from './sale-list.service';
import {getSale} from './sale.service';
import type {StoreContext} from './store-context';

/** A unit, such as a repayment, is one Firestore batch and one stored value. */
const MAX_SALES_PER_UNIT = 500;

/** The sales and opening debts on which a customer owes, oldest first. */
export async function listOpenDebts(
  context: StoreContext,
  customerId: string,
): Promise<UnsettledSale[]> {
  const {rows} = await context.view.readPage(OPEN_DEBTS, {
    listKeys: [customerId],
    order: 'oldestFirst',
    limit: Infinity,
  });
  return rows;
}

export interface OpeningDebtInput {
  customerId: string;
  amount: Money;
  note?: string;
  dueDay?: Day;
}

export async function addOpeningDebt(
  context: StoreContext,
  {customerId, amount, note = '', dueDay}: OpeningDebtInput,
): Promise<Position> {
  assertPermission(context.access, 'owner');
  const envelope = createEnvelope(context);
  const customerName = getCustomer(context, customerId).name;
  await commitRecords(context, [
    {
      ...envelope,
      kind: 'openingDebt',
      customerId,
      customerName,
      total: amount,
      note,
      dueDay,
    },
  ]);
  return getPosition(envelope);
}

/** Spreads one payment over a customer's oldest debts. */
export async function repayDebts(
  context: StoreContext,
  customerId: string,
  tender: Tender,
): Promise<{change: Money}> {
  const debts = await listOpenDebts(context, customerId);
  const {payment, change} = settleDebt(
    context,
    sumBy(debts, debt => debt.owed),
    tender,
  );
  const {at, id: repaymentId} = createEnvelope(context);

  const records = allocateRepayment(debts, payment.amount).map(
    ({debt, amount}): Payment => ({
      ...createEnvelope(context, {at, after: [debt]}),
      kind: 'payment',
      target: getPosition(debt),
      payment: {...payment, amount},
      repaymentId,
    }),
  );
  if (records.length > MAX_SALES_PER_UNIT) {
    throw new AppError(
      'repaymentTooLarge',
      `Repayment covers ${records.length} sales`,
      {limit: MAX_SALES_PER_UNIT},
    );
  }
  await commitRecords(context, records);
  return {change};
}

function createWriteOff(
  context: StoreContext,
  {root, owed}: StoredSale,
  reason: string,
): WriteOff {
  return {
    ...createEventEnvelope(context, root),
    kind: 'writeOff',
    amount: owed,
    reason,
  };
}

/** Writes off all that is owed on a sale: an expense that moves no cash. */
export async function writeOffDebt(
  context: StoreContext,
  sale: Position,
  reason: string,
): Promise<void> {
  assertPermission(context.access, 'owner');
  const state = await getSale(context, sale);
  if (state.owed === 0) {
    throw new AppError('nothingOwed', `Sale id=${sale.id} has owed=0`);
  }
  await commitRecords(context, [createWriteOff(context, state, reason)]);
}

export async function writeOffCustomerDebts(
  context: StoreContext,
  customerId: string,
  reason: string,
): Promise<void> {
  assertPermission(context.access, 'owner');
  const debts = await listOpenDebts(context, customerId);
  if (debts.length === 0) {
    throw new AppError('nothingOwed', `customerId=${customerId} owes nothing`);
  }
  for (const chunk of splitIntoChunks(debts, MAX_SALES_PER_UNIT)) {
    const sales = await readSales(context, chunk);
    await commitRecords(
      context,
      sales.map(sale => createWriteOff(context, sale, reason)),
    );
  }
}
