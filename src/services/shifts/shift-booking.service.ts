import {assertPermission} from '../../domain/permissions';
import {findBooking} from '../../domain/shift-state';
import type {Position} from '../../models/common.model';
import type {ShiftBooking} from '../../models/shift.model';
import {TABLES} from '../../storage/tables';
import {AppError} from '../../utils/app-error';
import {getEntity} from '../entities';
import {commitRecords} from '../records';
import type {StoreContext} from '../store-context';
import {getShiftState, getShiftSummary} from './shift-summary.service';
import {createShiftEnvelope} from './shift.service';

type BookingInput = Pick<ShiftBooking, 'sourceId' | 'cashBookId' | 'category'>;

/** Books a cash movement, or the difference as it stands now, in place of any earlier booking of it. */
export async function bookShiftAmount(
  context: StoreContext,
  shift: Position,
  {sourceId, cashBookId, category}: BookingInput,
): Promise<void> {
  assertPermission(context.access, 'owner');
  const summary = await getShiftSummary(context, shift);
  const amount =
    sourceId === shift.id
      ? summary.totals?.difference
      : summary.movements.find(({id}) => id === sourceId)?.amount;
  if (!amount) {
    throw new AppError('nothingToBook', `sourceId=${sourceId} has no amount`);
  }
  await commitRecords(context, [
    {
      ...createShiftEnvelope(context, summary, 'shiftBooking'),
      kind: 'shiftBooking',
      sourceId,
      cashBookId: getEntity(context, TABLES.cashBooks, cashBookId).id,
      category,
      amount,
    },
  ]);
}

export async function cancelShiftBooking(
  context: StoreContext,
  shift: Position,
  sourceId: string,
): Promise<void> {
  assertPermission(context.access, 'owner');
  const state = await getShiftState(context, shift);
  const booking = findBooking(state, sourceId);
  if (!booking) {
    throw new AppError(
      'alreadyCancelled',
      `sourceId=${sourceId} is not booked`,
    );
  }
  await commitRecords(context, [
    {
      ...booking,
      ...createShiftEnvelope(context, state, 'shiftBooking'),
      amount: 0,
    },
  ]);
}
