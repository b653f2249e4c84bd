// Reads and writes the emulators' data with no rules applied.
import {getApps, initializeApp, type App} from 'firebase-admin/app';
import {getAuth, type Auth} from 'firebase-admin/auth';
import {
  FieldValue,
  getFirestore,
  Timestamp,
  type Firestore,
} from 'firebase-admin/firestore';
import {COLLECTION_BY_KIND} from '../../src/models/collection.model';
import {encodeRecord} from '../../src/models/record-document';
import type {StoreRecord} from '../../src/models/record.model';
import {splitIntoChunks} from '../../src/utils/collections';
import {getProjectId} from './config';
import {getAdminEnvironment} from './environment';

const BATCH_SIZE = 500;

function getAdminApp(): App {
  const projectId = getProjectId();
  Object.assign(process.env, getAdminEnvironment());
  return (
    getApps().find(app => app.name === projectId) ??
    initializeApp({projectId}, projectId)
  );
}

export function getAdminFirestore(): Firestore {
  return getFirestore(getAdminApp());
}

export function getAdminAuth(): Auth {
  return getAuth(getAdminApp());
}

export function getRecordPath(
  storeId: string,
  {kind, id}: Pick<StoreRecord, 'kind' | 'id'>,
): string {
  return `stores/${storeId}/${COLLECTION_BY_KIND[kind]}/${id}`;
}

/** Writes `records` as if their employees had pushed them, at `syncedAt` (ms) or now. */
export async function seedRecords(
  storeId: string,
  records: readonly StoreRecord[],
  {syncedAt}: {syncedAt?: number} = {},
): Promise<void> {
  const firestore = getAdminFirestore();
  for (const chunk of splitIntoChunks(records, BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const record of chunk) {
      batch.create(firestore.doc(getRecordPath(storeId, record)), {
        ...encodeRecord(record),
        ownerId: record.employeeId,
        syncedAt: syncedAt
          ? Timestamp.fromMillis(syncedAt)
          : FieldValue.serverTimestamp(),
      });
    }
    await batch.commit();
  }
}
