import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {sumProductQuantities} from '../domain/cart';
import {NO_CARTS, type Carts} from '../domain/held-carts';

/** Keyed by `getCartKey`. */
type CartState = Record<string, Carts>;

export function getCartKey(userId: string, storeId: string): string {
  return `${userId}/${storeId}`;
}

const initialState: CartState = {};

/** Stores each person's carts in each store. The rules that change them are in the domain. */
export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    setCarts(state, action: PayloadAction<{cartKey: string; carts: Carts}>) {
      const {cartKey, carts} = action.payload;
      if (carts.active || carts.held.length > 0) {
        state[cartKey] = carts;
      } else {
        delete state[cartKey];
      }
    },
    removeUserCarts(state, {payload: userId}: PayloadAction<string>) {
      for (const cartKey of Object.keys(state)) {
        if (cartKey.startsWith(getCartKey(userId, ''))) {
          delete state[cartKey];
        }
      }
    },
  },
  selectors: {
    selectCarts: (state, cartKey: string) => state[cartKey] ?? NO_CARTS,
    selectProductQuantities: createSelector(
      [(state: CartState, cartKey: string) => state[cartKey]?.active?.lines],
      lines => sumProductQuantities(lines ?? []),
    ),
  },
});

export const {setCarts, removeUserCarts} = cartSlice.actions;
export const {selectCarts, selectProductQuantities} = cartSlice.selectors;
