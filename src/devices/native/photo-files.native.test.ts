import {files, FileSystem} from '../../../test/devices/file-access-mock';
import {photoFiles} from './photo-files';

jest.mock('react-native-file-access', () =>
  require('../../../test/devices/file-access-mock'),
);

beforeEach(() => files.clear());

test('reads back each of two concurrent saves', async () => {
  await Promise.all([
    photoFiles.savePhoto('first', 'AAAA'),
    photoFiles.savePhoto('second', 'BBBB'),
  ]);
  expect(await photoFiles.readPhoto('first')).toBe('AAAA');
  expect(await photoFiles.readPhoto('second')).toBe('BBBB');
});

test('has a URI for a photo only until it is removed', async () => {
  await photoFiles.savePhoto('first', 'AAAA');
  expect(await photoFiles.getPhotoUri('first')).toBe(
    'file:///documents/photos/first.jpg',
  );
  await photoFiles.removePhoto('first');
  expect(await photoFiles.getPhotoUri('first')).toBeNull();
});

test('removing a missing photo succeeds', async () => {
  await expect(photoFiles.removePhoto('missing')).resolves.toBeUndefined();
});

test('a failed write leaves no partial photo', async () => {
  jest.spyOn(FileSystem, 'writeFile').mockImplementationOnce(async path => {
    files.set(path, 'AA');
    throw new Error('ENOSPC');
  });
  await expect(photoFiles.savePhoto('first', 'AAAA')).rejects.toThrow('ENOSPC');
  expect(await photoFiles.readPhoto('first')).toBeNull();
});

test('rejects an id that is a path', async () => {
  await expect(photoFiles.savePhoto('../records', 'AAAA')).rejects.toThrow(
    'not a valid file name',
  );
});
