import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Amount,
  AppText,
  Avatar,
  ChipRow,
  EmptyState,
  Fab,
  List,
  ListRow,
  NoResultsState,
  Screen,
  SearchBar,
  SwipeRow,
} from '../../components';
import {formatPhoneNumber} from '../../domain/phone-number';
import {useAppNavigation} from '../../hooks/use-app-navigation';
import {usePermission} from '../../hooks/use-permission';
import {useStoreSelector} from '../../hooks/use-store-selector';
import type {Supplier} from '../../models/contact.model';
import {
  getSupplierDebt,
  searchSuppliers,
} from '../../services/supplier.service';
import {HistoryGate} from '../startup/history-gate';
import {SupplierSheet} from './components/supplier-sheet';
import {useSupplierArchiving} from './use-supplier-archiving';

function SupplierRow({supplier, onEdit}: {supplier: Supplier; onEdit(): void}) {
  const {t} = useTranslation(['purchases', 'common']);
  const navigation = useAppNavigation();
  const isOwner = usePermission('owner');
  const archiveAction = useSupplierArchiving(supplier);
  const {id, name, phone, address} = supplier;
  const debt = useStoreSelector(
    context => (isOwner ? getSupplierDebt(context, id) : 0),
    ['purchases'],
  );
  return (
    <SwipeRow
      itemId={id}
      actions={[
        {
          label: t('common:actions.edit'),
          icon: 'create-outline',
          onPress: onEdit,
        },
        archiveAction,
      ]}>
      <ListRow
        title={name}
        subtitle={phone ? formatPhoneNumber(phone) : address}
        leading={<Avatar name={name} />}
        trailing={
          debt > 0 && (
            <>
              <Amount value={debt} tone="negative" />
              <AppText variant="caption" tone="muted">
                {t('suppliers.owed')}
              </AppText>
            </>
          )
        }
        onPress={() => navigation.navigate('SupplierDetail', {supplierId: id})}
      />
    </SwipeRow>
  );
}

export function SupplierListScreen() {
  const {t} = useTranslation('purchases');
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<'active' | 'archived'>('active');
  const [sheetProps, setSheetProps] = useState<{supplier?: Supplier}>();
  const archived = filter === 'archived';
  const {suppliers, hasArchived} = useStoreSelector(
    context => ({
      suppliers: searchSuppliers(context, text, {archived}),
      hasArchived: searchSuppliers(context, '', {archived: true}).length > 0,
    }),
    ['suppliers'],
  );
  const addAction = {
    label: t('suppliers.add'),
    onPress: () => setSheetProps({}),
  };
  const emptyState = archived ? (
    <EmptyState icon="archive-outline" title={t('suppliers.noneArchived')} />
  ) : (
    <EmptyState
      icon="business-outline"
      title={t('suppliers.empty')}
      message={t('suppliers.emptyHint')}
      action={addAction}
    />
  );

  return (
    <HistoryGate isScreen>
      <Screen
        floating={<Fab {...addAction} />}
        toolbar={
          <>
            <SearchBar
              placeholder={t('suppliers.search')}
              value={text}
              onChange={setText}
            />
            {(hasArchived || archived) && (
              <ChipRow
                options={[
                  {value: 'active', label: t('suppliers.active')},
                  {value: 'archived', label: t('suppliers.archived')},
                ]}
                value={filter}
                onChange={setFilter}
              />
            )}
          </>
        }>
        <List
          items={suppliers}
          getKey={supplier => supplier.id}
          renderItem={supplier => (
            <SupplierRow
              supplier={supplier}
              onEdit={() => setSheetProps({supplier})}
            />
          )}
          empty={text === '' ? emptyState : <NoResultsState />}
        />
        {sheetProps && (
          <SupplierSheet
            {...sheetProps}
            onClose={() => setSheetProps(undefined)}
          />
        )}
      </Screen>
    </HistoryGate>
  );
}
