import {dequal} from 'dequal/lite';
import {getMonth, getYear} from '../domain/day';
import type {Position} from '../models/common.model';
import {getOrInsert, groupBy} from '../utils/collections';
import type {ListDefinition, TableDefinition} from './definitions';
import {ALL_EMPLOYEES, getShardIndex, type Partition} from './partition';
import type {Postings, TotalsChange} from './postings';
import {TableShard} from './table-shard';
import {TotalsTable} from './totals-table';
import type {Transaction} from './transaction';

export interface AppliedListChange {
  list: ListDefinition<Position>;
  listKey: string | undefined;
  /** The rows as they were stored. */
  removedRows: Position[];
  /** The time of the earliest row that changed. */
  fromAt: number;
}

export interface TableWrite {
  partition: Partition;
  table: TableDefinition<unknown>;
  rowKey: string;
  /** Undefined for a removed row. */
  value: unknown;
}

export async function applyListChanges(
  transaction: Transaction,
  partition: Partition,
  postings: Postings,
): Promise<AppliedListChange[]> {
  const changes = Array.from(postings.listChanges)
    .flatMap(([list, changesByKey]) =>
      Array.from(changesByKey, ([listKey, change]) => ({
        ...change,
        list,
        listKey,
        pages: partition.openList(transaction, list, listKey),
      })),
    )
    .filter(({removed, added}) => removed.size + added.length > 0);
  await transaction.preload(changes.map(({pages}) => pages.key));

  const applied: AppliedListChange[] = [];
  for (const {list, listKey, pages, removed, added} of changes) {
    const removedRows = await pages.remove(Array.from(removed.values()));
    await pages.put(added);
    if (removedRows.length > 0) {
      await pages.unlinkEmptyPages(removedRows);
    }
    const fromAt = [...removedRows, ...added].reduce(
      (earliest, row) => Math.min(earliest, row.at),
      Infinity,
    );
    applied.push({list, listKey, removedRows, fromAt});
    await transaction.yieldIfBusy();
  }
  return applied;
}

/** The rows of `deltas` that belong in the value under `key`. */
interface ShardDeltas {
  key: string;
  columns: readonly string[];
  deltas: TotalsTable<string>;
  rowKeys: readonly string[];
  rowIndexes: number[];
}

function listShardDeltas(
  partition: Partition,
  {totals, day, employeeId, deltas}: TotalsChange,
): ShardDeltas[] {
  const {columns} = totals;
  const month = getMonth(day);
  const year = getYear(day);
  const rowKeys = deltas.listKeys();
  const groupingsByShardCount = new Map<number, Map<number, number[]>>();
  const shardDeltas: ShardDeltas[] = [];

  function addPeriod(employee: string, period: string, targetKeys = rowKeys) {
    const shards = partition.getTotalsShards(totals, employee, period);
    const {shardCount} = shards;
    getOrInsert(groupingsByShardCount, shardCount, () =>
      groupBy(rowKeys.keys(), index =>
        getShardIndex(rowKeys[index] as string, shardCount),
      ),
    ).forEach((rowIndexes, shardIndex) => {
      const key = shards.getKeyAt(shardIndex);
      shardDeltas.push({key, columns, deltas, rowKeys: targetKeys, rowIndexes});
    });
  }
  addPeriod(employeeId, day);
  addPeriod(employeeId, month);
  addPeriod(ALL_EMPLOYEES, day);
  addPeriod(ALL_EMPLOYEES, month);
  addPeriod(ALL_EMPLOYEES, year, totals.isDaily ? [year] : rowKeys);
  return shardDeltas;
}

export async function applyTotalsChanges(
  transaction: Transaction,
  partition: Partition,
  postings: Postings,
): Promise<void> {
  const changes = Array.from(postings.totalsChanges.values()).flatMap(change =>
    listShardDeltas(partition, change),
  );
  const changesByKey = groupBy(changes, change => change.key);
  await transaction.preload(Array.from(changesByKey.keys()));

  for (const [key, shardChanges] of changesByKey) {
    const {columns} = shardChanges[0] as ShardDeltas;
    const table = await transaction.get(key, text =>
      TotalsTable.parse(columns, [text]),
    );
    shardChanges.forEach(({deltas, rowKeys, rowIndexes}) =>
      rowIndexes.forEach(index =>
        table.addTableRow(rowKeys[index] as string, deltas, index),
      ),
    );
    transaction.set(key, table);
    await transaction.yieldIfBusy();
  }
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
