import {createMemoryServer} from '../../dev/backend/memory-server';
import {createConnectionError} from '../../dev/node-phone/phone-network';
import {FORMAT_VERSION} from '../../src/models/common.model';
import {SETTLE_DELAY_MS} from '../../src/models/pack.model';
import {savePhoto} from '../../src/services/photo.service';
import {recordPurchase} from '../../src/services/purchase.service';
import {listDeviceStatuses} from '../../src/services/device-status.service';
import {AppError} from '../../src/utils/app-error';
import {sleep} from '../../src/utils/timeout';
import {
  createTestShop,
  getSyncStatus,
  JPEG,
  listErrorReports,
} from './test-shop';

/** Returns a cashier's phone and a valid sale that is on no server. */
async function createUnsentSale() {
  const shop = await createTestShop();
  const cashier = await shop.addCashierPhone();
  const [sale] = await shop.sellUnits(shop.owner);
  return {shop, cashier, sale};
}

async function addSettledSales(shop, saleCount) {
  await shop.sellUnits(shop.owner, saleCount);
  await shop.owner.push();
  shop.server.advanceTime(2 * SETTLE_DELAY_MS);
}

describe('set-aside records', () => {
  test('a sale with wrong arithmetic is listed once and not counted', async () => {
    const {shop, cashier, sale} = await createUnsentSale();
    shop.server.seedRecords(shop.storeId, [
      {...sale, id: 'bad', total: 1},
      sale,
    ]);
    await cashier.sync();
    await cashier.restart();
    await cashier.sync();

    expect(await shop.countSoldUnits(cashier)).toBe(1);
    expect(cashier.runtime.sync.listSetAsideRecords()).toMatchObject([
      {
        collection: 'sales',
        id: 'bad',
        status: 'invalid',
        employeeName: 'Owner',
      },
    ]);
  });

  test('a newer format asks for an update', async () => {
    const {shop, cashier, sale} = await createUnsentSale();
    shop.server.seedRecords(shop.storeId, [
      {...sale, version: FORMAT_VERSION + 1},
    ]);
    await cashier.sync();

    expect(getSyncStatus(cashier)).toMatchObject({
      isUpdateNeeded: true,
      setAsideCount: 0,
    });
  });

  test.each([
    ['an older format version', /"formatVersion":\d+/, '"formatVersion":0'],
    ['no decoder version', /"decoderVersion":\d+,/, ''],
  ])(
    'what a release with %s set aside counts after the update',
    async (_description, pattern, replacement) => {
      const {shop, cashier} = await createUnsentSale();
      await addSettledSales(shop, 1);
      // An older release sees today's records as newer, and saves its own version.
      cashier.network.setInterceptor(async (send, requestName) => {
        const response = await send();
        if (requestName === 'queryRecords') {
          response.forEach(entry => (entry.record.version += 1));
        }
        return response;
      });
      await cashier.sync();
      expect(await shop.countSoldUnits(cashier)).toBe(0);
      const {entries} = cashier.controls.storage;
      entries.forEach((value, key) =>
        entries.set(key, value.replace(pattern, replacement)),
      );

      cashier.network.setInterceptor(null);
      await cashier.restart();
      await cashier.sync();

      expect(await shop.countSoldUnits(cashier)).toBe(2);
      expect(getSyncStatus(cashier).isUpdateNeeded).toBe(false);
    },
  );

  test('a flood of bad records is listed only in part', async () => {
    const {shop, cashier} = await createUnsentSale();
    const records = Array.from({length: 2000}, (_, index) => ({
      kind: 'sale',
      id: `bad${index}`,
    }));
    shop.server.seedRecords(shop.storeId, records);
    await cashier.sync();

    expect(getSyncStatus(cashier).setAsideCount).toBe(50);
  });
});

