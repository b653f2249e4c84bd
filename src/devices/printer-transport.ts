import type {PermissionState} from './permission';

/** `ready` and `off` both mean that the permission is granted. */
export type BluetoothState =
  'ready' | 'off' | Exclude<PermissionState, 'granted'>;

export interface PrinterInfo {
  /** A MAC address on Android, a peripheral UUID on iOS. */
  address: string;
  name: string;
}

/** `write` and `read` reject once the link has dropped. */
export interface PrinterConnection {
  /** Resolves when the link has accepted `bytes`, not when they are printed. */
  write(bytes: Uint8Array): Promise<void>;
  /** Drains the bytes received since the last call, without waiting for any. */
  read(): Promise<Uint8Array>;
  disconnect(): Promise<void>;
}

export interface PrinterTransport {
  /** True where a printer is listed only after pairing in system settings. */
  readonly requiresSystemPairing: boolean;
  /** Never shows a prompt. */
  getBluetoothState(): Promise<BluetoothState>;
  /** Prompts for the permission and, where possible, to turn Bluetooth on. */
  requestBluetoothAccess(): Promise<BluetoothState>;
  /** Requires the `ready` state. Takes a few seconds where it has to scan. */
  listPrinters(): Promise<PrinterInfo[]>;
  /** Requires the `ready` state. May never settle, so apply a timeout. */
  connect(address: string): Promise<PrinterConnection>;
}
