import {toBusinessDay} from '../domain/day';
import type {Day, Money, Position} from '../models/common.model';
import {GROUPS} from '../storage/record-groups';
import {getAverageCost} from './product.service';
import {recordPurchase, type PurchaseInput} from './purchase.service';
import {getToday, type StoreContext} from './store-context';

/** The counts that a back-dated purchase would come before. */
export interface CountConflicts {
  /** Products counted on the purchase's day. */
  sameDayProductIds: string[];
  /** The `effectiveAt` of goods that came after those counts. */
  afterCountsAt: number | undefined;
  /** Products counted on a later day: the purchase leaves their current stock as it is. */
  laterProductIds: string[];
}

/** Reads the movements since `day`, and no sales. A purchase dated today has no conflicts. */
export async function findCountConflicts(
  context: StoreContext,
  productIds: readonly string[],
  day: Day,
): Promise<CountConflicts> {
  const purchasedIds = new Set(productIds);
  const counts = (await readCountsSince(context, day)).filter(count =>
    purchasedIds.has(count.productId),
  );
  const sameDayCounts = counts.filter(count => count.day === day);
  const listProductIds = (items: typeof counts) =>
    Array.from(new Set(items.map(count => count.productId)));
  return {
    sameDayProductIds: listProductIds(sameDayCounts),
    afterCountsAt:
      sameDayCounts.length > 0
        ? Math.max(...sameDayCounts.map(count => count.at)) + 1
        : undefined,
    laterProductIds: listProductIds(counts.filter(count => count.day > day)),
  };
}

async function readCountsSince(context: StoreContext, day: Day) {
  const today = getToday(context);
  if (day >= today) {
    return [];
  }
  const {rows} = await context.view.readPage(GROUPS.stockMovements, {
    range: {from: day, to: today},
    limit: Infinity,
  });
  return rows
    .flatMap(group => group.records)
    .flatMap(record =>
      record.kind === 'stockMovement' && record.type === 'count'
        ? record.lines.map(({productId, countedAt = record.at}) => ({
            productId,
            at: countedAt,
            day: toBusinessDay(countedAt, context.utcOffsetMinutes),
          }))
        : [],
    );
}

export interface CostIncrease {
  productId: string;
  oldCost: Money;
  newCost: Money;
}

/** Records a purchase, and reports the products whose average cost it raised. */
export async function recordPurchaseAndCompareCosts(
  context: StoreContext,
  input: PurchaseInput,
): Promise<{purchase: Position; costIncreases: CostIncrease[]}> {
  await context.view.flush();
  const oldCosts = new Map(
    input.lines.map(({productId}) => [
      productId,
      getAverageCost(context, productId),
    ]),
  );
  const purchase = await recordPurchase(context, input);
  const costIncreases = Array.from(oldCosts).flatMap(([productId, oldCost]) => {
    const newCost = getAverageCost(context, productId);
    return oldCost !== null && newCost !== null && newCost > oldCost
      ? {productId, oldCost, newCost}
      : [];
  });
  return {purchase, costIncreases};
}
