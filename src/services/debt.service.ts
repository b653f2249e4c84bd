import {assertPermission} from '../domain/permissions';
import {getPosition} from '../domain/position';
import type {Day, Money, Position} from '../models/common.model';
import type {Payment} from '../models/sale-event.model';
import {UNSETTLED_SALES, type UnsettledSale} from '../storage/lists';
import {AppError} from '../utils/app-error';
import {sumBy} from '../utils/collections';
import {getCustomer} from './customer.service';
import type {Tender} from './payment-method.service';
import {settleDebt} from './payment.service';
import {commitRecords, createEnvelope, createEventEnvelope} from './records';
import {getSale} from './sale.service';
import type {StoreContext} from './store-context';

/** A repayment is one Firestore batch and one stored value. */
const MAX_SALES_PER_REPAYMENT = 500;

/** The sales and opening debts on which a customer owes, oldest first. */
export async function listOpenDebts(
  context: StoreContext,
  customerId: string,
): Promise<UnsettledSale[]> {
  const {rows} = await context.view.readPage(UNSETTLED_SALES, {
    order: 'oldestFirst',
    limit: Infinity,
    filter: sale => sale.customerId === customerId && sale.owed > 0,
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

  const records: Payment[] = [];
  let remaining = payment.amount;
  for (const debt of debts) {
    const amount = Math.min(remaining, debt.owed);
    if (amount > 0) {
      records.push({
        ...createEnvelope(context, {at, after: [debt]}),
        kind: 'payment',
        target: getPosition(debt),
        payment: {...payment, amount},
        repaymentId,
      });
      remaining -= amount;
    }
  }
  if (records.length > MAX_SALES_PER_REPAYMENT) {
    throw new AppError(
      'repaymentTooLarge',
      `Repayment covers ${records.length} sales`,
      {limit: MAX_SALES_PER_REPAYMENT},
    );
  }
  await commitRecords(context, records);
  return {change};
}

/** Writes off all that is owed on a sale: an expense that moves no cash. */
export async function writeOffDebt(
  context: StoreContext,
  sale: Position,
  reason: string,
): Promise<void> {
  assertPermission(context.access, 'owner');
  const {root, records, owed} = await getSale(context, sale);
  if (owed === 0) {
    throw new AppError('nothingOwed', `Sale id=${sale.id} has owed=0`);
  }
  await commitRecords(context, [
    {
      ...createEventEnvelope(context, root, records),
      kind: 'writeOff',
      amount: owed,
      reason,
    },
  ]);
}
