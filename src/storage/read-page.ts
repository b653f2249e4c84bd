import {DAY_MS, getDayStart} from '../domain/day';
import {comparePositions, ID_UPPER_BOUND} from '../domain/position';
import type {DayRange, Position} from '../models/common.model';
import {
  MAX_POSITION,
  MIN_POSITION,
  type PagedList,
  type SortOrder,
} from './paged-list';

export const DEFAULT_PAGE_SIZE = 30;

export interface Page<Row> {
  rows: Row[];
  /** Pass it as `cursor` for the next page; null on the last. */
  nextCursor: Position | null;
}

export interface PageRequest {
  /** The first position to read, inclusive. */
  cursor?: Position | null;
  limit?: number;
}

export interface PageQuery<Row> extends PageRequest {
  range?: DayRange;
  order?: SortOrder;
  filter?(row: Row): boolean;
}

/** Reads one page of the merge of `lists`. */
export async function readMergedPage<Row extends Position>(
  lists: readonly PagedList<Row>[],
  query: PageQuery<Row>,
  utcOffsetMinutes: number,
): Promise<Page<Row>> {
  const {
    cursor,
    limit = DEFAULT_PAGE_SIZE,
    range,
    order = 'newestFirst',
    filter,
  } = query;
  const from = range
    ? {at: getDayStart(range.from, utcOffsetMinutes), id: ''}
    : MIN_POSITION;
  const to = range
    ? {
        at: getDayStart(range.to, utcOffsetMinutes) + DAY_MS - 1,
        id: ID_UPPER_BOUND,
      }
    : MAX_POSITION;
  const start = cursor ?? (order === 'newestFirst' ? to : from);

  const rows: Row[] = [];
  for (const list of lists) {
    // One row beyond the limit becomes the next cursor.
    const maxLength = rows.length + limit + 1;
    await list.scan(start, order, row => {
      if (row.at < from.at || row.at > to.at) {
        return false;
      }
      if (!filter || filter(row)) {
        rows.push(row);
      }
      return rows.length < maxLength;
    });
  }
  if (lists.length > 1) {
    rows.sort(
      order === 'oldestFirst'
        ? comparePositions
        : (a, b) => comparePositions(b, a),
    );
  }
  const next = rows[limit];
  return {
    rows: rows.slice(0, limit),
    nextCursor: next ? {at: next.at, id: next.id} : null,
  };
}

export function mapPage<Row, Result>(
  {rows, nextCursor}: Page<Row>,
  transform: (row: Row) => Result,
): Page<Result> {
  return {rows: rows.map(transform), nextCursor};
}

/** Merges newest-first `pages` that were read with the same cursor and `limit`. */
export function mergePages<Row extends Position>(
  pages: readonly Page<Row>[],
  limit = DEFAULT_PAGE_SIZE,
): Page<Row> {
  const compareNewestFirst = (a: Position, b: Position) =>
    comparePositions(b, a);
  const rows = pages.flatMap(page => page.rows).sort(compareNewestFirst);
  const [next] = [rows[limit], ...pages.map(page => page.nextCursor)]
    .flatMap<Position>(position => position ?? [])
    .sort(compareNewestFirst);
  return next
    ? {
        rows: rows.filter(row => comparePositions(row, next) > 0),
        nextCursor: {at: next.at, id: next.id},
      }
    : {rows, nextCursor: null};
}
