import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {HardwareScannerInput, Sheet} from '../../../components';
import {useActiveCart, usePricedCart} from '../use-cart';
import type {CartScanner} from '../use-scan-to-cart';
import {CartFooter} from './cart-footer';
import {CartLines} from './cart-lines';

export interface CartSheetProps {
  scanner: CartScanner;
  onPay(): void;
  onClose(): void;
}

/** The cart on a narrow screen. It closes when the cart is emptied or held. */
export function CartSheet({scanner, onPay, onClose}: CartSheetProps) {
  const {t} = useTranslation('till');
  const pricedCart = usePricedCart(useActiveCart());

  useEffect(() => {
    if (!pricedCart) {
      onClose();
    }
  }, [pricedCart, onClose]);

  return (
    pricedCart && (
      <Sheet
        isFullHeight
        title={t('cart.title')}
        subtitle={t('cart.lineCount', {count: pricedCart.lines.length})}
        footer={<CartFooter pricedCart={pricedCart} onPay={onPay} />}
        onClose={onClose}>
        <CartLines pricedCart={pricedCart} />
        <HardwareScannerInput isInModal onScan={scanner.scanCode} />
        {scanner.sheet}
      </Sheet>
    )
  );
}
