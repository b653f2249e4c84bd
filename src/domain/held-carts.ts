import {AppError} from '../utils/app-error';
import {sumBy} from '../utils/collections';
import type {Cart} from './cart';

// All carts share one stored value, which these limits keep under 500 kB.
export const MAX_HELD_CART_COUNT = 50;
const MAX_HELD_LINE_COUNT = 1500;

export interface HeldCart {
  name: string;
  heldAt: number;
  cart: Cart;
}

/** One person's carts in one store. `active` has at least one line. */
export interface Carts {
  active?: Cart;
  /** The name that `active` had when it was last held. */
  activeName?: string;
  held: HeldCart[];
}

export const NO_CARTS: Carts = {held: []};

/** An emptied cart is dropped, so that its customer and discount cannot reach the next sale. */
export function setActiveCart(carts: Carts, cart: Cart): Carts {
  return cart.lines.length > 0 ? {...carts, active: cart} : {held: carts.held};
}

export function holdActiveCart(
  {active, held}: Carts,
  name: string,
  heldAt: number,
): Carts {
  if (!active) {
    return {held};
  }
  if (held.length >= MAX_HELD_CART_COUNT) {
    throw new AppError(
      'tooManyHeldCarts',
      `${held.length} carts are already held`,
      {limit: MAX_HELD_CART_COUNT},
    );
  }
  const nextHeld = [...held, {name, heldAt, cart: active}];
  const lineCount = sumBy(nextHeld, ({cart}) => cart.lines.length);
  if (lineCount > MAX_HELD_LINE_COUNT) {
    throw new AppError(
      'heldCartsTooLarge',
      `Held carts would have lineCount=${lineCount}`,
    );
  }
  return {held: nextHeld};
}

/** Activates the held cart `saleId`. A cart in progress is held, as `fallbackName` if it has no name. */
export function resumeHeldCart(
  carts: Carts,
  saleId: string,
  fallbackName: string,
  heldAt: number,
): Carts {
  const resumed = carts.held.find(({cart}) => cart.saleId === saleId);
  if (!resumed) {
    return carts;
  }
  const {held} = holdActiveCart(
    {...carts, held: carts.held.filter(heldCart => heldCart !== resumed)},
    carts.activeName ?? fallbackName,
    heldAt,
  );
  return {active: resumed.cart, activeName: resumed.name, held};
}

/** Returns `carts` itself when no cart matches. */
export function removeCarts(
  carts: Carts,
  shouldRemove: (cart: Cart) => boolean,
): Carts {
  const held = carts.held.filter(({cart}) => !shouldRemove(cart));
  if (carts.active && shouldRemove(carts.active)) {
    return {held};
  }
  return held.length === carts.held.length ? carts : {...carts, held};
}
