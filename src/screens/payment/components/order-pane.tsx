import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Amount, List, ListRow} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {calculateLineAmount} from '../../../domain/sale-totals';
import {useBottomInset} from '../../../hooks/use-layout';
import type {PricedCart} from '../../../services/cart.service';
import {CartPaneFrame} from '../../till/components/cart-pane';
import {CartSummary} from '../../till/components/cart-summary';

/** Keeps the cart in view beside the payment, on a wide screen. */
export function OrderPane({pricedCart}: {pricedCart: PricedCart}) {
  const {t} = useTranslation('till');
  const {formatMoney, formatQuantity} = useFormat();
  const bottomInset = useBottomInset();
  return (
    <CartPaneFrame
      lineCount={pricedCart.lines.length}
      footer={
        <View style={{paddingBottom: bottomInset}}>
          <CartSummary pricedCart={pricedCart} />
        </View>
      }>
      <List
        items={[...pricedCart.lines].reverse()}
        getKey={line => String(line.cartLine.id)}
        renderItem={line => (
          <ListRow
            title={line.name}
            subtitle={t('line.quantityAtPrice', {
              quantity: formatQuantity(line.qty, line.unit),
              price: formatMoney(line.price),
            })}
            trailing={<Amount value={calculateLineAmount(line)} />}
          />
        )}
        empty={null}
      />
    </CartPaneFrame>
  );
}
