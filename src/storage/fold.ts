import {comparePositions} from '../domain/position';
import type {LedgerEntry} from '../domain/stock-entry';
import type {Day} from '../models/common.model';
import type {StoreRecord} from '../models/record.model';
import {getOrInsert, groupBy} from '../utils/collections';
import {applyListChanges} from './apply-list-changes';
import {applyTableChanges, type TableWrite} from './apply-table-changes';
import {applyTotalsChanges} from './apply-totals-changes';
import {COST_INPUTS, STOCK_LEDGER} from './lists';
import type {Partition} from './partition';
import {Postings} from './postings';
import {projectActivity} from './projections/activity.projection';
import {
  getGroupPosition,
  type GroupDefinition,
  type RecordGroup,
} from './record-groups';
import {replayLedger} from './stock-ledger';
import {StockValuation} from './stock-valuation';
import type {ProductCost} from './tables';
import type {Transaction} from './transaction';

export interface RecordChange {
  record: StoreRecord;
  isRetraction: boolean;
}

export type PendingValuations = [productId: string, fromAt: number][];

function applyRecordChanges(
  records: readonly StoreRecord[],
  changes: readonly RecordChange[],
): readonly StoreRecord[] {
  let result = records;
  for (const {record, isRetraction} of changes) {
    const stored = result.find(
      ({id, kind}) => id === record.id && kind === record.kind,
    );
    if (stored && isRetraction) {
      result = result.filter(other => other !== stored);
    } else if (!stored && !isRetraction) {
      result = [...result, record].sort(comparePositions);
    }
  }
  return result;
}

/**
 * Folds records into pages and totals within one transaction. The steps run in
 * order: `changeRecords` or `postGroup`, `updateLists`, `updateCosts`, `updateTotals`.
 */
export class Fold {
  private readonly postingsByPartition = new Map<Partition, Postings>();
  private readonly changedProducts = new Map<Partition, PendingValuations>();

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
    const positioned = changes.map(change => ({
      ...change,
      ...getGroupPosition(change.record),
    }));
    const changesByGroup = Array.from(
      groupBy(positioned, ({at, id}) => `${at}/${id}`).values(),
    );
    const positions = changesByGroup.flatMap(groupChanges =>
      groupChanges.slice(0, 1),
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
      const changedProducts = getOrInsert(
        this.changedProducts,
        partition,
        () => [],
      );
      for (const {
        list,
        listKey: productId = '',
        fromAt,
        removedRows,
      } of await applyListChanges(this.transaction, partition, postings)) {
        if (list === STOCK_LEDGER) {
          const ledger = partition.openList(
            this.transaction,
            STOCK_LEDGER,
            productId,
          );
          await replayLedger(
            ledger,
            {productId, fromAt, removedEntries: removedRows as LedgerEntry[]},
            postings,
          );
        }
        if (list === STOCK_LEDGER || list === COST_INPUTS) {
          changedProducts.push([productId, fromAt]);
        }
      }
    }
  }

  /** Values what changed, and `backlog`, for one owner. Returns the new backlog. */
  updateCosts(
    owner: Partition,
    storedCosts: ReadonlyMap<string, ProductCost>,
    backlog: PendingValuations,
  ): Promise<PendingValuations> {
    const {shared} = this;
    const changedProducts = [shared, owner].flatMap(
      partition => this.changedProducts.get(partition) ?? [],
    );
    return new StockValuation(
      this.transaction,
      {shared, owner},
      storedCosts,
      this.getPostings(owner),
    ).revalueProducts([...backlog, ...changedProducts]);
  }

  /** Writes totals and tables. Returns the table rows written and the days posted to. */
  async updateTotals(): Promise<{tableWrites: TableWrite[]; days: Day[]}> {
    const tableWrites: TableWrite[][] = [];
    const days: Day[] = [];
    for (const [partition, postings] of this.postingsByPartition) {
      await applyTotalsChanges(this.transaction, partition, postings);
      tableWrites.push(
        await applyTableChanges(this.transaction, partition, postings),
      );
      postings.totalsChanges.forEach(change => days.push(change.day));
    }
    return {tableWrites: tableWrites.flat(), days};
  }

  private getPostings(partition: Partition): Postings {
    return getOrInsert(
      this.postingsByPartition,
      partition,
      () => new Postings(this.utcOffsetMinutes),
    );
  }
}
