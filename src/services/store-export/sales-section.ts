import {formatReceiptNumber} from '../../domain/receipt-number';
import {
  deriveSaleState,
  type SaleRoot,
  type SaleState,
} from '../../domain/sale-state';
import {
  calculateLineAmount,
  calculateSaleTotals,
} from '../../domain/sale-totals';
import {GROUPS} from '../../storage/record-groups';
import type {StoreContext} from '../store-context';
import type {ExportFormat} from './export-format';
import {
  createGroupReader,
  defineSection,
  type ExportSection,
} from './export-section';

const SECTION_WEIGHT = 60;

/** An opening debt has no receipt number. */
function getReference(root: SaleRoot): string {
  return root.kind === 'sale' ? formatReceiptNumber(root) : root.id;
}

function listSaleRows(state: SaleState) {
  const {root: record, voidRecord: cancellation} = state;
  return record.kind === 'sale' ? [{state, record, cancellation}] : [];
}

function listOpeningDebtRows(state: SaleState) {
  const {root: record, voidRecord: cancellation} = state;
  return record.kind === 'openingDebt' ? [{state, record, cancellation}] : [];
}

function listLineRows({root: sale, status}: SaleState) {
  if (sale.kind !== 'sale') {
    return [];
  }
  const {lineShares} = calculateSaleTotals(sale);
  return sale.lines.map((line, index) => ({
    sale,
    status,
    line,
    share: lineShares[index],
  }));
}

/** A refund is a negative payment. */
function listPaymentRows({root, payments, refunds}: SaleState) {
  const negatedRefunds = refunds.map(refund => ({
    ...refund,
    amount: -refund.amount,
  }));
  return [...payments, ...negatedRefunds].map(record => ({root, record}));
}

function listReturnRows({root, returns}: SaleState) {
  return returns.flatMap(({record, lines}) =>
    lines.map(line => ({root, record, line})),
  );
}

export function createSalesSection(
  context: StoreContext,
  format: ExportFormat,
): ExportSection {
  const {t, toMoney, toQuantity, toYesNo} = format;
  return defineSection(
    createGroupReader(context, GROUPS.sales, deriveSaleState),
    defineFile => [
      defineFile('sales', listSaleRows).withColumns({
        receipt: ({record}) => formatReceiptNumber(record),
        ...format.attributionColumns,
        customer: ({record}) => record.customerName,
        status: ({state}) => t(`sales:status.${state.status}`),
        subtotal: ({record}) => toMoney(record.subtotal),
        discount: ({record}) => toMoney(record.discount),
        taxRate: ({record}) => format.toPercent(record.taxRate),
        tax: ({record}) => toMoney(record.tax),
        total: ({record}) => toMoney(record.total),
        rounding: ({record}) => toMoney(record.rounding),
        paid: ({state}) => toMoney(state.paid),
        refunded: ({state}) => toMoney(state.refunded),
        owed: ({state}) => toMoney(state.owed),
        refundDue: ({state}) => toMoney(state.refundDue),
        dueDate: ({record}) => record.dueDay,
        ...format.cancellationColumns,
        customerId: ({record}) => record.customerId,
      }),
      defineFile('saleLines', listLineRows).withColumns({
        receipt: ({sale}) => formatReceiptNumber(sale),
        date: ({sale}) => sale.day,
        status: ({status}) => t(`sales:status.${status}`),
        product: ({line}) => line.name,
        quantity: ({line}) => toQuantity(line.qty),
        unit: ({line}) => line.unit,
        baseUnits: ({line}) => toQuantity(line.unitFactor),
        price: ({line}) => toMoney(line.price),
        listPrice: ({line}) => toMoney(line.listPrice),
        discount: ({line}) => toMoney(line.discount),
        amount: ({line}) => toMoney(calculateLineAmount(line)),
        revenue: ({share}) => toMoney(share?.revenue),
        tax: ({share}) => toMoney(share?.tax),
        note: ({line}) => line.note,
        productId: ({line}) => line.productId,
      }),
      defineFile('payments', listPaymentRows).withColumns({
        receipt: ({root}) => getReference(root),
        ...format.attributionColumns,
        customer: ({root}) => root.customerName,
        method: ({record}) => record.methodName,
        cashBook: ({record}) => format.getBookName(record.cashBookId),
        amount: ({record}) => toMoney(record.amount),
      }),
      defineFile('returns', listReturnRows).withColumns({
        receipt: ({root}) => getReference(root),
        ...format.attributionColumns,
        product: ({line}) => line.saleLine.name,
        quantity: ({line}) => toQuantity(line.qty),
        unit: ({line}) => line.saleLine.unit,
        revenue: ({line}) => toMoney(line.revenue),
        tax: ({line}) => toMoney(line.tax),
        damaged: ({line}) => toYesNo(line.damaged),
        reason: ({record}) => record.reason,
        productId: ({line}) => line.saleLine.productId,
      }),
      defineFile('openingDebts', listOpeningDebtRows).withColumns({
        id: ({record}) => record.id,
        ...format.attributionColumns,
        customer: ({record}) => record.customerName,
        total: ({record}) => toMoney(record.total),
        paid: ({state}) => toMoney(state.paid),
        owed: ({state}) => toMoney(state.owed),
        dueDate: ({record}) => record.dueDay,
        note: ({record}) => record.note,
        ...format.cancellationColumns,
        customerId: ({record}) => record.customerId,
      }),
      defineFile('writeOffs', ({root, writeOffs}) =>
        writeOffs.map(record => ({root, record})),
      ).withColumns({
        receipt: ({root}) => getReference(root),
        ...format.attributionColumns,
        customer: ({root}) => root.customerName,
        amount: ({record}) => toMoney(record.amount),
      }),
    ],
    SECTION_WEIGHT,
  );
}
