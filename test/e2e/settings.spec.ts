import {listPaymentMethods} from '../../src/services/payment-method.service';
import {createStockedProduct} from '../support/products';
import {expect, test} from './support/fixtures';
import {Till} from './support/till';

function getSwitch(phone, name) {
  return phone.page.getByRole('switch', {name, exact: true});
}

async function selectOption(phone, rowName, optionName) {
  await phone.tapButton(rowName);
  await phone.page.getByRole('radio', {name: optionName}).click();
}

test('pairs a printer and prints a test page', async ({
  shop,
  consoleErrors,
}) => {
  consoleErrors.allowPattern(/Crash report/);
  const phone = await shop.openOwnerPhone();
  await phone.openDrawerItem('Settings');
  await phone.saveScreenshots('settings');
  await selectOption(phone, /^Paper width/, '80 mm');
  await getSwitch(phone, 'Auto-cut').click();

  await phone.runControls(({printer}) =>
    printer.setConditions({bluetoothState: 'blocked'}),
  );
  await phone.tapButton(/^Printer/);
  await phone.expectText(/Bluetooth is not allowed/);
  await phone.saveScreenshots('printer-denied');

  await phone.runControls(({printer}) =>
    printer.setConditions({bluetoothState: 'ready', hasPaper: false}),
  );
  await selectOption(phone, 'Search again', 'Thermal-58');
  await phone.tapButton('Test print');
  await phone.expectText(/out of paper/);

  await phone.runControls(({printer}) =>
    printer.setConditions({hasPaper: true}),
  );
  await phone.tapButton('Test print');
  await phone.expectText(/Test page sent/);
  await phone.saveScreenshots('printer-paired');
  expect(
    await phone.runControls(({printer}) => printer.getPaperText()),
  ).toContain('|< 80 mm');
  expect(await phone.runControls(({printer}) => printer.getCutCount())).toBe(1);

  await phone.restart();
  await phone.openDrawerItem('Settings');
  await phone.expectText('Thermal-58');
  await phone.getText(/^Lacinota version/).scrollIntoViewIfNeeded();
  await phone.saveScreenshots('settings-end');
});

test('the till offers exactly the active payment methods', async ({shop}) => {
  await createStockedProduct(shop.owner.context);
  const phone = await shop.openOwnerPhone();
  await phone.openDrawerItem('Settings');
  await phone.tapButton(/^Payment methods/);
  for (const name of ['Transfer', 'QRIS']) {
    await getSwitch(phone, name).click();
    await expect(getSwitch(phone, name)).not.toBeChecked();
  }
  await getSwitch(phone, 'Cash').click();
  await phone.expectText('At least one payment method must stay on.');
  await phone.saveScreenshots('payment-methods');

  await phone.tapButton('Add method');
  await phone.fillField('Name', 'GoPay');
  await selectOption(phone, /^Cash book/, 'Cash');
  await phone.saveScreenshots('payment-method-form');
  await phone.tapButton('Save');
  await expect(getSwitch(phone, 'GoPay')).toBeChecked();
  await phone.waitUntilSent();
  await shop.owner.sync();
  expect(listPaymentMethods(shop.owner.context).at(-1)).toMatchObject({
    name: 'GoPay',
    cashBookId: 'cash',
  });

  await phone.restart();
  const till = await Till.open(phone);
  await till.addProduct('Gula Pasir');
  await phone.tapButton('Pay');
  await expect(phone.page.getByRole('radio', {name: 'GoPay'})).toBeVisible();
  await expect(
    phone.page.getByRole('radio', {name: /Transfer|QRIS/}),
  ).toHaveCount(0);
});

test('the language and theme survive a restart', async ({shop}) => {
  const phone = await shop.openCashierPhone();
  await phone.openDrawerItem('Settings');
  await selectOption(phone, /^Theme/, 'Dark');
  await selectOption(phone, /^Language/, 'Indonesia');
  await phone.expectText('Gelap');

  await phone.restart();
  await phone.tapButton('Buka menu');
  await phone.tapButton('Pengaturan');

  await expect(phone.getText(/^Tema$/)).toHaveCSS(
    'color',
    'rgb(241, 245, 249)',
  );
});
