import type {Valuation} from '../../domain/valuation';
import type {Postings} from '../postings';
import {TOTALS} from '../totals';

interface ValuationChange {
  removed: Valuation[];
  added: Valuation[];
}

function isSameValuation(a: Valuation, b: Valuation | undefined): boolean {
  return (
    a.at === b?.at &&
    a.averageCost === b.averageCost &&
    a.unitCost === b.unitCost &&
    a.costOfGoods === b.costOfGoods &&
    a.stockLoss === b.stockLoss
  );
}

function subtractValuations(
  rows: readonly Valuation[],
  otherRows: readonly Valuation[],
): Valuation[] {
  const otherRowsById = new Map(otherRows.map(row => [row.id, row]));
  return rows.filter(row => !isSameValuation(row, otherRowsById.get(row.id)));
}

export function diffValuations(
  oldRows: readonly Valuation[],
  newRows: readonly Valuation[],
): ValuationChange {
  return {
    removed: subtractValuations(oldRows, newRows),
    added: subtractValuations(newRows, oldRows),
  };
}

export function postValuations(
  postings: Postings,
  productId: string,
  {removed, added}: ValuationChange,
): void {
  function postValuation(valuation: Valuation): void {
    const {at, employeeId, unitCost, costOfGoods, stockLoss} = valuation;
    if (employeeId) {
      const origin = {at, employeeId};
      const costedLineCount = unitCost === undefined ? 0 : 1;
      postings.addDailyTotals(TOTALS.dailyCosts, origin, {
        costOfGoods,
        costedLineCount,
        stockLoss,
      });
      postings.addTotals(TOTALS.productCostOfGoods, origin, productId, {
        costOfGoods,
      });
    }
  }
  postings.reverse(() => removed.forEach(postValuation));
  added.forEach(postValuation);
}
