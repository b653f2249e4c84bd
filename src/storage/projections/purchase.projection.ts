import {createPartId, getPosition} from '../../domain/position';
import {
  derivePurchaseState,
  type PurchaseRecord,
} from '../../domain/purchase-state';
import {COST_INPUTS, SUPPLIER_PURCHASES, UNPAID_PURCHASES} from '../lists';
import type {Postings} from '../postings';
import {TABLES} from '../tables';
import {NO_ID, TOTALS} from '../totals';
import {postBookDrawerRow} from './drawer.projection';
import {postBookRow} from './money.projection';

export function projectPurchase(
  records: readonly PurchaseRecord[],
  postings: Postings,
): void {
  const state = derivePurchaseState(records);
  if (!state) {
    return;
  }
  const {purchase, paid, owed} = state;
  const {supplierId, employeeId, total} = purchase;
  const {at, id} = getPosition(purchase);
  if (supplierId) {
    postings.addRow(SUPPLIER_PURCHASES, {at, id}, supplierId);
  }
  for (const record of records) {
    if ('payment' in record && record.payment) {
      postBookDrawerRow(postings, record, {
        cashBookId: record.payment.cashBookId,
        figures: {otherCash: -record.payment.amount},
        isCancelled: state.cancellation !== null,
      });
    }
  }
  if (state.cancellation) {
    return;
  }
  postings.addTotals(TOTALS.purchases, {at, employeeId}, supplierId ?? NO_ID, {
    purchaseCount: 1,
    total,
    paid,
    owed,
  });
  postings.addBalance(TABLES.supplierDebts, supplierId ?? NO_ID, owed);
  if (owed > 0) {
    postings.addRow(UNPAID_PURCHASES, {at, id});
  }
  purchase.lines.forEach(({productId, qty, unitCost, unitFactor}, index) => {
    postings.addRow(
      COST_INPUTS,
      {
        at,
        id: createPartId(id, index),
        type: 'purchase',
        supplierId,
        qty,
        unitCost,
        unitFactor,
      },
      productId,
    );
  });
  for (const {employeeName, ...payment} of state.payments) {
    postBookRow(postings, {
      ...payment,
      type: 'purchase',
      amount: -payment.amount,
      label: purchase.supplierName ?? '',
      source: {at, id, group: 'purchases'},
    });
  }
}
