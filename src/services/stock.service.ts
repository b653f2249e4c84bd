import {assertPermission} from '../domain/permissions';
import {getPosition} from '../domain/position';
import type {LedgerEntry} from '../domain/stock-entry';
import type {Position, Quantity} from '../models/common.model';
import type {AdjustmentReason} from '../models/stock.model';
import {STOCK_LEDGER} from '../storage/lists';
import type {Page, PageRequest} from '../storage/read-page';
import {commitRecords, createEnvelope} from './records';
import type {StoreContext} from './store-context';

export interface ProductQuantity {
  productId: string;
  qty: Quantity;
}

export interface AdjustmentInput extends ProductQuantity {
  reason: AdjustmentReason;
  note?: string;
}

/** `qty` is the signed difference. */
export async function adjustStock(
  context: StoreContext,
  {productId, qty, reason, note}: AdjustmentInput,
): Promise<void> {
  assertPermission(context.access, 'stockAdjustments');
  await commitRecords(context, [
    {
      ...createEnvelope(context),
      kind: 'stockMovement',
      type: 'adjust',
      lines: [{productId, qty}],
      reason,
      note: note || undefined,
    },
  ]);
}

/** Records that there is `qty` of each product now. */
export async function recordStockCount(
  context: StoreContext,
  lines: ProductQuantity[],
): Promise<Position> {
  assertPermission(context.access, 'stockAdjustments');
  const envelope = createEnvelope(context);
  await commitRecords(context, [
    {...envelope, kind: 'stockMovement', type: 'count', lines},
  ]);
  return getPosition(envelope);
}

/** Newest first. The first page is one storage read. */
export function readStockCard(
  context: StoreContext,
  productId: string,
  page: PageRequest = {},
): Promise<Page<LedgerEntry>> {
  return context.view.readPage(STOCK_LEDGER, {
    ...page,
    listKeys: [productId],
    filter: entry => !entry.untracked,
  });
}
