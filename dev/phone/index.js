import 'react-native-get-random-values';
import '../../src/polyfills';

import {EMULATOR_HOST} from '@env';
import {AppRegistry} from 'react-native';
import {name as appName} from '../../app.json';
import {App} from '../../src/App';
import {createNativeDevices} from '../../src/devices/native/native-devices';
import {getEmulatorAppSettings} from '../../test/emulator/config';

const settingsResult = {
  success: true,
  settings: getEmulatorAppSettings(EMULATOR_HOST),
};
const devices = createNativeDevices();

function Root() {
  return <App devices={devices} settings={settingsResult} />;
}

AppRegistry.registerComponent(appName, () => Root);
