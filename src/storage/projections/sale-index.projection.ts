import {getPosition} from '../../domain/position';
import {getSaleFacets, listMethodIds} from '../../domain/sale-filter';
import type {SaleState} from '../../domain/sale-state';
import {isTillPayment} from '../../domain/sale-timeline';
import type {Day} from '../../models/common.model';
import type {Sale} from '../../models/sale.model';
import {addToRanges, removeFromRanges} from '../../utils/integer-ranges';
import {
  CUSTOMER_PAYMENTS,
  CUSTOMER_SALES,
  EMPLOYEE_SALES,
  getMethodListKey,
  METHOD_SALES,
  OPEN_DEBTS,
  RECEIPT_INDEX,
  STATUS_SALES,
  UNSETTLED_SALES,
} from '../lists';
import type {Postings} from '../postings';
import {TABLES} from '../tables';

function postDueDay(postings: Postings, customerId: string, dueDay: Day): void {
  postings.updateValue(TABLES.customerDueDays, customerId, (counts, sign) => {
    const nextCounts = {...counts, [dueDay]: (counts?.[dueDay] ?? 0) + sign};
    if (nextCounts[dueDay] === 0) {
      delete nextCounts[dueDay];
    }
    return Object.keys(nextCounts).length > 0 ? nextCounts : undefined;
  });
}

export function postDebt(
  postings: Postings,
  {root, status, owed, refundDue, overRefunded}: SaleState,
): void {
  if (owed + refundDue + overRefunded === 0) {
    return;
  }
  const {at, id, customerId, employeeId, dueDay} = root;
  const row = {
    at,
    id,
    status,
    customerId,
    employeeId,
    dueDay,
    owed,
    refundDue,
    overRefunded,
  };
  postings.addRow(UNSETTLED_SALES, row);
  if (customerId && owed > 0) {
    postings.addRow(OPEN_DEBTS, row, customerId);
    postings.addBalance(TABLES.customerDebts, customerId, owed);
    postings.addBalance(TABLES.storeBalances, 'customerDebt', owed);
    if (dueDay) {
      postDueDay(postings, customerId, dueDay);
    }
  }
}

export function postCustomerPayments(
  postings: Postings,
  state: SaleState,
): void {
  const {customerId} = state.root;
  for (const payment of state.payments) {
    if (customerId && !isTillPayment(state, payment)) {
      const {
        at,
        id,
        amount,
        methodName,
        methodType,
        employeeName,
        repaymentId,
      } = payment;
      postings.addRow(
        CUSTOMER_PAYMENTS,
        {
          at,
          id,
          amount,
          methodName,
          methodType,
          employeeName,
          repaymentId,
          sale: getPosition(state.root),
        },
        customerId,
      );
    }
  }
}

export function postFacets(postings: Postings, state: SaleState): void {
  const facets = getSaleFacets(state);
  if (facets.customerId) {
    postings.addRow(CUSTOMER_SALES, facets, facets.customerId);
  }
  for (const condition of facets.conditions) {
    if (condition !== 'paid') {
      postings.addRow(STATUS_SALES, facets, condition);
    }
  }
}

export function postSaleIndexes(
  postings: Postings,
  sale: Sale,
  state: SaleState,
): void {
  const {at, employeeId, deviceCode, sequence} = sale;
  const timeRow = {at, id: ''};
  postings.addRow(EMPLOYEE_SALES, timeRow, employeeId);
  for (const methodId of listMethodIds(state)) {
    postings.addRow(METHOD_SALES, timeRow, getMethodListKey(methodId));
    postings.addRow(
      METHOD_SALES,
      timeRow,
      getMethodListKey(methodId, employeeId),
    );
  }
  postings.addRow(RECEIPT_INDEX, {at: sequence, id: String(at)}, deviceCode);
  postings.updateValue(TABLES.receiptRanges, deviceCode, (ranges = [], sign) =>
    sign === 1
      ? addToRanges(ranges, sequence)
      : removeFromRanges(ranges, sequence),
  );
}
