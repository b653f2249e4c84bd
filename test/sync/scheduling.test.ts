import {createConnectionError} from '../../dev/node-phone/phone-network';
import {AppError} from '../../src/utils/app-error';
import {sleep} from '../../src/utils/timeout';
import {createLiveShop, getSyncStatus, listErrorReports} from './test-shop';
import {DAY_MS, HOUR_MS, MINUTE_MS} from './virtual-time';

function returnToForeground({controls}) {
  controls.connectivity.setForeground(false);
  controls.connectivity.setForeground(true);
}

test('a sale reaches another phone within a second', async () => {
  const {shop, cashier, time} = await createLiveShop();
  await shop.sellUnits(cashier);
  await time.advanceBy(1000);

  expect(await shop.countSoldUnits(shop.owner)).toBe(1);
});

test('a burst larger than a listener holds arrives in full, as do later sales', async () => {
  const {shop, cashier, time} = await createLiveShop();
  await shop.sellUnits(cashier, 350);
  await time.advanceBy(1000);
  await shop.sellUnits(cashier);
  await time.advanceBy(1000);

  expect(await shop.countSoldUnits(shop.owner)).toBe(351);
});

test('a commit that lands behind the cursor is found when its window settles', async () => {
  const {shop, cashier, time} = await createLiveShop();
  const {owner, server} = shop;
  const [lateSale] = await shop.sellUnits(cashier);
  server.faults.delayCommit = ([{record}]) =>
    record.id === lateSale.id ? sleep(2 * MINUTE_MS) : undefined;
  await time.advanceBy(1000);
  await shop.sellUnits(owner);
  await time.advanceBy(1000);
  await owner.restart();
  await time.advanceBy(3 * MINUTE_MS);
  expect(await shop.countSoldUnits(owner)).toBe(1);

  await time.advanceBy(3 * MINUTE_MS);

  expect(await shop.countSoldUnits(owner)).toBe(2);
});

test('idle phones cost nothing', async () => {
  const {shop, time} = await createLiveShop();
  shop.server.resetUsage();
  await time.advanceBy(DAY_MS);

  expect(shop.server.getUsage()).toMatchObject({
    clientReads: 0,
    functionCalls: 0,
  });
});

test('a short absence costs no reads, and a long one pulls', async () => {
  const {shop, cashier, time} = await createLiveShop();
  shop.server.resetUsage();
  returnToForeground(cashier);
  await time.advanceBy(HOUR_MS);
  expect(shop.server.getUsage().clientReads).toBe(0);

  returnToForeground(cashier);
  await time.advanceBy(1000);

  expect(shop.server.getUsage().clientReads).toBeGreaterThan(0);
});

test('retries back off from 1 s to 60 s, whatever is sold meanwhile', async () => {
  const {shop, cashier, time} = await createLiveShop({
    system: {getRandomFraction: () => 0.999999},
  });
  const attemptTimes = [];
  cashier.network.setInterceptor(async () => {
    attemptTimes.push(Date.now());
    throw createConnectionError();
  });
  for (let index = 0; index < 20; index++) {
    await shop.sellUnits(cashier);
    await time.advanceBy(10_000);
  }

  const delays = attemptTimes
    .slice(1)
    .map((at, index) => (at - attemptTimes[index]) / 1000);
  expect(delays).toEqual([2, 4, 8, 16, 32, 60, 60]);
});

test('a link that times out on more than five records still sends a backlog', async () => {
  const {shop, cashier, time} = await createLiveShop();
  shop.server.faults.delayCommit = documents =>
    documents.length > 5 ? Promise.reject(createConnectionError()) : undefined;
  await shop.sellUnits(cashier, 60);
  await time.advanceBy(HOUR_MS);

  expect(shop.listServerRecords('sale')).toHaveLength(60);
});

test('a returning network ends the backoff', async () => {
  const {shop, cashier, time} = await createLiveShop();
  cashier.setOnline(false);
  await shop.sellUnits(cashier);
  await shop.sellUnits(shop.owner);
  await time.advanceBy(HOUR_MS);
  cashier.setOnline(true);
  await time.advanceBy(10);

  expect(getSyncStatus(cashier).pendingCount).toBe(0);
  expect(await shop.countSoldUnits(cashier)).toBe(2);
});

test('a refused unit is retried without being asked', async () => {
  const {shop, cashier, time} = await createLiveShop();
  shop.server.faults.isRefused = () => true;
  await shop.sellUnits(cashier);
  await time.advanceBy(DAY_MS);
  delete shop.server.faults.isRefused;
  await time.advanceBy(HOUR_MS);

  expect(shop.listServerRecords('sale')).toHaveLength(1);
});

test('a lasting server failure is reported once', async () => {
  const {shop, cashier, time} = await createLiveShop();
  cashier.network.setInterceptor(() =>
    Promise.reject(new AppError('serverError', 'Quota exceeded')),
  );
  await shop.sellUnits(cashier);
  await time.advanceBy(HOUR_MS);

  expect(listErrorReports(cashier)).toMatchObject([
    {source: 'sync', storeId: shop.storeId},
  ]);
});

test('being offline is not reported', async () => {
  const {shop, cashier, time} = await createLiveShop();
  cashier.setOnline(false);
  await shop.sellUnits(cashier);
  await time.advanceBy(HOUR_MS);

  expect(listErrorReports(cashier)).toEqual([]);
});

test('a changed grant reaches an idle phone', async () => {
  const {shop, cashier, time} = await createLiveShop();
  await shop.setAccess(cashier.context.userId, {grants: ['returns']});
  await time.advanceBy(1000);

  expect(cashier.context.access.grants).toEqual(['returns']);
});

test('a phone whose clock is a day ahead is told, and sells at the right time', async () => {
  const {shop, cashier} = await createLiveShop({
    system: {getDeviceTime: () => Date.now() + DAY_MS},
  });
  cashier.setOnline(false);
  await cashier.restart();
  const [sale] = await shop.sellUnits(cashier);

  expect(sale.at).toBe(Date.now());
  expect(getSyncStatus(cashier).clockSkewMs).toBe(DAY_MS);
});
