import {useTranslation} from 'react-i18next';
import {
  Amount,
  Banner,
  Button,
  List,
  ListRow,
  PlainRow,
  QueryScreen,
  Screen,
  SectionLabel,
  SettingsGroup,
} from '../../components';
import {useFormat} from '../../context/format.context';
import {multiplyPrice} from '../../domain/arithmetic';
import type {PurchaseState} from '../../domain/purchase-state';
import {useAppNavigation} from '../../hooks/use-app-navigation';
import {useDisclosure} from '../../hooks/use-disclosure';
import {useStoreQuery} from '../../hooks/use-store-query';
import type {PurchaseLine} from '../../models/purchase.model';
import type {ScreenProps} from '../../navigation/types';
import type {CostIncrease} from '../../services/purchase-effects.service';
import {getPurchase} from '../../services/purchase.service';
import {CancelPurchaseSheet} from './components/cancel-purchase-sheet';
import {MarginWarnings} from './components/margin-warning';
import {PayPurchaseSheet} from './components/pay-purchase-sheet';
import {PaymentList} from './components/payment-list';
import {PurchaseSummary} from './components/purchase-summary';
import type {PurchaseFormLine} from './purchase-form';

function toFormLine({
  productId,
  qty,
  unitCost,
  unit,
  unitFactor,
}: PurchaseLine): PurchaseFormLine {
  return {
    productId,
    qty,
    unitCost,
    extraUnit:
      unitFactor === undefined ? null : {name: unit, factor: unitFactor},
  };
}

function PurchaseDetail({
  state,
  costIncreases,
}: {
  state: PurchaseState;
  costIncreases: readonly CostIncrease[];
}) {
  const {t} = useTranslation(['purchases', 'products']);
  const {formatDateTime, formatMoney, formatQuantity} = useFormat();
  const navigation = useAppNavigation();
  const paySheet = useDisclosure();
  const cancelSheet = useDisclosure();
  const {purchase, cancellation} = state;

  function repeatPurchase() {
    navigation.push('PurchaseForm', {
      supplierId: purchase.supplierId,
      lines: purchase.lines.map(toFormLine),
    });
  }

  return (
    <Screen
      footer={
        state.owed > 0 && (
          <Button
            tone="positive"
            icon="wallet-outline"
            label={t('pay.title')}
            onPress={paySheet.open}
          />
        )
      }>
      <List
        items={purchase.lines}
        getKey={(_line, index) => String(index)}
        header={
          <>
            {cancellation ? (
              <Banner
                tone="negative"
                title={t('detail.cancelledBy', {
                  name: cancellation.employeeName,
                })}
                message={`${formatDateTime(cancellation.at)} · ${cancellation.reason}`}
              />
            ) : (
              <MarginWarnings increases={costIncreases} />
            )}
            <PurchaseSummary state={state} />
            <SectionLabel
              title={t('products:list.count', {count: purchase.lines.length})}
              className="pt-2"
            />
          </>
        }
        renderItem={line => (
          <ListRow
            title={line.name}
            subtitle={`${formatQuantity(line.qty, line.unit)} × ${formatMoney(line.unitCost)}`}
            trailing={<Amount value={multiplyPrice(line.qty, line.unitCost)} />}
            onPress={() =>
              navigation.push('StockCard', {productId: line.productId})
            }
          />
        )}
        footer={
          <>
            {state.payments.length > 0 && <PaymentList state={state} />}
            <SettingsGroup>
              <PlainRow
                icon="repeat-outline"
                title={
                  cancellation ? t('detail.enterAgain') : t('detail.buyAgain')
                }
                onPress={repeatPurchase}
              />
              {!cancellation && (
                <PlainRow
                  icon="close-circle-outline"
                  tone="negative"
                  title={t('cancel.title')}
                  onPress={cancelSheet.open}
                />
              )}
            </SettingsGroup>
          </>
        }
        empty={null}
      />
      {paySheet.isOpen && (
        <PayPurchaseSheet state={state} onClose={paySheet.close} />
      )}
      {cancelSheet.isOpen && (
        <CancelPurchaseSheet state={state} onClose={cancelSheet.close} />
      )}
    </Screen>
  );
}

export function PurchaseDetailScreen({route}: ScreenProps<'PurchaseDetail'>) {
  const {purchase, costIncreases = []} = route.params;
  const query = useStoreQuery({
    key: ['purchase', purchase.id],
    topics: ['purchases'],
    read: context => getPurchase(context, purchase),
  });
  return (
    <QueryScreen query={query}>
      {state => <PurchaseDetail state={state} costIncreases={costIncreases} />}
    </QueryScreen>
  );
}
