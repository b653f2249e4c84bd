import type {KeyValueStorage} from '../devices/key-value-storage';
import type {PhotoFiles} from '../devices/photo-files';
import {COLLECTION_BY_KIND} from '../models/collection.model';
import type {PhotoRecord} from '../models/photo.model';
import type {StoreRecord} from '../models/record.model';
import {readJson} from '../storage/bulk-operations';
import {createSerialQueue} from '../utils/serial-queue';
import type {BackendSession} from './backend';

/** Past these counts the oldest files are removed, to be fetched again when shown. */
const MAX_CACHED_COUNTS = {photo: 5000, attachment: 200};

/** Product photos belong to a store; attachments to one person in it. */
export type PhotoGroup =
  | {kind: 'photo'; storeId: string}
  | {kind: PhotoRecord['kind']; storeId: string; userId: string};

export function isPhotoRecord(record: StoreRecord): record is PhotoRecord {
  return record.kind === 'photo' || record.kind === 'attachment';
}

function getIndexKey(group: PhotoGroup): string {
  return group.kind === 'photo'
    ? `photos/${group.storeId}/shared`
    : `photos/${group.storeId}/user/${group.userId}`;
}

/** Indexes the photo files that the server also holds. An unsent photo is never removed. */
export class PhotoCache {
  private readonly enqueue = createSerialQueue();

  constructor(
    private readonly storage: KeyValueStorage,
    readonly files: PhotoFiles,
  ) {}

  /** Resolves to the file's URI, or null if the server does not have the photo. */
  async loadPhoto(
    session: BackendSession,
    group: PhotoGroup,
    photoId: string,
  ): Promise<string | null> {
    const uri = await this.files.getPhotoUri(photoId);
    if (uri !== null) {
      return uri;
    }
    const document = await session.readDocument(
      {storeId: group.storeId, collection: COLLECTION_BY_KIND[group.kind]},
      photoId,
    );
    if (!document?.jpegBase64) {
      return null;
    }
    // Indexed first, so that a kill cannot leave a file that sign-out would miss.
    await this.trackPhoto(group, photoId);
    await this.files.savePhoto(photoId, document.jpegBase64);
    return this.files.getPhotoUri(photoId);
  }

  trackPhoto(group: PhotoGroup, photoId: string): Promise<void> {
    return this.enqueue(async () => {
      const photoIds = [...new Set(await this.readIndex(group)).add(photoId)];
      const excessCount = photoIds.length - MAX_CACHED_COUNTS[group.kind];
      await this.removeFiles(photoIds.splice(0, excessCount));
      await this.storage.setMany({
        [getIndexKey(group)]: JSON.stringify(photoIds),
      });
    });
  }

  removeGroup(group: PhotoGroup): Promise<void> {
    return this.enqueue(async () => {
      await this.removeFiles(await this.readIndex(group));
      await this.storage.removeMany([getIndexKey(group)]);
    });
  }

  private async readIndex(group: PhotoGroup): Promise<string[]> {
    return (await readJson<string[]>(this.storage, getIndexKey(group))) ?? [];
  }

  private async removeFiles(photoIds: readonly string[]): Promise<void> {
    for (const photoId of photoIds) {
      await this.files.removePhoto(photoId);
    }
  }
}
