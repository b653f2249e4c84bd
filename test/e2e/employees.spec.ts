import {createEmail} from '../../dev/backend/test-accounts';
import {GRANTS} from '../../src/models/access.model';
import {getStockLevel} from '../../src/services/product.service';
import {createStockedProduct} from '../support/products';
import {sellProducts} from '../support/sell';
import {expect, test} from './support/fixtures';
import {openSale} from './support/receipts';
import {Till} from './support/till';

function getTab(phone, name) {
  return phone.page.getByRole('tab', {name, exact: true});
}

test(
  'a cashier has no Employees, Profit & Loss or void button',
  {tag: '@acceptance'},
  async ({shop}) => {
    const {context} = shop.owner;
    await sellProducts(context, [[await createStockedProduct(context), 1000]]);
    const phone = await shop.openCashierPhone({grants: [...GRANTS]});

    const drawer = await phone.openDrawer();
    await expect(drawer.getByRole('button', {name: 'Customers'})).toBeVisible();
    await expect(drawer.getByText(/Employees|Profit/)).toHaveCount(0);
    await phone.restart();

    await phone.openTab('Reports');
    await phone.expectText(/^Product sales$/i);
    await expect(phone.getText('Profit & Loss')).toHaveCount(0);

    await openSale(phone, 'A-0001');
    await phone.expectText('Gula Pasir');
    await expect(phone.getText('Void sale')).toHaveCount(0);
  },
);

test('an invited cashier lands in the store and follows changed grants', async ({
  shop,
}) => {
  const email = createEmail();
  const owner = await shop.openOwnerPhone();
  await owner.openDrawerItem('Employees');
  await owner.expectText('No employees yet');
  await owner.saveScreenshots('employees-empty');
  await owner.tapButton('Invite employee');
  await owner.fillField('Name', 'Dewi Anggraini Kusumawardhani');
  await owner.fillField('Email', email);
  await owner.saveScreenshots('employee-invite');
  await owner.tapButton('Send invitation');
  await owner.expectText(`Invitation sent to ${email}.`);
  await owner.expectText(/^Invited$/);
  await owner.saveScreenshots('employees');

  const cashier = await shop.openPhoneOf(email);
  await cashier.expectText('Toko Uji');
  await expect(getTab(cashier, 'Transactions')).toBeVisible();
  await expect(getTab(cashier, 'Reports')).toHaveCount(0);

  await owner.tapButton(/^Dewi/);
  await owner.saveScreenshots('employee-edit');
  await owner.page.getByRole('switch', {name: 'Transactions'}).click();
  await owner.page.getByRole('switch', {name: 'Sales reports'}).click();
  await owner.saveScreenshots('employee-grants');
  await owner.tapButton('Save');

  await expect(getTab(cashier, 'Reports')).toBeVisible();
  await expect(getTab(cashier, 'Transactions')).toHaveCount(0);
});

test('the owner accepts the offline sale of a deactivated cashier', async ({
  shop,
}) => {
  const productId = await createStockedProduct(shop.owner.context, {
    sellPrice: 1_250_000_000,
  });
  const cashier = await shop.openCashierPhone({displayName: 'Dewi'});
  const owner = await shop.openOwnerPhone();
  await cashier.setOnline(false);
  const till = await Till.open(cashier);
  await till.addProduct('Gula Pasir');
  await till.payExactCash();

  await owner.openDrawerItem('Employees');
  await owner.tapButton(/^Dewi/);
  await owner.tapButton('Deactivate');
  await owner.tapButton('Yes, deactivate');
  await owner.expectText(/^Deactivated$/);
  await cashier.setOnline(true);
  await cashier.expectText(/^Waiting$/);
  await cashier.saveScreenshots('handed-over');

  await owner.restart();
  await owner.expectText('1 record needs your approval');
  await owner.saveScreenshots('handover-notice');
  await owner.tapButton('1 record needs your approval');
  await owner.expectText('Sale B-0001');
  await owner.saveScreenshots('handovers');
  await owner.tapButton(/^Sale B-0001/);
  await owner.expectText(/1 pcs × Rp1.250.000.000/);
  await owner.saveScreenshots('handover-review');
  await shop.owner.sync();
  expect(getStockLevel(shop.owner.context, productId)).toBe(10_000);

  await owner.tapButton('Accept');
  await owner.expectText('Nothing to approve');
  await shop.owner.sync();
  expect(getStockLevel(shop.owner.context, productId)).toBe(9000);
  await owner.getSyncCapsule().click();
  await owner.expectText('Receipt 1 received');
  await expect(owner.page.getByTestId('device-B')).toContainText('Dewi');
  await owner.saveScreenshots('sync-phones');
  await cashier.tapButton('Check again');
  await cashier.expectText(/^Accepted$/);
});
