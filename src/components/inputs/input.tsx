import {useState} from 'react';
import {View} from 'react-native';
import {joinClassNames} from '../../utils/class-names';
import {AppText} from '../base/app-text';
import {BaseTextInput, type BaseTextInputProps} from '../base/base-text-input';
import {Icon, type IconName} from '../base/icon';
import {
  FieldFrame,
  getFieldBoxClass,
  type FieldFrameProps,
} from './field-frame';

const VARIANT_CLASSES = {
  regular: 'text-[15px]',
  large: 'text-[26px]',
  count: 'text-center text-[15px]',
  code: 'text-center text-[28px] tracking-[12px]',
};

export interface InputProps
  extends
    FieldFrameProps,
    Omit<BaseTextInputProps, 'onChange' | 'onChangeText' | 'onFocusChange'> {
  value: string;
  variant?: keyof typeof VARIANT_CLASSES;
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  isDisabled?: boolean;
  onChange(value: string): void;
}

export function Input({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  accessory,
  className,
  variant = 'regular',
  icon,
  prefix,
  suffix,
  isDisabled,
  onChange,
  ...inputProps
}: InputProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      {...{
        label,
        isLabelHidden,
        isOptional,
        hint,
        error,
        accessory,
        className,
      }}>
      <View
        className={getFieldBoxClass({
          hasError: !!error,
          isFocused,
          isDisabled,
        })}>
        {icon && <Icon name={icon} tone="muted" />}
        {!!prefix && (
          <AppText variant="rowTitle" tone="muted">
            {prefix}
          </AppText>
        )}
        <BaseTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          readOnly={isDisabled}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onChangeText={onChange}
          onFocusChange={setIsFocused}
          className={joinClassNames(
            'py-3',
            VARIANT_CLASSES[variant],
            inputProps.multiline ? 'min-h-20' : 'min-h-12',
          )}
          {...inputProps}
        />
        {!!suffix && (
          <AppText
            variant="rowTitle"
            tone="muted"
            numberOfLines={1}
            className="max-w-[40%]">
            {suffix}
          </AppText>
        )}
      </View>
    </FieldFrame>
  );
}
