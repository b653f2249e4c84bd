import {Timestamp} from 'firebase-admin/firestore';
import {createHmac, randomInt, timingSafeEqual} from 'node:crypto';
import {DAY_MS} from '../../../src/domain/day';
import {SIGN_IN_CODE_LENGTH} from '../../../src/models/api.model';
import {AppError} from '../../../src/utils/app-error';
import {createDocumentId, firestore, getCollection} from '../firebase';
import {getCounter, type RateLimit} from '../rate-limit';
import {SIGN_IN_CODE_KEY, WRONG_CODES_PER_ADDRESS_PER_DAY} from '../settings';

export const CODE_VALID_MINUTES = 10;
export const RESEND_DELAY_SECONDS = 30;
const MAX_ATTEMPT_COUNT = 5;

// Kept apart from the code, so that a resend does not reset it.
const WRONG_CODE_LIMIT: RateLimit = {
  name: 'wrongCodesPerAddress',
  maxCount: WRONG_CODES_PER_ADDRESS_PER_DAY,
  windowMs: DAY_MS,
};

interface CodeDocument {
  codeHash: Buffer;
  attemptCount: number;
  sentAt: number;
  /** A TTL policy deletes the document after this time. */
  expiresAt: Timestamp;
}

export function getCodeRef(email: string) {
  return getCollection<CodeDocument>('signInCodes').doc(
    createDocumentId(email),
  );
}

// Keyed, because a plain hash of six digits is reversed by trying them all.
function hashCode(email: string, code: string): Buffer {
  return createHmac('sha256', SIGN_IN_CODE_KEY.value())
    .update(`${code}:${email}`)
    .digest();
}

/** Stores a new code for `email` in place of any earlier one, and returns it. */
export async function issueCode(email: string, now: number): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
  const codeRef = getCodeRef(email);
  await firestore.runTransaction(async transaction => {
    const previousSentAt = (await transaction.get(codeRef)).data()?.sentAt ?? 0;
    const retryAfterSeconds = Math.ceil(
      RESEND_DELAY_SECONDS - (now - previousSentAt) / 1000,
    );
    if (retryAfterSeconds > 0) {
      throw new AppError(
        'resendTooSoon',
        `A code was sent less than ${RESEND_DELAY_SECONDS} s ago`,
        {retryAfterSeconds},
      );
    }
    transaction.set(codeRef, {
      codeHash: hashCode(email, code),
      attemptCount: 0,
      sentAt: now,
      expiresAt: Timestamp.fromMillis(now + CODE_VALID_MINUTES * 60_000),
    });
  });
  return code;
}

/** Uses up the code of `email`, or throws the refusal. */
export async function consumeCode(
  email: string,
  code: string,
  now = Date.now(),
): Promise<void> {
  const codeRef = getCodeRef(email);
  const wrongCodes = getCounter(WRONG_CODE_LIMIT, email, now);
  // The refusal is returned: throwing would roll back the attempt's count.
  const refusal = await firestore.runTransaction(async transaction => {
    const stored = (await transaction.get(codeRef)).data();
    const wrongCount =
      (await transaction.get(wrongCodes.ref)).data()?.count ?? 0;
    if (wrongCount >= WRONG_CODE_LIMIT.maxCount.value()) {
      return wrongCodes.createRefusal();
    }
    if (!stored || stored.expiresAt.toMillis() <= now) {
      return new AppError('codeExpired', 'The address has no unexpired code');
    }
    if (stored.attemptCount >= MAX_ATTEMPT_COUNT) {
      return new AppError(
        'tooManyAttempts',
        `The code has had ${MAX_ATTEMPT_COUNT} failed attempts`,
      );
    }
    if (!timingSafeEqual(stored.codeHash, hashCode(email, code))) {
      transaction.update(codeRef, {attemptCount: stored.attemptCount + 1});
      transaction.set(wrongCodes.ref, wrongCodes.increment, {merge: true});
      return new AppError('wrongCode', 'The code does not match');
    }
    transaction.delete(codeRef);
    return undefined;
  });
  if (refusal) {
    throw refusal;
  }
}
