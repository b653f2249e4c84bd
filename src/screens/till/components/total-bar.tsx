import {useTranslation} from 'react-i18next';
import {FloatingBar} from '../../../components';
import {useActiveCart, usePricedCart} from '../use-cart';

interface TotalBarProps {
  onOpenCart(): void;
  onPay(): void;
}

export function TotalBar({onOpenCart, onPay}: TotalBarProps) {
  const {t} = useTranslation('till');
  const pricedCart = usePricedCart(useActiveCart());
  return (
    pricedCart && (
      <FloatingBar
        label={t('cart.summary', {count: pricedCart.lines.length})}
        amount={pricedCart.total}
        action={{label: t('cart.pay'), onPress: onPay}}
        onPress={onOpenCart}
      />
    )
  );
}
