export interface SystemSettings {
  /** Opens this app's page, where a blocked permission can be granted. */
  openAppSettings(): Promise<void>;
  /** Opens Bluetooth pairing on Android, and this app's page on iOS. */
  openBluetoothSettings(): Promise<void>;
}
