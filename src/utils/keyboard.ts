import {Keyboard} from 'react-native';

/** Unlike `Keyboard.dismiss`, this keeps a hardware scanner's input focused. */
export function dismissSoftKeyboard() {
  if (Keyboard.isVisible()) {
    Keyboard.dismiss();
  }
}
