import {getStockLevel} from '../../src/services/product.service';
import {getLastCode} from '../emulator/client';
import {createStockedProduct} from '../support/products';
import {sellProducts} from '../support/sell';
import {readStoreArchive} from '../support/store-archive';
import {expect, test} from './support/fixtures';
import {Till} from './support/till';

async function openAccount(phone) {
  await phone.openDrawerItem('Settings');
  await phone.tapButton(/Account and data export/);
}

test('an unsent sale survives a sign-out and is sent on return', async ({
  shop,
}) => {
  const productId = await createStockedProduct(shop.owner.context);
  const phone = await shop.openOwnerPhone();
  await phone.setOnline(false);
  const till = await Till.open(phone);
  await till.addProduct('Gula Pasir');
  await till.payExactCash();
  await phone.tapButton('New sale');
  await phone.getSyncCapsule().click();
  await phone.expectText('Sale B-0001');
  await phone.saveScreenshots('sync-waiting');
  await phone.goBack();

  await phone.openDrawerItem('Sign out');
  await phone.expectText('1 record is not sent yet');
  await phone.tapButton('Sign out anyway');
  await phone.expectText('Sign in to Lacinota');
  await phone.setOnline(true);
  await phone.signIn(shop.ownerEmail);
  await phone.waitUntilSent();

  await shop.owner.sync();
  expect(getStockLevel(shop.owner.context, productId)).toBe(9000);
});

test('the owner exports the store', async ({shop}) => {
  const {context} = shop.owner;
  await sellProducts(context, [[await createStockedProduct(context), 2000]]);
  const phone = await shop.openOwnerPhone();
  await openAccount(phone);
  await phone.saveScreenshots('account');

  await phone.tapButton('Export all data');

  await expect
    .poll(() => phone.runControls(({share}) => share.getLog().length))
    .toBe(1);
  const bytes = await phone.runControls(({share}) =>
    Array.from(share.getLog()[0].bytes),
  );
  const files = readStoreArchive(Uint8Array.from(bytes));
  expect(files['sales.csv']).toMatchObject([
    {Receipt: 'A-0001', Total: '5000'},
  ]);
  expect(files['products.csv']).toMatchObject([
    {Name: 'Gula Pasir', Stock: '8'},
  ]);
});

test('a deleted account starts again with no store', async ({
  shop,
  openPhone,
}) => {
  const phone = await shop.openOwnerPhone();
  await openAccount(phone);
  await phone.tapButton('Delete my account');
  await phone.page.getByRole('checkbox', {name: /^I understand/}).click();
  await phone.saveScreenshots('account-deletion');
  await phone.tapButton('Send code');
  await expect(phone.getField('Confirmation code')).toBeVisible();
  await phone.fillField(
    'Confirmation code',
    await getLastCode(shop.ownerEmail),
  );
  await phone.saveScreenshots('account-deletion-code');

  await phone.tapButton('Delete for good');

  await phone.expectText('Your account is deleted.');
  await phone.expectText('Sign in to Lacinota');
  const newPhone = await openPhone();
  await newPhone.signIn(shop.ownerEmail);
  await expect(newPhone.getField('Store name')).toBeVisible();
});
