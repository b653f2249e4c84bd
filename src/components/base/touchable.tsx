import {
  Pressable,
  View,
  type PressableProps,
  type ViewProps,
} from 'react-native';
import {joinClassNames} from '../../utils/class-names';

export interface TouchableProps
  extends ViewProps, Pick<PressableProps, 'disabled'> {
  onPress?(): unknown;
  onLongPress?(): unknown;
}

/** A button with press feedback, or a plain View when it has no `onPress`. */
export function Touchable({
  onPress,
  onLongPress,
  disabled,
  className,
  ...viewProps
}: TouchableProps) {
  if (!onPress) {
    return <View className={className} {...viewProps} />;
  }
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      className={joinClassNames('active:opacity-60', className)}
      {...viewProps}
    />
  );
}
