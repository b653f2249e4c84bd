import type {BasisPoints, Money, Quantity} from '../models/common.model';
import {AppError} from '../utils/app-error';

/** One whole unit as a `Quantity`. */
export const ONE_UNIT: Quantity = 1000;
export const HUNDRED_PERCENT: BasisPoints = 10_000;

/** Divides non-negative integers, rounding half-up. */
export function divideRounded(dividend: bigint, divisor: bigint): number {
  const quotient = Number(
    (dividend * BigInt(2) + divisor) / (divisor * BigInt(2)),
  );
  if (!Number.isSafeInteger(quotient)) {
    throw new AppError(
      'numberTooLarge',
      `Quotient of ${dividend} / ${divisor} is not a safe integer`,
    );
  }
  return quotient;
}

/** Returns round(value × multiplier ÷ divisor) exactly, for non-negative integers. */
export function scaleRounded(
  value: number,
  multiplier: number,
  divisor: number,
): number {
  if (
    !Number.isInteger(value) ||
    !Number.isInteger(multiplier) ||
    value < 0 ||
    multiplier < 0
  ) {
    throw new RangeError(
      `Expected non-negative integers, got value=${value}, multiplier=${multiplier}`,
    );
  }
  const product = value * multiplier;
  if (product > Number.MAX_SAFE_INTEGER) {
    return divideRounded(BigInt(value) * BigInt(multiplier), BigInt(divisor));
  }
  const remainder = product % divisor;
  return (product - remainder) / divisor + (remainder * 2 >= divisor ? 1 : 0);
}

export function multiplyPrice(qty: Quantity, unitPrice: Money): Money {
  return scaleRounded(qty, unitPrice, ONE_UNIT);
}

export function multiplyQuantity(qty: Quantity, factor: Quantity): Quantity {
  return scaleRounded(qty, factor, ONE_UNIT);
}

export function applyRate(amount: Money, rate: BasisPoints): Money {
  return scaleRounded(amount, rate, HUNDRED_PERCENT);
}

/** Converts `qty` of an extra unit to base units; no `unitFactor` means the base unit. */
export function toBaseQuantity(
  qty: Quantity,
  unitFactor: Quantity | undefined,
): Quantity {
  return unitFactor === undefined ? qty : multiplyQuantity(qty, unitFactor);
}

/** The quantity that `amount` buys at a `unitPrice` above 0. */
export function calculateQuantityForAmount(
  amount: Money,
  unitPrice: Money,
): Quantity {
  return scaleRounded(amount, ONE_UNIT, unitPrice);
}

/**
 * Shares `amount` in proportion to `weights` by largest remainder; on a tie the
 * lower index comes first. The shares add up to `amount` unless every weight is 0.
 */
export function allocateProportionally(
  amount: Money,
  weights: readonly Money[],
): Money[] {
  const weightSum = weights.reduce((sum, weight) => sum + weight, 0);
  if (amount === 0 || weightSum === 0) {
    return weights.map(() => 0);
  }
  const divisor = BigInt(weightSum);
  const parts = weights.map(weight => {
    const product = BigInt(amount) * BigInt(weight);
    return {
      share: Number(product / divisor),
      remainder: Number(product % divisor),
    };
  });
  const unallocated = parts.reduce((rest, part) => rest - part.share, amount);
  const byRemainder = [...parts].sort((a, b) => b.remainder - a.remainder);
  for (const part of byRemainder.slice(0, unallocated)) {
    part.share += 1;
  }
  return parts.map(part => part.share);
}
