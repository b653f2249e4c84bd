import {Pressable, Switch, View} from 'react-native';
import {useTheme} from '../../context/theme.context';
import {joinClassNames} from '../../utils/class-names';
import {AppText} from '../base/app-text';
import {Icon} from '../base/icon';
import {Touchable} from '../base/touchable';
import {PlainRow, type RowProps} from '../display/list-row';

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  isDisabled?: boolean;
  onChange(value: boolean): void;
}

/** A switch with no visible text. Screen readers read `label`. */
export function Toggle({
  label,
  value,
  isDisabled,
  onChange,
}: Omit<ToggleProps, 'hint'>) {
  const {colors} = useTheme();
  // react-native-web reads `activeThumbColor` for the on state.
  const thumbColors = {
    thumbColor: colors.onFill,
    activeThumbColor: colors.onFill,
  };
  return (
    <Switch
      aria-label={label}
      value={value}
      disabled={isDisabled}
      onValueChange={onChange}
      trackColor={{false: colors.outline, true: colors.brandFill}}
      ios_backgroundColor={colors.outline}
      {...thumbColors}
    />
  );
}

export type SwitchRowProps = ToggleProps & Pick<RowProps, 'icon' | 'tone'>;

/** A row of a SettingsGroup that toggles when pressed anywhere. */
export function SwitchRow({
  label,
  hint,
  value,
  isDisabled,
  onChange,
  ...rowProps
}: SwitchRowProps) {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className="active:opacity-60">
      <PlainRow
        title={label}
        subtitle={hint}
        trailing={
          <Toggle
            label={label}
            value={value}
            isDisabled={isDisabled}
            onChange={onChange}
          />
        }
        {...rowProps}
      />
    </Pressable>
  );
}

export function Checkbox({
  label,
  hint,
  value,
  isDisabled,
  onChange,
}: ToggleProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className={joinClassNames(
        'min-h-11 flex-row items-center gap-3 py-1.5',
        isDisabled && 'opacity-40',
      )}>
      <View
        className={joinClassNames(
          'h-6 w-6 items-center justify-center rounded-[7px]',
          value ? 'bg-brand-fill' : 'border-2 border-outline bg-surface',
        )}>
        {value && <Icon name="checkmark" size={18} tone="onFill" />}
      </View>
      <View className="flex-1">
        <AppText variant="input">{label}</AppText>
        {!!hint && (
          <AppText variant="caption" tone="muted">
            {hint}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
