import {useTranslation} from 'react-i18next';
import {
  PercentField,
  PhoneField,
  SelectField,
  TextField,
} from '../../../components';
import {CURRENCIES} from '../../../models/common.model';
import type {StoreFormControl} from '../store-form';

interface FieldsProps {
  control: StoreFormControl;
}

/** What the top and the foot of a receipt show. */
export function ProfileFields({control}: FieldsProps) {
  const {t} = useTranslation('stores');
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('fields.name')}
        placeholder={t('fields.namePlaceholder')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="address"
        label={t('fields.address')}
        isOptional
        multiline
      />
      <PhoneField
        control={control}
        name="phone"
        label={t('fields.phone')}
        isOptional
      />
      <TextField
        control={control}
        name="receiptFooter"
        label={t('fields.receiptFooter')}
        placeholder={t('fields.receiptFooterPlaceholder')}
        isOptional
        multiline
      />
    </>
  );
}

export function TaxRateField({control}: FieldsProps) {
  const {t} = useTranslation('stores');
  return (
    <PercentField
      control={control}
      name="taxRate"
      label={t('fields.taxRate')}
      hint={t('fields.taxRateHint')}
    />
  );
}

export function CurrencyField({
  control,
  isFixed,
}: FieldsProps & {isFixed?: boolean}) {
  const {t} = useTranslation('stores');
  return (
    <SelectField
      control={control}
      name="currency"
      label={t('fields.currency')}
      hint={isFixed ? t('fields.currencyFixedHint') : t('fields.currencyHint')}
      isDisabled={isFixed}
      options={CURRENCIES.map(currency => ({
        value: currency,
        label: t(`currencies.${currency}`),
      }))}
    />
  );
}
