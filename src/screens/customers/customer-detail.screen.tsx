import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  EmptyState,
  QueryList,
  Screen,
  ScrollScreen,
  SectionLabel,
} from '../../components';
import {useStoreContext} from '../../context/store.context';
import {useIsHistoryLoaded} from '../../hooks/use-session';
import {useStoreSelector} from '../../hooks/use-store-selector';
import type {Customer} from '../../models/contact.model';
import type {AppNavigation, ScreenProps} from '../../navigation/types';
import {getDebtStanding} from '../../services/customer-list.service';
import {saveCustomer} from '../../services/customer.service';
import {SaleRow} from '../sales/components/sale-row';
import {useSaleList, useUnsentSaleIds} from '../sales/use-sale';
import {HistoryGate} from '../startup/history-gate';
import {ContactRow} from './components/contact-row';
import {CustomerActions} from './components/customer-actions';
import {DebtCard} from './components/debt-card';
import {useCustomer} from './use-customer';

function CustomerDetail({
  customer,
  navigation,
}: {
  customer: Customer;
  navigation: AppNavigation;
}) {
  const {t} = useTranslation(['customers', 'common']);
  const context = useStoreContext();
  const customerId = customer.id;
  const standing = useStoreSelector(
    () => getDebtStanding(context, customer),
    ['sales'],
  );
  const history = useSaleList({customerId});
  const unsentIds = useUnsentSaleIds();
  const canRepay = useIsHistoryLoaded() && standing.debt > 0;
  const openRepayment = () =>
    navigation.navigate('CustomerRepayment', {customerId});
  const openPayments = () =>
    navigation.navigate('CustomerPayments', {customerId});
  const restoreCustomer = () =>
    saveCustomer(context, {archived: false}, customerId);

  const header = (
    <>
      {customer.archived && (
        <Banner
          tone="caution"
          icon="archive-outline"
          message={t('archive.notice')}
          action={
            context.access.role === 'owner'
              ? {label: t('common:actions.restore'), onPress: restoreCustomer}
              : undefined
          }
        />
      )}
      <ContactRow customer={customer} />
      {!!customer.note && (
        <Banner tone="neutral" icon="reader-outline" message={customer.note} />
      )}
      <HistoryGate>
        <DebtCard customer={customer} standing={standing} />
        <CustomerActions customer={customer} debt={standing.debt} />
      </HistoryGate>
      <SectionLabel
        className="-mb-3 -mt-1"
        title={t('detail.history')}
        action={{label: t('payments.title'), onPress: openPayments}}
      />
    </>
  );
  return (
    <Screen
      footer={
        canRepay && (
          <Button
            tone="positive"
            icon="cash-outline"
            label={t('detail.takePayment')}
            onPress={openRepayment}
          />
        )
      }>
      <QueryList
        query={history}
        header={header}
        getKey={sale => sale.root.id}
        renderItem={sale => (
          <SaleRow
            state={sale}
            isCustomerHidden
            isUnsent={unsentIds?.has(sale.root.id)}
          />
        )}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t('detail.noHistory')}
            message={t('detail.noHistoryHint')}
          />
        }
      />
    </Screen>
  );
}

export function CustomerDetailScreen({
  route,
  navigation,
}: ScreenProps<'CustomerDetail'>) {
  const {t} = useTranslation('customers');
  const customer = useCustomer(route.params.customerId);
  return customer ? (
    <CustomerDetail customer={customer} navigation={navigation} />
  ) : (
    <ScrollScreen isCentered>
      <EmptyState icon="cloud-download-outline" title={t('empty.missing')} />
    </ScrollScreen>
  );
}
