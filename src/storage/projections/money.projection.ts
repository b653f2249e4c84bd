import {
  BOOK_ROWS,
  ENTRY_ROWS,
  type BookRow,
  type EntryRow,
  type EntryType,
} from '../lists';
import type {Postings} from '../postings';
import {TABLES} from '../tables';
import {NO_ID, TOTALS} from '../totals';

export function postBookRow(postings: Postings, row: BookRow): void {
  const {cashBookId, amount, methodId = NO_ID} = row;
  postings.addRow(BOOK_ROWS, row, cashBookId);
  postings.addTotals(
    TOTALS.cashFlows,
    row,
    `${cashBookId}:${methodId}`,
    amount > 0 ? {moneyIn: amount} : {moneyOut: -amount},
  );
  postings.addBalance(
    row.source.group === 'sales' ? TABLES.salesCash : TABLES.otherCash,
    cashBookId,
    amount,
  );
}

/** Posts other income or an expense to its cash book and to profit. */
export function postEntry(
  postings: Postings,
  type: EntryType,
  row: EntryRow & {category: string; cashBookId: string},
): void {
  const {category, note, amount, ...bookRow} = row;
  postings.addRow(ENTRY_ROWS, row, type);
  postings.addTotals(TOTALS.entries, row, category, {[type]: amount});
  postBookRow(postings, {
    ...bookRow,
    type,
    label: category,
    amount: type === 'income' ? amount : -amount,
  });
}
