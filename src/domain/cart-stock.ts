import type {Quantity} from '../models/common.model';
import type {BundleItem} from '../models/product.model';
import {multiplyQuantity} from './arithmetic';
import {hasOwnStock, isBundle} from './product';
import type {StockTables} from './stock-status';

/**
 * Returns the ids among `quantities` whose sale would take a stock below zero.
 * A product that is sold both alone and in bundles counts once for all of them.
 */
export function findStockShortages(
  quantities: ReadonlyMap<string, Quantity>,
  {products, stockLevels}: StockTables,
): Set<string> {
  const deductions = Array.from(quantities).flatMap(
    ([soldId, soldQty]): (BundleItem & {soldId: string})[] => {
      const product = products.get(soldId);
      return product && isBundle(product)
        ? product.components.map(({productId, qty}) => ({
            soldId,
            productId,
            qty: multiplyQuantity(soldQty, qty),
          }))
        : [{soldId, productId: soldId, qty: soldQty}];
    },
  );
  const remainingStock = new Map<string, Quantity>();
  for (const {productId, qty} of deductions) {
    const product = products.get(productId);
    if (product && hasOwnStock(product)) {
      remainingStock.set(
        productId,
        (remainingStock.get(productId) ?? stockLevels.get(productId) ?? 0) -
          qty,
      );
    }
  }
  return new Set(
    deductions
      .filter(({productId}) => (remainingStock.get(productId) ?? 0) < 0)
      .map(({soldId}) => soldId),
  );
}
