import type {KeyValueStorage} from '../devices/key-value-storage';
import {getOrInsert} from '../utils/collections';
import type {TableWrite} from './apply-postings';
import {readValues} from './bulk-operations';
import type {Scope, TableDefinition} from './definitions';
import type {Partition} from './partition';
import {TABLES} from './tables';

interface CachedTable {
  rows: Map<string, unknown>;
  /** Results of `derive`, dropped whenever a row changes. */
  derived: Map<unknown, unknown>;
}

/** One partition's tables in memory. They change only after storage has. */
export class TableCache {
  private readonly tables = new Map<TableDefinition<unknown>, CachedTable>();

  async load(
    storage: KeyValueStorage,
    partition: Partition,
    scope: Scope,
  ): Promise<void> {
    const tables = Object.values(TABLES)
      .filter(table => table.scope === scope)
      .map(table => ({
        table,
        keys: partition.getTableShards(table).listKeys(),
      }));
    const texts = await readValues(
      storage,
      tables.flatMap(({keys}) => keys),
    );
    for (const {table, keys} of tables) {
      const entries = keys.flatMap((key): [string, unknown][] =>
        JSON.parse(texts[key] ?? '[]'),
      );
      this.tables.set(table, {rows: new Map(entries), derived: new Map()});
    }
  }

  clear(): void {
    this.tables.clear();
  }

  getRows<Value>(table: TableDefinition<Value>): ReadonlyMap<string, Value> {
    return this.getTable(table).rows as Map<string, Value>;
  }

  derive<Value, Result>(
    table: TableDefinition<Value>,
    compute: (rows: ReadonlyMap<string, Value>) => Result,
  ): Result {
    return getOrInsert(this.getTable(table).derived, compute, () =>
      compute(this.getRows(table)),
    ) as Result;
  }

  applyWrite({table, rowKey, value}: TableWrite): void {
    const {rows, derived} = this.getTable(table);
    derived.clear();
    if (value === undefined) {
      rows.delete(rowKey);
    } else {
      rows.set(rowKey, value);
    }
  }

  private getTable(table: TableDefinition<unknown>): CachedTable {
    return getOrInsert(this.tables, table, createEmptyTable);
  }
}

function createEmptyTable(): CachedTable {
  return {rows: new Map(), derived: new Map()};
}
