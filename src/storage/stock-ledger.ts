import {
  calculateQtyChange,
  type LedgerEntry,
  type StockEntryType,
} from '../domain/stock-entry';
import type {Quantity} from '../models/common.model';
import type {AppliedListChange} from './apply-list-changes';
import type {Postings} from './postings';
import {TABLES} from './tables';
import {TOTALS} from './totals';

const FLOW_COLUMNS: Record<
  StockEntryType,
  (typeof TOTALS.stockFlows.columns)[number]
> = {
  sale: 'sold',
  void: 'sold',
  return: 'sold',
  purchase: 'purchased',
  opening: 'adjusted',
  adjust: 'adjusted',
  count: 'adjusted',
  transfer_in: 'transferred',
  transfer_out: 'transferred',
};

/** Recomputes one product's balances from `fromAt` on, and posts the differences. */
export async function replayLedger(
  {
    listKey: productId,
    pages: ledger,
    fromAt,
    removedRows,
  }: AppliedListChange<LedgerEntry>,
  postings: Postings,
): Promise<void> {
  const postFlow = (
    {at, recordedAt, employeeId, type}: LedgerEntry,
    qty: Quantity,
  ) => {
    if (qty !== 0) {
      postings.addTotals(
        TOTALS.stockFlows,
        {at: recordedAt ?? at, employeeId},
        productId,
        {[FLOW_COLUMNS[type]]: qty},
      );
    }
  };
  removedRows.forEach(entry => postFlow(entry, -entry.qtyChange));

  const {previous, rows} = await ledger.readTail(fromAt);
  let balance = previous?.balanceAfter ?? 0;
  const changedEntries: LedgerEntry[] = [];
  for (const entry of rows) {
    const qtyChange = calculateQtyChange(entry, balance);
    balance += qtyChange;
    if (entry.qtyChange !== qtyChange || entry.balanceAfter !== balance) {
      postFlow(entry, qtyChange - entry.qtyChange);
      changedEntries.push({...entry, qtyChange, balanceAfter: balance});
    }
  }
  await ledger.put(changedEntries);
  postings.setValue(TABLES.stockLevels, productId, balance || undefined);
}
