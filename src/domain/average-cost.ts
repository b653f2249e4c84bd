import type {Money, Position, Quantity} from '../models/common.model';
import type {BundleItem} from '../models/product.model';
import {
  divideRounded,
  ONE_UNIT,
  scaleRounded,
  toBaseQuantity,
} from './arithmetic';

/** Goods that enter stock: `qty` of a unit that costs `unitCost`. */
export interface GoodsReceipt {
  qty: Quantity;
  unitCost: Money;
  unitFactor?: Quantity;
}

/**
 * What an owner-only record says about a product's cost. `set` replaces the
 * average; `purchase` and `transfer` value the stock entry at the same position.
 */
export type CostInput = Position &
  (
    | {type: 'set' | 'transfer'; unitCost: Money}
    | ({type: 'purchase'; supplierId: string | null} & GoodsReceipt)
  );

/** The cost of one base unit after `receipt` joins `balance` units that cost `averageCost`. */
export function calculateAverageCost(
  balance: Quantity,
  averageCost: Money | null,
  {qty, unitCost, unitFactor}: GoodsReceipt,
): Money {
  const baseQty = toBaseQuantity(qty, unitFactor);
  if (balance <= 0 || averageCost === null) {
    return scaleRounded(qty, unitCost, baseQty);
  }
  return divideRounded(
    BigInt(balance) * BigInt(averageCost) + BigInt(qty) * BigInt(unitCost),
    BigInt(balance + baseQty),
  );
}

export function getBaseUnitCost(input: CostInput): Money {
  return input.type === 'purchase'
    ? calculateAverageCost(0, null, input)
    : input.unitCost;
}

/** Returns null if the cost of any component is unknown. */
export function calculateBundleCost(
  components: readonly BundleItem[],
  getUnitCost: (productId: string) => Money | null,
): Money | null {
  let sum = BigInt(0);
  for (const {productId, qty} of components) {
    const unitCost = getUnitCost(productId);
    if (unitCost === null) {
      return null;
    }
    sum += BigInt(qty) * BigInt(unitCost);
  }
  return clampToMoney(sum);
}

/**
 * Returns round(qty × unitCost). Valuation combines numbers from several valid
 * records, so it saturates where the till would throw.
 */
export function calculateStockValue(qty: Quantity, unitCost: Money): Money {
  return qty * unitCost <= Number.MAX_SAFE_INTEGER
    ? scaleRounded(qty, unitCost, ONE_UNIT)
    : clampToMoney(BigInt(qty) * BigInt(unitCost));
}

const MAX_THOUSANDTHS = BigInt(1e17);

function clampToMoney(thousandths: bigint): Money {
  return divideRounded(
    thousandths < MAX_THOUSANDTHS ? thousandths : MAX_THOUSANDTHS,
    BigInt(ONE_UNIT),
  );
}
