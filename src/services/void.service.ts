import {assertPermission} from '../domain/permissions';
import {calculateVoidRefunds} from '../domain/sale-refunds';
import type {Position} from '../models/common.model';
import {AppError} from '../utils/app-error';
import {commitRecords, createEventEnvelope} from './records';
import {getSale} from './sale.service';
import type {StoreContext} from './store-context';

/** Also cancels an opening debt. */
export async function voidSale(
  context: StoreContext,
  sale: Position,
  reason: string,
): Promise<void> {
  assertPermission(context.access, 'owner');
  const state = await getSale(context, sale);
  if (state.voidRecord) {
    throw new AppError('saleVoided', `Sale id=${sale.id} is voided`);
  }
  await commitRecords(context, [
    {
      ...createEventEnvelope(
        context,
        state.root,
        state.returns.map(({record}) => record),
      ),
      kind: 'void',
      reason,
      refunds: calculateVoidRefunds(state),
    },
  ]);
}
