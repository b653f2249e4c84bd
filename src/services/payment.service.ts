import {assertPermission} from '../domain/permissions';
import {createMethodSnapshot, settleTenders} from '../domain/tender';
import type {Money, Position} from '../models/common.model';
import type {MethodAmount} from '../models/sale.model';
import {TABLES} from '../storage/tables';
import {AppError} from '../utils/app-error';
import {getEntity} from './entities';
import {resolveTender, type Tender} from './payment-method.service';
import {commitRecords, createEventEnvelope} from './records';
import {getSale} from './sale.service';
import type {StoreContext} from './store-context';

/** Splits `tender` into what pays off `owed` and the change. Cash is rounded only at the till. */
export function settleDebt(
  context: StoreContext,
  owed: Money,
  tender: Tender,
): {payment: MethodAmount; change: Money} {
  if (owed === 0) {
    throw new AppError('nothingOwed', 'Cannot take a payment when owed=0');
  }
  const {
    payments: [payment],
    change,
  } = settleTenders(owed, [resolveTender(context, tender)], 0);
  if (!payment) {
    throw new AppError(
      'amountNotPositive',
      `Cannot take a payment of amount=${tender.amount}`,
    );
  }
  return {payment, change};
}

export async function addPayment(
  context: StoreContext,
  sale: Position,
  tender: Tender,
): Promise<{change: Money}> {
  const {root, owed} = await getSale(context, sale);
  const {payment, change} = settleDebt(context, owed, tender);
  await commitRecords(context, [
    {...createEventEnvelope(context, root), kind: 'payment', payment},
  ]);
  return {change};
}

/** Hands back the whole refund that is due. */
export async function settleRefundDue(
  context: StoreContext,
  sale: Position,
  methodId: string,
): Promise<void> {
  assertPermission(context.access, 'owner');
  const {root, refundDue} = await getSale(context, sale);
  if (refundDue === 0) {
    throw new AppError('noRefundDue', `Sale id=${sale.id} has refundDue=0`);
  }
  const refunds = [resolveTender(context, {methodId, amount: refundDue})];
  await commitRecords(context, [
    {...createEventEnvelope(context, root), kind: 'refund', refunds},
  ]);
}

/** Moves a payment that was taken under the wrong method. */
export async function correctPayment(
  context: StoreContext,
  sale: Position,
  paymentId: string,
  methodId: string,
): Promise<void> {
  assertPermission(context.access, 'owner');
  const {root, records, payments, voidRecord} = await getSale(context, sale);
  if (voidRecord) {
    throw new AppError('saleVoided', `Sale id=${sale.id} is voided`);
  }
  if (!payments.some(payment => payment.id === paymentId)) {
    throw new AppError(
      'notFound',
      `Sale id=${sale.id} has no paymentId=${paymentId}`,
    );
  }
  const method = createMethodSnapshot(
    getEntity(context, TABLES.paymentMethods, methodId),
  );
  const predecessors = records.filter(
    record => record.id === paymentId || record.kind === 'paymentCorrection',
  );
  await commitRecords(context, [
    {
      ...createEventEnvelope(context, root, predecessors),
      kind: 'paymentCorrection',
      paymentId,
      method,
    },
  ]);
}
