import {useTranslation} from 'react-i18next';
import {QueryScreen} from '../../components';
import {useFormat} from '../../context/format.context';
import {useStoreQuery} from '../../hooks/use-store-query';
import type {ScreenProps} from '../../navigation/types';
import {createStatement} from '../../services/receipts/statement.service';
import {TakenPaymentCard} from '../receipts/components/checkout-card';
import {DocumentScreen} from '../receipts/components/document-screen';
import {useCustomer} from './use-customer';

export function StatementScreen({
  route,
  navigation,
}: ScreenProps<'CustomerStatement'>) {
  const {t} = useTranslation(['customers', 'common']);
  const {customerId, payment} = route.params;
  const {language} = useFormat();
  const customer = useCustomer(customerId);
  const query = useStoreQuery({
    // Keyed by route, because a statement carries the time at which it was made.
    key: ['statement', route.key, customerId, language],
    // A payment's receipt keeps the balance that followed the payment.
    topics: payment ? [] : ['sales', 'customers'],
    keepsPreviousData: true,
    read: context => createStatement(context, customerId, language, payment),
  });
  return (
    <QueryScreen query={query}>
      {document => (
        <DocumentScreen
          document={document}
          fileName={t('statementTitle')}
          phone={customer?.phone}
          checkout={payment}
          header={payment && <TakenPaymentCard payment={payment} />}
          action={
            payment && {
              label: t('common:actions.done'),
              onPress: navigation.goBack,
            }
          }
        />
      )}
    </QueryScreen>
  );
}
