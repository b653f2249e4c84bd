import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Amount, AppText, Card, Icon, IconButton} from '../../../components';
import {useFormat} from '../../../context/format.context';
import type {PricedCart} from '../../../services/cart.service';
import {CustomerChip} from '../../till/components/customer-chip';
import {METHOD_ICONS} from '../method-icons';
import type {SplitPayment} from '../use-split-payment';
import {LONG_AMOUNT} from './tender-display';

interface AmountDueCardProps {
  pricedCart: PricedCart;
  payment: SplitPayment;
}

export function AmountDueCard({pricedCart, payment}: AmountDueCardProps) {
  const {t} = useTranslation('till');
  const {formatMoney} = useFormat();
  const {parts, amountDue, rounding} = payment;
  const {customer} = pricedCart;
  const label = t(
    parts.length > 0 ? 'payment.remainingDue' : 'payment.amountDue',
  );
  return (
    <Card radius="large" padding="none" className="px-4 py-2.5">
      <View className="flex-row items-center gap-2">
        <View accessible className="flex-1">
          <AppText variant="label" tone="muted" numberOfLines={1}>
            {customer ? `${label} · ${customer.name}` : label}
          </AppText>
          <Amount
            testID="amount-due"
            value={amountDue}
            variant={amountDue < LONG_AMOUNT ? 'display' : 'title'}
            tone="brand"
          />
        </View>
        <CustomerChip isIconOnly customer={customer} />
      </View>
      {rounding !== 0 && (
        <AppText variant="caption" tone="muted">
          {t('payment.rounding', {
            total: formatMoney(pricedCart.total),
            rounding: formatMoney(rounding),
          })}
        </AppText>
      )}
      {parts.map((part, index) => (
        <View key={index} className="-my-1 -mr-3 flex-row items-center gap-2">
          <Icon name={METHOD_ICONS[part.methodType]} tone="positive" />
          <AppText variant="bodyStrong" numberOfLines={1} className="flex-1">
            {part.methodName}
          </AppText>
          <Amount value={part.amount} tone="positive" />
          <IconButton
            icon="close"
            label={t('payment.removeTender', {name: part.methodName})}
            onPress={() => payment.removePart(index)}
          />
        </View>
      ))}
    </Card>
  );
}
