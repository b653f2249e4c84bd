// Calls the emulated Functions over HTTP, as a phone does.
import {randomUUID} from 'node:crypto';
import {
  createEmail,
  JAKARTA_UTC_OFFSET_MINUTES,
} from '../../dev/backend/test-accounts';
import {fetchCaughtMail, findSignInCode} from '../../dev/mail/caught-mail';
import {DEFAULT_CASHIER_GRANTS} from '../../src/models/access.model';
import type {
  ApiRequest,
  ApiResponse,
  CallableName,
} from '../../src/models/api.model';
import {AppError} from '../../src/utils/app-error';
import {
  FUNCTIONS_REGION,
  getEmulatorAddress,
  getMailUrl,
  getProjectId,
} from './config';

export interface TestUser {
  email: string;
  userId: string;
  idToken: string;
  /** For the Firebase SDK's `signInWithCustomToken`. */
  customToken: string;
}

async function postJson(url: string, body: unknown, idToken?: string) {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(idToken && {Authorization: `Bearer ${idToken}`}),
    },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Rejects with an `AppError` whose code is the refusal's. */
export async function callFunction<Name extends CallableName>(
  name: Name,
  request: ApiRequest<Name>,
  user?: Pick<TestUser, 'idToken'>,
): Promise<ApiResponse<Name>> {
  const {result, error} = await postJson(
    `http://${getEmulatorAddress('functions')}/${getProjectId()}/${FUNCTIONS_REGION}/${name}`,
    {data: request},
    user?.idToken,
  );
  if (error) {
    const {code = error.status, params} = error.details ?? {};
    throw new AppError(code, `${name}: ${error.message}`, params);
  }
  return result;
}

/** Calls a method of Firebase Auth's REST API. */
export function callAuth(method: string, body: object) {
  return postJson(
    `http://${getEmulatorAddress('auth')}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=demo-key`,
    {...body, returnSecureToken: true},
  );
}

export async function getLastCode(email: string): Promise<string> {
  const mails = await fetchCaughtMail(getMailUrl(), email);
  const code = mails.map(findSignInCode).find(Boolean);
  if (!code) {
    throw new Error(`No sign-in code was mailed to ${email}`);
  }
  return code;
}

export async function requestSignInCode(email: string): Promise<string> {
  await callFunction('requestCode', {email, language: 'en'});
  return getLastCode(email);
}

export async function signIn(email = createEmail()): Promise<TestUser> {
  const code = await requestSignInCode(email);
  const {token, userId} = await callFunction('verifyCode', {email, code});
  const {idToken} = await callAuth('signInWithCustomToken', {token});
  return {email, userId, idToken, customToken: token};
}

/** Returns the new store's id. */
export async function createStore(
  owner: TestUser,
  overrides: Partial<ApiRequest<'createStore'>> = {},
): Promise<string> {
  const request: ApiRequest<'createStore'> = {
    storeId: randomUUID(),
    settings: {name: 'Toko Uji'},
    utcOffsetMinutes: JAKARTA_UTC_OFFSET_MINUTES,
    language: 'en',
    ...overrides,
  };
  await callFunction('createStore', request, owner);
  return request.storeId;
}

/** Invites a person, by default as a new cashier, and signs them in. */
export async function addEmployee(
  owner: TestUser,
  storeId: string,
  overrides: Partial<ApiRequest<'inviteEmployee'>> = {},
): Promise<TestUser> {
  const request: ApiRequest<'inviteEmployee'> = {
    email: createEmail('employee'),
    role: 'cashier',
    grants: [...DEFAULT_CASHIER_GRANTS],
    storeIds: [storeId],
    language: 'en',
    ...overrides,
  };
  await callFunction('inviteEmployee', request, owner);
  return signIn(request.email);
}
