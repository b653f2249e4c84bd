import {createMemoryServer} from '../../dev/backend/memory-server';
import {savePhoto} from '../../src/services/photo.service';
import {updateProduct} from '../../src/services/product.service';
import {exportStore} from '../../src/services/store-export/store-export.service';
import {saveSupplier} from '../../src/services/supplier.service';
import {testCostPrivacy} from './privacy-checks';
import {createTestShop, dumpStorage, JPEG} from './test-shop';

testCostPrivacy(createMemoryServer);

test.each([1, 2, 3, 4, 5, 6])(
  'a kill at write %i of a sign-out leaves no cost after the restart',
  async writeNumber => {
    const {owner, productId} = await createTestShop();
    await updateProduct(owner.context, productId, {cost: 3000});
    await owner.sync();
    owner.controls.storage.killAtWrite(writeNumber, {isCommitted: true});
    await Promise.allSettled([owner.runtime.signOut()]);
    expect(owner.controls.storage.isKilled()).toBe(true);
    await owner.restart();

    expect(dumpStorage(owner)).not.toMatch(/unitCost|averageCost/);
  },
);

test('sign-out removes sent attachments and keeps unsent ones', async () => {
  const {owner} = await createTestShop();
  const sentId = await savePhoto(owner.context, 'attachment', JPEG);
  await owner.push();
  const unsentId = await savePhoto(owner.context, 'attachment', JPEG);
  await owner.runtime.signOut();

  expect(await owner.devices.photoFiles.readPhoto(sentId)).toBeNull();
  expect(await owner.devices.photoFiles.readPhoto(unsentId)).toBe(JPEG);
});

test("sign-out removes an owner's export", async () => {
  const {owner} = await createTestShop();
  await exportStore(owner.context, owner.devices.share, {language: 'en'});
  expect(owner.controls.share.listTemporaryFiles()).toHaveLength(1);

  await owner.runtime.signOut();

  expect(owner.controls.share.listTemporaryFiles()).toEqual([]);
});

test('suppliers arrive with their grant and leave with it', async () => {
  const shop = await createTestShop();
  await saveSupplier(shop.owner.context, {name: 'Grosir Jaya'});
  const cashier = await shop.addCashierPhone();
  await shop.setAccess(cashier.context.userId, {grants: ['suppliers']});
  await shop.syncAll();
  expect(dumpStorage(cashier)).toContain('Grosir Jaya');

  await shop.setAccess(cashier.context.userId, {grants: []});
  await cashier.sync();

  expect(dumpStorage(cashier)).not.toContain('Grosir Jaya');
});

test('a lost store leaves the phone, photos included', async () => {
  const shop = await createTestShop();
  const photoId = await savePhoto(shop.owner.context, 'photo', JPEG);
  await shop.owner.push();
  const cashier = await shop.addCashierPhone();
  await cashier.runtime.loadPhoto('photo', photoId);
  await shop.setActive(cashier.context.userId, false);
  await cashier.sync();

  expect(cashier.runtime.getSnapshot()).toMatchObject({
    activeStore: null,
    hasFormerStores: true,
  });
  expect(dumpStorage(cashier)).not.toContain(shop.productId);
  expect(await cashier.devices.photoFiles.readPhoto(photoId)).toBeNull();
});

test("a non-member's sign-in removes the previous person's store", async () => {
  const {owner, productId} = await createTestShop();
  await owner.runtime.signOut();
  await owner.signIn('non-member@example.com');

  expect(dumpStorage(owner)).not.toContain(productId);
});

test('a deleted account leaves no record on the phone, sent or refused', async () => {
  const shop = await createTestShop();
  const {owner, ownerEmail, server} = shop;
  server.faults.isRefused = () => true;
  await shop.sellUnits(owner);
  await owner.runtime.requestCode(ownerEmail, 'en');
  await owner.runtime.deleteAccount(await server.getSignInCode(ownerEmail));

  expect(owner.runtime.getSnapshot().status).toBe('signedOut');
  expect(dumpStorage(owner)).not.toContain(shop.productId);
});
