import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, FanButton, QueryList, Screen} from '../../components';
import {useDisclosure} from '../../hooks/use-disclosure';
import {usePermission} from '../../hooks/use-permission';
import {useIsHistoryLoaded} from '../../hooks/use-session';
import {
  useStoreInfiniteQuery,
  useStoreQuery,
} from '../../hooks/use-store-query';
import {useDayRange} from '../../hooks/use-today';
import type {ScreenProps} from '../../navigation/types';
import {
  listCashEntries,
  sumCashEntries,
  type CashEntryFilter,
} from '../../services/cash-entry-list.service';
import type {EntryType} from '../../storage/lists';
import {HistoryGate} from '../startup/history-gate';
import {CapitalSheet} from './components/capital-sheet';
import {
  CashEntryFilters,
  type EntrySelection,
} from './components/cash-entry-filters';
import {CashEntryRow} from './components/cash-entry-row';
import {FlowSummary} from './components/flow-summary';
import {MOVEMENT_STYLES} from './movement-styles';
import {ENTRY_TOPICS} from './use-used-categories';

function EntryTotals({filter}: {filter: CashEntryFilter}) {
  const {t} = useTranslation('books');
  const {data} = useStoreQuery({
    key: ['cashEntryTotals', filter],
    topics: ENTRY_TOPICS,
    keepsPreviousData: true,
    read: context => sumCashEntries(context, filter),
  });
  return (
    data && (
      <FlowSummary
        inLabel={t('types.income')}
        inAmount={data.income}
        outLabel={t('types.expense')}
        outAmount={data.expense}
      />
    )
  );
}

export function CashEntryListScreen({navigation}: ScreenProps<'CashEntries'>) {
  const {t} = useTranslation('books');
  const isOwner = usePermission('owner');
  const isHistoryLoaded = useIsHistoryLoaded();
  const capitalSheet = useDisclosure();
  const [selection, setSelection] = useState<EntrySelection>({});
  const {dates, ...choices} = selection;
  const filter = {...choices, range: useDayRange(dates)};
  const query = useStoreInfiniteQuery({
    key: ['cashEntries', filter],
    topics: ENTRY_TOPICS,
    read: (context, cursor) => listCashEntries(context, filter, {cursor}),
  });
  const createAction = (type: EntryType) => ({
    ...MOVEMENT_STYLES[type],
    label: t(`types.${type}`),
    onPress: () => navigation.navigate('CashEntryForm', {type}),
  });
  const actions = [createAction('expense'), createAction('income')];
  const capitalAction = {
    ...MOVEMENT_STYLES.capital_in,
    label: t('capital.title'),
    onPress: capitalSheet.open,
  };
  return (
    <Screen
      toolbar={<CashEntryFilters value={selection} onChange={setSelection} />}
      floating={
        <FanButton
          label={t('entries.add')}
          actions={isOwner ? [...actions, capitalAction] : actions}
        />
      }>
      <QueryList
        query={query}
        getKey={item => item.id}
        renderItem={item => <CashEntryRow item={item} />}
        header={
          <HistoryGate>
            <EntryTotals filter={filter} />
          </HistoryGate>
        }
        empty={
          isHistoryLoaded && (
            <EmptyState
              icon="swap-vertical-outline"
              title={t('entries.empty')}
              message={t(
                Object.values(selection).some(Boolean)
                  ? 'entries.noMatchHint'
                  : 'entries.emptyHint',
              )}
              action={{
                label: t('entries.addExpense'),
                onPress: createAction('expense').onPress,
              }}
            />
          )
        }
      />
      {capitalSheet.isOpen && <CapitalSheet onClose={capitalSheet.close} />}
    </Screen>
  );
}
