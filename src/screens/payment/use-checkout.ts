import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useStoreContext} from '../../context/store.context';
import {useAppNavigation} from '../../hooks/use-app-navigation';
import {useIsHistoryLoaded} from '../../hooks/use-session';
import {
  checkOutCart,
  type CheckoutPayment,
  type PricedCart,
} from '../../services/cart.service';
import {useCartActions} from '../till/use-cart-actions';

/** Returns a function that saves the sale, and only then removes its cart and opens the receipt. */
export function useCheckout() {
  const context = useStoreContext();
  const navigation = useAppNavigation();
  const {removeCart} = useCartActions();
  const isHistoryLoaded = useIsHistoryLoaded();
  const [isSaving, setIsSaving] = useState(false);

  // Going back during the write would let items join a cart that is about to be removed.
  usePreventRemove(isSaving, ({data: {action}}) => {
    if (action.type === 'REPLACE') {
      navigation.dispatch(action);
    }
  });

  return async (pricedCart: PricedCart, payment: CheckoutPayment) => {
    setIsSaving(true);
    try {
      const sale = await checkOutCart(context, pricedCart, {
        ...payment,
        isHistoryPartial: !isHistoryLoaded,
      });
      removeCart(sale.id);
      navigation.replace('Receipt', {sale, isNewSale: true});
    } finally {
      setIsSaving(false);
    }
  };
}
