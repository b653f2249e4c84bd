import {createLocalShop} from '../../test/support/local-shop';
import {createStockedProduct} from '../../test/support/products';
import {createProduct, getProduct} from './product.service';
import {getAvailableStock, listLowStockProducts} from './stock-level.service';

async function getBundleStock(components) {
  const context = await createLocalShop();
  const items = [];
  for (const [qty, fields] of components) {
    items.push({productId: await createStockedProduct(context, fields), qty});
  }
  const bundleId = await createProduct(context, {
    name: 'Paket',
    components: items,
  });
  return getAvailableStock(context, getProduct(context, bundleId));
}

test('the scarcest component limits a bundle', async () => {
  expect(
    await getBundleStock([
      [2000, {openingStock: 7000}],
      [1000, {}],
    ]),
  ).toEqual({qty: 3000, status: 'ok'});
});

test('a component with negative stock makes no bundles', async () => {
  expect(await getBundleStock([[1000, {openingStock: -2000}]])).toEqual({
    qty: 0,
    status: 'out',
  });
});

test('no stock limits a bundle of services', async () => {
  expect(await getBundleStock([[1000, {trackStock: false}]])).toBeNull();
});

test('only active, tracked products below their minimum are low', async () => {
  const context = await createLocalShop();
  await createStockedProduct(context, {name: 'below', minStock: 11_000});
  await createStockedProduct(context, {name: 'at minimum', minStock: 10_000});
  await createStockedProduct(context, {
    name: 'archived',
    minStock: 11_000,
    archived: true,
  });
  await createStockedProduct(context, {
    name: 'service',
    minStock: 11_000,
    trackStock: false,
  });

  expect(listLowStockProducts(context).map(row => row.product.name)).toEqual([
    'below',
  ]);
});
