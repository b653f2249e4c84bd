import type {KeyValueStorage} from '../../src/devices/key-value-storage';
import {
  assertEntriesFit,
  assertKeyCount,
  createDiskFullError,
} from './storage-limits';

/** Byte counts are string lengths, which is exact for ASCII values. */
export interface StorageStats {
  readCalls: number;
  writeCalls: number;
  keysRead: number;
  keysWritten: number;
  bytesRead: number;
  bytesWritten: number;
}

export interface MemoryStorage extends KeyValueStorage {
  /** The stored data. Direct access is not counted in the stats. */
  readonly entries: Map<string, string>;
  getStats(): StorageStats;
  resetStats(): void;
  /** While the disk is full, `setMany` rejects and stores nothing. */
  setDiskFull(isFull: boolean): void;
  /**
   * Simulates a process kill at the `writeNumber`-th write from now (1 is the
   * next). That write is stored only if `isCommitted`. It rejects either way,
   * as does every call after it until `restart()`.
   */
  killAtWrite(writeNumber: number, options?: {isCommitted: boolean}): void;
  isKilled(): boolean;
  restart(): void;
}

function createEmptyStats(): StorageStats {
  return {
    readCalls: 0,
    writeCalls: 0,
    keysRead: 0,
    keysWritten: 0,
    bytesRead: 0,
    bytesWritten: 0,
  };
}

/** An in-memory KeyValueStorage with the limits of the phone's database. */
export function createMemoryStorage(
  initialEntries: Iterable<[string, string]> = [],
): MemoryStorage {
  const entries = new Map(initialEntries);
  let stats = createEmptyStats();
  let isDiskFull = false;
  let isKilled = false;
  let scheduledKill: {remainingWrites: number; isCommitted: boolean} | null =
    null;

  function assertAlive() {
    if (isKilled) {
      throw new Error('The process was killed by killAtWrite()');
    }
  }

  function runWrite(commit: () => void) {
    assertAlive();
    stats.writeCalls += 1;
    if (scheduledKill) {
      scheduledKill.remainingWrites -= 1;
      isKilled = scheduledKill.remainingWrites === 0;
    }
    if (!isKilled || scheduledKill?.isCommitted) {
      commit();
    }
    assertAlive();
  }

  return {
    entries,
    async getMany(keys) {
      assertAlive();
      assertKeyCount(keys);
      stats.readCalls += 1;
      stats.keysRead += keys.length;
      const values: Record<string, string | null> = {};
      for (const key of keys) {
        const value = entries.get(key) ?? null;
        stats.bytesRead += value?.length ?? 0;
        values[key] = value;
      }
      return values;
    },
    async setMany(newEntries) {
      assertEntriesFit(newEntries);
      if (isDiskFull) {
        throw createDiskFullError();
      }
      runWrite(() => {
        for (const [key, value] of Object.entries(newEntries)) {
          entries.set(key, value);
          stats.keysWritten += 1;
          stats.bytesWritten += value.length;
        }
      });
    },
    async removeMany(keys) {
      assertKeyCount(keys);
      runWrite(() => keys.forEach(key => entries.delete(key)));
    },
    async getAllKeys() {
      assertAlive();
      stats.readCalls += 1;
      return [...entries.keys()];
    },
    getStats: () => ({...stats}),
    resetStats() {
      stats = createEmptyStats();
    },
    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
    killAtWrite(writeNumber, {isCommitted} = {isCommitted: false}) {
      scheduledKill = {remainingWrites: writeNumber, isCommitted};
    },
    isKilled: () => isKilled,
    restart() {
      isKilled = false;
      scheduledKill = null;
    },
  };
}
