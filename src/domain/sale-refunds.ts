import type {Money} from '../models/common.model';
import type {ReturnLine} from '../models/sale-event.model';
import type {MethodAmount, Sale} from '../models/sale.model';
import {groupBy, sumBy} from '../utils/collections';
import {valueReturn, type ValuedReturn} from './sale-returns';
import {calculateSaleBalance, type SaleState} from './sale-state';

/** What a void hands back: all that is paid and not yet refunded, by the methods it came by. */
export function calculateVoidRefunds({
  payments,
  refunds,
  paid,
  refunded,
}: SaleState): MethodAmount[] {
  const getChannel = ({methodId, cashBookId}: MethodAmount) =>
    `${methodId}:${cashBookId}`;
  const refundsByChannel = groupBy(refunds, getChannel);
  const sumAmounts = (movements: readonly MethodAmount[] = []) =>
    sumBy(movements, movement => movement.amount);

  const voidRefunds: MethodAmount[] = [];
  let remaining = paid - refunded;
  for (const [channel, channelPayments] of groupBy(payments, getChannel)) {
    const amount = Math.min(
      remaining,
      sumAmounts(channelPayments) - sumAmounts(refundsByChannel.get(channel)),
    );
    if (amount > 0) {
      const {methodId, methodName, methodType, cashBookId} =
        channelPayments[0] as MethodAmount;
      voidRefunds.push({methodId, methodName, methodType, cashBookId, amount});
      remaining -= amount;
    }
  }
  return voidRefunds;
}

/** Values a return, which lowers what is owed before any money goes back. */
export function previewReturn(
  sale: Sale,
  state: SaleState,
  lines: readonly ReturnLine[],
): ValuedReturn & {refund: Money; owedAfter: Money} {
  const valued = valueReturn(sale, state.returnedQuantities, lines);
  const after = calculateSaleBalance({
    ...state,
    charge: state.charge - valued.value,
  });
  return {
    ...valued,
    refund: Math.max(0, after.refundDue - state.refundDue),
    owedAfter: after.owed,
  };
}
