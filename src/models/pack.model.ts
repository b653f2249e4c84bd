import {DecodeUTF8, Gunzip, gzipSync, strToU8} from 'fflate';
import * as z from 'zod';
import {createTimeSlicer} from '../utils/time-slicing';

// A pack is an immutable, compressed run of one collection's documents in
// (syncedAt, id) order. A collection's packs are numbered from 0 and leave no
// gap. They have the collection's readers, except that a cashier cannot read
// the packs of a `subject` collection. `onDemand` collections have none.

/** No write commits this long after the `syncedAt` that it was given. */
export const SETTLE_DELAY_MS = 5 * 60_000;
export const MAX_PACK_RECORD_COUNT = 500;
/** Fewer records than this stay in the tail. */
export const MIN_PACK_RECORD_COUNT = 25;
export const MAX_PACKS_PER_CALL = 6;

/** A document's `syncedAt` and id, for `startAfter(new Timestamp(seconds, nanoseconds), id)`. */
const syncCursorSchema = z.object({
  seconds: z.int(),
  nanoseconds: z.int(),
  id: z.string(),
});
export type SyncCursor = z.infer<typeof syncCursorSchema>;

export const packManifestSchema = z.object({
  packCount: z.int().min(0),
  /** Records in all the packs. */
  recordCount: z.int().min(0),
  /** The last packed document; the tail starts after it. Null without packs. */
  cursor: syncCursorSchema.nullable(),
});
export type PackManifest = z.infer<typeof packManifestSchema>;

export interface PackEntry {
  cursor: SyncCursor;
  /** The result of `decodeRecord`. It has not been validated. */
  record: unknown;
}

/** The document at this path has one field, `entries`: the bytes of `encodePack`. */
export function getPackPath(
  storeId: string,
  collection: string,
  packIndex: number,
): string {
  return `stores/${storeId}/history/${collection}/packs/${packIndex}`;
}

export function encodePack(entries: readonly PackEntry[]): Uint8Array {
  return gzipSync(strToU8(JSON.stringify(entries)), {mtime: 0});
}

/** About 30 sales. */
const DECODE_CHUNK_BYTES = 4096;

/** Works in time slices: without a JIT, inflating a whole pack would freeze the till. */
export async function decodePack(bytes: Uint8Array): Promise<PackEntry[]> {
  const yieldIfBusy = createTimeSlicer();
  const texts: string[] = [];
  const decoder = new DecodeUTF8(text => texts.push(text));
  const gunzip = new Gunzip((data, isLast) => decoder.push(data, isLast));
  for (let start = 0; start < bytes.length; start += DECODE_CHUNK_BYTES) {
    const end = start + DECODE_CHUNK_BYTES;
    gunzip.push(bytes.subarray(start, end), end >= bytes.length);
    await yieldIfBusy();
  }
  return JSON.parse(texts.join(''));
}
