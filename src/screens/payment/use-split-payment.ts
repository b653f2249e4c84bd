import {useMemo, useState} from 'react';
import {createMethodSnapshot, settleTenders} from '../../domain/tender';
import {useStoreSettings} from '../../hooks/use-store-selector';
import type {Money} from '../../models/common.model';
import {LIMITS} from '../../models/limits';
import type {MethodAmount} from '../../models/sale.model';
import {AppError} from '../../utils/app-error';
import {sumBy} from '../../utils/collections';
import {useTender} from './use-tender';

/** Holds the parts of `total` that are already entered, and the tender for the rest. */
export function useSplitPayment(total: Money) {
  const {cashRounding} = useStoreSettings();
  const [parts, setParts] = useState<MethodAmount[]>([]);
  const remainingDue = total - sumBy(parts, part => part.amount);
  const tender = useTender(remainingDue, cashRounding);
  const {method, methods, amount, isOverpaid} = tender;
  const tenders =
    method && !isOverpaid
      ? [...parts, {...createMethodSnapshot(method), amount}]
      : parts;
  // The screen shows what the sale will record, also where rounding spans several parts.
  const {change, owed, rounding} = settleTenders(total, tenders, cashRounding);
  const isPartial = !isOverpaid && owed > 0;
  const tenderState = useMemo(
    () => ({...tender, change, shortfall: owed}),
    [tender, change, owed],
  );

  function addPart() {
    if (tenders.length >= LIMITS.paymentCount) {
      throw new AppError(
        'tooManyTenders',
        `Sale already has ${tenders.length} tenders`,
        {limit: LIMITS.paymentCount},
      );
    }
    const unusedMethod = methods.find(({id}) =>
      tenders.every(({methodId}) => methodId !== id),
    );
    setParts(tenders);
    tender.selectMethod(unusedMethod?.id ?? tender.tender.methodId);
  }

  function removePart(removedIndex: number) {
    setParts(parts.filter((_, index) => index !== removedIndex));
    tender.selectAmount(0);
  }

  return {
    parts,
    tenders,
    tenderState,
    amountDue: remainingDue + rounding,
    rounding,
    isPartial,
    /** Pay later counts the entered amount only when it is a part payment. */
    payLater: isPartial
      ? {tenders, owed}
      : {tenders: parts, owed: remainingDue},
    addPart,
    removePart,
  };
}

export type SplitPayment = ReturnType<typeof useSplitPayment>;
