import {View} from 'react-native';
import type {Money} from '../../models/common.model';
import {SHADOWS} from '../../utils/theme';
import {AppText} from '../base/app-text';
import {Icon} from '../base/icon';
import {Touchable} from '../base/touchable';
import {Amount} from '../display/amount';
import {Button, type ButtonProps} from './button';

interface FloatingBarProps {
  label: string;
  amount: Money;
  action: ButtonProps;
  /** Makes the total a button, for opening its details. */
  onPress?(): void;
}

/** A running total and its action. Pass it as the `floating` prop of a Screen. */
export function FloatingBar({
  label,
  amount,
  action,
  onPress,
}: FloatingBarProps) {
  return (
    <View className="absolute bottom-3 w-full max-w-content self-center px-3">
      <View
        style={SHADOWS.floating}
        className="flex-row items-center gap-2 rounded-bar border border-hairline bg-surface py-2.5 pl-5 pr-3">
        <Touchable onPress={onPress} className="min-h-11 flex-1 justify-center">
          <View className="flex-row items-center gap-1">
            <AppText
              variant="label"
              tone={onPress ? 'brand' : 'muted'}
              numberOfLines={1}
              className="shrink">
              {label}
            </AppText>
            {onPress && <Icon name="chevron-up" size={14} tone="brand" />}
          </View>
          <Amount value={amount} variant="stat" />
        </Touchable>
        <Button className="min-w-28" {...action} />
      </View>
    </View>
  );
}
