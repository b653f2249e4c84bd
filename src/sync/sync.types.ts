import type {CollectionName} from '../models/collection.model';

/**
 * Why the server refused a unit. `notMember`: deactivated or removed from the
 * store. `notPermitted`: the role or grant is missing. `handoverFull`: the owner
 * must review earlier records first. `rejected`: any other rule.
 */
export type RefusalReason =
  'notMember' | 'notPermitted' | 'handoverFull' | 'rejected';

/** A document that is on the server but counts on no phone of this release. */
export interface SetAsideRecord {
  collection: CollectionName;
  id: string;
  /** Empty if the document names nobody. */
  employeeName: string;
  /** Server time of arrival. */
  receivedAt: number;
  status: 'invalid' | 'newerFormat';
  /** Technical; empty for `newerFormat`. */
  reason: string;
}

/**
 * `catalogue`: the store cannot be used yet. `history`: the till works, but
 * stock and reports are partial. `progress` is from 0 to 1.
 */
export type LoadState =
  {phase: 'catalogue' | 'history'; progress: number} | {phase: 'complete'};
