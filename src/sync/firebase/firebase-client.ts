import {deleteApp, initializeApp} from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  signInWithCustomToken,
  signOut,
  type Persistence,
} from 'firebase/auth';
import {
  connectFirestoreEmulator,
  initializeFirestore,
  setLogLevel,
} from 'firebase/firestore/lite';
import {
  connectFunctionsEmulator,
  getFunctions,
  httpsCallable,
} from 'firebase/functions';
import type {
  ApiRequest,
  ApiResponse,
  CallableName,
} from '../../models/api.model';
import type {AppSettings} from '../../models/app-settings.model';
import {createBackendError, hasErrorCode} from '../backend-error';
import {toBackendError} from './firebase-error';
import type {FirestoreListeners} from './firestore-listeners';
import {createFirestoreRecords} from './firestore-records';

const PUBLIC_CALLABLES: readonly CallableName[] = ['requestCode', 'verifyCode'];

export type FirebaseClient = ReturnType<typeof createFirebaseClient>;

export function createFirebaseClient(
  {firebase, functionsRegion, emulators}: AppSettings,
  appName: string,
  persistence: Persistence,
) {
  // The SDK's warning for a failed request holds its documents, costs included.
  setLogLevel('error');
  const app = initializeApp(firebase, appName);
  const auth = initializeAuth(app, {persistence});
  const firestore = initializeFirestore(app, {ignoreUndefinedProperties: true});
  const functions = getFunctions(app, functionsRegion);
  if (emulators) {
    const authUrl = `http://${emulators.auth.host}:${emulators.auth.port}`;
    connectAuthEmulator(auth, authUrl, {disableWarnings: true});
    const {firestore: firestoreAddress, functions: functionsAddress} =
      emulators;
    connectFirestoreEmulator(
      firestore,
      firestoreAddress.host,
      firestoreAddress.port,
    );
    connectFunctionsEmulator(
      functions,
      functionsAddress.host,
      functionsAddress.port,
    );
  }
  let listeners: FirestoreListeners | undefined;

  function getUser() {
    if (!auth.currentUser) {
      throw createBackendError('unauthenticated', 'Firebase Auth has no user');
    }
    return auth.currentUser;
  }

  async function sendAsUser<Result>(
    send: (userId: string) => Promise<Result>,
  ): Promise<Result> {
    await auth.authStateReady();
    const user = getUser();
    // The Functions SDK would ignore a failed refresh and call without a token.
    await user.getIdToken();
    try {
      return await send(user.uid);
    } catch (error) {
      if (!hasErrorCode(toBackendError(error), 'unauthenticated')) {
        throw error;
      }
      // Auth judges expiry by the phone's clock, which may have been set back.
      await user.getIdToken(true);
      return send(user.uid);
    }
  }

  async function callFunction<Name extends CallableName>(
    name: Name,
    request: ApiRequest<Name>,
  ): Promise<ApiResponse<Name>> {
    const callable = httpsCallable<ApiRequest<Name>, ApiResponse<Name>>(
      functions,
      name,
    );
    const {data} = PUBLIC_CALLABLES.includes(name)
      ? await callable(request)
      : await sendAsUser(() => callable(request));
    return data;
  }

  async function loadListeners(): Promise<FirestoreListeners> {
    const {createFirestoreListeners} = await import('./firestore-listeners');
    await auth.authStateReady();
    listeners ??= createFirestoreListeners(
      app,
      emulators?.firestore,
      () => getUser().uid,
    );
    return listeners;
  }

  return {
    async signIn(customToken: string) {
      await signInWithCustomToken(auth, customToken);
    },
    signOut: () => signOut(auth),
    close: () => deleteApp(app),
    callFunction,
    loadListeners,
    records: createFirestoreRecords(firestore, sendAsUser),
  };
}
