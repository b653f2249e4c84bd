import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  EmptyState,
  ListRow,
  QueryList,
  Screen,
  SearchBar,
} from '../../components';
import {useAppNavigation} from '../../hooks/use-app-navigation';
import {usePermission} from '../../hooks/use-permission';
import {useIsHistoryLoaded} from '../../hooks/use-session';
import {useStoreQuery} from '../../hooks/use-store-query';
import {useDayRange} from '../../hooks/use-today';
import type {ScreenProps} from '../../navigation/types';
import {listRefundAlerts} from '../../services/refund-alert.service';
import {HistoryGate} from '../startup/history-gate';
import {DayHeader} from './components/day-header';
import {SaleRow} from './components/sale-row';
import {SearchResults} from './components/search-results';
import {
  TransactionFilters,
  type FilterSelection,
} from './components/transaction-filters';
import {useSaleList, useUnsentSaleIds} from './use-sale';

function NoSalesState() {
  const {t} = useTranslation('sales');
  const navigation = useAppNavigation();
  const openTill = () => navigation.popTo('Tabs', {screen: 'Cashier'});
  return (
    <EmptyState
      icon="receipt-outline"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={{label: t('list.openTill'), onPress: openTill}}
    />
  );
}

interface FilteredSalesProps {
  selection: FilterSelection;
  onChangeSelection(selection: FilterSelection): void;
}

function FilteredSales({selection, onChangeSelection}: FilteredSalesProps) {
  const {t} = useTranslation('sales');
  const {dates, ...filter} = selection;
  const query = useSaleList({...filter, range: useDayRange(dates)});
  const unsentIds = useUnsentSaleIds();
  const isHistoryLoaded = useIsHistoryLoaded();
  const listsWholeDays = Object.values(filter).every(value => !value);
  const showsSummaries = listsWholeDays && isHistoryLoaded;
  const showsRevenue = usePermission('salesReports') && showsSummaries;
  const {data: alerts = []} = useStoreQuery({
    key: ['refundAlerts'],
    topics: ['sales'],
    read: listRefundAlerts,
  });

  const alertRows =
    showsSummaries &&
    alerts.length > 0 &&
    alerts.map(status => (
      <ListRow
        key={status}
        icon="warning-outline"
        tone={status === 'refundDue' ? 'caution' : 'negative'}
        title={t(`status.${status}`)}
        subtitle={t(`list.${status}Notice`)}
        onPress={() => onChangeSelection({status})}
      />
    ));
  const noMatchState = (
    <EmptyState
      icon="funnel-outline"
      title={t('list.noMatchTitle')}
      message={t('list.noMatchMessage')}
      action={{label: t('filters.clear'), onPress: () => onChangeSelection({})}}
    />
  );
  return (
    <QueryList
      // A new selection starts at the top of the list.
      key={JSON.stringify(selection)}
      query={query}
      getKey={sale => sale.root.id}
      header={isHistoryLoaded ? alertRows : <HistoryGate />}
      renderItem={(sale, index) => (
        <View className="gap-2.5">
          {query.data?.[index - 1]?.root.day !== sale.root.day && (
            <DayHeader day={sale.root.day} showsRevenue={showsRevenue} />
          )}
          <SaleRow
            state={sale}
            isUnderDayHeader
            isUnsent={unsentIds?.has(sale.root.id)}
          />
        </View>
      )}
      empty={
        listsWholeDays && !dates
          ? isHistoryLoaded && <NoSalesState />
          : noMatchState
      }
    />
  );
}

export function TransactionsScreen({
  route: {params},
}: ScreenProps<'Transactions'>) {
  const {t} = useTranslation('sales');
  const [text, setText] = useState('');
  const [selection, setSelection] = useState<FilterSelection>(params ?? {});
  const [appliedParams, setAppliedParams] = useState(params);

  function applySelection(nextSelection: FilterSelection) {
    setSelection(nextSelection);
    setText('');
  }

  // The tab stays mounted, so a later link to it arrives as new params.
  if (params && params !== appliedParams) {
    setAppliedParams(params);
    applySelection(params);
  }
  const isSearching = text.trim() !== '';
  return (
    <Screen
      toolbar={
        <>
          <SearchBar
            value={text}
            placeholder={t('search')}
            onChange={setText}
          />
          {!isSearching && (
            <TransactionFilters value={selection} onChange={setSelection} />
          )}
        </>
      }>
      {isSearching ? (
        <SearchResults
          text={text}
          onSelectCustomer={customerId => applySelection({customerId})}
        />
      ) : (
        <FilteredSales selection={selection} onChangeSelection={setSelection} />
      )}
    </Screen>
  );
}
