import {createMemoryStorage} from '../../dev/stand-ins/memory-storage';
import {
  createLocalPhone,
  readOutboxRecords,
} from '../../test/support/local-shop';
import {sellProducts} from '../../test/support/sell';
import {DEFAULT_PRODUCT} from '../models/product.model';
import {createProduct, getStockLevel} from '../services/product.service';
import {commitRecords, createPatches} from '../services/records';

const PRODUCT = {name: 'Beras', sellPrice: 14_500, trackStock: true};

async function countStartupReads(saleCount) {
  const phone = await createLocalPhone();
  const context = await phone.openStore();
  const productId = await createProduct(context, PRODUCT);
  for (let index = 0; index < saleCount; index++) {
    await sellProducts(context, [[productId, 1000]]);
  }
  await context.view.flush();
  phone.storage.resetStats();
  await (await createLocalPhone({storage: phone.storage})).openStore();
  return phone.storage.getStats();
}

test('start-up reads no more after 2,000 sales than after 20', async () => {
  const [small, large] = [
    await countStartupReads(20),
    await countStartupReads(2000),
  ];
  expect(large.keysRead).toBe(small.keysRead);
  // The list of recent sale ids is not yet full at 20 sales.
  expect(large.bytesRead - small.bytesRead).toBeLessThan(2000);
});

test('a kill at any write of a 1,000-line sale leaves all of it or none', async () => {
  const original = await createLocalPhone();
  const context = await original.openStore();
  const productIds = Array.from({length: 1000}, () => context.createId());
  await commitRecords(
    context,
    productIds.flatMap(id =>
      createPatches(context, 'product', {...DEFAULT_PRODUCT, id}, PRODUCT),
    ),
  );

  const outcomes = [];
  for (let writeNumber = 1, wasKilled = true; wasKilled; writeNumber++) {
    const storage = createMemoryStorage(original.storage.entries);
    const before = await (await createLocalPhone({storage})).openStore();
    storage.killAtWrite(writeNumber);
    await sellProducts(
      before,
      productIds.map(id => [id, 1000]),
    )
      .then(() => before.view.flush())
      .catch(() => {});
    wasKilled = storage.isKilled();
    storage.restart();
    const after = await (await createLocalPhone({storage})).openStore();
    outcomes.push([...new Set(productIds.map(id => getStockLevel(after, id)))]);
  }
  expect(outcomes.length).toBeGreaterThan(5);
  expect(outcomes).toEqual([[0], ...outcomes.slice(1).map(() => [-1000])]);
});

test("detaching the owner leaves their cost only in the owner's outbox", async () => {
  const phone = await createLocalPhone();
  const context = await phone.openStore();
  await sellProducts(context, [
    [await createProduct(context, {...PRODUCT, cost: 11_873}), 1000],
  ]);
  await phone.localData.detachUser(context.storeId, context.userId);
  const keys = [...phone.storage.entries]
    .filter(([, value]) => value.includes('11873'))
    .map(([key]) => key);
  expect(keys).toEqual(['outbox/owner/0']);
});

test('a failed save stores nothing', async () => {
  const phone = await createLocalPhone();
  const context = await phone.openStore();
  phone.storage.setDiskFull(true);
  await expect(createProduct(context, PRODUCT)).rejects.toMatchObject({
    code: 'saveFailed',
  });
  expect(await readOutboxRecords(context)).toEqual([]);
});
