import {normalizeBarcode, normalizeSku} from '../domain/product-code';
import {createTextSearch} from '../domain/text-search';
import type {ExtraUnit, Product} from '../models/product.model';
import {TABLES} from '../storage/tables';
import {getOrInsert, groupBy} from '../utils/collections';
import type {StoreContext} from './store-context';

// These read memory only. Each index is built at its first use after the catalogue changed.

type Products = ReadonlyMap<string, Product>;

export interface BarcodeMatch {
  product: Product;
  /** Set when the code is an extra unit's. */
  extraUnit?: ExtraUnit;
}

function listActiveProducts(products: Products): Product[] {
  return Array.from(products.values()).filter(product => !product.archived);
}

function getSearchText({name, sku, barcode}: Product): string {
  return `${name}  ${sku ?? ''} ${barcode ?? ''}`;
}

function createActiveSearch(products: Products) {
  return createTextSearch(listActiveProducts(products), getSearchText);
}

function createArchivedSearch(products: Products) {
  return createTextSearch(
    Array.from(products.values()).filter(product => product.archived),
    getSearchText,
  );
}

function createBarcodeIndex(products: Products): Map<string, BarcodeMatch[]> {
  const index = new Map<string, BarcodeMatch[]>();
  const addMatch = (barcode: string | null, match: BarcodeMatch) => {
    if (barcode) {
      getOrInsert(index, normalizeBarcode(barcode), () => []).push(match);
    }
  };
  for (const product of listActiveProducts(products)) {
    addMatch(product.barcode, {product});
    product.extraUnits.forEach(extraUnit =>
      addMatch(extraUnit.barcode, {product, extraUnit}),
    );
  }
  return index;
}

function collectCategories(products: Products): string[] {
  const categories = new Set<string>();
  products.forEach(({category, archived}) => {
    if (category !== null && !archived) {
      categories.add(category);
    }
  });
  return createTextSearch(categories, category => category)('');
}

/** Searches name, SKU and barcode. Results are in name order; an empty query gives all. */
export function searchProducts(
  context: StoreContext,
  query: string,
): Product[] {
  return context.view.deriveFromTable(
    TABLES.products,
    createActiveSearch,
  )(query);
}

export function searchArchivedProducts(
  context: StoreContext,
  query: string,
): Product[] {
  return context.view.deriveFromTable(
    TABLES.products,
    createArchivedSearch,
  )(query);
}

/** Several products can share a code; the cashier then picks. */
export function findByBarcode(
  context: StoreContext,
  barcode: string,
): readonly BarcodeMatch[] {
  const index = context.view.deriveFromTable(
    TABLES.products,
    createBarcodeIndex,
  );
  return index.get(normalizeBarcode(barcode)) ?? [];
}

export function listCategories(context: StoreContext): readonly string[] {
  return context.view.deriveFromTable(TABLES.products, collectCategories);
}

function isMostlyPhotographed(products: Products): boolean {
  const activeProducts = listActiveProducts(products);
  const photoCount = activeProducts.filter(
    product => product.photoId !== null,
  ).length;
  return photoCount * 2 > activeProducts.length;
}

/** True when more than half of the active products have a photo. */
export function isPhotoCatalogue(context: StoreContext): boolean {
  return context.view.deriveFromTable(TABLES.products, isMostlyPhotographed);
}

function createSkuIndex(products: Products): Map<string, Product[]> {
  return groupBy(
    listActiveProducts(products).filter(product => product.sku),
    product => normalizeSku(product.sku ?? ''),
  );
}

function findBySku(context: StoreContext, sku: string): BarcodeMatch[] {
  const index = context.view.deriveFromTable(TABLES.products, createSkuIndex);
  return (index.get(normalizeSku(sku)) ?? []).map(product => ({product}));
}

/** Falls back to the SKU, which shops print on labels of their own. */
export function findByCode(
  context: StoreContext,
  code: string,
): readonly BarcodeMatch[] {
  const index = context.view.deriveFromTable(
    TABLES.products,
    createBarcodeIndex,
  );
  // Most scans are an EAN-13, which is its own key.
  return (
    index.get(code) ??
    index.get(normalizeBarcode(code)) ??
    findBySku(context, code)
  );
}
