import 'react-native-get-random-values';
import './src/polyfills';

import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {environment} from './src/devices/native/environment';
import {createNativeDevices} from './src/devices/native/native-devices';
import {parseAppSettings} from './src/models/app-settings.model';

const settingsResult = parseAppSettings(environment);
const devices = createNativeDevices(settingsResult.settings?.sentryDsn);

function Root() {
  return <App devices={devices} settings={settingsResult} />;
}

AppRegistry.registerComponent(appName, () => Root);
