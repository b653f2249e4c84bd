import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState, ScrollScreen} from '../../components';
import {useIsWideLayout} from '../../hooks/use-layout';
import type {ScreenProps} from '../../navigation/types';
import {findUnavailableLine} from '../../services/cart.service';
import {useActiveCart, usePricedCart} from '../till/use-cart';
import {OrderPane} from './components/order-pane';
import {PaymentForm} from './components/payment-form';
import {useCheckout} from './use-checkout';

export function PaymentScreen({navigation}: ScreenProps<'Payment'>) {
  const {t} = useTranslation('till');
  const isWideLayout = useIsWideLayout();
  const activeCart = useActiveCart();
  // Keeps the form on screen while it transitions to the receipt.
  const [initialCart] = useState(activeCart);
  const pricedCart = usePricedCart(activeCart ?? initialCart);
  const checkOut = useCheckout();

  // A cart that cannot be sold must not show an amount that the customer could pay.
  const unavailableLine = pricedCart && findUnavailableLine(pricedCart);
  if (!pricedCart || unavailableLine) {
    return (
      <ScrollScreen isCentered>
        <EmptyState
          icon="cart-outline"
          title={
            unavailableLine
              ? t('errors.cartLineUnavailable', {name: unavailableLine.name})
              : t('cart.emptyTitle')
          }
          action={{
            label: t('payment.backToCashier'),
            onPress: () => navigation.popTo('Tabs', {screen: 'Cashier'}),
          }}
        />
      </ScrollScreen>
    );
  }
  return (
    <View className="flex-1 flex-row">
      <PaymentForm
        // A price or tax change from another phone invalidates the entered amounts.
        key={pricedCart.total}
        pricedCart={pricedCart}
        onCheckOut={payment => checkOut(pricedCart, payment)}
      />
      {isWideLayout && <OrderPane pricedCart={pricedCart} />}
    </View>
  );
}
