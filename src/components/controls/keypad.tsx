import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useFormat} from '../../context/format.context';
import {CURRENCY_FORMATS} from '../../domain/currency';
import type {Money} from '../../models/common.model';
import {LIMITS} from '../../models/limits';
import {AppText} from '../base/app-text';
import {Icon} from '../base/icon';
import {Touchable} from '../base/touchable';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

/** Below this window height, keys shrink so that the payment screen fits. */
const COMPACT_WINDOW_HEIGHT = 700;

const KEY_CLASS =
  'grow items-center justify-center rounded-field border border-hairline bg-surface';

interface KeypadProps {
  /** The digits of the bottom-left key, such as `000`. */
  extraDigits?: string;
  onDigits(digits: string): void;
  onBackspace(): void;
  /** Called for a long press on backspace. */
  onClear?(): void;
}

export function Keypad({
  extraDigits,
  onDigits,
  onBackspace,
  onClear,
}: KeypadProps) {
  const {t} = useTranslation();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const keyClass = `${KEY_CLASS} ${isCompact ? 'min-h-11' : 'min-h-[52px]'}`;
  const bottomRow = [extraDigits, '0'];

  function renderKey(digits: string | undefined, index: number) {
    return (
      <View key={index} className="flex-1">
        {digits !== undefined && (
          <Touchable onPress={() => onDigits(digits)} className={keyClass}>
            <AppText variant="stat">{digits}</AppText>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <View className={isCompact ? 'w-full gap-1' : 'w-full gap-2'}>
      {DIGIT_ROWS.map(row => (
        <View key={row[0]} className="flex-row gap-2">
          {row.map(renderKey)}
        </View>
      ))}
      <View className="flex-row gap-2">
        {bottomRow.map(renderKey)}
        <View className="flex-1">
          <Touchable
            aria-label={t('keypad.backspace')}
            onPress={onBackspace}
            onLongPress={onClear}
            className={keyClass}>
            <Icon name="backspace-outline" size={26} tone="negative" />
          </Touchable>
        </View>
      </View>
    </View>
  );
}

interface MoneyKeypadProps {
  value: Money;
  onChange(value: Money): void;
}

/** Appends digits to an amount from the right, as a cash register does. */
export function MoneyKeypad({value, onChange}: MoneyKeypadProps) {
  const {decimalCount} = CURRENCY_FORMATS[useFormat().currency];

  function appendDigits(digits: string) {
    const nextValue = Number(`${value}${digits}`);
    if (nextValue <= LIMITS.money) {
      onChange(nextValue);
    }
  }

  return (
    <Keypad
      extraDigits={decimalCount === 0 ? '000' : '00'}
      onDigits={appendDigits}
      onBackspace={() => onChange(Math.trunc(value / 10))}
      onClear={() => onChange(0)}
    />
  );
}
