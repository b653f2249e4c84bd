import {ONE_UNIT, scaleRounded} from '../domain/arithmetic';
import {calculateStockValue, type CostInput} from '../domain/average-cost';
import {assertPermission} from '../domain/permissions';
import {
  derivePurchaseState,
  type PurchaseRecord,
  type PurchaseState,
} from '../domain/purchase-state';
import type {DayRange, Money, Position, Quantity} from '../models/common.model';
import type {ListDefinition} from '../storage/definitions';
import {
  COST_INPUTS,
  SUPPLIER_PURCHASES,
  UNPAID_PURCHASES,
} from '../storage/lists';
import type {Page, PageRequest} from '../storage/read-page';
import {GROUPS} from '../storage/record-groups';
import type {ListQuery} from '../storage/store-view';
import {getAverageCost} from './product.service';
import type {StoreContext} from './store-context';

export type LastPurchase = Extract<CostInput, {type: 'purchase'}>;

function deriveStates(groups: readonly PurchaseRecord[][]): PurchaseState[] {
  return groups.flatMap(records => derivePurchaseState(records) ?? []);
}

/** Newest first, cancelled ones included. */
export async function readPurchases(
  context: StoreContext,
  query: PageRequest & {range?: DayRange} = {},
): Promise<Page<PurchaseState>> {
  assertPermission(context.access, 'owner');
  const {rows, nextCursor} = await context.view.readPage(
    GROUPS.purchases,
    query,
  );
  return {rows: deriveStates(rows.map(group => group.records)), nextCursor};
}

async function readIndexedPurchases(
  context: StoreContext,
  index: ListDefinition<Position>,
  query: ListQuery<Position>,
): Promise<Page<PurchaseState>> {
  assertPermission(context.access, 'owner');
  const {rows, nextCursor} = await context.view.readPage(index, query);
  return {
    rows: deriveStates(await context.view.readGroups(GROUPS.purchases, rows)),
    nextCursor,
  };
}

export function readUnpaidPurchases(
  context: StoreContext,
  page: PageRequest = {},
): Promise<Page<PurchaseState>> {
  return readIndexedPurchases(context, UNPAID_PURCHASES, page);
}

export function readSupplierPurchases(
  context: StoreContext,
  supplierId: string,
  page: PageRequest = {},
): Promise<Page<PurchaseState>> {
  return readIndexedPurchases(context, SUPPLIER_PURCHASES, {
    ...page,
    listKeys: [supplierId],
  });
}

/** Returns each product's newest purchase line that is not cancelled. */
export async function readLastPurchases(
  context: StoreContext,
  productIds: readonly string[],
): Promise<(LastPurchase | undefined)[]> {
  assertPermission(context.access, 'owner');
  const inputs = await context.view.findLatestRows(
    COST_INPUTS,
    productIds.map(listKey => ({listKey})),
    input => input.type === 'purchase',
  );
  return inputs.map(input => (input?.type === 'purchase' ? input : undefined));
}

/** The expected price of the unit with `unitFactor`: the last one paid, else the average cost. */
export function estimateUnitCost(
  context: StoreContext,
  productId: string,
  lastPurchase: LastPurchase | undefined,
  unitFactor: Quantity = ONE_UNIT,
): Money | null {
  if (lastPurchase) {
    return scaleRounded(
      lastPurchase.unitCost,
      unitFactor,
      lastPurchase.unitFactor ?? ONE_UNIT,
    );
  }
  const averageCost = getAverageCost(context, productId);
  return averageCost === null
    ? null
    : calculateStockValue(unitFactor, averageCost);
}

export async function readExpectedUnitCost(
  context: StoreContext,
  productId: string,
  unitFactor?: Quantity,
): Promise<Money | null> {
  const [lastPurchase] = await readLastPurchases(context, [productId]);
  return estimateUnitCost(context, productId, lastPurchase, unitFactor);
}
