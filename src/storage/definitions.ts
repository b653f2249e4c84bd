import type {Position} from '../models/common.model';
import type {PageLayout} from './paged-list';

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
}

/** A keyed table that is held in memory. Its size follows the catalogue, never the history. */
export interface TableDefinition<Value> {
  name: string;
  scope: Scope;
  shardCount: number;
  /** Never set; it carries the value type. */
  valueType?: Value;
}

/** Additive amounts per row key, kept per day and per month, for all employees and for each. */
export interface TotalsDefinition<Column extends string> {
  name: string;
  scopes: readonly Scope[];
  columns: readonly Column[];
  /** Of a month's rows. */
  shardCount: number;
  /** Of a day's rows; 1 when absent. */
  dayShardCount?: number;
}

export type Amounts<Column extends string> = Record<Column, number>;
