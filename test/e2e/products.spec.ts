import {searchProducts} from '../../src/services/catalogue.service';
import {createStockedProduct} from '../support/products';
import {expect, test} from './support/fixtures';
import {
  expectStock,
  getGroup,
  openStockCard,
  pickProduct,
  showCameraCode,
} from './support/stock';
import {Till} from './support/till';

test(
  'a bundle deducts its components',
  {tag: '@acceptance'},
  async ({shop}) => {
    await createStockedProduct(shop.owner.context, {name: 'Biskuit'});
    await createStockedProduct(shop.owner.context, {name: 'Cokelat'});
    const phone = await shop.openOwnerPhone();

    await phone.openTab('Products');
    await phone.tapButton('Add product');
    await phone.fillField('Product name', 'Paket Hemat');
    await phone.fillField('Sell price', '6.000');
    await phone.tapButton(/^More options/);
    await phone.tapButton(/^Make it a bundle/);
    await pickProduct(phone, 'Biskuit');
    await phone.fillField('Quantity per bundle', '2');
    await phone.tapButton('Add component');
    await phone.saveScreenshots('product-picker');
    await pickProduct(phone, 'Cokelat');
    await phone.saveScreenshots('product-bundle');
    await phone.tapButton('Save');
    await expect(phone.getButton(/Paket Hemat Rp6.000/)).toBeVisible();

    const till = await Till.open(phone);
    await expect(till.getTile('Paket Hemat')).toContainText('Can make 5');
    await till.addProduct('Paket Hemat');
    await till.payExactCash();
    await phone.tapButton('New sale');

    await openStockCard(phone, 'Biskuit');
    await expectStock(phone, '8 pcs');
    await phone.expectText('in Paket Hemat');
    await phone.goBack();
    await openStockCard(phone, 'Cokelat');
    await expectStock(phone, '9 pcs');
  },
);

test('a product photo taken offline reaches a second phone', async ({shop}) => {
  const phone = await shop.openOwnerPhone();
  await phone.setOnline(false);
  await phone.openTab('Products');
  await phone.saveScreenshots('product-list-empty');
  await phone.tapButton('Add product');
  await phone.fillField('Product name', 'Kopi Bubuk');
  await phone.fillField('Sell price', 'Rp12.000,-');
  await phone.tapButton('Add a photo');
  await phone.tapButton('Take a photo');
  await expect(phone.getButton('Remove photo 1')).toBeVisible();
  await phone.tapButton('Save');
  await phone.expectText('Kopi Bubuk saved.');
  await phone.restart();
  await phone.setOnline(true);
  await phone.waitUntilSent();

  const secondPhone = await shop.openCashierPhone();
  await secondPhone.openTab('Products');

  const image = secondPhone.getButton(/Kopi Bubuk/).locator('img');
  await expect
    .poll(() =>
      image.evaluate((element: HTMLImageElement) => element.naturalWidth),
    )
    .toBeGreaterThan(0);
});

test('the form saves a scanned barcode, a carton, a quantity price and tax exemption', async ({
  shop,
}) => {
  await createStockedProduct(shop.owner.context, {barcode: '089686010947'});
  const phone = await shop.openOwnerPhone();
  await phone.openTab('Products');
  await phone.tapButton('Add product');
  await phone.fillField('Product name', 'Mi Goreng');
  await phone.fillField('Sell price', '3500');
  await phone.fillField('Cost', '2800');
  await phone.expectText('Profit Rp700 · 20% margin');
  await phone.saveScreenshots('product-form');

  await phone.tapButton('Scan a barcode');
  await showCameraCode(phone, '0089686010947');
  await phone.expectText('Gula Pasir already uses this barcode');
  await phone.tapButton(/^More options/);
  await phone.page.getByRole('switch', {name: 'Tax exempt'}).click();
  await phone.saveScreenshots('product-options');
  await phone.tapButton(/^Pack or carton/);
  await phone.fillField('Unit name', 'dus');
  await phone.fillField('Contains', '40');
  await phone.fillField('Price of this unit', '125.000');
  await expect(getGroup(phone, 'dus')).toContainText('Profit Rp13.000');
  await phone.tapButton(/^Quantity prices/);
  await phone.fillField('From', '12');
  await phone.fillField('Price each', '3.200');
  await phone.saveScreenshots('product-units');
  await phone.tapButton('Save');
  await phone.expectText('Mi Goreng saved.');
  await phone.waitUntilSent();

  await shop.owner.sync();
  expect(searchProducts(shop.owner.context, 'mi goreng')).toMatchObject([
    {
      barcode: '0089686010947',
      taxExempt: true,
      extraUnits: [
        {name: 'dus', factor: 40_000, price: 125_000, barcode: null},
      ],
      quantityPrices: [{minQty: 12_000, price: 3200}],
    },
  ]);
});

test('an archived product is restored with its stock', async ({shop}) => {
  await createStockedProduct(shop.owner.context);
  const phone = await shop.openOwnerPhone();
  await openStockCard(phone, 'Gula Pasir');
  await phone.tapButton('More');
  await phone.tapButton('Archive');
  await phone.expectText('Archive Gula Pasir?');
  await phone.tapButton('Archive');
  await phone.expectText('No products yet');

  await phone.page.getByRole('radio', {name: 'Archived'}).click();
  await phone.tapButton(/Gula Pasir Rp/);
  await phone.tapButton('Restore');

  await expect(phone.getButton('Adjust stock')).toBeVisible();
  await expectStock(phone, '10 pcs');
});
