import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Amount,
  AppText,
  Card,
  Icon,
  WASH_CLASSES,
  type Tone,
} from '../../../components';
import {useAnnouncement} from '../../../hooks/use-announcement';
import type {Money} from '../../../models/common.model';
import type {TakenPayment} from '../../../services/receipts/statement.service';
import {joinClassNames} from '../../../utils/class-names';

interface CheckoutCardProps {
  title: string;
  change: Money;
  /** Shown when there is no change to give. */
  figure: {label: string; amount: Money; tone: Tone};
}

/** Confirms a save, with the one figure that the cashier needs next. */
export function CheckoutCard({title, change, figure}: CheckoutCardProps) {
  const {t} = useTranslation('receipts');
  const hasChange = change > 0;
  const tone = hasChange ? 'onFill' : figure.tone;
  useAnnouncement(title);
  return (
    <Card radius="large" padding="small" className="gap-3">
      <View className="flex-row items-center justify-center gap-2">
        <Icon name="checkmark-circle" size={26} tone="positive" />
        <AppText role="heading" variant="heading" className="shrink">
          {title}
        </AppText>
      </View>
      <View
        accessible
        testID="checkout-figure"
        className={joinClassNames(
          'items-center rounded-button px-1 py-2.5',
          hasChange ? 'bg-change-fill' : WASH_CLASSES[figure.tone],
        )}>
        <AppText variant="label" tone={tone}>
          {hasChange ? t('paper.change') : figure.label}
        </AppText>
        <Amount
          variant="display"
          tone={tone}
          value={hasChange ? change : figure.amount}
        />
      </View>
    </Card>
  );
}

export function TakenPaymentCard({payment}: {payment: TakenPayment}) {
  const {t} = useTranslation('receipts');
  const figure = {
    label: t('received'),
    amount: payment.tendered,
    tone: 'positive',
  } as const;
  return (
    <CheckoutCard
      title={t('paymentSaved')}
      change={payment.change}
      figure={figure}
    />
  );
}
