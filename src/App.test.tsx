import {render, screen} from '@testing-library/react-native';
import {createMemoryDevices} from '../dev/stand-ins/memory-devices';
import '../test/native/render-app';
import {App} from './App';
import {parseAppSettings} from './models/app-settings.model';

test('names each missing setting', async () => {
  const settings = parseAppSettings({FIREBASE_API_KEY: 'key'});

  render(<App devices={createMemoryDevices().devices} settings={settings} />);

  expect(await screen.findByText('FIREBASE_PROJECT_ID')).toBeVisible();
  expect(screen.queryByText('FIREBASE_API_KEY')).toBeNull();
});
