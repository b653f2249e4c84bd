import {
  createLocalPhone,
  readOutboxRecords,
} from '../../test/support/local-shop';
import {sellProducts} from '../../test/support/sell';
import {createStockedProduct} from '../../test/support/products';
import {searchProducts} from './catalogue.service';
import {copyProducts} from './product-copy.service';
import {
  createProduct,
  getAverageCost,
  getProduct,
  getStockLevel,
  updateProduct,
} from './product.service';
import {getProfitAndLoss} from './profit.service';

let phone;
let source;
let target;

beforeEach(async () => {
  phone = await createLocalPhone();
  source = await phone.openStore();
  target = await phone.openStore({storeId: 'store2'});
});

test('a copy has the cost and no stock', async () => {
  await copyProducts(source, target, [await createStockedProduct(source)]);

  const [{id}] = searchProducts(target, '');
  expect([getAverageCost(target, id), getStockLevel(target, id)]).toEqual([
    1000, 0,
  ]);
});

/** A second phone that has the source store's records and none of the target's. */
async function createOfflinePhone() {
  const offlinePhone = await createLocalPhone({
    deviceCode: 'B',
    clock: phone.clock,
  });
  const offlineSource = await offlinePhone.openStore();
  const offlineTarget = await offlinePhone.openStore({storeId: 'store2'});
  await offlineSource.view.ingest({records: await readOutboxRecords(source)});
  return {offlineSource, offlineTarget};
}

test('a second copy from an offline phone keeps the price edited in the target', async () => {
  const productId = await createStockedProduct(source);
  const {offlineSource, offlineTarget} = await createOfflinePhone();
  await copyProducts(source, target, [productId]);
  await updateProduct(target, productId, {sellPrice: 99_000});

  await copyProducts(offlineSource, offlineTarget, [productId]);
  await target.view.ingest({records: await readOutboxRecords(offlineTarget)});

  expect(getProduct(target, productId).sellPrice).toBe(99_000);
});

test("a second copy from an offline phone keeps the target's cost of goods on both phones", async () => {
  const productId = await createStockedProduct(source);
  const {offlineSource, offlineTarget} = await createOfflinePhone();
  await copyProducts(source, target, [productId]);
  await sellProducts(target, [[productId, 1000]]);

  await updateProduct(offlineSource, productId, {cost: 4000});
  await copyProducts(offlineSource, offlineTarget, [productId]);
  await target.view.ingest({records: await readOutboxRecords(offlineTarget)});
  await offlineTarget.view.ingest({records: await readOutboxRecords(target)});

  expect(
    await Promise.all(
      [target, offlineTarget].map(context => getProfitAndLoss(context)),
    ),
  ).toMatchObject([{costOfGoods: 1000}, {costOfGoods: 1000}]);
});

test('a second copy from the same phone writes nothing', async () => {
  const productIds = [await createStockedProduct(source)];
  await copyProducts(source, target, productIds);
  const expectedRecords = await readOutboxRecords(target);

  await copyProducts(source, target, productIds);

  expect(await readOutboxRecords(target)).toEqual(expectedRecords);
});

test('a product whose SKU the target has is not copied', async () => {
  await createStockedProduct(target, {sku: 'g-1'});
  const productIds = [
    await createStockedProduct(source, {sku: 'G-1'}),
    await createStockedProduct(source, {name: 'Teh'}),
  ];

  expect(await copyProducts(source, target, productIds)).toEqual({
    copiedCount: 1,
    existingCount: 1,
  });
  expect(searchProducts(target, '')).toHaveLength(2);
});

test('a copied bundle uses matched components and brings the missing ones', async () => {
  const matchId = await createStockedProduct(target, {sku: 'G-1'});
  const components = [
    {productId: await createStockedProduct(source, {sku: 'G-1'}), qty: 2000},
    {productId: await createStockedProduct(source, {name: 'Teh'}), qty: 1000},
  ];

  await copyProducts(source, target, [
    await createProduct(source, {name: 'Paket', components}),
  ]);

  expect(searchProducts(target, 'paket')[0].components).toEqual([
    {productId: matchId, qty: 2000},
    {productId: searchProducts(target, 'teh')[0].id, qty: 1000},
  ]);
});

test('a copy that would nest bundles is refused', async () => {
  await createProduct(target, {
    name: 'Paket Gula',
    sku: 'G-1',
    components: [{productId: await createStockedProduct(target), qty: 1000}],
  });
  const bundleId = await createProduct(source, {
    name: 'Paket',
    components: [
      {productId: await createStockedProduct(source, {sku: 'G-1'}), qty: 1000},
    ],
  });

  await expect(copyProducts(source, target, [bundleId])).rejects.toMatchObject({
    code: 'componentIsBundleInTarget',
  });
});

test('a copy gets its own photo', async () => {
  const productId = await createStockedProduct(source, {photo: 'anBlZw=='});

  await copyProducts(source, target, [productId]);

  const [{photoId}] = searchProducts(target, '');
  expect(photoId).not.toBe(getProduct(source, productId).photoId);
  expect(await target.photoFiles.readPhoto(photoId)).toBe('anBlZw==');
});

test('a photo that is not on the phone is left out', async () => {
  await copyProducts(source, target, [
    await createStockedProduct(source, {photoId: 'remote'}),
  ]);

  expect(searchProducts(target, '')).toMatchObject([{photoId: null}]);
});

test('stores must share a currency', async () => {
  const dollarStore = await phone.openStore({
    storeId: 'store3',
    settings: {currency: 'USD'},
  });

  await expect(
    copyProducts(source, dollarStore, [await createStockedProduct(source)]),
  ).rejects.toMatchObject({code: 'currencyMismatch'});
});
