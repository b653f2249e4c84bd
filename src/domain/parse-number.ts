import type {
  BasisPoints,
  Currency,
  Money,
  Quantity,
} from '../models/common.model';
import {LIMITS} from '../models/limits';
import {HUNDRED_PERCENT} from './arithmetic';
import {CURRENCY_FORMATS} from './currency';

export type NumberErrorCode =
  | 'numberRequired'
  | 'numberInvalid'
  | 'numberNegative'
  | 'numberTooPrecise'
  | 'numberTooLarge';
export type ParseResult<Value, Code = NumberErrorCode> =
  {ok: true; value: Value} | {ok: false; code: Code};
export type DecimalMark = '.' | ',';

export interface NumberOptions {
  allowNegative?: boolean;
  /** Set when the caller knows it, as for a spreadsheet column; else it is inferred from the text. */
  decimalMark?: DecimalMark;
}

interface DecimalFormat extends NumberOptions {
  /** The result is the number times ten to this power. */
  exponent: number;
  max: number;
  /** How to read one mark before exactly three digits, as in `1.250`. */
  loneMark: 'group' | 'decimal';
}

const CURRENCY_SYMBOL = /rupiah|rp\.?|idr|usd|sgd|myr|eur|rm|(?:us|s)?\$|€/;
const NO_CENTS_SUFFIX = /[.,]\s*[-–]+$/;
const THOUSAND_SUFFIX = /(?:ribu|rb|k)$/;
const MILLION_SUFFIX = /(?:juta|jt)$/;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., ])\d{3}(?:\1\d{3})*$/;
/** `1500.000` is 1,500,000 with a mark left out at least as often as it is 1,500. */
const PARTLY_GROUPED_INTEGER = /^\d{4,}[.,]\d{3}$/;

function inferDecimalMark(
  digits: string,
  loneMark: DecimalFormat['loneMark'],
): string | undefined {
  const marks = digits.match(/[.,]/g) ?? [];
  const hasOnlyGroups =
    loneMark === 'group'
      ? GROUPED_INTEGER.test(digits) || PARTLY_GROUPED_INTEGER.test(digits)
      : GROUPED_INTEGER.test(digits) && marks.length > 1;
  return hasOnlyGroups ? undefined : marks[marks.length - 1];
}

function parseDecimal(
  text: string,
  format: DecimalFormat,
): ParseResult<number> {
  const signed = text.replace(/\s+/g, ' ').trim();
  const isNegative = /^[-−–]/.test(signed);
  const digits = signed.replace(/^[-−–+] ?/, '');
  const decimalMark =
    format.decimalMark ?? inferDecimalMark(digits, format.loneMark);
  const [integer = '', fraction = '', ...extraParts] = decimalMark
    ? digits.split(decimalMark)
    : [digits];
  const isWellFormed =
    extraParts.length === 0 &&
    integer + fraction !== '' &&
    /^\d*$/.test(fraction) &&
    (/^\d*$/.test(integer) || GROUPED_INTEGER.test(integer));
  if (!isWellFormed) {
    return {ok: false, code: 'numberInvalid'};
  }
  if (/[1-9]/.test(fraction.slice(format.exponent))) {
    return {ok: false, code: 'numberTooPrecise'};
  }
  const scaledFraction = fraction
    .slice(0, format.exponent)
    .padEnd(format.exponent, '0');
  const magnitude = Number(integer.replace(/\D/g, '') + scaledFraction);
  if (magnitude > format.max) {
    return {ok: false, code: 'numberTooLarge'};
  }
  if (!isNegative || magnitude === 0) {
    return {ok: true, value: magnitude};
  }
  return format.allowNegative
    ? {ok: true, value: -magnitude}
    : {ok: false, code: 'numberNegative'};
}

const REQUIRED = {ok: false, code: 'numberRequired'} as const;

/** Reads `17.500`, `17,500`, `Rp17.500,-`, `17500.00` and `17,5rb` alike. */
export function parseMoney(
  text: string,
  currency: Currency,
  options: NumberOptions = {},
): ParseResult<Money> {
  if (text.trim() === '') {
    return REQUIRED;
  }
  const amount = text
    .toLowerCase()
    .replace(CURRENCY_SYMBOL, '')
    .trim()
    .replace(NO_CENTS_SUFFIX, '');
  const suffix = [THOUSAND_SUFFIX, MILLION_SUFFIX].find(pattern =>
    pattern.test(amount),
  );
  const suffixExponent = suffix === MILLION_SUFFIX ? 6 : 3;
  return parseDecimal(suffix ? amount.replace(suffix, '') : amount, {
    ...options,
    exponent:
      CURRENCY_FORMATS[currency].decimalCount + (suffix ? suffixExponent : 0),
    max: LIMITS.money,
    loneMark: suffix === MILLION_SUFFIX ? 'decimal' : 'group',
  });
}

/** A dot or a comma is the decimal mark: `1.250` is one and a quarter. */
export function parseQuantity(
  text: string,
  options: NumberOptions = {},
): ParseResult<Quantity> {
  if (text.trim() === '') {
    return REQUIRED;
  }
  return parseDecimal(text, {
    ...options,
    exponent: 3,
    max: LIMITS.quantity,
    loneMark: 'decimal',
  });
}

/** Reads 0 to 100 with up to two decimals, with or without a percent sign. */
export function parsePercent(text: string): ParseResult<BasisPoints> {
  if (text.trim() === '') {
    return REQUIRED;
  }
  return parseDecimal(text.replace('%', ''), {
    exponent: 2,
    max: HUNDRED_PERCENT,
    loneMark: 'decimal',
  });
}
