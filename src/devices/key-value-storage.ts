/** SQLite on Android 11 and older binds at most 999 variables per statement. */
export const MAX_KEYS_PER_CALL = 900;

/** Android cannot read a row that is larger than its 2 MB cursor window. */
export const MAX_VALUE_BYTES = 2_000_000;

/**
 * Durable string storage. Each call is one transaction of at most
 * MAX_KEYS_PER_CALL keys. Concurrent calls are not ordered.
 */
export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}
