import {DAY_MS} from '../domain/day';
import type {Position} from '../models/common.model';
import type {StoreRecord} from '../models/record.model';
import {sumBy} from '../utils/collections';
import {migrateUncodedPages} from './migrations/uncoded-pages.migration';
import {MIN_POSITION} from './paged-list';
import type {Partition} from './partition';
import {getRecordWeight, GROUPS, type GroupDefinition} from './record-groups';
import type {StoreEngine} from './store-engine';
import {DERIVED_VERSION} from './store-metadata';

/** The weight of records that one transaction folds: about 1,000 three-line sales. */
export const TRANSACTION_WEIGHT = 6000;

/** All lists advance by this period in turn, so that a sale replays few later purchases. */
const WINDOW_MS = 30 * DAY_MS;

interface ListCursor {
  partition: Partition;
  definition: GroupDefinition<StoreRecord>;
  /** Null once every group is posted. */
  next: Position | null;
}

/** Posts the groups before `endAt`, and advances `cursor`. */
async function repostGroups(
  engine: StoreEngine,
  cursor: ListCursor,
  endAt: number,
): Promise<void> {
  const {partition, definition} = cursor;
  while (cursor.next && cursor.next.at < endAt) {
    const start = cursor.next;
    cursor.next = null;
    await engine.write(fold => {
      let weight = 0;
      return partition
        .openList(fold.transaction, definition)
        .scan(start, 'oldestFirst', group => {
          if (weight >= TRANSACTION_WEIGHT || group.at >= endAt) {
            cursor.next = group;
            return false;
          }
          weight += sumBy(group.records, getRecordWeight);
          fold.postGroup(partition, definition, group.records);
          return true;
        });
    });
  }
}

function createCursors(engine: StoreEngine): ListCursor[] {
  // With sales last, ledgers are appended to instead of replayed.
  const {sales, ...otherGroups} = GROUPS;
  return [...Object.values(otherGroups), sales].flatMap(definition =>
    engine
      .listPartitions()
      .filter(({scope}) => scope === definition.scope)
      .map(({partition}) => ({partition, definition, next: MIN_POSITION})),
  );
}

/** Drops every index and total, and derives them again. An interrupted rebuild restarts at the next load. */
export async function rebuildDerivedData(engine: StoreEngine): Promise<void> {
  const users = Object.entries(engine.metadata.users).map(([userId, user]) => [
    userId,
    {...user, valuationBacklog: []},
  ]);
  await engine.purge(
    engine.listPartitions().map(({partition}) => partition.derivedPrefix),
    {derivedVersion: 0, postedDays: null, users: Object.fromEntries(users)},
  );
  await migrateUncodedPages(engine);
  const cursors = createCursors(engine);
  while (cursors.some(({next}) => next)) {
    const startAt = Math.min(...cursors.map(({next}) => next?.at ?? Infinity));
    for (const cursor of cursors) {
      await repostGroups(engine, cursor, startAt + WINDOW_MS);
    }
  }
  await engine.updateMetadata({derivedVersion: DERIVED_VERSION});
}
