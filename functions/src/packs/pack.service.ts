import {
  FieldPath,
  GrpcStatus,
  Timestamp,
  type Query,
} from 'firebase-admin/firestore';
import {canReadAllDocuments} from '../../../src/domain/record-permissions';
import type {Access} from '../../../src/models/access.model';
import type {ApiRequest, ApiResponse} from '../../../src/models/api.model';
import {
  COLLECTIONS,
  type CollectionName,
} from '../../../src/models/collection.model';
import {
  encodePack,
  getPackPath,
  MAX_PACK_RECORD_COUNT,
  MAX_PACKS_PER_CALL,
  MIN_PACK_RECORD_COUNT,
  SETTLE_DELAY_MS,
  type PackEntry,
  type PackManifest,
  type SyncCursor,
} from '../../../src/models/pack.model';
import type {Caller} from '../auth/caller';
import {firestore, getCollection, hasErrorCode} from '../firebase';
import {requireActiveMember} from '../members/member-access';
import {getRecordCollection} from '../records';
import {getEntryBytes, MAX_PACK_BYTES, toPackEntry} from './pack-entry';

/** Bounds memory, since each document can be 1 MiB. */
const PAGE_SIZE = 125;

const EMPTY_MANIFEST: PackManifest = {
  packCount: 0,
  recordCount: 0,
  cursor: null,
};

function canReadPacks(access: Access, collection: CollectionName): boolean {
  return (
    COLLECTIONS[collection].phase !== 'onDemand' &&
    canReadAllDocuments(access, collection)
  );
}

function getManifestRef(storeId: string, collection: CollectionName) {
  return getCollection<PackManifest>(`stores/${storeId}/history`).doc(
    collection,
  );
}

async function getManifest(
  storeId: string,
  collection: CollectionName,
): Promise<PackManifest> {
  return (
    (await getManifestRef(storeId, collection).get()).data() ?? EMPTY_MANIFEST
  );
}

function querySettledPage(
  storeId: string,
  collection: CollectionName,
  cursor: SyncCursor | null,
): Query {
  const query = getRecordCollection(storeId, collection)
    .where('syncedAt', '<=', Timestamp.fromMillis(Date.now() - SETTLE_DELAY_MS))
    .orderBy('syncedAt')
    .orderBy(FieldPath.documentId())
    .limit(PAGE_SIZE);
  return cursor
    ? query.startAfter(
        new Timestamp(cursor.seconds, cursor.nanoseconds),
        cursor.id,
      )
    : query;
}

/** Returns the entries of the pack after `cursor`, or none when too few have settled. */
async function readNextEntries(
  storeId: string,
  collection: CollectionName,
  cursor: SyncCursor | null,
): Promise<PackEntry[]> {
  const entries: PackEntry[] = [];
  let byteCount = 0;
  while (entries.length < MAX_PACK_RECORD_COUNT) {
    const pageCursor = entries.at(-1)?.cursor ?? cursor;
    const page = await querySettledPage(storeId, collection, pageCursor).get();
    for (const snapshot of page.docs) {
      const entry = toPackEntry(snapshot);
      byteCount += getEntryBytes(entry);
      if (byteCount > MAX_PACK_BYTES && entries.length > 0) {
        return entries;
      }
      entries.push(entry);
    }
    if (page.size < PAGE_SIZE) {
      break;
    }
  }
  return entries.length < MIN_PACK_RECORD_COUNT ? [] : entries;
}

/** Returns the manifest after one more pack, or undefined when there is nothing to pack. */
async function appendPack(
  storeId: string,
  collection: CollectionName,
  manifest: PackManifest,
): Promise<PackManifest | undefined> {
  const entries = await readNextEntries(storeId, collection, manifest.cursor);
  const lastEntry = entries.at(-1);
  if (!lastEntry) {
    return undefined;
  }
  const nextManifest: PackManifest = {
    packCount: manifest.packCount + 1,
    recordCount: manifest.recordCount + entries.length,
    cursor: lastEntry.cursor,
  };
  const packRef = firestore.doc(
    getPackPath(storeId, collection, manifest.packCount),
  );
  try {
    await firestore
      .batch()
      .create(packRef, {entries: Buffer.from(encodePack(entries))})
      .set(getManifestRef(storeId, collection), nextManifest)
      .commit();
    return nextManifest;
  } catch (error) {
    // A concurrent call wrote this pack first, so the whole batch was dropped.
    if (hasErrorCode(error, GrpcStatus.ALREADY_EXISTS)) {
      return getManifest(storeId, collection);
    }
    throw error;
  }
}

export async function buildPacks(
  {storeId, collections}: ApiRequest<'buildPacks'>,
  caller: Caller,
): Promise<ApiResponse<'buildPacks'>> {
  const member = await requireActiveMember(storeId, caller.uid);
  const manifests: ApiResponse<'buildPacks'>['manifests'] = {};
  let remainingPackCount = MAX_PACKS_PER_CALL;

  for (const collection of collections) {
    if (!canReadPacks(member, collection)) {
      manifests[collection] = EMPTY_MANIFEST;
      continue;
    }
    let manifest = await getManifest(storeId, collection);
    while (remainingPackCount > 0) {
      const nextManifest = await appendPack(storeId, collection, manifest);
      if (!nextManifest) {
        break;
      }
      manifest = nextManifest;
      remainingPackCount -= 1;
    }
    manifests[collection] = manifest;
  }
  return {manifests, complete: remainingPackCount > 0};
}
