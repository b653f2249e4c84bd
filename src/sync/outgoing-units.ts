import {getRecordWeight} from '../storage/record-groups';
import {splitIntoChunks, sumBy} from '../utils/collections';
import {AdaptiveLimit} from './adaptive-limit';
import type {OutgoingDocument} from './backend';
import type {OutboxUnit} from './outbox';
import {isPhotoRecord} from './photo-cache';
import type {PushContext} from './push.types';

export const MAX_BATCH_RECORD_COUNT = 50;
/** In the unit of `getRecordWeight`: about 170 kB. */
const MAX_BATCH_WEIGHT = 1000;
const MIN_RECORD_WEIGHT = MAX_BATCH_WEIGHT / MAX_BATCH_RECORD_COUNT;

function hasPhoto(unit: OutboxUnit): boolean {
  return unit.entries.some(({record}) => isPhotoRecord(record));
}

function getUnitWeight(unit: OutboxUnit): number {
  return sumBy(unit.entries, ({record}) =>
    Math.max(MIN_RECORD_WEIGHT, getRecordWeight(record)),
  );
}

/** Whether `unit` has a photo, or is by itself larger than a batch of `maxWeight`. */
export function isLargeUnit(unit: OutboxUnit, maxWeight: number): boolean {
  return (
    hasPhoto(unit) ||
    sumBy(unit.entries, ({record}) => getRecordWeight(record)) > maxWeight
  );
}

export function createBatchWeightLimit(): AdaptiveLimit {
  return new AdaptiveLimit(MIN_RECORD_WEIGHT, MAX_BATCH_WEIGHT);
}

/** Removes the first batch from `units` and returns it. A unit is never split. */
export function takeBatch(
  units: OutboxUnit[],
  maxWeight: number,
): OutboxUnit[] {
  const [batch = []] = splitIntoChunks(units, maxWeight, getUnitWeight);
  return units.splice(0, batch.length);
}

/** Leaves out a photo whose file is gone, so that it cannot hold back its unit. */
export async function loadDocuments(
  {photos}: PushContext,
  units: readonly OutboxUnit[],
): Promise<OutgoingDocument[]> {
  const documents: OutgoingDocument[] = [];
  for (const entry of units.flatMap(unit => unit.entries)) {
    if (!isPhotoRecord(entry.record)) {
      documents.push(entry);
      continue;
    }
    const jpegBase64 = await photos.files.readPhoto(entry.record.id);
    if (jpegBase64 !== null) {
      documents.push({...entry, jpegBase64});
    }
  }
  return documents;
}

/** Drops units that the server holds from the outbox. */
export async function acknowledgeUnits(
  {outbox, photos, userId}: PushContext,
  units: readonly OutboxUnit[],
): Promise<void> {
  if (units.length === 0) {
    return;
  }
  for (const {storeId, record} of units.flatMap(unit => unit.entries)) {
    if (isPhotoRecord(record)) {
      await photos.trackPhoto({storeId, userId, kind: record.kind}, record.id);
    }
  }
  await outbox.acknowledge(units);
}
