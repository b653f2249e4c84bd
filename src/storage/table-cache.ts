import type {KeyValueStorage} from '../devices/key-value-storage';
import type {TableWrite} from './apply-postings';
import {readValues} from './bulk-operations';
import type {Scope, TableDefinition} from './definitions';
import type {Partition} from './partition';
import {parseShardRows} from './table-shard';
import {TABLES} from './tables';

interface CachedTable {
  rows: Map<string, unknown>;
  /** Results of `derive`, dropped whenever a row changes. */
  derived: Map<unknown, unknown>;
}

/** One partition's tables in memory. They change only after storage has. */
export class TableCache {
  private readonly tables = new Map<TableDefinition<unknown>, CachedTable>();
  /** The shards of tables that have not been used yet. */
  private readonly unparsedTexts = new Map<
    TableDefinition<unknown>,
    (string | null | undefined)[]
  >();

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
      this.tables.delete(table);
      this.unparsedTexts.set(
        table,
        keys.map(key => texts[key]),
      );
    }
  }

  clear(): void {
    this.tables.clear();
    this.unparsedTexts.clear();
  }

  getRows<Value>(table: TableDefinition<Value>): ReadonlyMap<string, Value> {
    return this.getTable(table).rows as Map<string, Value>;
  }

  derive<Value, Result>(
    table: TableDefinition<Value>,
    compute: (rows: ReadonlyMap<string, Value>) => Result,
  ): Result {
    const {rows, derived} = this.getTable(table);
    let result = derived.get(compute);
    if (result === undefined) {
      result = compute(rows as Map<string, Value>);
      derived.set(compute, result);
    }
    return result as Result;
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
    return this.tables.get(table) ?? this.parseTable(table);
  }

  private parseTable(table: TableDefinition<unknown>): CachedTable {
    const cached: CachedTable = {rows: new Map(), derived: new Map()};
    this.unparsedTexts
      .get(table)
      ?.forEach(text => parseShardRows(text, cached.rows));
    this.unparsedTexts.delete(table);
    this.tables.set(table, cached);
    return cached;
  }
}
