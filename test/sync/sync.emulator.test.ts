import {createEmulatorServer} from '../../dev/backend/emulator-server';
import {createConnectionError} from '../../dev/node-phone/phone-network';
import {createSeededRandom} from '../../dev/seeded-random';
import {GRANTS} from '../../src/models/access.model';
import {COLLECTIONS} from '../../src/models/collection.model';
import {SETTLE_DELAY_MS} from '../../src/models/pack.model';
import {decodeRecord} from '../../src/models/record-document';
import {recordCashEntry} from '../../src/services/cash-entry.service';
import {savePhoto} from '../../src/services/photo.service';
import {sleep} from '../../src/utils/timeout';
import {getAdminFirestore, seedRecords} from '../emulator/admin';
import {computeExpectedFigures, readFigures} from '../replay/figures';
import {performRandomAction} from '../replay/random-actions';
import {sellProducts} from '../support/sell';
import {testCostPrivacy} from './privacy-checks';
import {isInjectedError} from './simulation/invariants';
import {
  createTestShop,
  getSyncStatus,
  JPEG,
  listErrorReports,
} from './test-shop';

const POLL_INTERVAL_MS = 50;
const createEmulatorShop = () => createTestShop(createEmulatorServer());

async function readServerRecords(storeId) {
  const snapshots = await Promise.all(
    Object.keys(COLLECTIONS).map(name =>
      getAdminFirestore().collection(`stores/${storeId}/${name}`).get(),
    ),
  );
  return snapshots.flatMap(({docs}) =>
    docs.map(document => decodeRecord(document.data())),
  );
}

