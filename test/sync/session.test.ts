import {createConnectionError} from '../../dev/node-phone/phone-network';
import {
  getAverageCost,
  updateProduct,
} from '../../src/services/product.service';
import {updateSettings} from '../../src/services/settings.service';
import {transferStock} from '../../src/services/stock-transfer.service';
import {createTestShop, getSyncStatus} from './test-shop';

const BRANCH = {
  storeId: 'branch',
  settings: {name: 'Cabang'},
  utcOffsetMinutes: 480,
  language: 'en',
};

describe('start-up', () => {
  test('opens the last store without a request', async () => {
    const {owner} = await createTestShop();
    await owner.runtime.createStore(BRANCH);
    await owner.pull();
    const interceptor = jest.fn();
    owner.network.setInterceptor(interceptor);
    await owner.restart();

    expect(owner.context.storeId).toBe('branch');
    expect(interceptor).not.toHaveBeenCalled();
  });

  test('reads no more keys with 1,500 unsent sales than with 10', async () => {
    const shop = await createTestShop();
    const {owner} = shop;
    async function countStartKeys(saleCount) {
      await shop.sellUnits(owner, saleCount);
      await owner.context.view.flush();
      owner.controls.storage.resetStats();
      await owner.restart();
      return owner.controls.storage.getStats().keysRead;
    }
    const expectedKeyCount = await countStartKeys(10);

    expect(await countStartKeys(1490)).toBe(expectedKeyCount);
  });

  test('opens the store with a full disk', async () => {
    const shop = await createTestShop();
    await shop.sellUnits(shop.owner);
    shop.owner.controls.storage.setDiskFull(true);
    await shop.owner.restart();

    expect(shop.owner.context.storeId).toBe(shop.storeId);
  });
});

describe('sign-in', () => {
  const EMAIL = 'new@example.com';

  async function requestCode() {
    const shop = await createTestShop();
    const clock = {time: Date.now()};
    const phone = await shop.addPhone(undefined, {
      system: {getDeviceTime: () => clock.time},
    });
    await phone.runtime.requestCode(EMAIL, 'en');
    return {
      phone,
      runtime: phone.runtime,
      clock,
      code: await shop.server.getSignInCode(EMAIL),
    };
  }

  test('accepts an address with capitals and spaces', async () => {
    const {runtime, code} = await requestCode();
    await runtime.verifyCode(' New@Example.com ', code);

    expect(runtime.getSnapshot()).toMatchObject({
      activeAccount: {email: EMAIL},
      memberships: [],
    });
  });

  test('allows another try 30 seconds after a wrong code', async () => {
    const {runtime, clock, code} = await requestCode();
    await expect(runtime.verifyCode(EMAIL, '000000')).rejects.toMatchObject({
      code: 'wrongCode',
    });
    clock.time += 20_000;
    await expect(runtime.verifyCode(EMAIL, code)).rejects.toMatchObject({
      code: 'signInWait',
      params: {seconds: 10},
    });
    clock.time += 10_000;
    await runtime.verifyCode(EMAIL, code);

    expect(runtime.getSnapshot().status).toBe('signedIn');
  });

  test('makes a resend wait, but not a corrected address', async () => {
    const {runtime} = await requestCode();

    await expect(runtime.requestCode(EMAIL, 'en')).rejects.toMatchObject({
      code: 'signInWait',
    });
    await expect(
      runtime.requestCode('other@example.com', 'en'),
    ).resolves.toBeUndefined();
  });

  test('takes the same code again when the link drops after it was verified', async () => {
    const {phone, runtime, code} = await requestCode();
    phone.network.setInterceptor(send => {
      phone.network.setInterceptor(() =>
        Promise.reject(createConnectionError()),
      );
      return send();
    });
    await expect(runtime.verifyCode(EMAIL, code)).rejects.toMatchObject({
      code: 'noConnection',
    });
    phone.network.setInterceptor(null);
    await runtime.verifyCode(EMAIL, code);

    expect(runtime.getSnapshot().status).toBe('signedIn');
  });

  test('is asked for again when the server ends the session', async () => {
    const shop = await createTestShop();
    const {owner, ownerEmail, server} = shop;
    const secondPhone = await shop.addOwnerPhone();
    await shop.sellUnits(secondPhone);
    await owner.runtime.requestCode(ownerEmail, 'en');
    await owner.runtime.deleteAccount(await server.getSignInCode(ownerEmail));
    await expect(secondPhone.sync()).rejects.toMatchObject({
      code: 'unauthenticated',
    });

    expect(getSyncStatus(secondPhone)).toMatchObject({
      isSignInNeeded: true,
      pendingCount: 1,
    });
  });
});

test('unsent records count again, and are sent, when their writer returns', async () => {
  const shop = await createTestShop();
  const {owner, productId} = shop;
  await updateProduct(owner.context, productId, {cost: 3000});
  await owner.runtime.signOut();
  await owner.restart();
  await owner.signIn(shop.ownerEmail);
  expect(getAverageCost(owner.context, productId)).toBe(3000);

  await owner.push();

  expect(shop.listServerRecords('cost')).toHaveLength(1);
});

describe('stores', () => {
  test('creating a store again after a lost reply makes one store', async () => {
    const {owner} = await createTestShop();
    owner.network.loseNextReply('callFunction');
    await expect(owner.runtime.createStore(BRANCH)).rejects.toMatchObject({
      code: 'noConnection',
    });
    await owner.runtime.createStore(BRANCH);

    expect(owner.runtime.getSnapshot().memberships).toMatchObject([
      {storeName: 'Toko Uji'},
      {storeName: 'Cabang'},
    ]);
  });

  test('a store that was never opened needs a connection', async () => {
    const shop = await createTestShop();
    await shop.owner.runtime.createStore(BRANCH);
    const phone = await shop.addOwnerPhone();
    phone.setOnline(false);

    await expect(phone.runtime.openStore('branch')).rejects.toMatchObject({
      code: 'noConnection',
    });
  });

  test('a store that was opened before takes a transfer offline', async () => {
    const shop = await createTestShop();
    await shop.owner.runtime.createStore(BRANCH);
    const phone = await shop.addOwnerPhone();
    await phone.runtime.openStore('branch');
    phone.setOnline(false);
    await phone.restart();
    const target = await phone.runtime.openStore('branch');
    await transferStock(phone.context, target, [
      {productId: shop.productId, qty: 4000},
    ]);
    await shop.syncAll();

    expect(shop.server.listRecords('branch')).toContainEqual(
      expect.objectContaining({type: 'transfer_in'}),
    );
  });

  test('a new name shows in the snapshot before it is sent', async () => {
    const {owner} = await createTestShop();
    await updateSettings(owner.context, {name: 'Toko Baru'});

    expect(owner.runtime.getSnapshot().activeStore.membership.storeName).toBe(
      'Toko Baru',
    );
  });

  test('selling and syncing leave the snapshot as it is', async () => {
    const shop = await createTestShop();
    const snapshot = shop.owner.runtime.getSnapshot();
    await shop.sellUnits(shop.owner);
    await shop.owner.sync();

    expect(shop.owner.runtime.getSnapshot()).toBe(snapshot);
  });
});
