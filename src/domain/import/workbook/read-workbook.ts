import {
  read,
  SSF,
  utils,
  type CellObject,
  type ParsingOptions,
  type WorkSheet,
} from 'xlsx';
import {IMPORT_LIMITS, type Cell} from '../../../models/import.model';
import {AppError} from '../../../utils/app-error';
import {getOrInsert} from '../../../utils/collections';
import {filterXlsRecords} from './filter-xls-records';
import {cleanRows, type Sheet, type SheetRow} from '../sheet';
import {unpackXls} from './unpack-xls';
import {unpackXlsx} from './unpack-xlsx';

const PARSING_OPTIONS: ParsingOptions = {
  cellNF: true,
  cellText: false,
  cellHTML: false,
  // Keeps `15.000` and `007` in an HTML table as text.
  raw: true,
};
const ERROR_VALUE = '#VALUE!';
const ZERO_PADDED_FORMAT = /^0{2,}$/;

function readNumber(value: number, format: string): Cell {
  if (!Number.isFinite(value)) {
    return ERROR_VALUE;
  }
  // The value under a date or a percentage is not what its author saw.
  if (SSF.is_date(format) || format.endsWith('%')) {
    return SSF.format(format.endsWith('%') ? '0%' : 'yyyy-mm-dd', value);
  }
  return ZERO_PADDED_FORMAT.test(format) && /^\d+$/.test(String(value))
    ? String(value).padStart(format.length, '0')
    : value;
}

function readCell({
  t: type,
  v: value,
  z: format,
  f: formula,
}: CellObject): Cell {
  if (type === 'e' || (formula && value === undefined)) {
    return ERROR_VALUE;
  }
  return typeof value === 'number'
    ? readNumber(value, String(format ?? ''))
    : String(value ?? '');
}

/** A cell that is merged downward, such as a category, applies to each of its rows. */
function fillMergedCells(worksheet: WorkSheet, rows: Map<number, Cell[]>) {
  for (const {s: start, e: end} of worksheet['!merges'] ?? []) {
    const value = rows.get(start.r)?.[start.c];
    for (let rowIndex = start.r + 1; rowIndex <= end.r; rowIndex++) {
      const cells = rows.get(rowIndex);
      if (!cells || value === undefined) {
        break;
      }
      cells[start.c] = value;
    }
  }
}

/** Goes by the cells' own addresses, because exports misstate `!ref`. */
function readRows(worksheet: WorkSheet): SheetRow[] {
  const rows = new Map<number, Cell[]>();
  for (const address of Object.keys(worksheet)) {
    const {r: rowIndex, c: columnIndex} = utils.decode_cell(address);
    if (
      /^[A-Z]+[1-9]\d{0,6}$/.test(address) &&
      columnIndex < IMPORT_LIMITS.columnCount
    ) {
      const cells = getOrInsert(rows, rowIndex, () => []);
      cells[columnIndex] = readCell(worksheet[address]);
    }
  }
  fillMergedCells(worksheet, rows);
  return cleanRows(
    Array.from(rows, ([rowIndex, cells]) => ({rowNumber: rowIndex + 1, cells})),
  ).sort((a, b) => a.rowNumber - b.rowNumber);
}

function readVisibleSheets(data: Uint8Array | string): Sheet[] {
  const workbook = read(data, {
    ...PARSING_OPTIONS,
    type: typeof data === 'string' ? 'string' : 'array',
  });
  return workbook.SheetNames.flatMap((name, index) => {
    const worksheet = workbook.Sheets[name];
    if (!worksheet) {
      throw new AppError('importFileBroken', `Sheet index=${index} is missing`);
    }
    return workbook.Workbook?.Sheets?.[index]?.Hidden
      ? []
      : [{name, format: 'workbook', rows: readRows(worksheet)}];
  });
}

export function readXlsx(bytes: Uint8Array): Sheet[] {
  return readVisibleSheets(unpackXlsx(bytes));
}

export function readXlsStream(stream: Uint8Array): Sheet[] {
  return readVisibleSheets(filterXlsRecords(stream));
}

export function readXls(bytes: Uint8Array): Sheet[] {
  return readXlsStream(unpackXls(bytes));
}

export function readMarkup(text: string): Sheet[] {
  return readVisibleSheets(text.trimStart());
}
