import {
  Bytes,
  collection,
  doc,
  endAt,
  getCount,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  writeBatch,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore/lite';
import {COLLECTION_BY_KIND} from '../../models/collection.model';
import {decodePack, getPackPath, type PackEntry} from '../../models/pack.model';
import {decodeRecord, encodeRecord} from '../../models/record-document';
import {createTimeSlicer} from '../../utils/time-slicing';
import type {BackendSession, CollectionKey, RecordQuery} from '../backend';
import {createBackendError} from '../backend-error';
import {
  createQueryConstraints,
  getCollectionPath,
  toPackEntry,
} from './firestore-documents';

type FirestoreRecords = Pick<
  BackendSession,
  | 'createDocuments'
  | 'readDocument'
  | 'queryRecords'
  | 'countRecords'
  | 'readPack'
>;

/** Reads and writes through the lite SDK, which has no cache and queues nothing. */
export function createFirestoreRecords(
  firestore: Firestore,
  sendAsUser: <Result>(
    send: (userId: string) => Promise<Result>,
  ) => Promise<Result>,
): FirestoreRecords {
  const getReference = (key: CollectionKey, id: string) =>
    doc(firestore, getCollectionPath(key), id);
  const createQuery = (recordQuery: RecordQuery) =>
    query(
      collection(firestore, getCollectionPath(recordQuery)),
      ...createQueryConstraints<QueryConstraint>(
        {Timestamp, where, orderBy, startAfter, endAt},
        recordQuery,
      ),
    );

  return {
    createDocuments: documents =>
      sendAsUser(ownerId => {
        const batch = writeBatch(firestore);
        for (const {storeId, record, jpegBase64} of documents) {
          const key = {storeId, collection: COLLECTION_BY_KIND[record.kind]};
          batch.set(getReference(key, record.id), {
            ...encodeRecord(record),
            jpeg: jpegBase64 && Bytes.fromBase64String(jpegBase64),
            ownerId,
            syncedAt: serverTimestamp(),
          });
        }
        return batch.commit();
      }),

    async readDocument(key, id) {
      const snapshot = await sendAsUser(() => getDoc(getReference(key, id)));
      if (!snapshot.exists()) {
        return null;
      }
      const document = snapshot.data();
      const record = decodeRecord(document);
      return document.jpeg instanceof Bytes
        ? {record, jpegBase64: document.jpeg.toBase64()}
        : {record};
    },

    async queryRecords(recordQuery, maxCount) {
      const snapshot = await sendAsUser(() =>
        getDocs(query(createQuery(recordQuery), limit(maxCount))),
      );
      const yieldIfBusy = createTimeSlicer();
      const entries: PackEntry[] = [];
      for (const document of snapshot.docs) {
        entries.push(toPackEntry(document));
        await yieldIfBusy();
      }
      return entries;
    },

    async countRecords(recordQuery) {
      const snapshot = await sendAsUser(() =>
        getCount(createQuery(recordQuery)),
      );
      return snapshot.data().count;
    },

    async readPack(key, packIndex) {
      const path = getPackPath(key.storeId, key.collection, packIndex);
      const snapshot = await sendAsUser(() => getDoc(doc(firestore, path)));
      const entries: unknown = snapshot.get('entries');
      if (!(entries instanceof Bytes)) {
        throw createBackendError('serverError', `Pack ${path} is missing`);
      }
      return decodePack(entries.toUint8Array());
    },
  };
}
