import {render, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';

jest.mock('../../src/devices/native/environment', () => ({
  environment: {FIREBASE_API_KEY: 'key', FIREBASE_APP_ID: 'app'},
}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

test('index.js registers an app that names each missing setting', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [appName, getRoot] = registerComponent.mock.lastCall;
  const Root = getRoot();

  render(<Root />);

  expect(appName).toBe('Lacinota');
  expect(await screen.findByText(/FIREBASE_PROJECT_ID/)).toBeOnTheScreen();
  expect(screen.getByText(/SENTRY_DSN/)).toBeOnTheScreen();
});
