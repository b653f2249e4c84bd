import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../context/format.context';
import {ONE_UNIT} from '../../domain/arithmetic';
import type {Quantity} from '../../models/common.model';
import {LIMITS} from '../../models/limits';
import {AppText} from '../base/app-text';
import {Touchable} from '../base/touchable';
import {IconButton} from './button';

interface StepperProps {
  /** Names what is counted, for screen readers. */
  label: string;
  value: Quantity;
  min?: Quantity;
  max?: Quantity;
  onChange(value: Quantity): void;
  /** Makes the figure a button, for typing an exact quantity. */
  onPressValue?(): void;
}

/** Changes a quantity by one whole unit. */
export function Stepper({
  label,
  value,
  min = 0,
  max = LIMITS.quantity,
  onChange,
  onPressValue,
}: StepperProps) {
  const {t} = useTranslation();
  const valueText = useFormat().formatQuantity(value);

  function changeValue(change: Quantity) {
    onChange(Math.min(max, Math.max(min, value + change)));
  }

  return (
    <View className="flex-row items-center self-start rounded-field bg-brand-wash">
      <IconButton
        icon="remove"
        tone="brand"
        label={t('stepper.decrease', {label})}
        isDisabled={value <= min}
        onPress={() => changeValue(-ONE_UNIT)}
      />
      <Touchable
        aria-label={
          onPressValue && t('stepper.edit', {label, value: valueText})
        }
        onPress={onPressValue}
        className="min-h-11 min-w-11 items-center justify-center">
        <AppText variant="heading" isTabular>
          {valueText}
        </AppText>
      </Touchable>
      <IconButton
        icon="add"
        tone="brand"
        label={t('stepper.increase', {label})}
        isDisabled={value >= max}
        onPress={() => changeValue(ONE_UNIT)}
      />
    </View>
  );
}
