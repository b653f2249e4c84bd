import type {Position} from '../models/common.model';
import type {
  ListDefinition,
  TableDefinition,
  TotalsDefinition,
} from './definitions';
import {PagedList} from './paged-list';
import type {Transaction} from './transaction';

/** The employee segment of totals that cover everyone; no id can equal it. */
export const ALL_EMPLOYEES = '*';

/** The key of a list that is not one of a family. */
export const DEFAULT_LIST_KEY = 'all';

/** Part of the stored format. Ids end in their random digits. */
export function getShardIndex(rowKey: string, shardCount: number): number {
  if (shardCount === 1) {
    return 0;
  }
  let hash = 0;
  for (
    let index = Math.max(0, rowKey.length - 4);
    index < rowKey.length;
    index++
  ) {
    hash = hash * 37 + rowKey.charCodeAt(index);
  }
  return hash % shardCount;
}

function isDay(period: string): boolean {
  return period.length === 'YYYY-MM-DD'.length;
}

/** How many consecutive product numbers a value of totals covers. A day has rows for few of them. */
export function getProductsPerShard(period: string): number {
  return isDay(period) ? 4096 : 256;
}

/** The storage keys of one sharded map. */
export class Shards {
  constructor(
    private readonly prefix: string,
    readonly shardCount: number,
  ) {}

  getKey(rowKey: string): string {
    return this.getKeyAt(getShardIndex(rowKey, this.shardCount));
  }

  getKeyAt(shardIndex: number): string {
    return `${this.prefix}/${shardIndex}`;
  }

  listKeys(): string[] {
    const keys: string[] = [];
    for (let index = 0; index < this.shardCount; index++) {
      keys.push(this.getKeyAt(index));
    }
    return keys;
  }
}

/** The key layout of one store's shared data, or of one person's private data in it. */
export class Partition {
  readonly derivedPrefix: string;

  constructor(readonly prefix: string) {
    this.derivedPrefix = `${prefix}derived/`;
  }

  /** `listKey` picks one list of a family, such as one product's ledger. */
  openList<Row extends Position>(
    transaction: Transaction,
    list: ListDefinition<Row>,
    listKey = DEFAULT_LIST_KEY,
  ): PagedList<Row> {
    const prefix = list.holdsRecords
      ? `${this.prefix}groups/`
      : this.derivedPrefix;
    return new PagedList(transaction, `${prefix}${list.name}/${listKey}`, list);
  }

  getTableShards(table: TableDefinition<unknown>): Shards {
    return new Shards(this.derivedPrefix + table.name, table.shardCount);
  }

  /** `period` is `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. A day's tables are small, so all employees share its key. */
  getTotalsKey(
    totals: TotalsDefinition<string>,
    employeeId: string,
    period: string,
    shardIndex: number,
  ): string {
    const segment = isDay(period) ? ALL_EMPLOYEES : employeeId;
    return `${this.derivedPrefix}${totals.name}/${segment}/${period}/${shardIndex}`;
  }

  getStateKey(name: string): string {
    return `${this.prefix}state/${name}`;
  }
}
