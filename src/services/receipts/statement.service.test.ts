import {createLocalShop} from '../../../test/support/local-shop';
import {createCustomer, sellOnCredit} from '../../../test/support/sample-sales';
import {formatShareText} from '../../domain/share-text';
import {addOpeningDebt, repayDebts} from '../debt.service';
import {createReminderText, createStatement} from './statement.service';

async function createDebtor() {
  const context = await createLocalShop({settings: {name: 'Roti & Teh'}});
  const customerId = await createCustomer(context);
  await addOpeningDebt(context, {
    customerId,
    amount: 50_000,
    dueDay: '2027-01-20',
  });
  await sellOnCredit(context, customerId, 30_000, {dueDay: '2027-01-11'});
  return {context, customerId};
}

test('a statement lists what is left of each debt, oldest first', async () => {
  const {context, customerId} = await createDebtor();
  await repayDebts(context, customerId, {methodId: 'cash', amount: 10_000});
  expect(
    formatShareText(await createStatement(context, customerId, 'en')),
  ).toContain(
    [
      'Opening debt: Rp40.000',
      'Date: 4 Jan 2027',
      'Due date: 20 Jan 2027',
      'Paid: Rp10.000 of Rp50.000',
      '-'.repeat(24),
      'A-0001: Rp30.000',
      'Date: 4 Jan 2027',
      'Due date: 11 Jan 2027',
      '-'.repeat(24),
      'Still owed: Rp70.000',
    ].join('\n'),
  );
});

test("a repayment's receipt shows the previous debt, the cash and the change", async () => {
  const {context, customerId} = await createDebtor();
  const {change} = await repayDebts(context, customerId, {
    methodId: 'cash',
    amount: 100_000,
  });
  const payment = {methodName: 'Cash', isCash: true, tendered: 100_000, change};
  expect(
    formatShareText(await createStatement(context, customerId, 'en', payment)),
  ).toMatch(
    /Previous debt: Rp80.000\nPayment \(Cash\): Rp100.000\nChange: Rp20.000\n-+\nStill owed: Rp0\n-+\nPAID/,
  );
});

test('a reminder names the store, the whole debt and the earliest due day', async () => {
  const {context, customerId} = await createDebtor();
  await context.view.flush();
  expect(createReminderText(context, customerId, 'id')).toMatch(
    /Bu Sari.*Roti & Teh.*Rp80.000.*11 Jan 2027/s,
  );
});
