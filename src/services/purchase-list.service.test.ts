import {createLocalShop} from '../../test/support/local-shop';
import {CARTON_OF_40, createStockedProduct} from '../../test/support/products';
import {
  readExpectedUnitCost,
  readUnpaidPurchases,
} from './purchase-list.service';
import {cancelPurchase, payPurchase, recordPurchase} from './purchase.service';

test('settled and cancelled purchases leave the unpaid list', async () => {
  const context = await createLocalShop();
  const lines = [
    {productId: await createStockedProduct(context), qty: 1000, unitCost: 5000},
  ];
  await payPurchase(context, await recordPurchase(context, {lines}), {
    cashBookId: 'cash',
    amount: 2000,
  });
  await payPurchase(context, await recordPurchase(context, {lines}), {
    cashBookId: 'cash',
    amount: 5000,
  });
  await cancelPurchase(
    context,
    await recordPurchase(context, {lines}),
    'Mistyped',
  );

  expect((await readUnpaidPurchases(context)).rows).toMatchObject([
    {owed: 3000},
  ]);
});

test('the expected cost of a piece comes from the last carton bought', async () => {
  const context = await createLocalShop();
  const productId = await createStockedProduct(context);
  await recordPurchase(context, {
    lines: [{productId, qty: 1000, unitCost: 112_000, extraUnit: CARTON_OF_40}],
  });

  expect(await readExpectedUnitCost(context, productId)).toBe(2800);
});

test('without a purchase, the expected cost of a carton comes from the average', async () => {
  const context = await createLocalShop();

  expect(
    await readExpectedUnitCost(
      context,
      await createStockedProduct(context),
      40_000,
    ),
  ).toBe(40_000);
});
