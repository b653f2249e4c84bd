import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {createConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

test('turns off the reachability requests', () => {
  createConnectivity();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test('reports only changes, and treats an unknown state as online', () => {
  const listener = jest.fn();
  createConnectivity().subscribeToNetwork(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  [null, true, false, false, true].forEach(isConnected =>
    emitState({isConnected}),
  );
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('an inactive app has not left the foreground', () => {
  const listener = jest.fn();
  createConnectivity().subscribeToForeground(listener);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'background', 'active'].forEach(state => emitAppState(state));
  expect(listener.mock.calls).toEqual([[false], [true]]);
});
