import type {Sale} from '../models/sale.model';
import {SHIFT_FIGURES, type ShiftFigures} from '../models/shift.model';
import {multiplyPrice} from './arithmetic';
import {getRecordId} from './position';
import type {MoneyMovement, SaleRecord, SaleState} from './sale-state';
import {calculateLineGross, sumDiscounts} from './sale-totals';

/** A figure that is absent is 0. */
export type SparseFigures = Partial<ShiftFigures>;

function addFigure(
  figures: SparseFigures,
  name: keyof ShiftFigures,
  amount: number,
): void {
  if (amount !== 0) {
    figures[name] = (figures[name] ?? 0) + amount;
  }
}

export function sumFigures(parts: readonly SparseFigures[]): ShiftFigures {
  const sums = Object.fromEntries(
    SHIFT_FIGURES.map(name => [name, 0]),
  ) as ShiftFigures;
  for (const part of parts) {
    for (const name of SHIFT_FIGURES) {
      sums[name] += part[name] ?? 0;
    }
  }
  return sums;
}

export function subtractFigures(
  minuend: SparseFigures,
  subtrahend: SparseFigures,
): SparseFigures {
  const difference: SparseFigures = {};
  for (const name of SHIFT_FIGURES) {
    addFigure(difference, name, (minuend[name] ?? 0) - (subtrahend[name] ?? 0));
  }
  return difference;
}

function calculateSaleFigures(sale: Sale): SparseFigures {
  const figures: SparseFigures = {saleCount: 1, salesTotal: sale.total};
  addFigure(figures, 'discount', sumDiscounts(sale));
  for (const line of sale.lines) {
    if (line.listPrice !== undefined) {
      const listAmount = multiplyPrice(line.qty, line.listPrice);
      addFigure(figures, 'priceChangeCount', 1);
      addFigure(figures, 'priceChange', calculateLineGross(line) - listAmount);
    }
  }
  return figures;
}

/** What `record`, one of the records of `state`, sold or took back. It ignores a void. */
export function calculateGoodsFigures(
  record: SaleRecord,
  state: SaleState,
): SparseFigures {
  if (record.kind === 'sale') {
    return calculateSaleFigures(record);
  }
  const saleReturn = state.returns.find(other => other.record.id === record.id);
  return saleReturn ? {returnCount: 1, returned: saleReturn.value} : {};
}

/** The money that `record`, one of the records of `state`, moved. Cash includes its rounding. */
export function calculateMoneyFigures(
  record: SaleRecord,
  {payments}: SaleState,
): SparseFigures {
  const figures: SparseFigures = {};
  const isOfRecord = ({id}: MoneyMovement) => getRecordId(id) === record.id;
  const cashFigure = record.kind === 'sale' ? 'cashSales' : 'cashRepayments';
  for (const {methodType, amount} of payments.filter(isOfRecord)) {
    addFigure(figures, methodType === 'cash' ? cashFigure : methodType, amount);
  }
  const refunds = 'refunds' in record ? record.refunds : [];
  for (const {methodType, amount} of refunds) {
    const name = methodType === 'cash' ? 'cashRefunds' : methodType;
    addFigure(figures, name, -amount);
  }
  return figures;
}
