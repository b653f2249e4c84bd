import {createLocalPhone} from '../../test/support/local-shop';
import {sellForAmount} from '../../test/support/sample-sales';
import {readUnsentSaleIds} from './unsent-sales.service';
import {voidSale} from './void.service';

async function createOfflineShop(saleCount = 3) {
  const {storage, openStore} = await createLocalPhone();
  const context = await openStore();
  const sales = [];
  for (let index = 0; index < saleCount; index++) {
    sales.push(await sellForAmount(context, 1000));
  }
  const units = await context.outbox.readUnits('unsent', 0, Infinity);
  const readIds = async () => [...(await readUnsentSaleIds(context))];
  expect(await readIds()).toEqual(sales.map(sale => sale.id));
  return {
    storage,
    context,
    sales,
    units,
    readIds,
  };
}

test('drops the sales that were sent in order', async () => {
  const {context, sales, units, readIds} = await createOfflineShop();
  await context.outbox.acknowledge(units.slice(0, -1));
  expect(await readIds()).toEqual([sales[2].id]);
});

test('drops a sale that was sent before older ones', async () => {
  const {context, sales, units, readIds} = await createOfflineShop();
  await context.outbox.acknowledge(units.slice(-1));
  expect(await readIds()).toEqual([sales[0].id, sales[1].id]);
});

test('includes a sent sale whose void is unsent', async () => {
  const {context, sales, units, readIds} = await createOfflineShop();
  await context.outbox.acknowledge(units);
  await voidSale(context, sales[1], 'Mistake');
  expect(await readIds()).toEqual([sales[1].id]);
});

test('a repeated call reads only the oldest unit', async () => {
  const {storage, readIds} = await createOfflineShop(20);
  storage.resetStats();
  await readIds();
  expect(storage.getStats().keysRead).toBe(1);
});
