import type {KeyValueStorage} from '../devices/key-value-storage';
import type {TableWrite} from './apply-table-changes';
import {readValues} from './bulk-operations';
import type {Scope, TableDefinition} from './definitions';
import type {Partition} from './partition';
import {parseShardRows} from './table-shard';
import {TABLES} from './tables';

type Rows = Map<string, unknown>;

interface Derivation {
  table: TableDefinition<unknown>;
  result: unknown;
}

/** One partition's tables in memory. They change only after storage has. */
export class TableCache {
  private readonly tables = new Map<TableDefinition<unknown>, Rows>();
  /** By the function given to `derive`; dropped when a row of the table changes. */
  private readonly derivations = new Map<unknown, Derivation>();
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
    this.clear();
    for (const {table, keys} of tables) {
      this.unparsedTexts.set(
        table,
        keys.map(key => texts[key]),
      );
    }
  }

  clear(): void {
    this.tables.clear();
    this.unparsedTexts.clear();
    this.derivations.clear();
  }

  getRows<Value>(table: TableDefinition<Value>): ReadonlyMap<string, Value> {
    return this.getTable(table) as Map<string, Value>;
  }

  derive<Value, Result>(
    table: TableDefinition<Value>,
    compute: (rows: ReadonlyMap<string, Value>) => Result,
  ): Result {
    const derivation = this.derivations.get(compute);
    if (derivation?.table === table) {
      return derivation.result as Result;
    }
    const result = compute(this.getRows(table));
    this.derivations.set(compute, {table, result});
    return result;
  }

  applyWrite({table, rowKey, value}: TableWrite): void {
    const rows = this.getTable(table);
    this.derivations.forEach((derivation, compute) => {
      if (derivation.table === table) {
        this.derivations.delete(compute);
      }
    });
    if (value === undefined) {
      rows.delete(rowKey);
    } else {
      rows.set(rowKey, value);
    }
  }

  private getTable(table: TableDefinition<unknown>): Rows {
    return this.tables.get(table) ?? this.parseTable(table);
  }

  private parseTable(table: TableDefinition<unknown>): Rows {
    const rows: Rows = new Map();
    this.unparsedTexts.get(table)?.forEach(text => parseShardRows(text, rows));
    this.unparsedTexts.delete(table);
    this.tables.set(table, rows);
    return rows;
  }
}
