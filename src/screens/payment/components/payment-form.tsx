import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {
  Banner,
  Button,
  ErrorBanner,
  HardwareScannerInput,
  Screen,
} from '../../../components';
import {useNotice} from '../../../context/notice.context';
import {useAsyncAction} from '../../../hooks/use-async-action';
import {useDisclosure} from '../../../hooks/use-disclosure';
import {useIsJustMounted} from '../../../hooks/use-is-just-mounted';
import type {CheckoutPayment, PricedCart} from '../../../services/cart.service';
import {useConfirmTender} from '../use-confirm-tender';
import {useSplitPayment} from '../use-split-payment';
import {AmountDueCard} from './amount-due-card';
import {PayLaterSheet} from './pay-later-sheet';
import {TenderPanel} from './tender-panel';

interface PaymentFormProps {
  pricedCart: PricedCart;
  onCheckOut(payment: CheckoutPayment): Promise<unknown>;
}

export function PaymentForm({pricedCart, onCheckOut}: PaymentFormProps) {
  const {t} = useTranslation('till');
  const {showWarning} = useNotice();
  const confirmTender = useConfirmTender();
  const payment = useSplitPayment(pricedCart.total);
  // The second tap of a double tap on Pay can land on Confirm.
  const isJustMounted = useIsJustMounted();
  const payLaterSheet = useDisclosure();
  const [error, setError] = useState<unknown>();
  const {tenderState, tenders, payLater, isPartial} = payment;

  // One action for both steps, so that a double tap cannot add a part and then confirm the rest.
  const submitAction = useAsyncAction(async () => {
    setError(undefined);
    if (isPartial) {
      payment.addPart();
    } else if (await confirmTender(tenderState)) {
      await onCheckOut({tenders});
    }
  }, setError);

  function rejectScan(): boolean {
    showWarning(t('scan.ignoredOnPayment'));
    return false;
  }

  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={error} />
          <View className="flex-row gap-2">
            <Button
              variant="outlined"
              label={isPartial ? t('payLater.remainder') : t('payLater.title')}
              isDisabled={payLater.owed === 0}
              className="max-w-[45%]"
              onPress={payLaterSheet.open}
            />
            <Button
              label={isPartial ? t('payment.addMethod') : t('payment.confirm')}
              icon={isPartial ? undefined : 'checkmark-circle'}
              tone={isPartial ? 'brand' : 'positive'}
              isDisabled={isJustMounted || tenderState.isOverpaid}
              className="flex-1"
              onPress={submitAction.run}
            />
          </View>
        </>
      }>
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerClassName="gap-2 px-4 py-3">
        <AmountDueCard pricedCart={pricedCart} payment={payment} />
        {pricedCart.lines.some(line => line.catalogueChange) && (
          <Banner tone="caution" message={t('cart.changedWarning')} />
        )}
        <TenderPanel state={tenderState} />
      </ScrollView>
      <HardwareScannerInput onScan={rejectScan} />
      {payLaterSheet.isOpen && (
        <PayLaterSheet
          pricedCart={pricedCart}
          owed={payLater.owed}
          onConfirm={dueDay => onCheckOut({tenders: payLater.tenders, dueDay})}
          onClose={payLaterSheet.close}
        />
      )}
    </Screen>
  );
}
