import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components';
import {useActiveCart, usePricedCart} from '../use-cart';
import {CartFooter} from './cart-footer';
import {CartLines} from './cart-lines';

export const CART_PANE_WIDTH = 360;

interface CartPaneFrameProps extends PropsWithChildren {
  lineCount: number;
  footer: ReactNode;
}

export function CartPaneFrame({
  lineCount,
  footer,
  children,
}: CartPaneFrameProps) {
  const {t} = useTranslation('till');
  return (
    <View
      className="border-l border-hairline bg-canvas"
      style={{width: CART_PANE_WIDTH}}>
      <View className="min-h-14 flex-row items-center justify-between gap-2 px-4 pt-3">
        <AppText role="heading" variant="title">
          {t('cart.title')}
        </AppText>
        <AppText variant="control" tone="muted">
          {t('cart.lineCount', {count: lineCount})}
        </AppText>
      </View>
      <View className="flex-1">{children}</View>
      {!!footer && (
        <View className="min-h-[77px] justify-center border-t border-hairline bg-surface px-4 py-3">
          {footer}
        </View>
      )}
    </View>
  );
}

/** The cart beside the grid, on a wide screen. */
export function CartPane({onPay}: {onPay(): void}) {
  const pricedCart = usePricedCart(useActiveCart());
  return (
    <CartPaneFrame
      lineCount={pricedCart?.lines.length ?? 0}
      footer={
        pricedCart && <CartFooter pricedCart={pricedCart} onPay={onPay} />
      }>
      <CartLines pricedCart={pricedCart} />
    </CartPaneFrame>
  );
}
