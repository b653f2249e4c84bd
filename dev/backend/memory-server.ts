import type {RecordKey} from '../../src/models/handover.model';
import {
  MAX_PACK_RECORD_COUNT,
  MIN_PACK_RECORD_COUNT,
} from '../../src/models/pack.model';
import type {StoreRecord} from '../../src/models/record.model';
import {
  createEmptyUsage,
  MemoryDatabase,
  type ServerUsage,
} from './memory-database';
import {openMemorySession, type ServerFaults} from './memory-session';
import type {TestServer} from './test-server';

export interface MemoryServer extends TestServer {
  /** Set a property to inject that fault. */
  faults: ServerFaults;
  getTime(): number;
  /** Moves only the server's clock, for example past the settle delay. */
  advanceTime(durationMs: number): void;
  getUsage(): ServerUsage;
  resetUsage(): void;
  listRecords(storeId: string): StoreRecord[];
  /** Writes documents with no rule and no validation. */
  seedRecords(
    storeId: string,
    records: readonly RecordKey[],
    options?: {syncedAt?: number},
  ): void;
}

/** An in-memory stand-in for Firestore, its rules and the callables. It has no rate limits. */
export function createMemoryServer({
  packSize = {min: MIN_PACK_RECORD_COUNT, max: MAX_PACK_RECORD_COUNT},
} = {}): MemoryServer {
  let clockOffsetMs = 0;
  const getTime = () => Date.now() + clockOffsetMs;
  const database = new MemoryDatabase(getTime, packSize);
  const faults: ServerFaults = {};

  return {
    faults,
    getTime,
    createBackend: () => ({
      openSession: email => openMemorySession(database, faults, email),
    }),
    async getSignInCode(email) {
      const code = database.signInCodesByEmail.get(email);
      if (code === undefined) {
        throw new Error(`No sign-in code was sent to ${email}`);
      }
      return code;
    },
    advanceTime(durationMs) {
      clockOffsetMs += durationMs;
    },
    getUsage: () => ({...database.usage}),
    resetUsage() {
      database.usage = createEmptyUsage();
    },
    listRecords: storeId => database.getStore(storeId).listRecords(),
    seedRecords(storeId, records, {syncedAt = getTime()} = {}) {
      const store = database.getStore(storeId);
      for (const record of records) {
        store.getCollectionOf(record).addDocument(record, syncedAt);
      }
    },
  };
}
