import {getProductSearchText} from '../domain/product';
import {normalizeBarcode, normalizeSku} from '../domain/product-code';
import {SearchIndex} from '../domain/text-search';
import type {ExtraUnit, Product} from '../models/product.model';
import type {IndexDefinition, TableIndex} from '../storage/table-cache';
import {TABLES} from '../storage/tables';
import {getOrInsert} from '../utils/collections';

export interface BarcodeMatch {
  product: Product;
  /** Set when the code is an extra unit's. */
  extraUnit?: ExtraUnit;
}

type CodeVisitor = (normalizedCode: string, match: BarcodeMatch) => void;

function visitBarcodes(product: Product, visit: CodeVisitor): void {
  if (product.barcode) {
    visit(normalizeBarcode(product.barcode), {product});
  }
  product.extraUnits.forEach(extraUnit => {
    if (extraUnit.barcode) {
      visit(normalizeBarcode(extraUnit.barcode), {product, extraUnit});
    }
  });
}

function visitSku(product: Product, visit: CodeVisitor): void {
  if (product.sku) {
    visit(normalizeSku(product.sku), {product});
  }
}

class CodeIndex implements TableIndex<Product> {
  /** By normalized code. */
  readonly matchesByCode = new Map<string, BarcodeMatch[]>();

  constructor(
    products: readonly Product[],
    private readonly visitCodes: (product: Product, visit: CodeVisitor) => void,
  ) {
    products.forEach(product => this.addItem(product));
  }

  addItem(product: Product): void {
    this.visitCodes(product, (code, match) =>
      getOrInsert(this.matchesByCode, code, () => []).push(match),
    );
  }

  removeItem(product: Product): void {
    this.visitCodes(product, code => {
      const matches = (this.matchesByCode.get(code) ?? []).filter(
        match => match.product.id !== product.id,
      );
      if (matches.length > 0) {
        this.matchesByCode.set(code, matches);
      } else {
        this.matchesByCode.delete(code);
      }
    });
  }
}

function defineIndexes(isIncluded: (product: Product) => boolean) {
  const defineIndex = <Index extends TableIndex<Product>>(
    createIndex: (products: Product[]) => Index,
  ): IndexDefinition<Product, Index> => ({
    table: TABLES.products,
    isIncluded,
    createIndex,
  });
  return {
    barcode: defineIndex(products => new CodeIndex(products, visitBarcodes)),
    search: defineIndex(
      products =>
        new SearchIndex(products, getProductSearchText, product => product.id),
    ),
    sku: defineIndex(products => new CodeIndex(products, visitSku)),
  };
}

export const ACTIVE_INDEXES = defineIndexes(product => !product.archived);
export const ARCHIVED_INDEXES = defineIndexes(product => product.archived);
