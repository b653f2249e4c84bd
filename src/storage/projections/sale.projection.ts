import {toBaseQuantity} from '../../domain/arithmetic';
import {getPosition} from '../../domain/position';
import {formatReceiptNumber} from '../../domain/receipt-number';
import {listMethodIds} from '../../domain/sale-filter';
import {
  deriveSaleState,
  type MoneyMovement,
  type SaleRecord,
  type SaleState,
} from '../../domain/sale-state';
import {listSaleEntries} from '../../domain/sale-stock';
import {
  calculateSaleTotals,
  sumDiscounts,
  type LineShare,
} from '../../domain/sale-totals';
import type {Quantity} from '../../models/common.model';
import type {Sale, SaleLine} from '../../models/sale.model';
import {sumBy} from '../../utils/collections';
import type {Amounts} from '../definitions';
import {ENTRY_ROWS, RETURN_ROWS, type RowSource} from '../lists';
import type {Postings} from '../postings';
import {NO_ID, TOTALS} from '../totals';
import {postDayFigures} from './day-figures.projection';
import {postSaleDrawerRows} from './drawer.projection';
import {postBookRow} from './money.projection';
import {
  postCustomerPayments,
  postDebt,
  postFacets,
  postSaleIndexes,
} from './sale-index.projection';
import {postStockEntries} from './stock.projection';

interface LineRevenue extends LineShare {
  line: SaleLine;
  baseQty: Quantity;
}

type SalesAmounts = Partial<
  Amounts<(typeof TOTALS.dailySales.columns)[number]>
>;

/** Posts `amounts` to the day of `record`, and to each method that paid for the sale. */
function postSalesAmounts(
  postings: Postings,
  methodIds: readonly string[],
  record: SaleRecord,
  amounts: SalesAmounts,
): void {
  postings.addDailyTotals(TOTALS.dailySales, record, amounts);
  postDayFigures(postings, record.day, amounts);
  methodIds.forEach(methodId =>
    postings.addTotals(TOTALS.payments, record, methodId, amounts),
  );
}

/** Returns the sums of `parts`. */
function postLineRevenues(
  postings: Postings,
  record: SaleRecord,
  parts: readonly LineRevenue[],
): SalesAmounts {
  for (const {line, baseQty, revenue} of parts) {
    postings.addTotals(TOTALS.productSales, record, line.productId ?? NO_ID, {
      qty: baseQty,
      revenue,
      lineCount: 1,
    });
  }
  return {
    revenue: sumBy(parts, part => part.revenue),
    tax: sumBy(parts, part => part.tax),
    itemQty: sumBy(parts, part => part.baseQty),
  };
}

function postRevenue(postings: Postings, sale: Sale, state: SaleState): void {
  const sumTaxable = (parts: readonly LineRevenue[]) =>
    sumBy(parts, ({line, revenue}) =>
      sale.taxRate > 0 && !line.taxExempt ? revenue : 0,
    );
  const {lineShares} = calculateSaleTotals(sale);
  const sold = sale.lines.map((line, index) => ({
    line,
    baseQty: toBaseQuantity(line.qty, line.unitFactor),
    ...(lineShares[index] as LineShare),
  }));
  const methodIds = listMethodIds(state);
  const soldAmounts = postLineRevenues(postings, sale, sold);
  postSalesAmounts(postings, methodIds, sale, {
    saleCount: 1,
    lineCount: sale.lines.length,
    discount: sumDiscounts(sale),
    rounding: sale.rounding,
    taxableRevenue: sumTaxable(sold),
    ...soldAmounts,
  });

  for (const {record, lines, rounding} of state.returns) {
    const returned = lines.map(
      ({saleLine: line, returnedBefore, qty, revenue, tax}) => ({
        line,
        baseQty:
          toBaseQuantity(returnedBefore, line.unitFactor) -
          toBaseQuantity(returnedBefore + qty, line.unitFactor),
        revenue: -revenue,
        tax: -tax,
      }),
    );
    postings.addRow(RETURN_ROWS, {
      ...getPosition(record),
      sale: getPosition(sale),
      employeeId: record.employeeId,
      methodIds,
    });
    const returnedAmounts = postLineRevenues(postings, record, returned);
    postSalesAmounts(postings, methodIds, record, {
      ...returnedAmounts,
      returnedRevenue: sumBy(lines, line => line.revenue),
      returnedTax: sumBy(lines, line => line.tax),
      rounding: -rounding,
      taxableRevenue: sumTaxable(returned),
    });
  }
}

function postMoney(
  postings: Postings,
  {root, payments, refunds, writeOffs}: SaleState,
): void {
  const source: RowSource = {...getPosition(root), group: 'sales'};
  const label =
    root.kind === 'sale' ? formatReceiptNumber(root) : root.customerName;
  const postMovement = (
    type: 'payment' | 'refund',
    movement: MoneyMovement,
  ) => {
    const {at, id, employeeId, cashBookId, methodId, methodType} = movement;
    const amount = type === 'payment' ? movement.amount : -movement.amount;
    postBookRow(postings, {
      at,
      id,
      type,
      cashBookId,
      amount,
      employeeId,
      methodId,
      methodType,
      label,
      source,
    });
    postings.addDailyTotals(TOTALS.dailySales, movement, {received: amount});
    postings.addTotals(
      TOTALS.payments,
      movement,
      methodId,
      type === 'payment'
        ? {paymentCount: 1, paid: amount}
        : {refunded: -amount},
    );
  };
  payments.forEach(payment => postMovement('payment', payment));
  refunds.forEach(refund => postMovement('refund', refund));
  for (const {employeeName, ...writeOff} of writeOffs) {
    postings.addRow(
      ENTRY_ROWS,
      {
        ...writeOff,
        category: null,
        cashBookId: null,
        note: root.customerName ?? '',
        source,
      },
      'expense',
    );
    postings.addDailyTotals(TOTALS.dailySales, writeOff, {
      writtenOff: writeOff.amount,
    });
  }
}

export function projectSale(
  records: readonly SaleRecord[],
  postings: Postings,
): void {
  const state = deriveSaleState(records);
  if (!state) {
    return;
  }
  postMoney(postings, state);
  postSaleDrawerRows(postings, records, state);
  postDebt(postings, state);
  postCustomerPayments(postings, state);
  postFacets(postings, state);
  const {root} = state;
  if (root.kind !== 'sale') {
    return;
  }
  postSaleIndexes(postings, root, state);
  postStockEntries(postings, listSaleEntries(root, state));
  if (state.voidRecord) {
    postSalesAmounts(postings, listMethodIds(state), root, {voidCount: 1});
  } else {
    postRevenue(postings, root, state);
  }
}
