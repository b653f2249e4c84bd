import type {Money, Quantity} from '../../models/common.model';
import {
  VARIANT_FIELDS,
  type Cell,
  type ImportField,
  type ImportInput,
  type ImportRow,
  type RowProblem,
} from '../../models/import.model';
import {LIMITS} from '../../models/limits';
import {
  isNo,
  parseCodeCell,
  parseFlagCell,
  parseMoneyCell,
  parsePriceCell,
  parseQuantityCell,
  parseTextCell,
  type CellResult,
} from './parse-cell';

/** A field is undefined when its cell is empty or has an error. */
export interface RowValues {
  name?: string;
  sellPrice?: Money;
  costPrice?: Money;
  stockQty?: Quantity;
  minStock?: Quantity;
  sku?: string;
  barcode?: string;
  category?: string;
  unit?: string;
  trackStock?: boolean;
}

export interface ParsedRow {
  rowNumber: number;
  values: RowValues;
  errors: RowProblem[];
  warnings: RowProblem[];
}

type Cells = ImportRow['cells'];

const FORMULA_ERROR = /^#(?:N\/A|NAME\?|(?:REF|VALUE|NUM|NULL|DIV\/0|ERROR)!)$/;
/** What web shops export as the variant of a product that has none. */
const NO_VARIANT = /^default(?: title)?$/i;
const QUANTITY_WITH_UNIT = /^(.*\d) ?(?!(?:k|rb|ribu|jt|juta)$)([a-z]+)$/i;
const QUOTED_VALUE_LENGTH = 30;

function joinVariants(cells: Cells): Cells {
  const variants = VARIANT_FIELDS.flatMap(field => cells[field] ?? []).filter(
    variant => !NO_VARIANT.test(String(variant)),
  );
  return cells.name === undefined
    ? cells
    : {...cells, name: [cells.name, ...variants].join(' - ')};
}

/** Splits `12 kg`. With another unit in the unit column, the cell stays as it is and is an error. */
function splitStockUnit(cells: Cells): Cells {
  const [, stockQty, unit] =
    QUANTITY_WITH_UNIT.exec(String(cells.stockQty ?? '')) ?? [];
  return unit && String(cells.unit ?? unit).toLowerCase() === unit.toLowerCase()
    ? {unit, ...cells, stockQty}
    : cells;
}

/** Exports write `No` for a cost or a stock that they do not track, and `0` for no code. */
function removePlaceholders(cells: Cells): Cells {
  const remainingCells = {...cells};
  for (const field of ['costPrice', 'stockQty', 'minStock'] as const) {
    if (isNo(cells[field] ?? '')) {
      delete remainingCells[field];
    }
  }
  for (const field of ['sku', 'barcode'] as const) {
    if (String(cells[field]) === '0') {
      delete remainingCells[field];
    }
  }
  return remainingCells;
}

function quoteValue(cell: Cell): string {
  const characters = Array.from(String(cell));
  return characters.length > QUOTED_VALUE_LENGTH
    ? `${characters.slice(0, QUOTED_VALUE_LENGTH).join('')}…`
    : String(cell);
}

/** Parses the cells that are filled. Which ones are required depends on the catalogue. */
export function parseRow(
  row: ImportRow,
  {currency, decimalMarks}: Pick<ImportInput, 'currency' | 'decimalMarks'>,
): ParsedRow {
  const cells = joinVariants(splitStockUnit(removePlaceholders(row.cells)));
  const errors: RowProblem[] = row.hasExtraCells ? [{code: 'extraCells'}] : [];
  const warnings: RowProblem[] = [];

  function readField<Value>(
    field: ImportField,
    parseCell: (cell: Cell) => CellResult<Value>,
  ): Value | undefined {
    const cell = cells[field];
    if (cell === undefined || String(cell).trim() === '') {
      return undefined;
    }
    const result: CellResult<Value> = FORMULA_ERROR.test(String(cell))
      ? {ok: false, code: 'formulaError'}
      : parseCell(cell);
    if (!result.ok) {
      const {ok, code, ...params} = result;
      errors.push({code, field, params: {...params, value: quoteValue(cell)}});
      return undefined;
    }
    if (result.warning) {
      const params = {value: quoteValue(cell)};
      warnings.push({code: result.warning, field, params});
    }
    return result.value;
  }

  const values: RowValues = {
    name: readField('name', cell => parseTextCell(cell, LIMITS.nameLength)),
    sellPrice: readField('sellPrice', cell =>
      parsePriceCell(cell, decimalMarks.sellPrice, currency),
    ),
    costPrice: readField('costPrice', cell =>
      parseMoneyCell(cell, decimalMarks.costPrice, currency),
    ),
    stockQty: readField('stockQty', cell =>
      parseQuantityCell(cell, decimalMarks.stockQty, {allowNegative: true}),
    ),
    minStock: readField('minStock', cell =>
      parseQuantityCell(cell, decimalMarks.minStock),
    ),
    sku: readField('sku', parseCodeCell),
    barcode: readField('barcode', parseCodeCell),
    category: readField('category', cell =>
      parseTextCell(cell, LIMITS.nameLength),
    ),
    unit: readField('unit', cell => parseTextCell(cell, LIMITS.unitLength)),
    trackStock: readField('trackStock', parseFlagCell),
  };
  if (values.trackStock === false) {
    values.stockQty = undefined;
  }
  return {rowNumber: row.rowNumber, values, errors, warnings};
}
