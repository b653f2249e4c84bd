import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {FormSheet, MoneyField, TextField} from '../../../components';
import {usePermission} from '../../../hooks/use-permission';
import {useStoreMutation} from '../../../hooks/use-store-mutation';
import {useZodForm} from '../../../hooks/use-zod-form';
import {
  noteSchema,
  positiveMoneySchema,
  type Position,
} from '../../../models/common.model';
import {
  recordCashMovement,
  type CashMovementInput,
} from '../../../services/shifts/shift.service';
import {DIRECTION_STYLES} from './movement-row';

const schema = z.object({amount: positiveMoneySchema, note: noteSchema.min(1)});

interface CashMovementSheetProps extends Pick<CashMovementInput, 'direction'> {
  shift: Position;
  onClose(): void;
}

export function CashMovementSheet({
  shift,
  direction,
  onClose,
}: CashMovementSheetProps) {
  const {t} = useTranslation(['shifts', 'common']);
  const canRecordEntries = usePermission('cashEntries');
  const form = useZodForm(schema, {note: ''});
  const movement = useStoreMutation(recordCashMovement, {onSuccess: onClose});
  return (
    <FormSheet
      {...DIRECTION_STYLES[direction]}
      title={t(`movement.${direction}.title`)}
      subtitle={t(`movement.${direction}.subtitle`)}
      form={form}
      onSubmit={values => movement.mutateAsync(shift, {...values, direction})}
      onClose={onClose}>
      <MoneyField
        autoFocus
        control={form.control}
        name="amount"
        variant="large"
        label={t('common:labels.amount')}
        hint={canRecordEntries ? t('movement.entriesHint') : undefined}
      />
      <TextField
        control={form.control}
        name="note"
        label={t('common:labels.reason')}
        suggestions={Object.values(
          t(`movement.${direction}.reasons`, {returnObjects: true}),
        )}
      />
    </FormSheet>
  );
}
