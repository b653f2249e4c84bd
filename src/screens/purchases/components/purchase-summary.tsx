import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Amount, Card, Divider, SummaryRow} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useStoreContext} from '../../../context/store.context';
import type {PurchaseState} from '../../../domain/purchase-state';
import {useAppNavigation} from '../../../hooks/use-app-navigation';
import {TABLES} from '../../../storage/tables';
import {PurchaseStatusBadge} from './purchase-row';

export function PurchaseSummary({
  state: {purchase, status, paid, owed},
}: {
  state: PurchaseState;
}) {
  const {t} = useTranslation(['purchases', 'stock', 'common']);
  const {formatDay, formatDateTime} = useFormat();
  const navigation = useAppNavigation();
  const {view} = useStoreContext();
  const supplier = view
    .getTable(TABLES.suppliers)
    .get(purchase.supplierId ?? '');
  const overpaid = status === 'paid' ? paid - purchase.total : 0;
  return (
    <Card>
      <View className="items-center gap-1">
        <Amount value={purchase.total} variant="headline" />
        <PurchaseStatusBadge status={status} />
      </View>
      <Divider className="mb-1 mt-4" />
      <SummaryRow
        label={t('supplier')}
        value={purchase.supplierName ?? t('noSupplier')}
        onPress={
          supplier &&
          (() => navigation.push('SupplierDetail', {supplierId: supplier.id}))
        }
      />
      <SummaryRow
        label={t('common:labels.date')}
        value={
          purchase.effectiveAt
            ? formatDay(purchase.day)
            : formatDateTime(purchase.at)
        }
      />
      <SummaryRow
        label={t('stock:movement.recordedBy')}
        value={purchase.employeeName}
      />
      {purchase.note !== '' && (
        <SummaryRow label={t('common:labels.note')} value={purchase.note} />
      )}
      {owed > 0 && (
        <SummaryRow
          isTotal
          testID="purchase-owed"
          label={t('detail.owed')}
          amount={owed}
          tone="negative"
        />
      )}
      {overpaid > 0 && (
        <SummaryRow
          isTotal
          label={t('detail.overpaid')}
          amount={overpaid}
          tone="caution"
        />
      )}
    </Card>
  );
}
