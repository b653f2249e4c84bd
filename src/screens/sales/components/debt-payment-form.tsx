import {useTranslation} from 'react-i18next';
import {
  Amount,
  AppText,
  Button,
  Card,
  EmptyState,
  HardwareScannerInput,
  ScrollScreen,
} from '../../../components';
import {useAppNavigation} from '../../../hooks/use-app-navigation';
import {useIsJustMounted} from '../../../hooks/use-is-just-mounted';
import type {Money} from '../../../models/common.model';
import type {Tender} from '../../../services/payment-method.service';
import type {TakenPayment} from '../../../services/receipts/statement.service';
import {TenderPanel} from '../../payment/components/tender-panel';
import {useConfirmTender} from '../../payment/use-confirm-tender';
import {useTender} from '../../payment/use-tender';

interface DebtPaymentFormProps {
  /** Names who or what is paid for. */
  title: string;
  owed: Money;
  /** Says what an amount would pay off. */
  describeAmount?(amount: Money): string;
  onPay(tender: Tender): Promise<{change: Money}>;
  onPaid(payment: TakenPayment): void;
}

/** A whole screen that takes a payment on one sale, or on all of a customer's debts. */
export function DebtPaymentForm({
  title,
  owed,
  describeAmount,
  onPay,
  onPaid,
}: DebtPaymentFormProps) {
  const {t} = useTranslation(['sales', 'common']);
  const navigation = useAppNavigation();
  const state = useTender(owed);
  const isJustMounted = useIsJustMounted();
  const confirmTender = useConfirmTender();

  async function submitPayment() {
    if (state.method && (await confirmTender(state))) {
      const {change} = await onPay(state.tender);
      onPaid({
        methodName: state.method.name,
        isCash: state.isCash,
        tendered: state.amount,
        change,
      });
    }
  }

  if (owed === 0) {
    return (
      <ScrollScreen isCentered>
        <EmptyState
          icon="checkmark-circle-outline"
          tone="positive"
          title={t('payment.settled')}
          action={{label: t('common:actions.done'), onPress: navigation.goBack}}
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      footer={
        <>
          <HardwareScannerInput />
          <Button
            size="large"
            tone="positive"
            icon="checkmark"
            label={t('payment.confirm')}
            isDisabled={state.isOverpaid || isJustMounted}
            onPress={submitPayment}
          />
        </>
      }>
      <Card
        radius="large"
        padding="none"
        className="-my-1.5 items-center px-3 py-2">
        <AppText variant="label" tone="muted" numberOfLines={1}>
          {title}
        </AppText>
        <Amount variant="display" tone="brand" value={owed} />
        {describeAmount && (
          <AppText
            variant="caption"
            tone="muted"
            numberOfLines={1}
            adjustsFontSizeToFit>
            {describeAmount(state.amount)}
          </AppText>
        )}
      </Card>
      <TenderPanel state={state} />
    </ScrollScreen>
  );
}
