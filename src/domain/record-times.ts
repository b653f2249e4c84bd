import type {StoreRecord} from '../models/record.model';
import {toBusinessDay} from './day';
import {getPosition} from './position';

/** Corrected times by the times that they replace. */
export type TimeMap = Record<number, number>;

/** What is known of the true time of records that are dated in the future. */
export interface TimeBounds {
  /** How far ahead the clock was; 0 if unknown. */
  errorMs: number;
  /** The records were made after this time. It takes precedence over `before`. */
  after: number;
  before: number;
}

/** The times that `record` took from its phone's clock. `target.at` is not one of them. */
export function listOwnTimes(record: StoreRecord): number[] {
  return [
    record.at,
    'effectiveAt' in record ? record.effectiveAt : undefined,
    record.kind === 'shiftClose' ? record.closedAt : undefined,
    ...(record.kind === 'stockMovement'
      ? record.lines.map(line => line.countedAt)
      : []),
  ].filter(time => time !== undefined);
}

/** Moves `times` back into `bounds`. Equal times stay equal, and the others keep their order. */
export function createTimeMap(
  times: readonly number[],
  {errorMs, after, before}: TimeBounds,
): TimeMap {
  const ascending = [...new Set(times)].sort((a, b) => a - b);
  return Object.fromEntries(
    ascending.map((time, index) => {
      const earliest = after + 1 + index;
      const latest = before - ascending.length + index;
      return [time, Math.max(earliest, Math.min(time - errorMs, latest))];
    }),
  );
}

/** Returns `record` with its own times replaced by `timeMap`, and its `day` to match. */
export function replaceOwnTimes(
  record: StoreRecord,
  timeMap: TimeMap,
  utcOffsetMinutes: number,
): StoreRecord {
  const mapTime = (time: number) => timeMap[time] ?? time;
  const result = {...record, at: mapTime(record.at)};
  if ('effectiveAt' in result) {
    result.effectiveAt &&= mapTime(result.effectiveAt);
  }
  // A `rev` above `at` was chosen to exceed an earlier patch, and must still do so.
  if ('rev' in result && result.rev === record.at) {
    result.rev = result.at;
  }
  if (result.kind === 'shiftClose') {
    result.closedAt = mapTime(result.closedAt);
  }
  if (result.kind === 'stockMovement') {
    result.lines = result.lines.map(line =>
      line.countedAt ? {...line, countedAt: mapTime(line.countedAt)} : line,
    );
  }
  result.day = toBusinessDay(getPosition(result).at, utcOffsetMinutes);
  return result;
}
