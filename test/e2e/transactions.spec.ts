import {addPayment} from '../../src/services/payment.service';
import {createProduct, getStockLevel} from '../../src/services/product.service';
import {returnGoods} from '../../src/services/return.service';
import {getSale} from '../../src/services/sale.service';
import {voidSale} from '../../src/services/void.service';
import {
  createCustomer,
  sellForAmount,
  sellOnCredit,
  sellWithEveryFeature,
} from '../support/sample-sales';
import {sellProducts} from '../support/sell';
import {expect, test} from './support/fixtures';
import {openSale, scanBarcode} from './support/receipts';
import {Till} from './support/till';

function getSaleRows(phone) {
  return phone.page.getByRole('button', {name: /^[A-Z]-\d{4}/});
}

async function chooseFilter(phone, filterName, optionName) {
  await phone.tapButton(new RegExp(`^${filterName}: `));
  await phone.page
    .getByRole('dialog')
    .getByRole('radio', {name: optionName, exact: true})
    .click();
}

async function readSyncedSale(shop, phone, sale) {
  await phone.waitUntilSent();
  await shop.owner.sync();
  return getSale(shop.owner.context, sale);
}

test('filters and searches the transactions', async ({shop}) => {
  const {context} = shop.owner;
  const customerId = await createCustomer(context);
  const {lines} = await sellForAmount(context, 15_000);
  await sellOnCredit(context, customerId, 100_000, {
    tenders: [{methodId: 'qris', amount: 40_000}],
  });
  await voidSale(
    context,
    await sellForAmount(context, 1_250_000_000),
    'Salah input',
  );
  await shop.owner.push();
  const cashier = await shop.addCashierPhone({displayName: 'Dewi'});
  await sellProducts(cashier.context, [[lines[0].productId, 2000]]);
  await cashier.push();
  const phone = await shop.openOwnerPhone();
  await phone.openTab('Transactions');
  await expect(getSaleRows(phone)).toHaveCount(4);
  await phone.saveScreenshots('transactions');

  await chooseFilter(phone, 'Status', 'Void');
  await expect(getSaleRows(phone)).toHaveText([/A-0003/]);
  await chooseFilter(phone, 'Status', 'All');
  await chooseFilter(phone, 'Employee', 'Dewi');
  await expect(getSaleRows(phone)).toHaveText([/B-0001/]);
  await chooseFilter(phone, 'Employee', 'All');
  await phone.tapButton('Customer: All');
  await phone.tapButton(/^Bu Sari/);
  await expect(getSaleRows(phone)).toHaveText([/A-0002/]);
  await phone.page.getByRole('radio', {name: 'Last month'}).click();
  await phone.tapButton('Clear filters');
  await expect(getSaleRows(phone)).toHaveCount(4);

  await phone.page.getByPlaceholder('Receipt number or customer').fill('a2');
  await expect(getSaleRows(phone)).toHaveText([/A-0002/]);
  await phone.page.getByPlaceholder('Receipt number or customer').fill('sari');
  await phone.tapButton(/^Bu Sari/);
  await expect(phone.getButton('Customer: Bu Sari')).toBeVisible();
});

test('shows a cashier who gave each discount, and no void', async ({shop}) => {
  await sellWithEveryFeature(shop.owner.context);
  const {userName} = shop.owner.context;
  const phone = await shop.openCashierPhone();
  await openSale(phone);

  await phone.expectText(`Rp5.000 discount by ${userName}`);
  await phone.expectText(`Price changed from Rp125.000 by ${userName}`);
  await phone.expectText(`Rp2.500 sale discount by ${userName}`);
  await expect(
    phone.getButton(/^(Void|Return items|Change method)/),
  ).toHaveCount(0);
  await phone.saveScreenshots('sale-detail');
});

test('adds a payment offline: a scan confirms nothing and a double tap records once', async ({
  shop,
}) => {
  const {context} = shop.owner;
  const sale = await sellOnCredit(
    context,
    await createCustomer(context),
    100_000,
  );
  const phone = await shop.openCashierPhone();
  await openSale(phone);
  await phone.setOnline(false);
  await phone.getButton('Add payment').dblclick({delay: 40});
  await new Till(phone).typeAmount('40000');
  await expect(phone.page.getByTestId('hardware-scanner-input')).toBeFocused();
  await scanBarcode(phone);
  await expect(phone.page.getByTestId('tendered-amount')).toHaveText(
    'Rp40.000',
  );
  await phone.saveScreenshots('add-payment');

  await phone.getButton('Save payment').dblclick({delay: 40});
  await phone.expectText('Payment saved');
  await phone.tapButton('Done');
  await expect(phone.page.getByTestId('balance-due')).toContainText('Rp60.000');
  await phone.saveScreenshots('sale-partial');
  await phone.goBack();
  await expect(getSaleRows(phone)).toContainText(['Not sent yet']);

  await phone.setOnline(true);
  await expect(getSaleRows(phone)).not.toContainText('Not sent yet');
  expect((await readSyncedSale(shop, phone, sale)).paid).toBe(40_000);
});

