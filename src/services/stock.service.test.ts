import {createLocalPhone, createLocalShop} from '../../test/support/local-shop';
import {createStockedProduct} from '../../test/support/products';
import {sellProducts} from '../../test/support/sell';
import {
  adjustStock,
  readStockCard,
  readStockMovements,
  recordStockCount,
} from './stock.service';

test('the first page of a busy stock card is one storage call', async () => {
  const {storage, openStore} = await createLocalPhone();
  const context = await openStore();
  const productId = await createStockedProduct(context, {
    openingStock: 1_000_000,
  });
  for (let saleIndex = 0; saleIndex < 500; saleIndex++) {
    await sellProducts(context, [[productId, 1000]]);
  }
  await context.view.flush();
  storage.resetStats();

  const {rows} = await readStockCard(context, productId);

  expect(storage.getStats().readCalls).toBe(1);
  expect(rows).toHaveLength(30);
  expect(rows[0].balanceAfter).toBe(500_000);
});

test('movements are filtered by type', async () => {
  const context = await createLocalShop();
  const productId = await createStockedProduct(context);
  await adjustStock(context, {productId, qty: -1000, reason: 'lost'});
  await recordStockCount(context, [{productId, qty: 5000}]);

  expect(
    (await readStockMovements(context, {types: ['adjust']})).rows,
  ).toMatchObject([{reason: 'lost'}]);
});

test('a cashier needs the grant to adjust stock', async () => {
  const context = await createLocalShop({
    role: 'cashier',
    grants: ['productList'],
  });

  await expect(
    adjustStock(context, {productId: 'p', qty: 1000, reason: 'found'}),
  ).rejects.toMatchObject({code: 'permissionDenied'});
});
