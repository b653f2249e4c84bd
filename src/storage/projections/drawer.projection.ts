import {getPosition} from '../../domain/position';
import {
  deriveSaleState,
  type SaleRecord,
  type SaleState,
} from '../../domain/sale-state';
import {
  calculateGoodsFigures,
  calculateMoneyFigures,
  subtractFigures,
  type SparseFigures,
} from '../../domain/shift-figures';
import type {Envelope} from '../../models/common.model';
import {CONCESSION_FIGURES} from '../../models/shift.model';
import {DRAWER_CORRECTIONS, DRAWER_ROWS, getDrawerKey} from '../lists';
import type {Postings} from '../postings';
import {TOTALS} from '../totals';

function hasFigures(figures: SparseFigures): boolean {
  return Object.keys(figures).length > 0;
}

function isCorrection({kind}: SaleRecord): boolean {
  return kind === 'paymentCorrection' || kind === 'void';
}

function calculateCorrectedFigures(
  record: SaleRecord,
  state: SaleState,
): SparseFigures {
  // When several phones void one sale, only the earliest void counts.
  if (record.kind === 'void' && record.id !== state.voidRecord?.id) {
    return {};
  }
  return {
    ...(state.voidRecord ? {} : calculateGoodsFigures(record, state)),
    ...calculateMoneyFigures(record, state),
  };
}

/** Posts each record of a sale as it was made, and apart from that what a correction or void changed. */
export function postSaleDrawerRows(
  postings: Postings,
  records: readonly SaleRecord[],
  state: SaleState,
): void {
  const uncorrectedState = records.some(isCorrection)
    ? deriveSaleState(records.filter(record => !isCorrection(record)))
    : null;
  const originalState = uncorrectedState ?? state;

  for (const record of records) {
    const {at, id, employeeId} = record;
    const drawerKey = getDrawerKey(record);
    const goods = calculateGoodsFigures(record, originalState);
    const original = {
      ...goods,
      ...calculateMoneyFigures(record, originalState),
    };
    if (hasFigures(original)) {
      postings.addRow(DRAWER_ROWS, {at, id, figures: original}, drawerKey);
    }
    if (!state.voidRecord && CONCESSION_FIGURES.some(name => goods[name])) {
      postings.addTotals(TOTALS.concessions, record, employeeId, goods);
    }
    if (uncorrectedState) {
      const corrected = calculateCorrectedFigures(record, state);
      const figures = subtractFigures(corrected, original);
      if (hasFigures(figures)) {
        postings.addRow(DRAWER_CORRECTIONS, {at, id, drawerKey, figures});
      }
    }
  }
}

interface BookMovement {
  cashBookId: string;
  figures: SparseFigures;
  isCancelled: boolean;
}

/** Posts money that `record`, which is not part of a sale, moved in a cash book. */
export function postBookDrawerRow(
  postings: Postings,
  record: Envelope & {effectiveAt?: number},
  {cashBookId, figures, isCancelled}: BookMovement,
): void {
  // A back-dated record has no time of day, so it belongs to no shift.
  if (record.effectiveAt !== undefined) {
    return;
  }
  const position = getPosition(record);
  const drawerKey = getDrawerKey(record, cashBookId);
  postings.addRow(DRAWER_ROWS, {...position, figures}, drawerKey);
  if (isCancelled) {
    postings.addRow(DRAWER_CORRECTIONS, {
      ...position,
      drawerKey,
      figures: subtractFigures({}, figures),
    });
  }
}
