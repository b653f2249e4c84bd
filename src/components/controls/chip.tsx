import {useRef, type PropsWithChildren, type Ref} from 'react';
import {
  ScrollView,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from 'react-native';
import {joinClassNames} from '../../utils/class-names';
import {AppText} from '../base/app-text';
import {Icon, type IconName} from '../base/icon';
import {Touchable, type TouchableProps} from '../base/touchable';
import type {OptionValue, SingleChoiceProps} from './option';

// Leaves the gutter and part of the next chip in view.
const REVEAL_MARGIN = 56;

interface ChipProps extends TouchableProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected,
  className,
  ...touchableProps
}: ChipProps) {
  const tone = isSelected ? 'onFill' : 'neutral';
  return (
    <Touchable
      className={joinClassNames('min-h-11 justify-center', className)}
      {...touchableProps}>
      <View
        className={joinClassNames(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-stat border px-3.5 py-1',
          isSelected
            ? 'border-brand-fill bg-brand-fill'
            : 'border-hairline bg-surface',
        )}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <AppText
          variant="control"
          tone={tone}
          numberOfLines={1}
          className="max-w-56">
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} tone={tone} />}
      </View>
    </Touchable>
  );
}

/** Scrolls chips sideways, through the 16-point gutter of its parent. */
export function ChipScroller({
  ref,
  children,
}: PropsWithChildren<{ref?: Ref<ScrollView>}>) {
  return (
    <View className="-mx-4">
      <ScrollView
        ref={ref}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4">
        {children}
      </ScrollView>
    </View>
  );
}

/** One choice among chips. `children` are further chips in the same row. */
export function ChipRow<Value extends OptionValue>({
  options,
  value,
  onChange,
  children,
}: PropsWithChildren<SingleChoiceProps<Value>>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;

  function revealChip({x, width}: LayoutRectangle) {
    const overflow = x + width + REVEAL_MARGIN - windowWidth;
    if (overflow > 0) {
      scrollViewRef.current?.scrollTo({x: overflow, animated: false});
    }
  }

  return (
    <ChipScroller ref={scrollViewRef}>
      <View role="radiogroup" className="flex-row gap-2">
        {options.map(option => (
          <Chip
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onLayout={event =>
              option.value === value && revealChip(event.nativeEvent.layout)
            }
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      {children}
    </ChipScroller>
  );
}
