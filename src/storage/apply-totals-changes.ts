import {getMonth, getYear} from '../domain/day';
import {getOrInsert, groupBy} from '../utils/collections';
import {ALL_EMPLOYEES, getShardIndex, type Partition} from './partition';
import type {Postings, TotalsChange} from './postings';
import {TotalsTable} from './totals-table';
import type {Transaction} from './transaction';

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
