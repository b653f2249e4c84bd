import {dismissSoftKeyboard} from '../../utils/keyboard';
import {AppText} from '../base/app-text';
import {Icon, type IconName} from '../base/icon';
import {Touchable} from '../base/touchable';
import {
  FieldFrame,
  getFieldBoxClass,
  type FieldFrameProps,
} from './field-frame';

export interface PickerFrameProps extends FieldFrameProps {
  placeholder?: string;
  isDisabled?: boolean;
}

interface PickerBoxProps extends PickerFrameProps {
  valueText?: string;
  icon?: IconName;
  onPress(): void;
}

/** A field that shows a chosen value and opens a picker when pressed. */
export function PickerBox({
  valueText,
  placeholder = '',
  icon = 'chevron-down',
  isDisabled,
  onPress,
  ...frameProps
}: PickerBoxProps) {
  const text = valueText ?? placeholder;
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${text}`}
        disabled={isDisabled}
        onPress={() => {
          dismissSoftKeyboard();
          onPress();
        }}
        className={getFieldBoxClass({
          hasError: !!frameProps.error,
          isDisabled,
        })}>
        <AppText
          variant="input"
          tone={valueText ? 'neutral' : 'muted'}
          numberOfLines={2}
          className="my-2 flex-1">
          {text}
        </AppText>
        {!isDisabled && <Icon name={icon} size={18} tone="muted" />}
      </Touchable>
    </FieldFrame>
  );
}
