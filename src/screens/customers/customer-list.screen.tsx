import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Amount,
  ChipRow,
  EmptyState,
  Fab,
  List,
  ListRow,
  NoResultsState,
  Screen,
  SearchBar,
} from '../../components';
import {useDisclosure} from '../../hooks/use-disclosure';
import {usePermission} from '../../hooks/use-permission';
import {useStoreSelector} from '../../hooks/use-store-selector';
import type {ScreenProps} from '../../navigation/types';
import {
  getDebtTotals,
  listCustomers,
  type CustomerFilter,
} from '../../services/customer-list.service';
import {HistoryGate} from '../startup/history-gate';
import {CustomerFormSheet} from './components/customer-form-sheet';
import {CustomerRow} from './components/customer-row';

const MEMBER_FILTERS: CustomerFilter[] = ['all', 'owing', 'overdue'];
const OWNER_FILTERS: CustomerFilter[] = [...MEMBER_FILTERS, 'archived'];

export function CustomerListScreen({navigation}: ScreenProps<'Customers'>) {
  const {t} = useTranslation('customers');
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<CustomerFilter>('all');
  const formSheet = useDisclosure();
  const filters = usePermission('owner') ? OWNER_FILTERS : MEMBER_FILTERS;
  const customers = useStoreSelector(
    context => listCustomers(context, {text, filter}),
    ['customers', 'sales'],
  );
  const {total, debtorCount} = useStoreSelector(getDebtTotals, ['sales']);
  const isSearching = text.trim() !== '';
  const showsTotal =
    total > 0 && !isSearching && (filter === 'all' || filter === 'owing');
  const openCustomer = (customerId: string) =>
    navigation.navigate('CustomerDetail', {customerId});

  return (
    <Screen
      toolbar={
        <>
          <SearchBar
            value={text}
            placeholder={t('search')}
            onChange={setText}
          />
          <ChipRow
            options={filters.map(value => ({
              value,
              label: t(`filters.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      floating={<Fab label={t('add')} onPress={formSheet.open} />}>
      <List
        key={filter}
        items={customers}
        getKey={customer => customer.id}
        header={
          showsTotal && (
            <HistoryGate>
              <ListRow
                isSelected
                icon="book-outline"
                title={t('totalDebt')}
                subtitle={t('debtorCount', {count: debtorCount})}
                trailing={
                  <Amount variant="heading" tone="brand" value={total} />
                }
              />
            </HistoryGate>
          )
        }
        renderItem={customer => (
          <CustomerRow
            customer={customer}
            onPress={() => openCustomer(customer.id)}
          />
        )}
        empty={
          isSearching ? (
            <NoResultsState />
          ) : (
            <EmptyState
              icon="people-outline"
              title={t(`empty.${filter}`)}
              message={filter === 'all' ? t('empty.hint') : undefined}
              action={
                filter === 'all'
                  ? {label: t('add'), onPress: formSheet.open}
                  : undefined
              }
            />
          )
        }
      />
      {formSheet.isOpen && (
        <CustomerFormSheet
          searchText={text}
          onSaved={openCustomer}
          onClose={formSheet.close}
        />
      )}
    </Screen>
  );
}
