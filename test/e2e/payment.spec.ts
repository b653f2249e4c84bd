import {
  getCustomerDebt,
  saveCustomer,
} from '../../src/services/customer.service';
import {updateSettings} from '../../src/services/settings.service';
import {TABLES} from '../../src/storage/tables';
import {createTillProducts, QRIS_PAYLOAD} from '../support/till-products';
import {expect, test} from './support/fixtures';
import {Till} from './support/till';

test.beforeEach(({shop}) => createTillProducts(shop.owner.context));

async function openPayment(shop, productName = 'Teh Botol') {
  const phone = await shop.openOwnerPhone();
  const till = await Till.open(phone);
  await till.addProduct(productName);
  await phone.tapButton('Pay');
  return {phone, till};
}

/** Returns what sales have paid into each cash book, as a second phone sees it. */
async function readSalesCash(shop, phone) {
  await phone.waitUntilSent();
  await shop.owner.sync();
  return Object.fromEntries(shop.owner.context.view.getTable(TABLES.salesCash));
}

test('three taps sell one item for exact cash, once even with a double tap', async ({
  shop,
}) => {
  const {phone, till} = await openPayment(shop);
  await phone.saveScreenshots('payment');

  await phone.getButton('Confirm').dblclick();

  await till.expectReceipt();
  expect(await readSalesCash(shop, phone)).toEqual({cash: 10_000});
});

test('an implausible cash amount asks first', async ({shop}) => {
  const {phone, till} = await openPayment(shop);

  await till.typeAmount('500000');
  await phone.tapButton('Confirm');
  await phone.expectText('Did you receive Rp500.000?');
  await phone.tapButton('Edit amount');
  await phone.tapButton('Delete one digit');

  await expect(phone.page.getByTestId('tender-balance')).toContainText(
    'Rp40.000',
  );
  await phone.saveScreenshots('payment-change');
  await till.confirmPayment();
});

test('a payment is split between a transfer and cash', async ({shop}) => {
  const {phone, till} = await openPayment(shop);

  await till.selectOption('Transfer');
  await till.typeAmount('4000');
  await phone.saveScreenshots('payment-short');
  await phone.tapButton('Add a method');
  await expect(phone.page.getByTestId('amount-due')).toHaveText('Rp6.000');
  await phone.tapButton('Rp10.000');
  await phone.saveScreenshots('payment-split');
  await till.confirmPayment();

  expect(await readSalesCash(shop, phone)).toEqual({bank: 4000, cash: 6000});
});

test('rounding changes only what is due in cash', async ({shop}) => {
  await updateSettings(shop.owner.context, {cashRounding: 500});
  const {phone, till} = await openPayment(shop, 'Kopi Susu');

  await till.selectOption('Transfer');
  await expect(phone.page.getByTestId('amount-due')).toHaveText('Rp7.250');
  await till.selectOption('Cash');
  await phone.expectText('Rounding -Rp250');
  await till.confirmPayment();

  expect(await readSalesCash(shop, phone)).toEqual({cash: 7000});
});

test('a part payment over the credit limit warns, and records the rest with a due date', async ({
  shop,
}) => {
  const customerId = await saveCustomer(shop.owner.context, {
    name: 'Bu Sari',
    creditLimit: 5000,
  });
  const {phone, till} = await openPayment(shop);

  await till.typeAmount('4000');
  await phone.tapButton('Pay rest later');
  await phone.tapButton('Choose a customer');
  await phone.getText('Bu Sari').click();
  await phone.expectText('Rp1.000 over their limit of Rp5.000');
  await till.selectOption('7 days');
  await phone.saveScreenshots('pay-later');
  const dueDayText = await phone
    .getButton(/^Due date: /)
    .getByText(/\d{4}/)
    .innerText();
  await phone.tapButton('Record anyway');

  await till.expectReceipt();
  await phone.expectText(dueDayText);
  expect(await readSalesCash(shop, phone)).toEqual({cash: 4000});
  expect(getCustomerDebt(shop.owner.context, customerId)).toBe(6000);
});

test('the QRIS code that the owner scanned is shown with the merchant and the amount', async ({
  shop,
}) => {
  const phone = await shop.openOwnerPhone();
  await phone.openDrawerItem('Settings');
  await phone.tapButton(/^QRIS code/);
  await phone.tapButton('Scan the shop’s QRIS');
  await expect
    .poll(() =>
      phone.runControls(controls => controls.camera.getState().isScanning),
    )
    .toBe(true);
  await phone.runControls(
    (controls, code) => controls.camera.showCode(code),
    QRIS_PAYLOAD,
  );
  await phone.expectText('TOKO CONTOH');
  await phone.saveScreenshots('qris-settings');
  await phone.restart();
  const till = await Till.open(phone);
  await till.addProduct('Teh Botol');
  await phone.tapButton('Pay');

  await till.selectOption('QRIS');

  await expect(phone.page.getByTestId('qris-card')).toHaveText(
    /TOKO CONTOH.*Rp10\.000/,
  );
  await phone.saveScreenshots('payment-qris');
  await till.confirmPayment();
  expect(await readSalesCash(shop, phone)).toEqual({bank: 10_000});
});

test('a full disk keeps the cart, and a retry sells once', async ({
  shop,
  consoleErrors,
}) => {
  consoleErrors.allowPattern(/Crash report/);
  const {phone, till} = await openPayment(shop);

  await phone.runControls(controls => controls.storage.setDiskFull(true));
  await phone.tapButton('Confirm');
  await phone.expectText('Could not save');
  await phone.saveScreenshots('payment-failed');
  await phone.goBack();
  await till.expectTotal('Rp10.000');
  await phone.runControls(controls => controls.storage.setDiskFull(false));
  await till.payExactCash();

  expect(await readSalesCash(shop, phone)).toEqual({cash: 10_000});
});
