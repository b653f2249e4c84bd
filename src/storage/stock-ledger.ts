import {
  calculateQtyChange,
  type LedgerEntry,
  type StockEntryType,
} from '../domain/stock-entry';
import type {Quantity} from '../models/common.model';
import type {PagedList} from './paged-list';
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

interface LedgerChange {
  productId: string;
  fromAt: number;
  removedEntries: readonly LedgerEntry[];
}

/** Recomputes one product's balances from `fromAt` on, and posts the differences. */
export async function replayLedger(
  ledger: PagedList<LedgerEntry>,
  {productId, fromAt, removedEntries}: LedgerChange,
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
  removedEntries.forEach(entry => postFlow(entry, -entry.qtyChange));

  const start = {at: fromAt, id: ''};
  let balance =
    (await ledger.findFirst(start, 'newestFirst'))?.balanceAfter ?? 0;
  const changedEntries: LedgerEntry[] = [];
  for (const entry of await ledger.readFrom(start)) {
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
