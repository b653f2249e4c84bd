import {
  MAX_KEYS_PER_CALL,
  type KeyValueStorage,
} from '../devices/key-value-storage';
import {splitIntoChunks} from '../utils/collections';
import {
  listPartKeys,
  MAX_PART_LENGTH,
  splitEntry,
  type StorageEntry,
} from './value-parts';

// The phone's storage takes at most MAX_KEYS_PER_CALL keys a call. These take any number.

/** Joins the values that `writeAtomically` stored in parts. */
export async function readValues(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<Record<string, string | null>> {
  let values: Record<string, string | null> = {};
  for (let start = 0; start < keys.length; start += MAX_KEYS_PER_CALL) {
    const chunkValues = await storage.getMany(
      keys.slice(start, start + MAX_KEYS_PER_CALL),
    );
    values = start === 0 ? chunkValues : Object.assign(values, chunkValues);
  }
  for (let index = 0; index < keys.length; index++) {
    const key = keys[index] as string;
    const partKeys = listPartKeys(key, values[key]);
    if (partKeys) {
      const parts = await storage.getMany(partKeys);
      values[key] = partKeys.map(partKey => parts[partKey]).join('');
    }
  }
  return values;
}

export async function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | undefined> {
  const text = (await readValues(storage, [key]))[key];
  return text ? JSON.parse(text) : undefined;
}

export async function removeByPrefix(
  storage: KeyValueStorage,
  prefixes: readonly string[],
): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(key =>
    prefixes.some(prefix => key.startsWith(prefix)),
  );
  for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
    await storage.removeMany(chunk);
  }
}

async function applyRedoLog(
  storage: KeyValueStorage,
  entries: readonly StorageEntry[],
  logKeys: string[],
): Promise<void> {
  for (const chunk of splitIntoChunks(entries, MAX_KEYS_PER_CALL)) {
    await storage.setMany(Object.fromEntries(chunk));
  }
  await storage.removeMany(logKeys);
}

/**
 * Writes all of `entries` or none. More than one call's worth goes to a redo log
 * under `logKey` first. After a failure, call `recoverWrite` before any read.
 */
export async function writeAtomically(
  storage: KeyValueStorage,
  logKey: string,
  wholeEntries: readonly StorageEntry[],
): Promise<void> {
  const entries = wholeEntries.flatMap(splitEntry);
  if (entries.length <= MAX_KEYS_PER_CALL) {
    return storage.setMany(Object.fromEntries(entries));
  }
  // Neither keys nor texts hold a raw tab or newline.
  const chunks = splitIntoChunks(
    entries,
    MAX_PART_LENGTH,
    ([key, text]) => key.length + text.length,
  ).map((chunk, index): StorageEntry => [
    `${logKey}/${index}`,
    chunk.map(entry => entry.join('\t')).join('\n'),
  ]);
  const chunkKeys = chunks.map(([key]) => key);
  await storage.setMany({
    ...Object.fromEntries(chunks),
    [logKey]: JSON.stringify(chunkKeys),
  });
  await applyRedoLog(storage, entries, [logKey, ...chunkKeys]);
}

/** Completes a `writeAtomically` that was interrupted after its redo log was saved. */
export async function recoverWrite(
  storage: KeyValueStorage,
  logKey: string,
): Promise<void> {
  const chunkKeys = await readJson<string[]>(storage, logKey);
  if (chunkKeys) {
    const chunks = Object.values(await storage.getMany(chunkKeys));
    const entries = chunks
      .flatMap(chunk => chunk?.split('\n') ?? [])
      .map(line => line.split('\t') as StorageEntry);
    await applyRedoLog(storage, entries, [logKey, ...chunkKeys]);
  }
}
