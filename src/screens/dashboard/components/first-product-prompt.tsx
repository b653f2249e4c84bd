import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Button, Card} from '../../../components';
import {useAppNavigation} from '../../../hooks/use-app-navigation';
import {usePermission} from '../../../hooks/use-permission';
import {useStoreSelector} from '../../../hooks/use-store-selector';
import type {StoreContext} from '../../../services/store-context';
import {TABLES} from '../../../storage/tables';

function countProducts({view}: StoreContext): number {
  return view.getTable(TABLES.products).size;
}

/** Shown to the owner of a store that has no products. */
export function FirstProductPrompt() {
  const {t} = useTranslation('dashboard');
  const navigation = useAppNavigation();
  const isOwner = usePermission('owner');
  const productCount = useStoreSelector(countProducts, ['products']);
  if (!isOwner || productCount > 0) {
    return null;
  }
  return (
    <Card
      isSelected
      radius="large"
      padding="none"
      className="gap-1 px-4 pb-2 pt-4">
      <View className="mb-3 gap-1">
        <AppText role="heading" variant="stat">
          {t('firstProduct.title')}
        </AppText>
        <AppText tone="muted">{t('firstProduct.message')}</AppText>
      </View>
      <Button
        icon="add"
        label={t('firstProduct.action')}
        onPress={() => navigation.navigate('ProductForm')}
      />
      <Button
        variant="plain"
        size="small"
        label={t('firstProduct.import')}
        onPress={() => navigation.navigate('ImportProducts')}
      />
    </Card>
  );
}
