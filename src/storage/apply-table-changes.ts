import {dequal} from 'dequal/lite';
import {getOrInsert, groupBy} from '../utils/collections';
import type {TableDefinition} from './definitions';
import type {Partition} from './partition';
import type {Postings, TableChange} from './postings';
import {TableShard} from './table-shard';
import type {Transaction} from './transaction';

export interface TableWrite {
  partition: Partition;
  table: TableDefinition<unknown>;
  /** By row key. The value of a removed row is undefined. */
  changedRows: ReadonlyMap<string, unknown>;
}

export async function applyTableChanges(
  transaction: Transaction,
  partition: Partition,
  postings: Postings,
): Promise<TableWrite[]> {
  const changesByKey = groupBy(postings.tableChanges, ({table, rowKey}) =>
    partition.getTableShards(table).getKey(rowKey),
  );
  await transaction.preload(Array.from(changesByKey.keys()));

  const rowsByTable = new Map<TableDefinition<unknown>, Map<string, unknown>>();
  for (const [key, changes] of changesByKey) {
    const {table} = changes[0] as TableChange;
    const shard = await transaction.get(
      key,
      text => new TableShard(table, text),
    );
    groupBy(changes, change => change.rowKey).forEach((rowChanges, rowKey) => {
      const storedValue = shard.getValue(rowKey);
      const newValue = rowChanges.reduce(
        (value, change) => change.update(value),
        storedValue,
      );
      if (!dequal(newValue, storedValue)) {
        shard.setValue(rowKey, newValue);
        transaction.set(key, shard);
        getOrInsert(rowsByTable, table, () => new Map()).set(rowKey, newValue);
      }
    });
    await transaction.yieldIfBusy();
  }
  return Array.from(rowsByTable, ([table, changedRows]) => ({
    partition,
    table,
    changedRows,
  }));
}
