import {useTranslation} from 'react-i18next';
import {Amount, AppText, Badge, ListRow, type Tone} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {getPosition} from '../../../domain/position';
import type {
  PurchaseState,
  PurchaseStatus,
} from '../../../domain/purchase-state';
import {useAppNavigation} from '../../../hooks/use-app-navigation';

const STATUS_TONES: Record<PurchaseStatus, Tone> = {
  paid: 'positive',
  partial: 'caution',
  unpaid: 'negative',
  cancelled: 'neutral',
};
const PREVIEW_LINE_COUNT = 4;

export function PurchaseStatusBadge({status}: {status: PurchaseStatus}) {
  const {t} = useTranslation('purchases');
  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}

interface PurchaseRowProps {
  state: PurchaseState;
  /** For the list of one supplier. */
  isSupplierHidden?: boolean;
}

export function PurchaseRow({
  state: {purchase, status, owed},
  isSupplierHidden,
}: PurchaseRowProps) {
  const {t} = useTranslation(['purchases', 'products']);
  const {formatDay, formatMoney} = useFormat();
  const navigation = useAppNavigation();
  const date = formatDay(purchase.day);
  const productCount = t('products:list.count', {count: purchase.lines.length});
  return (
    <ListRow
      title={
        isSupplierHidden ? date : (purchase.supplierName ?? t('noSupplier'))
      }
      subtitle={isSupplierHidden ? productCount : `${date} · ${productCount}`}
      trailing={
        <>
          <Amount
            value={purchase.total}
            tone={status === 'cancelled' ? 'muted' : 'neutral'}
            className={status === 'cancelled' ? 'line-through' : undefined}
          />
          <PurchaseStatusBadge status={status} />
          {status === 'partial' && (
            <AppText variant="caption" tone="muted">
              {t('list.owed', {amount: formatMoney(owed)})}
            </AppText>
          )}
        </>
      }
      onPress={() =>
        navigation.push('PurchaseDetail', {purchase: getPosition(purchase)})
      }>
      <AppText
        variant="caption"
        tone="muted"
        numberOfLines={1}
        className="flex-1">
        {purchase.lines
          .slice(0, PREVIEW_LINE_COUNT)
          .map(line => line.name)
          .join(', ')}
      </AppText>
    </ListRow>
  );
}
