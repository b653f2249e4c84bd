import {canCreateRecord} from '../domain/record-permissions';
import {COLLECTION_BY_KIND} from '../models/collection.model';
import type {Membership} from '../models/member.model';
import {AppError} from '../utils/app-error';
import {groupBy} from '../utils/collections';
import {hasErrorCode} from './backend-error';
import {handOverUnits, isWaitingForReview} from './handover';
import type {OutboxUnit} from './outbox';
import {
  acknowledgeUnits,
  isLargeUnit,
  loadDocuments,
  MAX_BATCH_RECORD_COUNT,
  takeBatch,
} from './outgoing-units';
import type {PushContext} from './push.types';

const UNITS_PER_READ = 200;
/** A link that commits a full batch in this time has room for two within the timeout. */
const FAST_COMMIT_MS = 5000;

function findAccessRefusal(
  {entries}: OutboxUnit,
  userId: string,
  memberships: readonly Membership[],
): 'notMember' | 'notPermitted' | null {
  for (const {storeId, record} of entries) {
    const membership = memberships.find(other => other.storeId === storeId);
    if (!membership?.active) {
      return 'notMember';
    }
    if (!canCreateRecord(membership, userId, record)) {
      return 'notPermitted';
    }
  }
  return null;
}

/** A unit commits as a whole, so its first document answers for all of it. */
async function isOnServer(
  context: PushContext,
  unit: OutboxUnit,
): Promise<boolean> {
  const [first] = await loadDocuments(context, [unit]);
  if (!first) {
    return false;
  }
  const {storeId, record} = first;
  try {
    const document = await context.session.readDocument(
      {storeId, collection: COLLECTION_BY_KIND[record.kind]},
      record.id,
    );
    const {at, employeeId}: Record<string, unknown> = Object(document?.record);
    return at === record.at && employeeId === record.employeeId;
  } catch (error) {
    if (hasErrorCode(error, 'permissionDenied')) {
      return false;
    }
    throw error;
  }
}

/** Acknowledges the units whose earlier reply was lost, and returns the rest. */
async function acknowledgeCommittedUnits(
  context: PushContext,
  units: readonly OutboxUnit[],
): Promise<OutboxUnit[]> {
  const isCommitted = await Promise.all(
    units.map(unit => isOnServer(context, unit)),
  );
  const committed = units.filter((_, index) => isCommitted[index]);
  await context.localData.restoreEntries(
    context.userId,
    committed.flatMap(unit => unit.entries),
  );
  await acknowledgeUnits(context, committed);
  return units.filter((_, index) => !isCommitted[index]);
}

/** Hands over the units that the person may no longer send, and returns the rest. */
async function handOverForbiddenUnits(
  context: PushContext,
  units: readonly OutboxUnit[],
): Promise<OutboxUnit[]> {
  const memberships = await context.fetchMemberships();
  const unitsByRefusal = groupBy(units, unit =>
    findAccessRefusal(unit, context.userId, memberships),
  );
  for (const [refusal, forbiddenUnits] of unitsByRefusal) {
    if (refusal) {
      await handOverUnits(context, forbiddenUnits, refusal);
    }
  }
  return unitsByRefusal.get(null) ?? [];
}

/** Returns false if the server refused the batch. */
async function commitBatch(
  context: PushContext,
  units: readonly OutboxUnit[],
): Promise<boolean> {
  const documents = await loadDocuments(context, units);
  try {
    await context.session.createDocuments(documents);
  } catch (error) {
    if (hasErrorCode(error, 'permissionDenied', 'invalidRequest')) {
      return false;
    }
    throw error;
  }
  await acknowledgeUnits(context, units);
  return true;
}

/** Commits `batches` concurrently, then resolves their refusals one at a time. */
async function sendBatches(
  context: PushContext,
  batches: readonly (readonly OutboxUnit[])[],
): Promise<void> {
  const commits = batches
    .map(batch => batch.filter(unit => !isWaitingForReview(context, unit)))
    .filter(units => units.length > 0)
    .map(units => ({units, isAccepted: commitBatch(context, units)}));
  // No commit may outlive this push, or the next push would send its units again.
  await Promise.allSettled(commits.map(({isAccepted}) => isAccepted));
  for (const {units, isAccepted} of commits) {
    if (!(await isAccepted)) {
      await resolveRefusal(context, units);
    }
  }
}

