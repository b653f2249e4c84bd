import type {Quantity} from '../models/common.model';
import type {ExtraUnit} from '../models/product.model';
import {ONE_UNIT, scaleRounded} from './arithmetic';

/** Sales speed is measured over at most this many days. */
export const SALES_WINDOW_DAY_COUNT = 28;
/** A product is due when its stock would be under the minimum after this many days. */
export const LOOKAHEAD_DAY_COUNT = 7;
/** An order covers this many days of sales on top of the minimum. */
export const COVERAGE_DAY_COUNT = 14;

/** Quantities are in base units. */
export interface Demand {
  stock: Quantity;
  minStock: Quantity;
  /** Sold over `dayCount` days; not negative. */
  soldQty: Quantity;
  dayCount: number;
}

/** Returns the base quantity to buy; 0 if the product is not due. Negative stock counts as none. */
export function calculateShortfall({
  stock,
  minStock,
  soldQty,
  dayCount,
}: Demand): Quantity {
  const getShortfallAfter = (futureDayCount: number) =>
    minStock +
    scaleRounded(soldQty, futureDayCount, dayCount) -
    Math.max(0, stock);
  return getShortfallAfter(LOOKAHEAD_DAY_COUNT) > 0
    ? getShortfallAfter(COVERAGE_DAY_COUNT)
    : 0;
}

/** Returns the whole days that the stock lasts, or null for a product with no sales. */
export function calculateDaysLeft({
  stock,
  soldQty,
  dayCount,
}: Demand): number | null {
  return soldQty > 0
    ? Math.floor((Math.max(0, stock) * dayCount) / soldQty)
    : null;
}

/** Returns the extra unit of the last purchase, else the largest one above the base unit. */
export function selectOrderUnit(
  extraUnits: readonly ExtraUnit[],
  lastUnitFactor?: Quantity,
): ExtraUnit | undefined {
  const packs = extraUnits
    .filter(unit => unit.factor > ONE_UNIT)
    .sort((a, b) => b.factor - a.factor);
  return packs.find(unit => unit.factor === lastUnitFactor) ?? packs[0];
}

/** Converts `baseQty` to a whole number of the unit with `unitFactor`, rounding up. */
export function roundUpToUnits(
  baseQty: Quantity,
  unitFactor: Quantity = ONE_UNIT,
): Quantity {
  return Math.ceil(baseQty / unitFactor) * ONE_UNIT;
}
