import type {Currency, Money, Quantity} from '../../models/common.model';
import type {Cell, RowProblem} from '../../models/import.model';
import {LIMITS} from '../../models/limits';
import {CURRENCY_FORMATS} from '../currency';
import {
  parseMoney,
  parseQuantity,
  type DecimalMark,
  type ParseResult,
} from '../parse-number';
import {extractDigits, getOtherMark} from './number-columns';

export type CellResult<Value> =
  | {ok: true; value: Value; warning?: RowProblem['code']}
  | {ok: false; code: RowProblem['code']; maxLength?: number};

/** A spreadsheet keeps this many significant digits of a number. */
const SPREADSHEET_PRECISION = 15;
const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+e\+?|e\+)\d+$/i;
/** `'007` and `="007"` are how exports keep a spreadsheet from changing a code. */
const TEXT_GUARD = /^'(.+)$|^="(.+)"$/;
const YES = /^(?:y|ya|iya|yes|true|benar|aktif|on|1)$/i;
const NO = /^(?:n|no|none|t|tidak|tdk|tidak ada|false|salah|nonaktif|off)$/i;
const RUPIAH_SYMBOL = /rp|idr|rupiah/i;
const OTHER_CURRENCY_SYMBOL = /[$€]|\b(?:usd|sgd|myr|eur|rm)(?![a-z])/i;
/** Below this, a fraction is more likely `15.500` that a spreadsheet took for 15.5. */
const MIN_ROUNDED_PRICE = 1000;

export function isNo(cell: Cell): boolean {
  return NO.test(String(cell));
}

function removeTextGuard(cell: Cell): string {
  return String(cell).replace(TEXT_GUARD, '$1$2').trim();
}

export function parseTextCell(
  cell: Cell,
  maxLength: number,
): CellResult<string> {
  const value = String(cell);
  return value.length > maxLength
    ? {ok: false, code: 'tooLong', maxLength}
    : {ok: true, value};
}

export function parseCodeCell(cell: Cell): CellResult<string> {
  const code = removeTextGuard(cell) || String(cell);
  const hasLostDigits =
    SCIENTIFIC_NOTATION.test(code) ||
    (typeof cell === 'number' && cell >= 10 ** SPREADSHEET_PRECISION);
  // Tools that hold a barcode as a float write it with a trailing `.0`.
  return hasLostDigits
    ? {ok: false, code: 'codeDigitsLost'}
    : parseTextCell(code.replace(/^(\d{8,})[.,]0+$/, '$1'), LIMITS.codeLength);
}

export function parseFlagCell(cell: Cell): CellResult<boolean> {
  const isYes = YES.test(String(cell));
  return isYes || isNo(cell) || String(cell) === '0'
    ? {ok: true, value: isYes}
    : {ok: false, code: 'flagInvalid'};
}

interface NumberText {
  text: string;
  /** Absent where the text alone settles it. */
  decimalMark?: DecimalMark;
}

function toNumberText(cell: Cell, columnMark?: DecimalMark): NumberText {
  if (typeof cell === 'number') {
    // Drops the binary noise of a formula, as in 11000.000000000002 or 5e-17.
    const value = Number(cell.toFixed(6)).toPrecision(SPREADSHEET_PRECISION);
    return {text: String(Number(value)), decimalMark: '.'};
  }
  const text = removeTextGuard(cell);
  const mark = /^[1-9]\d*([.,])\d{3}$/.exec(extractDigits(text))?.[1];
  if (!mark) {
    return {text};
  }
  return {
    text,
    decimalMark: mark === columnMark ? columnMark : getOtherMark(mark),
  };
}

function toCellResult<Value>(result: ParseResult<Value>): CellResult<Value> {
  if (result.ok) {
    return result;
  }
  const {code} = result;
  return {ok: false, code: code === 'numberRequired' ? 'required' : code};
}

export function parseQuantityCell(
  cell: Cell,
  columnMark: DecimalMark | undefined,
  {allowNegative = false} = {},
): CellResult<Quantity> {
  const {text, decimalMark} = toNumberText(cell, columnMark);
  return toCellResult(parseQuantity(text, {decimalMark, allowNegative}));
}

/** Rounds half-up to the currency's smallest unit, with the warning `rounded`. */
export function parseMoneyCell(
  cell: Cell,
  columnMark: DecimalMark | undefined,
  currency: Currency,
): CellResult<Money> {
  const {text, decimalMark} = toNumberText(cell, columnMark);
  if ((currency === 'IDR' ? OTHER_CURRENCY_SYMBOL : RUPIAH_SYMBOL).test(text)) {
    return {ok: false, code: 'otherCurrency'};
  }
  const exact = parseMoney(text, currency, {decimalMark});
  if (exact.ok || exact.code !== 'numberTooPrecise') {
    return toCellResult(exact);
  }
  const {decimalCount} = CURRENCY_FORMATS[currency];
  const [, integer = '', fraction = ''] = /^(.*[.,])(\d+)$/.exec(text) ?? [];
  const truncatedText = integer + fraction.slice(0, decimalCount);
  const truncated = parseMoney(truncatedText, currency, {decimalMark});
  if (!truncated.ok || truncated.value === LIMITS.money) {
    return toCellResult(exact);
  }
  const carry = Number(fraction[decimalCount]) >= 5 ? 1 : 0;
  return {ok: true, value: truncated.value + carry, warning: 'rounded'};
}

/** Unlike a cost, which is often an average, a price is rounded only where a formula may have made it. */
export function parsePriceCell(
  cell: Cell,
  columnMark: DecimalMark | undefined,
  currency: Currency,
): CellResult<Money> {
  const result = parseMoneyCell(cell, columnMark, currency);
  if (!result.ok) {
    return result;
  }
  const canRound = typeof cell === 'number' && result.value > MIN_ROUNDED_PRICE;
  if (result.warning === 'rounded' && !canRound) {
    return {ok: false, code: 'numberTooPrecise'};
  }
  const smallestCoin = Math.min(...CURRENCY_FORMATS[currency].coins);
  return result.value < smallestCoin
    ? {...result, warning: 'priceVeryLow'}
    : result;
}