test('voids with a reason: a scan confirms nothing and a double tap records once', async ({
  shop,
}) => {
  const sale = await sellForAmount(shop.owner.context, 25_000);
  const phone = await shop.openOwnerPhone();
  await openSale(phone);
  await phone.tapButton(/^Void sale/);
  await phone.tapButton('Yes, void');
  await phone.expectText('Fill this in.');
  await scanBarcode(phone);
  await scanBarcode(phone);
  await phone.fillField('Reason', '');
  await phone.saveScreenshots('void');
  await phone.tapButton('Recorded twice');

  await phone.getButton('Yes, void').dblclick();
  await phone.expectText('A-0001 voided.');
  const {records} = await readSyncedSale(shop, phone, sale);
  expect(records.filter(({kind}) => kind === 'void')).toMatchObject([
    {reason: 'Recorded twice'},
  ]);
  await phone.saveScreenshots('sale-void');
  await phone.goBack();
  await expect(getSaleRows(phone)).toContainText(['Void']);
});

test('returns lines offline, into stock and as damaged', async ({shop}) => {
  const {context} = shop.owner;
  const eggsId = await createProduct(context, {
    name: 'Telur',
    unit: 'kg',
    sellPrice: 28_000,
    trackStock: true,
  });
  const soapId = await createProduct(context, {
    name: 'Sabun',
    sellPrice: 4000,
    trackStock: true,
  });
  const sale = await sellProducts(context, [
    [eggsId, 1000],
    [soapId, 3000],
  ]);
  const phone = await shop.openCashierPhone({
    grants: ['transactions', 'returns'],
  });
  await openSale(phone);
  await phone.setOnline(false);
  await phone.tapButton(/^Return items/);
  await phone.tapButton(/^Edit quantity of Telur/);
  await phone.fillField('Quantity', '1,5');
  await phone.tapButton('Apply');
  await phone.expectText('This is more than is left to return.');
  await phone.fillField('Quantity', '0,25');
  await phone.tapButton('Apply');
  await phone.page.getByRole('checkbox', {name: /^Damaged/}).click();
  await phone.tapButton('Increase Sabun');
  await phone.saveScreenshots('return');
  await phone.tapButton('Continue');
  await phone.saveScreenshots('return-confirm');
  await phone.tapButton('Wrong item');
  await phone.getButton('Save return').dblclick();
  await phone.expectText('Return saved. Hand back Rp11.000.');
  await phone.saveScreenshots('sale-returned');

  await phone.setOnline(true);
  expect((await readSyncedSale(shop, phone, sale)).refunded).toBe(11_000);
  expect([
    getStockLevel(context, eggsId),
    getStockLevel(context, soapId),
  ]).toEqual([-1000, -2000]);
});

test('corrects the method of a payment without a void', async ({shop}) => {
  const sale = await sellForAmount(shop.owner.context, 25_000);
  const phone = await shop.openOwnerPhone();
  await openSale(phone);
  await phone.tapButton('Change method');
  await phone.page.getByRole('radio', {name: 'QRIS'}).click();
  await phone.saveScreenshots('correction');
  await phone.getButton('Save').dblclick();
  await phone.expectText('Payment method corrected.');

  expect(await readSyncedSale(shop, phone, sale)).toMatchObject({
    status: 'paid',
    payments: [{methodType: 'qris', amount: 25_000}],
    records: [{kind: 'sale'}, {kind: 'paymentCorrection'}],
  });
});

test('leads the owner to a refund due and to an over-refund', async ({
  shop,
}) => {
  const {context} = shop.owner;
  const overpaidSale = await sellOnCredit(
    context,
    await createCustomer(context),
    60_000,
  );
  const returnedSale = await sellForAmount(context, 9000);
  await shop.owner.push();
  const secondPhone = await shop.addOwnerPhone();
  for (const offlineContext of [context, secondPhone.context]) {
    await addPayment(offlineContext, overpaidSale, {
      methodId: 'cash',
      amount: 60_000,
    });
    await returnGoods(offlineContext, returnedSale, {
      lines: [{lineIndex: 0, qty: 1000, damaged: false}],
      reason: 'Tidak jadi',
      refundMethodId: 'cash',
    });
  }
  await shop.syncAll();
  const phone = await shop.openOwnerPhone();
  await phone.openTab('Transactions');
  await phone.saveScreenshots('refund-alerts');

  await phone.tapButton(/^Over-refunded/);
  await expect(getSaleRows(phone)).toHaveText([/A-0002/]);
  await getSaleRows(phone).click();
  await phone.expectText('Over-refunded by Rp9.000');
  await phone.goBack();
  await chooseFilter(phone, 'Status', 'Refund due');
  await phone.tapButton(/^A-0001/);
  await phone.saveScreenshots('refund-due');
  await phone.tapButton('Settle refund');
  await phone.getButton('Record refund').dblclick();
  await phone.expectText('Refund recorded.');

  expect(await readSyncedSale(shop, phone, overpaidSale)).toMatchObject({
    refunded: 60_000,
    refundDue: 0,
    overRefunded: 0,
  });
});
