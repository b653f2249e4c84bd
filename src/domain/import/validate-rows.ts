import type {Currency} from '../../models/common.model';
import type {ImportInput, RowProblem} from '../../models/import.model';
import {getOrInsert} from '../../utils/collections';
import {CURRENCY_FORMATS} from '../currency';
import {normalizeSku} from '../product-code';
import {parseRow, type ParsedRow} from './parse-row';

function addError(row: ParsedRow, error: RowProblem): ParsedRow {
  return {...row, errors: [...row.errors, error]};
}

function markRepeatedSkus(rows: readonly ParsedRow[]): ParsedRow[] {
  const firstRowBySku = new Map<string, ParsedRow>();
  return rows.map(row => {
    const {sku} = row.values;
    const firstRow =
      sku && getOrInsert(firstRowBySku, normalizeSku(sku), () => row);
    if (!firstRow || firstRow === row) {
      return row;
    }
    const params = {value: sku, rowNumber: firstRow.rowNumber};
    return addError(row, {code: 'skuRepeated', field: 'sku', params});
  });
}

/**
 * A spreadsheet with English settings turns `17.500` into 17.5 and `15.000` into
 * 15. The first is an error by itself, and shows that the second is one too.
 */
function markLostThousands(rows: ParsedRow[], currency: Currency): ParsedRow[] {
  const hasFractionalPrice = rows.some(({errors}) =>
    errors.some(
      ({code, field}) => code === 'numberTooPrecise' && field === 'sellPrice',
    ),
  );
  const pricedRows = rows.filter(({values}) => values.sellPrice);
  const lowRows = new Set(
    pricedRows.filter(({values}) => Number(values.sellPrice) < 1000),
  );
  if (
    CURRENCY_FORMATS[currency].decimalCount > 0 ||
    !hasFractionalPrice ||
    lowRows.size * 2 <= pricedRows.length
  ) {
    return rows;
  }
  return rows.map(row => {
    const params = {value: String(row.values.sellPrice)};
    return lowRows.has(row)
      ? addError(row, {code: 'thousandsLost', field: 'sellPrice', params})
      : row;
  });
}

/** Parses each row, then adds the errors that only the whole file shows. */
export function validateRows(input: ImportInput): ParsedRow[] {
  const rows = input.rows.map(row => parseRow(row, input));
  return markRepeatedSkus(markLostThousands(rows, input.currency));
}
