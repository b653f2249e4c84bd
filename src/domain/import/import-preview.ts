import type {Currency} from '../../models/common.model';
import {
  DEFAULT_IMPORT_OPTIONS,
  IMPORT_LIMITS,
  NUMBER_FIELDS,
  REQUIRED_FIELDS,
  type DecimalMarks,
  type ImportField,
  type ImportInput,
  type ImportOptions,
  type NumberField,
} from '../../models/import.model';
import type {Product} from '../../models/product.model';
import {AppError} from '../../utils/app-error';
import type {DecimalMark} from '../parse-number';
import {
  findCandidateColumns,
  listUndecidedFields,
  mapRows,
  suggestMapping,
  type ColumnChoice,
  type ColumnMapping,
} from './column-mapping';
import {planImport, type PlannedRow} from './import-plan';
import {
  findAmbiguousColumns,
  suggestDecimalMarks,
  type AmbiguousColumn,
} from './number-columns';
import {readFile} from './read-file';
import {findTable, type Table} from './table';

/** A file that was read, and the user's choices about it so far. */
export interface ImportDraft {
  tables: Table[];
  table: Table;
  currency: Currency;
  mapping: ColumnMapping;
  decimalMarks: DecimalMarks;
  options: ImportOptions;
}

export interface ReadyPreview {
  status: 'ready';
  input: ImportInput;
  plan: PlannedRow[];
  ambiguousColumns: AmbiguousColumn[];
}

export type ImportPreview =
  | ReadyPreview
  | {status: 'tooManyRows'; rowCount: number}
  | {status: 'needsColumns'; fields: ImportField[]};

export function selectTable(
  {tables, currency}: Pick<ImportDraft, 'tables' | 'currency'>,
  table: Table,
): ImportDraft {
  const mapping = suggestMapping(table);
  return {
    tables,
    table,
    currency,
    mapping,
    decimalMarks: suggestDecimalMarks(mapRows(table, mapping), currency),
    options: DEFAULT_IMPORT_OPTIONS,
  };
}

function isPriceList(table: Table): boolean {
  return REQUIRED_FIELDS.every(
    field => findCandidateColumns(table, field).length > 0,
  );
}

/** Reads a file and selects its first sheet that has names and prices. Rejects with an `AppError`. */
export async function createDraft(
  bytes: Uint8Array,
  currency: Currency,
): Promise<ImportDraft> {
  const tables = (await readFile(bytes))
    .map(findTable)
    .filter(({rows}) => rows.length > 0);
  const table = tables.find(isPriceList) ?? tables[0];
  if (!table) {
    throw new AppError('importFileEmpty', 'The file has no data row');
  }
  return selectTable({tables, currency}, table);
}

/** With no `mark`, both marks group thousands in the column. */
export function setDecimalMark(
  draft: ImportDraft,
  field: NumberField,
  mark: DecimalMark | undefined,
): ImportDraft {
  const {[field]: previousMark, ...otherMarks} = draft.decimalMarks;
  return {
    ...draft,
    decimalMarks: mark ? {...otherMarks, [field]: mark} : otherMarks,
  };
}

/** Maps `field` to `column`, and judges that column's numbers afresh. */
export function setColumn(
  draft: ImportDraft,
  field: ImportField,
  column: ColumnChoice,
): ImportDraft {
  const mapping = {...draft.mapping, [field]: column};
  const numberField = NUMBER_FIELDS.find(candidate => candidate === field);
  if (!numberField) {
    return {...draft, mapping};
  }
  const rows = mapRows(draft.table, mapping);
  const mark = suggestDecimalMarks(rows, draft.currency)[numberField];
  return setDecimalMark({...draft, mapping}, numberField, mark);
}

export function previewDraft(
  {table, mapping, currency, decimalMarks, options}: ImportDraft,
  catalogue: readonly Product[],
): ImportPreview {
  const rows = mapRows(table, mapping);
  if (rows.length > IMPORT_LIMITS.rowCount) {
    return {status: 'tooManyRows', rowCount: rows.length};
  }
  const fields = listUndecidedFields(mapping);
  if (fields.length > 0) {
    return {status: 'needsColumns', fields};
  }
  const input = {rows, currency, decimalMarks, options};
  return {
    status: 'ready',
    input,
    plan: planImport(input, catalogue),
    ambiguousColumns: findAmbiguousColumns(rows),
  };
}
