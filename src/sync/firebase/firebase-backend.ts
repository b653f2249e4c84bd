import type {AuthStorage} from '../../devices/auth-storage';
import type {AppSettings} from '../../models/app-settings.model';
import {withTimeout} from '../../utils/timeout';
import type {Backend, BackendSession, Observer, Unsubscribe} from '../backend';
import type {FirebaseClient} from './firebase-client';
import {toBackendError} from './firebase-error';
import type {FirestoreListeners} from './firestore-listeners';

const REQUEST_TIMEOUT_MS = 30_000;
const TRANSFER_TIMEOUT_MS = 60_000;

const SLOW_CALLABLES = new Set([
  'buildPacks',
  'deleteAccount',
  'importProducts',
  'submitHandover',
]);

function openSession(connect: () => Promise<FirebaseClient>): BackendSession {
  let clientPromise: Promise<FirebaseClient> | undefined;

  function getClient() {
    clientPromise ??= connect().catch(error => {
      clientPromise = undefined;
      throw error;
    });
    return clientPromise;
  }

  async function sendRequest<Result>(
    timeoutMs: number,
    send: (client: FirebaseClient) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await withTimeout(getClient().then(send), timeoutMs);
    } catch (error) {
      throw toBackendError(error);
    }
  }

  function startListener<Value>(
    {onNext, onError}: Observer<Value>,
    listen: (
      listeners: FirestoreListeners,
      observer: Observer<Value>,
    ) => Unsubscribe,
  ): Unsubscribe {
    let isStopped = false;
    let unsubscribe: Unsubscribe | undefined;
    const observer: Observer<Value> = {
      onNext,
      onError: error => {
        if (!isStopped) {
          onError(toBackendError(error));
        }
      },
    };
    getClient()
      .then(client => client.loadListeners())
      .then(listeners => {
        if (!isStopped) {
          unsubscribe = listen(listeners, observer);
        }
      })
      .catch(observer.onError);
    return () => {
      isStopped = true;
      unsubscribe?.();
    };
  }

  return {
    signIn: customToken =>
      sendRequest(REQUEST_TIMEOUT_MS, client => client.signIn(customToken)),
    signOut: () => sendRequest(REQUEST_TIMEOUT_MS, client => client.signOut()),
    close: async () => (await clientPromise)?.close(),
    callFunction: (name, request) =>
      sendRequest(
        SLOW_CALLABLES.has(name) ? TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
        client => client.callFunction(name, request),
      ),
    createDocuments: documents =>
      sendRequest(TRANSFER_TIMEOUT_MS, client =>
        client.records.createDocuments(documents),
      ),
    readDocument: (key, id) =>
      sendRequest(TRANSFER_TIMEOUT_MS, client =>
        client.records.readDocument(key, id),
      ),
    queryRecords: (query, limit) =>
      sendRequest(TRANSFER_TIMEOUT_MS, client =>
        client.records.queryRecords(query, limit),
      ),
    countRecords: query =>
      sendRequest(REQUEST_TIMEOUT_MS, client =>
        client.records.countRecords(query),
      ),
    readPack: (key, packIndex) =>
      sendRequest(TRANSFER_TIMEOUT_MS, client =>
        client.records.readPack(key, packIndex),
      ),
    listenToRecords: (query, limit, recordObserver) =>
      startListener(recordObserver, (listeners, observer) =>
        listeners.listenToRecords(query, limit, observer),
      ),
    listenToMembers: memberObserver =>
      startListener(memberObserver, (listeners, observer) =>
        listeners.listenToMembers(observer),
      ),
  };
}

/**
 * Firebase Auth holds one user per app, so each session is a Firebase app of its
 * own. No Firebase module is evaluated before a session's first request.
 */
export function createFirebaseBackend(
  settings: AppSettings,
  authStorage: AuthStorage,
): Backend {
  return {
    openSession: email =>
      openSession(async () => {
        const {createFirebaseClient} = await import('./firebase-client');
        return createFirebaseClient(
          settings,
          `${authStorage.namespace}/${email}`,
          await authStorage.loadPersistence(),
        );
      }),
  };
}