describe('history packs', () => {
  async function createShopWithPacks() {
    const shop = await createTestShop(
      createMemoryServer({packSize: {min: 5, max: 5}}),
    );
    await addSettledSales(shop, 100);
    return {shop, phone: await shop.addPhone()};
  }

  /** Returns the live count of packs that were delivered. */
  function limitPackReads(phone, maxCount) {
    const counter = {count: 0};
    phone.network.setInterceptor(async (send, requestName) => {
      if (requestName === 'readPack' && ++counter.count > maxCount) {
        throw createConnectionError();
      }
      return send();
    });
    return counter;
  }

  test('phones have history packed as it grows, so a new phone reads few documents', async () => {
    const shop = await createTestShop();
    await addSettledSales(shop, 1500);
    await shop.owner.sync();
    shop.server.resetUsage();
    const phone = await shop.addOwnerPhone();

    const {clientReads, packingReads} = shop.server.getUsage();
    expect(clientReads + packingReads).toBeLessThan(100);
    expect(await shop.countSoldUnits(phone)).toBe(1500);
  });

  test('a phone that is far behind catches up from packs', async () => {
    const shop = await createTestShop();
    const cashier = await shop.addCashierPhone();
    await addSettledSales(shop, 2500);
    shop.server.resetUsage();
    await cashier.sync();

    expect(shop.server.getUsage().clientReads).toBeLessThan(1100);
    expect(await shop.countSoldUnits(cashier)).toBe(2500);
  });

  test('progress rises through the history phase', async () => {
    const {shop, phone} = await createShopWithPacks();
    const progresses = new Set();
    phone.runtime.subscribe(() => {
      const load = phone.runtime.getSnapshot().activeStore?.load;
      if (load?.phase === 'history') {
        progresses.add(load.progress);
      }
    });
    await phone.signIn(shop.ownerEmail);

    expect(progresses.size).toBeGreaterThan(5);
    expect([...progresses]).toEqual([...progresses].sort((a, b) => a - b));
  });

  test('a new phone sells before its history is loaded', async () => {
    const {shop, phone} = await createShopWithPacks();
    limitPackReads(phone, 0);
    await expect(phone.signIn(shop.ownerEmail)).rejects.toMatchObject({
      code: 'noConnection',
    });
    await shop.sellUnits(phone);
    await phone.push();

    expect(phone.runtime.getLoadState(shop.storeId).phase).toBe('history');
    expect(shop.listServerRecords('sale')).toHaveLength(101);
  });

  test('loading resumes after a restart', async () => {
    const {shop, phone} = await createShopWithPacks();
    limitPackReads(phone, 12);
    await expect(phone.signIn(shop.ownerEmail)).rejects.toMatchObject({
      code: 'noConnection',
    });
    await phone.restart();
    const packReads = limitPackReads(phone, Infinity);
    await phone.sync();

    expect(packReads.count).toBe(8);
    expect(await shop.countSoldUnits(phone)).toBe(100);
  });

  describe('of several collections', () => {
    /** Packs: 20 of sales, then 4 of purchases and 4 of their movements. */
    async function createShopWithPurchasePacks() {
      const {shop, phone} = await createShopWithPacks();
      for (let index = 0; index < 20; index++) {
        await recordPurchase(shop.owner.context, {
          lines: [{productId: shop.productId, qty: 1000, unitCost: 100}],
        });
      }
      await addSettledSales(shop, 0);
      return {shop, phone};
    }

    test('later purchases are not saved before earlier sales', async () => {
      const {shop, phone} = await createShopWithPurchasePacks();
      phone.network.setInterceptor(async (send, requestName) => {
        const response = await send();
        if (requestName === 'readPack' && response[0].record.sequence > 50) {
          throw createConnectionError();
        }
        return response;
      });
      await expect(phone.signIn(shop.ownerEmail)).rejects.toThrow();

      expect(await shop.countSoldUnits(phone)).toBe(50);
    });

    test('a retry downloads no pack again', async () => {
      const {shop, phone} = await createShopWithPurchasePacks();
      limitPackReads(phone, 16);
      await expect(phone.signIn(shop.ownerEmail)).rejects.toThrow();
      const packReads = limitPackReads(phone, Infinity);
      await phone.sync();

      expect(packReads.count).toBe(12);
    });

    test('at most two packs download at once', async () => {
      const {shop, phone} = await createShopWithPurchasePacks();
      let inFlightCount = 0;
      let maxInFlightCount = 0;
      phone.network.setInterceptor(async (send, requestName) => {
        if (requestName === 'readPack') {
          maxInFlightCount = Math.max(maxInFlightCount, ++inFlightCount);
          await sleep(1);
          inFlightCount -= 1;
        }
        return send();
      });
      await phone.signIn(shop.ownerEmail);

      expect(maxInFlightCount).toBe(2);
    });
  });

  test('history loads without packs when their Function fails', async () => {
    const {shop, phone} = await createShopWithPacks();
    phone.network.setInterceptor(async send => {
      const response = await send();
      if (response.manifests) {
        throw new AppError('serverError', 'buildPacks crashed');
      }
      return response;
    });
    await phone.signIn(shop.ownerEmail);

    expect(await shop.countSoldUnits(phone)).toBe(100);
    expect(listErrorReports(phone)[0]).toMatchObject({source: 'sync'});
  });
});

describe('photos', () => {
  test('a photo is fetched once and then shown offline', async () => {
    const shop = await createTestShop();
    const cashier = await shop.addCashierPhone();
    const photoId = await savePhoto(shop.owner.context, 'photo', JPEG);
    await shop.owner.push();
    await cashier.runtime.loadPhoto('photo', photoId);
    cashier.setOnline(false);

    expect(await cashier.runtime.loadPhoto('photo', photoId)).toContain(JPEG);
  });

  test('a photo that has not been sent yet is null', async () => {
    const {owner} = await createTestShop();

    expect(await owner.runtime.loadPhoto('photo', 'unsent')).toBeNull();
  });
});

test("the owner sees which of a phone's receipts are missing", async () => {
  const shop = await createTestShop();
  const {owner, storeId} = shop;
  const cashier = await shop.addCashierPhone();
  await shop.sellUnits(cashier, 6);
  shop.server.faults.isRefused = ({record}) =>
    [2, 5, 6].includes(record.sequence);
  await shop.syncAll();
  const {devices} = await owner.runtime.callFunction('listDevices', {storeId});

  expect(await listDeviceStatuses(owner.context, devices)).toMatchObject([
    {
      deviceCode: 'A',
      isThisDevice: true,
      highestSequence: 0,
      missingSequences: [],
    },
    {
      deviceCode: 'B',
      highestSequence: 6,
      missingSequences: [
        [2, 2],
        [5, 6],
      ],
      report: {pendingCount: 3},
    },
  ]);
});
