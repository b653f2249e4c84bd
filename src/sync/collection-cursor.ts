import {SETTLE_DELAY_MS, type SyncCursor} from '../models/pack.model';
import {sumBy} from '../utils/collections';

// `syncedAt` is the time of a request, not of its commit, so a document can
// appear behind one that was already read. Only after SETTLE_DELAY_MS is a range
// final.

const MAX_WINDOW_COUNT = 12;

interface UnsettledWindow {
  /** The window starts after the previous one, or after `settled`. */
  through: SyncCursor;
  /** Distinct documents read in the window; the server may have more. */
  count: number;
}

/** How far one collection has been read. */
export interface CollectionCursor {
  /** Every document up to here is on the phone. */
  settled: SyncCursor | null;
  settledCount: number;
  windows: readonly UnsettledWindow[];
}

export const INITIAL_CURSOR: CollectionCursor = {
  settled: null,
  settledCount: 0,
  windows: [],
};

export function getCursorTime({seconds, nanoseconds}: SyncCursor): number {
  return seconds * 1000 + Math.ceil(nanoseconds / 1e6);
}

export function compareCursors(a: SyncCursor, b: SyncCursor): number {
  const timeOrder = a.seconds - b.seconds || a.nanoseconds - b.nanoseconds;
  if (timeOrder !== 0 || a.id === b.id) {
    return timeOrder;
  }
  return a.id < b.id ? -1 : 1;
}

/** A null `bound` precedes every cursor. */
export function isCursorAfter(
  cursor: SyncCursor,
  bound: SyncCursor | null,
): boolean {
  return bound === null || compareCursors(cursor, bound) > 0;
}

/** The last document read. */
export function getHead({
  settled,
  windows,
}: CollectionCursor): SyncCursor | null {
  return windows.at(-1)?.through ?? settled;
}

export function countUnsettled({windows}: CollectionCursor): number {
  return sumBy(windows, window => window.count);
}

/** The server time at which the first window is final; Infinity without one. */
export function getNextSettleTime({
  windows: [first],
}: CollectionCursor): number {
  return first ? getCursorTime(first.through) + SETTLE_DELAY_MS : Infinity;
}

function isFinal(cursor: SyncCursor, serverTime: number): boolean {
  return getCursorTime(cursor) + SETTLE_DELAY_MS <= serverTime;
}

function getWindowIndex(cursor: SyncCursor): number {
  return Math.floor(getCursorTime(cursor) / SETTLE_DELAY_MS);
}

/**
 * Moves the head over `cursors`, which are ascending and come from a read that
 * began at `readTime` or later. One at or behind the head is not counted, as it
 * may have been counted before.
 */
export function advanceHead(
  cursor: CollectionCursor,
  cursors: readonly SyncCursor[],
  readTime: number,
): CollectionCursor {
  const head = getHead(cursor);
  const windows = [...cursor.windows];
  let {settled, settledCount} = cursor;
  for (const through of cursors.filter(next => isCursorAfter(next, head))) {
    const lastWindow = windows.at(-1);
    if (!lastWindow && isFinal(through, readTime)) {
      settled = through;
      settledCount += 1;
    } else if (
      lastWindow &&
      (windows.length === MAX_WINDOW_COUNT ||
        getWindowIndex(lastWindow.through) === getWindowIndex(through))
    ) {
      windows[windows.length - 1] = {through, count: lastWindow.count + 1};
    } else {
      windows.push({through, count: 1});
    }
  }
  return {settled, settledCount, windows};
}

/**
 * `serverCount` is the server's count from `settled` to the head, taken at
 * `countTime` or later. If it matches, the windows that were final by then are
 * settled; otherwise the head moves back, so that the range is read again.
 */
export function settleWindows(
  cursor: CollectionCursor,
  serverCount: number,
  countTime: number,
): CollectionCursor {
  if (serverCount !== countUnsettled(cursor)) {
    return {...cursor, windows: []};
  }
  const finalWindows = cursor.windows.filter(({through}) =>
    isFinal(through, countTime),
  );
  return {
    settled: finalWindows.at(-1)?.through ?? cursor.settled,
    settledCount:
      cursor.settledCount + sumBy(finalWindows, window => window.count),
    windows: cursor.windows.slice(finalWindows.length),
  };
}