/** The test's own timeout bounds the wait. */
async function waitUntil(isDone) {
  while (!(await isDone())) {
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Returns the ids of the sales that the phone confirmed. */
async function tradeWithFaults(shop, phone, seed) {
  const random = createSeededRandom(seed);
  const injectRandomFailure = probability => {
    if (random.nextBoolean(probability)) {
      throw createConnectionError();
    }
  };
  phone.network.setInterceptor(async (send, requestName) => {
    const probability = requestName === 'createDocuments' ? 0.2 : 0.005;
    injectRandomFailure(probability);
    const response = await send();
    injectRandomFailure(probability);
    return response;
  });
  const {storage} = phone.controls;
  const saleIds = [];
  for (let round = 0; round < 25; round++) {
    try {
      saleIds.push((await shop.sellUnits(phone))[0].id);
      if (random.nextBoolean(0.2)) {
        storage.killAtWrite(random.nextInt(1, 8), {
          isCommitted: random.nextBoolean(0.5),
        });
      }
      await performRandomAction(phone.context, random);
      await phone.push();
      await phone.pull();
    } catch (error) {
      if (!isInjectedError(error)) {
        throw error;
      }
    }
    await (storage.isKilled() ? phone.restart() : storage.restart());
  }
  phone.network.setInterceptor(null);
  return saleIds;
}

testCostPrivacy(createEmulatorServer);

test('four writers with dropped requests, lost replies, kills and wrong clocks all equal the plain replay', async () => {
  const shop = await createEmulatorShop();
  const skewClock = skewMs => ({
    system: {getDeviceTime: () => Date.now() + skewMs},
  });
  await shop.addOwnerPhone();
  await shop.addCashierPhone({grants: GRANTS}, skewClock(86_400_000));
  await shop.addCashierPhone({grants: GRANTS}, skewClock(-86_400_000));
  const saleIds = await Promise.all(
    shop.phones.map((phone, seed) => tradeWithFaults(shop, phone, seed)),
  );
  await shop.syncAll();

  const records = await readServerRecords(shop.storeId);
  expect(records.map(({id}) => id)).toEqual(
    expect.arrayContaining(saleIds.flat()),
  );
  for (const phone of shop.phones) {
    expect(getSyncStatus(phone).pendingCount).toBe(0);
    expect(await readFigures(phone.context)).toEqual(
      computeExpectedFigures(records, phone.context.access.role),
    );
  }
});

test('listeners bring a sale and a changed grant without a pull', async () => {
  const shop = await createEmulatorShop();
  const cashier = await shop.addCashierPhone({}, {autoSync: true});
  await shop.sellUnits(shop.owner);
  await shop.owner.push();
  await waitUntil(async () => (await shop.countSoldUnits(cashier)) === 1);
  await shop.setAccess(cashier.context.userId, {grants: ['returns']});
  await waitUntil(() => cashier.context.access.grants.includes('returns'));

  expect(listErrorReports(cashier)).toEqual([]);
});

test('a document that appears behind the cursor is found by counting', async () => {
  const shop = await createEmulatorShop();
  const [sale] = await shop.sellUnits(shop.owner);
  await shop.owner.sync();
  const lateSale = JSON.parse(
    JSON.stringify({...sale, id: 'late', sequence: 2}),
  );
  await seedRecords(shop.storeId, [lateSale], {syncedAt: sale.at - 1000});
  await shop.owner.pull();

  expect(await shop.countSoldUnits(shop.owner)).toBe(2);
});

test('a sale that the rules refuse blocks no other', async () => {
  const shop = await createEmulatorShop();
  const {owner, storeId} = shop;
  const [sale] = await shop.sellUnits(owner, 4);
  await owner.context.outbox.append([
    {storeId, record: {...sale, id: 'bad', total: 1}},
  ]);
  await shop.sellUnits(owner, 4);
  await owner.push();

  expect(await owner.runtime.sync.listUnsentUnits(10)).toMatchObject([
    {refusal: 'rejected', entries: [{record: {id: 'bad'}}]},
  ]);
});

test("a cashier's expense and attachment survive lost replies", async () => {
  const shop = await createEmulatorShop();
  const cashier = await shop.addCashierPhone({grants: ['cashEntries']});
  await recordCashEntry(cashier.context, {
    type: 'expense',
    category: 'Es',
    amount: 5000,
    cashBookId: 'cash',
    photos: [JPEG],
  });
  cashier.network.setInterceptor(async (send, requestName) => {
    const response = await send();
    return requestName === 'createDocuments'
      ? Promise.reject(createConnectionError())
      : response;
  });
  await expect(cashier.push()).rejects.toMatchObject({code: 'noConnection'});
  await expect(cashier.push()).rejects.toMatchObject({code: 'noConnection'});
  await cashier.push();

  expect(getSyncStatus(cashier).pendingCount).toBe(0);
});

test("a deactivated cashier's sales count once the owner accepts them", async () => {
  const shop = await createEmulatorShop();
  const cashier = await shop.addCashierPhone();
  await shop.sellUnits(cashier, 3);
  await shop.setActive(cashier.context.userId, false);
  await shop.syncAll();
  expect(await shop.countSoldUnits(shop.owner)).toBe(0);

  await shop.resolveHandovers('accepted');
  await shop.owner.pull();

  expect(await shop.countSoldUnits(shop.owner)).toBe(3);
});

test('a new phone reads settled history from packs and the rest from the tail', async () => {
  const shop = await createEmulatorShop();
  const [sale] = JSON.parse(JSON.stringify(await shop.sellUnits(shop.owner)));
  await shop.owner.push();
  const history = Array.from({length: 600}, (_, index) => ({
    ...sale,
    id: `old${index}`,
  }));
  await seedRecords(shop.storeId, history, {
    syncedAt: Date.now() - 2 * SETTLE_DELAY_MS,
  });
  const phone = await shop.addPhone();
  const interceptor = jest.fn(send => send());
  phone.network.setInterceptor(interceptor);
  await phone.signIn((await shop.inviteCashier()).email);

  expect(
    interceptor.mock.calls.filter(([, name]) => name === 'readPack'),
  ).toHaveLength(2);
  expect(await shop.countSoldUnits(phone)).toBe(601);
});

test('a sale of 1,000 lines reaches another phone', async () => {
  const shop = await createEmulatorShop();
  const cashier = await shop.addCashierPhone();
  await sellProducts(cashier.context, Array(1000).fill([shop.productId, 1000]));
  await shop.syncAll();

  expect(await shop.countSoldUnits(shop.owner)).toBe(1000);
});

test('a photo reaches another phone unchanged', async () => {
  const shop = await createEmulatorShop();
  const cashier = await shop.addCashierPhone();
  const photoId = await savePhoto(shop.owner.context, 'photo', JPEG);
  await shop.owner.push();

  expect(await cashier.runtime.loadPhoto('photo', photoId)).toBe(
    `data:image/jpeg;base64,${JPEG}`,
  );
});
