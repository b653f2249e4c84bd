import type {Currency} from '../../models/common.model';
import {
  MONEY_FIELDS,
  NUMBER_FIELDS,
  type DecimalMarks,
  type ImportField,
  type ImportRow,
  type NumberField,
} from '../../models/import.model';
import {sumBy} from '../../utils/collections';
import {CURRENCY_FORMATS} from '../currency';
import type {DecimalMark} from '../parse-number';

/** A column with a cell, such as `36.000`, that can be read in two ways. */
export interface AmbiguousColumn {
  field: NumberField;
  example: string;
  mark: DecimalMark;
}

const MARKS = ['.', ','] as const;
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const THREE_DECIMALS = /^(?:0|\d{4,})[.,]\d{3}$/;
const MEASURED_UNIT = /(?:^|[\d ])(?:kg|kilo|kilogram|l|ltr|liter|litre)$/i;

export function getOtherMark(mark: string): DecimalMark {
  return mark === '.' ? ',' : '.';
}

export function isMoneyField(field: ImportField): boolean {
  return MONEY_FIELDS.some(moneyField => moneyField === field);
}

/** Returns `17.500` for `Rp17.500,-`. */
export function extractDigits(text: string): string {
  return /\d(?:[\d.,]*\d)?/.exec(text)?.[0] ?? '';
}

/** Number cells are left out: they have no marks to judge. */
function listDigits(rows: readonly ImportRow[], field: NumberField): string[] {
  return rows.flatMap(({cells}) => {
    const cell = cells[field];
    return (typeof cell === 'string' && extractDigits(cell)) || [];
  });
}

function listAmbiguous(column: string[], mark: DecimalMark): string[] {
  return column.filter(
    digits => AMBIGUOUS_NUMBER.test(digits) && digits.includes(mark),
  );
}

/** Returns the decimal mark that a number proves, as `0,5` and `1.250.000` prove the comma. */
function findProvenMark(digits: string): string | undefined {
  const marks = digits.replace(/\d/g, '');
  const lastMark = marks.slice(-1);
  if (!lastMark || AMBIGUOUS_NUMBER.test(digits)) {
    return undefined;
  }
  return marks.endsWith(lastMark + lastMark)
    ? getOtherMark(lastMark)
    : lastMark;
}

/** Positive when the column's cells show `mark` to be decimal, negative when they show it to group. */
function scoreDecimalMark(column: string[], mark: DecimalMark): number {
  const provenMarks = column.map(findProvenMark).filter(Boolean);
  return sumBy(provenMarks, provenMark => (provenMark === mark ? 1 : -1));
}

function isDecimalInMoney(
  column: string[],
  mark: DecimalMark,
  currency: Currency,
): boolean {
  const {decimalCount, decimalMark} = CURRENCY_FORMATS[currency];
  if (decimalCount === 0) {
    // One mistyped `12.5` must not turn every `15.000` into 15 rupiah.
    const provenCells = column.filter(
      digits => THREE_DECIMALS.test(digits) && digits.includes(mark),
    );
    return provenCells.length > listAmbiguous(column, mark).length;
  }
  const score = scoreDecimalMark(column, mark);
  return score === 0 ? mark === decimalMark : score > 0;
}

function isDecimalInQuantity(
  rows: readonly ImportRow[],
  field: NumberField,
  mark: DecimalMark,
): boolean {
  const column = listDigits(rows, field);
  const score = scoreDecimalMark(column, mark);
  const ambiguousCells = listAmbiguous(column, mark);
  if (score !== 0 || ambiguousCells.length === 0) {
    return score > 0;
  }
  const filledRows = rows.filter(({cells}) => /\d/.test(`${cells[field]}`));
  const hasFixedDecimals = ambiguousCells.length === filledRows.length;
  const hasUngroupedThousands = column.some(digits => /^\d{4,}$/.test(digits));
  const isMeasured = rows
    .filter(({cells}) => String(cells[field]).includes(mark))
    .every(({cells}) => MEASURED_UNIT.test(String(cells.unit ?? cells[field])));
  if (hasFixedDecimals || hasUngroupedThousands || isMeasured) {
    return true;
  }
  // Among whole numbers, a spreadsheet would have written 1.200 as 1.2.
  const hasTrailingZero = ambiguousCells.some(digits => digits.endsWith('0'));
  const groupsPrices =
    listAmbiguous(listDigits(rows, 'sellPrice'), mark).length > 0;
  return !hasTrailingZero && !groupsPrices;
}

export function suggestDecimalMarks(
  rows: readonly ImportRow[],
  currency: Currency,
): DecimalMarks {
  const entries = NUMBER_FIELDS.flatMap(field => {
    const decimalMark = MARKS.find(mark =>
      isMoneyField(field)
        ? isDecimalInMoney(listDigits(rows, field), mark, currency)
        : isDecimalInQuantity(rows, field, mark),
    );
    return decimalMark ? [[field, decimalMark]] : [];
  });
  return Object.fromEntries(entries);
}

export function findAmbiguousColumns(
  rows: readonly ImportRow[],
): AmbiguousColumn[] {
  return NUMBER_FIELDS.flatMap(field => {
    const example = listDigits(rows, field).find(digits =>
      AMBIGUOUS_NUMBER.test(digits),
    );
    return example
      ? [{field, example, mark: example.includes('.') ? '.' : ','}]
      : [];
  });
}
