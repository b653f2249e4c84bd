import {useFormState, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useDiscardGuard} from '../../hooks/use-discard-guard';
import {useFormSubmit} from '../../hooks/use-form-submit';
import {Button} from '../controls/button';
import {ErrorBanner} from '../feedback/banner';
import {ScrollScreen, type ScrollScreenProps} from '../layout/screen';
import type {FormProps} from './form-props';

/** A pushed form with a pinned submit button. It asks before losing input. */
export function FormScreen<Input extends FieldValues, Output>({
  form,
  submitLabel,
  submitTone,
  footer,
  onSubmit,
  ...screenProps
}: FormProps<Input, Output> & ScrollScreenProps) {
  const {t} = useTranslation();
  const {isDirty, errors} = useFormState({control: form.control});
  const {runUnguarded} = useDiscardGuard(isDirty);
  const {submit, isBusy, error} = useFormSubmit(form, values =>
    runUnguarded(() => onSubmit(values)),
  );
  // An invalid field may be scrolled out of view.
  const hasFieldErrors = Object.keys(errors).length > 0;
  return (
    <ScrollScreen
      footer={
        <>
          <ErrorBanner error={hasFieldErrors ? 'formInvalid' : error} />
          {footer}
          <Button
            label={submitLabel ?? t('actions.save')}
            tone={submitTone}
            isBusy={isBusy}
            onPress={submit}
          />
        </>
      }
      {...screenProps}
    />
  );
}
