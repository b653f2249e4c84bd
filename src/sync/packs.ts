import type {ApiResponse} from '../models/api.model';
import type {CollectionName} from '../models/collection.model';
import type {PackManifest} from '../models/pack.model';
import type {BackendSession} from './backend';
import {hasErrorCode} from './backend-error';
import {isCursorAfter} from './collection-cursor';
import type {StoreMembership} from './local-data';
import type {PullState} from './pull-state';

/** Storage folds large batches faster per record. */
const PACKS_PER_SAVE = 2;

type PackListing = ApiResponse<'buildPacks'>;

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

async function readListedPacks(
  {session, membership, state, onProgress}: PackSource,
  collection: CollectionName,
  {cursor: lastPacked, packCount}: PackManifest,
): Promise<void> {
  const key = {storeId: membership.storeId, collection};
  while (state.getCollection(collection).nextPackIndex < packCount) {
    const {settled, settledCount, nextPackIndex} =
      state.getCollection(collection);
    if (!lastPacked || !isCursorAfter(lastPacked, settled)) {
      await state.saveUpdates([
        {collection, changes: {nextPackIndex: packCount}},
      ]);
      return;
    }
    const packs = await Promise.all(
      Array.from(
        {length: Math.min(PACKS_PER_SAVE, packCount - nextPackIndex)},
        (_, offset) => session.readPack(key, nextPackIndex + offset),
      ),
    );
    const entries = packs
      .flat()
      .filter(({cursor}) => isCursorAfter(cursor, settled));
    const changes = {
      settled: entries.at(-1)?.cursor ?? settled,
      settledCount: settledCount + entries.length,
      windows: [],
      nextPackIndex: nextPackIndex + packs.length,
    };
    await state.saveUpdates([{collection, entries, changes}]);
    onProgress();
  }
}

/**
 * Reads the packs beyond the settled cursor, and asks for more until the server
 * has packed all that it can. The documents after them must be read next.
 */
export async function readPacks(
  source: PackSource,
  collection: CollectionName,
  listing: PackListing,
): Promise<void> {
  const manifest = listing.manifests[collection];
  if (manifest) {
    await readListedPacks(source, collection, manifest);
  }
  const {settledCount} = source.state.getCollection(collection);
  await source.state.saveUpdates([
    {collection, changes: {packRequestCount: settledCount}},
  ]);
  if (!listing.complete) {
    await readPacks(
      source,
      collection,
      await requestPacks(source, [collection]),
    );
  }
}
