import {createLocalPhone} from '../../test/support/local-shop';
import {createStockedProduct} from '../../test/support/products';
import {searchProducts} from './catalogue.service';
import {getAverageCost, getStockLevel} from './product.service';
import {transferStock} from './stock-transfer.service';

async function openStores(options) {
  const phone = await createLocalPhone(options);
  return {
    ...phone,
    source: await phone.openStore(),
    target: await phone.openStore({storeId: 'store2'}),
  };
}

function listStockLevels(context) {
  return searchProducts(context, '').map(({id}) => getStockLevel(context, id));
}

test('transferring a product with no code twice makes one copy', async () => {
  const {source, target} = await openStores();
  const productId = await createStockedProduct(source);

  await transferStock(source, target, [{productId, qty: 4000}]);
  await transferStock(source, target, [{productId, qty: 3000}]);

  expect([listStockLevels(source), listStockLevels(target)]).toEqual([
    [3000],
    [7000],
  ]);
});

test('a transfer is averaged in at the cost in the source store', async () => {
  const {source, target} = await openStores();
  const productId = await createStockedProduct(source, {sku: 'G-1'});
  const matchId = await createStockedProduct(target, {sku: 'G-1', cost: 2000});

  await transferStock(source, target, [{productId, qty: 10_000}]);

  expect(getAverageCost(target, matchId)).toBe(1500);
});

test('a transfer restores an archived match', async () => {
  const {source, target} = await openStores();
  const productId = await createStockedProduct(source, {sku: 'G-1'});
  await createStockedProduct(target, {sku: 'G-1', archived: true});

  await transferStock(source, target, [{productId, qty: 4000}]);

  expect(listStockLevels(target)).toEqual([14_000]);
});

test('a quantity of 0 is refused', async () => {
  const {source, target} = await openStores();
  const productId = await createStockedProduct(source);

  await expect(
    transferStock(source, target, [{productId, qty: 0}]),
  ).rejects.toMatchObject({code: 'quantityNotPositive'});
});

test('a match whose stock is not tracked is refused', async () => {
  const {source, target} = await openStores();
  const productId = await createStockedProduct(source, {sku: 'G-1'});
  await createStockedProduct(target, {sku: 'G-1', trackStock: false});

  await expect(
    transferStock(source, target, [{productId, qty: 1000}]),
  ).rejects.toMatchObject({code: 'stockNotTracked'});
});

test('a kill at any write leaves the whole transfer or none of it', async () => {
  const outcomes = new Set();
  for (let writeNumber = 1, wasKilled = true; wasKilled; writeNumber++) {
    for (const isCommitted of [false, true]) {
      const {source, target, storage, clock} = await openStores();
      const productId = await createStockedProduct(source, {photo: 'anBlZw=='});
      storage.killAtWrite(writeNumber, {isCommitted});
      await Promise.allSettled([
        transferStock(source, target, [{productId, qty: 4000}]),
      ]);
      wasKilled = storage.isKilled();
      storage.restart();

      const restarted = await openStores({storage, clock});
      outcomes.add(
        JSON.stringify([
          listStockLevels(restarted.source),
          listStockLevels(restarted.target),
        ]),
      );
    }
  }

  expect(outcomes).toEqual(new Set(['[[10000],[]]', '[[6000],[4000]]']));
});
