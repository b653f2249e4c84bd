import type {
  BluetoothState,
  PrinterConnection,
  PrinterInfo,
  PrinterTransport,
} from '../../src/devices/printer-transport';
import {decodeEscPosChunk, type EscPosCommand} from '../../test/escpos/decoder';
import {getPaperText, renderPaper} from '../../test/escpos/paper';
import {createObservableState} from './observable-state';

export const STAND_IN_PRINTER: PrinterInfo = {
  address: '02:00:00:00:00:58',
  name: 'Thermal-58',
};

export interface PrinterConditions {
  /** A request turns `requestable` and `off` into `ready`. */
  bluetoothState: BluetoothState;
  isPoweredOn: boolean;
  hasPaper: boolean;
  isCoverOpen: boolean;
  /** Many cheap printers never answer a status query. */
  answersStatusQueries: boolean;
}

const STATUS_FIXED_BITS = 0x12;
const OFFLINE_CAUSE_STATUS = 2;
const PAPER_SENSOR_STATUS = 4;

function getStatusByte(
  statusType: number,
  {hasPaper, isCoverOpen}: PrinterConditions,
): number {
  switch (statusType) {
    case OFFLINE_CAUSE_STATUS:
      return (
        STATUS_FIXED_BITS | (isCoverOpen ? 0x04 : 0) | (hasPaper ? 0 : 0x20)
      );
    case PAPER_SENSOR_STATUS:
      return STATUS_FIXED_BITS | (hasPaper ? 0 : 0x6c);
    default:
      return STATUS_FIXED_BITS;
  }
}

/** A Bluetooth receipt printer that executes the ESC/POS bytes it receives. */
export function createPrinterStandIn() {
  const {getState, setState, subscribe} = createObservableState<
    PrinterConditions & {executedCommands: EscPosCommand[]}
  >({
    bluetoothState: 'ready',
    isPoweredOn: true,
    hasPaper: true,
    isCoverOpen: false,
    answersStatusQueries: true,
    executedCommands: [],
  });
  let activeConnection: PrinterConnection | null = null;
  let linesUntilPaperOut = Infinity;
  let bytesUntilDisconnect = Infinity;

  /** Returns the bytes that the printer sends back. */
  function executeCommands(commands: EscPosCommand[]): number[] {
    const replyBytes: number[] = [];
    const executedCommands = [...getState().executedCommands];
    for (const command of commands) {
      const conditions = getState();
      if (command.type === 'status-query') {
        replyBytes.push(getStatusByte(command.statusType, conditions));
      } else if (conditions.hasPaper && !conditions.isCoverOpen) {
        executedCommands.push(command);
        linesUntilPaperOut -= command.type === 'line-feed' ? 1 : 0;
      }
      if (linesUntilPaperOut === 0) {
        linesUntilPaperOut = Infinity;
        setState({hasPaper: false});
      }
    }
    setState({executedCommands});
    return getState().answersStatusQueries ? replyBytes : [];
  }

  function isReachable(): boolean {
    return getState().bluetoothState === 'ready' && getState().isPoweredOn;
  }

  function createConnection(): PrinterConnection {
    let undecodedBytes = new Uint8Array();
    const replyBytes: number[] = [];
    const assertConnected = () => {
      if (activeConnection !== connection) {
        throw new Error('The printer is not connected');
      }
    };
    const connection: PrinterConnection = {
      async write(bytes) {
        assertConnected();
        const receivedBytes = bytes.slice(0, bytesUntilDisconnect);
        bytesUntilDisconnect -= receivedBytes.length;
        const {commands, remainder} = decodeEscPosChunk(
          Uint8Array.from([...undecodedBytes, ...receivedBytes]),
        );
        undecodedBytes = remainder;
        replyBytes.push(...executeCommands(commands));
        if (receivedBytes.length < bytes.length) {
          bytesUntilDisconnect = Infinity;
          activeConnection = null;
        }
        assertConnected();
      },
      async read() {
        assertConnected();
        return Uint8Array.from(replyBytes.splice(0));
      },
      async disconnect() {
        if (activeConnection === connection) {
          activeConnection = null;
        }
      },
    };
    return connection;
  }

  function countCommands(type: EscPosCommand['type']): number {
    return getState().executedCommands.filter(command => command.type === type)
      .length;
  }

  const device: PrinterTransport = {
    requiresSystemPairing: true,
    getBluetoothState: async () => getState().bluetoothState,
    async requestBluetoothAccess() {
      if (['requestable', 'off'].includes(getState().bluetoothState)) {
        setState({bluetoothState: 'ready'});
      }
      return getState().bluetoothState;
    },
    async listPrinters() {
      const {bluetoothState} = getState();
      if (bluetoothState !== 'ready') {
        throw new Error(`Cannot list printers: Bluetooth is ${bluetoothState}`);
      }
      return [STAND_IN_PRINTER];
    },
    async connect(address) {
      if (address !== STAND_IN_PRINTER.address || !isReachable()) {
        throw new Error(`No printer answers at address ${address}`);
      }
      activeConnection = createConnection();
      return activeConnection;
    },
  };

  const controls = {
    getState,
    subscribe,
    setConditions(changes: Partial<PrinterConditions>) {
      setState(changes);
      if (!isReachable()) {
        activeConnection = null;
      }
    },
    runOutOfPaperAfterLines(lineCount: number) {
      linesUntilPaperOut = lineCount;
    },
    /** Drops the link once, after `byteCount` more bytes. */
    disconnectAfterBytes(byteCount: number) {
      bytesUntilDisconnect = byteCount;
    },
    isConnected: () => activeConnection !== null,
    getPaperText: () => getPaperText(renderPaper(getState().executedCommands)),
    getCutCount: () => countCommands('cut'),
    getDrawerKickCount: () => countCommands('drawer-pulse'),
    clearPaper: () => setState({executedCommands: []}),
  };

  return {device, controls};
}
