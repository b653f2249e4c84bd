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

/** Posts each record of a sale as it was made, and apart from that what a correction or void changed. */
export function postSaleDrawerRows(
  postings: Postings,
  records: readonly SaleRecord[],
  state: SaleState,
): void {
  const isCorrected = state.payments.some(payment => payment.correction);
  const uncorrectedState = isCorrected
    ? deriveSaleState(records.filter(({kind}) => kind !== 'paymentCorrection'))
    : null;

  for (const record of records) {
    const {at, id, employeeId} = record;
    const drawerKey = getDrawerKey(record);
    const goods = calculateGoodsFigures(record, state);
    const original = {
      ...goods,
      ...calculateMoneyFigures(record, uncorrectedState ?? state),
    };
    if (hasFigures(original)) {
      postings.addRow(DRAWER_ROWS, {at, id, figures: original}, drawerKey);
    }
    if (!state.voidRecord && CONCESSION_FIGURES.some(name => goods[name])) {
      postings.addTotals(TOTALS.concessions, record, employeeId, goods);
    }
    if (isCorrected || state.voidRecord) {
      const current = {
        ...(state.voidRecord ? {} : goods),
        ...calculateMoneyFigures(record, state),
      };
      const figures = subtractFigures(current, original);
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
  record: Envelope,
  {cashBookId, figures, isCancelled}: BookMovement,
): void {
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
