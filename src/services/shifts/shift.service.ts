import {getPosition} from '../../domain/position';
import {sumFigures} from '../../domain/shift-figures';
import {
  calculateExpectedCash,
  canRecount,
  sumCashCount,
  type CashCount,
  type ShiftState,
} from '../../domain/shift-state';
import type {Money, Position} from '../../models/common.model';
import {LIMITS} from '../../models/limits';
import {CASH_BOOK_ID, CASH_METHOD_ID} from '../../models/settings.model';
import type {
  ShiftClose,
  ShiftOpen,
  ShiftRecord,
} from '../../models/shift.model';
import {TABLES} from '../../storage/tables';
import {AppError} from '../../utils/app-error';
import {commitRecords, createEnvelope, createEventEnvelope} from '../records';
import {getSettings} from '../settings.service';
import type {StoreContext} from '../store-context';
import {
  getShiftState,
  listShifts,
  readCorrections,
  readOriginalFigures,
} from './shift-summary.service';

export interface CashMovementInput {
  direction: 'in' | 'out';
  amount: Money;
  note: string;
}

/** The book that cash payments go into. */
export function getDrawerBookId({view}: StoreContext): string {
  const cashMethod = view.getTable(TABLES.paymentMethods).get(CASH_METHOD_ID);
  return cashMethod?.cashBookId ?? CASH_BOOK_ID;
}

/** This person's open shift on this phone. */
export function findOpenShift(context: StoreContext): ShiftOpen | undefined {
  return Array.from(context.view.getTable(TABLES.openShifts).values()).find(
    ({subjectId, deviceCode}) =>
      subjectId === context.userId && deviceCode === context.deviceCode,
  );
}

export async function findLastOpeningFloat(
  context: StoreContext,
): Promise<Money | null> {
  const {rows} = await listShifts(
    context,
    {employeeId: context.userId},
    {limit: 1},
  );
  return rows[0]?.opening.openingFloat ?? null;
}

/** The new record is timed after the shift's records of `predecessorKind`. */
export function createShiftEnvelope(
  context: StoreContext,
  {opening, records}: ShiftState,
  predecessorKind?: ShiftRecord['kind'],
) {
  const predecessors = records.filter(({kind}) => kind === predecessorKind);
  return {
    ...createEventEnvelope(context, opening, predecessors),
    subjectId: opening.subjectId,
  };
}

async function getOpenShiftState(
  context: StoreContext,
  shift: Position,
): Promise<ShiftState> {
  const state = await getShiftState(context, shift);
  if (state.closing) {
    throw new AppError('shiftClosed', `Shift id=${shift.id} is closed`);
  }
  return state;
}

export async function openShift(
  context: StoreContext,
  {openingFloat}: Pick<ShiftOpen, 'openingFloat'>,
): Promise<Position> {
  await context.view.flush();
  if (!getSettings(context).shiftsEnabled) {
    throw new AppError('shiftsDisabled', 'shiftsEnabled is false');
  }
  if (findOpenShift(context)) {
    throw new AppError(
      'shiftAlreadyOpen',
      `User ${context.userId} has an open shift on this phone`,
    );
  }
  const opening: ShiftOpen = {
    ...createEnvelope(context),
    kind: 'shiftOpen',
    subjectId: context.userId,
    openingFloat,
    cashBookId: getDrawerBookId(context),
  };
  await commitRecords(context, [opening]);
  return getPosition(opening);
}

export async function recordCashMovement(
  context: StoreContext,
  shift: Position,
  {direction, amount, note}: CashMovementInput,
): Promise<void> {
  if (amount <= 0) {
    throw new AppError('amountNotPositive', `amount=${amount} is not positive`);
  }
  const state = await getOpenShiftState(context, shift);
  await commitRecords(context, [
    {
      ...createShiftEnvelope(context, state),
      kind: 'shiftCash',
      amount: direction === 'in' ? amount : -amount,
      note,
    },
  ]);
}

function createCountFields(cashCount: CashCount) {
  const counted = sumCashCount(cashCount);
  if (counted > LIMITS.money) {
    throw new AppError(
      'numberTooLarge',
      `counted=${counted} exceeds ${LIMITS.money}`,
    );
  }
  return {
    counted,
    denominations: cashCount.denominations.filter(({count}) => count !== 0),
  };
}

/** Closes the shift whatever its difference. An owner may close anyone's shift. */
export async function closeShift(
  context: StoreContext,
  shift: Position,
  cashCount: CashCount,
): Promise<void> {
  const state = await getOpenShiftState(context, shift);
  const {opening} = state;
  const envelope = createShiftEnvelope(context, state, 'shiftCash');
  const closedAt = envelope.at;
  const original = await readOriginalFigures(context, opening, closedAt);
  const selectCorrections = await readCorrections(context, opening, closedAt);
  const corrections = selectCorrections(opening, closedAt);
  const hasEveryRecord =
    opening.subjectId === context.userId &&
    opening.deviceCode === context.deviceCode;
  await commitRecords(context, [
    {
      ...envelope,
      ...createCountFields(cashCount),
      kind: 'shiftClose',
      closedAt,
      expected: calculateExpectedCash(
        state,
        sumFigures([original, ...corrections]),
      ),
      figures: hasEveryRecord ? original : null,
      note: '',
    },
  ]);
}

async function amendClosing(
  context: StoreContext,
  state: ShiftState,
  changes: Partial<Pick<ShiftClose, 'denominations' | 'counted' | 'note'>>,
): Promise<void> {
  if (!state.closing) {
    throw new AppError('shiftOpen', `Shift id=${state.opening.id} is open`);
  }
  await commitRecords(context, [
    {
      ...state.closing,
      ...createShiftEnvelope(context, state, 'shiftClose'),
      ...changes,
    },
  ]);
}

export async function saveClosingNote(
  context: StoreContext,
  shift: Position,
  note: string,
): Promise<void> {
  await amendClosing(context, await getShiftState(context, shift), {note});
}

/** Replaces the count of a shift that has just closed. The first count stays on its summary. */
export async function recountShift(
  context: StoreContext,
  shift: Position,
  cashCount: CashCount,
): Promise<void> {
  const state = await getShiftState(context, shift);
  if (state.closing && !canRecount(state, context.clock.now())) {
    throw new AppError(
      'recountExpired',
      `Shift id=${shift.id} is booked or past its recount window`,
    );
  }
  await amendClosing(context, state, createCountFields(cashCount));
}
