import {getSettings, updateSettings} from '../../src/services/settings.service';
import {expect, test} from './support/fixtures';

test('an owner adds a store and switches back', async ({shop}) => {
  const phone = await shop.openOwnerPhone();

  await phone.tapButton('Switch store: Toko Uji');
  await phone.tapButton('Add store');
  await phone.fillField('Store name', 'Cabang Pasar');
  await phone.tapButton('Create store');
  await expect(phone.getButton('Switch store: Cabang Pasar')).toBeVisible();

  await phone.switchStore('Toko Uji');
  await phone.openDrawerItem('Store Profile');
  await expect(phone.getField('Store name')).toHaveValue('Toko Uji');
});

test("an offline edit merges with another phone's edit of the store", async ({
  shop,
}) => {
  const phone = await shop.openOwnerPhone();
  await phone.setOnline(false);
  await updateSettings(shop.owner.context, {name: 'Toko Baru'});
  await shop.owner.sync();

  await phone.openDrawerItem('Store Profile');
  await phone.fillField('Tax rate', '11');
  await phone.saveScreenshots('store-profile');
  await phone.tapButton('Save');
  await expect(phone.getButton('Sync: 1 not sent')).toBeVisible();
  await expect(phone.getButton('Switch store: Toko Uji')).toBeVisible();

  await phone.setOnline(true);
  await expect(phone.getButton('Switch store: Toko Baru')).toBeVisible();
  await phone.waitUntilSent();
  await shop.owner.sync();
  expect(getSettings(shop.owner.context)).toMatchObject({
    name: 'Toko Baru',
    taxRate: 1100,
  });
});

test('a deactivated cashier loses the store at once', async ({shop}) => {
  const cashier = await shop.inviteCashier();
  const phone = await shop.openPhoneOf(cashier.email);

  await shop.owner.runtime.callFunction('setEmployeeActive', {
    storeId: shop.storeId,
    userId: cashier.userId,
    active: false,
  });

  await phone.expectText('Your access is switched off');
});
