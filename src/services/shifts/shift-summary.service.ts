import {toBusinessDay} from '../../domain/day';
import {hasPermission} from '../../domain/permissions';
import {comparePositions, getPosition} from '../../domain/position';
import {sumFigures, type SparseFigures} from '../../domain/shift-figures';
import {
  calculateExpectedCash,
  deriveShiftState,
  type ShiftState,
} from '../../domain/shift-state';
import type {Money, Position} from '../../models/common.model';
import type {ShiftFigures, ShiftOpen} from '../../models/shift.model';
import {
  DRAWER_CORRECTIONS,
  DRAWER_ROWS,
  getDrawerKey,
  type DrawerRow,
} from '../../storage/lists';
import type {Page, PageQuery, PageRequest} from '../../storage/read-page';
import type {TotalsQuery} from '../../storage/read-totals';
import {GROUPS, type Topic} from '../../storage/record-groups';
import {readGroupState} from '../entities';
import type {StoreContext} from '../store-context';

/** The topics that can change a shift's summary. */
export const SHIFT_TOPICS: readonly Topic[] = [
  'shifts',
  'sales',
  'cashEntries',
  'purchases',
];

/** Includes every correction that this phone has, also those made after the close. */
export interface ShiftTotals {
  figures: ShiftFigures;
  expected: Money;
  /** Counted less expected; null while the shift is open. */
  difference: Money | null;
}

export interface ShiftSummary extends ShiftState {
  /** Null for a cashier while the shift is open, so that their count is blind. */
  totals: ShiftTotals | null;
}

function getEndTime({closing}: ShiftState): number {
  return closing?.closedAt ?? Infinity;
}

function listDrawerKeys(opening: ShiftOpen): string[] {
  return [getDrawerKey(opening), getDrawerKey(opening, opening.cashBookId)];
}

/** Selects every row from `opening` up to `endTime`, which may be Infinity. */
function createPeriodQuery<Row extends Position>(
  {utcOffsetMinutes}: StoreContext,
  opening: ShiftOpen,
  endTime: number,
): PageQuery<Row> {
  return {
    cursor: getPosition(opening),
    order: 'oldestFirst',
    limit: Infinity,
    // `range` ends the scan, which `filter` does not.
    range: Number.isFinite(endTime)
      ? {from: opening.day, to: toBusinessDay(endTime, utcOffsetMinutes)}
      : undefined,
    filter: row => row.at <= endTime,
  };
}

/** Sums what the shift's employee recorded on its phone up to `endTime`, before corrections. */
export async function readOriginalFigures(
  context: StoreContext,
  opening: ShiftOpen,
  endTime: number,
): Promise<ShiftFigures> {
  const {rows} = await context.view.readPage(DRAWER_ROWS, {
    ...createPeriodQuery<DrawerRow>(context, opening, endTime),
    listKeys: listDrawerKeys(opening),
  });
  return sumFigures(rows.map(row => row.figures));
}

/** Reads a period's corrections once, and returns a function that selects those of one shift in it. */
export async function readCorrections(
  context: StoreContext,
  firstOpening: ShiftOpen,
  lastEndTime: number,
): Promise<(opening: ShiftOpen, endTime: number) => SparseFigures[]> {
  const {rows} = await context.view.readPage(
    DRAWER_CORRECTIONS,
    createPeriodQuery(context, firstOpening, lastEndTime),
  );
  return (opening, endTime) => {
    const drawerKeys = listDrawerKeys(opening);
    return rows
      .filter(
        row =>
          drawerKeys.includes(row.drawerKey) &&
          comparePositions(row, opening) > 0 &&
          row.at <= endTime,
      )
      .map(row => row.figures);
  };
}

/** `states` are newest first. A closed shift carries its sums, so none of its sales is read. */
async function summarizeShifts(
  context: StoreContext,
  states: readonly ShiftState[],
): Promise<ShiftSummary[]> {
  const oldest = states.at(-1);
  if (!oldest) {
    return [];
  }
  const selectCorrections = await readCorrections(
    context,
    oldest.opening,
    Math.max(...states.map(getEndTime)),
  );

  async function summarizeShift(state: ShiftState): Promise<ShiftSummary> {
    const {opening, closing} = state;
    if (!closing && !hasPermission(context.access, 'owner')) {
      return {...state, totals: null};
    }
    const endTime = getEndTime(state);
    const figures = sumFigures([
      closing?.figures ??
        (await readOriginalFigures(context, opening, endTime)),
      ...selectCorrections(opening, endTime),
    ]);
    const expected = calculateExpectedCash(state, figures);
    const difference = closing && closing.counted - expected;
    return {...state, totals: {figures, expected, difference}};
  }

  return Promise.all(states.map(summarizeShift));
}

function canReadShift(context: StoreContext, subjectId: string): boolean {
  return subjectId === context.userId || hasPermission(context.access, 'owner');
}

export function getShiftState(
  context: StoreContext,
  shift: Position,
): Promise<ShiftState> {
  return readGroupState(context, GROUPS.shifts, shift, records => {
    const state = deriveShiftState(records);
    return state && canReadShift(context, state.opening.subjectId)
      ? state
      : null;
  });
}

export async function getShiftSummary(
  context: StoreContext,
  shift: Position,
): Promise<ShiftSummary> {
  const state = await getShiftState(context, shift);
  const [summary] = await summarizeShifts(context, [state]);
  return summary as ShiftSummary;
}

/** Lists the shifts that were opened in `range`, newest first. A cashier gets only their own. */
export async function listShifts(
  context: StoreContext,
  {range, employeeId}: TotalsQuery = {},
  request: PageRequest = {},
): Promise<Page<ShiftSummary>> {
  const {rows, nextCursor} = await context.view.readPage(GROUPS.shifts, {
    ...request,
    range,
    filter: ({records: [first]}) =>
      first?.kind === 'shiftOpen' &&
      canReadShift(context, first.subjectId) &&
      (!employeeId || first.subjectId === employeeId),
  });
  const states = rows.flatMap(group => deriveShiftState(group.records) ?? []);
  return {rows: await summarizeShifts(context, states), nextCursor};
}
