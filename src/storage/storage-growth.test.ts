import {randomUUID} from 'node:crypto';
import {createLocalPhone} from '../../test/support/local-shop';
import {sellProducts} from '../../test/support/sell';
import {saveCustomer} from '../services/customer.service';
import {listOpenDebts, writeOffCustomerDebts} from '../services/debt.service';
import {createProduct, getProduct} from '../services/product.service';
import {
  commitRecords,
  createEnvelope,
  createPatches,
} from '../services/records';

const MAX_VALUE_LENGTH = 500_000;
const PRODUCT_ID_LENGTH = 40;

function listOversizedKeys(storage) {
  return [...storage.entries]
    .filter(([, value]) => value.length > MAX_VALUE_LENGTH)
    .map(([key]) => key);
}

test('opening stock of 10,000 products on one day keeps every value under 500 kB', async () => {
  const phone = await createLocalPhone();
  const context = await phone.openStore();
  for (let movementIndex = 0; movementIndex < 10; movementIndex++) {
    const lines = Array.from({length: 1000}, () => ({
      productId: context.createId().padStart(PRODUCT_ID_LENGTH, '0'),
      qty: 120_000,
    }));
    await commitRecords(context, [
      {
        ...createEnvelope(context),
        kind: 'stockMovement',
        type: 'opening',
        lines,
      },
    ]);
  }
  expect(listOversizedKeys(phone.storage)).toEqual([]);
});

test('listing open debts is one read after 1,000 debts were settled', async () => {
  const phone = await createLocalPhone();
  const context = await phone.openStore();
  const customerId = await saveCustomer(context, {name: 'Pelanggan A'});
  await commitRecords(
    context,
    Array.from({length: 1000}, () => ({
      ...createEnvelope(context),
      kind: 'openingDebt',
      customerId,
      customerName: 'Pelanggan A',
      total: 1000,
      note: '',
    })),
  );
  await writeOffCustomerDebts(context, customerId, '');
  phone.storage.resetStats();
  await listOpenDebts(context, customerId);
  expect(phone.storage.getStats().readCalls).toBe(1);
});

test('10,000 edits of one product keep every value under 500 kB', async () => {
  const phone = await createLocalPhone();
  const context = await phone.openStore();
  const id = await createProduct(context, {name: 'Telur', sellPrice: 1});
  const records = Array.from({length: 10_000}).flatMap((_, index) =>
    createPatches(context, 'product', {id}, {sellPrice: index + 1}),
  );
  await context.view.ingest({records});
  await context.view.database.rebuild();

  expect(listOversizedKeys(phone.storage)).toEqual([]);
  expect(getProduct(context, id).sellPrice).toBe(10_000);
});

test('a three-line sale adds under 1 kB to storage', async () => {
  const phone = await createLocalPhone();
  const context = {...(await phone.openStore()), createId: randomUUID};
  const lines = [];
  for (const name of ['Beras', 'Gula', 'Minyak']) {
    const product = {name, sellPrice: 14_500, cost: 12_000, trackStock: true};
    lines.push([await createProduct(context, product), 2000]);
  }
  const saleCount = 500;
  for (let index = 0; index < saleCount; index++) {
    await sellProducts(context, lines);
  }
  await context.view.flush();

  const storeEntries = [...phone.storage.entries].filter(([key]) =>
    key.startsWith('store/'),
  );
  expect(storeEntries.flat().join('').length / saleCount).toBeLessThan(1000);
});
