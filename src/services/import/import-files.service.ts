import type {SharedFile} from '../../devices/share';
import {mapRows} from '../../domain/import/column-mapping';
import type {ImportDraft} from '../../domain/import/import-preview';
import {i18n} from '../../locales';
import type {
  Currency,
  Day,
  Language,
  Money,
  Quantity,
} from '../../models/common.model';
import {IMPORT_LIMITS} from '../../models/import.model';
import type {Product} from '../../models/product.model';
import {splitIntoChunks} from '../../utils/collections';
import {toMoneyCell, toQuantityCell} from '../spreadsheet/number-cells';
import {
  createSpreadsheetFile,
  type SpreadsheetCell,
} from '../spreadsheet/spreadsheet.service';

/** A file that is short enough to import. It is written when asked for. */
export interface FilePart {
  /** The positions of its first and last products in the whole list, from 1. */
  first: number;
  last: number;
  createFile(): Promise<SharedFile>;
}

export interface ExportedProduct {
  product: Product;
  stockQty: Quantity;
  costPrice: Money | null;
}

const COLUMNS = [
  'name',
  'sellPrice',
  'costPrice',
  'stockQty',
  'sku',
  'barcode',
  'category',
  'unit',
  'minStock',
  'trackStock',
] as const;
type RowCells = Partial<Record<(typeof COLUMNS)[number], SpreadsheetCell>>;

function toRow(cells: RowCells): SpreadsheetCell[] {
  return COLUMNS.map(field => cells[field] ?? null);
}

function getHeaders(language: Language): string[] {
  const t = i18n.getFixedT(language, 'import');
  return COLUMNS.map(field => t(`fields.${field}`));
}

function createListFile(
  baseName: string,
  rows: SpreadsheetCell[][],
  language: Language,
): Promise<SharedFile> {
  const name = i18n.getFixedT(language, 'import')('files.sheetName');
  return createSpreadsheetFile(baseName, [{name, rows}]);
}

function splitIntoParts(
  baseName: string,
  headers: string[],
  rows: SpreadsheetCell[][],
  language: Language,
): FilePart[] {
  const chunks = splitIntoChunks(rows, IMPORT_LIMITS.rowCount);
  return chunks.map((chunk, index) => {
    const offset = index * IMPORT_LIMITS.rowCount;
    const partName = chunks.length > 1 ? `${baseName}-${index + 1}` : baseName;
    return {
      first: offset + 1,
      last: offset + chunk.length,
      createFile: () => createListFile(partName, [headers, ...chunk], language),
    };
  });
}

/** Has no sample product, which would be imported by mistake. Its code cells are text cells. */
export function createTemplateFile(language: Language): Promise<SharedFile> {
  const emptyRows = Array.from({length: IMPORT_LIMITS.rowCount}, () =>
    toRow({sku: '', barcode: ''}),
  );
  return createListFile(
    i18n.getFixedT(language, 'import')('files.templateName'),
    [getHeaders(language), ...emptyRows],
    language,
  );
}

export function createCatalogueParts(
  products: readonly ExportedProduct[],
  {currency, language, day}: {currency: Currency; language: Language; day: Day},
): FilePart[] {
  const t = i18n.getFixedT(language, 'import');
  const rows = products.map(({product, stockQty, costPrice}) =>
    toRow({
      name: product.name,
      sellPrice: toMoneyCell(product.sellPrice, currency),
      costPrice: costPrice === null ? null : toMoneyCell(costPrice, currency),
      stockQty: product.trackStock ? toQuantityCell(stockQty) : null,
      sku: product.sku ?? '',
      barcode: product.barcode ?? '',
      category: product.category,
      unit: product.unit,
      minStock: toQuantityCell(product.minStock),
      trackStock: t(product.trackStock ? 'files.yes' : 'files.no'),
    }),
  );
  const baseName = t('files.exportName', {day});
  return splitIntoParts(baseName, getHeaders(language), rows, language);
}

/** Splits a list that is too long into files that keep all its columns. */
export function splitDraft(
  {table, mapping}: ImportDraft,
  fileName: string,
  language: Language,
): FilePart[] {
  const dataRows = new Map(
    mapRows(table, mapping).map(row => [row.rowNumber, row]),
  );
  const rows = table.rows
    .filter(({rowNumber}) => dataRows.has(rowNumber))
    .map(({rowNumber, cells, hasExtraCells}) => {
      // A shifted row stays an error: all of it goes into the name cell.
      const name = hasExtraCells
        ? cells.join(',')
        : dataRows.get(rowNumber)?.cells.name;
      return cells.map((cell, index) => {
        if (index === mapping.name) {
          return name ?? null;
        }
        return hasExtraCells || cell === '' ? null : cell;
      });
    });
  const baseName = fileName.replace(/\.\w+$/, '');
  return splitIntoParts(baseName, table.headers, rows, language);
}
