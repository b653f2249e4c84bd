import type {Money, Quantity} from '../../models/common.model';
import {
  IMPORT_LIMITS,
  REQUIRED_FIELDS,
  type ImportInput,
  type ImportOptions,
  type ImportSummary,
  type RowProblem,
} from '../../models/import.model';
import type {Product, ProductFields} from '../../models/product.model';
import {normalizeBarcode, normalizeSku} from '../product-code';
import {createTooManyRowsError} from './import-errors';
import {matchProducts} from './match-products';
import type {ParsedRow, RowValues} from './parse-row';
import {cleanText} from './sheet';
import {validateRows} from './validate-rows';

export type RowStatus = 'new' | 'update' | 'unchanged' | 'invalid';

/** What an import writes for one row. */
interface RowChanges {
  fields: Partial<ProductFields>;
  stockQty?: Quantity;
  costPrice?: Money;
}

export interface PlannedRow extends ParsedRow {
  status: RowStatus;
  /** The existing product that the row matches. */
  product?: Product;
  changes: RowChanges;
}

export const PATCHED_FIELDS = [
  'name',
  'sellPrice',
  'sku',
  'barcode',
  'category',
  'unit',
  'minStock',
  'trackStock',
] as const;
type PatchedField = (typeof PATCHED_FIELDS)[number];

/** Another spelling of the same value, such as a barcode without its leading zero, is no change. */
function normalizeValue(field: PatchedField, value: unknown): unknown {
  if (typeof value !== 'string') {
    return value;
  }
  const text = cleanText(value);
  if (field === 'barcode') {
    return normalizeBarcode(text);
  }
  return field === 'sku' ? normalizeSku(text) : text;
}

function findChangedFields(
  values: RowValues,
  product: Product | undefined,
): Partial<ProductFields> {
  const changedFields = PATCHED_FIELDS.filter(
    field =>
      values[field] !== undefined &&
      normalizeValue(field, values[field]) !==
        normalizeValue(field, product?.[field]),
  );
  return {
    ...Object.fromEntries(changedFields.map(field => [field, values[field]])),
    ...(product?.archived && {archived: false}),
  };
}

function findChanges(
  values: RowValues,
  product: Product | undefined,
  options: ImportOptions,
): RowChanges {
  // A bundle's stock and cost are those of its components.
  if (product && product.components.length > 0) {
    return {
      fields: findChangedFields({...values, trackStock: undefined}, product),
    };
  }
  const stockQty =
    !product || options.updateStock ? values.stockQty : undefined;
  const costPrice =
    !product || options.updateCost ? values.costPrice : undefined;
  const trackStock = stockQty === undefined ? values.trackStock : true;
  return {
    fields: findChangedFields({...values, trackStock}, product),
    stockQty,
    costPrice,
  };
}

function findMissingFields({values, errors}: ParsedRow): RowProblem[] {
  return REQUIRED_FIELDS.filter(
    field =>
      values[field] === undefined &&
      !errors.some(error => error.field === field),
  ).map(field => ({code: 'required', field}));
}

function planRow(
  row: ParsedRow,
  product: Product | undefined,
  options: ImportOptions,
): PlannedRow {
  const errors = [...(product ? [] : findMissingFields(row)), ...row.errors];
  if (errors.length > 0) {
    return {...row, errors, product, status: 'invalid', changes: {fields: {}}};
  }
  const changes = findChanges(row.values, product, options);
  if (!product) {
    return {...row, status: 'new', changes};
  }
  const hasChanges =
    Object.keys(changes.fields).length > 0 ||
    changes.stockQty !== undefined ||
    changes.costPrice !== undefined;
  return {
    ...row,
    product,
    status: hasChanges ? 'update' : 'unchanged',
    changes,
  };
}

/** Decides what each row does to `catalogue`. The preview and the Function both run it. */
export function planImport(
  input: ImportInput,
  catalogue: readonly Product[],
): PlannedRow[] {
  if (input.rows.length > IMPORT_LIMITS.rowCount) {
    throw createTooManyRowsError(input.rows.length);
  }
  const rows = validateRows(input);
  const matches = matchProducts(rows, catalogue);
  return rows.map(row => planRow(row, matches.get(row), input.options));
}

export function summarizePlan(plan: readonly PlannedRow[]): ImportSummary {
  const listRows = (status: RowStatus) =>
    plan.filter(row => row.status === status);
  return {
    createdCount: listRows('new').length,
    updatedCount: listRows('update').length,
    unchangedCount: listRows('unchanged').length,
    invalidRows: listRows('invalid').map(({rowNumber, errors}) => ({
      rowNumber,
      errors,
    })),
  };
}
