import {useTranslation} from 'react-i18next';
import {Banner, ReasonSheet} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useNotice} from '../../../context/notice.context';
import {useStoreContext} from '../../../context/store.context';
import {getPosition} from '../../../domain/position';
import type {PurchaseState} from '../../../domain/purchase-state';
import {cancelPurchase} from '../../../services/purchase.service';

interface CancelPurchaseSheetProps {
  state: PurchaseState;
  onClose(): void;
}

export function CancelPurchaseSheet({
  state: {purchase, paid},
  onClose,
}: CancelPurchaseSheetProps) {
  const {t} = useTranslation(['purchases', 'common']);
  const {formatMoney} = useFormat();
  const {showSuccess} = useNotice();
  const context = useStoreContext();
  const effects = [
    t('cancel.effect'),
    paid > 0 && t('cancel.cashEffect', {amount: formatMoney(paid)}),
  ];

  async function saveCancellation(reason: string) {
    await cancelPurchase(context, getPosition(purchase), reason);
    showSuccess(t('cancel.saved'));
    onClose();
  }

  return (
    <ReasonSheet
      title={t('cancel.title')}
      icon="close-circle-outline"
      tone="negative"
      submitLabel={t('common:actions.confirm')}
      suggestions={[t('cancel.mistyped'), t('cancel.duplicate')]}
      onSubmit={saveCancellation}
      onClose={onClose}>
      <Banner tone="caution" message={effects.filter(Boolean).join(' ')} />
    </ReasonSheet>
  );
}
