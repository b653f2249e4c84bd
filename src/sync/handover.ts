import {HANDOVER_LIMITS, type HandoverStatus} from '../models/handover.model';
import type {StoreRecord} from '../models/record.model';
import {groupBy, splitIntoChunks} from '../utils/collections';
import type {OutgoingDocument} from './backend';
import {hasErrorCode} from './backend-error';
import type {OutboxUnit} from './outbox';
import {acknowledgeUnits, loadDocuments} from './outgoing-units';
import type {PushContext} from './push.types';

type StatusRequest = (
  storeId: string,
  documents: OutgoingDocument[],
) => Promise<{statuses: HandoverStatus[]}>;

/** A unit has the first of these statuses that any of its records has. */
const STATUS_PRECEDENCE: readonly HandoverStatus[] = [
  'ineligible',
  'notSubmitted',
  'pending',
  'rejected',
];

async function requestStatuses(
  documents: readonly OutgoingDocument[],
  sendRequest: StatusRequest,
): Promise<Map<StoreRecord, HandoverStatus>> {
  const statusByRecord = new Map<StoreRecord, HandoverStatus>();
  for (const [storeId, storeDocuments] of groupBy(
    documents,
    document => document.storeId,
  )) {
    for (const chunk of splitIntoChunks(
      storeDocuments,
      HANDOVER_LIMITS.batchSize,
    )) {
      const {statuses} = await sendRequest(storeId, chunk).catch(error => {
        // The store was deleted, or the request can never be valid.
        if (hasErrorCode(error, 'permissionDenied', 'invalidRequest')) {
          return {statuses: []};
        }
        throw error;
      });
      chunk.forEach(({record}, index) =>
        statusByRecord.set(record, statuses[index] ?? 'ineligible'),
      );
    }
  }
  return statusByRecord;
}

function groupByStatus(
  units: readonly OutboxUnit[],
  statusByRecord: ReadonlyMap<StoreRecord, HandoverStatus>,
): (...statuses: HandoverStatus[]) => OutboxUnit[] {
  const unitsByStatus = groupBy(
    units,
    ({entries}) =>
      STATUS_PRECEDENCE.find(status =>
        entries.some(({record}) => statusByRecord.get(record) === status),
      ) ?? 'accepted',
  );
  return (...statuses) =>
    statuses.flatMap(status => unitsByStatus.get(status) ?? []);
}

/**
 * Gives the owner, for approval, units that their writer may no longer send.
 * They stop counting on this phone, and an accepted one returns by pull. A unit
 * that the server does not take stays in the outbox as refused.
 */
export async function handOverUnits(
  context: PushContext,
  units: readonly OutboxUnit[],
  refusal: 'notMember' | 'notPermitted',
): Promise<void> {
  const {session, outbox, localData, userId} = context;

  // Units that reached the store before access was lost keep counting.
  const knownStatuses = await requestStatuses(
    units.flatMap(unit => unit.entries),
    (storeId, documents) =>
      session.callFunction('getHandoverStatuses', {
        storeId,
        records: documents.map(({record: {kind, id}}) => ({kind, id})),
      }),
  );
  const committed = groupByStatus(units, knownStatuses)('accepted');
  await localData.restoreEntries(
    userId,
    committed.flatMap(unit => unit.entries),
  );
  await acknowledgeUnits(context, committed);

  // Retracting after the submission could remove an accepted record that a pull
  // had just passed, and no later pull would bring it back.
  const uncommitted = units.filter(unit => !committed.includes(unit));
  const entries = uncommitted.flatMap(unit => unit.entries);
  await outbox.setRefusal(uncommitted, refusal);
  await localData.retractEntries(userId, entries);
  const statuses = await requestStatuses(
    await loadDocuments(context, uncommitted),
    (storeId, documents) =>
      session.callFunction('submitHandover', {
        storeId,
        items: documents.map(({storeId: _, ...item}) => item),
      }),
  );
  await localData.restoreEntries(
    userId,
    entries.filter(({record}) => statuses.get(record) === 'accepted'),
  );
  const selectUnits = groupByStatus(uncommitted, statuses);
  await context.logHandovers(
    selectUnits('pending', 'rejected').flatMap(unit => unit.entries),
  );
  await acknowledgeUnits(
    context,
    selectUnits('accepted', 'pending', 'rejected'),
  );
  const unsubmitted = selectUnits('notSubmitted');
  await outbox.setRefusal(unsubmitted, 'handoverFull');
  for (const {storeId} of unsubmitted.flatMap(unit => unit.entries)) {
    context.fullHandoverStoreIds.add(storeId);
  }
}

/** Whether sending `unit` again is pointless until the owner has reviewed earlier ones. */
export function isWaitingForReview(
  context: PushContext,
  {refusal, entries}: OutboxUnit,
): boolean {
  return (
    refusal === 'handoverFull' &&
    entries.some(({storeId}) => context.fullHandoverStoreIds.has(storeId))
  );
}
