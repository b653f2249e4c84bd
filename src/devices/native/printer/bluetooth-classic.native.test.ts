import {NativeModules, Platform} from 'react-native';
import {check, request} from 'react-native-permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const ADDRESS = '02:00:00:00:00:58';

// Only the native half is replaced, so the library's own JavaScript runs.
const nativeModule = {};
NativeModules.RNBluetoothClassic = nativeModule;
const {transport} = require('./transport.android');

function setApiLevel(apiLevel) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  setApiLevel(34);
  check.mockReset().mockResolvedValue('granted');
  request.mockReset().mockResolvedValue('granted');
  Object.assign(nativeModule, {
    isBluetoothAvailable: jest.fn().mockResolvedValue(true),
    isBluetoothEnabled: jest.fn().mockResolvedValue(true),
    requestBluetoothEnabled: jest.fn().mockResolvedValue(true),
    getBondedDevices: jest.fn(),
    connectToDevice: jest.fn().mockResolvedValue({address: ADDRESS}),
    writeToDevice: jest.fn().mockResolvedValue(true),
    readFromDevice: jest.fn(),
  });
});

test.each([
  ['granted', 'ready'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
])('a %s permission request gives %s', async (status, expected) => {
  request.mockResolvedValue(status);
  expect(await transport.requestBluetoothAccess()).toBe(expected);
});

test('requests no permission before Android 12', async () => {
  setApiLevel(30);
  expect(await transport.requestBluetoothAccess()).toBe('ready');
  expect(request).not.toHaveBeenCalled();
});

test('reading the state shows no prompt', async () => {
  check.mockResolvedValue('denied');
  expect(await transport.getBluetoothState()).toBe('requestable');
  expect(request).not.toHaveBeenCalled();
});

test('is unavailable on a phone with no adapter', async () => {
  nativeModule.isBluetoothAvailable.mockResolvedValue(false);
  expect(await transport.requestBluetoothAccess()).toBe('unavailable');
});

test('stays off if the user declines to turn Bluetooth on', async () => {
  nativeModule.isBluetoothEnabled.mockResolvedValue(false);
  nativeModule.requestBluetoothEnabled.mockRejectedValue(
    new Error('User did not enable Bluetooth'),
  );
  expect(await transport.requestBluetoothAccess()).toBe('off');
});

test('lists bonded devices as plain data', async () => {
  nativeModule.getBondedDevices.mockResolvedValue([
    {address: ADDRESS, name: 'RPP02N', bonded: true},
  ]);
  expect(await transport.listPrinters()).toStrictEqual([
    {address: ADDRESS, name: 'RPP02N'},
  ]);
});

test('concurrent connects share one binary connect', async () => {
  await Promise.all([transport.connect(ADDRESS), transport.connect(ADDRESS)]);
  expect(nativeModule.connectToDevice.mock.calls).toEqual([
    [ADDRESS, {connectionType: 'binary'}],
  ]);
});

test('connects again after a failed connect', async () => {
  nativeModule.connectToDevice.mockRejectedValueOnce(new Error('read failed'));
  await expect(transport.connect(ADDRESS)).rejects.toThrow('read failed');
  await expect(transport.connect(ADDRESS)).resolves.toHaveProperty('write');
});

test('writes bytes above 0x7f unchanged', async () => {
  const connection = await transport.connect(ADDRESS);
  await connection.write(
    Uint8Array.of(0, 0x1b, 0x70, 0, 0x32, 0xfa).subarray(1),
  );
  const [, base64] = nativeModule.writeToDevice.mock.lastCall;
  expect(Buffer.from(base64, 'base64').toString('hex')).toBe('1b700032fa');
});

test('rejects a write on a dropped link', async () => {
  const connection = await transport.connect(ADDRESS);
  const error = Object.assign(new Error(), {code: 'NOT_CURRENTLY_CONNECTED'});
  nativeModule.writeToDevice.mockRejectedValue(error);
  await expect(connection.write(Uint8Array.of(10))).rejects.toBe(error);
});

test.each([
  ['EnI=\n', [0x12, 0x72]],
  ['', []],
])('reads %j as %j', async (nativeResult, expected) => {
  nativeModule.readFromDevice.mockResolvedValue(nativeResult);
  const connection = await transport.connect(ADDRESS);
  expect([...(await connection.read())]).toEqual(expected);
});
