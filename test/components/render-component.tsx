import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {createMemoryDevices} from '../../dev/stand-ins/memory-devices';
import {NoticeHost} from '../../src/components';
import {DevicesProvider} from '../../src/context/devices.context';
import {NoticeProvider} from '../../src/context/notice.context';
import {ThemeProvider} from '../../src/context/theme.context';
import '../native/native-styles';

const PHONE_METRICS = {
  frame: {x: 0, y: 0, width: 360, height: 740},
  insets: {top: 24, right: 0, bottom: 16, left: 0},
};

/** Renders `element` in the providers that the kit needs, and returns the device controls. */
export function renderComponent(element, {mode = 'light'} = {}) {
  const {devices, controls} = createMemoryDevices();
  render(element, {
    wrapper: ({children}) => (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={PHONE_METRICS}>
          <DevicesProvider value={devices}>
            <ThemeProvider mode={mode}>
              <NoticeProvider>
                <NoticeHost>{children}</NoticeHost>
              </NoticeProvider>
            </ThemeProvider>
          </DevicesProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    ),
  });
  return controls;
}

export function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole('button', {name})));
}

export function enterText(label, text) {
  return act(async () =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

export function pressAndroidBack() {
  return act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
}
