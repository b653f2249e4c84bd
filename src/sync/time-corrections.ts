import type {KeyValueStorage} from '../devices/key-value-storage';
import {replaceOwnTimes, type TimeMap} from '../domain/record-times';
import type {Position} from '../models/common.model';
import {
  readValues,
  recoverWrite,
  writeAtomically,
} from '../storage/bulk-operations';
import type {StorageEntry} from '../storage/value-parts';
import {createSerialQueue} from '../utils/serial-queue';
import type {OutboxEntry, OutboxUnit} from './outbox';

const REDO_LOG_KEY = 'timeCorrectionLog';
/** Exists from the saving of corrections until every outbox has them. */
const UNAPPLIED_KEY = 'timeCorrectionsUnapplied';

/** The final times of the records that have one id in one store. */
export interface TimeCorrection {
  storeId: string;
  id: string;
  /** Null if they keep their times. */
  change: {timeMap: TimeMap; utcOffsetMinutes: number} | null;
}

type ChangesByKey = ReadonlyMap<string, TimeCorrection['change']>;

function getCorrectionKey(storeId: string, id: string): string {
  return `timeCorrection/${storeId}/${id}`;
}

function listCorrectionKeys({storeId, record}: OutboxEntry): string[] {
  const ids = 'target' in record ? [record.id, record.target.id] : [record.id];
  return ids.map(id => getCorrectionKey(storeId, id));
}

function correctPosition(
  storeId: string,
  {at, id}: Position,
  changes: ChangesByKey,
): Position {
  return {
    at: changes.get(getCorrectionKey(storeId, id))?.timeMap[at] ?? at,
    id,
  };
}

function correctEntry(
  {storeId, record}: OutboxEntry,
  changes: ChangesByKey,
): OutboxEntry {
  const change = changes.get(getCorrectionKey(storeId, record.id));
  const corrected = change
    ? replaceOwnTimes(record, change.timeMap, change.utcOffsetMinutes)
    : {...record};
  if ('target' in corrected) {
    corrected.target = correctPosition(storeId, corrected.target, changes);
  }
  return {storeId, record: corrected};
}

function correctUnit(unit: OutboxUnit, changes: ChangesByKey): OutboxUnit {
  if (unit.hasFinalTimes) {
    return unit;
  }
  const hasFinalTimes = unit.entries.some(({storeId, record}) =>
    changes.has(getCorrectionKey(storeId, record.id)),
  );
  return {
    ...unit,
    entries: unit.entries.map(entry => correctEntry(entry, changes)),
    ...(hasFinalTimes && {hasFinalTimes}),
  };
}

/**
 * The corrections that this phone has decided on. They are saved before any
 * record changes and are never removed, so applying them again after a kill, or
 * to a record that names an old position, gives the same times.
 */
export class TimeCorrections {
  private readonly enqueue = createSerialQueue();

  constructor(private readonly storage: KeyValueStorage) {}

  /** Saves all of `corrections` or none. */
  saveCorrections(corrections: readonly TimeCorrection[]): Promise<void> {
    const entries = corrections.map(({storeId, id, change}): StorageEntry => [
      getCorrectionKey(storeId, id),
      JSON.stringify(change),
    ]);
    return this.enqueue(() =>
      writeAtomically(this.storage, REDO_LOG_KEY, [
        ...entries,
        [UNAPPLIED_KEY, 'true'],
      ]),
    );
  }

  async hasUnappliedCorrections(): Promise<boolean> {
    const texts = await this.readTexts([UNAPPLIED_KEY]);
    return texts[UNAPPLIED_KEY] === 'true';
  }

  markCorrectionsApplied(): Promise<void> {
    return this.enqueue(() => this.storage.removeMany([UNAPPLIED_KEY]));
  }

  /** Returns `units` as the saved corrections make them. It saves nothing. */
  async correctUnits(units: OutboxUnit[]): Promise<OutboxUnit[]> {
    const changes = await this.readChanges(
      units.flatMap(unit => unit.entries).flatMap(listCorrectionKeys),
    );
    return changes.size > 0
      ? units.map(unit => correctUnit(unit, changes))
      : units;
  }

  /** Returns the present position of the record that was saved at `position`. */
  async resolvePosition(
    storeId: string,
    position: Position,
  ): Promise<Position> {
    const changes = await this.readChanges([
      getCorrectionKey(storeId, position.id),
    ]);
    return correctPosition(storeId, position, changes);
  }

  private async readChanges(keys: readonly string[]): Promise<ChangesByKey> {
    const texts = await this.readTexts([...new Set(keys)]);
    return new Map(
      Object.entries(texts).flatMap(([key, text]) =>
        text ? [[key, JSON.parse(text)]] : [],
      ),
    );
  }

  private readTexts(keys: readonly string[]) {
    return this.enqueue(async () => {
      await recoverWrite(this.storage, REDO_LOG_KEY);
      return readValues(this.storage, keys);
    });
  }
}
