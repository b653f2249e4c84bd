import {DAY_MS} from '../domain/day';
import {hasPermission} from '../domain/permissions';
import {listSales} from './sale-list.service';
import type {StoreContext} from './store-context';

export type RefundAlert = 'refundDue' | 'overRefunded';

/** Nothing settles an over-refund, so its alert expires. The status filter still finds it. */
const OVER_REFUND_ALERT_MS = 7 * DAY_MS;

/** The status filters that the owner should look at. Empty for a cashier. */
export async function listRefundAlerts(
  context: StoreContext,
): Promise<RefundAlert[]> {
  if (!hasPermission(context.access, 'owner')) {
    return [];
  }
  const alerts: RefundAlert[] = [];
  const refundDue = await listSales(context, {status: 'refundDue'}, {limit: 1});
  if (refundDue.rows.length > 0) {
    alerts.push('refundDue');
  }
  const overRefunded = await listSales(context, {status: 'overRefunded'});
  const cutoffTime = context.clock.now() - OVER_REFUND_ALERT_MS;
  if (
    overRefunded.rows.some(({refunds}) =>
      refunds.some(({at}) => at >= cutoffTime),
    )
  ) {
    alerts.push('overRefunded');
  }
  return alerts;
}
