import {comparePositions, getPositionKey} from '../domain/position';
import type {Day, Position} from '../models/common.model';
import type {StoreRecord} from '../models/record.model';
import {getOrInsert, groupBy} from '../utils/collections';
import {applyListChanges, type AppliedListChange} from './apply-list-changes';
import {applyTableChanges, type TableWrite} from './apply-table-changes';
import {applyTotalsChanges} from './apply-totals-changes';
import type {ListDefinition} from './definitions';
import {COST_INPUTS, STOCK_LEDGER} from './lists';
import type {Partition} from './partition';
import {Postings} from './postings';
import {createNumberAllocator} from './product-numbers';
import {projectActivity} from './projections/activity.projection';
import {
  getGroupPosition,
  type GroupDefinition,
  type RecordGroup,
} from './record-groups';
import {replayLedger} from './stock-ledger';
import {StockValuation, type PendingValuations} from './stock-valuation';
import type {ProductCost} from './tables';
import type {Transaction} from './transaction';

export interface RecordChange {
  record: StoreRecord;
  isRetraction: boolean;
}

/** Returns `records` itself if `changes` hold no news. */
function applyRecordChanges(
  records: readonly StoreRecord[],
  changes: readonly RecordChange[],
): readonly StoreRecord[] {
  const getKey = ({kind, id}: StoreRecord) => `${kind}/${id}`;
  const recordsByKey = new Map<string, StoreRecord>();
  records.forEach(record => recordsByKey.set(getKey(record), record));
  let hasChanged = false;
  changes.forEach(({record, isRetraction}) => {
    const key = getKey(record);
    if (isRetraction) {
      hasChanged = recordsByKey.delete(key) || hasChanged;
    } else if (!recordsByKey.has(key)) {
      recordsByKey.set(key, record);
      hasChanged = true;
    }
  });
  return hasChanged
    ? Array.from(recordsByKey.values()).sort(comparePositions)
    : records;
}

/**
 * Folds records into pages and totals within one transaction. The steps run in
 * order: `changeRecords` or `postGroup`, `updateLists`, `updateCosts`, `updateTotals`.
 */
export class Fold {
  private readonly postingsByPartition = new Map<Partition, Postings>();
  private readonly listChanges = new Map<Partition, AppliedListChange[]>();

  constructor(
    readonly transaction: Transaction,
    private readonly shared: Partition,
    private readonly utcOffsetMinutes: number,
  ) {}

  /** Stores `changes` in their groups. Returns whether any of them was news. */
  async changeRecords(
    partition: Partition,
    definition: GroupDefinition<StoreRecord>,
    changes: readonly RecordChange[],
  ): Promise<boolean> {
    const list = partition.openList(this.transaction, definition);
    const changesByGroup = Array.from(
      groupBy(changes, ({record}) =>
        getPositionKey(getGroupPosition(record)),
      ).values(),
    );
    const positions = changesByGroup.map(groupChanges =>
      getGroupPosition((groupChanges[0] as RecordChange).record),
    );
    const storedGroups = await list.findRows(positions);

    const changedGroups: RecordGroup<StoreRecord>[] = [];
    for (const [index, {at, id}] of positions.entries()) {
      const before = storedGroups[index]?.records ?? [];
      const after = applyRecordChanges(before, changesByGroup[index] ?? []);
      if (after !== before) {
        this.getPostings(partition).reverse(() =>
          this.postGroup(partition, definition, before),
        );
        this.postGroup(partition, definition, after);
        changedGroups.push({at, id, records: [...after]});
        await this.transaction.yieldIfBusy();
      }
    }
    await list.remove(
      changedGroups.filter(group => group.records.length === 0),
    );
    await list.put(changedGroups.filter(group => group.records.length > 0));
    return changedGroups.length > 0;
  }

  postGroup(
    partition: Partition,
    definition: GroupDefinition<StoreRecord>,
    records: readonly StoreRecord[],
  ): void {
    const postings = this.getPostings(partition);
    if (records.length > 0) {
      definition.project(records, postings);
    }
    records.forEach(record =>
      projectActivity(record, definition.scope, postings),
    );
  }

  /** Writes the posted rows and replays the stock ledgers among them. */
  async updateLists(): Promise<void> {
    for (const [partition, postings] of this.postingsByPartition) {
      this.listChanges.set(
        partition,
        await applyListChanges(this.transaction, partition, postings),
      );
    }
    for (const change of this.getListChanges(this.shared, STOCK_LEDGER)) {
      await replayLedger(change, this.getPostings(this.shared));
      await this.transaction.yieldIfBusy();
    }
  }

  /** Values what changed, and `backlog`, for one owner. Returns the new backlog. */
  async updateCosts(
    owner: Partition,
    storedCosts: ReadonlyMap<string, ProductCost>,
    backlog: PendingValuations,
  ): Promise<PendingValuations> {
    const {shared} = this;
    const valuation = new StockValuation(
      this.transaction,
      {shared, owner},
      storedCosts,
      this.getPostings(owner),
    );
    await valuation.postLedgerChanges(
      this.getListChanges(shared, STOCK_LEDGER),
    );
    const changedInputs: PendingValuations = this.getListChanges(
      owner,
      COST_INPUTS,
    ).map(({listKey, fromAt}) => [listKey, fromAt]);
    return valuation.revalueProducts(backlog.concat(changedInputs));
  }

  /** Writes totals and tables. Returns the table rows written and the days posted to. */
  async updateTotals(
    productNumbers: ReadonlyMap<string, number>,
  ): Promise<{tableWrites: TableWrite[]; days: Day[]}> {
    const {transaction} = this;
    const getProductNumber = createNumberAllocator(
      productNumbers,
      this.getPostings(this.shared),
    );
    const days: Day[] = [];
    for (const [partition, postings] of this.postingsByPartition) {
      await applyTotalsChanges(
        transaction,
        partition,
        postings,
        getProductNumber,
      );
      postings.totalsChanges.forEach(change => days.push(change.day));
    }
    const tableWrites: TableWrite[][] = [];
    for (const [partition, postings] of this.postingsByPartition) {
      tableWrites.push(
        await applyTableChanges(transaction, partition, postings),
      );
    }
    return {tableWrites: tableWrites.flat(), days};
  }

  private getListChanges<Row extends Position>(
    partition: Partition,
    list: ListDefinition<Row>,
  ): AppliedListChange<Row>[] {
    const changes = this.listChanges.get(partition) ?? [];
    return changes.filter(
      change => change.list === list,
    ) as AppliedListChange<Row>[];
  }

  private getPostings(partition: Partition): Postings {
    return getOrInsert(
      this.postingsByPartition,
      partition,
      () => new Postings(this.utcOffsetMinutes),
    );
  }
}
