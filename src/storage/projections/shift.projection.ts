import {listEffectiveBookings} from '../../domain/shift-state';
import type {ShiftRecord} from '../../models/shift.model';
import type {Postings} from '../postings';
import {TABLES} from '../tables';
import {postEntry} from './money.projection';

export function projectShift(
  records: readonly ShiftRecord[],
  postings: Postings,
): void {
  const opening = records.find(record => record.kind === 'shiftOpen');
  if (opening && !records.some(record => record.kind === 'shiftClose')) {
    postings.setValue(TABLES.openShifts, opening.id, opening);
  }
  const movements = records.filter(record => record.kind === 'shiftCash');
  for (const booking of listEffectiveBookings(records)) {
    const {at, id, employeeId, cashBookId, category, amount, target} = booking;
    const movement = movements.find(other => other.id === booking.sourceId);
    postEntry(postings, amount > 0 ? 'income' : 'expense', {
      at,
      id,
      employeeId,
      cashBookId,
      category,
      amount: Math.abs(amount),
      note: movement?.note ?? opening?.employeeName ?? '',
      source: {...target, group: 'shifts'},
    });
  }
}
