import type {Backend, BackendSession, Observer} from '../../src/sync/backend';
import {createBackendError} from '../../src/sync/backend-error';
import {
  interceptRequests,
  type RequestInterceptor,
  type RequestName,
} from '../../src/sync/intercept-requests';
import {getOrInsert} from '../../src/utils/collections';
import {createEmitter} from '../../src/utils/emitter';

interface PhoneNetworkOptions {
  isOnline(): boolean;
  hasListeners: boolean;
}

export function createConnectionError() {
  return createBackendError('noConnection', 'The simulated link is down');
}

/** The link between one phone and `backend`. Its sessions outlive a restart, as stored ones do. */
export function createPhoneNetwork(
  backend: Backend,
  {isOnline, hasListeners}: PhoneNetworkOptions,
) {
  const sessions = new Map<string, BackendSession>();
  const responses = createEmitter<[response: unknown]>();
  let interceptor: RequestInterceptor | null = null;

  function assertOnline() {
    if (!isOnline()) {
      throw createConnectionError();
    }
  }

  const transmitRequest: RequestInterceptor = async (send, requestName) => {
    assertOnline();
    const response = await (interceptor
      ? interceptor(send, requestName)
      : send());
    assertOnline();
    responses.emit(response);
    return response;
  };

  function tapObserver<Value>(observer: Observer<Value>): Observer<Value> {
    return {
      onError: observer.onError,
      onNext(value) {
        responses.emit(value);
        observer.onNext(value);
      },
    };
  }

  function openSession(email: string): BackendSession {
    const session = getOrInsert(sessions, email, () =>
      backend.openSession(email),
    );
    return {
      ...interceptRequests(session, transmitRequest),
      close: async () => {},
      listenToRecords: (query, limit, observer) =>
        hasListeners
          ? session.listenToRecords(query, limit, tapObserver(observer))
          : () => {},
      listenToMembers: observer =>
        hasListeners
          ? session.listenToMembers(tapObserver(observer))
          : () => {},
    };
  }

  return {
    backend: {openSession} satisfies Backend,
    /** `listener` sees everything that the phone receives. */
    subscribeToResponses: responses.subscribe,
    setInterceptor(nextInterceptor: RequestInterceptor | null) {
      interceptor = nextInterceptor;
    },
    /** The next such request reaches the server, but its reply is lost. */
    loseNextReply(lostRequestName: RequestName) {
      interceptor = async (send, requestName) => {
        if (requestName !== lostRequestName) {
          return send();
        }
        interceptor = null;
        await send();
        throw createConnectionError();
      };
    },
    async close() {
      await Promise.all(
        Array.from(sessions.values(), session => session.close()),
      );
    },
  };
}
