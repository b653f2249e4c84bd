import {AppError} from '../utils/app-error';

/** After `noConnection` or `serverError` a write may or may not have committed. */
export type BackendErrorCode =
  | 'noConnection'
  | 'serverError'
  | 'unauthenticated'
  | 'permissionDenied'
  | 'invalidRequest';

export function createBackendError(
  code: BackendErrorCode,
  message: string,
): AppError {
  return new AppError(code, message);
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}
