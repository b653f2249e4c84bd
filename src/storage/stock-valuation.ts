import {getBaseUnitCost} from '../domain/average-cost';
import {OPENING_AT, type LedgerEntry} from '../domain/stock-entry';
import {valueEntries, type Valuation} from '../domain/valuation';
import type {Money, Position} from '../models/common.model';
import {groupBy} from '../utils/collections';
import {COST_INPUTS, STOCK_LEDGER, VALUATIONS} from './lists';
import type {Partition} from './partition';
import type {Postings} from './postings';
import {TABLES, type ProductCost} from './tables';
import {TOTALS} from './totals';
import type {Transaction} from './transaction';

/** Characters that one transaction loads for revaluation before it leaves the rest to the next. */
const LOAD_BUDGET = 12_000_000;

function isSameValuation(
  a: Valuation | undefined,
  b: Valuation | undefined,
): boolean {
  return (
    a?.at === b?.at &&
    a?.averageCost === b?.averageCost &&
    a?.unitCost === b?.unitCost &&
    a?.costOfGoods === b?.costOfGoods &&
    a?.stockLoss === b?.stockLoss
  );
}

/**
 * Keeps an owner's costs in step with the shared ledgers. An empty partition is
 * the right valuation of any ledger, since it knows no cost; so an owner who
 * signs in on a cashier's phone needs no special case.
 */
export class StockValuation {
  /** Per product, the time from which it must be valued again. */
  private pending = new Map<string, number>();
  private readonly updatedCosts = new Map<string, ProductCost | undefined>();

  constructor(
    private readonly transaction: Transaction,
    private readonly partitions: {shared: Partition; owner: Partition},
    private readonly storedCosts: ReadonlyMap<string, ProductCost>,
    private readonly postings: Postings,
  ) {}

  /** Values `products` from the given times, and returns those left for another transaction. */
  async revalueProducts(
    products: Iterable<[productId: string, fromAt: number]>,
  ): Promise<[string, number][]> {
    for (const [productId, fromAt] of products) {
      this.schedule(productId, fromAt);
    }
    await this.transaction.preload(
      Array.from(this.pending.keys()).flatMap(productId =>
        Object.values(this.openLists(productId)).map(list => list.key),
      ),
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

  private openLists(productId: string) {
    const {transaction, partitions} = this;
    return {
      ledger: partitions.shared.openList(transaction, STOCK_LEDGER, productId),
      inputs: partitions.owner.openList(transaction, COST_INPUTS, productId),
      valuations: partitions.owner.openList(transaction, VALUATIONS, productId),
    };
  }

  private async revalueProduct(
    productId: string,
    fromAt: number,
  ): Promise<void> {
    const lists = this.openLists(productId);
    const knownCost = this.updatedCosts.has(productId)
      ? this.updatedCosts.get(productId)
      : this.storedCosts.get(productId);
    const firstCost = await this.findFirstCost(productId, fromAt, knownCost);
    // Everything sold before the first known cost is valued at it.
    const start = {
      at: firstCost === knownCost?.firstCost ? fromAt : OPENING_AT,
      id: '',
    };
    const startCost =
      (await lists.valuations.findFirst(start, 'newestFirst'))?.averageCost ??
      firstCost ??
      null;

    const entries = await lists.ledger.readFrom(start);
    const componentCosts = await this.readComponentCosts(entries);
    const earlierOrigins = entries.flatMap(({origin}) =>
      origin && origin.at < start.at ? origin : [],
    );
    const valuations = valueEntries({
      entries,
      inputs: await lists.inputs.readFrom(start),
      averageCost: startCost,
      originCosts: await this.readUnitCosts(productId, earlierOrigins),
      getComponentCost: (componentId, entryId) =>
        componentCosts.get(componentId)?.get(entryId) ?? null,
    });
    await this.replaceValuations(
      productId,
      await lists.valuations.readFrom(start),
      valuations,
      entries,
    );

    const averageCost =
      valuations[valuations.length - 1]?.averageCost ?? startCost;
    const cost =
      averageCost === null || firstCost === undefined
        ? undefined
        : {averageCost, firstCost};
    this.updatedCosts.set(productId, cost);
    if (
      cost?.averageCost !== knownCost?.averageCost ||
      firstCost !== knownCost?.firstCost
    ) {
      this.postings.setValue(TABLES.productCosts, productId, cost);
    }
  }

  private async findFirstCost(
    productId: string,
    fromAt: number,
    knownCost: ProductCost | undefined,
  ): Promise<Money | undefined> {
    const {inputs} = this.openLists(productId);
    const start = {at: fromAt, id: ''};
    if (await inputs.findFirst(start, 'newestFirst')) {
      return knownCost?.firstCost;
    }
    const firstInput = await inputs.findFirst(start, 'oldestFirst');
    return firstInput && getBaseUnitCost(firstInput);
  }

  private async replaceValuations(
    productId: string,
    oldRows: Valuation[],
    newRows: Valuation[],
    entries: readonly LedgerEntry[],
  ): Promise<void> {
    const oldById = new Map(oldRows.map(row => [row.id, row]));
    const newById = new Map(newRows.map(row => [row.id, row]));
    const removed = oldRows.filter(
      row => !isSameValuation(row, newById.get(row.id)),
    );
    const added = newRows.filter(
      row => !isSameValuation(row, oldById.get(row.id)),
    );
    const {valuations} = this.openLists(productId);
    await valuations.remove(removed);
    await valuations.put(added);
    this.postings.reverse(() =>
      removed.forEach(row => this.postValuation(productId, row)),
    );
    added.forEach(row => this.postValuation(productId, row));

    for (const {at, id, bundleId} of entries) {
      if (bundleId && oldById.get(id)?.unitCost !== newById.get(id)?.unitCost) {
        this.schedule(bundleId, at);
      }
    }
  }

  private postValuation(
    productId: string,
    {at, employeeId, unitCost, costOfGoods, stockLoss}: Valuation,
  ): void {
    if (employeeId) {
      const costedLineCount = unitCost === undefined ? 0 : 1;
      this.postings.addDailyTotals(
        TOTALS.dailyCosts,
        {at, employeeId},
        {costOfGoods, costedLineCount, stockLoss},
      );
      this.postings.addTotals(
        TOTALS.productCostOfGoods,
        {at, employeeId},
        productId,
        {costOfGoods},
      );
    }
  }

  /** Returns, by entry id, the cost with which `productId` was sold at each of `positions`. */
  private async readUnitCosts(
    productId: string,
    positions: readonly Position[],
  ): Promise<Map<string, Money>> {
    const rows = await this.openLists(productId).valuations.findRows(positions);
    return new Map(
      rows.flatMap(row =>
        row?.unitCost === undefined ? [] : [[row.id, row.unitCost] as const],
      ),
    );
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
