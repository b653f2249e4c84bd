import type {Position} from '../models/common.model';
import type {PageLayout} from './list-page';

/**
 * `shared` holds what every member may read. `private` is one person's own
 * partition, which is wiped when they sign out or their access changes.
 */
export type Scope = 'shared' | 'private';

export interface ListDefinition<Row extends Position> extends PageLayout {
  name: string;
  /** A list in both scopes is merged when read. */
  scopes: readonly Scope[];
  /** Records are the truth; everything else can be rebuilt from them. */
  holdsRecords?: boolean;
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

/** A keyed table that is held in memory. Its size follows the catalogue, never the history. */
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
  columns: readonly Column[];
  /** The row keys are days. A year holds only their sum. */
  isDaily?: boolean;
  /** Of a month's or a year's rows. */
  shardCount: number;
  /** Of a day's rows; 1 when absent. */
  dayShardCount?: number;
}

export type Amounts<Column extends string> = Record<Column, number>;
