import {CUSTOMER_PAYMENTS, type CustomerPaymentRow} from '../storage/lists';
import type {Page, PageRequest} from '../storage/read-page';
import {groupBy, sumBy} from '../utils/collections';
import type {StoreContext} from './store-context';

/** Money that a customer handed over once. `sale` is the last debt that it went to. */
export interface CustomerPayment extends CustomerPaymentRow {
  saleCount: number;
}

/** Lists a customer's payments on their debts, newest first. A spread repayment is one row. */
export async function listCustomerPayments(
  {view}: StoreContext,
  customerId: string,
  request: PageRequest = {},
): Promise<Page<CustomerPayment>> {
  const query = {...request, listKeys: [customerId]};
  let {rows, nextCursor} = await view.readPage(CUSTOMER_PAYMENTS, query);
  // The parts of a repayment share a time, so a page must not end within one.
  while (nextCursor && nextCursor.at === rows.at(-1)?.at) {
    const page = await view.readPage(CUSTOMER_PAYMENTS, {
      ...query,
      cursor: nextCursor,
    });
    rows = rows.concat(page.rows);
    nextCursor = page.nextCursor;
  }
  const payments = Array.from(
    groupBy(rows, row => row.repaymentId ?? row.id).values(),
    parts => ({
      ...(parts[0] as CustomerPaymentRow),
      amount: sumBy(parts, part => part.amount),
      saleCount: parts.length,
    }),
  );
  return {rows: payments, nextCursor};
}
