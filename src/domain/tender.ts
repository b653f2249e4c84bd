import type {Money} from '../models/common.model';
import type {MethodAmount, MethodSnapshot, Sale} from '../models/sale.model';
import type {CashRoundingStep, PaymentMethod} from '../models/settings.model';
import {AppError} from '../utils/app-error';
import {sumBy} from '../utils/collections';
import {scaleRounded} from './arithmetic';

export interface Settlement extends Pick<
  Sale,
  'payments' | 'tendered' | 'rounding'
> {
  change: Money;
  owed: Money;
}

export function createMethodSnapshot(method: PaymentMethod): MethodSnapshot {
  return {
    methodId: method.id,
    methodName: method.name,
    methodType: method.type,
    cashBookId: method.cashBookId,
  };
}

export function createMethodAmount(
  {methodId, methodName, methodType, cashBookId}: MethodSnapshot,
  amount: Money,
): MethodAmount {
  return {methodId, methodName, methodType, cashBookId, amount};
}

function isCash(tender: MethodAmount): boolean {
  return tender.methodType === 'cash';
}

export function roundCashDue(amountDue: Money, step: CashRoundingStep): Money {
  if (step === 0) {
    return amountDue;
  }
  return step === 100
    ? scaleRounded(amountDue, 1, step) * step
    : amountDue - (amountDue % step);
}

/**
 * Turns what the customer handed over into payments. Non-cash counts first and
 * cannot overpay; cash covers the rest, and is rounded only when it covers it all.
 */
export function settleTenders(
  amountDue: Money,
  tenders: readonly MethodAmount[],
  roundingStep: CashRoundingStep,
): Settlement {
  const tendered = sumBy(tenders, tender =>
    isCash(tender) ? tender.amount : 0,
  );
  const nonCash = sumBy(tenders, tender => tender.amount) - tendered;
  if (nonCash > amountDue) {
    throw new AppError(
      'nonCashOverpayment',
      `Non-cash amount ${nonCash} exceeds amountDue ${amountDue}`,
    );
  }
  const cashDue = amountDue - nonCash;
  const roundedCashDue = roundCashDue(cashDue, roundingStep);
  const rounding =
    tenders.some(isCash) && tendered >= roundedCashDue
      ? roundedCashDue - cashDue
      : 0;

  let owed = cashDue + rounding;
  const change = Math.max(0, tendered - owed);
  const payments = tenders.map(tender => {
    if (!isCash(tender)) {
      return tender;
    }
    const amount = Math.min(tender.amount, owed);
    owed -= amount;
    return createMethodAmount(tender, amount);
  });
  return {
    payments: payments.filter(payment => payment.amount !== 0),
    tendered,
    rounding,
    change,
    owed,
  };
}
