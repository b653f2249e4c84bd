import {createLocalPhone} from '../../test/support/local-shop';
import {CARTON_OF_40, createStockedProduct} from '../../test/support/products';
import {sellProducts} from '../../test/support/sell';
import {DAY_MS} from '../domain/day';
import {createProduct} from './product.service';
import {cancelPurchase, recordPurchase} from './purchase.service';
import {readRestockList} from './restock.service';
import {saveSupplier} from './supplier.service';

let phone;
let context;

beforeEach(async () => {
  phone = await createLocalPhone();
  context = await phone.openStore();
});

async function buyOneFrom(name, productId) {
  return recordPurchase(context, {
    supplierId: await saveSupplier(context, {name}),
    lines: [{productId, qty: 1000, unitCost: 1000}],
  });
}

test('orders whole cartons from the last 28 days of sales', async () => {
  const productId = await createStockedProduct(context, {
    openingStock: 650_000,
    extraUnits: [CARTON_OF_40],
  });
  await sellProducts(context, [[productId, 500_000]]);
  phone.clock.time += DAY_MS;
  await sellProducts(context, [[productId, 140_000]]);
  phone.clock.time += 27 * DAY_MS;

  // 5 a day for 14 days, less the 10 in stock, is 60 pieces.
  expect(await readRestockList(context)).toMatchObject([
    {
      items: [
        {qty: 2000, extraUnit: {name: 'dus'}, daysLeft: 2, unitCost: 40_000},
      ],
    },
  ]);
});

test('counts components that were sold in bundles', async () => {
  const productId = await createStockedProduct(context);
  const bundleId = await createProduct(context, {
    name: 'Paket',
    components: [{productId, qty: 7000}],
  });
  await sellProducts(context, [[bundleId, 1000]]);

  expect(await readRestockList(context)).toMatchObject([
    {items: [{product: {id: productId}, qty: 11_000}]},
  ]);
});

test('groups by the supplier of the last purchase that stands', async () => {
  await createStockedProduct(context, {name: 'Air', minStock: 50_000});
  const productId = await createStockedProduct(context, {minStock: 50_000});
  await buyOneFrom('First', productId);
  await buyOneFrom('Second', productId);
  await cancelPurchase(
    context,
    await buyOneFrom('Third', productId),
    'Mistyped',
  );

  const groups = await readRestockList(context);

  expect(groups.map(group => group.supplier?.name)).toEqual([
    'Second',
    undefined,
  ]);
});

test('storage calls do not grow with each product', async () => {
  for (let index = 0; index < 100; index++) {
    await createStockedProduct(context, {minStock: 50_000});
  }
  phone.storage.resetStats();

  await readRestockList(context);

  expect(phone.storage.getStats().readCalls).toBe(3);
});
