import {GRANTS} from '../../src/models/access.model';
import {createProduct} from '../../src/services/product.service';
import {listSales} from '../../src/services/sale-list.service';
import {updateSettings} from '../../src/services/settings.service';
import type {BrowserPhone} from './support/browser-phone';
import {expect, test} from './support/fixtures';
import {choosePin, enterPin, unlockPhone} from './support/pin';
import {Till} from './support/till';

const PINS = {sari: '2580', budi: '7391'};
const RICE = {
  name: 'Beras 25 kg',
  sellPrice: 420_000,
  cost: 371_953,
  trackStock: true,
  openingStock: 17_000,
};
const COST_PATTERN = /\b371953\b|Rp371\.953/;

async function sellRice(phone: BrowserPhone) {
  const till = await Till.open(phone);
  await till.addProduct(RICE.name);
  await till.payExactCash();
  await phone.tapButton('New sale');
  return till;
}

test('an offline handover sends each sale under its own cashier @shifts', async ({
  shop,
}) => {
  await createProduct(shop.owner.context, RICE);
  const sari = await shop.inviteCashier({displayName: 'Sari'});
  const budi = await shop.inviteCashier({displayName: 'Budi'});
  const phone = await shop.openPhoneOf(budi.email);
  await phone.openDrawerItem('Switch cashier');
  await choosePin(phone, PINS.budi);
  await phone.tapButton('Add a cashier');
  await phone.signIn(sari.email);
  await choosePin(phone, PINS.sari);
  await phone.waitUntilSent();

  await phone.setOnline(false);
  const till = await sellRice(phone);
  await till.addProduct(RICE.name);
  await till.addProduct(RICE.name);
  await phone.openDrawerItem('Switch cashier');
  await phone.expectText('Who is at the till?');
  await phone.saveScreenshots('lock');
  await unlockPhone(phone, /^Budi/, PINS.sari);
  await phone.expectText('Wrong PIN');
  await phone.saveScreenshots('lock-pin');
  await enterPin(phone, PINS.budi);

  await expect(till.getTile(RICE.name)).toContainText('16');
  await expect(phone.getButton(/^Cart · /)).toBeHidden();
  await sellRice(phone);

  await phone.restart();
  await expect(phone.page.getByText('1 not sent')).toHaveCount(2);
  await unlockPhone(phone, /^Sari/, PINS.sari);
  await till.expectTotal('Rp840.000');
  await phone.setOnline(true);

  await expect
    .poll(async () => {
      await shop.owner.pull();
      const {rows} = await listSales(shop.owner.context, {}, {});
      return rows.map(({root}) => [root.sequence, root.employeeId]);
    })
    .toEqual([
      [2, budi.userId],
      [1, sari.userId],
    ]);
});

