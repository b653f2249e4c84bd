import {useTranslation} from 'react-i18next';
import {
  Amount,
  Badge,
  EmptyState,
  ListRow,
  QueryList,
  Screen,
  SectionLabel,
} from '../../components';
import {useFormat} from '../../context/format.context';
import {useAppNavigation} from '../../hooks/use-app-navigation';
import {useStoreInfiniteQuery} from '../../hooks/use-store-query';
import type {ScreenProps} from '../../navigation/types';
import {
  listCustomerPayments,
  type CustomerPayment,
} from '../../services/customer-payments.service';
import {METHOD_ICONS} from '../payment/method-icons';
import {HistoryGate} from '../startup/history-gate';
import {useCustomer} from './use-customer';

function PaymentRow({payment}: {payment: CustomerPayment}) {
  const {t} = useTranslation(['customers', 'sales']);
  const navigation = useAppNavigation();
  const {formatDate, formatTime} = useFormat();
  const {at, sale, saleCount} = payment;
  const openSale = () => navigation.navigate('SaleDetail', {sale});
  return (
    <ListRow
      icon={METHOD_ICONS[payment.methodType]}
      tone="positive"
      title={formatDate(at)}
      subtitle={[formatTime(at), payment.methodName, payment.employeeName].join(
        ' · ',
      )}
      trailing={<Amount tone="positive" value={payment.amount} />}
      onPress={openSale}>
      {saleCount > 1 && <Badge label={t('payments.spread', {saleCount})} />}
    </ListRow>
  );
}

export function CustomerPaymentsScreen({
  route,
}: ScreenProps<'CustomerPayments'>) {
  const {t} = useTranslation('customers');
  const {customerId} = route.params;
  const customer = useCustomer(customerId);
  const query = useStoreInfiniteQuery({
    key: ['customerPayments', customerId],
    topics: ['sales'],
    read: (context, cursor) =>
      listCustomerPayments(context, customerId, {cursor}),
  });
  return (
    <HistoryGate isScreen>
      <Screen>
        <QueryList
          query={query}
          header={customer && <SectionLabel title={customer.name} />}
          getKey={payment => payment.id}
          renderItem={payment => <PaymentRow payment={payment} />}
          empty={
            <EmptyState
              icon="cash-outline"
              title={t('payments.empty')}
              message={t('payments.emptyHint')}
            />
          }
        />
      </Screen>
    </HistoryGate>
  );
}
