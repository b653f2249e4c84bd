import {addDays} from '../../src/domain/day';
import {recordPurchase} from '../../src/services/purchase.service';
import {recordStockCount} from '../../src/services/stock.service';
import {getToday} from '../../src/services/store-context';
import {saveSupplier} from '../../src/services/supplier.service';
import {CARTON_OF_40, createStockedProduct} from '../support/products';
import {sellProducts} from '../support/sell';
import type {BrowserPhone} from './support/browser-phone';
import {expect, test} from './support/fixtures';
import {
  expectStock,
  getGroup,
  pickProduct,
  showCameraCode,
} from './support/stock';

async function fillSugarPurchase(phone: BrowserPhone): Promise<void> {
  await phone.openDrawerItem('Purchases');
  await phone.tapButton('New purchase');
  await phone.tapButton('Add product');
  await pickProduct(phone, 'Gula Pasir');
  await phone.fillField('Quantity', '10');
  await phone.fillField('Unit cost', '2.000');
}

async function expectAverageCost(
  phone: BrowserPhone,
  expected: string,
): Promise<void> {
  await expect(phone.page.getByTestId('average-cost').last()).toHaveText(
    `Average cost${expected}`,
  );
}

test(
  'a purchase gives the weighted average cost',
  {tag: '@acceptance'},
  async ({shop}) => {
    await createStockedProduct(shop.owner.context);
    const phone = await shop.openOwnerPhone();

    await fillSugarPurchase(phone);
    await phone.tapButton('Save purchase');
    await phone.tapButton(/^Gula Pasir 10 pcs/);

    await expectStock(phone, '20 pcs');
    await expectAverageCost(phone, 'Rp1.500');
  },
);

test('a higher cost shows both margins and offers a new price', async ({
  shop,
}) => {
  await createStockedProduct(shop.owner.context);
  const phone = await shop.openOwnerPhone();
  await fillSugarPurchase(phone);
  await phone.tapButton('Save purchase');

  await phone.expectText('60% → 40%');
  await phone.saveScreenshots('margin-warning');
  await phone.tapButton('Set new price');
  await expect(phone.getField('Sell price')).toHaveValue('3.800');
  await phone.saveScreenshots('margin-price');
  await phone.tapButton('Save');

  await phone.tapButton(/^Gula Pasir 10 pcs/);
  await phone.expectText('Rp3.800');
});

test('scanned cartons are bought offline on credit, paid in part and cancelled', async ({
  shop,
}) => {
  await createStockedProduct(shop.owner.context, {
    name: 'Mi Goreng',
    sellPrice: 3500,
    cost: 3000,
    extraUnits: [CARTON_OF_40],
  });
  const phone = await shop.openOwnerPhone();
  await phone.setOnline(false);
  await phone.openDrawerItem('Suppliers');
  await phone.tapButton('Add supplier');
  await phone.fillField('Name', 'Grosir Makmur');
  await phone.tapButton('Save');
  await phone.tapButton('Grosir Makmur');

  await phone.tapButton('New purchase');
  await phone.tapButton('Scan');
  await showCameraCode(phone, CARTON_OF_40.barcode);
  await showCameraCode(phone, CARTON_OF_40.barcode);
  await phone.tapButton('Done');
  await phone.fillField('Unit cost', '112.000');
  await phone.saveScreenshots('purchase-form');
  await phone.page.getByRole('radio', {name: 'In part'}).click();
  await phone.fillField('Paid now', '24.000');
  await phone.saveScreenshots('purchase-payment');
  await phone.tapButton('Save purchase');

  await phone.tapButton('Pay supplier');
  await phone.fillField('Amount', '50.000');
  await phone.saveScreenshots('purchase-pay');
  await phone.tapButton('Pay');
  await expect(phone.page.getByTestId('purchase-owed')).toContainText(
    'Rp150.000',
  );
  await phone.saveScreenshots('purchase-detail');
  await phone.goBack();
  await expect(phone.page.getByTestId('supplier-debt')).toHaveText('Rp150.000');

  await phone.tapButton(/Partly paid/);
  await phone.tapButton('Cancel purchase');
  await phone.tapButton('Mistyped');
  await phone.tapButton('Confirm');
  await phone.expectText('Cancelled by Owner');
  await phone.tapButton(/^Mi Goreng 2 dus/);
  await expectStock(phone, '10 pcs');
  await expectAverageCost(phone, 'Rp3.000');
});

test('a purchase dated before a count says that stock will not change', async ({
  shop,
}) => {
  const {context} = shop.owner;
  const productId = await createStockedProduct(context);
  await recordStockCount(context, [{productId, qty: 20_000}]);
  const phone = await shop.openOwnerPhone();
  await fillSugarPurchase(phone);

  await phone.tapButton(/^Date/);
  await phone.page
    .getByLabel('Picked date')
    .fill(addDays(getToday(context), -2));
  await phone.page.getByLabel('Picked date').press('Enter');
  await phone.tapButton('Save purchase');
  await phone.expectText('Today’s stock will not change');
  await phone.saveScreenshots('purchase-back-dated');
  await phone.tapButton('Save anyway');

  await phone.tapButton(/^Gula Pasir 10 pcs/);
  await expectStock(phone, '20 pcs');
  await expectAverageCost(phone, 'Rp1.500');
});

test('the restock list is sent by WhatsApp and becomes a purchase', async ({
  shop,
}) => {
  const {context} = shop.owner;
  const supplierId = await saveSupplier(context, {
    name: 'Grosir Makmur',
    phone: '+6281234567890',
  });
  const productId = await createStockedProduct(context, {
    name: 'Mi Goreng',
    openingStock: 0,
    extraUnits: [CARTON_OF_40],
  });
  await recordPurchase(context, {
    supplierId,
    lines: [{productId, qty: 1000, unitCost: 112_000, extraUnit: CARTON_OF_40}],
  });
  await sellProducts(context, [[productId, 35_000]]);
  const phone = await shop.openOwnerPhone();

  await phone.openDrawerItem('Restock List');
  await expect(getGroup(phone, 'Grosir Makmur')).toContainText(
    'about Rp224.000',
  );
  await phone.tapButton('Order');
  const orderText =
    'Hello, Toko Uji would like to order:\n\n1. Mi Goreng: 2 dus\n\nThank you.';
  await expect
    .poll(() => phone.runControls(controls => controls.share.getLog()))
    .toEqual([
      {
        type: 'whatsapp',
        url: `https://wa.me/6281234567890?text=${encodeURIComponent(orderText)}`,
      },
    ]);

  await phone.tapButton('Record purchase');
  await phone.tapButton('Save purchase');
  await phone.expectText('2 dus × Rp112.000');
  await phone.goBack();
  await phone.expectText('Nothing to buy for now');
});
