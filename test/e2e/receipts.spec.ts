import {createProduct} from '../../src/services/product.service';
import {listSales} from '../../src/services/sale-list.service';
import {
  createCustomer,
  sellOnCredit,
  sellWithEveryFeature,
} from '../support/sample-sales';
import {expect, test} from './support/fixtures';
import {openSale, waitForShare} from './support/receipts';
import {Till} from './support/till';

function readPrinter(phone) {
  return phone.runControls(({printer}) => ({
    cutCount: printer.getCutCount(),
    drawerKickCount: printer.getDrawerKickCount(),
    paperText: printer.getPaperText(),
  }));
}

test('a 60-line receipt that is cut off once ends with one sale and one cut', async ({
  shop,
  consoleErrors,
}) => {
  consoleErrors.allowPattern(/Crash report/);
  const {context} = shop.owner;
  const codes = Array.from({length: 60}, (_, index) => `P${index + 1}`);
  for (const code of codes) {
    await createProduct(context, {
      name: `Barang ${code}`,
      barcode: code,
      sellPrice: 1500,
    });
  }
  const phone = await shop.openOwnerPhone();
  await phone.runControls(async ({pairPrinter, printer}) => {
    await pairPrinter({autoPrint: true, autoCut: true, drawerKick: true});
    printer.disconnectAfterBytes(1500);
  });
  const till = await Till.open(phone);
  await till.scanCodes(...codes);
  await till.expectTotal('Rp90.000');
  await phone.tapButton('Pay');
  await till.typeAmount('100000');
  await phone.getButton('Confirm').dblclick({delay: 40});

  await phone.expectText('Could not print');
  await expect(phone.page.getByTestId('checkout-figure')).toContainText(
    'Rp10.000',
  );
  await phone.saveScreenshots('receipt-failed');
  await phone.getButton('Try again').dblclick();
  await phone.expectText('Sent to the printer');
  await phone.saveScreenshots('receipt-new');

  expect(await readPrinter(phone)).toEqual({
    cutCount: 1,
    drawerKickCount: 1,
    paperText: expect.stringContaining('Barang P60'),
  });
  await phone.waitUntilSent();
  await shop.owner.sync();
  expect((await listSales(context)).rows).toHaveLength(1);

  // A scan on the receipt starts the next sale.
  await till.scanCodes('P1');
  await till.expectTotal('Rp1.500');
});

test('"Roti & Teh" arrives whole by WhatsApp, and by the share sheet without it', async ({
  shop,
}) => {
  const {context} = shop.owner;
  await sellOnCredit(context, await createCustomer(context), 12_000);
  const phone = await shop.openCashierPhone();
  await openSale(phone);
  await phone.tapButton('Receipt');

  await phone.getButton('Send by WhatsApp').dblclick();
  const url = new URL((await waitForShare(phone)).url);
  const text = url.searchParams.get('text');
  expect(url.origin + url.pathname).toBe('https://wa.me/6281234567890');
  expect(text).toMatch(/^Roti & Teh$.*Total debt.*Rp12.000.*UNPAID/ms);
  await expect(phone.getButton('Print')).toHaveCount(0);

  await phone.runControls(({share}) =>
    share.setConditions({isWhatsAppInstalled: false}),
  );
  await phone.tapButton('Send by WhatsApp');
  expect(await waitForShare(phone, 2)).toEqual({type: 'text', text});
  await phone.saveScreenshots('receipt-debt');
});

test('a reprint and a shared image show the same sale, and the drawer stays shut', async ({
  shop,
}) => {
  await sellWithEveryFeature(shop.owner.context);
  const phone = await shop.openOwnerPhone();
  await phone.runControls(({pairPrinter}) =>
    pairPrinter({
      paperWidth: 80,
      autoPrint: true,
      autoCut: true,
      drawerKick: true,
    }),
  );
  await openSale(phone);
  await phone.tapButton('Print or share receipt');
  await phone.saveScreenshots('receipt');

  await phone.getButton('Print').dblclick();
  await phone.expectText('Sent to the printer');
  await phone.tapButton('Share as image');

  const expectedText = expect.stringMatching(
    /2 dus.*Antar sore.*PPN 11%\s*Rp26.136.*Change\s*Rp26.400/s,
  );
  expect(await readPrinter(phone)).toEqual({
    cutCount: 1,
    drawerKickCount: 0,
    paperText: expectedText,
  });
  expect(await waitForShare(phone)).toMatchObject({
    type: 'image',
    text: expectedText,
  });
});
