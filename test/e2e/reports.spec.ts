import {saveCustomer} from '../../src/services/customer.service';
import {createProduct} from '../../src/services/product.service';
import {updateSettings} from '../../src/services/settings.service';
import {createStockedProduct} from '../support/products';
import {sellProducts} from '../support/sell';
import {expect, test} from './support/fixtures';
import {getFigure, getReportRows, openReport} from './support/reports';
import {Till} from './support/till';

async function openPaymentFor100000(shop) {
  await createProduct(shop.owner.context, {
    name: 'Beras 5 kg',
    sellPrice: 100_000,
  });
  const phone = await shop.openOwnerPhone();
  const till = await Till.open(phone);
  await till.addProduct('Beras 5 kg');
  await phone.tapButton('Pay');
  return {phone, till};
}

test(
  '11% tax on 100,000 makes 111,000, and the tax report shows 11,000',
  {tag: '@acceptance'},
  async ({shop}) => {
    await updateSettings(shop.owner.context, {taxRate: 1100});
    const {phone, till} = await openPaymentFor100000(shop);
    await expect(phone.page.getByTestId('amount-due')).toHaveText('Rp111.000');
    await till.confirmPayment();
    await phone.tapButton('New sale');

    await openReport(phone, 'tax');

    await expect(getReportRows(phone)).toContainText([
      /\d{4}Rp11\.000Rp100\.000/,
    ]);
    await expect(getFigure(phone, 'tax')).toHaveText('Rp11.000');
  },
);

test(
  'a part payment is a receivable until the rest is paid',
  {tag: '@acceptance'},
  async ({shop}) => {
    await saveCustomer(shop.owner.context, {name: 'Bu Sari'});
    const {phone, till} = await openPaymentFor100000(shop);
    await till.typeAmount('40000');
    await phone.tapButton('Pay rest later');
    await phone.tapButton('Choose a customer');
    await phone.getText('Bu Sari').click();
    await phone.tapButton('Record debt');
    await phone.tapButton('New sale');

    await openReport(phone, 'receivables');
    await expect(getReportRows(phone)).toContainText([/^Bu Sari.*Rp60\.000/]);
    await phone.goBack();

    await openReport(phone, 'transactions');
    await getReportRows(phone)
      .getByText(/Partial/)
      .click();
    await phone.tapButton('Add payment');
    await phone.tapButton('Save payment');
    await phone.tapButton('Done');
    await phone.expectText(/^Paid$/);
    await phone.goBack();
    await expect(getReportRows(phone)).toContainText([/· Paid ·/]);
    await phone.goBack();

    await openReport(phone, 'receivables');
    await expect(getFigure(phone, 'owed')).toHaveText('Rp0');
  },
);

test("the CSV follows the screen's employee filter, and keeps a formula as text", async ({
  shop,
}) => {
  const productId = await createStockedProduct(shop.owner.context, {
    name: '=1+1',
  });
  await sellProducts(shop.owner.context, [[productId, 3000]]);
  await shop.owner.push();
  const cashier = await shop.addCashierPhone({displayName: 'Kasir Pagi'});
  await sellProducts(cashier.context, [[productId, 500]]);
  await cashier.push();
  const phone = await shop.openOwnerPhone();
  await openReport(phone, 'productSales');
  await phone.tapButton('Employee: All');
  await phone.page.getByRole('radio', {name: 'Kasir Pagi'}).click();
  await expect(getFigure(phone, 'revenue')).toHaveText('Rp1.250');

  await phone.tapButton('Share as CSV');

  await expect
    .poll(() =>
      phone.runControls(controls =>
        controls.share
          .getLog()
          .map(file => new TextDecoder().decode(file.bytes)),
      ),
    )
    .toEqual([
      expect.stringContaining(`\r\n"'=1+1",,,"pcs",0.5,1250,500,750\r\n`),
    ]);
});

test('a long report loads further pages as it scrolls', async ({shop}) => {
  const productId = await createStockedProduct(shop.owner.context);
  for (let index = 0; index < 70; index++) {
    await sellProducts(shop.owner.context, [[productId, 1000]]);
  }
  const phone = await shop.openOwnerPhone();
  await openReport(phone, 'cashBook');
  await phone.getText('A-0070').hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000);
    await expect(
      getReportRows(phone).filter({hasText: 'A-0001'}),
    ).toContainText('Rp2.500Rp2.500', {timeout: 500});
  }).toPass();
});
