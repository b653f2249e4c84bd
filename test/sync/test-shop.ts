import {createMemoryServer} from '../../dev/backend/memory-server';
import {createShop} from '../../dev/node-phone/shop';
import {createProduct, getStockLevel} from '../../src/services/product.service';
import {sellProducts} from '../support/sell';
import {installVirtualTime} from './virtual-time';

const OPENING_STOCK = 10_000_000;
export const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3]).toString(
  'base64',
);

const openShops = [];
let virtualTime;

afterEach(async () => {
  virtualTime?.restore();
  virtualTime = undefined;
  await Promise.all(openShops.splice(0).map(shop => shop.close()));
});

/** A store with one product, on the server. It is closed after the test. */
export async function createTestShop(
  server = createMemoryServer(),
  phoneOptions = {},
) {
  const shop = await createShop(server, {phone: phoneOptions});
  openShops.push(shop);
  const {owner, storeId} = shop;
  const productId = await createProduct(owner.context, {
    name: 'Teh',
    sellPrice: 5000,
    trackStock: true,
    openingStock: OPENING_STOCK,
  });
  await owner.sync();

  return {
    ...shop,
    server,
    productId,
    /** Makes `saleCount` sales of one unit each. */
    async sellUnits(phone, saleCount = 1) {
      const sales = [];
      while (sales.length < saleCount) {
        sales.push(await sellProducts(phone.context, [[productId, 1000]]));
      }
      return sales;
    },
    /** Sales that the phone's stock figure includes. */
    async countSoldUnits({context}) {
      await context.view.flush();
      return (OPENING_STOCK - getStockLevel(context, productId)) / 1000;
    },
    listServerRecords: kind =>
      server.listRecords(storeId).filter(record => record.kind === kind),
    setActive: (userId, active) =>
      owner.runtime.callFunction('setEmployeeActive', {
        storeId,
        userId,
        active,
      }),
    setAccess: (userId, access) =>
      owner.runtime.callFunction('updateEmployee', {
        storeId,
        userId,
        storeIds: [storeId],
        displayName: 'Cashier',
        role: 'cashier',
        grants: [],
        ...access,
      }),
    listHandovers: () => owner.runtime.callFunction('listHandovers', {storeId}),
    /** Decides the oldest batch. */
    async resolveHandovers(decision) {
      const {handovers} = await this.listHandovers();
      const handoverIds = handovers.map(handover => handover.handoverId);
      await owner.runtime.callFunction('resolveHandovers', {
        storeId,
        handoverIds,
        decision,
      });
    },
  };
}

/** An owner and a cashier whose phones sync by themselves, in virtual time. */
export async function createLiveShop(cashierPhoneOptions = {}) {
  const time = (virtualTime = installVirtualTime());
  const shop = await time.runUntilSettled(
    createTestShop(undefined, {autoSync: true}),
  );
  const cashier = await time.runUntilSettled(
    shop.addCashierPhone({}, cashierPhoneOptions),
  );
  await time.advanceBy(10 * 60_000);
  return {shop, cashier, time};
}

export const getSyncStatus = phone => phone.runtime.sync.getStatus();
export const listErrorReports = phone =>
  phone.controls.systemLog.getState().errorReports;
export const dumpStorage = phone =>
  [...phone.controls.storage.entries].flat().join('\n');
