import {useTranslation} from 'react-i18next';
import {FormSheet, MoneyField, SegmentedField} from '../../../components';
import {useStoreMutation} from '../../../hooks/use-store-mutation';
import {useZodForm} from '../../../hooks/use-zod-form';
import {recordCapitalEntry} from '../../../services/cash-entry.service';
import {capitalFormSchema, useEntryDefaults} from '../entry-forms';
import {MOVEMENT_STYLES} from '../movement-styles';
import {CashBookField, DayAndNoteFields} from './entry-fields';

interface CapitalSheetProps {
  cashBookId?: string;
  onClose(): void;
}

/** Records the owner's own money going into or out of a book. */
export function CapitalSheet({cashBookId, onClose}: CapitalSheetProps) {
  const {t} = useTranslation(['books', 'common']);
  const form = useZodForm(capitalFormSchema, {
    ...useEntryDefaults(cashBookId),
    type: 'capital_in',
  });
  const {control} = form;
  const record = useStoreMutation(recordCapitalEntry, {onSuccess: onClose});
  return (
    <FormSheet
      icon={MOVEMENT_STYLES.capital_in.icon}
      title={t('capital.title')}
      subtitle={t('capital.hint')}
      form={form}
      onSubmit={record.mutateAsync}
      onClose={onClose}>
      <SegmentedField
        control={control}
        name="type"
        label={t('capital.direction')}
        isLabelHidden
        options={[
          {value: 'capital_in', label: t('capital.putIn')},
          {value: 'capital_out', label: t('capital.takeOut')},
        ]}
      />
      <MoneyField
        control={control}
        name="amount"
        variant="large"
        label={t('common:labels.amount')}
      />
      <CashBookField
        control={control}
        name="cashBookId"
        label={t('cashBook')}
      />
      <DayAndNoteFields control={control} dayName="day" noteName="note" />
    </FormSheet>
  );
}
