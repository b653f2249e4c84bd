import {useTranslation} from 'react-i18next';
import {FormSheet, SelectField, TextField} from '../../../components';
import {useStoreContext} from '../../../context/store.context';
import {useZodForm} from '../../../hooks/use-zod-form';
import {
  BANK_BOOK_ID,
  CASH_METHOD_ID,
  PAYMENT_METHOD_TYPES,
  paymentMethodFieldsSchema,
  type PaymentMethod,
  type PaymentMethodFields,
} from '../../../models/settings.model';
import {savePaymentMethod} from '../../../services/payment-method.service';
import {pickChangedFields} from '../../../utils/changed-fields';
import {useCashBookOptions} from '../../books/use-cash-book-options';
import {METHOD_ICONS} from '../../payment/method-icons';

const formSchema = paymentMethodFieldsSchema.omit({active: true});
type FormValues = Omit<PaymentMethodFields, 'active'>;

interface PaymentMethodSheetProps {
  /** Absent for a new method. */
  method?: PaymentMethod;
  onClose(): void;
}

export function PaymentMethodSheet({method, onClose}: PaymentMethodSheetProps) {
  const {t} = useTranslation(['settings', 'common']);
  const context = useStoreContext();
  const bookOptions = useCashBookOptions();
  const form = useZodForm(formSchema, {
    name: method?.name ?? '',
    type: method?.type ?? 'other',
    cashBookId: bookOptions.find(
      option => option.value === (method?.cashBookId ?? BANK_BOOK_ID),
    )?.value,
  });
  const {control} = form;

  async function saveMethod(values: FormValues) {
    const fields = method
      ? pickChangedFields<FormValues>(method, values)
      : values;
    await savePaymentMethod(context, fields, method?.id);
    onClose();
  }

  return (
    <FormSheet
      icon="wallet-outline"
      title={method ? t('methods.edit') : t('methods.add')}
      form={form}
      onSubmit={saveMethod}
      onClose={onClose}>
      <TextField
        control={control}
        name="name"
        label={t('common:labels.name')}
        placeholder={t('methods.namePlaceholder')}
      />
      {method?.id !== CASH_METHOD_ID && (
        <SelectField
          control={control}
          name="type"
          label={t('methods.type')}
          hint={t('methods.typeHint')}
          options={PAYMENT_METHOD_TYPES.map(type => ({
            value: type,
            label: t(`methods.types.${type}`),
            icon: METHOD_ICONS[type],
          }))}
        />
      )}
      <SelectField
        control={control}
        name="cashBookId"
        label={t('methods.cashBook')}
        hint={t('methods.cashBookHint')}
        options={bookOptions}
      />
    </FormSheet>
  );
}
