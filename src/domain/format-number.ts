import type {
  BasisPoints,
  Currency,
  Language,
  Money,
  Quantity,
} from '../models/common.model';
import {CURRENCY_FORMATS} from './currency';

const DECIMAL_MARKS: Record<Language, string> = {id: ',', en: '.'};

function splitDigits(value: number, decimalCount: number) {
  if (!Number.isSafeInteger(value)) {
    throw new RangeError(`Expected a safe integer, got value=${value}`);
  }
  const digits = String(Math.abs(value)).padStart(decimalCount + 1, '0');
  const integerLength = digits.length - decimalCount;
  return {
    sign: value < 0 ? '-' : '',
    integer: digits.slice(0, integerLength),
    fraction: digits.slice(integerLength),
  };
}

/** Returns `17.500`: an amount without its currency symbol. */
export function formatMoneyDigits(amount: Money, currency: Currency): string {
  const {decimalCount, groupSeparator, decimalMark} =
    CURRENCY_FORMATS[currency];
  const {sign, integer, fraction} = splitDigits(amount, decimalCount);
  const grouped = integer.replace(/\B(?=(\d{3})+$)/g, groupSeparator);
  return sign + grouped + (fraction && decimalMark + fraction);
}

/** Returns `Rp17.500` or `-Rp17.500`, in either language. */
export function formatMoney(amount: Money, currency: Currency): string {
  const sign = amount < 0 ? '-' : '';
  return (
    sign +
    CURRENCY_FORMATS[currency].symbol +
    formatMoneyDigits(Math.abs(amount), currency)
  );
}

function formatDecimal(
  value: number,
  decimalCount: number,
  language: Language,
): string {
  const {sign, integer, fraction} = splitDigits(value, decimalCount);
  const trimmedFraction = fraction.replace(/0+$/, '');
  return (
    sign +
    integer +
    (trimmedFraction && DECIMAL_MARKS[language] + trimmedFraction)
  );
}

/** Returns `0,25` or `1250`. Digits are not grouped, since a mark in a quantity is always decimal. */
export function formatQuantity(qty: Quantity, language: Language): string {
  return formatDecimal(qty, 3, language);
}

/** Returns `11` or `2,5`, without the percent sign. */
export function formatPercent(rate: BasisPoints, language: Language): string {
  return formatDecimal(rate, 2, language);
}
