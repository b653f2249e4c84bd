import type {KeyValueStorage} from '../devices/key-value-storage';
import {createTimeSlicer} from '../utils/time-slicing';
import {readValues, type StorageEntry} from './bulk-operations';

/**
 * The stored values that one operation has read. The caller mutates them in
 * place and marks them; dropping the transaction drops its changes.
 */
export class Transaction {
  /** Await this in long loops, so that the till keeps answering. */
  readonly yieldIfBusy = createTimeSlicer();
  /** Characters read so far; a measure of the memory held. */
  loadedLength = 0;
  private readonly texts = new Map<string, string | null>();
  private readonly values = new Map<string, unknown>();
  private readonly changedKeys = new Set<string>();

  constructor(private readonly storage: KeyValueStorage) {}

  /** Reads `keys` in as few storage calls as possible. */
  async preload(keys: readonly string[]): Promise<void> {
    const missingKeys = keys.filter(key => !this.texts.has(key));
    const texts = await readValues(this.storage, missingKeys);
    for (const key of missingKeys) {
      this.texts.set(key, texts[key] ?? null);
      this.loadedLength += texts[key]?.length ?? 0;
    }
  }

  /** `decode` runs once, on the parsed JSON or on undefined if `key` is absent. */
  async get<Stored, Value = Stored>(
    key: string,
    decode: (stored: Stored | undefined) => Value,
  ): Promise<Value> {
    if (!this.texts.has(key)) {
      await this.preload([key]);
    }
    if (!this.values.has(key)) {
      const text = this.texts.get(key);
      this.values.set(key, decode(text ? JSON.parse(text) : undefined));
      this.texts.set(key, null);
    }
    return this.values.get(key) as Value;
  }

  /** A map is stored as its array of entries. */
  getMap<Value>(key: string): Promise<Map<string, Value>> {
    return this.get<[string, Value][], Map<string, Value>>(
      key,
      entries => new Map(entries),
    );
  }

  set(key: string, value: unknown): void {
    this.texts.set(key, null);
    this.values.set(key, value);
    this.changedKeys.add(key);
  }

  async serializeChanges(): Promise<StorageEntry[]> {
    const entries: StorageEntry[] = [];
    for (const key of this.changedKeys) {
      const value = this.values.get(key);
      entries.push([
        key,
        JSON.stringify(value instanceof Map ? Array.from(value) : value),
      ]);
      await this.yieldIfBusy();
    }
    return entries;
  }
}
