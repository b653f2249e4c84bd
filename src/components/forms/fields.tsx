import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {View} from 'react-native';
import {useErrorMessage} from '../../hooks/use-error-message';
import type {BasisPoints} from '../../models/common.model';
import type {Option, OptionValue} from '../controls/option';
import {SegmentedControl} from '../controls/segmented-control';
import {Card} from '../display/card';
import {DateInput, type DateInputProps} from '../inputs/date-input';
import {
  FieldError,
  FieldFrame,
  type FieldFrameProps,
} from '../inputs/field-frame';
import {
  MoneyInput,
  PercentInput,
  PhoneInput,
  QuantityInput,
  type MoneyInputProps,
  type QuantityInputProps,
  type ValueInputProps,
} from '../inputs/parsed-input';
import {SelectInput, type SelectInputProps} from '../inputs/select-input';
import {SwitchRow, type SwitchRowProps} from '../inputs/toggle';
import {TrimmedInput, type TrimmedInputProps} from '../inputs/trimmed-input';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type FieldProps<InputProps, Values extends FieldValues, Output> = Binding<
  Values,
  Output
> &
  Omit<InputProps, 'value' | 'onChange' | 'onBlur' | 'error' | 'ref'>;

/** Returns the props that connect an input to one field of a form. */
function useField<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
) {
  const {field, fieldState} = useController(binding);
  const getErrorMessage = useErrorMessage();
  return {
    valueProps: {
      value: (field.value ?? null) as typeof field.value,
      onChange: field.onChange,
    },
    focusProps: {ref: field.ref, onBlur: field.onBlur},
    error:
      fieldState.error && getErrorMessage(fieldState.error.message, 'invalid'),
  };
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<TrimmedInputProps, Values, Output>) {
  const {valueProps, focusProps, error} = useField({control, name});
  return (
    <TrimmedInput
      error={error}
      {...valueProps}
      {...focusProps}
      {...inputProps}
    />
  );
}

export function MoneyField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<MoneyInputProps, Values, Output>) {
  const {valueProps, focusProps, error} = useField({control, name});
  return (
    <MoneyInput error={error} {...valueProps} {...focusProps} {...inputProps} />
  );
}

export function QuantityField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<QuantityInputProps, Values, Output>) {
  const {valueProps, focusProps, error} = useField({control, name});
  return (
    <QuantityInput
      error={error}
      {...valueProps}
      {...focusProps}
      {...inputProps}
    />
  );
}

export function PercentField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<ValueInputProps<BasisPoints>, Values, Output>) {
  const {valueProps, focusProps, error} = useField({control, name});
  return (
    <PercentInput
      error={error}
      {...valueProps}
      {...focusProps}
      {...inputProps}
    />
  );
}

export function PhoneField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<ValueInputProps<string>, Values, Output>) {
  const {valueProps, focusProps, error} = useField({control, name});
  return (
    <PhoneInput error={error} {...valueProps} {...focusProps} {...inputProps} />
  );
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<SelectInputProps<OptionValue>, Values, Output>) {
  const {valueProps, error} = useField({control, name});
  return (
    <SelectInput<OptionValue> error={error} {...valueProps} {...inputProps} />
  );
}

export function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...frameProps
}: FieldProps<
  FieldFrameProps & {options: readonly Option<OptionValue>[]},
  Values,
  Output
>) {
  const {valueProps, error} = useField({control, name});
  return (
    <FieldFrame error={error} {...frameProps}>
      <SegmentedControl<OptionValue>
        accessibilityLabel={frameProps.label}
        options={options}
        className="flex-1"
        {...valueProps}
      />
    </FieldFrame>
  );
}

/** With `isOptional`, the date can be cleared to null. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<DateInputProps, Values, Output>) {
  const {valueProps, error} = useField({control, name});
  const clearDate = () => valueProps.onChange(null);
  return (
    <DateInput
      error={error}
      onClear={inputProps.isOptional ? clearDate : undefined}
      {...valueProps}
      {...inputProps}
    />
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FieldProps<SwitchRowProps, Values, Output>) {
  const {valueProps, error} = useField({control, name});
  return (
    <View className="gap-1.5">
      <Card padding="none">
        <SwitchRow {...valueProps} {...rowProps} />
      </Card>
      <FieldError message={error} />
    </View>
  );
}
