import {getPosition} from '../domain/position';
import {hasOwnStock} from '../domain/product';
import type {Position} from '../models/common.model';
import {AppError} from '../utils/app-error';
import {findMatchingProduct, ProductCopier} from './product-copy.service';
import {getAverageCost, getProduct} from './product.service';
import {commitEntries, createEnvelope, createOutboxEntries} from './records';
import {getSettings} from './settings.service';
import type {ProductQuantity} from './stock.service';
import type {StoreContext} from './store-context';

/** With a copy of each product, a transfer is still one Firestore batch. */
export const MAX_TRANSFER_LINE_COUNT = 200;

function assertTransferable(
  source: StoreContext,
  target: StoreContext,
  {productId, qty}: ProductQuantity,
): void {
  const product = getProduct(source, productId);
  if (qty <= 0) {
    throw new AppError(
      'quantityNotPositive',
      `Cannot transfer qty=${qty} of productId=${productId}`,
    );
  }
  if (
    !hasOwnStock(product) ||
    !hasOwnStock(findMatchingProduct(target, product) ?? product)
  ) {
    throw new AppError(
      'stockNotTracked',
      `productId=${productId} has no stock of its own in one of the stores`,
      {name: product.name},
    );
  }
}

/** Moves stock at the source's cost. Both stores' records are one unit. Returns the outgoing movement. */
export async function transferStock(
  source: StoreContext,
  target: StoreContext,
  lines: readonly ProductQuantity[],
): Promise<Position> {
  const copier = new ProductCopier(source, target);
  if (lines.length > MAX_TRANSFER_LINE_COUNT) {
    throw new AppError('tooManyLines', `Transfer has ${lines.length} lines`, {
      limit: MAX_TRANSFER_LINE_COUNT,
    });
  }
  await source.view.flush();
  lines.forEach(line => assertTransferable(source, target, line));
  const targetLines = lines.map(({productId, qty}) => ({
    productId: copier.resolveProduct(productId),
    qty,
    unitCost: getAverageCost(source, productId),
  }));

  const copyRecords = await copier.createRecords();

  const outgoing = createEnvelope(source);
  const incoming = createEnvelope(target, getPosition(outgoing));
  const describeStore = (context: StoreContext) => ({
    id: context.storeId,
    name: getSettings(context).name,
  });
  await commitEntries(source, [
    ...createOutboxEntries(source, [
      {
        ...outgoing,
        kind: 'stockMovement',
        type: 'transfer_out',
        otherStore: describeStore(target),
        lines: lines.map(({productId, qty}) => ({productId, qty: -qty})),
      },
    ]),
    ...createOutboxEntries(target, [
      ...copyRecords,
      {
        ...incoming,
        kind: 'stockMovement',
        type: 'transfer_in',
        otherStore: describeStore(source),
        lines: targetLines.map(({productId, qty}) => ({productId, qty})),
      },
      {
        ...incoming,
        kind: 'cost',
        type: 'transfer',
        lines: targetLines.map(({productId, unitCost}) => ({
          productId,
          unitCost,
        })),
      },
    ]),
  ]);
  return getPosition(outgoing);
}
