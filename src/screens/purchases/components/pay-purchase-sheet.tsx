import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {FormSheet, MoneyField} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useNotice} from '../../../context/notice.context';
import {useStoreContext} from '../../../context/store.context';
import {getPosition} from '../../../domain/position';
import type {PurchaseState} from '../../../domain/purchase-state';
import {useIsJustMounted} from '../../../hooks/use-is-just-mounted';
import {useZodForm} from '../../../hooks/use-zod-form';
import {idSchema, positiveMoneySchema} from '../../../models/common.model';
import type {BookAmount} from '../../../models/purchase.model';
import {payPurchase} from '../../../services/purchase.service';
import {CashBookField} from '../../books/components/entry-fields';
import {useCashBookOptions} from '../../books/use-cash-book-options';

interface PayPurchaseSheetProps {
  state: PurchaseState;
  onClose(): void;
}

export function PayPurchaseSheet({
  state: {purchase, owed},
  onClose,
}: PayPurchaseSheetProps) {
  const {t} = useTranslation(['purchases', 'common']);
  const {formatMoney} = useFormat();
  const {showSuccess} = useNotice();
  const context = useStoreContext();
  // The second tap of a double tap would land on Pay and settle everything.
  const isJustMounted = useIsJustMounted();
  const bookOptions = useCashBookOptions();
  const form = useZodForm(
    z.object({
      amount: positiveMoneySchema.refine(
        amount => amount <= owed,
        'paidExceedsPurchase',
      ),
      cashBookId: idSchema,
    }),
    {amount: owed, cashBookId: bookOptions[0]?.value},
  );

  async function savePayment(payment: BookAmount) {
    await payPurchase(context, getPosition(purchase), payment);
    showSuccess(t('pay.saved'));
    onClose();
  }

  return (
    <FormSheet
      title={t('pay.title')}
      subtitle={t('list.owed', {amount: formatMoney(owed)})}
      icon="wallet-outline"
      form={form}
      submitLabel={t('pay.submit')}
      submitTone="positive"
      isSubmitDisabled={isJustMounted}
      onSubmit={savePayment}
      onClose={onClose}>
      <MoneyField
        control={form.control}
        name="amount"
        label={t('common:labels.amount')}
        hint={t('pay.hint')}
        variant="large"
      />
      <CashBookField
        control={form.control}
        name="cashBookId"
        label={t('form.cashBook')}
      />
    </FormSheet>
  );
}
