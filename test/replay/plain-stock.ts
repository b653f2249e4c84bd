import {divide, scale} from './plain-arithmetic';

/** Stock and average cost of every product, changed one line at a time. */
export function createPlainStock(firstCosts) {
  const products = {};
  const getProduct = id =>
    (products[id] ??= {stock: 0, cost: firstCosts[id] ?? null});

  /** `value` is quantity in thousandths times unit cost. */
  function updateAverageCost(product, qty, value) {
    product.cost =
      product.stock > 0
        ? divide(
            BigInt(product.stock) * BigInt(product.cost) + value,
            product.stock + qty,
          )
        : divide(value, qty);
  }

  return {
    products,
    getProduct,
    receiveGoods(productId, qty, value, isTracked = true) {
      const product = getProduct(productId);
      if (!isTracked) {
        product.cost = divide(value, qty);
        return;
      }
      if (value !== null) {
        updateAverageCost(product, qty, value);
      }
      product.stock += qty;
    },
    restoreGoods(productId, qty, unitCost) {
      const product = getProduct(productId);
      if (unitCost !== null && product.stock > 0) {
        updateAverageCost(product, qty, BigInt(qty) * BigInt(unitCost));
      }
      product.stock += qty;
    },
  };
}

/** The first cost that each product ever gets; `records` are in time order. */
export function findFirstCosts(records) {
  const firstCosts = {};
  for (const record of records.filter(
    ({kind}) => kind === 'cost' || kind === 'purchase',
  )) {
    for (const {
      productId,
      unitCost,
      qty = 1000,
      unitFactor = 1000,
    } of record.lines) {
      if (unitCost !== null) {
        firstCosts[productId] ??= scale(
          qty,
          unitCost,
          scale(qty, unitFactor, 1000),
        );
      }
    }
  }
  return firstCosts;
}
