import {useState} from 'react';
import {Platform} from 'react-native';
import '../global.css';
import {AppProviders} from './app-providers';
import type {Devices} from './devices/devices';
import type {AppSettings, AppSettingsResult} from './models/app-settings.model';
import {RuntimeRoot} from './navigation/runtime-root';
import {MissingSettingsScreen} from './screens/startup/missing-settings.screen';
import {createAppRuntime} from './services/session/app-runtime';
import {createFirebaseBackend} from './sync/firebase/firebase-backend';

interface AppProps {
  devices: Devices;
  settings: AppSettingsResult;
}

function getDeviceName(): string | undefined {
  if (Platform.OS === 'ios') {
    return Platform.isPad ? 'iPad' : 'iPhone';
  }
  return Platform.OS === 'android' ? Platform.constants.Model : undefined;
}

function ConfiguredApp({
  devices,
  settings,
}: {
  devices: Devices;
  settings: AppSettings;
}) {
  const [runtime] = useState(() =>
    createAppRuntime({
      devices,
      deviceName: getDeviceName(),
      backend: createFirebaseBackend(settings, devices.authStorage),
    }),
  );
  return <RuntimeRoot runtime={runtime} />;
}

export function App({devices, settings}: AppProps) {
  return (
    <AppProviders devices={devices}>
      {settings.success ? (
        <ConfiguredApp devices={devices} settings={settings.settings} />
      ) : (
        <MissingSettingsScreen problems={settings.problems} />
      )}
    </AppProviders>
  );
}
