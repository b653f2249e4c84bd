import {useTranslation} from 'react-i18next';
import {
  Banner,
  Card,
  HardwareScannerInput,
  Sheet,
  SummaryRow,
} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useNotice} from '../../../context/notice.context';
import {useStoreContext} from '../../../context/store.context';
import type {SaleState} from '../../../domain/sale-state';
import {useDisclosure} from '../../../hooks/use-disclosure';
import {usePermission} from '../../../hooks/use-permission';
import {settleRefundDue} from '../../../services/payment.service';
import {MethodChoice, useMethodChoice} from './method-choice';

function RefundSheet({state, onClose}: {state: SaleState; onClose(): void}) {
  const {t} = useTranslation('sales');
  const context = useStoreContext();
  const {showSuccess} = useNotice();
  const choice = useMethodChoice({
    preferredId: state.payments.at(-1)?.methodId,
  });

  async function submitRefund() {
    await settleRefundDue(context, state.root, choice.methodId);
    onClose();
    showSuccess(t('refund.done'));
  }

  return (
    <Sheet
      title={t('refund.open')}
      icon="arrow-undo-outline"
      action={{label: t('refund.confirm'), onPress: submitRefund}}
      onClose={onClose}>
      <HardwareScannerInput isInModal />
      <Card padding="small">
        <SummaryRow
          isTotal
          tone="negative"
          label={t('return.handBack')}
          amount={state.refundDue}
        />
      </Card>
      <MethodChoice label={t('refund.method')} choice={choice} />
    </Sheet>
  );
}

/** Explains a refund that is due, and to the owner an over-refund. */
export function RefundBanners({state}: {state: SaleState}) {
  const {t} = useTranslation('sales');
  const {formatMoney} = useFormat();
  const isOwner = usePermission('owner');
  const sheet = useDisclosure();
  return (
    <>
      {state.refundDue > 0 && (
        <Banner
          tone="caution"
          title={t('refund.dueTitle', {amount: formatMoney(state.refundDue)})}
          message={t(
            isOwner ? 'refund.dueMessage' : 'refund.dueCashierMessage',
          )}
          action={
            isOwner
              ? {
                  label: t('refund.open'),
                  icon: 'arrow-undo-outline',
                  onPress: sheet.open,
                }
              : undefined
          }
        />
      )}
      {state.overRefunded > 0 && isOwner && (
        <Banner
          tone="negative"
          title={t('refund.overTitle', {
            amount: formatMoney(state.overRefunded),
          })}
          message={t('refund.overMessage')}
        />
      )}
      {sheet.isOpen && <RefundSheet state={state} onClose={sheet.close} />}
    </>
  );
}
