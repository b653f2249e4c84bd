import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {useZodForm} from '../../hooks/use-zod-form';
import {noteSchema} from '../../models/common.model';
import {AppText} from '../base/app-text';
import type {IconName} from '../base/icon';
import type {Tone} from '../base/tone';
import {HardwareScannerInput} from '../inputs/hardware-scanner-input';
import {TextField} from './fields';
import {FormSheet} from './form-sheet';

const reasonSchema = z.object({reason: noteSchema.min(1)});

interface ReasonSheetProps extends PropsWithChildren {
  title: string;
  message?: string;
  icon: IconName;
  tone: Tone;
  submitLabel: string;
  /** Common reasons, offered as chips. */
  suggestions: readonly string[];
  onSubmit(reason: string): Promise<void>;
  onClose(): void;
}

/** Asks why before an action that cannot be undone. Only a tap submits it, never Enter. */
export function ReasonSheet({
  message,
  suggestions,
  onSubmit,
  children,
  ...sheetProps
}: ReasonSheetProps) {
  const {t} = useTranslation();
  const form = useZodForm(reasonSchema, {reason: ''});
  return (
    <FormSheet
      form={form}
      submitTone={sheetProps.tone}
      onSubmit={({reason}) => onSubmit(reason)}
      {...sheetProps}>
      <HardwareScannerInput isInModal />
      {!!message && <AppText tone="muted">{message}</AppText>}
      {children}
      <TextField
        control={form.control}
        name="reason"
        label={t('labels.reason')}
        suggestions={suggestions}
      />
    </FormSheet>
  );
}
