import * as z from 'zod';
import {CURRENCIES, idSchema} from './common.model';

export const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  rowCount: 500,
  fileBytes: 2 * MEGABYTE,
  unpackedBytes: 20 * MEGABYTE,
  /** Columns to the right of this count are not read. */
  columnCount: 256,
  /** Above every field's own limit, so a truncated cell is still an error. */
  cellLength: 300,
} as const;

export const VARIANT_FIELDS = ['variant', 'variant2', 'variant3'] as const;
export const MONEY_FIELDS = ['sellPrice', 'costPrice'] as const;
const QUANTITY_FIELDS = ['stockQty', 'minStock'] as const;
export const NUMBER_FIELDS = [...MONEY_FIELDS, ...QUANTITY_FIELDS] as const;
export const IMPORT_FIELDS = [
  'name',
  ...NUMBER_FIELDS,
  'sku',
  'barcode',
  'category',
  'unit',
  'trackStock',
  ...VARIANT_FIELDS,
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];
export type NumberField = (typeof NUMBER_FIELDS)[number];
export const REQUIRED_FIELDS = ['name', 'sellPrice'] as const;

const cellSchema = z.union([
  z.string().max(IMPORT_LIMITS.cellLength),
  z.number(),
]);
/** A number only where a workbook stores one. An empty cell is `''`. */
export type Cell = z.infer<typeof cellSchema>;

/** One data row, before validation. */
const importRowSchema = z.strictObject({
  /** As the spreadsheet shows it. */
  rowNumber: z.int().min(1),
  cells: z.partialRecord(z.enum(IMPORT_FIELDS), cellSchema),
  /** A CSV row that is longer than its header: its cells may be shifted. */
  hasExtraCells: z.boolean().optional(),
});
export type ImportRow = z.infer<typeof importRowSchema>;

/**
 * Per column, the mark that is decimal before exactly three digits, as in
 * `36.000`. In a column with no entry, both marks group thousands there.
 */
const decimalMarksSchema = z.partialRecord(
  z.enum(NUMBER_FIELDS),
  z.enum(['.', ',']),
);
export type DecimalMarks = z.infer<typeof decimalMarksSchema>;

const importOptionsSchema = z.strictObject({
  /** Whether the file's stock replaces that of existing products, as a count. */
  updateStock: z.boolean(),
  updateCost: z.boolean(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;
export const DEFAULT_IMPORT_OPTIONS: ImportOptions = {
  updateStock: false,
  updateCost: false,
};

/** All that the preview and the Function need, besides the catalogue, to reach the same plan. */
const importInputSchema = z.strictObject({
  rows: z.array(importRowSchema),
  currency: z.enum(CURRENCIES),
  decimalMarks: decimalMarksSchema,
  options: importOptionsSchema,
});
export type ImportInput = z.infer<typeof importInputSchema>;

export const importProductsRequestSchema = importInputSchema.extend({
  storeId: idSchema,
  /** A repeated id returns the first summary and writes nothing. */
  importId: idSchema.max(64),
});
export type ImportProductsRequest = z.infer<typeof importProductsRequestSchema>;

const rowProblemSchema = z.object({
  code: z.enum([
    'required',
    'tooLong',
    'numberInvalid',
    'numberNegative',
    'numberTooPrecise',
    'numberTooLarge',
    'otherCurrency',
    'thousandsLost',
    'codeDigitsLost',
    'flagInvalid',
    'formulaError',
    'skuRepeated',
    'extraCells',
    'rounded',
    'priceVeryLow',
  ]),
  field: z.enum(IMPORT_FIELDS).optional(),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});
export type RowProblem = z.infer<typeof rowProblemSchema>;

export const importSummarySchema = z.object({
  createdCount: z.int(),
  updatedCount: z.int(),
  unchangedCount: z.int(),
  invalidRows: z.array(
    z.object({rowNumber: z.int(), errors: z.array(rowProblemSchema)}),
  ),
});
export type ImportSummary = z.infer<typeof importSummarySchema>;
