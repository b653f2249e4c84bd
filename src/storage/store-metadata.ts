import type {CollectionName} from '../models/collection.model';
import type {DayRange} from '../models/common.model';
import type {PendingValuations} from './stock-valuation';

/** Raise this when a projection or a derived layout changes: phones then rebuild from their records. */
export const DERIVED_VERSION = 3;

export interface AttachedUser {
  /** What this person may read. Their private partition holds nothing else. */
  collections: CollectionName[];
  valuationBacklog: PendingValuations;
}

export interface StoreMetadata {
  /** 0 during a rebuild. */
  derivedVersion: number;
  utcOffsetMinutes: number;
  /** No totals lie outside these days. */
  postedDays: DayRange | null;
  users: Record<string, AttachedUser>;
  /** Key prefixes whose removal has begun and must be completed. */
  purgePrefixes: string[];
}

export const EMPTY_METADATA: StoreMetadata = {
  derivedVersion: DERIVED_VERSION,
  utcOffsetMinutes: 0,
  postedDays: null,
  users: {},
  purgePrefixes: [],
};
