import {Linking, Platform} from 'react-native';
import type {SystemSettings} from '../system-settings';

export const systemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
  openBluetoothSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS')
      : Linking.openSettings(),
};
