import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface Cart {
  /** Fixed when the cart starts, so that one cart cannot become two sales. */
  saleId: string;
}

/** Each person has one cart in each store, under `getCartKey`. */
type CartState = Record<string, Cart>;

export function getCartKey(userId: string, storeId: string): string {
  return `${userId}/${storeId}`;
}

const initialState: CartState = {};

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    clearCart(state, action: PayloadAction<{cartKey: string}>) {
      delete state[action.payload.cartKey];
    },
  },
});