test('a short drawer closes with a note, and the owner books it @shifts', async ({
  shop,
}) => {
  await createProduct(shop.owner.context, RICE);
  await updateSettings(shop.owner.context, {shiftsEnabled: true});
  const phone = await shop.openCashierPhone({displayName: 'Sari Wulandari'});
  await phone.expectText('No shift is open');
  await phone.saveScreenshots('shift-banner');
  await phone.setOnline(false);
  await phone.getText('Open shift').click();
  await phone.fillField('Opening float', '150.000');
  await phone.saveScreenshots('shift-open');
  await phone.tapButton('Start shift');
  await sellRice(phone);

  await phone.openDrawer();
  await phone.saveScreenshots('shift-badge');
  await phone.tapButton(/Float Rp150\.000/);
  await phone.tapButton('Cash out');
  await phone.fillField('Amount', '20.000');
  await phone.saveScreenshots('shift-cash-out');
  await phone.fillField('Reason', 'Es batu');
  await phone.tapButton('Save');
  await phone.expectText('-Rp20.000');
  await phone.saveScreenshots('shift');

  await phone.tapButton('Close shift');
  await phone.fillField('Number of Rp500', '16');
  await phone.fillField('Number of Rp20.000', '2');
  await phone.fillField('Number of Rp100.000', '5');
  await expect(phone.page.getByTestId('counted-total')).toContainText(
    'Rp548.000',
  );
  await expect(phone.page.locator('body')).not.toContainText('550.000');
  await phone.saveScreenshots('shift-count');
  await phone.tapButton('Finish counting');
  await phone.expectText('Close the shift with Rp548.000?');
  await phone.tapButton('Close shift');
  await expect(phone.page.getByTestId('shift-result')).toContainText(
    /The drawer is short\s*Rp2\.000/,
  );
  await phone.saveScreenshots('shift-result');
  await phone.tapButton('Add a note');
  await phone.fillField('Note', 'Salah kembalian');
  await phone.tapButton('Save');
  await phone.expectText('Edit the note');
  await phone.tapButton(/as text/);
  await expect
    .poll(() =>
      phone.runControls(controls => JSON.stringify(controls.share.getLog())),
    )
    .toMatch(/Rp550\.000.*Rp548\.000.*-Rp2\.000.*Salah kembalian/);
  await phone.getText('Returns (0)').scrollIntoViewIfNeeded();
  await phone.saveScreenshots('shift-paper');
  await phone.setOnline(true);
  await phone.waitUntilSent();

  const owner = await shop.openOwnerPhone();
  await owner.openDrawerItem('Shift');
  await owner.expectText('Short');
  await owner.saveScreenshots('shift-history');
  await owner.tapButton('Report');
  await owner.getText('By employee').click();
  await expect(owner.page.getByTestId('figure-shortage')).toContainText(
    '-Rp2.000',
  );
  await owner.saveScreenshots('shift-employees');
  await owner.getText('By shift').click();
  await expect(owner.page.getByTestId('figure-difference')).toContainText(
    '-Rp2.000',
  );
  await owner.saveScreenshots('shift-report');
  await owner.getText('Sari Wulandari').click();
  await owner.tapButton(/^Cash difference/);
  await owner.saveScreenshots('shift-booking');
  await owner.tapButton('Save');
  await expect(owner.getButton(/^Cash difference/)).toContainText('Booked');
  await owner.saveScreenshots('shift-booked');
  await expect(owner.page.getByTestId('cash-badge')).toContainText('Rp418.000');
});

test('a cashier who follows the owner on one phone can reach no cost @shifts', async ({
  shop,
}) => {
  await createProduct(shop.owner.context, RICE);
  const phone = await shop.openCashierPhone({
    displayName: 'Sari',
    grants: GRANTS,
  });
  const body = phone.page.locator('body');
  const dumpStorage = () =>
    phone.runControls(controls => controls.dumpStorage());
  await phone.openDrawerItem('Switch cashier');
  await choosePin(phone, PINS.sari);
  await phone.tapButton('Owner? Sign in by email');
  await phone.signIn(shop.ownerEmail);
  await sellRice(phone);
  await phone.openTab('Products');
  await phone.getText(RICE.name).click();
  await phone.expectText(COST_PATTERN);
  await phone.goBack();
  await phone.waitUntilSent();
  expect(await dumpStorage()).toMatch(COST_PATTERN);

  await phone.setOnline(false);
  await phone.openDrawerItem('Switch cashier');
  await phone.expectText(/^An owner signs out before a cashier takes over/);
  await phone.saveScreenshots('lock-owner');
  await phone.tapButton('Sign out');
  await phone.expectText('Who is at the till?');
  await expect(body).not.toContainText(shop.ownerEmail);
  await unlockPhone(phone, /^Sari/, PINS.sari);

  for (const tabName of ['Reports', 'Dashboard', 'Transactions', 'Products']) {
    await phone.openTab(tabName);
  }
  await phone.getText(RICE.name).click();
  await expect(phone.page.getByTestId('current-stock')).toContainText('16');
  // Every visited tab and the drawer are still in the document.
  await expect(body).not.toContainText(COST_PATTERN);
  await expect(body).not.toContainText(/cost|profit|margin|purchases/i);
  expect(await dumpStorage()).not.toMatch(COST_PATTERN);
});
