import {useFormState, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useFormSubmit} from '../../hooks/use-form-submit';
import {ErrorBanner} from '../feedback/banner';
import {Sheet, type SheetProps} from '../overlays/sheet';
import type {FormProps} from './form-props';

/** A form in a Sheet. It asks before losing input. */
export function FormSheet<Input extends FieldValues, Output>({
  form,
  submitLabel,
  submitTone,
  isSubmitDisabled,
  footer,
  onSubmit,
  ...sheetProps
}: FormProps<Input, Output> &
  Omit<SheetProps, 'action' | 'isDirty'> & {isSubmitDisabled?: boolean}) {
  const {t} = useTranslation();
  const {isDirty} = useFormState({control: form.control});
  const {submit, isBusy, error} = useFormSubmit(form, onSubmit);
  return (
    <Sheet
      isDirty={isDirty}
      footer={
        <>
          <ErrorBanner error={error} />
          {footer}
        </>
      }
      action={{
        label: submitLabel ?? t('actions.save'),
        tone: submitTone,
        isBusy,
        isDisabled: isSubmitDisabled,
        onPress: submit,
      }}
      {...sheetProps}
    />
  );
}
