import {dequal} from 'dequal/lite';
import type {KeyValueStorage} from '../devices/key-value-storage';
import type {Day, DayRange} from '../models/common.model';
import {getOrInsert} from '../utils/collections';
import {
  readJson,
  recoverWrite,
  removeByPrefix,
  writeAtomically,
} from './bulk-operations';
import type {Scope} from './definitions';
import {Fold} from './fold';
import {Partition} from './partition';
import {
  DERIVED_VERSION,
  EMPTY_METADATA,
  type StoreMetadata,
} from './store-metadata';
import {TableCache} from './table-cache';
import {TABLES} from './tables';
import {Transaction} from './transaction';

function extendRange(range: DayRange | null, day: Day): DayRange {
  return {
    from: range && range.from < day ? range.from : day,
    to: range && range.to > day ? range.to : day,
  };
}

/**
 * One store's stored state and its copy in memory. Calls must not overlap, and
 * after a failed call the next must be `load`; `StoreDatabase` sees to both.
 */
export class StoreEngine {
  metadata = EMPTY_METADATA;
  readonly dataPrefix: string;
  readonly shared: Partition;
  private readonly metadataKey: string;
  private readonly redoLogKey: string;
  private readonly privatePartitions = new Map<string, Partition>();
  private readonly tableCaches = new Map<Partition, TableCache>();

  constructor(
    readonly storage: KeyValueStorage,
    storeId: string,
  ) {
    this.metadataKey = `store/${storeId}/metadata`;
    this.redoLogKey = `store/${storeId}/redo`;
    this.dataPrefix = `store/${storeId}/data/`;
    this.shared = new Partition(`${this.dataPrefix}shared/`);
  }

  getPartition(scope: Scope, userId: string): Partition {
    return scope === 'shared'
      ? this.shared
      : getOrInsert(
          this.privatePartitions,
          userId,
          () => new Partition(`${this.dataPrefix}user/${userId}/`),
        );
  }

  listPartitions(): {scope: Scope; partition: Partition}[] {
    return [
      {scope: 'shared', partition: this.shared},
      ...Object.keys(this.metadata.users).map(userId => ({
        scope: 'private' as const,
        partition: this.getPartition('private', userId),
      })),
    ];
  }

  getTables(partition: Partition): TableCache {
    return getOrInsert(this.tableCaches, partition, () => new TableCache());
  }

  /** Completes whatever a kill or a failed write interrupted, and reads the tables. */
  async load(): Promise<void> {
    await recoverWrite(this.storage, this.redoLogKey);
    this.metadata =
      (await readJson(this.storage, this.metadataKey)) ?? EMPTY_METADATA;
    if (this.metadata.purgePrefixes.length > 0) {
      await this.completePurge();
    }
    for (const {scope, partition} of this.listPartitions()) {
      await this.getTables(partition).load(this.storage, partition, scope);
    }
    if (this.metadata.derivedVersion === DERIVED_VERSION) {
      await this.drainValuationBacklog();
    }
  }

  async updateMetadata(changes: Partial<StoreMetadata>): Promise<void> {
    const metadata = {...this.metadata, ...changes};
    await this.storage.setMany({[this.metadataKey]: JSON.stringify(metadata)});
    this.metadata = metadata;
  }

  /** Removes every key under `prefixes`. It takes effect with `changes`, in one write. */
  async purge(
    prefixes: string[],
    changes: Partial<StoreMetadata>,
  ): Promise<void> {
    await this.updateMetadata({...changes, purgePrefixes: prefixes});
    await this.completePurge();
  }

  /** Runs `stage`, folds what it posted and saves it all atomically. */
  async write(stage: (fold: Fold) => Promise<void> | void): Promise<void> {
    const fold = this.createFold();
    await stage(fold);
    await this.commit(fold);
    await this.drainValuationBacklog();
  }

  private createFold(): Fold {
    return new Fold(
      new Transaction(this.storage),
      this.shared,
      this.metadata.utcOffsetMinutes,
    );
  }

  private async commit(fold: Fold): Promise<void> {
    await fold.updateLists();
    const users = {...this.metadata.users};
    for (const [userId, user] of Object.entries(users)) {
      if (user.collections.includes('costs')) {
        const partition = this.getPartition('private', userId);
        const storedCosts = this.getTables(partition).getRows(
          TABLES.productCosts,
        );
        users[userId] = {
          ...user,
          valuationBacklog: await fold.updateCosts(
            partition,
            storedCosts,
            user.valuationBacklog,
          ),
        };
      }
    }
    const {tableWrites, days} = await fold.updateTotals(
      this.getTables(this.shared).getRows(TABLES.productNumbers),
    );
    const metadata = {
      ...this.metadata,
      users,
      postedDays: days.reduce(extendRange, this.metadata.postedDays),
    };
    if (!dequal(metadata, this.metadata)) {
      fold.transaction.setJson(this.metadataKey, metadata);
    }

    const entries = await fold.transaction.serializeChanges();
    if (entries.length > 0) {
      await writeAtomically(this.storage, this.redoLogKey, entries);
    }
    this.metadata = metadata;
    tableWrites.forEach(write =>
      this.getTables(write.partition).applyWrite(write),
    );
  }

  private async drainValuationBacklog(): Promise<void> {
    while (
      Object.values(this.metadata.users).some(
        user => user.valuationBacklog.length > 0,
      )
    ) {
      await this.commit(this.createFold());
    }
  }

  private async completePurge(): Promise<void> {
    const {purgePrefixes} = this.metadata;
    for (const [partition, tables] of this.tableCaches) {
      if (
        purgePrefixes.some(prefix => partition.derivedPrefix.startsWith(prefix))
      ) {
        tables.clear();
      }
    }
    await removeByPrefix(this.storage, purgePrefixes);
    await this.updateMetadata({purgePrefixes: []});
  }
}
