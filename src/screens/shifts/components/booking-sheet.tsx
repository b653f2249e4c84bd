import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {AppText, Button, FormSheet, TextField} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {matchCategory} from '../../../domain/category';
import {getPosition} from '../../../domain/position';
import {findBooking, type ShiftState} from '../../../domain/shift-state';
import {useStoreMutation} from '../../../hooks/use-store-mutation';
import {useZodForm} from '../../../hooks/use-zod-form';
import {idSchema, nameSchema} from '../../../models/common.model';
import type {ShiftCash} from '../../../models/shift.model';
import {
  bookShiftAmount,
  cancelShiftBooking,
} from '../../../services/shifts/shift-booking.service';
import {CashBookField} from '../../books/components/entry-fields';
import {useCategories} from '../../books/use-categories';

const schema = z.object({category: nameSchema, cashBookId: idSchema});

/** A cash movement, or the difference under the shift's own id. */
export type BookingSource = Pick<ShiftCash, 'id' | 'amount' | 'note'>;

interface BookingSheetProps {
  state: ShiftState;
  source: BookingSource;
  onClose(): void;
}

export function BookingSheet({state, source, onClose}: BookingSheetProps) {
  const {t} = useTranslation(['shifts', 'books', 'common']);
  const {formatMoney} = useFormat();
  const shift = getPosition(state.opening);
  const isDifference = source.id === shift.id;
  const type = source.amount > 0 ? 'income' : 'expense';
  const categories = useCategories(type);
  const booking = findBooking(state, source.id);
  const form = useZodForm(schema, {
    category: booking?.category ?? (isDifference ? source.note : ''),
    cashBookId: (booking ?? state.opening).cashBookId,
  });
  const saving = useStoreMutation(bookShiftAmount, {onSuccess: onClose});
  const cancelling = useStoreMutation(cancelShiftBooking, {onSuccess: onClose});
  return (
    <FormSheet
      icon="book-outline"
      title={t(`booking.titles.${type}`)}
      subtitle={`${formatMoney(Math.abs(source.amount))} · ${source.note}`}
      form={form}
      onSubmit={({category, cashBookId}) =>
        saving.mutateAsync(shift, {
          sourceId: source.id,
          category: matchCategory(category, categories),
          cashBookId,
        })
      }
      onClose={onClose}>
      <TextField
        control={form.control}
        name="category"
        label={t('common:labels.category')}
        suggestions={categories}
      />
      <CashBookField
        control={form.control}
        name="cashBookId"
        label={t('books:cashBook')}
      />
      {!isDifference && (
        <AppText variant="caption" tone="muted">
          {t('booking.movementHint')}
        </AppText>
      )}
      {booking && (
        <Button
          variant="tinted"
          tone="negative"
          size="small"
          label={t('booking.cancel')}
          onPress={() => cancelling.mutateAsync(shift, source.id)}
        />
      )}
    </FormSheet>
  );
}
