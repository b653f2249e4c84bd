import type {CallableRequest} from 'firebase-functions/https';
import {AppError} from '../../../src/utils/app-error';
import {findUserId} from '../accounts/account.repository';
import {auth} from '../firebase';

export interface Caller {
  uid: string;
  email: string;
}

export function createSessionToken({uid, email}: Caller): Promise<string> {
  return auth.createCustomToken(uid, {verifiedEmail: email});
}

/**
 * Accepts only a session that began with `createSessionToken`, and only while
 * its account exists: an ID token outlives a deleted account by up to an hour.
 */
export async function authenticateCaller(
  request: CallableRequest,
): Promise<Caller> {
  const token = request.auth?.token;
  const email: unknown = token?.verifiedEmail;
  if (
    token?.firebase.sign_in_provider !== 'custom' ||
    typeof email !== 'string' ||
    (await findUserId(email)) !== token.uid
  ) {
    throw new AppError('unauthenticated', 'No session from verifyCode');
  }
  return {uid: token.uid, email};
}
