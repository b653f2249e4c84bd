import {canCreateRecord} from '../../../src/domain/record-permissions';
import {validateRecord} from '../../../src/domain/record-validation';
import {GRANTS} from '../../../src/models/access.model';
import {
  HANDOVER_LIMITS,
  type HandoverStatus,
  type RecordKey,
} from '../../../src/models/handover.model';
import type {MemoryCallables, MemoryStore} from '../memory-database';

function getHandoverId(userId: string, {kind, id}: RecordKey): string {
  return `${userId}-${kind}-${id}`;
}

function getStatus(
  store: MemoryStore,
  userId: string,
  key: RecordKey,
): HandoverStatus {
  const document = store.getCollectionOf(key).getDocument(key.id);
  return document && JSON.parse(document.json).employeeId === userId
    ? 'accepted'
    : (store.handovers.get(getHandoverId(userId, key))?.status ??
        'notSubmitted');
}

function listPending(store: MemoryStore) {
  return [...store.handovers.values()].filter(
    ({status}) => status === 'pending',
  );
}

export const HANDOVER_CALLABLES: MemoryCallables = {
  submitHandover(database, {storeId, items}, caller) {
    const {userId} = caller;
    const {store, member} = database.requireMember(
      storeId,
      caller,
      'presentOrFormer',
    );
    const statuses = items.map(({record, jpegBase64}): HandoverStatus => {
      const status = getStatus(store, userId, record);
      if (status !== 'notSubmitted') {
        return status;
      }
      const validation = validateRecord(record, store.utcOffsetMinutes);
      if (
        validation.status !== 'valid' ||
        !canCreateRecord(
          {role: 'cashier', grants: GRANTS},
          userId,
          validation.record,
        )
      ) {
        return 'ineligible';
      }
      const ownPending = listPending(store).filter(
        ({submitterId}) => submitterId === userId,
      );
      if (ownPending.length >= HANDOVER_LIMITS.pendingCount) {
        return 'notSubmitted';
      }
      const handoverId = getHandoverId(userId, record);
      store.handovers.set(handoverId, {
        handoverId,
        record: validation.record,
        jpegBase64,
        status: 'pending',
        submitterId: userId,
        submitterName: member.displayName,
        submittedAt: database.getTime(),
      });
      return 'pending';
    });
    return {statuses};
  },

  getHandoverStatuses(database, {storeId, records}, caller) {
    const {store} = database.requireMember(storeId, caller, 'presentOrFormer');
    return {statuses: records.map(key => getStatus(store, caller.userId, key))};
  },

  listHandovers(database, {storeId}, caller) {
    const pending = listPending(
      database.requireMember(storeId, caller, 'owner').store,
    );
    const handovers = pending
      .sort((a, b) => a.record.at - b.record.at)
      .slice(0, HANDOVER_LIMITS.batchSize)
      .map(({status, jpegBase64, ...handover}) => handover);
    return {handovers, pendingCount: pending.length};
  },

  resolveHandovers(database, {storeId, handoverIds, decision}, caller) {
    const {store} = database.requireMember(storeId, caller, 'owner');
    for (const handover of listPending(store)) {
      const {handoverId, record, jpegBase64} = handover;
      if (handoverIds.includes(handoverId)) {
        const collection = store.getCollectionOf(record);
        const isAccepted =
          decision === 'accepted' && !collection.getDocument(record.id);
        handover.status = isAccepted ? 'accepted' : 'rejected';
        if (isAccepted) {
          collection.addDocument(record, database.getTime(), jpegBase64);
        }
      }
    }
    return {};
  },
};
