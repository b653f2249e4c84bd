import {
  IMPORT_FIELDS,
  REQUIRED_FIELDS,
  type Cell,
  type ImportField,
  type ImportRow,
} from '../../models/import.model';
import {matchHeader} from './header-names';
import {isMoneyField} from './number-columns';
import {isEmptyCell} from './sheet';
import type {Table} from './table';

/**
 * Per field: its column index, `none` when the file does not have it, or
 * `undecided` until the user chooses. `byUnit` takes each row's price from the
 * column that names the row's unit, as `Harga Kg` does.
 */
export type ColumnMapping = Record<ImportField, ColumnChoice>;
export type ColumnChoice = number | 'none' | 'undecided' | 'byUnit';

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
  const hasTie = others.some(index =>
    table.rows.some(({cells}) => cells[index] !== cells[first]),
  );
  return hasTie && FIELDS_ASKED_ON_TIE.includes(field) ? 'undecided' : first;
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

export function canPriceByUnit(table: Table, mapping: ColumnMapping): boolean {
  return (
    typeof mapping.unit === 'number' &&
    findCandidateColumns(table, 'sellPrice').length > 1
  );
}

/** Returns a function that gives the column of `field` for a row's cells. */
function createColumnFinder(
  table: Table,
  mapping: ColumnMapping,
  field: ImportField,
): (cells: Cell[]) => number | undefined {
  const {[field]: choice, unit: unitColumn} = mapping;
  if (choice !== 'byUnit' || typeof unitColumn !== 'number') {
    return () => (typeof choice === 'number' ? choice : undefined);
  }
  const candidates = findCandidateColumns(table, field).map(index => ({
    index,
    words: new Set(table.headers[index]?.toLowerCase().match(/[a-z]+/g)),
  }));
  return cells =>
    candidates.find(({words}) =>
      words.has(String(cells[unitColumn]).toLowerCase()),
    )?.index;
}

/** Returns the data rows: those with a value in at least one mapped column. */
export function mapRows(table: Table, mapping: ColumnMapping): ImportRow[] {
  const isInThousands = table.headers.map(header =>
    THOUSANDS_REMARK.test(header),
  );
  const finders = IMPORT_FIELDS.map(field => ({
    field,
    findColumn: createColumnFinder(table, mapping, field),
  }));
  const rows = table.rows.flatMap(row => {
    const cells: ImportRow['cells'] = {};
    for (const {field, findColumn} of finders) {
      const column = findColumn(row.cells);
      if (column !== undefined && !isEmptyCell(row.cells[column])) {
        const cell = row.cells[column] ?? '';
        cells[field] =
          isInThousands[column] && isMoneyField(field)
            ? scaleThousands(cell)
            : cell;
      }
    }
    return Object.keys(cells).length > 0 ? [{...row, cells}] : [];
  });
  fillVariantNames(rows);
  return rows;
}
