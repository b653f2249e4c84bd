import {createRandomHistory} from '../../test/replay/random-history';
import {createLocalPhone, createLocalShop} from '../../test/support/local-shop';
import {createCustomer} from '../../test/support/sample-sales';
import {DAY_MS} from '../domain/day';
import {sumBy} from '../utils/collections';
import {
  getDebtStanding,
  listCustomers,
  searchCustomers,
} from './customer-list.service';
import {
  archiveCustomer,
  getCustomer,
  getCustomerDebt,
} from './customer.service';
import {
  addOpeningDebt,
  listOpenDebts,
  repayDebts,
  writeOffCustomerDebts,
} from './debt.service';

function listNames(context, query) {
  return listCustomers(context, query).map(customer => customer.name);
}

test.each([
  'sari',
  'SARI bu',
  '08123',
  '0812-3456',
  '+62 812-3456-7890',
  '6281234567890',
  '7890',
  'mawar',
])('finds a customer by "%s"', async text => {
  const context = await createLocalShop();
  await createCustomer(context, {note: 'Gang Mawar'});
  await createCustomer(context, {name: 'Pak Budi', phone: '+6285700001111'});
  expect(listNames(context, {text})).toEqual(['Bu Sari']);
});

test('lists debtors by largest debt', async () => {
  const context = await createLocalShop();
  await createCustomer(context, {name: 'Ani'});
  await addOpeningDebt(context, {
    customerId: await createCustomer(context, {name: 'Budi'}),
    amount: 1000,
  });
  await addOpeningDebt(context, {
    customerId: await createCustomer(context, {name: 'Citra'}),
    amount: 2000,
  });
  expect(listNames(context, {filter: 'owing'})).toEqual(['Citra', 'Budi']);
});

test('a debt is overdue from the day after its due day until it is paid', async () => {
  const phone = await createLocalPhone();
  const context = await phone.openStore();
  const customerId = await createCustomer(context);
  await addOpeningDebt(context, {
    customerId,
    amount: 1000,
    dueDay: '2027-01-04',
  });
  await addOpeningDebt(context, {
    customerId,
    amount: 1000,
    dueDay: '2027-02-01',
  });
  expect(listNames(context, {filter: 'overdue'})).toEqual([]);
  phone.clock.time += DAY_MS;
  expect(listNames(context, {filter: 'overdue'})).toEqual(['Bu Sari']);
  await repayDebts(context, customerId, {methodId: 'cash', amount: 1000});
  expect(listNames(context, {filter: 'overdue'})).toEqual([]);
});

test.each([
  [null, false],
  [1000, false],
  [999, true],
  [0, true],
])(
  'with creditLimit=%s, a debt of 1000 has isOverLimit=%s',
  async (creditLimit, expected) => {
    const context = await createLocalShop();
    const customerId = await createCustomer(context, {creditLimit});
    await addOpeningDebt(context, {customerId, amount: 1000});
    expect(
      getDebtStanding(context, getCustomer(context, customerId)).isOverLimit,
    ).toBe(expected);
  },
);

test('a debtor can be archived only after their debts are written off', async () => {
  const context = await createLocalShop();
  const customerId = await createCustomer(context);
  await addOpeningDebt(context, {customerId, amount: 1000});
  await addOpeningDebt(context, {customerId, amount: 2000});
  await expect(archiveCustomer(context, customerId)).rejects.toMatchObject({
    code: 'customerHasDebt',
  });
  await writeOffCustomerDebts(context, customerId, 'Moved away');
  await archiveCustomer(context, customerId);
  expect([
    listNames(context, {}),
    listNames(context, {filter: 'archived'}),
  ]).toEqual([[], ['Bu Sari']]);
});

test("each customer's open debts add up to their balance in a random history", async () => {
  const {owner} = await createRandomHistory(7, 200);
  const customers = searchCustomers(owner, '');
  const sums = await Promise.all(
    customers.map(async ({id}) =>
      sumBy(await listOpenDebts(owner, id), debt => debt.owed),
    ),
  );
  expect(sums).toEqual(customers.map(({id}) => getCustomerDebt(owner, id)));
  expect(Math.max(...sums)).toBeGreaterThan(0);
});
