import {Pressable} from 'react-native';

/** Takes taps outside a panel. Screen readers use the panel's close button. */
export function Backdrop({onPress}: {onPress(): void}) {
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      className="absolute inset-0"
    />
  );
}
