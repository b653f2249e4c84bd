import {useEffect} from 'react';
import {Controller, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Amount,
  AppText,
  DateField,
  FormScreen,
  MoneyField,
  SectionLabel,
  SegmentedField,
  TextField,
} from '../../components';
import {useNotice} from '../../context/notice.context';
import {useStoreContext} from '../../context/store.context';
import {useToday} from '../../hooks/use-today';
import {useZodForm} from '../../hooks/use-zod-form';
import type {ScreenProps} from '../../navigation/types';
import {recordPurchaseAndCompareCosts} from '../../services/purchase-effects.service';
import {CashBookField} from '../books/components/entry-fields';
import {HardwareProductScanner} from '../products/components/hardware-product-scanner';
import {HistoryGate} from '../startup/history-gate';
import {SupplierInput} from '../suppliers/components/supplier-input';
import {PurchaseLines} from './components/purchase-lines';
import {
  calculateLinesTotal,
  PAYMENT_STATUSES,
  purchaseFormSchema,
  toPurchaseInput,
  type PurchaseForm,
  type PurchaseFormValues,
} from './purchase-form';
import {useBackDating} from './use-back-dating';
import {useCashBookOptions} from '../books/use-cash-book-options';
import {isPurchasable, usePurchaseLines} from './use-purchase-lines';

function PaymentFields({form: {control, resetField}}: {form: PurchaseForm}) {
  const {t} = useTranslation('purchases');
  const status = useWatch({control, name: 'status'});

  // A hidden field must not keep a value that fails validation.
  useEffect(() => {
    if (status !== 'partial') {
      resetField('paidAmount');
    }
  }, [status, resetField]);

  return (
    <>
      <SectionLabel title={t('form.payment')} className="pt-3" />
      <SegmentedField
        control={control}
        name="status"
        label={t('form.payment')}
        isLabelHidden
        hint={status === 'paid' ? undefined : t('form.debtHint')}
        options={PAYMENT_STATUSES.map(value => ({
          value,
          label: t(`form.statuses.${value}`),
        }))}
      />
      {status === 'partial' && (
        <MoneyField
          control={control}
          name="paidAmount"
          label={t('form.paidAmount')}
        />
      )}
      {status !== 'unpaid' && (
        <CashBookField
          control={control}
          name="cashBookId"
          label={t('form.cashBook')}
        />
      )}
    </>
  );
}

/** Also says how the purchase is paid, since those fields may be scrolled out of view. */
function PurchaseTotal({form: {control}}: {form: PurchaseForm}) {
  const {t} = useTranslation(['purchases', 'common']);
  const [lines, status, cashBookId] = useWatch({
    control,
    name: ['lines', 'status', 'cashBookId'],
  });
  const book =
    useCashBookOptions().find(option => option.value === cashBookId)?.label ??
    '';
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <AppText variant="rowTitle">{t('common:labels.total')}</AppText>
        <AppText variant="caption" tone="muted" numberOfLines={1}>
          {t(`form.summaries.${status}`, {book})}
        </AppText>
      </View>
      <Amount
        variant="stat"
        value={calculateLinesTotal(lines)}
        className="max-w-[60%]"
      />
    </View>
  );
}

export function PurchaseFormScreen({
  navigation,
  route,
}: ScreenProps<'PurchaseForm'>) {
  const {supplierId = null, lines = []} = route.params ?? {};
  const {t} = useTranslation(['purchases', 'common']);
  const context = useStoreContext();
  const {showSuccess} = useNotice();
  const today = useToday();
  const [defaultBook] = useCashBookOptions();
  const {resolveTiming, countDialog} = useBackDating();
  const form = useZodForm(purchaseFormSchema, {
    supplierId,
    day: today,
    lines,
    status: 'paid',
    paidAmount: null,
    cashBookId: defaultBook?.value ?? null,
    note: '',
  });
  const {control} = form;
  const linesState = usePurchaseLines(form);

  async function savePurchase(values: PurchaseFormValues) {
    const timing = await resolveTiming(
      values.day,
      values.lines.map(line => line.productId),
    );
    if (timing) {
      const result = await recordPurchaseAndCompareCosts(context, {
        ...toPurchaseInput(values),
        ...timing,
      });
      showSuccess(t('form.saved'));
      navigation.replace('PurchaseDetail', result);
    }
  }

  return (
    <HistoryGate isScreen>
      <FormScreen
        form={form}
        submitLabel={t('form.submit')}
        footer={
          <>
            <PurchaseTotal form={form} />
            <HardwareProductScanner
              isEligible={isPurchasable}
              onSelect={linesState.addProduct}
            />
          </>
        }
        onSubmit={savePurchase}>
        <Controller
          control={control}
          name="supplierId"
          render={({field}) => (
            <SupplierInput value={field.value} onChange={field.onChange} />
          )}
        />
        <DateField
          control={control}
          name="day"
          label={t('common:labels.date')}
          maximumDay={today}
        />
        <PurchaseLines form={form} {...linesState} />
        <PaymentFields form={form} />
        <TextField
          control={control}
          name="note"
          label={t('common:labels.note')}
          placeholder={t('form.notePlaceholder')}
          isOptional
        />
        {countDialog}
      </FormScreen>
    </HistoryGate>
  );
}
