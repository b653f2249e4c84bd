import {getMonth, getYear} from '../domain/day';
import {getOrInsert, groupBy} from '../utils/collections';
import type {TotalsDefinition} from './definitions';
import {ALL_EMPLOYEES, getProductsPerShard, type Partition} from './partition';
import type {Postings, TotalsChange} from './postings';
import type {RowKey, TotalsTable} from './totals-table';
import {TotalsValue} from './totals-value';
import type {Transaction} from './transaction';

/** The rows of `deltas` that belong in the table of `employeeId` under `key`. */
interface ShardDeltas {
  key: string;
  employeeId: string;
  totals: TotalsDefinition<string>;
  deltas: TotalsTable<string, string>;
  /** The stored key of each row of `deltas`. */
  rowKeys: readonly RowKey[];
  rowIndexes: number[];
}

function listShardDeltas(
  partition: Partition,
  {totals, day, employeeId, deltas}: TotalsChange,
  getProductNumber: (productId: string) => number,
): ShardDeltas[] {
  const {keyedBy} = totals;
  const month = getMonth(day);
  const year = getYear(day);
  const productNumbers =
    keyedBy === 'product' ? deltas.listKeys().map(getProductNumber) : undefined;
  const rowKeys: readonly RowKey[] = productNumbers ?? deltas.listKeys();
  const groupingsByShardSize = new Map<number, Map<number, number[]>>();
  const shardDeltas: ShardDeltas[] = [];

  function addPeriod(employee: string, period: string, targetKeys = rowKeys) {
    const shardSize = getProductsPerShard(period);
    getOrInsert(groupingsByShardSize, shardSize, () =>
      groupBy(rowKeys.keys(), index =>
        Math.floor((productNumbers?.[index] ?? 0) / shardSize),
      ),
    ).forEach((rowIndexes, shardIndex) => {
      const key = partition.getTotalsKey(totals, employee, period, shardIndex);
      shardDeltas.push({
        key,
        employeeId: employee,
        totals,
        deltas,
        rowKeys: targetKeys,
        rowIndexes,
      });
    });
  }
  addPeriod(employeeId, day);
  addPeriod(employeeId, month);
  addPeriod(ALL_EMPLOYEES, day);
  addPeriod(ALL_EMPLOYEES, month);
  addPeriod(ALL_EMPLOYEES, year, keyedBy === 'day' ? [year] : rowKeys);
  return shardDeltas;
}

export async function applyTotalsChanges(
  transaction: Transaction,
  partition: Partition,
  postings: Postings,
  getProductNumber: (productId: string) => number,
): Promise<void> {
  const changes = postings.totalsChanges.flatMap(change =>
    listShardDeltas(partition, change, getProductNumber),
  );
  const changesByKey = groupBy(changes, change => change.key);
  await transaction.preload(Array.from(changesByKey.keys()));

  for (const [key, shardChanges] of changesByKey) {
    const {totals} = shardChanges[0] as ShardDeltas;
    const value = await transaction.get(
      key,
      text => new TotalsValue(totals, text),
    );
    shardChanges.forEach(({employeeId, deltas, rowKeys, rowIndexes}) => {
      const table = value.getTable(employeeId);
      rowIndexes.forEach(index =>
        table.addTableRow(rowKeys[index] as RowKey, deltas, index),
      );
    });
    transaction.set(key, value);
    await transaction.yieldIfBusy();
  }
}
