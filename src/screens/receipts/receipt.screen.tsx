import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryScreen, type Action} from '../../components';
import {useFormat} from '../../context/format.context';
import {useStoreContext} from '../../context/store.context';
import {replaySale, type SaleState} from '../../domain/sale-state';
import {calculateChange} from '../../domain/sale-totals';
import {useStoreQuery} from '../../hooks/use-store-query';
import type {ScreenProps} from '../../navigation/types';
import {createReceipt} from '../../services/receipts/receipt.service';
import {getSale} from '../../services/sale.service';
import {ContactRow} from '../customers/components/contact-row';
import {useCustomer} from '../customers/use-customer';
import {useSaleTitle} from '../sales/use-sale';
import {CheckoutCard, TakenPaymentCard} from './components/checkout-card';
import {DocumentScreen} from './components/document-screen';

function NewSaleCard({state: {root, owed, paid}}: {state: SaleState}) {
  const {t} = useTranslation('receipts');
  const figure =
    owed > 0
      ? ({label: t('paper.balanceDue'), amount: owed, tone: 'caution'} as const)
      : ({label: t('paid'), amount: paid, tone: 'positive'} as const);
  return (
    <CheckoutCard
      title={t('saleSaved')}
      change={root.kind === 'sale' ? calculateChange(root) : 0}
      figure={figure}
    />
  );
}

function Receipt({
  state,
  route,
  navigation,
}: ScreenProps<'Receipt'> & {state: SaleState}) {
  const {t} = useTranslation(['receipts', 'common']);
  const {isNewSale, payment} = route.params;
  const context = useStoreContext();
  const {language} = useFormat();
  const customer = useCustomer(state.root.customerId);
  const title = useSaleTitle(state.root);
  const document = useMemo(
    () => createReceipt(context, state, language),
    [context, state, language],
  );

  const isCashSale = state.payments.some(
    ({methodType}) => methodType === 'cash',
  );
  const startSale = (scannedCode?: string) =>
    navigation.popTo('Tabs', {screen: 'Cashier', params: {scannedCode}});
  const newSaleAction: Action = {
    label: t('newSale'),
    icon: 'add',
    onPress: () => startSale(),
  };
  const doneAction: Action = {
    label: t('common:actions.done'),
    onPress: navigation.goBack,
  };

  return (
    <DocumentScreen
      document={document}
      fileName={`${t('title')} ${title}`}
      phone={customer?.phone}
      checkout={isNewSale ? {isCash: isCashSale} : payment}
      action={isNewSale ? newSaleAction : payment && doneAction}
      onScan={isNewSale ? startSale : undefined}
      header={
        <>
          {isNewSale && <NewSaleCard state={state} />}
          {payment && <TakenPaymentCard payment={payment} />}
          {!!customer?.phone && <ContactRow customer={customer} />}
        </>
      }
    />
  );
}

function StoredReceipt(props: ScreenProps<'Receipt'>) {
  const {key, params} = props.route;
  const query = useStoreQuery({
    // Keyed by route, because a cached sale would be auto-printed without its new payment.
    key: ['receipt', key, params.sale.id],
    topics: ['sales'],
    read: context => getSale(context, params.sale),
  });
  return (
    <QueryScreen query={query}>
      {state => <Receipt state={state} {...props} />}
    </QueryScreen>
  );
}

export function ReceiptScreen(props: ScreenProps<'Receipt'>) {
  const {sale, isNewSale} = props.route.params;
  const newState = useMemo(
    () => (isNewSale && 'lines' in sale ? replaySale(sale, []) : null),
    [sale, isNewSale],
  );
  return newState ? (
    <Receipt state={newState} {...props} />
  ) : (
    <StoredReceipt {...props} />
  );
}
