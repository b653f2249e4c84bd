import fc from 'fast-check';
import {resolveDayRange} from '../../src/domain/date-selection';
import {addDays, listDays} from '../../src/domain/day';
import {DASHBOARD_PERIODS} from '../../src/domain/period-comparison';
import {getBookBalance} from '../../src/services/cash-book.service';
import {
  listCashEntries,
  sumCashEntries,
} from '../../src/services/cash-entry-list.service';
import {readDashboard} from '../../src/services/dashboard.service';
import {REPORTS} from '../../src/services/reports/report-catalogue';
import {getToday} from '../../src/services/store-context';
import {scale, sum} from '../replay/plain-arithmetic';
import {
  dropZeroRows,
  replayRecords,
  sumFacts,
  sumFactsBy,
} from '../replay/plain-replay';
import {describeSale} from '../replay/plain-sales';
import {createRandomHistory} from '../replay/random-history';
import {readReport, sumColumn} from './read-report';

const SEEDS = Array.from(
  {length: Number(process.env.REPLAY_SEED_COUNT ?? 6)},
  (_, index) => index + 1,
);
const ACTION_COUNT = 160;
const QUERY_COUNT = 12;
const STOCK_FLOWS = [
  'stockSold',
  'stockPurchased',
  'stockAdjusted',
  'stockTransferred',
];

function matchesQuery({day, employeeId}, query) {
  return (
    (!query.range || (day >= query.range.from && day <= query.range.to)) &&
    (!query.employeeId || employeeId === query.employeeId)
  );
}

const sumFact = (facts, name) => sumFacts(facts, [name])[name];
const listIds = items => items.map(({id}) => id).sort();

