import type {CollectionName} from '../models/collection.model';
import type {PackEntry} from '../models/pack.model';
import {getCursorTime} from './collection-cursor';
import type {CollectionState} from './pull-state';

/** One step in reading a collection: documents in cursor order, and what they add to its state. */
export interface CollectionBatch {
  collection: CollectionName;
  entries: readonly PackEntry[];
  /** A server time before the read began. Without it, no entry counts as settled. */
  readTime?: number;
  /** The entries follow the settled cursor instead of the head, and are all settled. */
  isPacked?: boolean;
  /** Saved with the last of the entries. */
  changes?: Partial<CollectionState>;
  /** No batch of this collection follows. */
  isLast?: boolean;
}

export interface BatchReader {
  readBatch(): Promise<CollectionBatch>;
}

/** Requests each batch as soon as the previous one is handed out. */
function addPrefetch(reader: BatchReader): BatchReader {
  let nextBatch: Promise<CollectionBatch> | undefined;
  return {
    async readBatch() {
      const batch = await (nextBatch ?? reader.readBatch());
      if (!batch.isLast) {
        nextBatch = reader.readBatch();
        // The next call rethrows; after another failure there is no next call.
        nextBatch.catch(() => {});
      }
      return batch;
    },
  };
}

/** No later batch of the collection has a `syncedAt` before this time. */
function getCoveredTime({entries, isLast}: CollectionBatch): number {
  if (isLast) {
    return Infinity;
  }
  const lastEntry = entries.at(-1);
  return lastEntry ? getCursorTime(lastEntry.cursor) : -Infinity;
}

/** Splits `batch` after the entries with a `syncedAt` up to `maxTime`. */
function splitBatch(
  batch: CollectionBatch,
  maxTime: number,
): {prefix: CollectionBatch; remainder?: CollectionBatch} {
  const {entries} = batch;
  const index = entries.findIndex(
    ({cursor}) => getCursorTime(cursor) > maxTime,
  );
  if (index === -1) {
    return {prefix: batch};
  }
  const {changes, isLast, ...source} = batch;
  return {
    prefix: {...source, entries: entries.slice(0, index)},
    remainder: {...batch, entries: entries.slice(index)},
  };
}

/**
 * Reads each of `readers` to its end, and saves their documents merged in
 * `syncedAt` order, so that ledgers are appended to instead of replayed. The
 * next batches download while `saveBatches` runs.
 */
export async function mergeBatches(
  readers: readonly BatchReader[],
  saveBatches: (batches: CollectionBatch[]) => Promise<void>,
): Promise<void> {
  let unfinished: {reader: BatchReader; remainder?: CollectionBatch}[] =
    readers.map(reader => ({reader: addPrefetch(reader)}));
  while (unfinished.length > 0) {
    const current = await Promise.all(
      unfinished.map(async ({reader, remainder}) => ({
        reader,
        batch: remainder ?? (await reader.readBatch()),
      })),
    );
    const maxTime = Math.min(
      ...current.map(({batch}) => getCoveredTime(batch)),
    );
    const splits = current.map(({reader, batch}) => ({
      reader,
      ...splitBatch(batch, maxTime),
    }));
    await saveBatches(splits.map(({prefix}) => prefix));
    unfinished = splits.filter(({prefix}) => !prefix.isLast);
  }
}
