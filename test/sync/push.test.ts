import {savePhoto} from '../../src/services/photo.service';
import {recordPurchase} from '../../src/services/purchase.service';
import {sellProducts} from '../support/sell';
import {
  createTestShop,
  getSyncStatus,
  JPEG,
  listErrorReports,
} from './test-shop';

function recordBatches(server) {
  const batches = [];
  server.faults.delayCommit = documents => {
    batches.push(documents.map(({record}) => record.kind));
  };
  return batches;
}

async function createShopWithRefusedSale() {
  const shop = await createTestShop();
  const refusedSale = (await shop.sellUnits(shop.owner, 20))[7];
  shop.server.faults.isRefused = ({record}) => record.id === refusedSale.id;
  await shop.owner.push();
  return {shop, refusedSale};
}

test('a sale is one Firestore write', async () => {
  const shop = await createTestShop();
  shop.server.resetUsage();
  await shop.sellUnits(shop.owner);
  await shop.owner.push();

  expect(shop.server.getUsage()).toMatchObject({
    recordWrites: 1,
    functionCalls: 0,
  });
});

test('an offline sale stays pending across a restart and is sent later', async () => {
  const shop = await createTestShop();
  const {owner} = shop;
  owner.setOnline(false);
  await shop.sellUnits(owner);
  await expect(owner.push()).rejects.toMatchObject({code: 'noConnection'});
  await owner.restart();
  expect(getSyncStatus(owner)).toMatchObject({
    pendingCount: 1,
    isOnline: false,
  });

  await shop.syncAll();

  expect(getSyncStatus(owner)).toMatchObject({pendingCount: 0, isOnline: true});
  expect(shop.listServerRecords('sale')).toHaveLength(1);
});

test('a batch holds at most 50 records and never splits a unit', async () => {
  const shop = await createTestShop();
  const {owner, productId} = shop;
  await shop.sellUnits(owner, 49);
  await recordPurchase(owner.context, {
    lines: [{productId, qty: 1000, unitCost: 100}],
  });
  const batches = recordBatches(shop.server);
  await owner.push();

  expect(batches.map(batch => batch.length)).toEqual([49, 2]);
});

test('large sales go in separate batches', async () => {
  const {owner, productId, server} = await createTestShop();
  const lines = Array(600).fill([productId, 1000]);
  await sellProducts(owner.context, lines);
  await sellProducts(owner.context, lines);
  const batches = recordBatches(server);
  await owner.push();

  expect(batches).toEqual([['sale'], ['sale']]);
});

test('a photo is sent after a later sale', async () => {
  const shop = await createTestShop();
  await savePhoto(shop.owner.context, 'photo', JPEG);
  await shop.sellUnits(shop.owner);
  const batches = recordBatches(shop.server);
  await shop.owner.push();

  expect(batches).toEqual([['sale'], ['photo']]);
});

test('a photo whose file is gone leaves the outbox', async () => {
  const {owner} = await createTestShop();
  await owner.devices.photoFiles.removePhoto(
    await savePhoto(owner.context, 'photo', JPEG),
  );
  await owner.push();

  expect(getSyncStatus(owner).pendingCount).toBe(0);
});

test('after a lost reply only the newer sales are written', async () => {
  const shop = await createTestShop();
  const {owner, server} = shop;
  await shop.sellUnits(owner, 3);
  owner.network.loseNextReply('createDocuments');
  await expect(owner.push()).rejects.toMatchObject({code: 'noConnection'});
  await shop.sellUnits(owner, 2);
  server.resetUsage();
  await owner.push();

  expect(server.getUsage().recordWrites).toBe(2);
  expect(getSyncStatus(owner).pendingCount).toBe(0);
});

test('a refused unit blocks no other', async () => {
  const {shop} = await createShopWithRefusedSale();

  expect(shop.listServerRecords('sale')).toHaveLength(19);
});

test('a refused unit keeps its reason across a restart', async () => {
  const {shop, refusedSale} = await createShopWithRefusedSale();
  await shop.owner.restart();

  expect(getSyncStatus(shop.owner)).toMatchObject({
    pendingCount: 1,
    refusedCount: 1,
  });
  expect(await shop.owner.runtime.sync.listUnsentUnits(10)).toMatchObject([
    {refusal: 'rejected', entries: [{record: {id: refusedSale.id}}]},
  ]);
});

test('send now retries a refused unit', async () => {
  const {shop} = await createShopWithRefusedSale();
  delete shop.server.faults.isRefused;
  await shop.owner.sync();

  expect(shop.listServerRecords('sale')).toHaveLength(20);
  expect(getSyncStatus(shop.owner)).toMatchObject({
    pendingCount: 0,
    refusedCount: 0,
  });
});

test('a second refusal goes to crash reports with the store id', async () => {
  const {shop} = await createShopWithRefusedSale();
  await shop.owner.sync();

  expect(listErrorReports(shop.owner)).toMatchObject([
    {source: 'sync', storeId: shop.storeId, error: {code: 'unitRejected'}},
  ]);
});

test("someone else's document under the same id is not taken for a lost reply", async () => {
  const shop = await createTestShop();
  const [sale] = await shop.sellUnits(shop.owner);
  shop.server.seedRecords(shop.storeId, [{...sale, employeeId: 'other'}]);
  await shop.owner.push();

  expect(getSyncStatus(shop.owner).refusedCount).toBe(1);
});

test('a sale reaches the server while the disk is full, and is acknowledged later', async () => {
  const shop = await createTestShop();
  const {owner} = shop;
  await shop.sellUnits(owner);
  owner.controls.storage.setDiskFull(true);
  await expect(owner.push()).rejects.toThrow('disk is full');
  expect(shop.listServerRecords('sale')).toHaveLength(1);

  owner.controls.storage.setDiskFull(false);
  await owner.push();

  expect(getSyncStatus(owner).pendingCount).toBe(0);
  expect(await shop.countSoldUnits(owner)).toBe(1);
});
