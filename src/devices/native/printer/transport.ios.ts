import BleManager, {type BleState} from 'react-native-ble-manager';
import {sleep} from '../../../utils/timeout';
import type {BluetoothState, PrinterTransport} from '../../printer-transport';
import {checkPermission, requestPermission} from '../permissions';
import {connectBlePrinter} from './ble-connection';

const SCAN_DURATION_MS = 4000;
const STATE_POLL_INTERVAL_MS = 100;
const STATE_POLL_COUNT = 30;

const SETTLED_STATES: Partial<Record<BleState, BluetoothState>> = {
  on: 'ready',
  off: 'off',
  unauthorized: 'blocked',
  unsupported: 'unavailable',
};

// A second start() would replace the central manager and drop its connections.
let managerStart: Promise<void> | undefined;

async function getBluetoothState(): Promise<BluetoothState> {
  // Starting the manager without the permission would show the prompt.
  const permission = await checkPermission('bluetooth');
  if (permission !== 'granted') {
    return permission;
  }
  managerStart ??= BleManager.start({showAlert: false});
  await managerStart;
  // The state is `unknown` for a moment after start().
  for (let pollCount = 0; pollCount < STATE_POLL_COUNT; pollCount += 1) {
    const state = SETTLED_STATES[await BleManager.checkState()];
    if (state) {
      return state;
    }
    await sleep(STATE_POLL_INTERVAL_MS);
  }
  return 'off';
}

export const transport: Omit<PrinterTransport, 'requiresSystemPairing'> = {
  getBluetoothState,
  async requestBluetoothAccess() {
    if ((await checkPermission('bluetooth')) === 'requestable') {
      // The result is ignored: it is `unavailable` whenever Bluetooth is off.
      await requestPermission('bluetooth');
    }
    return getBluetoothState();
  },
  async listPrinters() {
    // Unfiltered, because some printers do not advertise their service.
    await BleManager.scan({});
    await sleep(SCAN_DURATION_MS);
    await BleManager.stopScan();
    const peripherals = await BleManager.getDiscoveredPeripherals();
    return peripherals
      .sort((first, second) => second.rssi - first.rssi)
      .flatMap(peripheral => {
        const name = peripheral.name || peripheral.advertising?.localName;
        return name ? [{address: peripheral.id, name}] : [];
      });
  },
  connect: connectBlePrinter,
};
