import type {Currency, Money} from '../models/common.model';
import {LIMITS} from '../models/limits';
import {CURRENCY_FORMATS} from './currency';

const MAX_SUGGESTION_COUNT = 5;

/** The amounts above `amountDue` that banknotes of one value make, lowest first. */
export function suggestCashAmounts(
  amountDue: Money,
  currency: Currency,
): Money[] {
  const amounts = CURRENCY_FORMATS[currency].banknotes
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(banknote => Math.ceil(amountDue / banknote) * banknote)
    .filter(amount => amount > amountDue && amount <= LIMITS.money);
  return Array.from(new Set(amounts)).sort((a, b) => a - b);
}

/** Change of the largest banknote or more means a needless banknote, or a typing error. */
export function isChangeImplausible(
  change: Money,
  currency: Currency,
): boolean {
  return change >= Math.max(...CURRENCY_FORMATS[currency].banknotes);
}
