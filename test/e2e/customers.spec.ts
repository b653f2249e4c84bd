import {addDays} from '../../src/domain/day';
import {addOpeningDebt, listOpenDebts} from '../../src/services/debt.service';
import {getToday} from '../../src/services/store-context';
import {TOTALS} from '../../src/storage/totals';
import {createCustomer, sellOnCredit} from '../support/sample-sales';
import {expect, test} from './support/fixtures';
import {waitForShare} from './support/receipts';
import {Till} from './support/till';

async function openCustomer(phone) {
  await phone.openDrawerItem('Customers');
  await phone.tapButton(/^Bu Sari/);
}

test(
  'chat opens WhatsApp on a number that is not a contact',
  {tag: '@acceptance'},
  async ({shop}) => {
    const phone = await shop.openCashierPhone();
    await phone.openDrawerItem('Customers');
    await phone.saveScreenshots('customers-empty');
    await phone.tapButton('Add customer');
    await phone.fillField('Name', 'Bu Sari');
    await phone.fillField('Mobile number', '0812-3456-7890');
    await phone.tapButton('Save');
    await phone.tapButton('Chat');

    expect(await waitForShare(phone)).toEqual({
      type: 'whatsapp',
      url: 'https://wa.me/6281234567890',
    });
    await phone.saveScreenshots('customer-new');
  },
);

test('chat opens the share sheet when there is no WhatsApp', async ({shop}) => {
  await createCustomer(shop.owner.context);
  const phone = await shop.openOwnerPhone();
  await phone.runControls(({share}) =>
    share.setConditions({isWhatsAppInstalled: false}),
  );
  await openCustomer(phone);
  await phone.tapButton('Chat');

  expect(await waitForShare(phone)).toEqual({
    type: 'text',
    text: '+6281234567890',
  });
});

test('an opening debt warns past the limit, is reminded of and is written off', async ({
  shop,
}) => {
  const {context} = shop.owner;
  await createCustomer(context);
  const phone = await shop.openOwnerPhone();
  await openCustomer(phone);
  await phone.tapButton('Edit customer');
  await phone.fillField('Credit limit', '100.000');
  await phone.saveScreenshots('customer-form');
  await phone.tapButton('Save');
  await phone.tapButton('Add opening debt');
  await phone.fillField('Amount', 'Rp150.000,-');
  await phone.expectText(
    'The debt becomes Rp150.000, past the limit of Rp100.000.',
  );
  await phone.saveScreenshots('opening-debt');
  await phone.getButton('Save').dblclick();
  await expect(phone.page.getByTestId('customer-debt')).toHaveText('Rp150.000');

  await phone.tapButton('Remind');
  const {url} = await waitForShare(phone);
  expect(new URL(url).searchParams.get('text')).toContain(
    'your balance at Toko Uji is Rp150.000',
  );

  await phone.tapButton('Write off debt');
  await phone.tapButton('Moved away');
  await phone.getButton('Write off').dblclick();
  await phone.expectText('No debt');
  await phone.waitUntilSent();
  await shop.owner.sync();
  const totals = await context.view.readTotals(TOTALS.dailySales);
  expect(totals.sumRows()).toMatchObject({
    revenue: 0,
    received: 0,
    writtenOff: 150_000,
  });
});

test('one repayment pays the oldest debts first, and its statement goes by WhatsApp', async ({
  shop,
}) => {
  const {context} = shop.owner;
  const customerId = await createCustomer(context, {creditLimit: 80_000});
  await createCustomer(context, {name: 'Pak Budi', phone: null});
  await addOpeningDebt(context, {
    customerId,
    amount: 50_000,
    dueDay: addDays(getToday(context), -3),
  });
  await sellOnCredit(context, customerId, 30_000, {
    dueDay: addDays(getToday(context), 7),
  });
  await sellOnCredit(context, customerId, 20_000);
  const phone = await shop.openOwnerPhone();
  await phone.openDrawerItem('Customers');
  await expect(phone.getButton(/^Bu Sari/)).toContainText('Overdue');
  await phone.saveScreenshots('customers');
  await phone.tapButton(/^Bu Sari/);
  await phone.saveScreenshots('customer');
  await phone.tapButton('Take payment');
  await new Till(phone).typeAmount('60000');
  await phone.expectText('Pays off 1 of 3 debts, oldest first');
  await phone.saveScreenshots('repayment');
  await phone.getButton('Save payment').dblclick({delay: 40});
  await phone.expectText('Payment saved');
  await phone.saveScreenshots('statement');
  await phone.tapButton('Send by WhatsApp');

  const {url} = await waitForShare(phone);
  expect(new URL(url).searchParams.get('text')).toContain(
    'Still owed: Rp40.000',
  );
  await phone.tapButton('Done');
  await phone.tapButton('Debt payments');
  await expect(phone.getButton(/Across 2 debts/)).toContainText('Rp60.000');
  await phone.saveScreenshots('customer-payments');
  await phone.waitUntilSent();
  await shop.owner.sync();
  expect(await listOpenDebts(context, customerId)).toMatchObject([
    {owed: 20_000, status: 'partial'},
    {owed: 20_000, status: 'unpaid'},
  ]);
});
