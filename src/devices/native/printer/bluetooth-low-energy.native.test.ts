import BleManager from 'react-native-ble-manager';
import {check, request} from 'react-native-permissions';
import {transport} from './transport.ios';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-ble-manager', () => ({__esModule: true, default: {}}));

const PERIPHERAL_ID = '0a1b2c3d-0000-4000-8000-000000000058';
const GENERIC_CHARACTERISTICS = [
  {service: '18f0', characteristic: '2af0', properties: {Notify: 'Notify'}},
  {service: '18f0', characteristic: '2af1', properties: {Write: 'Write'}},
];

beforeEach(() => {
  jest.useFakeTimers();
  check.mockReset().mockResolvedValue('granted');
  request.mockReset();
  Object.assign(BleManager, {
    start: jest.fn().mockResolvedValue(),
    checkState: jest.fn().mockResolvedValue('on'),
    scan: jest.fn(),
    stopScan: jest.fn(),
    getDiscoveredPeripherals: jest.fn(),
    connect: jest.fn(),
    disconnect: jest.fn().mockResolvedValue(),
    isPeripheralConnected: jest.fn().mockResolvedValue(true),
    retrieveServices: jest
      .fn()
      .mockResolvedValue({characteristics: GENERIC_CHARACTERISTICS}),
    getMaximumWriteValueLengthForWithoutResponse: async () => 182,
    startNotification: jest.fn(),
    onDidUpdateValueForCharacteristic: jest.fn(() => ({remove: jest.fn()})),
    write: jest.fn(),
    writeWithoutResponse: jest.fn(),
  });
});
afterEach(() => jest.useRealTimers());

async function runTimersUntilSettled(promise) {
  const [result] = await Promise.all([promise, jest.runAllTimersAsync()]);
  return result;
}

test('does not start the manager before the permission is granted', async () => {
  check.mockResolvedValue('denied');
  expect(await transport.getBluetoothState()).toBe('requestable');
  expect(BleManager.start).not.toHaveBeenCalled();
});

test('is blocked after the user denies the prompt', async () => {
  check.mockResolvedValueOnce('denied').mockResolvedValue('blocked');
  request.mockResolvedValue('blocked');
  expect(await transport.requestBluetoothAccess()).toBe('blocked');
});

test('is off if the permission is granted while Bluetooth is off', async () => {
  check.mockResolvedValueOnce('denied');
  request.mockResolvedValue('unavailable');
  BleManager.checkState.mockResolvedValue('off');
  expect(await transport.requestBluetoothAccess()).toBe('off');
});

test('waits for the state to become known', async () => {
  BleManager.checkState.mockResolvedValueOnce('unknown');
  expect(await runTimersUntilSettled(transport.getBluetoothState())).toBe(
    'ready',
  );
});

test('lists named peripherals, nearest first', async () => {
  BleManager.getDiscoveredPeripherals.mockResolvedValue([
    {id: 'far', rssi: -80, name: 'MPT-II'},
    {id: 'unnamed', rssi: -30},
    {id: 'near', rssi: -40, advertising: {localName: 'RPP02N'}},
  ]);
  expect(await runTimersUntilSettled(transport.listPrinters())).toEqual([
    {address: 'near', name: 'RPP02N'},
    {address: 'far', name: 'MPT-II'},
  ]);
});

test('writes with response in packets of at most 100 bytes', async () => {
  const connection = await transport.connect(PERIPHERAL_ID);
  await connection.write(Uint8Array.of(0x1b, 0xfa));
  expect(BleManager.write.mock.calls).toEqual([
    [PERIPHERAL_ID, '18f0', '2af1', [0x1b, 0xfa], 100],
  ]);
});

test('writes without response if the printer offers nothing else', async () => {
  BleManager.retrieveServices.mockResolvedValue({
    characteristics: [
      {
        service: '0000FF00-0000-1000-8000-00805F9B34FB',
        characteristic: 'FF02',
        properties: {WriteWithoutResponse: 'WriteWithoutResponse'},
      },
    ],
  });
  const connection = await transport.connect(PERIPHERAL_ID);
  await connection.write(Uint8Array.of(10));
  expect(BleManager.writeWithoutResponse).toHaveBeenCalledTimes(1);
});

test('reads status notifications, whose UUIDs are uppercase', async () => {
  const connection = await transport.connect(PERIPHERAL_ID);
  const [notify] = BleManager.onDidUpdateValueForCharacteristic.mock.lastCall;
  notify({peripheral: PERIPHERAL_ID, characteristic: '2AF0', value: [0x12]});
  notify({peripheral: PERIPHERAL_ID, characteristic: '2A19', value: [0x64]});
  expect([...(await connection.read())]).toEqual([0x12]);
});

test('rejects a write on a dropped link', async () => {
  const connection = await transport.connect(PERIPHERAL_ID);
  BleManager.isPeripheralConnected.mockResolvedValue(false);
  await expect(connection.write(Uint8Array.of(10))).rejects.toThrow(
    'not connected',
  );
});

test('cancels a connect that never settles', async () => {
  BleManager.connect.mockReturnValue(new Promise(() => {}));
  await expect(
    runTimersUntilSettled(transport.connect(PERIPHERAL_ID)),
  ).rejects.toMatchObject({name: 'TimeoutError'});
  expect(BleManager.disconnect).toHaveBeenCalledWith(PERIPHERAL_ID);
});

test('rejects a peripheral that is no ESC/POS printer', async () => {
  BleManager.retrieveServices.mockResolvedValue({
    characteristics: [
      {service: 'ae30', characteristic: 'ae01', properties: {Write: 'Write'}},
    ],
  });
  await expect(transport.connect(PERIPHERAL_ID)).rejects.toThrow(
    'no known ESC/POS characteristic',
  );
});
