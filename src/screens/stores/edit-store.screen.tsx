import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  FormScreen,
  SectionLabel,
  SelectField,
  SwitchField,
  TextField,
} from '../../components';
import {useNotice} from '../../context/notice.context';
import {useStoreContext} from '../../context/store.context';
import {
  useStoreSelector,
  useStoreSettings,
} from '../../hooks/use-store-selector';
import {useZodForm} from '../../hooks/use-zod-form';
import {CASH_ROUNDING_STEPS} from '../../models/settings.model';
import type {ScreenProps} from '../../navigation/types';
import {
  isCurrencyLocked,
  updateSettings,
} from '../../services/settings.service';
import {
  CurrencyField,
  ProfileFields,
  TaxRateField,
} from './components/store-fields';
import {
  getSettingsChanges,
  storeFormSchema,
  toStoreFormInput,
  type StoreFormValues,
} from './store-form';

export function EditStoreScreen({navigation}: ScreenProps<'StoreForm'>) {
  const {t} = useTranslation('stores');
  const {showSuccess} = useNotice();
  const context = useStoreContext();
  const [initialSettings] = useState(useStoreSettings());
  const hasFixedCurrency = useStoreSelector(isCurrencyLocked);
  const form = useZodForm(storeFormSchema, toStoreFormInput(initialSettings));
  const {control} = form;
  const isRupiah = useWatch({control, name: 'currency'}) === 'IDR';

  async function saveSettings(values: StoreFormValues) {
    await updateSettings(context, getSettingsChanges(initialSettings, values));
    showSuccess(t('saved'));
    navigation.popTo('Tabs', {screen: 'Dashboard'});
  }

  return (
    <FormScreen form={form} onSubmit={saveSettings}>
      <SectionLabel title={t('sections.receipt')} />
      <ProfileFields control={control} />
      <SectionLabel title={t('sections.tax')} className="pt-3" />
      <TaxRateField control={control} />
      <TextField
        control={control}
        name="taxName"
        label={t('fields.taxName')}
        placeholder={t('fields.taxNamePlaceholder')}
        isOptional
      />
      <SwitchField
        control={control}
        name="taxIncluded"
        label={t('fields.taxIncluded')}
        hint={t('fields.taxIncludedHint')}
      />
      <SectionLabel title={t('sections.till')} className="pt-3" />
      <CurrencyField control={control} isFixed={hasFixedCurrency} />
      {isRupiah && (
        <SelectField
          control={control}
          name="cashRounding"
          label={t('fields.cashRounding')}
          hint={t('fields.cashRoundingHint')}
          options={CASH_ROUNDING_STEPS.map(step => ({
            value: step,
            label: t(`cashRounding.${step}`),
          }))}
        />
      )}
      <SwitchField
        control={control}
        name="shiftsEnabled"
        label={t('fields.shifts')}
        hint={t('fields.shiftsHint')}
      />
    </FormScreen>
  );
}
