import {searchProducts} from '../../src/services/catalogue.service';
import {addBranchStore} from '../support/branch-store';
import {createStockedProduct} from '../support/products';
import {sellProducts} from '../support/sell';
import {expect, test} from './support/fixtures';
import {
  expectStock,
  openStockCard,
  pickProduct,
  showCameraCode,
} from './support/stock';

test(
  'a transfer moves stock and creates the product in the target store',
  {tag: '@acceptance'},
  async ({shop}) => {
    await createStockedProduct(shop.owner.context);
    await addBranchStore(shop);
    const phone = await shop.openOwnerPhone();
    await phone.switchStore('Toko Uji');

    await phone.openDrawerItem('Stock Transfer');
    await phone.tapButton('Add product');
    await pickProduct(phone, 'Gula Pasir');
    await phone.fillField('Quantity', '4');
    await phone.saveScreenshots('transfer');
    await phone.tapButton('Transfer stock');
    await phone.tapButton('Send');
    await phone.expectText('From 10 to 6 pcs');
    await phone.saveScreenshots('transfer-detail');
    await phone.goBack();
    await phone.waitUntilSent();

    await phone.switchStore('Warung Cabang');
    await openStockCard(phone, 'Gula Pasir');
    await expectStock(phone, '4 pcs');
    await phone.expectText('Transfer in');
  },
);

test('all products are copied to another store', async ({shop}) => {
  await createStockedProduct(shop.owner.context);
  await createStockedProduct(shop.owner.context, {name: 'Teh Celup'});
  const branchId = await addBranchStore(shop);
  const phone = await shop.openOwnerPhone();
  await phone.switchStore('Toko Uji');

  await phone.openTab('Products');
  await phone.tapButton('Manage products');
  await phone.tapButton(/^Copy to another store/);
  await phone.tapButton('Select all');
  await phone.saveScreenshots('copy');
  await phone.tapButton('Copy 2 products');
  await phone.expectText('2 products copied.');
  await phone.waitUntilSent();

  await shop.owner.runtime.switchStore(branchId);
  await shop.owner.sync();
  expect(
    searchProducts(shop.owner.context, '').map(product => product.name),
  ).toEqual(['Gula Pasir', 'Teh Celup']);
});

test('an adjustment shows on the stock card and links to its record', async ({
  shop,
}) => {
  await createStockedProduct(shop.owner.context, {unit: 'kg'});
  const phone = await shop.openOwnerPhone();
  await openStockCard(phone, 'Gula Pasir');

  await phone.tapButton('Adjust stock');
  await phone.fillField('Quantity', '0,25');
  await phone.tapButton(/^Reason/);
  await phone.page.getByRole('radio', {name: 'Damaged'}).click();
  await phone.fillField('Note', 'Karung sobek');
  await phone.saveScreenshots('adjust');
  await phone.tapButton('Save');

  await expectStock(phone, '9.75 kg');
  await phone.tapButton(/^Adjustment · Damaged.*Owner -0.25 Balance 9.75/);
  await phone.expectText('Karung sobek');
});

test('a paused count survives a restart and keeps the sales made meanwhile', async ({
  shop,
}) => {
  const {context} = shop.owner;
  const sugarId = await createStockedProduct(context);
  await createStockedProduct(context, {
    name: 'Teh Celup',
    barcode: '8991001',
    openingStock: 1000,
  });
  const phone = await shop.openOwnerPhone();

  await phone.openDrawerItem('Stock Count');
  await phone.saveScreenshots('count-start');
  await phone.tapButton(/^Gula Pasir/);
  await phone.fillField('Quantity on hand now', '7');
  await phone.tapButton('Save');
  await phone.tapButton('Scan a barcode');
  await showCameraCode(phone, '8991001');
  await showCameraCode(phone, '8991001');
  await phone.expectText('Teh Celup: 2 pcs');
  await phone.saveScreenshots('count-scan');
  await phone.tapButton('Done');
  await phone.saveScreenshots('count');
  await phone.tapButton('Pause');

  await shop.owner.sync();
  await sellProducts(context, [[sugarId, 2000]]);
  await shop.owner.push();
  await phone.restart();
  await phone.openDrawerItem('Stock Count');
  await phone.expectText('2 of 2 counted');
  await phone.tapButton('Review');
  await phone.expectText('Expected 10 · counted 7');
  await expect(phone.page.getByTestId('count-value')).toContainText('-Rp2.000');
  await phone.saveScreenshots('count-review');
  await phone.tapButton('Confirm count');

  await phone.tapButton(/^Gula Pasir From 10 to 7 pcs/);
  await expectStock(phone, '5 pcs');
});
