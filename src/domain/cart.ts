import type {Money, Quantity} from '../models/common.model';
import {LIMITS} from '../models/limits';
import type {ExtraUnit, Product} from '../models/product.model';
import {AppError} from '../utils/app-error';
import {ONE_UNIT, toBaseQuantity} from './arithmetic';
import type {Discount} from './sale-totals';

/** What the cashier chose. Prices come from the catalogue each time the cart is shown. */
export interface CartItem {
  /** Null for a typed item. */
  productId: string | null;
  name: string;
  unit: string;
  /** Present for an extra unit. */
  unitFactor?: Quantity;
  /** The price of one `unit` when it was added; for a typed item, its price. */
  initialPrice: Money;
  qty: Quantity;
  changedPrice?: Money;
  /** Sells by money: the quantity then follows the price. */
  fixedAmount?: Money;
  discount?: Discount;
  note?: string;
}

export interface CartLine extends CartItem {
  id: number;
}

export interface Cart {
  /** Fixed when the cart starts, so that one cart cannot become two sales. */
  saleId: string;
  lines: CartLine[];
  discount?: Discount;
  customerId?: string;
}

export function createCartItem(
  product: Product,
  extraUnit?: ExtraUnit,
): CartItem {
  return {
    productId: product.id,
    name: product.name,
    unit: extraUnit?.name ?? product.unit,
    unitFactor: extraUnit?.factor,
    initialPrice: extraUnit?.price ?? product.sellPrice,
    qty: ONE_UNIT,
  };
}

export function exceedsLineLimits(
  {qty, unitFactor}: Pick<CartItem, 'qty' | 'unitFactor'>,
  price: Money,
): boolean {
  return (
    (qty * Math.max(unitFactor ?? 0, ONE_UNIT)) / ONE_UNIT > LIMITS.quantity ||
    (qty * price) / ONE_UNIT > LIMITS.money
  );
}

function assertWithinLineLimits(item: CartItem): void {
  const price = item.changedPrice ?? item.initialPrice;
  if (exceedsLineLimits(item, price)) {
    throw new AppError(
      'cartLineTooLarge',
      `qty=${item.qty} at price=${price} exceeds the limits of a line`,
    );
  }
}

function isUnmodifiedProduct(item: CartItem): boolean {
  return (
    item.productId !== null &&
    item.changedPrice === undefined &&
    item.fixedAmount === undefined &&
    !item.discount &&
    !item.note
  );
}

function canMergeItems(a: CartItem, b: CartItem): boolean {
  return (
    a.productId === b.productId &&
    a.unit === b.unit &&
    a.unitFactor === b.unitFactor &&
    isUnmodifiedProduct(a) &&
    isUnmodifiedProduct(b)
  );
}

export function replaceLine(cart: Cart, lineId: number, item: CartItem): Cart {
  assertWithinLineLimits(item);
  return {
    ...cart,
    lines: cart.lines.map(line =>
      line.id === lineId ? {...item, id: lineId} : line,
    ),
  };
}

/** Joins a line of the same product and unit, unless either has its own price, discount or note. */
export function addItem(cart: Cart, item: CartItem): Cart {
  const matchingLine = cart.lines.find(line => canMergeItems(line, item));
  if (matchingLine) {
    return replaceLine(cart, matchingLine.id, {
      ...matchingLine,
      qty: matchingLine.qty + item.qty,
    });
  }
  if (cart.lines.length >= LIMITS.lineCount) {
    throw new AppError(
      'cartFull',
      `Cart already has ${cart.lines.length} lines`,
      {limit: LIMITS.lineCount},
    );
  }
  assertWithinLineLimits(item);
  const id = (cart.lines.at(-1)?.id ?? 0) + 1;
  return {...cart, lines: [...cart.lines, {...item, id}]};
}

export function removeLine(cart: Cart, lineId: number): Cart {
  return {...cart, lines: cart.lines.filter(line => line.id !== lineId)};
}

/** A `qty` of 0 removes the line. A line sold by money becomes one sold by quantity. */
export function setLineQuantity(
  cart: Cart,
  line: CartLine,
  qty: Quantity,
): Cart {
  return qty === 0
    ? removeLine(cart, line.id)
    : replaceLine(cart, line.id, {...line, qty, fixedAmount: undefined});
}

/** Returns each product's quantity in base units. */
export function sumProductQuantities(
  lines: readonly Pick<CartItem, 'productId' | 'qty' | 'unitFactor'>[],
): Map<string, Quantity> {
  const quantities = new Map<string, Quantity>();
  for (const {productId, qty, unitFactor} of lines) {
    if (productId !== null) {
      quantities.set(
        productId,
        (quantities.get(productId) ?? 0) + toBaseQuantity(qty, unitFactor),
      );
    }
  }
  return quantities;
}
