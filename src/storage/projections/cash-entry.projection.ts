import {createPartId, getPosition} from '../../domain/position';
import type {RecordOf} from '../../models/record.model';
import type {Postings} from '../postings';
import {postBookRow, postEntry} from './money.projection';

export type CashEntryRecord = RecordOf<
  'cashEntry' | 'capitalEntry' | 'bookTransfer' | 'entryCancellation'
>;

export function projectCashEntry(
  records: readonly CashEntryRecord[],
  postings: Postings,
): void {
  const entry = records.find(record => record.kind !== 'entryCancellation');
  if (!entry || records.some(record => record.kind === 'entryCancellation')) {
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
