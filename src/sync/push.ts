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
  hasPhoto,
  loadDocuments,
  takeBatch,
} from './outgoing-units';
import type {PushContext} from './push.types';

const UNITS_PER_READ = 200;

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

/** The server does not say which document it refused, or why. */
async function sendBatch(
  context: PushContext,
  batch: readonly OutboxUnit[],
): Promise<void> {
  const units = batch.filter(unit => !isWaitingForReview(context, unit));
  if (units.length === 0 || (await commitBatch(context, units))) {
    return;
  }
  const permitted = await handOverForbiddenUnits(context, units);
  const unsent = await acknowledgeCommittedUnits(context, permitted);
  if (unsent.length < units.length) {
    await sendBatch(context, unsent);
  } else if (units.length > 1) {
    const middle = Math.ceil(units.length / 2);
    await sendBatch(context, units.slice(0, middle));
    await sendBatch(context, units.slice(middle));
  } else if (units[0]?.refusal !== 'rejected') {
    await context.outbox.setRefusal(units, 'rejected');
  } else {
    // A first refusal can also come from access that changed around the request.
    context.reportError(
      new AppError('unitRejected', 'The rules refused a permitted unit twice'),
    );
  }
}

/**
 * Sends a set of the outbox's units, oldest first and one batch at a time. Units
 * with photos go last, and yield to any unit that is appended meanwhile.
 */
export async function pushUnits(
  context: PushContext,
  set: 'waiting' | 'refused',
): Promise<void> {
  const photoUnits: OutboxUnit[] = [];
  let minIndex = 0;
  for (;;) {
    const units = await context.outbox.readUnits(set, minIndex, UNITS_PER_READ);
    const lastUnit = units.at(-1);
    if (lastUnit) {
      minIndex = lastUnit.index + 1;
      photoUnits.push(...units.filter(hasPhoto));
      const otherUnits = units.filter(unit => !hasPhoto(unit));
      while (otherUnits.length > 0) {
        await sendBatch(
          context,
          takeBatch(otherUnits, context.batchWeight.value),
        );
        context.batchWeight.recordSuccess();
      }
    } else if (photoUnits.length > 0) {
      await sendBatch(context, photoUnits.splice(0, 1));
    } else {
      return;
    }
  }
}
