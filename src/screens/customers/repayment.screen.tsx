import {useTranslation} from 'react-i18next';
import {QueryScreen} from '../../components';
import {useStoreContext} from '../../context/store.context';
import {allocateRepayment} from '../../domain/debt';
import {useStoreQuery} from '../../hooks/use-store-query';
import type {Money} from '../../models/common.model';
import type {ScreenProps} from '../../navigation/types';
import {listOpenDebts, repayDebts} from '../../services/debt.service';
import type {UnsettledSale} from '../../storage/lists';
import {sumBy} from '../../utils/collections';
import {DebtPaymentForm} from '../sales/components/debt-payment-form';
import {useCustomer} from './use-customer';

export function RepaymentScreen({
  route,
  navigation,
}: ScreenProps<'CustomerRepayment'>) {
  const {t} = useTranslation(['customers', 'sales']);
  const {customerId} = route.params;
  const context = useStoreContext();
  const customer = useCustomer(customerId);
  const query = useStoreQuery({
    key: ['openDebts', customerId],
    topics: ['sales'],
    read: () => listOpenDebts(context, customerId),
  });

  function describeAllocation(debts: readonly UnsettledSale[], amount: Money) {
    const paidOff = allocateRepayment(debts, amount).filter(
      allocation => allocation.amount === allocation.debt.owed,
    );
    return t('sales:payment.oldestFirst', {
      paidCount: paidOff.length,
      debtCount: debts.length,
    });
  }

  return (
    <QueryScreen query={query}>
      {debts => (
        <DebtPaymentForm
          title={`${t('debt')} · ${customer?.name}`}
          owed={sumBy(debts, debt => debt.owed)}
          describeAmount={
            debts.length > 1
              ? amount => describeAllocation(debts, amount)
              : undefined
          }
          onPay={tender => repayDebts(context, customerId, tender)}
          onPaid={payment =>
            navigation.replace('CustomerStatement', {customerId, payment})
          }
        />
      )}
    </QueryScreen>
  );
}
