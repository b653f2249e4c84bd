import {useMemo, useState} from 'react';
import {roundCashDue} from '../../domain/tender';
import {useStoreSelector} from '../../hooks/use-store-selector';
import type {Money} from '../../models/common.model';
import {
  CASH_METHOD_ID,
  type CashRoundingStep,
  type PaymentMethod,
} from '../../models/settings.model';
import {
  listActivePaymentMethods,
  type Tender,
} from '../../services/payment-method.service';

export interface TenderState {
  methods: readonly PaymentMethod[];
  method: PaymentMethod | undefined;
  isCash: boolean;
  /** The amount due by `method`: cash may be rounded. */
  exactAmount: Money;
  /** Equals `exactAmount` until another amount is entered. */
  amount: Money;
  /** The amount that the next digit extends. */
  keypadAmount: Money;
  tender: Tender;
  change: Money;
  shortfall: Money;
  /** True when a non-cash amount exceeds the amount due. */
  isOverpaid: boolean;
  /** Also resets the amount. */
  selectMethod(methodId: string): void;
  /** 0 restores `exactAmount`, here and in `typeAmount`. */
  selectAmount(amount: Money): void;
  typeAmount(amount: Money): void;
}

const NO_ENTRY = {amount: 0, isTyped: false};

/** Holds the method and amount that a TenderPanel edits. */
export function useTender(
  amountDue: Money,
  roundingStep: CashRoundingStep = 0,
): TenderState {
  const methods = useStoreSelector(listActivePaymentMethods, [
    'paymentMethods',
  ]);
  const [methodId, setMethodId] = useState<string>();
  const [entry, setEntry] = useState(NO_ENTRY);

  // A stable identity keeps the panel from re-rendering while the payment is saved.
  return useMemo((): TenderState => {
    const method = methods.find(({id}) => id === methodId) ?? methods[0];
    const isCash = method?.type === 'cash';
    const exactAmount = isCash
      ? roundCashDue(amountDue, roundingStep)
      : amountDue;
    const amount = entry.amount || exactAmount;
    const excess = Math.max(0, amount - exactAmount);
    return {
      methods,
      method,
      isCash,
      exactAmount,
      amount,
      keypadAmount: entry.isTyped ? entry.amount : 0,
      tender: {methodId: method?.id ?? CASH_METHOD_ID, amount},
      change: isCash ? excess : 0,
      shortfall: Math.max(0, exactAmount - amount),
      isOverpaid: !isCash && excess > 0,
      selectMethod(nextMethodId) {
        setMethodId(nextMethodId);
        setEntry(NO_ENTRY);
      },
      selectAmount: nextAmount =>
        setEntry({amount: nextAmount, isTyped: false}),
      typeAmount: nextAmount => setEntry({amount: nextAmount, isTyped: true}),
    };
  }, [amountDue, entry, methodId, methods, roundingStep]);
}
