import {renderHook} from '@testing-library/react-native';
import {Keyboard} from 'react-native';
import {useIsKeyboardVisible} from './use-is-keyboard-visible';

test.each([
  [0, false],
  [300, true],
])('a reported keyboard of height %i is visible: %s', (height, expected) => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest.spyOn(Keyboard, 'metrics').mockReturnValue({height});

  expect(renderHook(useIsKeyboardVisible).result.current).toBe(expected);
});
