import {findByBarcode} from '../../src/services/catalogue.service';
import {createProduct} from '../../src/services/product.service';
import {BARCODES, createTillProducts} from '../support/till-products';
import {expect, test} from './support/fixtures';
import {Till} from './support/till';

test.beforeEach(({shop}) => createTillProducts(shop.owner.context));

/** Scans into whichever element has the focus. */
async function scanIntoFocusedField(phone, code: string) {
  // A fixed clock keeps the keys in one burst on a slow machine.
  await phone.page.clock.setFixedTime(Date.now() + 1000);
  await phone.runControls(
    (controls, value) => controls.hardwareScanner.scanCode(value),
    code,
  );
}

test('two scans 20 ms apart give two lines', async ({shop}) => {
  const till = await Till.open(await shop.openOwnerPhone());

  await till.scanCodes(BARCODES.tea, BARCODES.noodleCarton);

  await till.openCart();
  await expect(till.getCartLine('Teh Botol')).toContainText('Rp10.000');
  await expect(till.getCartLine('Mi Goreng')).toContainText('Rp125.000/dus');
});

test('scans reach the cart after a tap, during a search and over the open cart', async ({
  shop,
}) => {
  const phone = await shop.openOwnerPhone();
  const till = await Till.open(phone);

  await till.addProduct('Teh Botol');
  await till.scanCodes(BARCODES.coffee);
  await till.expectTotal('Rp17.250');
  await phone.page
    .getByRole('searchbox', {name: 'Search products'})
    .fill('ber');
  await expect(till.getTile('Teh Botol')).toBeHidden();
  await scanIntoFocusedField(phone, BARCODES.tea);
  await till.expectTotal('Rp27.250');
  await till.openCart();
  await till.scanCodes(BARCODES.tea);

  await expect(phone.page.getByTestId('cart-total')).toContainText('Rp37.250');
});

test('a scan does not land in an amount field', async ({shop}) => {
  const phone = await shop.openOwnerPhone();
  await Till.open(phone);
  await phone.tapButton('Custom item');
  await phone.fillField('Unit price', '500');

  await scanIntoFocusedField(phone, '89910021');

  await expect(phone.getField('Unit price')).toHaveValue('500');
});

test('a scan on Payment neither changes the amount nor confirms', async ({
  shop,
}) => {
  const phone = await shop.openOwnerPhone();
  const till = await Till.open(phone);
  await till.addProduct('Teh Botol');
  await phone.tapButton('Pay');
  await till.typeAmount('20000');

  await till.scanCodes(BARCODES.coffee);

  await phone.expectText('Scan ignored');
  await expect(phone.page.getByTestId('tendered-amount')).toHaveText(
    'Rp20.000',
  );
  await phone.goBack();
  await till.expectTotal('Rp10.000');
});

test('a scan on the receipt starts the next sale, each time', async ({
  shop,
}) => {
  const till = await Till.open(await shop.openOwnerPhone());
  await till.addProduct('Kopi Susu');

  for (let saleIndex = 0; saleIndex < 2; saleIndex++) {
    await till.payExactCash();
    await till.scanCodes(BARCODES.tea);
    await till.expectTotal('Rp10.000');
  }
});

test('the cashier picks between products that share a code', async ({shop}) => {
  await createProduct(shop.owner.context, {
    name: 'Teh Dingin',
    sellPrice: 11_000,
    barcode: BARCODES.tea,
  });
  const phone = await shop.openOwnerPhone();
  const till = await Till.open(phone);

  await till.scanCodes(BARCODES.tea);
  await phone.expectText('Choose the product');
  await phone.saveScreenshots('scan-matches');
  await phone.tapButton(/^Teh Dingin/);

  await till.expectTotal('Rp11.000');
});

test('a cashier with the grant adds a product from an unknown code', async ({
  shop,
}) => {
  const phone = await shop.openCashierPhone({grants: ['quickAdd']});
  const till = await Till.open(phone);

  await till.scanCodes(BARCODES.unknown);
  await phone.expectText(`Unknown code ${BARCODES.unknown}`);
  await phone.saveScreenshots('scan-unknown');
  await phone.tapButton('Add product');
  await phone.fillField('Product name', 'Permen Jahe');
  await phone.fillField('Sell price', '1.500');
  await phone.tapButton('Save and sell');
  await till.expectTotal('Rp1.500');
  await till.scanCodes(BARCODES.unknown);

  await till.expectTotal('Rp3.000');
  await phone.waitUntilSent();
  await shop.owner.sync();
  expect(findByBarcode(shop.owner.context, BARCODES.unknown)).toMatchObject([
    {product: {name: 'Permen Jahe'}},
  ]);
});

test('the camera adds one unit for each scan, with feedback', async ({
  shop,
}) => {
  const phone = await shop.openOwnerPhone();
  const till = await Till.open(phone);
  await phone.tapButton('Scan with the camera');
  await expect
    .poll(() =>
      phone.runControls(controls => controls.camera.getState().isScanning),
    )
    .toBe(true);

  for (const code of [BARCODES.tea, BARCODES.tea]) {
    await phone.runControls(
      (controls, value) => controls.camera.showCode(value),
      code,
    );
  }

  await expect(till.getCartLine('Teh Botol')).toContainText('Rp20.000');
  await phone.saveScreenshots('scan-camera');
  expect(
    await phone.runControls(
      controls => controls.systemLog.getState().scanOutcomes,
    ),
  ).toEqual(['accepted', 'accepted']);
});

test('a denied camera offers the settings link and a typed code', async ({
  shop,
}) => {
  const phone = await shop.openOwnerPhone();
  const till = await Till.open(phone);
  await phone.runControls(controls =>
    controls.camera.setConditions({permission: 'blocked'}),
  );

  await phone.tapButton('Scan with the camera');
  await phone.tapButton('Open settings');
  await phone.fillField('Type the code', BARCODES.coffee);
  await phone.tapButton('Use this code');

  await expect(till.getCartLine('Kopi Susu')).toBeVisible();
  expect(
    await phone.runControls(
      controls => controls.systemLog.getState().openedSettings,
    ),
  ).toEqual(['app']);
});
