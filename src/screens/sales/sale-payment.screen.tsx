import {QueryScreen} from '../../components';
import {useStoreContext} from '../../context/store.context';
import {getPosition} from '../../domain/position';
import type {SaleState} from '../../domain/sale-state';
import {useAppNavigation} from '../../hooks/use-app-navigation';
import type {ScreenProps} from '../../navigation/types';
import {addPayment} from '../../services/payment.service';
import {DebtPaymentForm} from './components/debt-payment-form';
import {useSale, useSaleTitle} from './use-sale';

function SalePayment({state: {root, owed}}: {state: SaleState}) {
  const context = useStoreContext();
  const navigation = useAppNavigation();
  const title = useSaleTitle(root);
  const sale = getPosition(root);
  return (
    <DebtPaymentForm
      title={`${title} · ${root.customerName}`}
      owed={owed}
      onPay={tender => addPayment(context, sale, tender)}
      onPaid={payment => navigation.replace('Receipt', {sale, payment})}
    />
  );
}

export function SalePaymentScreen({route}: ScreenProps<'SalePayment'>) {
  const query = useSale(route.params.sale);
  return (
    <QueryScreen query={query}>
      {state => <SalePayment state={state} />}
    </QueryScreen>
  );
}
