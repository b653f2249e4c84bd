import {utils, write, type CellObject, type WorkSheet} from 'xlsx';

/** `null` is an empty cell; `''` is an empty cell that keeps what is typed into it as text. */
export type SpreadsheetCell = string | number | null;

export interface SheetContent {
  /** Unique in the workbook. */
  name: string;
  rows: readonly (readonly SpreadsheetCell[])[];
}

const TEXT_FORMAT = '@';
const MAX_SHEET_NAME_LENGTH = 31;
const COLUMN_WIDTH = {min: 14, max: 50, padding: 2};

function toCellObject(cell: SpreadsheetCell): CellObject | null {
  if (typeof cell === 'string') {
    return {t: 's', v: cell, z: TEXT_FORMAT};
  }
  return cell === null ? null : {t: 'n', v: cell};
}

function measureColumns(rows: SheetContent['rows']): number[] {
  const widths: number[] = [];
  for (const cells of rows) {
    cells.forEach((cell, index) => {
      const width = String(cell ?? '').length + COLUMN_WIDTH.padding;
      widths[index] = Math.max(widths[index] ?? COLUMN_WIDTH.min, width);
    });
  }
  return widths.map(width => Math.min(width, COLUMN_WIDTH.max));
}

function createWorksheet(rows: SheetContent['rows']): WorkSheet {
  const worksheet = utils.aoa_to_sheet(
    rows.map(cells => cells.map(toCellObject)),
    {dense: true},
  );
  worksheet['!cols'] = measureColumns(rows).map(width => ({wch: width}));
  return worksheet;
}

export function writeWorkbook(sheets: readonly SheetContent[]): Uint8Array {
  const workbook = utils.book_new();
  for (const {name, rows} of sheets) {
    const sheetName = name
      .replace(/[\\/:*?[\]']/g, ' ')
      .slice(0, MAX_SHEET_NAME_LENGTH);
    utils.book_append_sheet(workbook, createWorksheet(rows), sheetName);
  }
  return new Uint8Array(
    write(workbook, {
      type: 'array',
      bookType: 'xlsx',
      bookSST: true,
      compression: true,
    }),
  );
}
