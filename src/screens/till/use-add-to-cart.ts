import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useNotice} from '../../context/notice.context';
import {useStoreContext} from '../../context/store.context';
import type {CartItem} from '../../domain/cart';
import {useIsHistoryLoaded} from '../../hooks/use-session';
import {findShortProductIds} from '../../services/cart.service';
import {useCartActions} from './use-cart-actions';

/**
 * Returns a function that adds an item, and warns when it is the first past the
 * stock. If the cart refuses the item, it shows why and returns false.
 */
export function useAddToCart(): (item: CartItem) => boolean {
  const {t} = useTranslation('till');
  const context = useStoreContext();
  const {addItem, getActiveCart} = useCartActions();
  const {showError, showWarning} = useNotice();
  const isHistoryLoaded = useIsHistoryLoaded();

  return useCallback(
    item => {
      const isStockShort = () =>
        isHistoryLoaded &&
        item.productId !== null &&
        findShortProductIds(context, getActiveCart()).has(item.productId);
      try {
        const wasStockShort = isStockShort();
        addItem(item);
        if (!wasStockShort && isStockShort()) {
          showWarning(t('cart.stockWarning', {name: item.name}));
        }
        return true;
      } catch (error) {
        showError(error);
        return false;
      }
    },
    [
      addItem,
      context,
      getActiveCart,
      isHistoryLoaded,
      showError,
      showWarning,
      t,
    ],
  );
}
