import {dequal} from 'dequal/lite';
import {getMonth} from '../domain/day';
import type {Position} from '../models/common.model';
import {getOrInsert, groupBy} from '../utils/collections';
import type {ListDefinition, TableDefinition} from './definitions';
import {ALL_EMPLOYEES, type Partition} from './partition';
import type {Postings} from './postings';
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

export async function applyTotalsChanges(
  transaction: Transaction,
  partition: Partition,
  postings: Postings,
): Promise<void> {
  const deltasByKey = new Map<string, [rowKey: string, amounts: number[]][]>();
  for (const {
    totals,
    day,
    employeeId,
    rows,
  } of postings.totalsChanges.values()) {
    const deltas = Array.from(rows).filter(([, amounts]) =>
      amounts.some(Boolean),
    );
    for (const period of [day, getMonth(day)]) {
      for (const employee of [employeeId, ALL_EMPLOYEES]) {
        const shards = partition.getTotalsShards(totals, employee, period);
        deltas.forEach(delta =>
          getOrInsert(deltasByKey, shards.getKey(delta[0]), () => []).push(
            delta,
          ),
        );
      }
    }
  }
  await transaction.preload(Array.from(deltasByKey.keys()));

  for (const [key, deltas] of deltasByKey) {
    const rows = await transaction.getMap<number[]>(key);
    for (const [rowKey, amounts] of deltas) {
      const stored = rows.get(rowKey);
      const sums = amounts.map(
        (amount, index) => amount + (stored?.[index] ?? 0),
      );
      if (sums.some(Boolean)) {
        rows.set(rowKey, sums);
      } else {
        rows.delete(rowKey);
      }
    }
    transaction.set(key, rows);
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
    const rows = await transaction.getMap<unknown>(key);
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
      transaction.set(key, rows);
      writes.push({partition, table, rowKey, value});
    }
    await transaction.yieldIfBusy();
  }
  return writes;
}
