import {useLayoutEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Amount,
  Card,
  DateRangePicker,
  EmptyState,
  IconButton,
  ListRow,
  QueryList,
  Screen,
  SummaryRow,
} from '../../components';
import {useFormat} from '../../context/format.context';
import type {DateSelection} from '../../domain/date-selection';
import {useAppNavigation} from '../../hooks/use-app-navigation';
import {useDisclosure} from '../../hooks/use-disclosure';
import {
  useStoreInfiniteQuery,
  useStoreQuery,
} from '../../hooks/use-store-query';
import {useStoreSelector} from '../../hooks/use-store-selector';
import {useDayRange} from '../../hooks/use-today';
import type {CashBook} from '../../models/cash-book.model';
import type {ScreenProps} from '../../navigation/types';
import {
  readLedgerRows,
  readLedgerSummary,
  type LedgerRow,
} from '../../services/book-ledger.service';
import {getBookBalance} from '../../services/cash-book.service';
import {getEntity} from '../../services/entities';
import {CASH_TOPICS} from '../../storage/record-groups';
import {TABLES} from '../../storage/tables';
import {HistoryGate} from '../startup/history-gate';
import {BalanceCard} from './components/balance-card';
import {BookActions} from './components/book-actions';
import {CashBookSheet} from './components/cash-book-sheet';
import {FlowSummary} from './components/flow-summary';
import {MOVEMENT_STYLES} from './movement-styles';
import {openSourceRecord} from './open-source-record';

function LedgerListRow({row}: {row: LedgerRow}) {
  const {t} = useTranslation('books');
  const {formatDateTime, formatMoney} = useFormat();
  const navigation = useAppNavigation();
  const typeLabel = t(`types.${row.type}`);
  return (
    <ListRow
      testID="ledger-row"
      {...MOVEMENT_STYLES[row.type]}
      title={row.label || typeLabel}
      subtitle={[row.label && typeLabel, formatDateTime(row.at)]
        .filter(Boolean)
        .join('\n')}
      trailing={
        <>
          <Amount isSigned value={row.amount} />
          {row.balance !== null && (
            <Amount
              value={row.balance}
              variant="caption"
              tone="muted"
              accessibilityLabel={t('form.bookBalance', {
                amount: formatMoney(row.balance),
              })}
            />
          )}
        </>
      }
      onPress={() => openSourceRecord(navigation, row.source)}
    />
  );
}

function Ledger({book}: {book: CashBook}) {
  const {t} = useTranslation('books');
  const [dates, setDates] = useState<DateSelection>();
  const filter = {cashBookId: book.id, range: useDayRange(dates)};
  const balance = useStoreSelector(
    context => getBookBalance(context, book.id),
    CASH_TOPICS,
  );
  const {data: summary} = useStoreQuery({
    key: ['ledgerSummary', filter],
    topics: CASH_TOPICS,
    keepsPreviousData: true,
    read: context => readLedgerSummary(context, filter),
  });
  const rowsQuery = useStoreInfiniteQuery({
    key: ['ledgerRows', filter],
    topics: CASH_TOPICS,
    read: (context, cursor) => readLedgerRows(context, filter, {cursor}),
  });
  return (
    <Screen>
      <QueryList
        query={rowsQuery}
        getKey={row => row.id}
        renderItem={row => <LedgerListRow row={row} />}
        header={
          <>
            <BalanceCard
              testID="book-balance"
              label={t(book.archived ? 'archived' : 'balance')}
              balance={balance}>
              {!book.archived && <BookActions cashBookId={book.id} />}
            </BalanceCard>
            <DateRangePicker
              value={dates}
              onChange={setDates}
              onClear={() => setDates(undefined)}
            />
            {summary && (
              <FlowSummary
                inLabel={t('moneyIn')}
                inAmount={summary.moneyIn}
                outLabel={t('moneyOut')}
                outAmount={summary.moneyOut}
              />
            )}
          </>
        }
        footer={
          summary?.balances &&
          rowsQuery.isSuccess &&
          !rowsQuery.hasNextPage && (
            <Card padding="small">
              <SummaryRow
                testID="opening-balance"
                label={t('openingBalance')}
                amount={summary.balances.opening}
              />
            </Card>
          )
        }
        empty={
          <EmptyState
            icon="wallet-outline"
            title={t('book.empty')}
            message={t('book.emptyHint')}
          />
        }
      />
    </Screen>
  );
}

export function CashBookDetailScreen({
  route,
  navigation,
}: ScreenProps<'CashBookDetail'>) {
  const {t} = useTranslation('books');
  const book = useStoreSelector(
    context => getEntity(context, TABLES.cashBooks, route.params.cashBookId),
    ['cashBooks'],
  );
  const {isOpen, open, close} = useDisclosure();

  useLayoutEffect(() => {
    navigation.setOptions({
      title: book.name,
      headerRight: () => (
        <IconButton
          isOnFill
          icon="create-outline"
          label={t('book.edit')}
          onPress={open}
        />
      ),
    });
  }, [navigation, book.name, open, t]);

  return (
    <>
      <HistoryGate isScreen>
        <Ledger book={book} />
      </HistoryGate>
      {isOpen && <CashBookSheet book={book} onClose={close} />}
    </>
  );
}
