import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {Button, FormSheet, MoneyField, TextField} from '../../../components';
import {useStoreContext} from '../../../context/store.context';
import {useIsHistoryLoaded} from '../../../hooks/use-session';
import {useZodForm} from '../../../hooks/use-zod-form';
import type {CashBook} from '../../../models/cash-book.model';
import {nameSchema, signedMoneySchema} from '../../../models/common.model';
import {
  archiveCashBook,
  getOpeningBalance,
  listCashBooks,
  saveCashBook,
} from '../../../services/cash-book.service';
import {pickChangedFields} from '../../../utils/changed-fields';

function createBookSchema(takenNames: readonly string[]) {
  return z.object({
    name: nameSchema.refine(
      name =>
        !takenNames.some(taken => taken.toLowerCase() === name.toLowerCase()),
      'cashBookNameTaken',
    ),
    openingBalance: signedMoneySchema
      .nullable()
      .transform(amount => amount ?? 0),
  });
}

interface CashBookSheetProps {
  /** Absent for a new book. */
  book?: CashBook;
  onClose(): void;
}

export function CashBookSheet({book, onClose}: CashBookSheetProps) {
  const {t} = useTranslation(['books', 'common']);
  const context = useStoreContext();
  const isHistoryLoaded = useIsHistoryLoaded();
  const [initialValues] = useState(() => ({
    name: book?.name ?? '',
    openingBalance: book ? getOpeningBalance(context, book.id) : 0,
  }));
  const takenNames = listCashBooks(context)
    .map(({name}) => name)
    .filter(name => name !== book?.name);
  const form = useZodForm(createBookSchema(takenNames), {
    ...initialValues,
    openingBalance: initialValues.openingBalance || null,
  });
  const {control} = form;

  async function saveBook(values: typeof initialValues) {
    await saveCashBook(
      context,
      pickChangedFields(initialValues, values),
      book?.id,
    );
    onClose();
  }

  async function toggleArchived({id, archived}: CashBook) {
    await (archived
      ? saveCashBook(context, {archived: false}, id)
      : archiveCashBook(context, id));
    onClose();
  }

  return (
    <FormSheet
      icon="wallet-outline"
      title={t(book ? 'book.edit' : 'book.add')}
      form={form}
      onSubmit={saveBook}
      onClose={onClose}>
      <TextField
        control={control}
        name="name"
        label={t('common:labels.name')}
      />
      <MoneyField
        control={control}
        name="openingBalance"
        label={t('openingBalance')}
        hint={t('book.openingHint')}
        allowNegative
        isOptional
      />
      {book && isHistoryLoaded && (
        <Button
          variant="outlined"
          size="small"
          icon="archive-outline"
          label={t(
            book.archived ? 'common:actions.restore' : 'common:actions.archive',
          )}
          onPress={() => toggleArchived(book)}
        />
      )}
    </FormSheet>
  );
}
