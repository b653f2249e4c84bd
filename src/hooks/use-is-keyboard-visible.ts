import {useSyncExternalStore} from 'react';
import {Keyboard} from 'react-native';

function subscribeToKeyboard(onChange: () => void) {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

// For the hardware scanner's input, iOS reports a keyboard with no height, or only a shortcut bar.
const MIN_KEYBOARD_HEIGHT = 100;

function isKeyboardOnScreen(): boolean {
  return (
    Keyboard.isVisible() &&
    (Keyboard.metrics()?.height ?? 0) >= MIN_KEYBOARD_HEIGHT
  );
}

export function useIsKeyboardVisible(): boolean {
  return useSyncExternalStore(subscribeToKeyboard, isKeyboardOnScreen);
}
