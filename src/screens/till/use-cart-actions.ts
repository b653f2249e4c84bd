import type {Store} from '@reduxjs/toolkit';
import {useMemo} from 'react';
import {useStore} from 'react-redux';
import {useStoreContext} from '../../context/store.context';
import {
  addItem,
  removeLine,
  replaceLine,
  setLineQuantity,
  type Cart,
  type CartItem,
  type CartLine,
} from '../../domain/cart';
import {
  holdActiveCart,
  removeCarts,
  resumeHeldCart,
  setActiveCart,
  type Carts,
} from '../../domain/held-carts';
import type {Discount} from '../../domain/sale-totals';
import {getCartKey, selectCarts, setCarts} from '../../features/cart.slice';
import type {RootState} from '../../features/root-reducer';
import type {Quantity} from '../../models/common.model';
import {isCartSold} from '../../services/cart.service';
import type {StoreContext} from '../../services/store-context';

function createCartActions(store: Store<RootState>, context: StoreContext) {
  const cartKey = getCartKey(context.userId, context.storeId);
  const getCarts = () => selectCarts(store.getState(), cartKey);

  function saveCarts(carts: Carts): void {
    store.dispatch(setCarts({cartKey, carts}));
  }

  function updateCart(update: (cart: Cart) => Cart): void {
    const carts = getCarts();
    saveCarts(
      setActiveCart(
        carts,
        update(carts.active ?? {saleId: context.createId(), lines: []}),
      ),
    );
  }

  /** Covers every person and store, because the phone remembers only its latest sales. */
  function removeSoldCarts(): void {
    for (const [key, carts] of Object.entries(store.getState().cart)) {
      store.dispatch(
        setCarts({
          cartKey: key,
          carts: removeCarts(carts, cart => isCartSold(context, cart)),
        }),
      );
    }
  }

  return {
    getActiveCart: () => getCarts().active,
    addItem: (item: CartItem) => updateCart(cart => addItem(cart, item)),
    replaceLine: (lineId: number, item: CartItem) =>
      updateCart(cart => replaceLine(cart, lineId, item)),
    removeLine: (lineId: number) =>
      updateCart(cart => removeLine(cart, lineId)),
    setLineQuantity: (line: CartLine, qty: Quantity) =>
      updateCart(cart => setLineQuantity(cart, line, qty)),
    setDiscount: (discount: Discount | undefined) =>
      updateCart(cart => ({...cart, discount})),
    setCustomer: (customerId: string | undefined) =>
      updateCart(cart => ({...cart, customerId})),
    holdCart: (name: string) =>
      saveCarts(holdActiveCart(getCarts(), name, context.clock.now())),
    resumeCart: (saleId: string, fallbackName: string) =>
      saveCarts(
        resumeHeldCart(getCarts(), saleId, fallbackName, context.clock.now()),
      ),
    removeCart: (saleId: string) =>
      saveCarts(removeCarts(getCarts(), cart => cart.saleId === saleId)),
    removeSoldCarts,
  };
}

/** Returns stable actions. Each reads the latest cart, so two scans within one render both count. */
export function useCartActions() {
  const store = useStore<RootState>();
  const context = useStoreContext();
  return useMemo(() => createCartActions(store, context), [store, context]);
}
