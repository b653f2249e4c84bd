import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {
  Banner,
  DateField,
  FormSheet,
  MoneyField,
  TextField,
} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useNotice} from '../../../context/notice.context';
import {useStoreContext} from '../../../context/store.context';
import {exceedsCreditLimit} from '../../../domain/debt';
import {useZodForm} from '../../../hooks/use-zod-form';
import {
  daySchema,
  noteSchema,
  positiveMoneySchema,
} from '../../../models/common.model';
import type {Customer} from '../../../models/contact.model';
import {getCustomerDebt} from '../../../services/customer.service';
import {addOpeningDebt} from '../../../services/debt.service';

const formSchema = z.object({
  amount: positiveMoneySchema,
  dueDay: daySchema.nullable(),
  note: noteSchema,
});

export function OpeningDebtSheet({
  customer,
  onClose,
}: {
  customer: Customer;
  onClose(): void;
}) {
  const {t} = useTranslation(['customers', 'common', 'sales', 'receipts']);
  const context = useStoreContext();
  const {formatMoney} = useFormat();
  const {showSuccess} = useNotice();
  const form = useZodForm(formSchema, {dueDay: null, note: ''});
  const {control} = form;
  const debtAfter =
    getCustomerDebt(context, customer.id) +
    (useWatch({control, name: 'amount'}) || 0);

  async function submitDebt({
    amount,
    dueDay,
    note,
  }: z.infer<typeof formSchema>) {
    await addOpeningDebt(context, {
      customerId: customer.id,
      amount,
      note,
      dueDay: dueDay ?? undefined,
    });
    onClose();
    showSuccess(t('openingDebt.done'));
  }

  return (
    <FormSheet
      title={t('openingDebt.title')}
      subtitle={customer.name}
      icon="book-outline"
      form={form}
      onSubmit={submitDebt}
      onClose={onClose}>
      <MoneyField
        control={control}
        name="amount"
        label={t('common:labels.amount')}
        hint={t('sales:detail.openingDebtHint')}
        autoFocus
      />
      {exceedsCreditLimit(debtAfter, customer.creditLimit) && (
        <Banner
          tone="caution"
          message={t('openingDebt.overLimit', {
            amount: formatMoney(debtAfter),
            limit: formatMoney(customer.creditLimit ?? 0),
          })}
        />
      )}
      <DateField
        control={control}
        name="dueDay"
        label={t('receipts:paper.dueDate')}
        isOptional
      />
      <TextField
        control={control}
        name="note"
        label={t('common:labels.note')}
        isOptional
      />
    </FormSheet>
  );
}
