import type {BasisPoints, Currency, Money} from '../models/common.model';
import {LIMITS} from '../models/limits';
import {scaleRounded} from './arithmetic';
import {CURRENCY_FORMATS} from './currency';

export interface Margin {
  /** Negative for a price below cost. */
  profit: Money;
  /** `profit` as a share of the price, to a tenth of a percent. Null for a loss or a price of 0. */
  rate: BasisPoints | null;
}

export function calculateMargin(price: Money, cost: Money): Margin {
  const profit = price - cost;
  return {
    profit,
    rate:
      price > 0 && profit >= 0 ? scaleRounded(profit, 1000, price) * 10 : null,
  };
}

/**
 * Returns the price that keeps the margin rate after a cost increase and covers
 * `newCost`, rounded up to the currency's smallest coin.
 */
export function suggestPrice(
  price: Money,
  {oldCost, newCost}: {oldCost: Money; newCost: Money},
  currency: Currency,
): Money {
  const step = Math.min(...CURRENCY_FORMATS[currency].coins);
  const canScale = oldCost > 0 && price * newCost <= LIMITS.money * oldCost;
  const scaledPrice = canScale
    ? scaleRounded(price, newCost, oldCost)
    : price + newCost - oldCost;
  return Math.min(
    LIMITS.money,
    Math.ceil(Math.max(scaledPrice, newCost) / step) * step,
  );
}
