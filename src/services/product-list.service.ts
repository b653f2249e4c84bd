import {isBundle} from '../domain/product';
import {normalizeBarcode, normalizeSku} from '../domain/product-code';
import {
  calculateAvailableStock,
  isUnderMinimum,
  type StockTables,
} from '../domain/stock-status';
import type {Product} from '../models/product.model';
import {ACTIVE_INDEXES, ARCHIVED_INDEXES} from './catalogue-indexes';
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
  const key = type === 'sku' ? normalizeSku(code) : normalizeBarcode(code);
  return [ACTIVE_INDEXES[type], ARCHIVED_INDEXES[type]]
    .flatMap(index => context.view.getIndex(index).matchesByCode.get(key) ?? [])
    .find(({product}) => product.id !== ownProductId)?.product;
}
