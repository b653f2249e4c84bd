import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState, ScrollScreen} from '../../components';
import {useIsWideLayout} from '../../hooks/use-layout';
import {useStoreMutation} from '../../hooks/use-store-mutation';
import type {ScreenProps} from '../../navigation/types';
import {checkOutCart} from '../../services/cart.service';
import {useActiveCart, usePricedCart} from '../till/use-cart';
import {useCartActions} from '../till/use-cart-actions';
import {OrderPane} from './components/order-pane';
import {PaymentForm} from './components/payment-form';

export function PaymentScreen({navigation}: ScreenProps<'Payment'>) {
  const {t} = useTranslation('till');
  const {removeCart} = useCartActions();
  const isWideLayout = useIsWideLayout();
  const activeCart = useActiveCart();
  // Keeps the form on screen while it transitions to the receipt.
  const [initialCart] = useState(activeCart);
  const pricedCart = usePricedCart(activeCart ?? initialCart);
  const checkout = useStoreMutation(checkOutCart, {
    onSuccess(sale) {
      removeCart(sale.id);
      navigation.replace('Receipt', {sale, isNewSale: true});
    },
  });

  if (!pricedCart) {
    return (
      <ScrollScreen isCentered>
        <EmptyState
          icon="cart-outline"
          title={t('cart.emptyTitle')}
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
        onCheckOut={payment => checkout.mutateAsync(pricedCart, payment)}
      />
      {isWideLayout && <OrderPane pricedCart={pricedCart} />}
    </View>
  );
}
