import type {Ref} from 'react';
import {TextInput, type TextInputProps, type TextStyle} from 'react-native';
import {useTheme} from '../../context/theme.context';
import {useReportFieldFocus} from '../../hooks/use-field-focus';
import {joinClassNames} from '../../utils/class-names';
import {MAX_FONT_SCALE} from './app-text';

const NO_OUTLINE_STYLE: TextStyle = {outlineStyle: 'solid', outlineWidth: 0};

export interface BaseTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  onFocusChange(isFocused: boolean): void;
}

/** A themed TextInput. Its parent draws the box and the focus indicator. */
export function BaseTextInput({
  onFocusChange,
  onFocus,
  onBlur,
  className,
  ...inputProps
}: BaseTextInputProps) {
  const {colors, scheme} = useTheme();
  const reportFieldFocus = useReportFieldFocus();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.inkMuted}
      cursorColor={colors.brandInk}
      onFocus={event => {
        reportFieldFocus(true);
        onFocusChange(true);
        onFocus?.(event);
      }}
      onBlur={event => {
        reportFieldFocus(false);
        onFocusChange(false);
        onBlur?.(event);
      }}
      className={joinClassNames(
        'min-w-0 flex-1 px-0 font-semibold text-ink',
        className,
      )}
      style={NO_OUTLINE_STYLE}
      {...inputProps}
    />
  );
}
