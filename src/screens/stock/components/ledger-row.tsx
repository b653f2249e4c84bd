import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, getSignTone, ListRow} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useStoreContext} from '../../../context/store.context';
import {getEntrySource, type LedgerEntry} from '../../../domain/stock-entry';
import {useAppNavigation} from '../../../hooks/use-app-navigation';
import {usePermission} from '../../../hooks/use-permission';
import {findEmployeeName} from '../../../services/employee-names.service';
import {findProduct} from '../../../services/product.service';
import {ENTRY_ICONS, useEntryLabel} from '../entry-labels';
import {QtyChange} from './qty-change';

/** Returns the handler that opens the entry's record, if the user may see it. */
function useOpenSource(entry: LedgerEntry): (() => void) | undefined {
  const navigation = useAppNavigation();
  const isOwner = usePermission('owner');
  const canSeeSales = usePermission('transactions');
  const source = getEntrySource(entry);
  if (
    entry.type === 'sale' ||
    entry.type === 'void' ||
    entry.type === 'return'
  ) {
    return canSeeSales
      ? () => navigation.push('SaleDetail', {sale: source})
      : undefined;
  }
  return entry.type === 'purchase' && isOwner
    ? () => navigation.push('PurchaseDetail', {purchase: source})
    : () => navigation.push('StockMovementDetail', {movement: source});
}

export const LedgerRow = memo(function LedgerRow({
  entry,
}: {
  entry: LedgerEntry;
}) {
  const {t} = useTranslation('stock');
  const {formatDateTime, formatQuantity} = useFormat();
  const getEntryLabel = useEntryLabel();
  const context = useStoreContext();
  const openSource = useOpenSource(entry);
  const employeeName = findEmployeeName(context, entry.employeeId);
  const bundle = entry.bundleId && findProduct(context, entry.bundleId);
  const details = [
    employeeName,
    bundle && t('card.inBundle', {name: bundle.name}),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <ListRow
      icon={ENTRY_ICONS[entry.type]}
      tone={getSignTone(entry.qtyChange)}
      title={getEntryLabel(entry)}
      subtitle={`${formatDateTime(entry.recordedAt ?? entry.at)}\n${details}`.trim()}
      trailing={
        <>
          <QtyChange value={entry.qtyChange} />
          <AppText variant="captionStrong" tone="muted" isTabular>
            {t('card.balance', {qty: formatQuantity(entry.balanceAfter)})}
          </AppText>
        </>
      }
      onPress={openSource}
    />
  );
});
