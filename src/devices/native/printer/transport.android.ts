import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {Platform} from 'react-native';
import Bluetooth from 'react-native-bluetooth-classic';
import type {
  BluetoothState,
  PrinterConnection,
  PrinterTransport,
} from '../../printer-transport';
import {checkPermission, requestPermission} from '../permissions';

/** Before Android 12, Bluetooth is granted at install time. */
const RUNTIME_PERMISSION_API_LEVEL = 31;

const pendingConnects = new Map<string, Promise<unknown>>();

async function resolveState(
  getPermission: typeof checkPermission,
): Promise<BluetoothState> {
  if (!(await Bluetooth.isBluetoothAvailable())) {
    return 'unavailable';
  }
  if (Number(Platform.Version) >= RUNTIME_PERMISSION_API_LEVEL) {
    const permission = await getPermission('bluetooth');
    if (permission !== 'granted') {
      return permission;
    }
  }
  return (await Bluetooth.isBluetoothEnabled()) ? 'ready' : 'off';
}

/** A connect cannot be cancelled, and the library rejects a concurrent one. */
function connectOnce(address: string): Promise<unknown> {
  const pendingConnect =
    pendingConnects.get(address) ??
    // The default connection type delivers input only after a line feed.
    Bluetooth.connectToDevice(address, {connectionType: 'binary'}).finally(() =>
      pendingConnects.delete(address),
    );
  pendingConnects.set(address, pendingConnect);
  return pendingConnect;
}

function createConnection(address: string): PrinterConnection {
  return {
    async write(bytes) {
      await Bluetooth.writeToDevice(address, toBase64(bytes), 'base64');
    },
    async read() {
      const wrappedBase64 = await Bluetooth.readFromDevice(address);
      return fromBase64(wrappedBase64.replace(/\s/g, ''));
    },
    async disconnect() {
      await Bluetooth.disconnectFromDevice(address);
    },
  };
}

export const transport: Omit<PrinterTransport, 'requiresSystemPairing'> = {
  getBluetoothState: () => resolveState(checkPermission),
  async requestBluetoothAccess() {
    const state = await resolveState(requestPermission);
    if (state !== 'off') {
      return state;
    }
    // A declined prompt is reported as a rejection.
    const isEnabled = await Bluetooth.requestBluetoothEnabled().catch(
      () => false,
    );
    return isEnabled ? 'ready' : 'off';
  },
  async listPrinters() {
    // Printers report no dependable device class, so none is filtered out.
    const bondedDevices = await Bluetooth.getBondedDevices();
    return bondedDevices.map(({address, name}) => ({address, name}));
  },
  async connect(address) {
    await connectOnce(address);
    return createConnection(address);
  },
};
