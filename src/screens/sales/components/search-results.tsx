import {useTranslation} from 'react-i18next';
import {EmptyState, QueryList, Section} from '../../../components';
import {useStoreQuery} from '../../../hooks/use-store-query';
import {useStoreSelector} from '../../../hooks/use-store-selector';
import {searchCustomers} from '../../../services/customer-list.service';
import {findSalesByNumber} from '../../../services/sale-list.service';
import {CustomerRow} from '../../customers/components/customer-row';
import {useUnsentSaleIds} from '../use-sale';
import {SaleRow} from './sale-row';

const MAX_CUSTOMER_COUNT = 8;

interface SearchResultsProps {
  text: string;
  onSelectCustomer(customerId: string): void;
}

/** The receipts with the number `text`, then the customers who match it. */
export function SearchResults({text, onSelectCustomer}: SearchResultsProps) {
  const {t} = useTranslation('sales');
  const unsentIds = useUnsentSaleIds();
  const customers = useStoreSelector(
    context => searchCustomers(context, text).slice(0, MAX_CUSTOMER_COUNT),
    ['customers'],
  );
  const query = useStoreQuery({
    key: ['salesByNumber', text],
    topics: ['sales'],
    keepsPreviousData: true,
    read: context => findSalesByNumber(context, text),
  });
  return (
    <QueryList
      query={query}
      getKey={sale => sale.root.id}
      renderItem={sale => (
        <SaleRow state={sale} isUnsent={unsentIds?.has(sale.root.id)} />
      )}
      empty={
        customers.length === 0 && (
          <EmptyState
            icon="search-outline"
            title={t('list.noNumberTitle')}
            message={t('list.noNumberMessage')}
          />
        )
      }
      footer={
        customers.length > 0 && (
          <Section title={t('filters.customer')}>
            {customers.map(customer => (
              <CustomerRow
                key={customer.id}
                customer={customer}
                onPress={() => onSelectCustomer(customer.id)}
              />
            ))}
          </Section>
        )
      }
    />
  );
}
