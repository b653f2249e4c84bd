import {request} from 'react-native-permissions';
import {createNativeDevices} from './native-devices';

function mockForbiddenImport() {
  throw new Error('This library must not be evaluated at start-up');
}

jest.mock('@react-native-community/datetimepicker', () =>
  mockForbiddenImport(),
);
jest.mock('@react-native-documents/picker', () => mockForbiddenImport());
jest.mock('react-native-ble-manager', () => mockForbiddenImport());
jest.mock('react-native-bluetooth-classic', () => mockForbiddenImport());
jest.mock('react-native-file-access', () => mockForbiddenImport());
jest.mock('react-native-share', () => mockForbiddenImport());
jest.mock('react-native-view-shot', () => mockForbiddenImport());
jest.mock('react-native-vision-camera', () => mockForbiddenImport());
jest.mock('@sentry/react-native', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

test('start-up evaluates no camera, Bluetooth, share or picker library', () => {
  expect(() => createNativeDevices()).not.toThrow();
});

test.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'unavailable'],
])('a camera request that is %s gives %s', async (status, expected) => {
  request.mockResolvedValue(status);
  expect(await createNativeDevices().camera.requestPermission()).toBe(expected);
});
