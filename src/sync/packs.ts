import type {ApiResponse} from '../models/api.model';
import type {CollectionName} from '../models/collection.model';
import type {PackEntry, PackManifest} from '../models/pack.model';
import {createSerialQueue} from '../utils/serial-queue';
import type {BackendSession} from './backend';
import {hasErrorCode} from './backend-error';
import type {CollectionBatch} from './collection-batch';
import {isCursorAfter} from './collection-cursor';
import type {StoreMembership} from './local-data';
import type {CollectionState, PullState} from './pull-state';

/** Storage folds large batches faster per record. */
const PACKS_PER_BATCH = 2;

export type PackListing = ApiResponse<'buildPacks'>;

export interface PackSource {
  membership: StoreMembership;
  session: BackendSession;
  state: PullState;
  onProgress(): void;
  reportError(error: unknown): void;
}

/** Packs only save reads, so a failure of the Function yields an empty listing. */
export async function requestPacks(
  {session, membership, reportError}: PackSource,
  collections: CollectionName[],
): Promise<PackListing> {
  try {
    const {storeId} = membership;
    return await session.callFunction('buildPacks', {storeId, collections});
  } catch (error) {
    if (!hasErrorCode(error, 'serverError', 'rateLimited')) {
      throw error;
    }
    reportError(error);
    return {manifests: {}, complete: true};
  }
}

interface DownloadedPack {
  collection: CollectionName;
  packIndex: number;
  entries: PackEntry[];
}

/**
 * Downloads one batch of packs at a time, so that a slow link completes each
 * within its timeout. It keeps a pack until it is saved, so that a retry after a
 * failure does not download it again.
 */
export class PackReader {
  private readonly enqueue = createSerialQueue();
  private unsavedPacks: DownloadedPack[] = [];

  constructor(private readonly source: PackSource) {}

  /** Reads the next packs of `manifest`, or skips them all if they end behind the settled cursor. */
  async readBatch(
    collection: CollectionName,
    {settled, nextPackIndex}: CollectionState,
    {cursor: lastPacked, packCount}: PackManifest,
  ): Promise<CollectionBatch> {
    if (!lastPacked || !isCursorAfter(lastPacked, settled)) {
      return {collection, entries: [], changes: {nextPackIndex: packCount}};
    }
    const packs = await this.enqueue(() =>
      Promise.all(
        Array.from(
          {length: Math.min(PACKS_PER_BATCH, packCount - nextPackIndex)},
          (_, offset) => this.readPack(collection, nextPackIndex + offset),
        ),
      ),
    );
    return {
      collection,
      entries: packs
        .flat()
        .filter(({cursor}) => isCursorAfter(cursor, settled)),
      isPacked: true,
      changes: {nextPackIndex: nextPackIndex + packs.length},
    };
  }

  releaseSavedPacks(): void {
    const {state} = this.source;
    this.unsavedPacks = this.unsavedPacks.filter(
      ({collection, packIndex}) =>
        packIndex >= state.getCollection(collection).nextPackIndex,
    );
  }

  private async readPack(
    collection: CollectionName,
    packIndex: number,
  ): Promise<PackEntry[]> {
    const downloaded = this.unsavedPacks.find(
      pack => pack.collection === collection && pack.packIndex === packIndex,
    );
    if (downloaded) {
      return downloaded.entries;
    }
    const {session, membership} = this.source;
    const key = {storeId: membership.storeId, collection};
    const entries = await session.readPack(key, packIndex);
    this.unsavedPacks.push({collection, packIndex, entries});
    return entries;
  }
}
