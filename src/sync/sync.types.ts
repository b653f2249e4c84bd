import type {CollectionName} from '../models/collection.model';

/**
 * Why the server refused a unit. `notMember`: deactivated or removed from the
 * store. `notPermitted`: the role or grant is missing. `handOverFull`: the owner
 * must review earlier records first. `rejected`: any other rule.
 */
export type RefusalReason =
  'notMember' | 'notPermitted' | 'handOverFull' | 'rejected';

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
