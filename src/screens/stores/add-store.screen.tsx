import {useTranslation} from 'react-i18next';
import {Banner, FormScreen} from '../../components';
import {
  CurrencyField,
  ProfileFields,
  TaxRateField,
} from './components/store-fields';
import {useCreateStore} from './use-create-store';

export function AddStoreScreen() {
  const {t} = useTranslation('stores');
  const {form, createStore} = useCreateStore();
  return (
    <FormScreen form={form} submitLabel={t('create')} onSubmit={createStore}>
      <Banner message={t('addStoreHint')} />
      <ProfileFields control={form.control} />
      <TaxRateField control={form.control} />
      <CurrencyField control={form.control} />
    </FormScreen>
  );
}
