import {useTranslation} from 'react-i18next';
import {FormSheet, Grid, MoneyField} from '../../../components';
import {useStoreMutation} from '../../../hooks/use-store-mutation';
import {useZodForm} from '../../../hooks/use-zod-form';
import {transferBetweenBooks} from '../../../services/cash-entry.service';
import {useCashBookOptions} from '../use-cash-book-options';
import {transferFormSchema, useEntryDefaults} from '../entry-forms';
import {MOVEMENT_STYLES} from '../movement-styles';
import {CashBookField, DayAndNoteFields} from './entry-fields';

interface TransferSheetProps {
  /** The source book. */
  cashBookId?: string;
  onClose(): void;
}

export function TransferSheet({cashBookId, onClose}: TransferSheetProps) {
  const {t} = useTranslation(['books', 'common']);
  const defaults = useEntryDefaults(cashBookId);
  const targetBook = useCashBookOptions().find(
    ({value}) => value !== defaults.cashBookId,
  );
  const form = useZodForm(transferFormSchema, {
    ...defaults,
    targetBookId: targetBook?.value,
  });
  const {control} = form;
  const transfer = useStoreMutation(transferBetweenBooks, {onSuccess: onClose});
  return (
    <FormSheet
      icon={MOVEMENT_STYLES.transfer.icon}
      title={t('types.transfer')}
      subtitle={t('transfer.hint')}
      form={form}
      onSubmit={transfer.mutateAsync}
      onClose={onClose}>
      <Grid>
        <CashBookField
          control={control}
          name="cashBookId"
          label={t('transfer.source')}
        />
        <CashBookField
          control={control}
          name="targetBookId"
          label={t('transfer.target')}
        />
      </Grid>
      <MoneyField
        control={control}
        name="amount"
        variant="large"
        label={t('common:labels.amount')}
      />
      <DayAndNoteFields control={control} dayName="day" noteName="note" />
    </FormSheet>
  );
}
