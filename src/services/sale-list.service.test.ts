import {replayRecords} from '../../test/replay/plain-replay';
import {describeSale} from '../../test/replay/plain-sales';
import {createRandomHistory} from '../../test/replay/random-history';
import {createLocalPhone, createLocalShop} from '../../test/support/local-shop';
import {
  createCustomer,
  sellForAmount,
  sellOnCredit,
} from '../../test/support/sample-sales';
import {addDays, getDayStart, toBusinessDay} from '../domain/day';
import {comparePositions} from '../domain/position';
import {formatReceiptNumber} from '../domain/receipt-number';
import {findSalesByNumber, listSales} from './sale-list.service';
import {voidSale} from './void.service';

const STATUSES = [
  'paid',
  'partial',
  'unpaid',
  'void',
  'owing',
  'refundDue',
  'overRefunded',
];
const STATUS_AMOUNTS = {
  owing: 'owed',
  refundDue: 'refundDue',
  overRefunded: 'overRefunded',
};

function filterPlainSales(
  sales,
  {range, status, employeeId, customerId, methodId},
) {
  const includesOpeningDebts =
    customerId || status === 'refundDue' || status === 'overRefunded';
  const hasStatus = description =>
    description.status === status || description[STATUS_AMOUNTS[status]] > 0;
  return sales
    .filter(sale => !status || hasStatus(describeSale(sale)))
    .filter(sale => !methodId || sale.methodIds.has(methodId))
    .map(sale => sale.record)
    .filter(record => record.kind === 'sale' || includesOpeningDebts)
    .filter(
      record => !range || (record.day >= range.from && record.day <= range.to),
    )
    .filter(record => !employeeId || record.employeeId === employeeId)
    .filter(record => !customerId || record.customerId === customerId)
    .sort((a, b) => comparePositions(b, a))
    .map(record => record.id);
}

