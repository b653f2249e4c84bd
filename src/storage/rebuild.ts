import type {Position} from '../models/common.model';
import type {StoreRecord} from '../models/record.model';
import {sumBy} from '../utils/collections';
import {MIN_POSITION} from './paged-list';
import type {Partition} from './partition';
import {getRecordWeight, GROUPS, type GroupDefinition} from './record-groups';
import type {StoreEngine} from './store-engine';
import {DERIVED_VERSION} from './store-metadata';

/** The weight of records that one transaction folds: about 1,000 three-line sales. */
export const TRANSACTION_WEIGHT = 6000;

async function repostGroups(
  engine: StoreEngine,
  partition: Partition,
  definition: GroupDefinition<StoreRecord>,
): Promise<void> {
  let next: Position | null = MIN_POSITION;
  while (next) {
    const start: Position = next;
    next = null;
    await engine.write(fold => {
      let weight = 0;
      return partition
        .openList(fold.transaction, definition)
        .scan(start, 'oldestFirst', group => {
          if (weight >= TRANSACTION_WEIGHT) {
            next = group;
            return false;
          }
          weight += sumBy(group.records, getRecordWeight);
          fold.postGroup(partition, definition, group.records);
          return true;
        });
    });
  }
}

/** Drops every index and total, and derives them again. An interrupted rebuild restarts at the next load. */
export async function rebuildDerivedData(engine: StoreEngine): Promise<void> {
  const partitions = engine.listPartitions();
  await engine.purge(
    partitions.map(({partition}) => partition.derivedPrefix),
    {derivedVersion: 0, postedDays: null},
  );
  // With sales last, ledgers are appended to instead of replayed.
  const {sales, ...otherGroups} = GROUPS;
  for (const definition of [...Object.values(otherGroups), sales]) {
    for (const {scope, partition} of partitions) {
      if (scope === definition.scope) {
        await repostGroups(engine, partition, definition);
      }
    }
  }
  await engine.updateMetadata({derivedVersion: DERIVED_VERSION});
}
