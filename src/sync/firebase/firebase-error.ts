import {refusalSchema} from '../../models/api.model';
import {AppError} from '../../utils/app-error';
import {TimeoutError} from '../../utils/timeout';
import {createBackendError, type BackendErrorCode} from '../backend-error';

const BACKEND_CODE_BY_FIREBASE_CODE: Record<string, BackendErrorCode> = {
  'auth/network-request-failed': 'noConnection',
  'auth/timeout': 'noConnection',
  'auth/invalid-refresh-token': 'unauthenticated',
  'auth/invalid-user-token': 'unauthenticated',
  'auth/user-disabled': 'unauthenticated',
  'auth/user-token-expired': 'unauthenticated',
  'functions/deadline-exceeded': 'noConnection',
  'functions/unauthenticated': 'unauthenticated',
  // Firestore's codes have no prefix. A failed fetch is `unknown`.
  unknown: 'noConnection',
  unavailable: 'noConnection',
  'deadline-exceeded': 'noConnection',
  unauthenticated: 'unauthenticated',
  'permission-denied': 'permissionDenied',
  'invalid-argument': 'invalidRequest',
};

// The Functions SDK reports a failed fetch as `internal`, like a server crash,
// and ends the message with the HTTP status.
const NO_HTTP_STATUS_SUFFIX = '[0]';

/** Maps an error of the Firebase SDKs to an `AppError`; returns any other as is. */
export function toBackendError(error: unknown): unknown {
  if (error instanceof TimeoutError) {
    return createBackendError('noConnection', error.message);
  }
  const {name, code, message, details}: Record<string, unknown> = Object(error);
  if (name !== 'FirebaseError' || typeof code !== 'string') {
    return error;
  }
  const refusal = refusalSchema.safeParse(details).data;
  if (refusal) {
    return new AppError(refusal.code, String(message), refusal.params);
  }
  const backendCode = String(message).endsWith(NO_HTTP_STATUS_SUFFIX)
    ? 'noConnection'
    : (BACKEND_CODE_BY_FIREBASE_CODE[code] ?? 'serverError');
  return createBackendError(backendCode, `Firebase failed with code ${code}`);
}