describe.each(SEEDS)('random history %i', seed => {
  let history;
  let replay;

  beforeAll(async () => {
    history = await createRandomHistory(seed, ACTION_COUNT);
    replay = replayRecords(history.records);
  });

  afterAll(() => {
    history = undefined;
  });

  function createQueryArbitrary(filters = []) {
    const days = history.records.map(record => record.day).sort();
    const day = fc.constantFrom(
      ...listDays({from: addDays(days[0], -2), to: addDays(days.at(-1), 2)}),
    );
    const pickOptional = values =>
      fc.option(fc.constantFrom(...values), {nil: undefined, freq: 2});
    const filterValues = {
      methodId: Object.keys(replay.entities.paymentMethod),
      cashBookId: Object.keys(replay.entities.cashBook),
    };
    return fc.record({
      range: fc.option(
        fc
          .tuple(day, day)
          .map(ends => [...ends].sort())
          .map(([from, to]) => ({from, to})),
        {nil: undefined},
      ),
      employeeId: pickOptional(['owner', 'cashier']),
      ...Object.fromEntries(
        filters.map(filter => [filter, pickOptional(filterValues[filter])]),
      ),
    });
  }

  /** Runs `check` on random queries and page sizes, with the replay's facts in the range and by the employee. */
  function assertReport(reportId, check) {
    return fc.assert(
      fc.asyncProperty(
        createQueryArbitrary(REPORTS[reportId].filters),
        fc.integer({min: 2, max: 30}),
        async (query, limit) => {
          const report = await readReport(
            history.owner,
            reportId,
            query,
            limit,
          );
          await check(
            report,
            replay.facts.filter(fact => matchesQuery(fact, query)),
            query,
          );
        },
      ),
      {seed, numRuns: QUERY_COUNT},
    );
  }

  test.each(Object.keys(REPORTS))(
    'the rows of %s are distinct and add up to its totals',
    reportId =>
      assertReport(reportId, ({rows, totals}) => {
        expect(new Set(listIds(rows)).size).toBe(rows.length);
        expect(
          Object.fromEntries(
            Object.keys(totals).map(id => [id, sumColumn(rows, id)]),
          ),
        ).toEqual(totals);
      }),
  );

  test('transactions equal the replay', () =>
    assertReport('transactions', ({rows, figures, totals}, facts, query) => {
      const hasMethod = sale =>
        !query.methodId || sale.methodIds.has(query.methodId);
      const saleFacts = facts.filter(
        ({saleId}) => saleId && hasMethod(replay.sales[saleId]),
      );
      const sales = Object.values(replay.sales).filter(
        sale =>
          sale.record.kind === 'sale' &&
          matchesQuery(sale.record, query) &&
          hasMethod(sale),
      );
      const saleRows = rows.filter(row => row.status !== 'Return');

      expect({...totals, ...figures}).toMatchObject(
        sumFacts(saleFacts, ['saleCount', 'revenue', 'tax']),
      );
      expect(listIds(saleRows)).toEqual(
        listIds(sales.map(sale => sale.record)),
      );
      expect(sumColumn(saleRows, 'owed')).toBe(
        sum(sales.map(sale => describeSale(sale).owed)),
      );
    }));

  test('payments equal the replay', () =>
    assertReport('payments', ({rows, figures}, facts, {methodId}) => {
      const payments = facts.filter(
        fact => fact.received && (!methodId || fact.methodId === methodId),
      );

      expect(figures.received).toBe(sumFact(payments, 'received'));
      expect(rows.map(row => row.amount).reverse()).toEqual(
        payments.map(fact => fact.received),
      );
    }));

  test('product sales equal the replay and add up to revenue', () =>
    assertReport('productSales', ({rows}, facts) => {
      const revenues = rows.map(row => row.revenue);
      const amountsByProduct = rows.map(
        ({link, sold, revenue, costOfGoods}) => [
          link?.productId ?? '',
          {itemQty: sold, revenue, costOfGoods},
        ],
      );

      expect(Object.fromEntries(amountsByProduct)).toEqual(
        sumFactsBy(facts, 'productId', ['itemQty', 'revenue', 'costOfGoods']),
      );
      expect(sum(revenues)).toBe(sumFact(facts, 'revenue'));
      expect(revenues).toEqual([...revenues].sort((a, b) => b - a));
    }));

  test('stock equals the replay', () =>
    assertReport('stock', ({rows}, facts, {range}) => {
      const sumStock = (productId, includesDay) =>
        sum(
          Object.values(
            sumFacts(
              replay.facts.filter(
                fact => fact.productId === productId && includesDay(fact.day),
              ),
              STOCK_FLOWS,
            ),
          ),
        );
      const flowsByProduct = rows.map(row => [
        row.id,
        {
          stockSold: row.sold,
          stockPurchased: row.purchased,
          stockAdjusted: row.adjusted,
          stockTransferred: row.transferred,
        },
      ]);

      expect(dropZeroRows(flowsByProduct)).toEqual(
        sumFactsBy(facts, 'productId', STOCK_FLOWS),
      );
      for (const {id, openingStock, closingStock, stockValue = 0} of rows) {
        expect(openingStock).toBe(
          sumStock(id, day => range && day < range.from),
        );
        expect(closingStock).toBe(
          sumStock(id, day => !range || day <= range.to),
        );
        expect(stockValue).toBe(
          scale(
            Math.max(0, closingStock),
            replay.products[id]?.cost ?? 0,
            1000,
          ),
        );
      }
    }));

  test('purchases equal the replay', () =>
    assertReport('purchases', ({totals, figures}, _facts, query) => {
      const listEvents = (purchase, kind) =>
        history.records.filter(
          record => record.kind === kind && record.target.id === purchase.id,
        );
      const purchases = history.records.filter(
        record =>
          record.kind === 'purchase' &&
          matchesQuery(record, query) &&
          listEvents(record, 'purchaseCancellation').length === 0,
      );
      const payments = purchases.flatMap(purchase => [
        purchase,
        ...listEvents(purchase, 'supplierPayment'),
      ]);

      expect(figures.purchaseCount).toBe(purchases.length);
      expect(totals.total).toBe(sumColumn(purchases, 'total'));
      expect(totals.paid).toBe(
        sum(payments.map(({payment}) => payment?.amount ?? 0)),
      );
    }));

  test('the cash book equals the replay', () =>
    assertReport('cashBook', ({rows}, facts, {methodId, cashBookId}) => {
      const movements = facts.filter(
        fact =>
          fact.cash &&
          (!methodId || fact.methodId === methodId) &&
          (!cashBookId || fact.cashBookId === cashBookId),
      );

      expect(rows.map(row => row.amount).reverse()).toEqual(
        movements.map(fact => fact.cash),
      );
    }));

  test('the balances of the cash book run from the replayed opening balance', () =>
    fc.assert(
      fc.asyncProperty(
        createQueryArbitrary(['cashBookId']),
        async ({range, cashBookId}) => {
          const {rows, figures} = await readReport(
            history.owner,
            'cashBook',
            {range, cashBookId},
            7,
          );
          const bookIds = cashBookId
            ? [cashBookId]
            : Object.keys(replay.entities.cashBook);
          const earlierFacts = replay.facts.filter(
            fact =>
              bookIds.includes(fact.cashBookId) &&
              range &&
              fact.day < range.from,
          );
          let balance =
            sum(
              bookIds.map(
                id => replay.entities.openingBalance?.[id]?.amount ?? 0,
              ),
            ) + sumFact(earlierFacts, 'cash');

          expect(figures.openingBalance).toBe(balance);
          for (const row of rows.reverse()) {
            balance += row.amount;
            expect(row.balance).toBe(balance);
          }
          expect(figures.closingBalance).toBe(balance);
        },
      ),
      {seed, numRuns: QUERY_COUNT},
    ));

  test.each(['cash', 'bank'])(
    'the opening balance plus the entries of %s equals its balance',
    async cashBookId => {
      const {rows} = await readReport(history.owner, 'cashBook', {cashBookId});
      const openingBalance =
        replay.entities.openingBalance?.[cashBookId]?.amount ?? 0;

      expect(openingBalance + sumColumn(rows, 'amount')).toBe(
        getBookBalance(history.owner, cashBookId),
      );
    },
  );

  test.each([
    ['income', 'otherIncome'],
    ['expenses', 'expenses'],
  ])('%s equals the replay and its line in profit and loss', (reportId, name) =>
    assertReport(reportId, async ({figures}, facts, query) => {
      const statement = await readReport(history.owner, 'profitAndLoss', query);
      const line = statement.rows.find(row => row.id === name);

      expect(figures.total).toBe(sumFact(facts, name));
      expect(Math.abs(line.amount)).toBe(Math.abs(figures.total));
    }),
  );

  test('the pages of the entry list add up to its totals', () =>
    fc.assert(
      fc.asyncProperty(createQueryArbitrary(), async query => {
        const sums = {income: 0, expense: 0};
        let cursor = null;
        do {
          const page = await listCashEntries(history.owner, query, {
            cursor,
            limit: 2,
          });
          for (const {type, amount} of page.rows.filter(
            row => row.type in sums && !row.isCancelled,
          )) {
            sums[type] += amount;
          }
          cursor = page.nextCursor;
        } while (cursor);

        expect(sums).toEqual(await sumCashEntries(history.owner, query));
      }),
      {seed, numRuns: QUERY_COUNT},
    ));

  test('profit and loss equals the replay', () =>
    assertReport('profitAndLoss', ({rows, notes}, facts) => {
      const expected = sumFacts(facts, [
        'revenue',
        'costOfGoods',
        'otherIncome',
        'expenses',
        'stockLoss',
        'uncostedLineCount',
      ]);
      const grossProfit = expected.revenue - expected.costOfGoods;
      const profit = grossProfit + expected.otherIncome - expected.expenses;

      expect(
        Object.fromEntries(rows.map(row => [row.id, row.amount])),
      ).toMatchObject({
        revenue: expected.revenue,
        grossProfit,
        profit,
        profitAfterLoss: profit - expected.stockLoss,
      });
      expect(parseInt(notes[0] ?? '0', 10)).toBe(expected.uncostedLineCount);
    }));

  test('tax per day equals the replay', () =>
    assertReport('tax', ({rows}, facts) => {
      const amountsByDay = rows.map(row => [
        row.day,
        {tax: row.tax, revenue: row.taxableRevenue + row.untaxedRevenue},
      ]);

      expect(dropZeroRows(amountsByDay)).toEqual(
        sumFactsBy(facts, 'day', ['tax', 'revenue']),
      );
    }));

  test('receivables equal the replay', () =>
    assertReport('receivables', ({rows}, _facts, query) => {
      const names = ['owed', 'ageTo30', 'ageTo60', 'ageTo90', 'ageOver90'];
      const debts = Object.values(replay.sales)
        .filter(sale => matchesQuery(sale.record, query))
        .map(sale => {
          const {owed} = describeSale(sale);
          const age =
            (Date.parse(getToday(history.owner)) -
              Date.parse(sale.record.day)) /
            86_400_000;
          const maxAge = [30, 60, 90].find(limit => age <= limit);
          return {
            id: sale.record.customerId,
            owed,
            [maxAge ? `ageTo${maxAge}` : 'ageOver90']: owed,
          };
        });

      expect(sumFactsBy(rows, 'id', names)).toEqual(
        sumFactsBy(debts, 'id', names),
      );
    }));

  test.each(DASHBOARD_PERIODS)(
    'each dashboard figure for %s equals its report',
    async period => {
      const {owner} = history;
      const range = resolveDayRange(period, getToday(owner));
      const dashboard = await readDashboard(owner, period);
      const {revenue, saleCount} = (
        await readReport(owner, 'transactions', {range})
      ).figures;
      const products = await readReport(owner, 'productSales', {range});
      const topRows = products.rows
        .filter(row => row.link && row.revenue > 0)
        .slice(0, 5);

      expect(dashboard.periods[period].current).toEqual({
        revenue,
        saleCount,
        itemQty: products.figures.itemQty,
      });
      expect(dashboard.topProducts.map(({product}) => product.id)).toEqual(
        topRows.map(row => row.link.productId),
      );
      expect(dashboard.unpaidTotal).toBe(
        (await readReport(owner, 'receivables')).figures.owed,
      );
      expect(dashboard.cashTotal).toBe(
        (await readReport(owner, 'cashBook', {range})).figures.closingBalance,
      );
    },
  );

  test('rebuilding the totals changes no report', async () => {
    const {secondOwner} = history;
    const readReports = () =>
      Promise.all(
        Object.keys(REPORTS).map(reportId => readReport(secondOwner, reportId)),
      );
    const expected = await readReports();

    await secondOwner.view.database.rebuild();

    expect(await readReports()).toEqual(expected);
  });
});
