import type {Position} from '../models/common.model';
import type {PageLayout} from './list-page';

/**
 * `shared` holds what every member may read. `private` is one person's own
 * partition, which is wiped when they sign out or their access changes.
 */
export type Scope = 'shared' | 'private';

export interface ListDefinition<Row extends Position> extends PageLayout<Row> {
  name: string;
  /** A list in both scopes is merged when read. */
  scopes: readonly Scope[];
  /** Records are the truth; everything else can be rebuilt from them. */
  holdsRecords?: boolean;
  /**
   * Rows are never removed, because several records can post the same row. A
   * reader must check the records that a row leads to.
   */
  isAppendOnly?: boolean;
  /** Never set; it carries the row type. */
  rowType?: Row;
}

/** Stores the values of a large table in a compact form, and each shard's rows in order. */
export interface TableLayout<Value, Packed = unknown> {
  /** The result must hold no control character. Rows with equal sort keys are in row key order. */
  getSortKey(value: Value): string;
  packValue(value: Value): Packed;
  unpackValue(rowKey: string, packed: Packed): Value;
}

/** A keyed table that is held in memory. Its size must not follow the number of sales. */
export interface TableDefinition<Value> {
  name: string;
  scope: Scope;
  shardCount: number;
  layout?: TableLayout<Value>;
  /** Never set; it carries the value type. */
  valueType?: Value;
}

/** Additive amounts per row key. Days and months are kept for all employees and for each; years only for all. */
export interface TotalsDefinition<Column extends string> {
  name: string;
  scopes: readonly Scope[];
  /** Those that are read: all of `storedColumns`, except after `selectColumns`. */
  columns: readonly Column[];
  storedColumns: readonly string[];
  /** Of rows keyed by day, a year holds only the sum. Rows keyed by product are stored by its number, in shards. */
  keyedBy?: 'day' | 'product';
  /** The rows with the highest amounts in this column can be read without the others. */
  rankedBy?: Column;
}

export type Amounts<Column extends string> = Record<Column, number>;
