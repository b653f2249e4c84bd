import {Dirs, FileSystem} from 'react-native-file-access';
import {createSerialQueue} from '../../utils/serial-queue';
import type {PhotoFiles} from '../photo-files';
import {ensureDirectory, removeFile} from './file-system';

const PHOTO_DIRECTORY = `${Dirs.DocumentDir}/photos`;
const TEMPORARY_PATH = `${PHOTO_DIRECTORY}/incoming.tmp`;

const enqueueSave = createSerialQueue();

/** Ids arrive in records from other phones, so one must not act as a path. */
function getPhotoPath(photoId: string): string {
  if (!/^[\w-]+$/.test(photoId)) {
    throw new Error(`photoId "${photoId}" is not a valid file name`);
  }
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}

export const photoFiles: PhotoFiles = {
  savePhoto: (photoId, base64Jpeg) =>
    enqueueSave(async () => {
      const path = getPhotoPath(photoId);
      await ensureDirectory(PHOTO_DIRECTORY);
      // Renaming is atomic, so an interrupted save leaves no partial photo.
      await FileSystem.writeFile(TEMPORARY_PATH, base64Jpeg, 'base64');
      await FileSystem.mv(TEMPORARY_PATH, path);
    }),
  async readPhoto(photoId) {
    const path = getPhotoPath(photoId);
    return (await FileSystem.exists(path))
      ? FileSystem.readFile(path, 'base64')
      : null;
  },
  async getPhotoUri(photoId) {
    const path = getPhotoPath(photoId);
    return (await FileSystem.exists(path)) ? `file://${path}` : null;
  },
  removePhoto: async photoId => removeFile(getPhotoPath(photoId)),
};
