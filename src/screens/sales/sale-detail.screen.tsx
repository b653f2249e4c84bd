import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Banner,
  Button,
  QueryScreen,
  ScrollScreen,
  Section,
} from '../../components';
import {getPosition} from '../../domain/position';
import {useAppNavigation} from '../../hooks/use-app-navigation';
import type {ScreenProps} from '../../navigation/types';
import type {StoredSale} from '../../services/sale-list.service';
import {ContactRow} from '../customers/components/contact-row';
import {useCustomer} from '../customers/use-customer';
import {RefundBanners} from './components/refund-banners';
import {SaleActions} from './components/sale-actions';
import {SaleLinesCard} from './components/sale-lines-card';
import {SaleSummaryCard} from './components/sale-summary-card';
import {SaleTimeline} from './components/sale-timeline';
import {useSale} from './use-sale';

function SaleFooter({state}: {state: StoredSale}) {
  const {t} = useTranslation('sales');
  const navigation = useAppNavigation();
  const sale = getPosition(state.root);
  const openReceipt = () => navigation.navigate('Receipt', {sale});
  const openPayment = () => navigation.navigate('SalePayment', {sale});
  if (state.owed === 0) {
    return (
      <Button
        icon="receipt-outline"
        label={t('detail.printOrShare')}
        onPress={openReceipt}
      />
    );
  }
  return (
    <View className="flex-row gap-3">
      <Button
        variant="tinted"
        icon="receipt-outline"
        label={t('detail.receipt')}
        onPress={openReceipt}
      />
      <Button
        tone="positive"
        className="flex-1"
        label={t('detail.addPayment')}
        onPress={openPayment}
      />
    </View>
  );
}

function SaleDetail({state}: {state: StoredSale}) {
  const {t} = useTranslation('sales');
  const navigation = useAppNavigation();
  const {root} = state;
  const customer = useCustomer(root.customerId);
  const openCustomer = (customerId: string) =>
    navigation.navigate('CustomerDetail', {customerId}, {pop: true});
  return (
    <ScrollScreen footer={<SaleFooter state={state} />}>
      <SaleSummaryCard state={state} />
      {state.voidRecord && (
        <Banner
          tone="neutral"
          icon="ban-outline"
          title={t('detail.voidedBy', {name: state.voidRecord.employeeName})}
          message={state.voidRecord.reason}
        />
      )}
      <RefundBanners state={state} />
      {customer && (
        <ContactRow
          customer={customer}
          onPress={() => openCustomer(customer.id)}
        />
      )}
      {root.kind === 'sale' ? (
        <Section title={t('detail.items')}>
          <SaleLinesCard
            sale={root}
            returnedQuantities={state.returnedQuantities}
          />
        </Section>
      ) : (
        <Banner
          icon="book-outline"
          title={root.note}
          message={t('detail.openingDebtHint')}
        />
      )}
      <SaleTimeline state={state} />
      <SaleActions state={state} />
    </ScrollScreen>
  );
}

export function SaleDetailScreen({route}: ScreenProps<'SaleDetail'>) {
  const query = useSale(route.params.sale);
  return (
    <QueryScreen query={query}>
      {state => <SaleDetail state={state} />}
    </QueryScreen>
  );
}
