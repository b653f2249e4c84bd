import {
  FieldValue,
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
} from 'firebase-admin/firestore';
import {toBusinessDay} from '../../src/domain/day';
import {
  COLLECTION_BY_KIND,
  type CollectionName,
} from '../../src/models/collection.model';
import {FORMAT_VERSION, type Envelope} from '../../src/models/common.model';
import type {RecordKey} from '../../src/models/handover.model';
import type {Member} from '../../src/models/member.model';
import {encodeRecord} from '../../src/models/record-document';
import type {StoreRecord} from '../../src/models/record.model';
import {firestore} from './firebase';

export function getRecordCollection(
  storeId: string,
  collection: CollectionName,
): CollectionReference {
  return firestore.collection(`stores/${storeId}/${collection}`);
}

export function getRecordRef(
  storeId: string,
  {kind, id}: RecordKey,
): DocumentReference {
  return getRecordCollection(storeId, COLLECTION_BY_KIND[kind]).doc(id);
}

export function toRecordDocument(
  record: StoreRecord,
  ownerId: string,
): DocumentData {
  return {
    ...encodeRecord(record),
    ownerId,
    syncedAt: FieldValue.serverTimestamp(),
  };
}

/** The envelope of a record that a Function writes now on behalf of `member`. */
export function createEnvelope(
  member: Member,
  utcOffsetMinutes: number,
): Omit<Envelope, 'id'> {
  const at = Date.now();
  return {
    version: FORMAT_VERSION,
    at,
    day: toBusinessDay(at, utcOffsetMinutes),
    employeeId: member.userId,
    employeeName: member.displayName,
    deviceCode: '',
  };
}
