import type {FieldValues, UseFormReturn} from 'react-hook-form';
import type {Tone} from '../base/tone';

export interface FormProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  /** Defaults to "Save". */
  submitLabel?: string;
  submitTone?: Tone;
  /**
   * Saves the valid values, then closes or navigates, before it resolves. An
   * error that it throws is shown above the button, and the input is kept.
   */
  onSubmit(values: Output): unknown;
}
