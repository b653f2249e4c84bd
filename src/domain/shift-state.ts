import type {Money} from '../models/common.model';
import {
  CASH_FIGURES,
  type ShiftBooking,
  type ShiftCash,
  type ShiftClose,
  type ShiftFigures,
  type ShiftOpen,
  type ShiftRecord,
} from '../models/shift.model';
import {sumBy} from '../utils/collections';

/** After this the drawer is taken to be in other hands. */
const RECOUNT_WINDOW_MS = 30 * 60_000;

export interface ShiftState {
  records: readonly ShiftRecord[];
  opening: ShiftOpen;
  movements: ShiftCash[];
  closing: ShiftClose | null;
  /** The count that was made before the expected cash showed. */
  firstClosing: ShiftClose | null;
  bookings: ShiftBooking[];
}

export interface CashCount extends Pick<ShiftClose, 'denominations'> {
  /** Cash that was not counted by denomination. */
  otherAmount?: Money;
}

export type DrawerResult = 'balanced' | 'short' | 'over';

/** Returns the bookings that count. `records` are in time order. */
export function listEffectiveBookings(
  records: readonly ShiftRecord[],
): ShiftBooking[] {
  const latestBySourceId = new Map(
    records
      .filter(record => record.kind === 'shiftBooking')
      .map(booking => [booking.sourceId, booking]),
  );
  return Array.from(latestBySourceId.values()).filter(
    booking => booking.amount !== 0,
  );
}

/** `records` are in time order. Returns null while the opening has not arrived. */
export function deriveShiftState(
  records: readonly ShiftRecord[],
): ShiftState | null {
  const opening = records.find(record => record.kind === 'shiftOpen');
  if (!opening) {
    return null;
  }
  const closings = records.filter(record => record.kind === 'shiftClose');
  const closing = closings.at(-1) ?? null;
  return {
    records,
    opening,
    closing,
    firstClosing:
      closings.find(({closedAt}) => closedAt === closing?.closedAt) ?? null,
    movements: records
      .filter(record => record.kind === 'shiftCash')
      .filter(movement => !closing || movement.at <= closing.closedAt),
    bookings: listEffectiveBookings(records),
  };
}

export function findBooking(
  {bookings}: ShiftState,
  sourceId: string,
): ShiftBooking | undefined {
  return bookings.find(booking => booking.sourceId === sourceId);
}

export function sumCashCount({
  denominations,
  otherAmount = 0,
}: CashCount): Money {
  return sumBy(denominations, ({value, count}) => value * count) + otherAmount;
}

export function calculateExpectedCash(
  {opening, movements}: ShiftState,
  figures: ShiftFigures,
): Money {
  return (
    opening.openingFloat +
    sumBy(CASH_FIGURES, name => figures[name]) +
    sumBy(movements, movement => movement.amount)
  );
}

/** `difference` is the counted cash less the expected cash. */
export function getDrawerResult(difference: Money): DrawerResult {
  if (difference === 0) {
    return 'balanced';
  }
  return difference < 0 ? 'short' : 'over';
}

/** Returns the blind count if a recount has replaced it with another amount. */
export function findReplacedCount({
  closing,
  firstClosing,
}: ShiftState): Money | undefined {
  return firstClosing?.counted === closing?.counted
    ? undefined
    : firstClosing?.counted;
}

export function canRecount(state: ShiftState, now: number): boolean {
  return (
    state.closing !== null &&
    now - state.closing.closedAt < RECOUNT_WINDOW_MS &&
    !findBooking(state, state.opening.id)
  );
}
