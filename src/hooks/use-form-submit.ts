import {useState} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {useAsyncAction} from './use-async-action';

/** Validates `form`, runs `onSubmit` once and keeps the error that it throws. */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onSubmit: (values: Output) => unknown,
) {
  const [error, setError] = useState<unknown>();
  const {run, isBusy} = useAsyncAction(
    async (values: Output) => onSubmit(values),
    setError,
  );

  function submit() {
    setError(undefined);
    form
      .handleSubmit(values => run(values))()
      .catch(setError);
  }

  return {submit, isBusy, error};
}
