import {createLocalShop} from '../../test/support/local-shop';
import {
  listCashEntries,
  readUsedCategories,
  sumCashEntries,
} from './cash-entry-list.service';
import {
  cancelCashEntry,
  recordCapitalEntry,
  recordCashEntry,
} from './cash-entry.service';
import {bookShiftAmount} from './shifts/shift-booking.service';
import {closeShift, openShift} from './shifts/shift.service';

function recordExpense(context, category, amount, day?) {
  return recordCashEntry(context, {
    type: 'expense',
    cashBookId: 'cash',
    category,
    amount,
    day,
  });
}

test('a cancelled entry stays in the list and leaves the totals', async () => {
  const context = await createLocalShop();
  await recordExpense(context, 'Listrik', 100);

  await cancelCashEntry(
    context,
    await recordExpense(context, 'Sewa', 900),
    'Entered twice',
  );

  expect((await listCashEntries(context)).rows).toMatchObject([
    {category: 'Sewa', isCancelled: true},
    {category: 'Listrik', isCancelled: false},
  ]);
  expect(await sumCashEntries(context, {})).toEqual({income: 0, expense: 100});
});

test.each([
  [{type: 'capital_out'}, [300]],
  [{category: 'Listrik'}, [100]],
  [{range: {from: '2027-01-02', to: '2027-01-02'}}, [200]],
  [{employeeId: 'cashier'}, []],
])('the filter %j lists the amounts %j', async (filter, expected) => {
  const context = await createLocalShop();
  await recordExpense(context, 'Listrik', 100);
  await recordExpense(context, 'Sewa', 200, '2027-01-02');
  await recordCapitalEntry(context, {
    type: 'capital_out',
    cashBookId: 'cash',
    amount: 300,
  });

  const {rows} = await listCashEntries(context, filter);

  expect(rows.map(row => row.amount)).toEqual(expected);
});

test('the next page starts where the first one ends', async () => {
  const context = await createLocalShop();
  for (const amount of [1, 2, 3]) {
    await recordExpense(context, 'Listrik', amount);
  }

  const {nextCursor: cursor} = await listCashEntries(context, {}, {limit: 2});

  expect(await listCashEntries(context, {}, {cursor, limit: 2})).toMatchObject({
    rows: [{amount: 1}],
    nextCursor: null,
  });
});

test('used categories are suggested for their own type, largest first', async () => {
  const context = await createLocalShop();
  await recordExpense(context, 'Listrik', 100);
  await recordExpense(context, 'Sewa', 900);

  expect(await readUsedCategories(context)).toEqual({
    income: [],
    expense: ['Sewa', 'Listrik'],
  });
});

test("a shift's booked shortage is listed among the entries, and links to its shift", async () => {
  const context = await createLocalShop({settings: {shiftsEnabled: true}});
  await recordExpense(context, 'Listrik', 100, '2027-01-02');
  const shift = await openShift(context, {openingFloat: 3000});
  await closeShift(context, shift, {denominations: [{value: 1000, count: 1}]});
  await bookShiftAmount(context, shift, {
    sourceId: shift.id,
    cashBookId: 'cash',
    category: 'Selisih',
  });

  const {rows} = await listCashEntries(context);

  expect(rows).toMatchObject([
    {type: 'expense', amount: 2000, source: {...shift, group: 'shifts'}},
    {category: 'Listrik'},
  ]);
});
