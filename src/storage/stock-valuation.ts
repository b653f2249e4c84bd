import {getBaseUnitCost} from '../domain/average-cost';
import {comparePositions} from '../domain/position';
import {OPENING_AT, type LedgerEntry} from '../domain/stock-entry';
import {
  isPlainSale,
  valueEntries,
  valuePlainSales,
  type Valuation,
} from '../domain/valuation';
import type {Money, Position} from '../models/common.model';
import {groupBy} from '../utils/collections';
import type {AppliedListChange} from './apply-list-changes';
import {COST_INPUTS, STOCK_LEDGER, VALUATIONS} from './lists';
import type {Partition} from './partition';
import type {Postings} from './postings';
import {
  diffValuations,
  postValuations,
} from './projections/valuation.projection';
import {TABLES, type ProductCost} from './tables';
import type {Transaction} from './transaction';

export type PendingValuations = [productId: string, fromAt: number][];

/** Characters that one transaction loads for revaluation before it leaves the rest to the next. */
const LOAD_BUDGET = 6_000_000;

/**
 * Keeps an owner's costs in step with the shared ledgers. The posted totals are
 * always those of the stored valuations plus those of the ledgers' plain sales at
 * the stored costs. An empty partition is the right valuation of any ledger, since
 * it knows no cost; so an owner who signs in on a cashier's phone needs no special case.
 */
export class StockValuation {
  /** Per product, the time from which it must be valued again. */
  private readonly pending = new Map<string, number>();
  private readonly updatedCosts = new Map<string, ProductCost | undefined>();

  constructor(
    private readonly transaction: Transaction,
    private readonly partitions: {shared: Partition; owner: Partition},
    private readonly storedCosts: ReadonlyMap<string, ProductCost>,
    private readonly postings: Postings,
  ) {}

  /**
   * Posts added and removed plain sales at the stored costs, and schedules the
   * products whose costs can change. It must precede `revalueProducts`.
   */
  async postLedgerChanges(
    changes: readonly AppliedListChange<LedgerEntry>[],
  ): Promise<void> {
    await this.transaction.preload(
      changes.map(({listKey}) => this.openValuations(listKey).key),
    );
    for (const {
      listKey: productId,
      fromAt,
      removedRows,
      addedRows,
    } of changes) {
      const {startCost, valuations} = await this.readStored(productId, fromAt);
      const valueSales = (entries: readonly LedgerEntry[]) =>
        valuePlainSales(
          [...entries].sort(comparePositions),
          startCost,
          valuations,
        );
      postValuations(this.postings, productId, {
        removed: valueSales(removedRows),
        added: valueSales(addedRows),
      });
      if (
        valuations.length > 0 ||
        !removedRows.concat(addedRows).every(isPlainSale)
      ) {
        this.schedule(productId, fromAt);
      }
      await this.transaction.yieldIfBusy();
    }
  }

  /** Values the scheduled products and `products`. Returns those left for another transaction. */
  async revalueProducts(
    products: PendingValuations,
  ): Promise<PendingValuations> {
    for (const [productId, fromAt] of products) {
      this.schedule(productId, fromAt);
    }
    await this.transaction.preload(
      Array.from(this.pending.keys()).flatMap(productId => [
        this.openLedger(productId).key,
        this.openInputs(productId).key,
        this.openValuations(productId).key,
      ]),
    );
    const loadLimit = this.transaction.loadedLength + LOAD_BUDGET;
    // A Map's iterator also visits the bundles that get scheduled on the way.
    for (const [productId, fromAt] of this.pending) {
      if (this.transaction.loadedLength > loadLimit) {
        break;
      }
      this.pending.delete(productId);
      await this.revalueProduct(productId, fromAt);
      await this.transaction.yieldIfBusy();
    }
    return Array.from(this.pending);
  }

  private schedule(productId: string, fromAt: number): void {
    this.pending.set(
      productId,
      Math.min(fromAt, this.pending.get(productId) ?? Infinity),
    );
  }

  private openLedger(productId: string) {
    return this.partitions.shared.openList(
      this.transaction,
      STOCK_LEDGER,
      productId,
    );
  }

  private openInputs(productId: string) {
    return this.partitions.owner.openList(
      this.transaction,
      COST_INPUTS,
      productId,
    );
  }

  private openValuations(productId: string) {
    return this.partitions.owner.openList(
      this.transaction,
      VALUATIONS,
      productId,
    );
  }

