import type {Money, Position} from '../models/common.model';
import type {AdjustmentReason} from '../models/stock.model';
import {
  calculateAverageCost,
  calculateBundleCost,
  calculateStockValue,
  type CostInput,
} from './average-cost';
import {comparePositions} from './position';
import {OPENING_AT, type LedgerEntry} from './stock-entry';

/** The cost side of a ledger entry or of a cost edit. Absent amounts are 0. */
export interface Valuation extends Position {
  /** The product's cost after this position. */
  averageCost: Money | null;
  /** On a sale: the cost that the goods left with. */
  unitCost?: Money;
  employeeId?: string;
  /** Present on each sale line that counts; negative on a return. */
  costOfGoods?: Money;
  stockLoss?: Money;
}

export interface ValuationRequest {
  /** One product's entries and cost inputs from some position on. */
  entries: readonly LedgerEntry[];
  inputs: readonly CostInput[];
  /** The cost before that position; at the start of history, the first known cost. */
  averageCost: Money | null;
  /** `unitCost` of earlier sales, by entry id, for the voids and returns in `entries`. */
  originCosts: ReadonlyMap<string, Money>;
  getComponentCost(productId: string, entryId: string): Money | null;
}

const LOSS_REASONS: readonly (AdjustmentReason | undefined)[] = [
  'damaged',
  'lost',
  'expired',
];

function calculateAmounts(
  entry: LedgerEntry,
  unitCost: Money,
): Partial<Valuation> {
  const {type, qty, qtyChange, employeeId} = entry;
  if (entry.bundleId) {
    return {};
  }
  if (type === 'sale' && !entry.voided) {
    return {
      employeeId,
      costOfGoods: calculateStockValue(Math.abs(qty), unitCost),
    };
  }
  if (type === 'return') {
    const before = calculateStockValue(entry.returnedBefore ?? 0, unitCost);
    const after = calculateStockValue(
      (entry.returnedBefore ?? 0) + qty,
      unitCost,
    );
    return {
      employeeId,
      costOfGoods: entry.voided ? undefined : before - after,
      stockLoss: entry.damaged ? after - before : undefined,
    };
  }
  const isLoss =
    qtyChange < 0 && (type === 'count' || LOSS_REASONS.includes(entry.reason));
  return isLoss
    ? {employeeId, stockLoss: calculateStockValue(-qtyChange, unitCost)}
    : {};
}

/** Whether `entry` leaves at the product's own average cost, and so does not change it. */
export function isPlainSale({type, components}: LedgerEntry): boolean {
  return type === 'sale' && !components;
}

/**
 * Values the plain sales among `entries` from the cost before them and the
 * product's other valuations. Both lists are in time order.
 */
export function valuePlainSales(
  entries: readonly LedgerEntry[],
  startCost: Money | null,
  otherValuations: readonly Valuation[],
): Valuation[] {
  const valuations: Valuation[] = [];
  let averageCost = startCost;
  let otherIndex = 0;
  for (const entry of entries) {
    let other = otherValuations[otherIndex];
    while (other && comparePositions(other, entry) < 0) {
      averageCost = other.averageCost;
      other = otherValuations[++otherIndex];
    }
    if (isPlainSale(entry) && averageCost !== null) {
      const {at, id} = entry;
      const {employeeId, costOfGoods} = calculateAmounts(entry, averageCost);
      const unitCost = averageCost;
      valuations.push({at, id, averageCost, unitCost, employeeId, costOfGoods});
    }
  }
  return valuations;
}

/**
 * Returns the inputs that replace the average cost. Only the first opening cost
 * counts: a later one comes from an offline phone that copied the same product.
 */
function listCostSettings(inputs: readonly CostInput[]): CostInput[] {
  return inputs.filter(
    ({type, at}, index) => type === 'set' && (at !== OPENING_AT || index === 0),
  );
}

/**
 * Replays one product's weighted average cost. Plain sales get no valuation here,
 * nor do entries with no known cost, except the sale of a bundle.
 */
export function valueEntries(request: ValuationRequest): Valuation[] {
  const {entries, inputs, getComponentCost} = request;
  const inputsById = new Map(inputs.map(input => [input.id, input]));
  const saleCosts = new Map(request.originCosts);
  let {averageCost} = request;

  const findUnitCost = (entry: LedgerEntry): Money | null => {
    if (entry.origin) {
      return saleCosts.get(entry.origin.id) ?? null;
    }
    return entry.components
      ? calculateBundleCost(entry.components, productId =>
          getComponentCost(productId, entry.id),
        )
      : averageCost;
  };

  const valuations: Valuation[] = [];
  for (const step of [...entries, ...listCostSettings(inputs)].sort(
    comparePositions,
  )) {
    const {at, id} = step;
    if (!('balanceAfter' in step)) {
      averageCost = step.unitCost;
      valuations.push({at, id, averageCost});
      continue;
    }
    const unitCost = findUnitCost(step);
    if (step.type === 'sale' && unitCost !== null) {
      saleCosts.set(id, unitCost);
    }
    if (isPlainSale(step)) {
      continue;
    }
    if (unitCost === null) {
      // Without a valuation, the bundle's sale would be taken for a plain one.
      if (step.components) {
        valuations.push({at, id, averageCost});
      }
      continue;
    }
    const balanceBefore = step.balanceAfter - step.qtyChange;
    const input = inputsById.get(id);
    if (input && step.qty > 0 && !step.cancelled) {
      averageCost = calculateAverageCost(
        step.untracked ? 0 : balanceBefore,
        averageCost,
        {qty: step.qty, ...input},
      );
    } else if (step.origin && step.qtyChange > 0 && balanceBefore > 0) {
      averageCost = calculateAverageCost(balanceBefore, averageCost, {
        qty: step.qtyChange,
        unitCost,
      });
    }
    valuations.push({
      at,
      id,
      averageCost,
      unitCost: saleCosts.get(id),
      ...calculateAmounts(step, unitCost),
    });
  }
  return valuations;
}
