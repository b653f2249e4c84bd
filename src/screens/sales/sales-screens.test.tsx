import {fireEvent, screen} from '@testing-library/react-native';
import {pressText} from '../../../test/native/press-text';
import {
  createTestShop,
  openScreen,
  renderScreen,
} from '../../../test/native/render-app';
import {
  createCustomer,
  sellForAmount,
  sellOnCredit,
  sellWithEveryFeature,
} from '../../../test/support/sample-sales';
import {addPayment} from '../../services/payment.service';
import {getSale} from '../../services/sale.service';

test('an empty list leads to the till', async () => {
  const {owner} = await createTestShop();
  await renderScreen(owner, 'Transactions');

  expect(await screen.findByText('Start selling')).toBeOnTheScreen();
});

test('the list marks an unsent sale', async () => {
  const {owner} = await createTestShop();
  await sellForAmount(owner.context, 9000);
  await renderScreen(owner, 'Transactions');

  expect(await screen.findByText('Not sent yet')).toBeOnTheScreen();
});

test('a link to the mounted tab applies its filter', async () => {
  const {owner} = await createTestShop();
  await sellForAmount(owner.context, 9000);
  await renderScreen(owner, 'Transactions');
  await screen.findByText('A-0001');

  await openScreen('Transactions', {status: 'owing'});

  expect(await screen.findByText('No transactions match')).toBeOnTheScreen();
});

test("a cashier's detail has no owner's action", async () => {
  const shop = await createTestShop();
  const {context} = shop.owner;
  const sale = await sellWithEveryFeature(context, {
    customerId: await createCustomer(context),
    tenders: [{methodId: 'cash', amount: 1000}],
  });
  await shop.owner.push();
  await renderScreen(await shop.addCashierPhone(), 'SaleDetail', {sale});

  await screen.findByText('Add payment');
  expect(
    screen.queryByText(/Void|Write off|Change method|Return items/),
  ).toBeNull();
});

test('Enter in the reason field does not void', async () => {
  const {owner} = await createTestShop();
  const sale = await sellForAmount(owner.context, 9000);
  await renderScreen(owner, 'SaleDetail', {sale});
  await pressText('Void sale');

  fireEvent.changeText(screen.getByLabelText('Reason'), '8991234567890');
  fireEvent(screen.getByLabelText('Reason'), 'submitEditing', {
    nativeEvent: {text: '8991234567890'},
  });
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Salah input');
  await pressText('Yes, void');

  await screen.findByText('A-0001 voided.');
  expect((await getSale(owner.context, sale)).voidRecord.reason).toBe(
    'Salah input',
  );
});

test('a payment of the balance marks the sale paid', async () => {
  const {owner} = await createTestShop();
  const sale = await sellOnCredit(
    owner.context,
    await createCustomer(owner.context),
    9000,
  );
  await renderScreen(owner, 'SaleDetail', {sale});

  await pressText('Add payment');
  await pressText('Save payment');

  expect(await screen.findByText('PAID')).toBeOnTheScreen();
});

test('a return lowers the debt before any money goes back', async () => {
  const {owner} = await createTestShop();
  const sale = await sellOnCredit(
    owner.context,
    await createCustomer(owner.context),
    9000,
    {tenders: [{methodId: 'cash', amount: 2000}]},
  );
  await renderScreen(owner, 'SaleDetail', {sale});
  await pressText('Return items');
  await pressText('Select all');
  await pressText('Continue');

  expect(screen.getByTestId('return-summary')).toHaveTextContent(
    /Taken off the debtRp7.000/,
  );
  await pressText('Wrong item');
  await pressText('Save return');
  expect(
    await screen.findByText('Return saved. Hand back Rp2.000.'),
  ).toBeOnTheScreen();
});

test('a corrected payment says who corrected it', async () => {
  const {owner} = await createTestShop();
  await renderScreen(owner, 'SaleDetail', {
    sale: await sellForAmount(owner.context, 9000),
  });

  await pressText('Change method');
  await pressText('Save');

  expect(await screen.findByText(/^Method corrected by/)).toBeOnTheScreen();
});

test('the owner settles a refund that is due', async () => {
  const shop = await createTestShop();
  const {context} = shop.owner;
  const sale = await sellOnCredit(context, await createCustomer(context), 9000);
  await shop.owner.push();
  for (const phone of [await shop.addCashierPhone(), shop.owner]) {
    await addPayment(phone.context, sale, {methodId: 'cash', amount: 9000});
  }
  await shop.syncAll();
  await renderScreen(shop.owner, 'SaleDetail', {sale});

  await pressText('Settle refund');
  await pressText('Record refund');

  await screen.findByText('Refund recorded.');
  expect(await getSale(context, sale)).toMatchObject({
    refunded: 9000,
    refundDue: 0,
  });
});
