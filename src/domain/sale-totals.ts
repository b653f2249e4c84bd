import type {BasisPoints, Money} from '../models/common.model';
import type {Sale, SaleLine} from '../models/sale.model';
import {sumBy} from '../utils/collections';
import {
  allocateProportionally,
  applyRate,
  HUNDRED_PERCENT,
  multiplyPrice,
  scaleRounded,
} from './arithmetic';

/** A discount as the cashier entered it. */
export type Discount =
  {type: 'amount'; amount: Money} | {type: 'percent'; rate: BasisPoints};

type PricedLine = Pick<
  SaleLine,
  'qty' | 'price' | 'discount' | 'fixedAmount' | 'taxExempt'
>;

export interface SalePricing extends Pick<
  Sale,
  'discount' | 'taxRate' | 'taxIncluded'
> {
  lines: readonly PricedLine[];
}

/** A line's part of the sale: `revenue` is after all discounts and without tax. */
export interface LineShare {
  revenue: Money;
  tax: Money;
}

export type SaleAmounts = Pick<Sale, 'subtotal' | 'tax' | 'total'>;

export interface SaleTotals extends SaleAmounts {
  lineShares: LineShare[];
}

/** A discount stops at the amount that it is taken from. */
export function resolveDiscount(
  discount: Discount | undefined,
  base: Money,
): Money {
  if (!discount) {
    return 0;
  }
  return Math.min(
    base,
    discount.type === 'amount'
      ? discount.amount
      : applyRate(base, discount.rate),
  );
}

/** The line before its discount. */
export function calculateLineGross(line: Omit<PricedLine, 'discount'>): Money {
  return line.fixedAmount ?? multiplyPrice(line.qty, line.price);
}

export function calculateLineAmount(line: PricedLine): Money {
  return calculateLineGross(line) - line.discount;
}

/** Shares the sale discount among the lines. */
function discountLines({lines, discount}: SalePricing) {
  const amounts = lines.map(calculateLineAmount);
  const netAmounts =
    discount === 0
      ? amounts
      : allocateProportionally(discount, amounts).map(
          (share, index) => (amounts[index] as Money) - share,
        );
  const taxableAmounts = netAmounts.map((amount, index) =>
    lines[index]?.taxExempt ? 0 : amount,
  );
  return {netAmounts, taxableAmounts};
}

/** Expects discounts that `resolveDiscount` has capped. Tax is rounded once. */
export function calculateSaleAmounts(pricing: SalePricing): SaleAmounts {
  const {lines, discount, taxRate, taxIncluded} = pricing;
  const subtotal = sumBy(lines, calculateLineAmount);
  const taxableAmount = lines.some(line => line.taxExempt)
    ? sumBy(discountLines(pricing).taxableAmounts, amount => amount)
    : subtotal - discount;
  const tax = scaleRounded(
    taxableAmount,
    taxRate,
    HUNDRED_PERCENT + (taxIncluded ? taxRate : 0),
  );
  return {subtotal, tax, total: subtotal - discount + (taxIncluded ? 0 : tax)};
}

/** Like `calculateSaleAmounts`, with each line's part of them. */
export function calculateSaleTotals(pricing: SalePricing): SaleTotals {
  const {subtotal, tax, total} = calculateSaleAmounts(pricing);
  const {netAmounts, taxableAmounts} = discountLines(pricing);
  const taxShares = allocateProportionally(tax, taxableAmounts);
  const lineShares = netAmounts.map((amount, index) => {
    const lineTax = taxShares[index] ?? 0;
    return {
      revenue: pricing.taxIncluded ? amount - lineTax : amount,
      tax: lineTax,
    };
  });
  return {subtotal, tax, total, lineShares};
}

/** The sale discount and all line discounts. */
export function sumDiscounts(sale: SalePricing): Money {
  return sale.discount + sumBy(sale.lines, line => line.discount);
}

export function calculateChange(
  sale: Pick<Sale, 'payments' | 'tendered'>,
): Money {
  return (
    sale.tendered -
    sumBy(sale.payments, payment =>
      payment.methodType === 'cash' ? payment.amount : 0,
    )
  );
}
