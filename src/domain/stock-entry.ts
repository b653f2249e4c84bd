import type {Position, Quantity} from '../models/common.model';
import type {BundleItem} from '../models/product.model';
import type {
  AdjustmentReason,
  MovementType,
  StockMovement,
} from '../models/stock.model';
import {createPartId, getPosition, getRecordId} from './position';

/** Opening stock and cost stand here, before every dated entry. */
export const OPENING_AT = 0;

export type StockEntryType = MovementType | 'sale' | 'void' | 'return';

/** What one line of a record does to one product. */
export interface StockEntry extends Position {
  type: StockEntryType;
  employeeId: string;
  /** The signed change in base units, or for a count the quantity counted. */
  qty: Quantity;
  /** The real time of an opening entry. */
  recordedAt?: number;
  /** The time of the record, on a count entry that stands at its `countedAt`. */
  confirmedAt?: number;
  reason?: AdjustmentReason;
  imported?: true;
  /** A service or a bundle: the entry is valued but moves no stock. */
  untracked?: true;
  /** Returned goods that did not go back into stock. */
  damaged?: true;
  /** A purchase that was cancelled. */
  cancelled?: true;
  /** Belongs to a voided sale, and so has no cost of goods. */
  voided?: true;
  /** On a component: the bundle that carries the cost of goods. */
  bundleId?: string;
  /** On a sold bundle: what one of it held. */
  components?: BundleItem[];
  /** On a void or return: the entry by which the goods left. */
  origin?: Position;
  /** On a return: how much of `origin` had come back before. */
  returnedBefore?: Quantity;
}

export interface LedgerEntry extends StockEntry {
  qtyChange: Quantity;
  balanceAfter: Quantity;
}

export function calculateQtyChange(
  entry: StockEntry,
  balanceBefore: Quantity,
): Quantity {
  if (entry.untracked || entry.damaged || entry.cancelled) {
    return 0;
  }
  return entry.type === 'count' ? entry.qty - balanceBefore : entry.qty;
}

/** The position of the sale, purchase or movement that `entry` comes from. */
export function getEntrySource(entry: StockEntry): Position {
  const {at, id} = entry.origin ?? entry;
  return {at: entry.recordedAt ?? entry.confirmedAt ?? at, id: getRecordId(id)};
}

export interface ProductStockEntry {
  productId: string;
  entry: StockEntry;
}

export function listMovementEntries(
  movement: StockMovement,
  isCancelled: boolean,
): ProductStockEntry[] {
  const {type, employeeId, reason} = movement;
  const {at} = getPosition(movement);
  return movement.lines.map(
    ({productId, qty, untracked, countedAt}, index) => ({
      productId,
      entry: {
        ...(type === 'opening' ? {at: OPENING_AT, recordedAt: at} : {at}),
        ...(countedAt !== undefined && {at: countedAt, confirmedAt: at}),
        id: createPartId(movement.id, index),
        type,
        employeeId,
        qty,
        reason,
        imported: movement.imported || undefined,
        untracked: untracked || undefined,
        cancelled: isCancelled || undefined,
      },
    }),
  );
}
