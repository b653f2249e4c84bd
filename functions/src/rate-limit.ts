import {
  FieldValue,
  Timestamp,
  type DocumentReference,
  type WithFieldValue,
} from 'firebase-admin/firestore';
import {AppError} from '../../src/utils/app-error';
import {createDocumentId, getCollection} from './firebase';

export const HOUR_MS = 60 * 60_000;

export interface RateLimit {
  name: string;
  maxCount: {value(): number};
  windowMs: number;
}

interface CounterDocument {
  count: number;
  /** A TTL policy deletes the document after this time. */
  expiresAt: Timestamp;
}

/** The count of one key's events in the current fixed window. */
export interface Counter {
  ref: DocumentReference<CounterDocument>;
  /** Merge this into `ref` to count one event. */
  increment: WithFieldValue<CounterDocument>;
  createRefusal(): AppError;
}

export function getCounter(
  {name, windowMs}: RateLimit,
  key: string,
  now: number,
): Counter {
  const windowEnd = now - (now % windowMs) + windowMs;
  return {
    ref: getCollection<CounterDocument>('rateLimits').doc(
      createDocumentId(name, key, windowEnd),
    ),
    increment: {
      count: FieldValue.increment(1),
      expiresAt: Timestamp.fromMillis(windowEnd),
    },
    createRefusal: () =>
      new AppError('rateLimited', `Rate limit ${name} is exhausted`, {
        retryAfterSeconds: Math.ceil((windowEnd - now) / 1000),
      }),
  };
}

/**
 * Counts one event and throws past the limit. It increments before it reads, so
 * concurrent calls cannot exceed the limit and need no transaction.
 */
export async function consumeRateLimit(
  limit: RateLimit,
  key: string,
  now = Date.now(),
): Promise<void> {
  const counter = getCounter(limit, key, now);
  await counter.ref.set(counter.increment, {merge: true});
  const count = (await counter.ref.get()).data()?.count ?? 0;
  if (count > limit.maxCount.value()) {
    throw counter.createRefusal();
  }
}
