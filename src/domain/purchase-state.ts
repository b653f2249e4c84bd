import type {Envelope, Money, Position} from '../models/common.model';
import type {
  BookAmount,
  Purchase,
  PurchaseCancellation,
  SupplierPayment,
} from '../models/purchase.model';
import {sumBy} from '../utils/collections';
import {getPosition} from './position';

export type PurchaseRecord = Purchase | SupplierPayment | PurchaseCancellation;
export type PurchaseStatus = 'paid' | 'partial' | 'unpaid' | 'cancelled';
export type PurchasePayment = BookAmount &
  Position &
  Pick<Envelope, 'employeeId' | 'employeeName'>;

export interface PurchaseState {
  purchase: Purchase;
  status: PurchaseStatus;
  payments: PurchasePayment[];
  paid: Money;
  owed: Money;
  cancellation: PurchaseCancellation | null;
}

/** Takes `records` in time order. Returns null while their purchase has not arrived. */
export function derivePurchaseState(
  records: readonly PurchaseRecord[],
): PurchaseState | null {
  const purchase = records.find(record => record.kind === 'purchase');
  if (!purchase) {
    return null;
  }
  const payments = records.flatMap(record =>
    'payment' in record && record.payment
      ? {
          ...record.payment,
          ...getPosition(record),
          employeeId: record.employeeId,
          employeeName: record.employeeName,
        }
      : [],
  );
  const paid = sumBy(payments, payment => payment.amount);
  const cancellation = records.find(
    record => record.kind === 'purchaseCancellation',
  );
  if (cancellation) {
    return {
      purchase,
      payments,
      paid,
      owed: 0,
      cancellation,
      status: 'cancelled',
    };
  }
  const owed = Math.max(0, purchase.total - paid);
  const unsettledStatus = paid > 0 ? 'partial' : 'unpaid';
  return {
    purchase,
    payments,
    paid,
    owed,
    cancellation: null,
    status: owed === 0 ? 'paid' : unsettledStatus,
  };
}