/** The server does not say which document it refused, or why. */
async function resolveRefusal(
  context: PushContext,
  units: readonly OutboxUnit[],
): Promise<void> {
  const permitted = await handOverForbiddenUnits(context, units);
  const unsent = await acknowledgeCommittedUnits(context, permitted);
  if (unsent.length < units.length) {
    await sendBatches(context, [unsent]);
  } else if (units.length > 1) {
    const middle = Math.ceil(units.length / 2);
    await sendBatches(context, [units.slice(0, middle)]);
    await sendBatches(context, [units.slice(middle)]);
  } else if (units[0]?.refusal !== 'rejected') {
    await context.outbox.setRefusal(units, 'rejected');
  } else {
    // A first refusal can also come from access that changed around the request.
    context.reportError(
      new AppError('unitRejected', 'The rules refused a permitted unit twice'),
    );
  }
}

/** Takes the unit that has failed least often out of `largeUnits`, and sends it. */
async function sendLargeUnit(
  context: PushContext,
  largeUnits: OutboxUnit[],
): Promise<void> {
  const {uploadFailureCounts} = context;
  const countFailures = ({index}: OutboxUnit) =>
    uploadFailureCounts.get(index) ?? 0;
  const unit = largeUnits.reduce((best, other) =>
    countFailures(other) < countFailures(best) ? other : best,
  );
  largeUnits.splice(largeUnits.indexOf(unit), 1);
  try {
    // A request is not cancelled by its timeout, so it may have arrived since.
    const unsent =
      countFailures(unit) > 0
        ? await acknowledgeCommittedUnits(context, [unit])
        : [unit];
    await sendBatches(context, [unsent]);
    uploadFailureCounts.delete(unit.index);
  } catch (error) {
    uploadFailureCounts.set(unit.index, countFailures(unit) + 1);
    throw error;
  }
}

/**
 * Sends a set of the outbox's units, oldest first, one batch at a time or two on
 * a fast link. Large units go last and alone, and yield to any unit that is
 * appended meanwhile, so one that keeps timing out blocks no other.
 */
export async function pushUnits(
  context: PushContext,
  set: 'waiting' | 'refused',
): Promise<void> {
  const {outbox, batchWeight, uploadFailureCounts, getMonotonicTime} = context;
  const smallUnits: OutboxUnit[] = [];
  const largeUnits: OutboxUnit[] = [];
  let minIndex = 0;
  let batchCount = 1;

  /** Reads until `smallUnits` holds more than two batches, or the set is exhausted. */
  async function fillQueues() {
    while (smallUnits.length <= 2 * MAX_BATCH_RECORD_COUNT) {
      const units = await (set === 'waiting'
        ? context.readFinalUnits(minIndex, UNITS_PER_READ)
        : outbox.readUnits(set, minIndex, UNITS_PER_READ));
      for (const unit of units) {
        const isLarge =
          uploadFailureCounts.has(unit.index) ||
          isLargeUnit(unit, batchWeight.value);
        (isLarge ? largeUnits : smallUnits).push(unit);
        minIndex = unit.index + 1;
      }
      if (units.length < UNITS_PER_READ) {
        return;
      }
    }
  }

  async function sendSmallUnits() {
    const startTime = getMonotonicTime();
    const batches = Array.from({length: batchCount}, () =>
      takeBatch(smallUnits, batchWeight.value),
    );
    await sendBatches(context, batches);
    batchWeight.recordSuccess();
    const wereBatchesFull = smallUnits.length > 0;
    const isLinkFast = getMonotonicTime() - startTime <= FAST_COMMIT_MS;
    batchCount = wereBatchesFull && isLinkFast ? 2 : 1;
  }

  for (;;) {
    await fillQueues();
    if (smallUnits.length > 0) {
      await sendSmallUnits();
    } else if (largeUnits.length > 0) {
      await sendLargeUnit(context, largeUnits);
    } else {
      return;
    }
  }
}
