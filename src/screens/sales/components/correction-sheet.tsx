import {useTranslation} from 'react-i18next';
import {
  AppText,
  Banner,
  HardwareScannerInput,
  Sheet,
} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useNotice} from '../../../context/notice.context';
import {useStoreContext} from '../../../context/store.context';
import type {MoneyMovement} from '../../../domain/sale-state';
import type {Position} from '../../../models/common.model';
import {correctPayment} from '../../../services/payment.service';
import {MethodChoice, useMethodChoice} from './method-choice';

interface CorrectionSheetProps {
  sale: Position;
  payment: MoneyMovement;
  onClose(): void;
}

export function CorrectionSheet({
  sale,
  payment,
  onClose,
}: CorrectionSheetProps) {
  const {t} = useTranslation(['sales', 'common']);
  const context = useStoreContext();
  const {formatMoney} = useFormat();
  const {showSuccess} = useNotice();
  const choice = useMethodChoice({excludedId: payment.methodId});
  const hasOtherMethod = choice.methods.length > 0;

  async function submitCorrection() {
    await correctPayment(context, sale, payment.id, choice.methodId);
    onClose();
    showSuccess(t('correction.done'));
  }

  return (
    <Sheet
      title={t('correction.title')}
      icon="swap-horizontal"
      action={{
        label: t('common:actions.save'),
        isDisabled: !hasOtherMethod,
        onPress: submitCorrection,
      }}
      onClose={onClose}>
      <HardwareScannerInput isInModal />
      <AppText tone="muted">
        {t('correction.message', {
          amount: formatMoney(payment.amount),
          method: payment.methodName,
        })}
      </AppText>
      {hasOtherMethod ? (
        <MethodChoice label={t('correction.method')} choice={choice} />
      ) : (
        <Banner message={t('correction.noOtherMethod')} />
      )}
    </Sheet>
  );
}
