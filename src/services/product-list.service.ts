import {isBundle} from '../domain/product';
import {normalizeBarcode, normalizeSku} from '../domain/product-code';
import {
  calculateAvailableStock,
  isUnderMinimum,
  type StockTables,
} from '../domain/stock-status';
import type {Product} from '../models/product.model';
import {TABLES} from '../storage/tables';
import {getOrInsert} from '../utils/collections';
import {
  findByBarcode,
  searchArchivedProducts,
  searchProducts,
} from './catalogue.service';
import {getStockTables} from './stock-level.service';
import type {StoreContext} from './store-context';

export const PRODUCT_FILTERS = [
  'all',
  'low',
  'out',
  'bundles',
  'services',
  'archived',
] as const;
export type ProductFilter = (typeof PRODUCT_FILTERS)[number];

export interface ProductListQuery {
  text?: string;
  category?: string;
  filter?: ProductFilter;
}

const PREDICATES: Partial<
  Record<ProductFilter, (product: Product, tables: StockTables) => boolean>
> = {
  low: (product, {stockLevels}) =>
    isUnderMinimum(product, stockLevels.get(product.id) ?? 0),
  out: (product, tables) =>
    calculateAvailableStock(product, tables)?.status === 'out',
  bundles: isBundle,
  services: product => !product.trackStock && !isBundle(product),
};

/** A whole barcode also finds an extra unit's product, and ignores leading zeros. */
function searchActiveProducts(
  context: StoreContext,
  text: string,
): readonly Product[] {
  const products = searchProducts(context, text);
  return products.length > 0
    ? products
    : Array.from(
        new Set(findByBarcode(context, text).map(match => match.product)),
      );
}

/** In name order. Reads memory only. */
export function listProducts(
  context: StoreContext,
  {text = '', category, filter = 'all'}: ProductListQuery = {},
): readonly Product[] {
  const hits =
    filter === 'archived'
      ? searchArchivedProducts(context, text)
      : searchActiveProducts(context, text);
  const products =
    category === undefined
      ? hits
      : hits.filter(product => product.category === category);
  const predicate = PREDICATES[filter];
  const tables = getStockTables(context);
  return predicate
    ? products.filter(product => predicate(product, tables))
    : products;
}

export type CodeType = 'sku' | 'barcode';

function getCodeKey(type: CodeType, code: string): string {
  return `${type}:${type === 'sku' ? normalizeSku(code) : normalizeBarcode(code)}`;
}

function createCodeIndex(
  products: ReadonlyMap<string, Product>,
): Map<string, Product[]> {
  const index = new Map<string, Product[]>();
  const addCode = (product: Product, type: CodeType, code: string | null) => {
    if (code) {
      getOrInsert(index, getCodeKey(type, code), () => []).push(product);
    }
  };
  products.forEach(product => {
    addCode(product, 'sku', product.sku);
    addCode(product, 'barcode', product.barcode);
    product.extraUnits.forEach(unit =>
      addCode(product, 'barcode', unit.barcode),
    );
  });
  return index;
}

/** Returns a product other than `ownProductId` that uses `code`, preferring an active one. */
export function findCodeConflict(
  context: StoreContext,
  type: CodeType,
  code: string,
  ownProductId?: string,
): Product | undefined {
  if (code === '') {
    return undefined;
  }
  const index = context.view.deriveFromTable(TABLES.products, createCodeIndex);
  const conflicts = (index.get(getCodeKey(type, code)) ?? []).filter(
    product => product.id !== ownProductId,
  );
  return conflicts.find(product => !product.archived) ?? conflicts[0];
}
