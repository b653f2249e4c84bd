import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DateRangePicker,
  EmptyState,
  Fab,
  QueryList,
  Screen,
  SegmentedControl,
} from '../../components';
import type {DateSelection} from '../../domain/date-selection';
import {useStoreInfiniteQuery} from '../../hooks/use-store-query';
import {useStoreSelector} from '../../hooks/use-store-selector';
import {useDayRange} from '../../hooks/use-today';
import type {ScreenProps} from '../../navigation/types';
import {
  readPurchases,
  readUnpaidPurchases,
} from '../../services/purchase-list.service';
import {getTotalSupplierDebt} from '../../services/supplier.service';
import {HistoryGate} from '../startup/history-gate';
import {SupplierDebtCard} from '../suppliers/components/supplier-debt-card';
import {PurchaseRow} from './components/purchase-row';

export function PurchaseListScreen({navigation}: ScreenProps<'Purchases'>) {
  const {t} = useTranslation(['purchases', 'common']);
  const [filter, setFilter] = useState<'all' | 'unpaid'>('all');
  const [dateSelection, setDateSelection] = useState<DateSelection>();
  const range = useDayRange(dateSelection);
  const debt = useStoreSelector(getTotalSupplierDebt, ['purchases']);
  const query = useStoreInfiniteQuery({
    key: ['purchases', filter, range],
    topics: ['purchases'],
    read: (context, cursor) =>
      filter === 'unpaid'
        ? readUnpaidPurchases(context, {cursor})
        : readPurchases(context, {cursor, range}),
  });
  const addAction = {
    label: t('form.title'),
    onPress: () => navigation.navigate('PurchaseForm'),
  };

  return (
    <HistoryGate isScreen>
      <Screen
        floating={<Fab {...addAction} />}
        toolbar={
          <>
            <SegmentedControl
              accessibilityLabel={t('common:labels.status')}
              options={[
                {value: 'all', label: t('common:labels.all')},
                {value: 'unpaid', label: t('list.outstanding')},
              ]}
              value={filter}
              onChange={setFilter}
            />
            {filter === 'all' && (
              <DateRangePicker
                value={dateSelection}
                onChange={setDateSelection}
                onClear={() => setDateSelection(undefined)}
              />
            )}
          </>
        }>
        <QueryList
          query={query}
          getKey={state => state.purchase.id}
          header={
            debt > 0 && (
              <SupplierDebtCard label={t('list.totalDebt')} debt={debt} />
            )
          }
          renderItem={state => <PurchaseRow state={state} />}
          empty={
            filter === 'unpaid' ? (
              <EmptyState
                icon="checkmark-circle-outline"
                tone="positive"
                title={t('list.allPaid')}
              />
            ) : (
              <EmptyState
                icon="bag-handle-outline"
                title={range ? t('list.emptyRange') : t('list.empty')}
                message={t('list.emptyHint')}
                action={addAction}
              />
            )
          }
        />
      </Screen>
    </HistoryGate>
  );
}