async function readAllIds(context, filter, limit = 7) {
  const ids = [];
  let cursor = null;
  do {
    const page = await listSales(context, filter, {cursor, limit});
    ids.push(...page.rows.map(sale => sale.root.id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

describe.each([1, 2, 3])('random history %i', seed => {
  let history;
  let sales;
  let singleFilters;

  beforeAll(async () => {
    history = await createRandomHistory(seed, 250);
    sales = Object.values(replayRecords(history.records).sales);
    const listValues = getValues =>
      [...new Set(sales.flatMap(getValues))].filter(Boolean);
    const days = listValues(sale => sale.record.day).sort();
    singleFilters = {
      status: STATUSES,
      employeeId: ['owner', 'cashier'],
      customerId: listValues(sale => sale.record.customerId),
      methodId: listValues(sale => [...sale.methodIds]),
      range: [
        {from: days[1], to: days.at(-4)},
        {from: days[3], to: days[3]},
      ],
    };
  });

  async function expectPlainResult(filter) {
    expect({filter, ids: await readAllIds(history.cashier, filter)}).toEqual({
      filter,
      ids: filterPlainSales(sales, filter),
    });
  }

  test('the unfiltered list equals the plain replay', () =>
    expectPlainResult({}));

  test('each filter equals a plain filter', async () => {
    for (const [name, values] of Object.entries(singleFilters)) {
      for (const value of values) {
        await expectPlainResult({[name]: value});
      }
    }
  });

  test('combined filters equal a plain filter', async () => {
    const {random} = history;
    for (let index = 0; index < 100; index++) {
      const entries = Object.entries(singleFilters)
        .filter(() => random.nextBoolean(0.5))
        .map(([name, values]) => [name, random.pickItem(values)]);
      await expectPlainResult(Object.fromEntries(entries));
    }
  });

  test('every sale is found by its receipt number', async () => {
    for (const {record} of sales.filter(sale => sale.record.kind === 'sale')) {
      const results = await findSalesByNumber(
        history.owner,
        formatReceiptNumber(record),
      );
      expect(results.map(sale => sale.root.id)).toEqual([record.id]);
    }
  });

  test('a number without a device code finds that sale of every phone', async () => {
    const results = await findSalesByNumber(history.owner, ' 2 ');
    expect(results.map(sale => formatReceiptNumber(sale.root)).sort()).toEqual([
      'A-0002',
      'B-0002',
      'C-0002',
    ]);
  });
});

test.each(['A-0002', 'Z-0001', '0', 'Bu Sari', ''])(
  'the search for "%s" finds nothing',
  async text => {
    const context = await createLocalShop();
    await sellForAmount(context, 1000);
    expect(await findSalesByNumber(context, text)).toEqual([]);
  },
);

test("a cashier without the grant lists only one customer's sales", async () => {
  const context = await createLocalShop({role: 'cashier'});
  await expect(listSales(context)).rejects.toMatchObject({
    code: 'permissionDenied',
  });
  await expect(
    listSales(context, {customerId: 'customer1'}),
  ).resolves.toMatchObject({rows: []});
});

/** Counts the keys that each filter reads, in a store whose rare sales are its oldest. */
async function countFirstPageReads(saleCount) {
  const phone = await createLocalPhone();
  const context = await phone.openStore();
  const customerId = await createCustomer(context);
  await sellOnCredit(context, customerId, 1000);
  await voidSale(
    context,
    await sellForAmount(context, 1000, {
      tenders: [{methodId: 'qris', amount: 1000}],
    }),
    'Mistake',
  );
  const template = await sellForAmount(context, 1000);
  await context.view.ingest({
    records: Array.from({length: saleCount}, (_, index) => {
      const at = template.at + (index + 1) * 600_000;
      return {
        ...template,
        id: `copy${index}`,
        at,
        day: toBusinessDay(at, 420),
        employeeId: 'cashier',
        deviceCode: 'B',
        sequence: index + 1,
      };
    }),
  });
  await context.view.flush();
  const filters = [
    {},
    ...STATUSES.map(status => ({status})),
    {customerId},
    {employeeId: 'owner'},
    {methodId: 'qris'},
    {methodId: 'cash', employeeId: 'owner'},
    {methodId: 'qris', employeeId: 'cashier'},
    {status: 'void', employeeId: 'cashier'},
    {range: {from: template.day, to: template.day}},
  ];
  const keyCounts = [];
  for (const filter of filters) {
    phone.storage.resetStats();
    await listSales(context, filter);
    keyCounts.push(phone.storage.getStats().keysRead);
  }
  return keyCounts;
}

test.each([300, 4000])(
  'no first page reads more than 5 keys at %i sales',
  async saleCount => {
    expect(
      Math.max(...(await countFirstPageReads(saleCount))),
    ).toBeLessThanOrEqual(5);
  },
);

describe('sales of several phones in one millisecond', () => {
  let context;
  let sales;

  beforeAll(async () => {
    const sale = await sellForAmount(await createLocalShop(), 1000);
    sales = Array.from({length: 20}, (_, index) => ({
      ...sale,
      id: `sale${String(99 - index)}`,
      at: sale.at - Math.floor(index / 5),
      employeeId: index % 5 === 0 ? 'owner' : 'cashier',
      sequence: index + 1,
    }));
    context = await createLocalShop();
    await context.view.ingest({records: sales});
  });

  test.each([1, 2, 7])(
    'are listed once each by employee, %i to a page',
    async limit => {
      expect(await readAllIds(context, {employeeId: 'cashier'}, limit)).toEqual(
        sales
          .filter(sale => sale.employeeId === 'cashier')
          .map(sale => sale.id),
      );
    },
  );

  test('are told apart by receipt number', async () => {
    const matches = await findSalesByNumber(
      context,
      formatReceiptNumber(sales[2]),
    );
    expect(matches.map(({root}) => root.id)).toEqual([sales[2].id]);
  });

  test('stay listed when one of them is retracted', async () => {
    await context.view.ingest({retractions: [sales[1]]});
    expect(await readAllIds(context, {methodId: 'cash'})).toEqual(
      sales.filter(sale => sale !== sales[1]).map(sale => sale.id),
    );
  });
});

test.each([{employeeId: 'owner'}, {methodId: 'cash'}])(
  'a sale at midnight does not hide the previous day from the filter %j',
  async filter => {
    const context = await createLocalShop();
    const sale = await sellForAmount(context, 1000);
    const nextDay = addDays(sale.day, 1);
    await context.view.ingest({
      records: [
        {
          ...sale,
          id: 'midnight',
          at: getDayStart(nextDay, 420),
          day: nextDay,
          sequence: 2,
        },
      ],
    });
    const range = {from: sale.day, to: sale.day};
    expect(await readAllIds(context, {...filter, range})).toEqual([sale.id]);
  },
);
