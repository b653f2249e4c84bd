import {createPartId} from '../../domain/position';
import {
  listMovementEntries,
  OPENING_AT,
  type ProductStockEntry,
} from '../../domain/stock-entry';
import type {
  CostRecord,
  StockCancellation,
  StockMovement,
} from '../../models/stock.model';
import {COST_INPUTS, STOCK_LEDGER} from '../lists';
import type {Postings} from '../postings';

/** The ledger replay fills in `qtyChange` and `balanceAfter`. */
export function postStockEntries(
  postings: Postings,
  entries: readonly ProductStockEntry[],
): void {
  for (const {productId, entry} of entries) {
    postings.addRow(
      STOCK_LEDGER,
      {qtyChange: 0, balanceAfter: 0, ...entry},
      productId,
    );
  }
}

export function projectMovement(
  records: readonly (StockMovement | StockCancellation)[],
  postings: Postings,
): void {
  const movement = records.find(record => record.kind === 'stockMovement');
  if (movement) {
    const isCancelled = records.some(
      record => record.kind === 'stockCancellation',
    );
    postStockEntries(postings, listMovementEntries(movement, isCancelled));
  }
}

export function projectCosts(
  records: readonly CostRecord[],
  postings: Postings,
): void {
  for (const record of records) {
    const at = record.type === 'opening' ? OPENING_AT : record.at;
    const type = record.type === 'transfer' ? 'transfer' : 'set';
    record.lines.forEach(({productId, unitCost}, index) => {
      if (unitCost !== null) {
        postings.addRow(
          COST_INPUTS,
          {at, id: createPartId(record.id, index), type, unitCost},
          productId,
        );
      }
    });
  }
}
