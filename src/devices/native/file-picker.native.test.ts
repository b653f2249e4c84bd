import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {files} from '../../../test/devices/file-access-mock';
import {filePicker} from './file-picker';

jest.mock('react-native-file-access', () =>
  require('../../../test/devices/file-access-mock'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {
    OPERATION_CANCELED: 'OPERATION_CANCELED',
    IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
  },
  isErrorWithCode: error => 'code' in error,
  types: {allFiles: '*/*'},
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

const DOCUMENT = {uri: 'content://files/1', name: 'produk.csv', size: 3};
const LOCAL_URI = 'file:///cache/1/picked-file.bin';

beforeEach(() => {
  files.set(LOCAL_URI, 'UEv/');
  pick.mockResolvedValue([DOCUMENT]);
  keepLocalCopy.mockResolvedValue([{status: 'success', localUri: LOCAL_URI}]);
});

test('returns the name and bytes of the picked file', async () => {
  expect(await filePicker.pickFile({maxBytes: 3})).toEqual({
    status: 'picked',
    fileName: 'produk.csv',
    bytes: Uint8Array.of(0x50, 0x4b, 0xff),
  });
});

test('removes its local copy', async () => {
  await filePicker.pickFile({maxBytes: 3});
  expect(files.size).toBe(0);
});

test.each([3, null])('refuses a large file whose size is %s', async size => {
  pick.mockResolvedValue([{...DOCUMENT, size}]);
  expect(await filePicker.pickFile({maxBytes: 2})).toEqual({
    status: 'too-large',
    fileName: 'produk.csv',
    byteCount: 3,
  });
});

test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])(
  'returns the rejection %s as cancelled',
  async code => {
    pick.mockRejectedValue({code});
    expect(await filePicker.pickFile({maxBytes: 3})).toEqual({
      status: 'cancelled',
    });
  },
);

test('passes on any other rejection', async () => {
  const error = {code: 'UNABLE_TO_OPEN_FILE_TYPE'};
  pick.mockRejectedValue(error);
  await expect(filePicker.pickFile({maxBytes: 3})).rejects.toBe(error);
});

test('rejects if the copy resolves with an error status', async () => {
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'No network'}]);
  await expect(filePicker.pickFile({maxBytes: 3})).rejects.toThrow(
    'No network',
  );
});
