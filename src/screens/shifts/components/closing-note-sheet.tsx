import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {FormSheet, TextField} from '../../../components';
import {useStoreMutation} from '../../../hooks/use-store-mutation';
import {useZodForm} from '../../../hooks/use-zod-form';
import {noteSchema} from '../../../models/common.model';
import type {ShiftClose} from '../../../models/shift.model';
import {saveClosingNote} from '../../../services/shifts/shift.service';

const schema = z.object({note: noteSchema});

interface ClosingNoteSheetProps {
  closing: ShiftClose;
  onClose(): void;
}

export function ClosingNoteSheet({closing, onClose}: ClosingNoteSheetProps) {
  const {t} = useTranslation('shifts');
  const form = useZodForm(schema, {note: closing.note});
  const saving = useStoreMutation(saveClosingNote, {onSuccess: onClose});
  return (
    <FormSheet
      icon="create-outline"
      title={t('note.title')}
      subtitle={t('note.subtitle')}
      form={form}
      onSubmit={({note}) => saving.mutateAsync(closing.target, note)}
      onClose={onClose}>
      <TextField
        autoFocus
        multiline
        control={form.control}
        name="note"
        label={t('fields.note')}
      />
    </FormSheet>
  );
}
