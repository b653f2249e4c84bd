import type {StoreRecord} from '../models/record.model';
import type {HandedOverRecord} from '../sync/handover-log';
import type {RefusalReason, SetAsideRecord} from '../sync/sync.types';

/** The active account's sync. Immutable, for `useSyncExternalStore`. */
export interface SyncStatus {
  /** Unsent units of every store, refused ones included. */
  pendingCount: number;
  refusedCount: number;
  /** Records of the active store that failed validation. */
  setAsideCount: number;
  /** False without a network, and after a request that got no reply. */
  isOnline: boolean;
  isSyncing: boolean;
  /** Server time of the last reply; null before the first. */
  lastContactAt: number | null;
  /** How far the phone's clock is ahead of the server's, if far enough to tell the user. */
  clockSkewMs: number | null;
  /** The active store has records that only a newer release can read. */
  isUpdateNeeded: boolean;
  /** The server ended the session; nothing is sent until the person signs in again. */
  isSignInNeeded: boolean;
}

/** Records that are sent together. */
export interface UnsentUnit {
  id: string;
  entries: readonly {storeId: string; record: StoreRecord}[];
  refusal: RefusalReason | null;
}

export interface HandoverOutcome extends HandedOverRecord {
  /** The owner's decision; undefined when the server cannot tell. */
  status: 'pending' | 'accepted' | 'rejected' | undefined;
}

export interface SyncStatusService {
  getStatus(): SyncStatus;
  subscribe(listener: () => void): () => void;
  /** Oldest first. */
  listUnsentUnits(limit: number): Promise<UnsentUnit[]>;
  listSetAsideRecords(): SetAsideRecord[];
  /** The records that the active account last handed over from this phone, newest first. */
  listHandoverOutcomes(): Promise<HandoverOutcome[]>;
  /** Pushes, refused units included, and pulls, without waiting for the backoff. */
  sendNow(): Promise<void>;
  /** Sends the active account's waiting units. */
  pushNow(): Promise<void>;
  /** Reads what is new in the open stores, as after a Function has written records. */
  pullNow(): Promise<void>;
}
