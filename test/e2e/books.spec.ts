import {saveCashBook} from '../../src/services/cash-book.service';
import {listCashEntries} from '../../src/services/cash-entry-list.service';
import {expect, test} from './support/fixtures';

test.beforeEach(async ({shop}) => {
  await saveCashBook(shop.owner.context, {openingBalance: 100_000}, 'cash');
  await saveCashBook(shop.owner.context, {openingBalance: 400_000}, 'bank');
});

async function saveExpenseWithPhoto(phone) {
  await phone.fillField('Amount', '25.000');
  await phone.tapButton('Electricity and water');
  await phone.tapButton('Add a photo');
  await phone.tapButton('Take a photo');
  await expect(phone.getButton('Photo 1')).toBeVisible();
  await phone.saveScreenshots('entry-form');
  await phone.tapButton('Save');
}

async function expectPhotoToOpen(phone) {
  await phone.tapButton('Photo 1');
  const image = phone.page.getByRole('dialog').locator('img');
  await expect
    .poll(() => image.evaluate(element => element.naturalWidth))
    .toBeGreaterThan(0);
  await phone.tapButton('Close');
}

test(
  'an expense lowers its book and the total, and its photo opens on two phones',
  {tag: '@acceptance'},
  async ({shop}) => {
    const phone = await shop.openOwnerPhone();
    await phone.openDrawerItem('Cash Books');
    await expect(phone.page.getByTestId('total-balance')).toHaveText(
      'Rp500.000',
    );
    await phone.tapButton('Expense');

    await saveExpenseWithPhoto(phone);

    await expect(phone.page.getByTestId('book-cash')).toContainText('Rp75.000');
    await expect(phone.page.getByTestId('total-balance')).toHaveText(
      'Rp475.000',
    );
    await phone.page.getByTestId('book-cash').click();
    await phone.page.getByTestId('ledger-row').click();
    await expectPhotoToOpen(phone);
    await phone.saveScreenshots('entry-detail');

    await phone.waitUntilSent();
    const secondPhone = await shop.openOwnerPhone();
    await secondPhone.openDrawerItem('Income & Expenses');
    await secondPhone.page.getByTestId('cash-entry-row').click();
    await expectPhotoToOpen(secondPhone);
  },
);

test('a transfer made offline moves both books and not the total', async ({
  shop,
}) => {
  const phone = await shop.openOwnerPhone();
  await phone.openDrawerItem('Cash Books');
  await phone.tapButton('Transfer');
  await phone.setOnline(false);
  await phone.fillField('Amount', '60000');
  await phone.saveScreenshots('transfer');

  await phone.getButton('Save').dblclick();

  await expect(phone.page.getByTestId(/^book-/)).toContainText([
    'Rp40.000',
    'Rp460.000',
  ]);
  await expect(phone.page.getByTestId('total-balance')).toHaveText('Rp500.000');
});

test("a cashier's expense and its cancellation reach the owner", async ({
  shop,
}) => {
  const phone = await shop.openCashierPhone({grants: ['cashEntries']});
  await phone.openDrawerItem('Income & Expenses');
  await phone.tapButton('Add an expense');
  await saveExpenseWithPhoto(phone);

  await phone.page.getByTestId('cash-entry-row').click();
  await phone.tapButton('Cancel this entry');
  await phone.tapButton('Wrong amount');
  await phone.tapButton('Cancel entry');

  await phone.expectText(/^Cancelled by Cashier/);
  await phone.waitUntilSent();
  await shop.owner.sync();
  expect((await listCashEntries(shop.owner.context)).rows).toMatchObject([
    {amount: 25_000, photoCount: 1, isCancelled: true},
  ]);
});
