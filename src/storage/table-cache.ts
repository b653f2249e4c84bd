import type {KeyValueStorage} from '../devices/key-value-storage';
import type {TableWrite} from './apply-table-changes';
import {readValues} from './bulk-operations';
import type {Scope, TableDefinition} from './definitions';
import {LazyTable} from './lazy-table';
import type {Partition} from './partition';
import {TABLES} from './tables';

/** After a write of more rows than this, building an index again costs less than updating it. */
const MAX_INDEX_UPDATE_COUNT = 20;

/** A structure over a table's values that can follow a change to one row. */
export interface TableIndex<Value> {
  addItem(value: Value): void;
  removeItem(value: Value): void;
}

export interface IndexDefinition<Value, Index extends TableIndex<Value>> {
  table: TableDefinition<Value>;
  /** The index is given only the values that pass this. */
  isIncluded(value: Value): boolean;
  createIndex(values: Value[]): Index;
}

interface Derivation {
  table: TableDefinition<unknown>;
  result: unknown;
}

/** One partition's tables in memory. They change only after storage has. */
export class TableCache {
  private readonly tables = new Map<
    TableDefinition<unknown>,
    LazyTable<unknown>
  >();
  private readonly indexes = new Map<
    IndexDefinition<unknown, TableIndex<unknown>>,
    TableIndex<unknown>
  >();
  /** By the function given to `derive`; dropped when a row of the table changes. */
  private readonly derivations = new Map<unknown, Derivation>();

  async load(
    storage: KeyValueStorage,
    partition: Partition,
    scope: Scope,
  ): Promise<void> {
    const tables = Object.values<TableDefinition<unknown>>(TABLES)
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
      const shardTexts = keys.map(key => texts[key]);
      this.tables.set(table, new LazyTable(table, shardTexts));
    }
  }

  clear(): void {
    this.tables.clear();
    this.indexes.clear();
    this.derivations.clear();
  }

  getTable<Value>(definition: TableDefinition<Value>): LazyTable<Value> {
    let table = this.tables.get(definition);
    if (!table) {
      table = new LazyTable(definition);
      this.tables.set(definition, table);
    }
    return table as LazyTable<Value>;
  }

  getRows<Value>(table: TableDefinition<Value>): ReadonlyMap<string, Value> {
    return this.getTable(table).getRows();
  }

  getIndex<Value, Index extends TableIndex<Value>>(
    definition: IndexDefinition<Value, Index>,
  ): Index {
    let index = this.indexes.get(definition);
    if (!index) {
      const values = Array.from(this.getRows(definition.table).values());
      index = definition.createIndex(values.filter(definition.isIncluded));
      this.indexes.set(definition, index);
    }
    return index as Index;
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

  applyWrite(write: TableWrite): void {
    this.derivations.forEach((derivation, compute) => {
      if (derivation.table === write.table) {
        this.derivations.delete(compute);
      }
    });
    this.updateIndexes(write);
    const rows = this.getTable(write.table).getRows();
    write.changedRows.forEach((value, rowKey) => {
      if (value === undefined) {
        rows.delete(rowKey);
      } else {
        rows.set(rowKey, value);
      }
    });
  }

  /** Reads the previous values from `table`, so it runs before the rows change. */
  private updateIndexes({table, changedRows}: TableWrite): void {
    const previousRows = this.getRows(table);
    this.indexes.forEach((index, definition) => {
      if (definition.table !== table) {
        return;
      }
      if (changedRows.size > MAX_INDEX_UPDATE_COUNT) {
        this.indexes.delete(definition);
        return;
      }
      changedRows.forEach((value, rowKey) => {
        const previous = previousRows.get(rowKey);
        if (previous !== undefined && definition.isIncluded(previous)) {
          index.removeItem(previous);
        }
        if (value !== undefined && definition.isIncluded(value)) {
          index.addItem(value);
        }
      });
    });
  }
}
