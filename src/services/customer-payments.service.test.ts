import {createLocalShop} from '../../test/support/local-shop';
import {createCustomer, sellOnCredit} from '../../test/support/sample-sales';
import {listCustomerPayments} from './customer-payments.service';
import {addOpeningDebt, repayDebts} from './debt.service';
import {addPayment} from './payment.service';

test('lists later payments, but not what was paid at the till', async () => {
  const context = await createLocalShop();
  const customerId = await createCustomer(context);
  const sale = await sellOnCredit(context, customerId, 9000, {
    tenders: [{methodId: 'cash', amount: 1000}],
  });
  await addPayment(context, sale, {methodId: 'cash', amount: 2000});
  await addPayment(context, sale, {methodId: 'qris', amount: 3000});
  expect((await listCustomerPayments(context, customerId)).rows).toMatchObject([
    {amount: 3000, methodName: 'QRIS'},
    {amount: 2000, methodName: 'Cash'},
  ]);
});

test('a repayment spread over more debts than a page holds is one row', async () => {
  const context = await createLocalShop();
  const customerId = await createCustomer(context);
  for (let index = 0; index < 5; index++) {
    await addOpeningDebt(context, {customerId, amount: 1000});
  }
  await repayDebts(context, customerId, {methodId: 'cash', amount: 4500});
  expect(
    await listCustomerPayments(context, customerId, {limit: 2}),
  ).toMatchObject({rows: [{amount: 4500, saleCount: 5}], nextCursor: null});
});
