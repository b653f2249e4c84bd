import {useTranslation} from 'react-i18next';
import {
  Amount,
  Badge,
  Button,
  ListRow,
  QueryView,
  ScrollScreen,
  Section,
} from '../../components';
import {useDisclosure} from '../../hooks/use-disclosure';
import {useStoreQuery} from '../../hooks/use-store-query';
import {BANK_BOOK_ID} from '../../models/settings.model';
import type {ScreenProps} from '../../navigation/types';
import {readBookBalances} from '../../services/cash-book.service';
import {CASH_TOPICS} from '../../storage/record-groups';
import {sumBy} from '../../utils/collections';
import {HistoryGate} from '../startup/history-gate';
import {BalanceCard} from './components/balance-card';
import {BookActions} from './components/book-actions';
import {CashBookSheet} from './components/cash-book-sheet';

export function CashBookListScreen({navigation}: ScreenProps<'CashBooks'>) {
  const {t} = useTranslation('books');
  const bookSheet = useDisclosure();
  const query = useStoreQuery({
    key: ['bookBalances'],
    topics: [...CASH_TOPICS, 'paymentMethods'],
    read: readBookBalances,
  });
  return (
    <ScrollScreen>
      <HistoryGate>
        <QueryView query={query}>
          {rows => (
            <>
              <BalanceCard
                testID="total-balance"
                label={t('totalBalance')}
                balance={sumBy(rows, row => row.balance)}>
                <BookActions />
              </BalanceCard>
              <Section title={t('title')}>
                {rows.map(({book, balance, methodNames}) => (
                  <ListRow
                    key={book.id}
                    testID={`book-${book.id}`}
                    icon={
                      book.id === BANK_BOOK_ID
                        ? 'card-outline'
                        : 'wallet-outline'
                    }
                    tone={book.archived ? 'neutral' : 'brand'}
                    title={book.name}
                    subtitle={
                      methodNames.length > 0
                        ? t('book.receives', {methods: methodNames.join(', ')})
                        : undefined
                    }
                    trailing={
                      <Amount
                        value={balance}
                        tone={balance < 0 ? 'negative' : 'neutral'}
                      />
                    }
                    onPress={() =>
                      navigation.navigate('CashBookDetail', {
                        cashBookId: book.id,
                      })
                    }>
                    {book.archived && <Badge label={t('archived')} />}
                  </ListRow>
                ))}
              </Section>
              <Button
                variant="tinted"
                icon="add"
                label={t('book.add')}
                onPress={bookSheet.open}
              />
            </>
          )}
        </QueryView>
      </HistoryGate>
      {bookSheet.isOpen && <CashBookSheet onClose={bookSheet.close} />}
    </ScrollScreen>
  );
}
