import {ONE_UNIT} from '../../domain/arithmetic';
import {CURRENCY_FORMATS} from '../../domain/currency';
import type {Currency, Money, Quantity} from '../../models/common.model';

/** Returns 12.5 for 1250 cents. */
export function toMoneyCell(amount: Money, currency: Currency): number {
  return amount / 10 ** CURRENCY_FORMATS[currency].decimalCount;
}

/** Returns 0.25 for 250 thousandths. */
export function toQuantityCell(qty: Quantity): number {
  return qty / ONE_UNIT;
}
