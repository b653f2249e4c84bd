import {randomUUID} from 'node:crypto';
import type {ApiRequest} from '../../src/models/api.model';
import type {Membership} from '../../src/models/member.model';
import {AppError} from '../../src/utils/app-error';
import {callFunction, type TestUser} from '../emulator/client';

/** Resolves to `ok`, or to the code of the refusal. */
export async function getOutcome(call: Promise<unknown>): Promise<string> {
  try {
    await call;
    return 'ok';
  } catch (error) {
    if (error instanceof AppError) {
      return error.code;
    }
    throw error;
  }
}

export function createCheckInRequest(
  overrides: Partial<ApiRequest<'checkIn'>> = {},
): ApiRequest<'checkIn'> {
  return {
    installationId: randomUUID(),
    deviceName: 'Phone',
    reports: [],
    ...overrides,
  };
}

export async function getMembership(
  user: TestUser,
  storeId: string,
  overrides: Partial<ApiRequest<'checkIn'>> = {},
): Promise<Membership | undefined> {
  const {memberships} = await callFunction(
    'checkIn',
    createCheckInRequest(overrides),
    user,
  );
  return memberships.find(membership => membership.storeId === storeId);
}

export function toCaller({userId, email}: TestUser) {
  return {uid: userId, email};
}
