import type {Devices} from '../devices/devices';
import type {
  BluetoothState,
  PrinterConnection,
  PrinterInfo,
  PrinterTransport,
} from '../devices/printer-transport';
import {
  CUT_COMMAND,
  encodeDocument,
  DRAWER_KICK_COMMAND,
  type PrinterStatus,
} from '../domain/escpos';
import type {PrintDocument} from '../domain/print-document';
import type {PrinterSettings} from '../models/printer-settings.model';
import {PrinterLink, queryStatus, sendBytes} from './printer-link';
import {getPrinterSettings} from './printer-settings.service';

type PrinterDevices = Pick<
  Devices,
  'printer' | 'storage' | 'crashReporter' | 'connectivity'
>;

export type BluetoothFailure =
  'bluetooth-off' | 'bluetooth-denied' | 'bluetooth-unavailable';

type PrinterFault = Exclude<PrinterStatus, 'ready' | 'unknown'>;

export type PrintFailure =
  'no-printer' | 'disconnected' | BluetoothFailure | PrinterFault;

/** `sent` does not prove printing: many printers report no status. */
export type PrintResult =
  | {status: 'sent'}
  | {status: 'failed'; reason: PrintFailure; canRetry: boolean};

export type PrinterSearchResult =
  | {status: 'found'; printers: PrinterInfo[]}
  | {status: 'failed'; reason: BluetoothFailure};

const BLUETOOTH_FAILURES: Record<
  Exclude<BluetoothState, 'ready'>,
  BluetoothFailure
> = {
  off: 'bluetooth-off',
  requestable: 'bluetooth-denied',
  blocked: 'bluetooth-denied',
  unavailable: 'bluetooth-unavailable',
};

const PERMANENT_FAILURES: PrintFailure[] = [
  'no-printer',
  'bluetooth-denied',
  'bluetooth-unavailable',
];

class PrinterFaultError extends Error {
  override readonly name = 'PrinterFaultError';

  constructor(readonly code: PrinterFault) {
    super(`The printer reported the status "${code}"`);
  }
}

const linksByTransport = new WeakMap<PrinterTransport, PrinterLink>();

function createLink({printer, connectivity}: PrinterDevices): PrinterLink {
  const link = new PrinterLink(printer);
  // Timers stop in the background, so the idle timer would not free the printer.
  connectivity.subscribeToForeground(isForeground => {
    if (!isForeground) {
      link.disconnectIfIdle();
    }
  });
  return link;
}

function getLink(devices: PrinterDevices): PrinterLink {
  const link = linksByTransport.get(devices.printer) ?? createLink(devices);
  linksByTransport.set(devices.printer, link);
  return link;
}

function createFailure(reason: PrintFailure): PrintResult {
  const canRetry = !PERMANENT_FAILURES.includes(reason);
  return {status: 'failed', reason, canRetry};
}

function assertNoFault(status: PrinterStatus): void {
  if (status !== 'ready' && status !== 'unknown') {
    throw new PrinterFaultError(status);
  }
}

async function runPrintJob(
  devices: PrinterDevices,
  sendJob: (
    connection: PrinterConnection,
    settings: PrinterSettings,
  ) => Promise<void>,
): Promise<PrintResult> {
  try {
    const settings = await getPrinterSettings(devices);
    if (!settings.printer) {
      return createFailure('no-printer');
    }
    const bluetoothState = await devices.printer.requestBluetoothAccess();
    if (bluetoothState !== 'ready') {
      return createFailure(BLUETOOTH_FAILURES[bluetoothState]);
    }
    await getLink(devices).runJob(
      settings.printer.address,
      (connection, initialStatus) => {
        assertNoFault(initialStatus);
        return sendJob(connection, settings);
      },
    );
    return {status: 'sent'};
  } catch (error) {
    devices.crashReporter.reportError(error, 'printer');
    return createFailure(
      error instanceof PrinterFaultError ? error.code : 'disconnected',
    );
  }
}

/**
 * Never rejects and never resends. Set `openDrawer` only on the first print of
 * a cash sale; it has no effect unless the `drawerKick` setting is on.
 */
export function printDocument(
  devices: PrinterDevices,
  document: PrintDocument,
  {openDrawer = false} = {},
): Promise<PrintResult> {
  return runPrintJob(devices, async (connection, settings) => {
    if (openDrawer && settings.drawerKick) {
      await sendBytes(connection, DRAWER_KICK_COMMAND);
    }
    await sendBytes(connection, encodeDocument(document, settings.paperWidth));
    // The cut follows this check, so an interrupted job is never cut.
    assertNoFault(await queryStatus(connection));
    if (settings.autoCut) {
      await sendBytes(connection, CUT_COMMAND);
    }
  });
}

export function openCashDrawer(devices: PrinterDevices): Promise<PrintResult> {
  return runPrintJob(devices, connection =>
    sendBytes(connection, DRAWER_KICK_COMMAND),
  );
}

/**
 * Applies the `autoPrint` and `drawerKick` settings to a sale that was just
 * saved. Call it once per sale. Resolves to null if there was nothing to do.
 */
export async function printAfterSale(
  devices: PrinterDevices,
  receipt: PrintDocument,
  {isCashSale}: {isCashSale: boolean},
): Promise<PrintResult | null> {
  if (!(await canPrint(devices))) {
    return null;
  }
  const {autoPrint, drawerKick} = await getPrinterSettings(devices);
  if (autoPrint) {
    return printDocument(devices, receipt, {openDrawer: isCashSale});
  }
  return isCashSale && drawerKick ? openCashDrawer(devices) : null;
}

/** The ruler line wraps if the paper is narrower than the setting. */
export async function printTestPage(
  devices: PrinterDevices,
  {title, message}: {title: string; message: string},
): Promise<PrintResult> {
  const {paperWidth} = await getPrinterSettings(devices);
  return printDocument(devices, {
    blocks: [
      {type: 'text', text: title, align: 'center', emphasis: 'title'},
      {type: 'rule'},
      {type: 'amount', label: `|< ${paperWidth} mm`, amount: '>|'},
      {type: 'rule'},
      {type: 'text', text: message, align: 'center'},
    ],
  });
}

/** False if no printer is paired or Bluetooth is denied. Shows no prompt. */
export async function canPrint(devices: PrinterDevices): Promise<boolean> {
  const {printer} = await getPrinterSettings(devices);
  if (!printer) {
    return false;
  }
  const bluetoothState = await devices.printer.getBluetoothState();
  return bluetoothState === 'ready' || bluetoothState === 'off';
}

/** Prompts for Bluetooth access if needed, then lists the printers. */
export async function findPrinters(
  devices: PrinterDevices,
): Promise<PrinterSearchResult> {
  const bluetoothState = await devices.printer.requestBluetoothAccess();
  return bluetoothState === 'ready'
    ? {status: 'found', printers: await devices.printer.listPrinters()}
    : {status: 'failed', reason: BLUETOOTH_FAILURES[bluetoothState]};
}

export function disconnectPrinter(devices: PrinterDevices): Promise<void> {
  return getLink(devices).disconnect();
}
