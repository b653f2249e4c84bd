import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {
  getFirestore,
  type GrpcStatus,
  type CollectionReference,
} from 'firebase-admin/firestore';
import {createHash} from 'node:crypto';

const app = initializeApp();
export const auth = getAuth(app);
export const firestore = getFirestore(app);

/** Types a collection that only Functions write. */
export function getCollection<Data>(path: string): CollectionReference<Data> {
  return firestore.collection(path) as CollectionReference<Data>;
}

/** Turns any values into one valid, fixed-length document id. */
export function createDocumentId(...parts: (string | number)[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex');
}

export function hasErrorCode(
  error: unknown,
  code: string | GrpcStatus,
): boolean {
  const {code: actualCode}: {code?: unknown} = Object(error);
  return actualCode === code;
}
