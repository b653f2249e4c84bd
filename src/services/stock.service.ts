import {assertPermission} from '../domain/permissions';
import {getPosition} from '../domain/position';
import {listMovementEntries, type LedgerEntry} from '../domain/stock-entry';
import type {Position, Quantity} from '../models/common.model';
import type {StoreRecord} from '../models/record.model';
import type {
  AdjustmentReason,
  MovementType,
  StockMovement,
} from '../models/stock.model';
import type {Product} from '../models/product.model';
import {STOCK_LEDGER} from '../storage/lists';
import type {Page, PageRequest} from '../storage/read-page';
import {GROUPS} from '../storage/record-groups';
import {readGroupState} from './entities';
import {findProduct} from './product.service';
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

/** Records that there was `qty` of each product at its `countedAt`, by default now. */
export async function recordStockCount(
  context: StoreContext,
  lines: (ProductQuantity & {countedAt?: number})[],
): Promise<Position> {
  assertPermission(context.access, 'stockAdjustments');
  const envelope = createEnvelope(context, {
    after: lines.map(({productId, countedAt = 0}) => ({
      id: productId,
      at: countedAt,
    })),
  });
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

/** Newest first; every type when `types` is absent. */
export async function readStockMovements(
  context: StoreContext,
  {types, ...page}: PageRequest & {types?: readonly MovementType[]} = {},
): Promise<Page<StockMovement>> {
  const {rows, nextCursor} = await context.view.readPage(
    GROUPS.stockMovements,
    {
      ...page,
      filter: ({records}) =>
        records.some(
          record =>
            record.kind === 'stockMovement' &&
            (!types || types.includes(record.type)),
        ),
    },
  );
  return {
    rows: rows.flatMap(({records}) =>
      records.filter(record => record.kind === 'stockMovement'),
    ),
    nextCursor,
  };
}

export interface StockMovementDetail {
  movement: StockMovement;
  isCancelled: boolean;
  /** Omits a line whose product has not reached this phone. */
  lines: {product: Product; entry: LedgerEntry}[];
}

function deriveMovementState(records: readonly StoreRecord[]) {
  const movement = records.find(record => record.kind === 'stockMovement');
  const isCancelled = records.some(
    record => record.kind === 'stockCancellation',
  );
  return movement && {movement, isCancelled};
}

export async function readStockMovement(
  context: StoreContext,
  position: Position,
): Promise<StockMovementDetail> {
  const {view} = context;
  const {movement, isCancelled} = await readGroupState(
    context,
    GROUPS.stockMovements,
    position,
    deriveMovementState,
  );
  const stockEntries = listMovementEntries(movement, isCancelled);
  const ledgerEntries = await view.findLatestRows(
    STOCK_LEDGER,
    stockEntries.map(({productId, entry}) => ({
      listKey: productId,
      from: entry,
    })),
  );
  const lines = stockEntries.flatMap(({productId}, index) => {
    const product = findProduct(context, productId);
    const entry = ledgerEntries[index];
    return product && entry ? {product, entry} : [];
  });
  return {movement, isCancelled, lines};
}
