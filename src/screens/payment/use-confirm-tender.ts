import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/format.context';
import {useConfirm} from '../../context/notice.context';
import {isChangeImplausible} from '../../domain/cash-amounts';
import type {TenderState} from './use-tender';

/** Returns a check that asks the cashier only when the cash amount looks mistyped. */
export function useConfirmTender() {
  const {t} = useTranslation('till');
  const {currency, formatMoney} = useFormat();
  const confirm = useConfirm();
  return async ({
    amount,
    change,
  }: Pick<TenderState, 'amount' | 'change'>): Promise<boolean> =>
    !isChangeImplausible(change, currency) ||
    confirm({
      title: t('tender.implausibleTitle', {amount: formatMoney(amount)}),
      message: t('tender.implausibleMessage', {change: formatMoney(change)}),
      confirmLabel: t('tender.implausibleConfirm'),
      cancelLabel: t('tender.editAmount'),
    });
}
