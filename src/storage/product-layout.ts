import {getProductSearchText} from '../domain/product';
import {normalizeSearchText} from '../domain/text-search';
import type {Product} from '../models/product.model';
import type {TableLayout} from './definitions';

function packProduct(product: Product) {
  return [
    product.rev,
    product.name,
    product.sku,
    product.barcode,
    product.category,
    product.sellPrice,
    product.unit,
    product.trackStock,
    product.minStock,
    product.photoId,
    product.components,
    product.extraUnits,
    product.quantityPrices,
    product.taxExempt,
    product.originId,
    product.archived,
  ] as const;
}

type PackedProduct = ReturnType<typeof packProduct>;

function unpackProduct(id: string, packed: PackedProduct): Product {
  return {
    id,
    rev: packed[0],
    name: packed[1],
    sku: packed[2],
    barcode: packed[3],
    category: packed[4],
    sellPrice: packed[5],
    unit: packed[6],
    trackStock: packed[7],
    minStock: packed[8],
    photoId: packed[9],
    components: packed[10],
    extraUnits: packed[11],
    quantityPrices: packed[12],
    taxExempt: packed[13],
    originId: packed[14],
    archived: packed[15],
  };
}

/** Active products come first, in the order of search results. */
export const PRODUCT_LAYOUT: TableLayout<Product, PackedProduct> = {
  getSortKey: product =>
    (product.archived ? '1' : '0') +
    normalizeSearchText(getProductSearchText(product)),
  packValue: packProduct,
  unpackValue: unpackProduct,
};
