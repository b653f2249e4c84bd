import {dequal} from 'dequal/lite';
import {groupBy} from '../utils/collections';
import type {TableDefinition} from './definitions';
import type {Partition} from './partition';
import type {Postings} from './postings';
import {TableShard} from './table-shard';
import type {Transaction} from './transaction';

export interface TableWrite {
  partition: Partition;
  table: TableDefinition<unknown>;
  rowKey: string;
  /** Undefined for a removed row. */
  value: unknown;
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

  const writes: TableWrite[] = [];
  for (const [key, changes] of changesByKey) {
    const shard = await transaction.get(key, text => new TableShard(text));
    const {rows} = shard;
    for (const {table, rowKey, update} of changes) {
      const value = update(rows.get(rowKey));
      if (dequal(value, rows.get(rowKey))) {
        continue;
      }
      if (value === undefined) {
        rows.delete(rowKey);
      } else {
        rows.set(rowKey, value);
      }
      transaction.set(key, shard);
      writes.push({partition, table, rowKey, value});
    }
    await transaction.yieldIfBusy();
  }
  return writes;
}
