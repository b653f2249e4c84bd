import {useTranslation} from 'react-i18next';
import {Badge, type BadgeProps, type Tone} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useStoreContext} from '../../../context/store.context';
import {isOverdue} from '../../../domain/debt';
import {hasPermission} from '../../../domain/permissions';
import type {SaleState} from '../../../domain/sale-state';
import {
  getDisplayStatus,
  type DisplayStatus,
} from '../../../domain/sale-timeline';
import {getToday} from '../../../services/store-context';

export const STATUS_TONES: Record<DisplayStatus, Tone> = {
  paid: 'positive',
  partial: 'caution',
  unpaid: 'negative',
  void: 'neutral',
  writtenOff: 'neutral',
  returned: 'neutral',
};

export function StatusBadge({state}: {state: SaleState}) {
  const {t} = useTranslation('sales');
  const status = getDisplayStatus(state);
  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}

/** What a list says about a sale beyond its status. */
export function useSaleFlags(
  state: SaleState,
  isUnsent?: boolean,
): BadgeProps[] {
  const {t} = useTranslation('sales');
  const {formatMoney} = useFormat();
  const context = useStoreContext();
  const flags: BadgeProps[] = [];
  if (state.owed > 0 && state.owed !== state.root.total) {
    flags.push({
      label: t('flags.owed', {amount: formatMoney(state.owed)}),
      tone: 'caution',
    });
  }
  if (state.owed > 0 && isOverdue(state.root.dueDay, getToday(context))) {
    flags.push({label: t('flags.overdue'), tone: 'negative'});
  }
  if (state.returns.length > 0 && getDisplayStatus(state) !== 'returned') {
    flags.push({label: t('flags.hasReturn'), icon: 'arrow-undo'});
  }
  if (state.refundDue > 0) {
    flags.push({label: t('status.refundDue'), tone: 'caution'});
  }
  if (state.overRefunded > 0 && hasPermission(context.access, 'owner')) {
    flags.push({label: t('status.overRefunded'), tone: 'negative'});
  }
  if (isUnsent) {
    flags.push({
      label: t('flags.unsent'),
      tone: 'brand',
      icon: 'cloud-upload-outline',
    });
  }
  return flags;
}
