import {
  createTimeMap,
  listOwnTimes,
  type TimeBounds,
} from '../domain/record-times';
import {groupBy} from '../utils/collections';
import {getLatestTime, type OutboxEntry, type OutboxUnit} from './outbox';
import type {TimeCorrection} from './time-corrections';

interface PlanOptions {
  /** A later time is in the future, and no unit with one has been sent. */
  maxTime: number;
  /** What the clock alone says of the true times. */
  clockBounds: TimeBounds;
  findUtcOffset(storeId: string): number | undefined;
}

interface OutboxContent {
  /** The waiting units, oldest first. */
  units: readonly OutboxUnit[];
  lastSentTime: number;
}

/** Whether `unit` has a time after `maxTime` that may still be corrected. */
export function isFutureUnit(unit: OutboxUnit, maxTime: number): boolean {
  return !unit.hasFinalTimes && getLatestTime(unit) > maxTime;
}

/** Keeps the future units of one outbox between the units saved before and after them. */
function narrowToNeighbours(
  bounds: TimeBounds,
  {units, lastSentTime}: OutboxContent,
  maxTime: number,
): TimeBounds {
  const isFuture = units.map(unit => isFutureUnit(unit, maxTime));
  if (!isFuture.includes(true)) {
    return bounds;
  }
  const previous = units[isFuture.indexOf(true) - 1];
  const next = units[isFuture.lastIndexOf(true) + 1];
  const earlierTimes = [
    lastSentTime,
    previous ? getLatestTime(previous) : 0,
  ].filter(time => time <= maxTime);
  return {
    errorMs: bounds.errorMs,
    after: Math.max(bounds.after, ...earlierTimes),
    before: Math.min(bounds.before, next ? getLatestTime(next) : Infinity),
  };
}

/** A record must stay after its target, so it cannot move if that stays in the future. */
function selectMovableEntries(
  entries: readonly OutboxEntry[],
  maxTime: number,
): OutboxEntry[] {
  const ids = new Set(entries.map(({record}) => record.id));
  return entries.filter(
    ({record}) =>
      !('target' in record) ||
      record.target.at <= maxTime ||
      ids.has(record.target.id),
  );
}

/** Returns a correction for each record of the future units among `outboxes`. */
export function planTimeCorrections(
  outboxes: readonly OutboxContent[],
  {maxTime, clockBounds, findUtcOffset}: PlanOptions,
): TimeCorrection[] {
  const entries = outboxes
    .flatMap(outbox => outbox.units)
    .filter(unit => isFutureUnit(unit, maxTime))
    .flatMap(unit => unit.entries);
  const movableEntries = new Set(selectMovableEntries(entries, maxTime));
  const times = [...movableEntries].flatMap(({record}) => [
    ...listOwnTimes(record),
    ...('target' in record ? [record.target.at] : []),
  ]);
  const bounds = outboxes.reduce(
    (result, outbox) => narrowToNeighbours(result, outbox, maxTime),
    clockBounds,
  );
  // The times that move must stay after those that do not.
  const after = times
    .filter(time => time <= maxTime)
    .reduce((latest, time) => Math.max(latest, time), bounds.after);
  const newTimes = createTimeMap(
    times.filter(time => time > maxTime),
    {...bounds, after},
  );

  const movableById = groupBy(movableEntries, ({record}) => record.id);
  return entries.map(({storeId, record: {id}}) => {
    const utcOffsetMinutes = findUtcOffset(storeId);
    const ownTimes = movableById
      .get(id)
      ?.flatMap(({record}) => listOwnTimes(record));
    if (!ownTimes || utcOffsetMinutes === undefined) {
      return {storeId, id, change: null};
    }
    const timeMap = Object.fromEntries(
      ownTimes.map(time => [time, newTimes[time] ?? time]),
    );
    return {storeId, id, change: {timeMap, utcOffsetMinutes}};
  });
}
