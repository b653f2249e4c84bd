import {
  IMPORT_FIELDS,
  MONEY_FIELDS,
  REQUIRED_FIELDS,
  type Cell,
  type ImportField,
  type ImportRow,
} from '../../models/import.model';
import {matchHeader} from './header-names';
import {isEmptyCell} from './sheet';
import type {Table} from './table';

/**
 * Per field: its column index, `none` when the file does not have it, or
 * `undecided` until the user chooses.
 */
export type ColumnMapping = Record<ImportField, ColumnChoice>;
export type ColumnChoice = number | 'none' | 'undecided';

/** Fields where a wrong guess between equally likely columns costs the shop money. */
const FIELDS_ASKED_ON_TIE: readonly ImportField[] = [
  'name',
  'sellPrice',
  'stockQty',
];

/** As in `Harga (ribu)`, over prices such as `15`. */
const THOUSANDS_REMARK =
  /\((?:dalam |rp\.? ?)?(?:ribu|ribuan|rb|k|'?000|x ?1[.,]?000)(?: rupiah)?\)/i;

export function isRequiredField(field: ImportField): boolean {
  return REQUIRED_FIELDS.some(requiredField => requiredField === field);
}

/** Returns the columns whose headers name `field` most certainly; filled ones win over empty ones. */
export function findCandidateColumns(
  table: Table,
  field: ImportField,
  matches = table.headers.map(matchHeader),
): number[] {
  const columns = matches.flatMap((match, index) =>
    match?.field === field ? [{index, rank: match.rank}] : [],
  );
  const filledColumns = columns.filter(({index}) =>
    table.rows.some(({cells}) => !isEmptyCell(cells[index])),
  );
  // An empty name or price column must show as errors, not yield to a look-alike.
  const eligibleColumns =
    filledColumns.length > 0 && !isRequiredField(field)
      ? filledColumns
      : columns;
  const bestRank = Math.min(...eligibleColumns.map(({rank}) => rank));
  return eligibleColumns
    .filter(({rank}) => rank === bestRank)
    .map(({index}) => index);
}

function chooseColumn(
  table: Table,
  field: ImportField,
  [first, ...others]: number[],
): ColumnChoice {
  if (first === undefined) {
    return isRequiredField(field) ? 'undecided' : 'none';
  }
  const hasRival = others.some(index =>
    table.rows.some(({cells}) => cells[index] !== cells[first]),
  );
  return hasRival && FIELDS_ASKED_ON_TIE.includes(field) ? 'undecided' : first;
}

export function suggestMapping(table: Table): ColumnMapping {
  const matches = table.headers.map(matchHeader);
  const entries = IMPORT_FIELDS.map(field => [
    field,
    chooseColumn(table, field, findCandidateColumns(table, field, matches)),
  ]);
  return Object.fromEntries(entries);
}

export function listUndecidedFields(mapping: ColumnMapping): ImportField[] {
  return IMPORT_FIELDS.filter(field => mapping[field] === 'undecided');
}

/** Exports name a product on its first variant's row only. */
function fillVariantNames(rows: readonly ImportRow[]): void {
  rows.forEach(({cells}, index) => {
    const previous = rows[index - 1]?.cells;
    if (!cells.name && cells.variant && previous?.variant && previous.name) {
      cells.name = previous.name;
      if (previous.category) {
        cells.category ??= previous.category;
      }
    }
  });
}

function scaleThousands(cell: Cell): Cell {
  return typeof cell === 'number' ? cell * 1000 : cell.replace(/\d$/, '$&rb');
}

/** Returns the data rows: those with a value in at least one mapped column. */
export function mapRows(table: Table, mapping: ColumnMapping): ImportRow[] {
  const thousandsFields = new Set<ImportField>(
    MONEY_FIELDS.filter(field => {
      const column = mapping[field];
      return (
        typeof column === 'number' &&
        THOUSANDS_REMARK.test(table.headers[column] ?? '')
      );
    }),
  );
  const rows = table.rows.flatMap(row => {
    const cells: ImportRow['cells'] = {};
    for (const field of IMPORT_FIELDS) {
      const column = mapping[field];
      const cell = typeof column === 'number' ? row.cells[column] : undefined;
      if (cell !== undefined && !isEmptyCell(cell)) {
        cells[field] = thousandsFields.has(field) ? scaleThousands(cell) : cell;
      }
    }
    return Object.keys(cells).length > 0 ? [{...row, cells}] : [];
  });
  fillVariantNames(rows);
  return rows;
}
