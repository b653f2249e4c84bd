import {
  useWatch,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {DateField, SelectField, TextField} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {usePermission} from '../../../hooks/use-permission';
import {useIsHistoryLoaded} from '../../../hooks/use-session';
import {useStoreSelector} from '../../../hooks/use-store-selector';
import {useToday} from '../../../hooks/use-today';
import {getBookBalance} from '../../../services/cash-book.service';
import {CASH_TOPICS} from '../../../storage/record-groups';
import {useCashBookOptions} from '../use-cash-book-options';

interface CashBookFieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, Values>;
  name: FieldPath<Values>;
  label: string;
}

/** Picks an active book. An owner also sees its balance. */
export function CashBookField<Values extends FieldValues>(
  props: CashBookFieldProps<Values>,
) {
  const {t} = useTranslation('books');
  const {formatMoney} = useFormat();
  const options = useCashBookOptions();
  const cashBookId: string | undefined = useWatch({
    control: props.control,
    name: props.name,
  });
  const isOwner = usePermission('owner');
  const isHistoryLoaded = useIsHistoryLoaded();
  const balance = useStoreSelector(
    context =>
      isOwner && isHistoryLoaded && cashBookId
        ? getBookBalance(context, cashBookId)
        : null,
    CASH_TOPICS,
  );
  return (
    <SelectField
      options={options}
      hint={
        balance === null
          ? undefined
          : t('form.bookBalance', {amount: formatMoney(balance)})
      }
      {...props}
    />
  );
}

interface DayAndNoteFieldsProps<Values extends FieldValues> {
  control: Control<Values, unknown, Values>;
  dayName: FieldPath<Values>;
  noteName: FieldPath<Values>;
}

export function DayAndNoteFields<Values extends FieldValues>({
  control,
  dayName,
  noteName,
}: DayAndNoteFieldsProps<Values>) {
  const {t} = useTranslation();
  const today = useToday();
  return (
    <>
      <DateField
        control={control}
        name={dayName}
        label={t('labels.date')}
        maximumDay={today}
      />
      <TextField
        control={control}
        name={noteName}
        label={t('labels.note')}
        isOptional
      />
    </>
  );
}
