import type {RecordKey} from '../../../src/models/handover.model';
import type {StoreRecord} from '../../../src/models/record.model';
import {createDocumentId, getCollection} from '../firebase';

export interface Handover {
  status: 'pending' | 'accepted' | 'rejected';
  submitterId: string;
  submitterName: string;
  submittedAt: number;
  record: StoreRecord;
  jpeg: Buffer | null;
  /** The owner who accepted or rejected the record. */
  resolverId: string | null;
}

export function getHandoverCollection(storeId: string) {
  return getCollection<Handover>(`stores/${storeId}/handovers`);
}

export function queryPendingHandovers(storeId: string) {
  return getHandoverCollection(storeId).where('status', '==', 'pending');
}

export function getHandoverRef(
  storeId: string,
  submitterId: string,
  {kind, id}: RecordKey,
) {
  return getHandoverCollection(storeId).doc(
    createDocumentId(submitterId, kind, id),
  );
}
