import {sumProductQuantities, type Cart, type CartItem} from '../domain/cart';
import {
  calculateCartTotals,
  priceLines,
  type CartTotals,
  type PricedLine,
} from '../domain/cart-pricing';
import {findStockShortages} from '../domain/cart-stock';
import type {Day, Money} from '../models/common.model';
import type {Customer} from '../models/contact.model';
import type {Sale} from '../models/sale.model';
import {TABLES} from '../storage/tables';
import {AppError} from '../utils/app-error';
import {findCustomer, getCustomerDebt} from './customer.service';
import type {Tender} from './payment-method.service';
import {completeSale} from './sale.service';
import {getSettings} from './settings.service';
import {getStockTables} from './stock-level.service';
import type {StoreContext} from './store-context';

export interface PricedCart extends CartTotals {
  cart: Cart;
  customer: Customer | undefined;
}

export interface CheckoutPayment {
  tenders: readonly Tender[];
  dueDay?: Day;
  isHistoryPartial?: boolean;
}

export interface CreditStatus {
  currentDebt: Money;
  totalDebt: Money;
  /** How far `totalDebt` is over the customer's credit limit; 0 within it or without one. */
  excess: Money;
}

/** Prices `cart` by the current catalogue and tax settings. Reads memory only. */
export function priceCart(context: StoreContext, cart: Cart): PricedCart {
  return {
    ...calculateCartTotals(
      cart,
      context.view.getTableLookup(TABLES.products),
      getSettings(context),
    ),
    cart,
    customer: findCustomer(context, cart.customerId),
  };
}

/** Prices `item` as it would stand in `cart`, replacing the line `lineId` if given. */
export function previewLine(
  context: StoreContext,
  cart: Cart | undefined,
  item: CartItem,
  lineId = 0,
): PricedLine | undefined {
  const siblingLines = (cart?.lines ?? []).filter(
    line => line.productId === item.productId && line.id !== lineId,
  );
  return priceLines(
    [{...item, id: lineId}, ...siblingLines],
    context.view.getTableLookup(TABLES.products),
  )[0];
}

export function findShortProductIds(
  context: StoreContext,
  cart: Cart | undefined,
): Set<string> {
  return findStockShortages(
    sumProductQuantities(cart?.lines ?? []),
    getStockTables(context),
  );
}

/** True for a stored cart that outlived its sale, because the app was killed between the two writes. */
export function isCartSold(context: StoreContext, cart: Cart): boolean {
  return context.receiptCounter.findRecentSale(cart.saleId) !== undefined;
}

export async function readCreditStatus(
  context: StoreContext,
  customer: Customer,
  newDebt: Money,
): Promise<CreditStatus> {
  await context.view.flush();
  const currentDebt = getCustomerDebt(context, customer.id);
  const totalDebt = currentDebt + newDebt;
  return {
    currentDebt,
    totalDebt,
    excess: Math.max(0, totalDebt - (customer.creditLimit ?? totalDebt)),
  };
}

export function findUnavailableLine({
  lines,
}: PricedCart): PricedLine | undefined {
  return lines.find(({catalogueChange}) => catalogueChange === 'unavailable');
}

function assertCartSellable(pricedCart: PricedCart): void {
  const line = findUnavailableLine(pricedCart);
  if (line) {
    throw new AppError(
      'cartLineUnavailable',
      `Cart line of productId=${line.productId} has no price`,
      {name: line.name},
    );
  }
}

/** Sells at the prices in `pricedCart`, which are the ones that the cashier saw. */
export async function checkOutCart(
  context: StoreContext,
  pricedCart: PricedCart,
  payment: CheckoutPayment,
): Promise<Sale> {
  assertCartSellable(pricedCart);
  const {cart, lines, customer} = pricedCart;
  return completeSale(context, {
    ...payment,
    saleId: cart.saleId,
    lines: lines.map(line => ({...line, discount: line.cartLine.discount})),
    discount: cart.discount,
    customerId: customer?.id,
  });
}
