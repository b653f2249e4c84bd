import type {Membership} from '../models/member.model';
import type {AdaptiveLimit} from './adaptive-limit';
import type {BackendSession} from './backend';
import type {LocalData} from './local-data';
import type {Outbox, OutboxEntry, OutboxUnit} from './outbox';
import type {PhotoCache} from './photo-cache';

/** What sending one person's outbox needs. */
export interface PushContext {
  userId: string;
  session: BackendSession;
  outbox: Outbox;
  localData: LocalData;
  photos: PhotoCache;
  batchWeight: AdaptiveLimit;
  /** By outbox index: the failed uploads of each large unit since start-up. */
  uploadFailureCounts: Map<number, number>;
  getMonotonicTime(): number;
  /** Reads waiting units, after any correction of their times. */
  readFinalUnits(minIndex: number, limit: number): Promise<OutboxUnit[]>;
  /** Checks the session, and reads the present and former memberships from the server. */
  fetchMemberships(): Promise<readonly Membership[]>;
  /** Stores that have taken all the handovers they can, as learned during this push. */
  fullHandoverStoreIds: Set<string>;
  logHandovers(entries: readonly OutboxEntry[]): Promise<void>;
  reportError(error: unknown): void;
}
