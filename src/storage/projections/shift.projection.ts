import type {RecordOf} from '../../models/record.model';
import type {Postings} from '../postings';
import {TABLES} from '../tables';
import {postEntry} from './money.projection';

export type ShiftRecord = RecordOf<
  'shiftOpen' | 'shiftCash' | 'shiftClose' | 'shiftBooking'
>;

export function projectShift(
  records: readonly ShiftRecord[],
  postings: Postings,
): void {
  const opening = records.find(record => record.kind === 'shiftOpen');
  if (opening && !records.some(record => record.kind === 'shiftClose')) {
    postings.setValue(TABLES.openShifts, opening.id, opening);
  }
  const bookedSourceIds = new Set<string>();
  for (const record of records) {
    if (
      record.kind === 'shiftBooking' &&
      !bookedSourceIds.has(record.sourceId)
    ) {
      bookedSourceIds.add(record.sourceId);
      const {at, id, employeeId, cashBookId, category, amount, target} = record;
      postEntry(postings, amount > 0 ? 'income' : 'expense', {
        at,
        id,
        employeeId,
        cashBookId,
        category,
        amount: Math.abs(amount),
        note: '',
        source: {...target, group: 'shifts'},
      });
    }
  }
}
