import {useTranslation} from 'react-i18next';
import type {IconName} from '../../components';
import type {StockEntryType} from '../../domain/stock-entry';
import type {AdjustmentReason} from '../../models/stock.model';

export const ENTRY_ICONS: Record<StockEntryType, IconName> = {
  opening: 'flag-outline',
  adjust: 'options-outline',
  count: 'clipboard-outline',
  purchase: 'bag-add-outline',
  transfer_in: 'enter-outline',
  transfer_out: 'exit-outline',
  sale: 'cart-outline',
  void: 'close-circle-outline',
  return: 'arrow-undo-outline',
};

interface LabelledEntry {
  type: StockEntryType;
  reason?: AdjustmentReason;
  imported?: boolean;
  damaged?: boolean;
  cancelled?: boolean;
}

/** Returns a function that names a ledger entry or a movement, such as "Adjustment · Damaged". */
export function useEntryLabel() {
  const {t} = useTranslation('stock');
  return ({
    type,
    reason,
    imported,
    damaged,
    cancelled,
  }: LabelledEntry): string =>
    [
      imported ? t('types.import') : t(`types.${type}`),
      reason && t(`reasons.${reason}`),
      damaged && t('reasons.damaged'),
      cancelled && t('card.cancelled'),
    ]
      .filter(Boolean)
      .join(' · ');
}
