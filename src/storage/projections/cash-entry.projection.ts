import {createPartId, getPosition} from '../../domain/position';
import type {SparseFigures} from '../../domain/shift-figures';
import type {RecordOf} from '../../models/record.model';
import type {Postings} from '../postings';
import {postBookDrawerRow} from './drawer.projection';
import {postBookRow, postEntry} from './money.projection';

export type CashEntryRecord = RecordOf<
  'cashEntry' | 'capitalEntry' | 'bookTransfer' | 'entryCancellation'
>;

function postDrawerRows(
  postings: Postings,
  entry: RecordOf<'cashEntry' | 'capitalEntry' | 'bookTransfer'>,
  isCancelled: boolean,
): void {
  const {amount} = entry;
  const postFigures = (cashBookId: string, figures: SparseFigures) =>
    postBookDrawerRow(postings, entry, {cashBookId, figures, isCancelled});
  if (entry.kind === 'bookTransfer') {
    postFigures(entry.cashBookId, {otherCash: -amount});
    postFigures(entry.targetBookId, {otherCash: amount});
    return;
  }
  const figuresByType = {
    income: {cashIncome: amount},
    expense: {cashExpenses: -amount},
    capital_in: {otherCash: amount},
    capital_out: {otherCash: -amount},
  };
  postFigures(entry.cashBookId, figuresByType[entry.type]);
}

export function projectCashEntry(
  records: readonly CashEntryRecord[],
  postings: Postings,
): void {
  const entry = records.find(record => record.kind !== 'entryCancellation');
  if (!entry) {
    return;
  }
  const isCancelled = records.some(({kind}) => kind === 'entryCancellation');
  postDrawerRows(postings, entry, isCancelled);
  if (isCancelled) {
    return;
  }
  const {employeeId, cashBookId, amount, note} = entry;
  const position = getPosition(entry);
  const row = {
    ...position,
    employeeId,
    cashBookId,
    amount,
    source: {...position, group: 'cashEntries' as const},
  };
  switch (entry.kind) {
    case 'cashEntry':
      postEntry(postings, entry.type, {...row, category: entry.category, note});
      break;
    case 'capitalEntry':
      postBookRow(postings, {
        ...row,
        type: entry.type,
        label: note,
        amount: entry.type === 'capital_in' ? amount : -amount,
      });
      break;
    case 'bookTransfer':
      postBookRow(postings, {
        ...row,
        id: createPartId(entry.id, 0),
        type: 'transfer_out',
        label: note,
        amount: -amount,
      });
      postBookRow(postings, {
        ...row,
        id: createPartId(entry.id, 1),
        type: 'transfer_in',
        label: note,
        cashBookId: entry.targetBookId,
      });
      break;
  }
}
