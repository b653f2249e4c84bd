import {assertPermission} from '../domain/permissions';
import {previewReturn} from '../domain/sale-refunds';
import type {Money, Position} from '../models/common.model';
import type {ReturnLine} from '../models/sale-event.model';
import {AppError} from '../utils/app-error';
import {sumBy} from '../utils/collections';
import {resolveTender} from './payment-method.service';
import {commitRecords, createEventEnvelope} from './records';
import {getSale} from './sale.service';
import type {StoreContext} from './store-context';

export interface ReturnInput {
  lines: ReturnLine[];
  reason: string;
  /** Used only if money goes back. */
  refundMethodId: string;
}

export async function returnGoods(
  context: StoreContext,
  sale: Position,
  {lines, reason, refundMethodId}: ReturnInput,
): Promise<{refund: Money}> {
  assertPermission(context.access, 'returns');
  const state = await getSale(context, sale);
  if (state.voidRecord) {
    throw new AppError('saleVoided', `Sale id=${sale.id} is voided`);
  }
  const preview =
    state.root.kind === 'sale' ? previewReturn(state.root, state, lines) : null;
  if (
    !preview ||
    sumBy(preview.lines, line => line.qty) !== sumBy(lines, line => line.qty)
  ) {
    throw new AppError(
      'returnExceedsSale',
      `Lines exceed what is left of sale id=${sale.id}`,
    );
  }
  const {refund} = preview;
  const refunds =
    refund > 0
      ? [resolveTender(context, {methodId: refundMethodId, amount: refund})]
      : [];
  await commitRecords(context, [
    {
      ...createEventEnvelope(
        context,
        state.root,
        state.returns.map(({record}) => record),
      ),
      kind: 'return',
      reason,
      lines,
      refunds,
    },
  ]);
  return {refund};
}