  private getCost(productId: string): ProductCost | undefined {
    return this.updatedCosts.has(productId)
      ? this.updatedCosts.get(productId)
      : this.storedCosts.get(productId);
  }

  /** Everything sold before the first known cost is valued at it. */
  private getCostAfter(
    productId: string,
    valuation: Valuation | undefined,
  ): Money | null {
    return valuation?.averageCost ?? this.getCost(productId)?.firstCost ?? null;
  }

  /** Returns the stored cost just before `fromAt`, and the stored valuations from then on. */
  private async readStored(productId: string, fromAt: number) {
    const {previous, rows} =
      await this.openValuations(productId).readTail(fromAt);
    return {
      startCost: this.getCostAfter(productId, previous),
      valuations: rows,
    };
  }

  private async revalueProduct(
    productId: string,
    changedAt: number,
  ): Promise<void> {
    const firstCost = await this.findFirstCost(productId, changedAt);
    const isFirstCostNew = firstCost !== this.getCost(productId)?.firstCost;
    const start = {at: isFirstCostNew ? OPENING_AT : changedAt, id: ''};
    const stored = await this.readStored(productId, start.at);
    const startCost = isFirstCostNew ? (firstCost ?? null) : stored.startCost;

    const entries = await this.openLedger(productId).readFrom(start);
    const componentCosts = await this.readComponentCosts(entries);
    const earlierOrigins = entries.flatMap(({origin}) =>
      origin && origin.at < start.at ? origin : [],
    );
    const valuations = valueEntries({
      entries,
      inputs: await this.openInputs(productId).readFrom(start),
      averageCost: startCost,
      originCosts: await this.readUnitCosts(productId, earlierOrigins),
      getComponentCost: (componentId, entryId) =>
        componentCosts.get(componentId)?.get(entryId) ?? null,
    });

    const change = diffValuations(stored.valuations, valuations);
    await this.openValuations(productId).remove(change.removed);
    await this.openValuations(productId).put(change.added);
    postValuations(this.postings, productId, change);
    const salesChange = diffValuations(
      valuePlainSales(entries, stored.startCost, stored.valuations),
      valuePlainSales(entries, startCost, valuations),
    );
    postValuations(this.postings, productId, salesChange);
    this.scheduleBundles(
      entries,
      salesChange.removed.concat(salesChange.added),
    );

    const averageCost = valuations.at(-1)?.averageCost ?? startCost;
    const cost =
      averageCost === null || firstCost === undefined
        ? undefined
        : {averageCost, firstCost};
    this.updatedCosts.set(productId, cost);
    this.postings.setValue(TABLES.productCosts, productId, cost);
  }

  private scheduleBundles(
    entries: readonly LedgerEntry[],
    changedValuations: readonly Valuation[],
  ): void {
    const changedIds = new Set(changedValuations.map(({id}) => id));
    for (const {at, id, bundleId} of entries) {
      if (bundleId && changedIds.has(id)) {
        this.schedule(bundleId, at);
      }
    }
  }

  private async findFirstCost(
    productId: string,
    fromAt: number,
  ): Promise<Money | undefined> {
    const inputs = this.openInputs(productId);
    const start = {at: fromAt, id: ''};
    if (await inputs.findFirst(start, 'newestFirst')) {
      return this.getCost(productId)?.firstCost;
    }
    const firstInput = await inputs.findFirst(start, 'oldestFirst');
    return firstInput && getBaseUnitCost(firstInput);
  }

  /** Returns, by entry id, the cost with which `productId` was sold at each of `positions`. */
  private async readUnitCosts(
    productId: string,
    positions: readonly Position[],
  ): Promise<Map<string, Money>> {
    const valuations = this.openValuations(productId);
    const costs = new Map<string, Money>();
    for (const position of positions) {
      const latest = await valuations.findFirst(position, 'newestFirst');
      const cost =
        latest?.id === position.id
          ? (latest.unitCost ?? null)
          : this.getCostAfter(productId, latest);
      if (cost !== null) {
        costs.set(position.id, cost);
      }
    }
    return costs;
  }

  private async readComponentCosts(
    entries: readonly LedgerEntry[],
  ): Promise<Map<string, Map<string, Money>>> {
    const uses = entries.flatMap(({at, id, components = []}) =>
      components.map(({productId}) => ({at, id, productId})),
    );
    const costs = new Map<string, Map<string, Money>>();
    for (const [productId, positions] of groupBy(uses, use => use.productId)) {
      costs.set(productId, await this.readUnitCosts(productId, positions));
    }
    return costs;
  }
}
