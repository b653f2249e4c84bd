import {Linking, Platform} from 'react-native';
import NativeShare from 'react-native-share';
import {captureRef} from 'react-native-view-shot';
import {files, FileSystem} from '../../../test/devices/file-access-mock';
import {share} from './share';

jest.mock('react-native-file-access', () =>
  require('../../../test/devices/file-access-mock'),
);
jest.mock('react-native-share', () => ({
  __esModule: true,
  default: {open: jest.fn(), isPackageInstalled: jest.fn()},
}));
jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

beforeEach(() => {
  files.clear();
  NativeShare.open.mockResolvedValue({success: true, message: 'com.whatsapp'});
});

test('resolves to shared when a target is chosen', async () => {
  expect(await share.shareText('Roti & Teh')).toBe('shared');
  expect(NativeShare.open.mock.lastCall[0].message).toBe('Roti & Teh');
});

test('resolves to cancelled when the sheet is dismissed', async () => {
  NativeShare.open.mockImplementation(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {success: false, dismissedAction: true};
  });
  expect(await share.shareText('Halo')).toBe('cancelled');
});

test('rejects when the sheet fails to open', async () => {
  NativeShare.open.mockRejectedValue(new Error('not_available'));
  await expect(share.shareText('Halo')).rejects.toThrow('not_available');
});

test('shares a file from the cache under a safe name', async () => {
  await share.shareFile({
    fileName: 'Laporan #1 Toko A/B.csv',
    mimeType: 'text/csv',
    bytes: Uint8Array.of(0xef, 0xbb, 0xbf),
  });
  expect([...files]).toEqual([
    ['/cache/shared/Laporan-1-Toko-A-B.csv', '77u/'],
  ]);
  expect(NativeShare.open.mock.lastCall[0]).toMatchObject({
    url: 'file:///cache/shared/Laporan-1-Toko-A-B.csv',
    type: 'text/csv',
  });
});

describe('a temporary file', () => {
  const METADATA = {fileName: 'Toko A/B.csv', mimeType: 'text/csv'};
  let file;

  beforeEach(async () => {
    file = await share.createTemporaryFile(METADATA);
    await file.appendBytes(Uint8Array.of(1, 2));
    await file.appendBytes(Uint8Array.of(3, 4));
  });

  test('reads a range across appended parts', async () => {
    expect(Array.from(await file.readBytes(1, 2))).toEqual([2, 3]);
  });

  test('is shared from the cache under a safe name', async () => {
    await file.openShareSheet();
    expect(NativeShare.open.mock.lastCall[0]).toMatchObject({
      url: 'file:///cache/shared/Toko-A-B.csv',
      type: 'text/csv',
    });
  });

  test('replaces an earlier file of the same name', async () => {
    await share.createTemporaryFile(METADATA);
    expect([...files.values()]).toEqual(['']);
  });

  test('rejects an append after the system has evicted it', async () => {
    files.clear();
    await expect(file.appendBytes(Uint8Array.of(5))).rejects.toThrow(
      'size=1, expectedSize=5',
    );
  });

  test('rejects an append that would nearly fill the disk', async () => {
    jest
      .spyOn(FileSystem, 'df')
      .mockResolvedValueOnce({internal_free: 1_000_000});
    await expect(file.appendBytes(Uint8Array.of(5))).rejects.toThrow(
      'freeBytes=1000000',
    );
  });

  test('is removed with the other shared files', async () => {
    await share.shareFile({
      ...METADATA,
      fileName: 'b.csv',
      bytes: Uint8Array.of(1),
    });
    await share.removeTemporaryFiles();
    expect(files.size).toBe(0);
  });

  test('can be removed', async () => {
    await file.removeFile();
    expect(files.size).toBe(0);
  });
});

test('shares a captured view as a PNG file', async () => {
  captureRef.mockResolvedValue('iVBO');
  await share.shareViewAsImage({current: {}}, 'A1-0042.png');
  expect([...files]).toEqual([['/cache/shared/A1-0042.png', 'iVBO']]);
  expect(NativeShare.open.mock.lastCall[0].type).toBe('image/png');
});

test.each([
  ['com.whatsapp', true],
  ['com.whatsapp.w4b', true],
  ['org.telegram.messenger', false],
])('Android with only %s has WhatsApp: %s', async (installedName, expected) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  NativeShare.isPackageInstalled.mockImplementation(async packageName => ({
    isInstalled: packageName === installedName,
    message: 'Package is Installed',
  }));
  expect(await share.isWhatsAppInstalled()).toBe(expected);
});

test.each([
  ['whatsapp:', true],
  ['whatsapp-smb:', true],
  ['https:', false],
])('iOS that opens only %s has WhatsApp: %s', async (scheme, expected) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  Linking.canOpenURL.mockImplementation(async url => url.startsWith(scheme));
  expect(await share.isWhatsAppInstalled()).toBe(expected);
});
