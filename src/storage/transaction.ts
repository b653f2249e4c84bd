import type {KeyValueStorage} from '../devices/key-value-storage';
import {createTimeSlicer} from '../utils/time-slicing';
import {readValues} from './bulk-operations';
import type {StorageEntry} from './value-parts';

export interface Serializable {
  /** The text must hold no tab or newline. */
  serialize(): string;
}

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
  private readonly values = new Map<string, Serializable>();
  private readonly changedValues = new Map<string, Serializable>();

  constructor(private readonly storage: KeyValueStorage) {}

  /** Reads `keys` in as few storage calls as possible. */
  async preload(keys: readonly string[]): Promise<void> {
    const missingKeys = keys.filter(key => !this.texts.has(key));
    if (missingKeys.length > 0) {
      const texts = await readValues(this.storage, missingKeys);
      missingKeys.forEach(key => {
        const text = texts[key] ?? null;
        this.texts.set(key, text);
        this.loadedLength += text?.length ?? 0;
      });
    }
  }

  /** `parse` runs once, on the stored text or on null if `key` is absent. */
  async get<Value extends Serializable>(
    key: string,
    parse: (text: string | null) => Value,
  ): Promise<Value> {
    let value = this.values.get(key);
    if (!value) {
      if (!this.texts.has(key)) {
        await this.preload([key]);
      }
      value = parse(this.texts.get(key) ?? null);
      this.values.set(key, value);
      this.texts.set(key, null);
    }
    return value as Value;
  }

  set(key: string, value: Serializable): void {
    this.values.set(key, value);
    this.changedValues.set(key, value);
  }

  setJson(key: string, value: unknown): void {
    this.set(key, {serialize: () => JSON.stringify(value)});
  }

  async serializeChanges(): Promise<StorageEntry[]> {
    const entries: StorageEntry[] = [];
    for (const [key, value] of this.changedValues) {
      entries.push([key, value.serialize()]);
      await this.yieldIfBusy();
    }
    return entries;
  }
}
