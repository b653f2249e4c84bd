import type {IconName} from '../base/icon';

export type OptionValue = string | number | null;

export interface Option<Value extends OptionValue = string> {
  value: Value;
  label: string;
  /** Shown in an OptionSheet only. */
  description?: string;
  icon?: IconName;
}

export interface SingleChoiceProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}
