import {
  MAX_KEYS_PER_CALL,
  MAX_VALUE_BYTES,
} from '../../src/devices/key-value-storage';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

export function assertKeyCount(keys: string[]): void {
  if (keys.length > MAX_KEYS_PER_CALL) {
    throw new Error(
      `too many SQL variables: ${keys.length} keys exceed MAX_KEYS_PER_CALL (${MAX_KEYS_PER_CALL})`,
    );
  }
}

export function assertEntriesFit(entries: Record<string, string>): void {
  assertKeyCount(Object.keys(entries));
  for (const [key, value] of Object.entries(entries)) {
    if (
      value.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES &&
      new TextEncoder().encode(value).length > MAX_VALUE_BYTES
    ) {
      throw new Error(
        `Row too big: the value of "${key}" exceeds MAX_VALUE_BYTES (${MAX_VALUE_BYTES})`,
      );
    }
  }
}

export function createDiskFullError(): Error {
  return new Error('database or disk is full (code 13 SQLITE_FULL)');
}
