import {normalizeBarcode, normalizeSku} from '../domain/product-code';
import {createTextSearch} from '../domain/text-search';
import type {Product} from '../models/product.model';
import {DEFAULT_PAGE_SIZE} from '../storage/read-page';
import {TABLES} from '../storage/tables';
import {
  ACTIVE_INDEXES,
  ARCHIVED_INDEXES,
  type BarcodeMatch,
} from './catalogue-indexes';
import type {StoreContext} from './store-context';

// These read memory only.

export type {BarcodeMatch};

/** Searches name, SKU and barcode. Results are in name order; an empty query gives all. */
export function searchProducts({view}: StoreContext, query: string): Product[] {
  return view.getIndex(ACTIVE_INDEXES.search).findItems(query);
}

export function searchArchivedProducts(
  {view}: StoreContext,
  query: string,
): Product[] {
  return view.getIndex(ARCHIVED_INDEXES.search).findItems(query);
}

/** Returns the first page of an empty search. After a start, it parses no other product. */
export function listFirstProducts(context: StoreContext): Product[] {
  const firstRows = context.view
    .getLazyTable(TABLES.products)
    .findFirstRows(DEFAULT_PAGE_SIZE);
  return firstRows
    ? firstRows.filter(product => !product.archived)
    : searchProducts(context, '').slice(0, DEFAULT_PAGE_SIZE);
}

/** Several products can share a code; the cashier then picks. */
export function findByBarcode(
  {view}: StoreContext,
  barcode: string,
): readonly BarcodeMatch[] {
  const {matchesByCode} = view.getIndex(ACTIVE_INDEXES.barcode);
  return matchesByCode.get(normalizeBarcode(barcode)) ?? [];
}

function findBySku({view}: StoreContext, sku: string): readonly BarcodeMatch[] {
  const {matchesByCode} = view.getIndex(ACTIVE_INDEXES.sku);
  return matchesByCode.get(normalizeSku(sku)) ?? [];
}

/** Falls back to the SKU, which shops print on labels of their own. */
export function findByCode(
  context: StoreContext,
  code: string,
): readonly BarcodeMatch[] {
  const {matchesByCode} = context.view.getIndex(ACTIVE_INDEXES.barcode);
  // Most scans are an EAN-13, which is its own key.
  return (
    matchesByCode.get(code) ??
    matchesByCode.get(normalizeBarcode(code)) ??
    findBySku(context, code)
  );
}

function sortCategories(sizes: ReadonlyMap<string, number>): string[] {
  // The first sort gives names that differ only in case one order on every phone.
  return createTextSearch(Array.from(sizes.keys()).sort(), name => name)('');
}

export function listCategories({view}: StoreContext): readonly string[] {
  return view.deriveFromTable(TABLES.categorySizes, sortCategories);
}

/** True when more than half of the active products have a photo. */
export function isPhotoCatalogue({view}: StoreContext): boolean {
  const counts = view.getTable(TABLES.photoCounts);
  return (counts.get('withPhoto') ?? 0) > (counts.get('withoutPhoto') ?? 0);
}
