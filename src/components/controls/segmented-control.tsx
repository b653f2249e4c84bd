import {View} from 'react-native';
import {joinClassNames} from '../../utils/class-names';
import {AppText} from '../base/app-text';
import {Icon} from '../base/icon';
import {Touchable} from '../base/touchable';
import type {OptionValue, SingleChoiceProps} from './option';

interface SegmentedControlProps<
  Value extends OptionValue,
> extends SingleChoiceProps<Value> {
  accessibilityLabel?: string;
  className?: string;
}

/** One choice among two to four short options. */
export function SegmentedControl<Value extends OptionValue>({
  options,
  value,
  onChange,
  accessibilityLabel,
  className,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className={joinClassNames(
        'flex-row rounded-card border border-hairline bg-surface p-[3px]',
        className,
      )}>
      {options.map(option => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'onFill' : 'muted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={joinClassNames(
              'min-h-11 flex-1 flex-row items-center justify-center gap-1.5 rounded-field px-1.5 py-1',
              isSelected && 'bg-brand-fill',
            )}>
            {option.icon && <Icon name={option.icon} size={17} tone={tone} />}
            <AppText
              variant="bodyStrong"
              tone={tone}
              className="shrink text-center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
