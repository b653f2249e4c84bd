import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SummaryRow} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useStoreSettings} from '../../../hooks/use-store-selector';
import type {PricedCart} from '../../../services/cart.service';

export function CartSummary({pricedCart}: {pricedCart: PricedCart}) {
  const {t} = useTranslation(['till', 'common']);
  const {formatPercent} = useFormat();
  const {taxName, taxRate, taxIncluded} = useStoreSettings();
  const {subtotal, discount, tax, total} = pricedCart;
  const taxParams = {
    name: taxName || t('cart.tax'),
    rate: formatPercent(taxRate),
  };
  return (
    <View>
      {subtotal !== total && (
        <SummaryRow label={t('cart.subtotal')} amount={subtotal} />
      )}
      {discount > 0 && (
        <SummaryRow
          label={t('discount.label')}
          amount={-discount}
          tone="positive"
        />
      )}
      {tax > 0 && (
        <SummaryRow
          label={t(
            taxIncluded ? 'cart.taxIncluded' : 'cart.taxAdded',
            taxParams,
          )}
          amount={tax}
        />
      )}
      <SummaryRow
        isTotal
        testID="cart-total"
        label={t('common:labels.total')}
        amount={total}
      />
    </View>
  );
}
