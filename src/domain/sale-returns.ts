import type {Money, Quantity} from '../models/common.model';
import type {ReturnLine} from '../models/sale-event.model';
import type {Sale, SaleLine} from '../models/sale.model';
import {scaleRounded} from './arithmetic';
import {calculateSaleTotals, type LineShare} from './sale-totals';

/** A returned line, with its share of the sale's revenue and tax. */
export interface ValuedReturnLine extends ReturnLine, LineShare {
  saleLine: SaleLine;
  /** How much of the sale line had come back before. */
  returnedBefore: Quantity;
}

export interface ValuedReturn {
  lines: ValuedReturnLine[];
  /** The cash rounding that this return undoes by completing a full return. */
  rounding: Money;
  /** By how much the customer's charge falls. */
  value: Money;
  /** Per sale line, what has come back including this return. */
  returnedQuantities: Quantity[];
}

/**
 * Values a return. Quantities stop at what has not yet come back, and shares are
 * rounded on the running total, so returning everything gives exactly the total.
 */
export function valueReturn(
  sale: Sale,
  returnedBefore: readonly Quantity[],
  requestedLines: readonly ReturnLine[],
): ValuedReturn {
  const {lineShares} = calculateSaleTotals(sale);
  const returnedQuantities = sale.lines.map(
    (_, index) => returnedBefore[index] ?? 0,
  );
  const lines: ValuedReturnLine[] = [];
  let value = 0;
  for (const requested of [...requestedLines].sort(
    (a, b) => a.lineIndex - b.lineIndex,
  )) {
    const saleLine = sale.lines[requested.lineIndex];
    const share = lineShares[requested.lineIndex];
    const before = returnedQuantities[requested.lineIndex] ?? 0;
    if (!saleLine || !share || before === saleLine.qty) {
      continue;
    }
    const after = Math.min(saleLine.qty, before + requested.qty);
    const calculatePart = (whole: Money) =>
      scaleRounded(whole, after, saleLine.qty) -
      scaleRounded(whole, before, saleLine.qty);
    const tax = calculatePart(share.tax);
    // Rounding the two apart could refund 5,001 for an item priced at 5,000.
    const revenue = sale.taxIncluded
      ? calculatePart(share.revenue + share.tax) - tax
      : calculatePart(share.revenue);
    const line = {
      ...requested,
      qty: after - before,
      saleLine,
      returnedBefore: before,
      revenue,
      tax,
    };
    lines.push(line);
    value += line.revenue + line.tax;
    returnedQuantities[requested.lineIndex] = after;
  }
  const completesReturn =
    lines.length > 0 &&
    sale.lines.every((line, index) => line.qty === returnedQuantities[index]);
  const rounding = completesReturn ? sale.rounding : 0;
  return {lines, rounding, value: value + rounding, returnedQuantities};
}

export interface ReturnableLine {
  lineIndex: number;
  saleLine: SaleLine;
  remainingQty: Quantity;
}

export function listReturnableLines(
  sale: Sale,
  returnedQuantities: readonly Quantity[],
): ReturnableLine[] {
  return sale.lines
    .map((saleLine, lineIndex) => ({
      lineIndex,
      saleLine,
      remainingQty: saleLine.qty - (returnedQuantities[lineIndex] ?? 0),
    }))
    .filter(line => line.remainingQty > 0);
}
