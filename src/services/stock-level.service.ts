import {
  calculateAvailableStock,
  getStockStatus,
  isUnderMinimum,
  type AvailableStock,
  type StockTables,
} from '../domain/stock-status';
import type {Product} from '../models/product.model';
import {TABLES} from '../storage/tables';
import type {StoreContext} from './store-context';

export interface LowStockProduct extends AvailableStock {
  product: Product;
}

export function getStockTables({view}: StoreContext): StockTables {
  return {
    products: view.getTableLookup(TABLES.products),
    stockLevels: view.getTableLookup(TABLES.stockLevels),
  };
}

/** Returns null for a product whose sale no stock limits. Reads memory only. */
export function getAvailableStock(
  context: StoreContext,
  product: Product,
): AvailableStock | null {
  return calculateAvailableStock(product, getStockTables(context));
}

/** Lists the active products whose own stock is under `minStock`, lowest stock first. */
export function listLowStockProducts({view}: StoreContext): LowStockProduct[] {
  const stockLevels = view.getTable(TABLES.stockLevels);
  const rows: LowStockProduct[] = [];
  view.getTable(TABLES.products).forEach(product => {
    const qty = stockLevels.get(product.id) ?? 0;
    if (!product.archived && isUnderMinimum(product, qty)) {
      rows.push({product, qty, status: getStockStatus(qty, product.minStock)});
    }
  });
  return rows.sort((a, b) => a.qty - b.qty);
}
