import {createContext, useContext} from 'react';
import {
  Pressable,
  View,
  type PressableProps,
  type ViewProps,
} from 'react-native';
import {joinClassNames} from '../../utils/class-names';

/** True inside a swiped row, so that releasing the swipe does not press it. */
export const IgnorePressContext = createContext(false);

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
  const ignoresPress = useContext(IgnorePressContext);
  if (!onPress) {
    return <View className={className} {...viewProps} />;
  }
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={ignoresPress ? undefined : () => onPress()}
      onLongPress={onLongPress}
      className={joinClassNames('active:opacity-60', className)}
      {...viewProps}
    />
  );
}
