import {useTranslation} from 'react-i18next';
import {ReasonSheet} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useNotice} from '../../../context/notice.context';
import type {Money} from '../../../models/common.model';

interface WriteOffSheetProps {
  amount: Money;
  onWriteOff(reason: string): Promise<void>;
  onClose(): void;
}

export function WriteOffSheet({
  amount,
  onWriteOff,
  onClose,
}: WriteOffSheetProps) {
  const {t} = useTranslation('sales');
  const {formatMoney} = useFormat();
  const {showSuccess} = useNotice();

  async function submitWriteOff(reason: string) {
    await onWriteOff(reason);
    onClose();
    showSuccess(t('writeOff.done'));
  }

  return (
    <ReasonSheet
      title={t('writeOff.title', {amount: formatMoney(amount)})}
      message={t('writeOff.message')}
      icon="remove-circle-outline"
      tone="negative"
      submitLabel={t('writeOff.confirm')}
      suggestions={Object.values(t('writeOff.reasons', {returnObjects: true}))}
      onSubmit={submitWriteOff}
      onClose={onClose}
    />
  );
}
