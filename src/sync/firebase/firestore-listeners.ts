import type {FirebaseApp} from 'firebase/app';
import {
  collection,
  collectionGroup,
  connectFirestoreEmulator,
  endAt,
  getFirestore,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  terminate,
  Timestamp,
  where,
  type Firestore,
  type Query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import type {EmulatorAddress} from '../../models/app-settings.model';
import type {Member} from '../../models/member.model';
import type {BackendSession, Observer, Unsubscribe} from '../backend';
import {
  createQueryConstraints,
  getCollectionPath,
  toPackEntry,
} from './firestore-documents';

export type FirestoreListeners = Pick<
  BackendSession,
  'listenToRecords' | 'listenToMembers'
>;

/** The only use of the full SDK. */
export function createFirestoreListeners(
  app: FirebaseApp,
  emulator: EmulatorAddress | undefined,
  getUserId: () => string,
): FirestoreListeners {
  const subscriptions = new Set<Unsubscribe>();

  function startListener(
    createQuery: (firestore: Firestore) => Query,
    {onNext, onError}: Observer<QueryDocumentSnapshot[]>,
  ): Unsubscribe {
    const firestore = getFirestore(app);
    if (emulator && subscriptions.size === 0) {
      connectFirestoreEmulator(firestore, emulator.host, emulator.port);
    }
    const unsubscribe = onSnapshot(
      createQuery(firestore),
      {includeMetadataChanges: true},
      snapshot => {
        // A snapshot from the cache may hold only part of the result.
        if (!snapshot.metadata.fromCache) {
          onNext(snapshot.docs);
        }
      },
      onError,
    );
    subscriptions.add(unsubscribe);
    return () => {
      unsubscribe();
      if (subscriptions.delete(unsubscribe) && subscriptions.size === 0) {
        // Frees the SDK's cache and resets its reconnection backoff.
        terminate(firestore).catch(onError);
      }
    };
  }

  return {
    listenToRecords(recordQuery, maxCount, {onNext, onError}) {
      const deliveredIds = new Set<string>();
      const createQuery = (firestore: Firestore) =>
        query(
          collection(firestore, getCollectionPath(recordQuery)),
          ...createQueryConstraints<QueryConstraint>(
            {Timestamp, where, orderBy, startAfter, endAt},
            recordQuery,
          ),
          limit(maxCount),
        );
      return startListener(createQuery, {
        onError,
        onNext(documents) {
          const added = documents.filter(({id}) => !deliveredIds.has(id));
          added.forEach(({id}) => deliveredIds.add(id));
          onNext(added.map(toPackEntry));
        },
      });
    },

    listenToMembers({onNext, onError}) {
      const isOwnDocument = where('userId', '==', getUserId());
      return startListener(
        firestore =>
          query(collectionGroup(firestore, 'members'), isOwnDocument),
        {
          onError,
          onNext: documents =>
            onNext(documents.map(document => document.data() as Member)),
        },
      );
    },
  };
}
