import {IMPORT_LIMITS, type Cell} from '../../models/import.model';

export interface SheetRow {
  /** As the spreadsheet shows it, from 1. */
  rowNumber: number;
  cells: Cell[];
}

export interface Sheet {
  name: string;
  format: 'csv' | 'workbook';
  /** In order, without blank rows. */
  rows: SheetRow[];
}

const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
const SPACES_AND_CONTROLS = /[\s\p{Cc}]+/gu;

/** Returns `text` on one line, without padding or invisible characters. */
export function cleanText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(SPACES_AND_CONTROLS, ' ')
    .trim()
    .normalize('NFC');
}

function cleanCell(cell: Cell | undefined): Cell {
  return typeof cell === 'number'
    ? cell
    : cleanText(cell ?? '').slice(0, IMPORT_LIMITS.cellLength);
}

/** Cleans every cell, fills the holes of sparse rows and drops blank rows. */
export function cleanRows(rows: readonly SheetRow[]): SheetRow[] {
  return rows
    .filter(({cells}) => cells.some(cell => cell !== ''))
    .map(({rowNumber, cells}) => ({
      rowNumber,
      cells: Array.from(cells.slice(0, IMPORT_LIMITS.columnCount), cleanCell),
    }))
    .filter(({cells}) => cells.some(cell => !isEmptyCell(cell)));
}

const EMPTY_PLACEHOLDER = /^(?:(?:rp\.? ?)?[-–—]*|n\/a|null|nan|\\n)$/i;

/** True also for what people and exports write in place of a value, such as `-`. */
export function isEmptyCell(cell: Cell | undefined): boolean {
  return typeof cell !== 'number' && (!cell || EMPTY_PLACEHOLDER.test(cell));
}

/** Returns `A` for 0 and `AA` for 26. */
export function getColumnLetter(columnIndex: number): string {
  const prefix =
    columnIndex < 26 ? '' : getColumnLetter(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode(65 + (columnIndex % 26));
}
