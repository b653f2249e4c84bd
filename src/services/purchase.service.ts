import {multiplyPrice, toBaseQuantity} from '../domain/arithmetic';
import {assertPermission} from '../domain/permissions';
import {getPosition} from '../domain/position';
import {hasOwnStock, isBundle} from '../domain/product';
import {
  derivePurchaseState,
  type PurchaseState,
} from '../domain/purchase-state';
import type {Money, Position, Quantity} from '../models/common.model';
import {LIMITS} from '../models/limits';
import type {ExtraUnit} from '../models/product.model';
import type {BookAmount, PurchaseLine} from '../models/purchase.model';
import {GROUPS} from '../storage/record-groups';
import {AppError} from '../utils/app-error';
import {sumBy} from '../utils/collections';
import {readGroupState} from './entities';
import {getProduct} from './product.service';
import {commitRecords, createEnvelope, createEventEnvelope} from './records';
import type {StoreContext} from './store-context';
import {getSupplier} from './supplier.service';

export interface PurchaseLineInput {
  productId: string;
  qty: Quantity;
  unitCost: Money;
  /** The unit of `qty` and `unitCost`; the base unit when absent. */
  extraUnit?: Pick<ExtraUnit, 'name' | 'factor'>;
}

export interface PurchaseInput {
  lines: readonly PurchaseLineInput[];
  supplierId?: string | null;
  /** For a back-dated purchase; see `resolveEffectiveAt`. */
  effectiveAt?: number;
  /** Absent means unpaid; with no `amount`, paid in full. */
  payment?: {cashBookId: string; amount?: Money};
  note?: string;
}

export async function getPurchase(
  context: StoreContext,
  position: Position,
): Promise<PurchaseState> {
  assertPermission(context.access, 'owner');
  return readGroupState(
    context,
    GROUPS.purchases,
    position,
    derivePurchaseState,
  );
}

function createPurchaseLine(
  context: StoreContext,
  {productId, qty, unitCost, extraUnit}: PurchaseLineInput,
): PurchaseLine {
  const product = getProduct(context, productId);
  if (isBundle(product)) {
    throw new AppError(
      'bundleHasNoStock',
      `productId=${productId} is a bundle`,
      {name: product.name},
    );
  }
  return {
    productId,
    name: product.name,
    unit: extraUnit?.name ?? product.unit,
    qty,
    unitCost,
    unitFactor: extraUnit?.factor,
  };
}

function assertNotOverpaid(amount: Money, owed: Money): void {
  if (amount > owed) {
    throw new AppError(
      'paymentExceedsOwed',
      `amount=${amount} exceeds owed=${owed}`,
    );
  }
}

export async function recordPurchase(
  context: StoreContext,
  input: PurchaseInput,
): Promise<Position> {
  assertPermission(context.access, 'owner');
  const {effectiveAt, supplierId = null, note = ''} = input;
  const lines = input.lines.map(line => createPurchaseLine(context, line));
  const total = sumBy(lines, line => multiplyPrice(line.qty, line.unitCost));
  if (total > LIMITS.money) {
    throw new AppError(
      'numberTooLarge',
      `Purchase total=${total} exceeds ${LIMITS.money}`,
    );
  }
  const amount = input.payment?.amount ?? total;
  assertNotOverpaid(amount, total);
  const payment =
    input.payment && amount > 0
      ? {cashBookId: input.payment.cashBookId, amount}
      : null;
  const movementLines = lines.map(({productId, qty, unitFactor}) => ({
    productId,
    qty: toBaseQuantity(qty, unitFactor),
    untracked: !hasOwnStock(getProduct(context, productId)) || undefined,
  }));

  const header = {...createEnvelope(context, {effectiveAt}), effectiveAt};
  await commitRecords(context, [
    {
      ...header,
      kind: 'purchase',
      supplierId,
      supplierName: supplierId && getSupplier(context, supplierId).name,
      lines,
      total,
      payment,
      note,
    },
    {...header, kind: 'stockMovement', type: 'purchase', lines: movementLines},
  ]);
  return getPosition(header);
}

export async function payPurchase(
  context: StoreContext,
  position: Position,
  payment: BookAmount,
): Promise<void> {
  const {purchase, owed} = await getPurchase(context, position);
  assertNotOverpaid(payment.amount, owed);
  await commitRecords(context, [
    {
      ...createEventEnvelope(context, purchase),
      kind: 'supplierPayment',
      payment,
    },
  ]);
}

/** Stock, cost and cash become what they would be had the purchase never been entered. */
export async function cancelPurchase(
  context: StoreContext,
  position: Position,
  reason: string,
): Promise<void> {
  const {purchase, cancellation} = await getPurchase(context, position);
  if (cancellation) {
    throw new AppError(
      'alreadyCancelled',
      `Purchase id=${position.id} is cancelled`,
    );
  }
  const header = createEventEnvelope(context, purchase);
  await commitRecords(context, [
    {...header, kind: 'purchaseCancellation', reason},
    {...header, kind: 'stockCancellation'},
  ]);
}
