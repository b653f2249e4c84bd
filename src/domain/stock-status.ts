import type {Quantity} from '../models/common.model';
import type {Product} from '../models/product.model';
import type {Lookup} from '../utils/collections';
import {ONE_UNIT} from './arithmetic';
import {hasOwnStock} from './product';

export type StockStatus = 'ok' | 'low' | 'out';

export interface AvailableStock {
  /** In base units; for a bundle, the whole number that can be made. */
  qty: Quantity;
  status: StockStatus;
}

export interface StockTables {
  products: Lookup<Product>;
  stockLevels: Lookup<Quantity>;
}

export function getStockStatus(qty: Quantity, minStock: Quantity): StockStatus {
  if (qty <= 0) {
    return 'out';
  }
  return qty < minStock ? 'low' : 'ok';
}

function calculateAvailableQty(
  product: Product,
  {products, stockLevels}: StockTables,
): Quantity | null {
  if (hasOwnStock(product)) {
    return stockLevels.get(product.id) ?? 0;
  }
  const bundleCounts = product.components
    .filter(({productId}) => {
      const component = products.get(productId);
      return component !== undefined && hasOwnStock(component);
    })
    .map(({productId, qty}) =>
      Math.floor((stockLevels.get(productId) ?? 0) / qty),
    );
  return bundleCounts.length > 0
    ? Math.max(0, Math.min(...bundleCounts)) * ONE_UNIT
    : null;
}

/** Returns null where no stock limits a sale: a service, or a bundle of services. */
export function calculateAvailableStock(
  product: Product,
  tables: StockTables,
): AvailableStock | null {
  const qty = calculateAvailableQty(product, tables);
  return qty === null
    ? null
    : {qty, status: getStockStatus(qty, product.minStock)};
}

export function isUnderMinimum(
  product: Product,
  stockLevel: Quantity,
): boolean {
  return stockLevel < product.minStock && hasOwnStock(product);
}
