import type {KeyValueStorage} from '../../src/devices/key-value-storage';
import type {PhotoFiles} from '../../src/devices/photo-files';

/** Keeps each photo as one value of `storage`, which it must not share. */
export function createPhotoFilesStandIn(storage: KeyValueStorage): PhotoFiles {
  async function readPhoto(photoId: string) {
    const values = await storage.getMany([photoId]);
    return values[photoId] ?? null;
  }

  return {
    savePhoto: (photoId, base64Jpeg) =>
      storage.setMany({[photoId]: base64Jpeg}),
    readPhoto,
    async getPhotoUri(photoId) {
      const base64Jpeg = await readPhoto(photoId);
      return base64Jpeg && `data:image/jpeg;base64,${base64Jpeg}`;
    },
    removePhoto: photoId => storage.removeMany([photoId]),
  };
}
