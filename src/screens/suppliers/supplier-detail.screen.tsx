import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  Avatar,
  Badge,
  Button,
  Card,
  EmptyState,
  IconButton,
  QueryList,
  Screen,
  ScrollScreen,
  SectionLabel,
} from '../../components';
import {useDevices} from '../../context/devices.context';
import {formatPhoneNumber} from '../../domain/phone-number';
import {useAppNavigation} from '../../hooks/use-app-navigation';
import {useDisclosure} from '../../hooks/use-disclosure';
import {usePermission} from '../../hooks/use-permission';
import {useStoreInfiniteQuery} from '../../hooks/use-store-query';
import {useStoreSelector} from '../../hooks/use-store-selector';
import type {Supplier} from '../../models/contact.model';
import type {ScreenProps} from '../../navigation/types';
import {readSupplierPurchases} from '../../services/purchase-list.service';
import {openWhatsAppChat} from '../../services/share.service';
import {getSupplier, getSupplierDebt} from '../../services/supplier.service';
import {SupplierDebtCard} from './components/supplier-debt-card';
import {PurchaseRow} from '../purchases/components/purchase-row';
import {SupplierSheet} from './components/supplier-sheet';
import {useSupplierArchiving} from './use-supplier-archiving';

function SupplierProfile({supplier}: {supplier: Supplier}) {
  const {t} = useTranslation(['purchases', 'common']);
  const devices = useDevices();
  const sheet = useDisclosure();
  const archiveAction = useSupplierArchiving(supplier);
  const {name, phone, address} = supplier;
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} size="large" />
        <View className="flex-1 gap-0.5">
          <AppText role="heading" variant="heading">
            {name}
          </AppText>
          {!!phone && <AppText selectable>{formatPhoneNumber(phone)}</AppText>}
          {address !== '' && (
            <AppText selectable variant="caption" tone="muted">
              {address}
            </AppText>
          )}
          {supplier.archived && <Badge label={t('suppliers.archived')} />}
        </View>
      </View>
      <View className="flex-row items-center gap-2">
        {phone ? (
          <Button
            variant="tinted"
            size="small"
            tone="positive"
            icon="logo-whatsapp"
            label={t('suppliers.chat')}
            className="flex-1"
            onPress={() => openWhatsAppChat(devices, {phone})}
          />
        ) : (
          <Button
            variant="tinted"
            size="small"
            icon="call-outline"
            label={t('suppliers.addPhone')}
            className="flex-1"
            onPress={sheet.open}
          />
        )}
        <IconButton
          variant="tinted"
          tone="brand"
          icon="create-outline"
          label={t('common:actions.edit')}
          onPress={sheet.open}
        />
        <IconButton variant="tinted" {...archiveAction} />
      </View>
      {sheet.isOpen && (
        <SupplierSheet supplier={supplier} onClose={sheet.close} />
      )}
    </Card>
  );
}

function SupplierHistory({supplier}: {supplier: Supplier}) {
  const {t} = useTranslation('purchases');
  const navigation = useAppNavigation();
  const supplierId = supplier.id;
  const debt = useStoreSelector(
    context => getSupplierDebt(context, supplierId),
    ['purchases'],
  );
  const query = useStoreInfiniteQuery({
    key: ['supplierPurchases', supplierId],
    topics: ['purchases'],
    read: (context, cursor) =>
      readSupplierPurchases(context, supplierId, {cursor}),
  });
  return (
    <Screen
      footer={
        !supplier.archived && (
          <Button
            icon="add"
            label={t('form.title')}
            onPress={() => navigation.navigate('PurchaseForm', {supplierId})}
          />
        )
      }>
      <QueryList
        query={query}
        getKey={state => state.purchase.id}
        header={
          <>
            <SupplierProfile supplier={supplier} />
            <SupplierDebtCard label={t('suppliers.debt')} debt={debt} />
            <SectionLabel title={t('suppliers.history')} className="pt-2" />
          </>
        }
        renderItem={state => <PurchaseRow state={state} isSupplierHidden />}
        empty={<EmptyState icon="bag-handle-outline" title={t('list.empty')} />}
      />
    </Screen>
  );
}

export function SupplierDetailScreen({route}: ScreenProps<'SupplierDetail'>) {
  const isOwner = usePermission('owner');
  const supplier = useStoreSelector(
    context => getSupplier(context, route.params.supplierId),
    ['suppliers'],
  );
  return isOwner ? (
    <SupplierHistory supplier={supplier} />
  ) : (
    <ScrollScreen>
      <SupplierProfile supplier={supplier} />
    </ScrollScreen>
  );
}
