import type {Cell} from '../../models/import.model';
import {countRecognizedFields, HEADER_SEARCH_ROW_COUNT} from './header-names';
import {isEmptyCell, type Sheet, type SheetRow} from './sheet';

export interface TableRow extends SheetRow {
  hasExtraCells: boolean;
}

/** A sheet, divided into its header and the rows that may be products. */
export interface Table {
  sheetName: string;
  /** One per column; `''` where the column has none. */
  headers: string[];
  rows: TableRow[];
  /** Rows of sums, which are not in `rows`. */
  totalRowNumbers: number[];
}

interface Header {
  cells: Cell[];
  /** The index in `Sheet.rows` of the first row below the header. */
  endIndex: number;
}

const AMOUNT = /^(?:rp\.?|[$€])? ?-?\d[\d., ]*-?$/i;
const SPLIT_AMOUNT = /(?:^|\D)\d{1,3},\d{2,3},/;
const TOTAL_LABEL =
  /^(?:(?:sub|grand)[ -]?)?(?:total|jumlah)(?: (?:total|harga|semua|keseluruhan|stok|barang))? ?:?$/i;

function isAmount(cell: Cell): boolean {
  return typeof cell === 'number' || AMOUNT.test(cell);
}

function listFilledCells(cells: readonly Cell[]): Cell[] {
  return cells.filter(cell => !isEmptyCell(cell));
}

/** Joins `Harga` above `Beli` and `Jual` into `Harga Beli` and `Harga Jual`. */
function joinHeaderRows(upper: Cell[], lower: Cell[]): Cell[] {
  let group: Cell = '';
  return Array.from(
    {length: Math.max(upper.length, lower.length)},
    (_, index) => {
      group = upper[index] || group;
      return lower[index] && lower[index] !== group
        ? `${group} ${lower[index]}`
        : (upper[index] ?? '');
    },
  );
}

function listHeaderCandidates(rows: readonly SheetRow[]): Header[] {
  const singleRows = rows.map(({cells}, index) => ({
    cells,
    endIndex: index + 1,
  }));
  const doubleRows = singleRows.flatMap(({cells, endIndex}) => {
    const lower = rows[endIndex]?.cells;
    return lower && listFilledCells(cells).length > 1 && !lower.some(isAmount)
      ? [{cells: joinHeaderRows(cells, lower), endIndex: endIndex + 1}]
      : [];
  });
  return [...singleRows, ...doubleRows];
}

/** With no known names to go by, the header is the row of text above the first amounts. */
function findUnrecognizedHeader(rows: readonly SheetRow[]): Header {
  const dataIndex = rows.findIndex(
    ({cells}) => listFilledCells(cells).length > 1 && cells.some(isAmount),
  );
  const cells = rows[dataIndex - 1]?.cells ?? [];
  return {
    cells: listFilledCells(cells).length > 1 ? cells : [],
    endIndex: Math.max(dataIndex, 0),
  };
}

function findHeader(sheet: Sheet): Header {
  const rows = sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  let best = {header: findUnrecognizedHeader(rows), fieldCount: 1};
  for (const header of listHeaderCandidates(rows)) {
    const fieldCount = countRecognizedFields(header.cells);
    if (fieldCount > best.fieldCount) {
      best = {header, fieldCount};
    }
  }
  return best.header;
}

function isTotalRow({cells}: SheetRow): boolean {
  const [label, ...amounts] = listFilledCells(cells);
  return TOTAL_LABEL.test(String(label)) && amounts.every(isAmount);
}

/** An unquoted comma, as in `15,000`, pushes the rest of a CSV row to the right. */
function isShifted(
  {cells}: SheetRow,
  headerLength: number,
  usualLength: number,
): boolean {
  return (
    listFilledCells(cells.slice(headerLength)).length > 0 ||
    (cells.length > Math.max(headerLength, usualLength) &&
      SPLIT_AMOUNT.test(cells.join(',')))
  );
}

function getRowKey({cells}: SheetRow): string {
  return cells.join('\t').trim().toLowerCase();
}

export function findTable(sheet: Sheet): Table {
  const header = findHeader(sheet);
  // A list that was laid out for printing repeats its titles and header.
  const headingKeys = new Set(
    sheet.rows.slice(0, header.endIndex).map(getRowKey),
  );
  const bodyRows = sheet.rows
    .slice(header.endIndex)
    .filter(row => !headingKeys.has(getRowKey(row)));
  const totalRows = new Set(bodyRows.filter(isTotalRow));
  const columnCount = bodyRows.reduce(
    (count, {cells}) => Math.max(count, cells.length),
    header.cells.length,
  );
  const lengths = bodyRows.map(({cells}) => cells.length).sort((a, b) => a - b);
  const usualLength = lengths[Math.floor((lengths.length - 1) / 2)] ?? 0;
  const canShift = sheet.format === 'csv' && header.cells.length > 0;
  return {
    sheetName: sheet.name,
    headers: Array.from({length: columnCount}, (_, index) =>
      String(header.cells[index] ?? ''),
    ),
    rows: bodyRows
      .filter(row => !totalRows.has(row))
      .map(row => ({
        ...row,
        hasExtraCells:
          canShift && isShifted(row, header.cells.length, usualLength),
      })),
    totalRowNumbers: Array.from(totalRows, row => row.rowNumber),
  };
}
