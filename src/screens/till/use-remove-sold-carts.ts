import {useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useNotice} from '../../context/notice.context';
import {useCartActions} from './use-cart-actions';

/**
 * Drops restored carts whose sale was already saved, before anything can be
 * added to them: confirming such a cart returns the old sale and sells nothing.
 */
export function useRemoveSoldCarts(): void {
  const {t} = useTranslation('till');
  const {getActiveCart, removeSoldCarts} = useCartActions();
  const {showInfo} = useNotice();

  useLayoutEffect(() => {
    const restoredCart = getActiveCart();
    removeSoldCarts();
    if (getActiveCart() !== restoredCart) {
      showInfo(t('cart.alreadySold'));
    }
  }, [getActiveCart, removeSoldCarts, showInfo, t]);
}
