import {
  createProduct,
  updateProduct,
} from '../../../src/services/product.service';
import {
  cancelPurchase,
  payPurchase,
  recordPurchase,
} from '../../../src/services/purchase.service';
import {resolveEffectiveAt} from '../../../src/services/records';
import {updateSettings} from '../../../src/services/settings.service';
import {transferStock} from '../../../src/services/stock-transfer.service';
import {
  adjustStock,
  recordStockCount,
} from '../../../src/services/stock.service';
import {saveSupplier} from '../../../src/services/supplier.service';
import {GROUPS} from '../../../src/storage/record-groups';
import {TABLES} from '../../../src/storage/tables';

export function createStockActions(context, inputs, otherStore) {
  const {
    nextInt,
    nextBoolean,
    pickItem,
    createOptional,
    createList,
    pickEntity,
    pickDay,
    pickGroup,
    createQty,
    createAmount,
  } = inputs;
  const pickProductId = () => pickEntity(TABLES.products).id;
  const createStockLine = () => ({
    productId: pickProductId(),
    qty: createQty(),
  });

  return {
    createProduct: [
      2,
      () =>
        createProduct(context, {
          name: `Product ${nextInt(1, 99)}`,
          sellPrice: createAmount(),
          trackStock: nextBoolean(0.85),
          taxExempt: nextBoolean(0.2),
          components: createOptional(0.3, () => createList(createStockLine)),
          cost: createOptional(0.6, () => nextInt(0, 20_000)),
          openingStock: createOptional(0.7, () => createQty() * 5),
        }),
    ],
    updateProduct: [
      2,
      () =>
        updateProduct(context, pickProductId(), {
          sellPrice: createOptional(0.5, createAmount),
          cost: createOptional(0.5, createAmount),
          trackStock: createOptional(0.1, () => nextBoolean(0.5)),
          components: createOptional(0.15, () =>
            nextBoolean(0.5) ? [] : [createStockLine()],
          ),
        }),
    ],
    updateSettings: [
      1,
      () =>
        updateSettings(context, {
          taxRate: pickItem([0, 1100, 1250]),
          taxIncluded: nextBoolean(0.4),
          cashRounding: pickItem([0, 100, 500, 1000]),
        }),
    ],
    adjustStock: [
      2,
      () =>
        adjustStock(context, {
          productId: pickProductId(),
          qty: createQty() * pickItem([-1, 1]),
          reason: pickItem(['damaged', 'lost', 'correction']),
        }),
    ],
    countStock: [
      2,
      () =>
        recordStockCount(
          context,
          createList(() => ({
            ...createStockLine(),
            countedAt: createOptional(
              0.5,
              () => context.clock.now() - pickItem([1, 60_000, 30 * 3_600_000]),
            ),
          })),
        ),
    ],
    transferStock: [
      otherStore ? 2 : 0,
      () => transferStock(context, otherStore, createList(createStockLine)),
    ],
    recordPurchase: [
      5,
      async () =>
        recordPurchase(context, {
          lines: createList(() => ({
            ...createStockLine(),
            unitCost: createAmount(),
            extraUnit: createOptional(0.3, () => ({
              name: 'box',
              factor: 12_000,
            })),
          })),
          supplierId: await createOptional(0.3, () =>
            saveSupplier(context, {name: 'Supplier'}),
          ),
          effectiveAt: resolveEffectiveAt(context, pickDay()),
          payment: createOptional(0.5, () => ({cashBookId: 'cash'})),
        }),
    ],
    payPurchase: [
      1,
      async () =>
        payPurchase(context, await pickGroup(GROUPS.purchases), {
          cashBookId: 'bank',
          amount: nextInt(1, 5000),
        }),
    ],
    cancelPurchase: [
      1,
      async () =>
        cancelPurchase(context, await pickGroup(GROUPS.purchases), 'Random'),
    ],
  };
}
