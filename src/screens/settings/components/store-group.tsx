import {useTranslation} from 'react-i18next';
import {SettingsGroup, SettingsRow} from '../../../components';
import {useAppNavigation} from '../../../hooks/use-app-navigation';
import {
  useStoreSelector,
  useStoreSettings,
} from '../../../hooks/use-store-selector';
import {listActivePaymentMethods} from '../../../services/payment-method.service';

/** The settings that every phone of the store shares. */
export function StoreGroup() {
  const {t} = useTranslation(['settings', 'till']);
  const navigation = useAppNavigation();
  const {qrisPayload} = useStoreSettings();
  const methods = useStoreSelector(listActivePaymentMethods, [
    'paymentMethods',
  ]);
  const activeNames = methods.map(method => method.name);
  return (
    <SettingsGroup title={t('store.title')}>
      <SettingsRow
        icon="storefront-outline"
        title={t('store.details')}
        subtitle={t('store.detailsHint')}
        onPress={() => navigation.navigate('StoreForm')}
      />
      <SettingsRow
        icon="wallet-outline"
        title={t('methods.title')}
        subtitle={activeNames.join(', ')}
        onPress={() => navigation.navigate('PaymentMethods')}
      />
      <SettingsRow
        icon="qr-code-outline"
        title={t('till:qris.title')}
        subtitle={qrisPayload ? t('store.qrisSaved') : t('store.qrisMissing')}
        onPress={() => navigation.navigate('QrisSettings')}
      />
    </SettingsGroup>
  );
}
