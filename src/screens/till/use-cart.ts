import {useCallback} from 'react';
import {useStoreContext} from '../../context/store.context';
import type {Cart} from '../../domain/cart';
import type {Carts} from '../../domain/held-carts';
import {
  getCartKey,
  selectCarts,
  selectProductQuantities,
} from '../../features/cart.slice';
import {useAppSelector} from '../../hooks/use-redux';
import {useStoreSelector} from '../../hooks/use-store-selector';
import type {Quantity} from '../../models/common.model';
import {priceCart, type PricedCart} from '../../services/cart.service';
import type {StoreContext} from '../../services/store-context';

export function useCartKey(): string {
  const {userId, storeId} = useStoreContext();
  return getCartKey(userId, storeId);
}

/** Selects from the current person's carts in the current store. */
export function useCarts<Value>(select: (carts: Carts) => Value): Value {
  const cartKey = useCartKey();
  return useAppSelector(state => select(selectCarts(state, cartKey)));
}

export function useActiveCart(): Cart | undefined {
  return useCarts(carts => carts.active);
}

/** In base units. It re-renders only when this product's quantity changes. */
export function useCartQuantity(productId: string): Quantity {
  const cartKey = useCartKey();
  return useAppSelector(
    state => selectProductQuantities(state, cartKey).get(productId) ?? 0,
  );
}

export function usePricedCart(cart: Cart | undefined): PricedCart | undefined {
  const select = useCallback(
    (context: StoreContext) => cart && priceCart(context, cart),
    [cart],
  );
  return useStoreSelector(select, ['products', 'settings', 'customers']);
}
