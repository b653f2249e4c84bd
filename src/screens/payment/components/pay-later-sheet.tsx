import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Banner,
  Card,
  ChipRow,
  DateInput,
  ErrorBanner,
  HardwareScannerInput,
  PickerBox,
  Sheet,
  SummaryRow,
} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {addDays} from '../../../domain/day';
import {useAsyncAction} from '../../../hooks/use-async-action';
import {useDisclosure} from '../../../hooks/use-disclosure';
import {useIsJustMounted} from '../../../hooks/use-is-just-mounted';
import {useIsHistoryLoaded} from '../../../hooks/use-session';
import {useStoreQuery} from '../../../hooks/use-store-query';
import {useToday} from '../../../hooks/use-today';
import type {Day, Money} from '../../../models/common.model';
import {
  readCreditStatus,
  type PricedCart,
} from '../../../services/cart.service';
import {CustomerPickerSheet} from '../../customers/components/customer-picker-sheet';
import {useCartActions} from '../../till/use-cart-actions';

const DUE_DAY_OFFSETS = [7, 14, 30];

interface PayLaterSheetProps {
  pricedCart: PricedCart;
  owed: Money;
  onConfirm(dueDay: Day | undefined): Promise<unknown>;
  onClose(): void;
}

function DueDayInput({
  value,
  onChange,
}: {
  value: Day | undefined;
  onChange(day: Day | undefined): void;
}) {
  const {t} = useTranslation('till');
  const today = useToday();
  return (
    <View className="gap-1">
      <DateInput
        isOptional
        label={t('payLater.dueDay')}
        value={value ?? null}
        minimumDay={today}
        onChange={onChange}
        onClear={() => onChange(undefined)}
      />
      <ChipRow
        options={DUE_DAY_OFFSETS.map(offset => ({
          value: addDays(today, offset),
          label: t('payLater.dueInDays', {number: offset}),
        }))}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

/** Takes the customer and due date of a sale that is not fully paid. The credit limit only warns. */
export function PayLaterSheet({
  pricedCart: {customer, total},
  owed,
  onConfirm,
  onClose,
}: PayLaterSheetProps) {
  const {t} = useTranslation('till');
  const {formatMoney} = useFormat();
  const {setCustomer} = useCartActions();
  const isHistoryLoaded = useIsHistoryLoaded();
  const isJustMounted = useIsJustMounted();
  const picker = useDisclosure();
  const [dueDay, setDueDay] = useState<Day>();
  const [error, setError] = useState<unknown>();
  const confirmAction = useAsyncAction(() => onConfirm(dueDay), setError);
  const {data: credit} = useStoreQuery({
    key: ['creditStatus', customer, owed],
    topics: ['sales'],
    read: context =>
      customer ? readCreditStatus(context, customer, owed) : null,
  });
  const isOverLimit = !!credit && credit.excess > 0;
  const submitLabel = isOverLimit
    ? t('payLater.submitOverLimit')
    : t('payLater.submit');

  return (
    <Sheet
      icon="time-outline"
      tone="caution"
      title={t('payLater.title')}
      subtitle={t('payLater.subtitle')}
      footer={<ErrorBanner error={error} />}
      action={
        customer
          ? {
              label: submitLabel,
              tone: isOverLimit ? 'caution' : 'positive',
              isBusy: confirmAction.isBusy,
              isDisabled: isJustMounted,
              onPress: confirmAction.run,
            }
          : {label: t('customer.select'), onPress: picker.open}
      }
      onClose={onClose}>
      <PickerBox
        label={t('customer.label')}
        placeholder={t('customer.none')}
        valueText={customer?.name}
        onPress={picker.open}
      />
      {customer && isOverLimit && (
        <Banner
          tone="caution"
          title={t('payLater.overLimitTitle')}
          message={t('payLater.overLimitMessage', {
            name: customer.name,
            limit: formatMoney(credit.totalDebt - credit.excess),
            excess: formatMoney(credit.excess),
          })}
        />
      )}
      <Card padding="small">
        {total > owed && (
          <SummaryRow label={t('payLater.paidNow')} amount={total - owed} />
        )}
        <SummaryRow
          isTotal
          testID="new-debt"
          label={t('payLater.newDebt')}
          amount={owed}
          tone="caution"
        />
        {isHistoryLoaded && !!credit && credit.currentDebt > 0 && (
          <>
            <SummaryRow
              label={t('payLater.currentDebt')}
              amount={credit.currentDebt}
            />
            <SummaryRow
              label={t('payLater.totalDebt')}
              amount={credit.totalDebt}
            />
          </>
        )}
      </Card>
      <DueDayInput value={dueDay} onChange={setDueDay} />
      <HardwareScannerInput isInModal />
      {picker.isOpen && (
        <CustomerPickerSheet onSelect={setCustomer} onClose={picker.close} />
      )}
    </Sheet>
  );
}
