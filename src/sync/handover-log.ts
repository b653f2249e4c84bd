import type {KeyValueStorage} from '../devices/key-value-storage';
import type {RecordKey} from '../models/handover.model';
import {readJson} from '../storage/bulk-operations';
import type {OutboxEntry} from './outbox';

/** Holds none of the record's content, which may no longer be the writer's to keep. */
export interface HandedOverRecord extends RecordKey {
  storeId: string;
  at: number;
}

const MAX_RECORD_COUNT = 20;

function getLogKey(userId: string): string {
  return `handoverLog/${userId}`;
}

/** Returns the records that `userId` last handed over from this phone, newest first. */
export async function readHandoverLog(
  storage: KeyValueStorage,
  userId: string,
): Promise<HandedOverRecord[]> {
  return (await readJson<HandedOverRecord[]>(storage, getLogKey(userId))) ?? [];
}

/** Idempotent by each record's kind and id. */
export async function addToHandoverLog(
  storage: KeyValueStorage,
  userId: string,
  entries: readonly OutboxEntry[],
): Promise<void> {
  if (entries.length === 0) {
    return;
  }
  const added = entries.map(({storeId, record: {kind, id, at}}) => ({
    storeId,
    kind,
    id,
    at,
  }));
  const earlier = (await readHandoverLog(storage, userId)).filter(
    ({kind, id}) =>
      !added.some(other => other.kind === kind && other.id === id),
  );
  const records = [...added, ...earlier]
    .sort((a, b) => b.at - a.at)
    .slice(0, MAX_RECORD_COUNT);
  await storage.setMany({[getLogKey(userId)]: JSON.stringify(records)});
}

export function eraseHandoverLog(
  storage: KeyValueStorage,
  userId: string,
): Promise<void> {
  return storage.removeMany([getLogKey(userId)]);
}
