import {createRandomHistory} from '../../test/replay/random-history';
import {createLocalPhone} from '../../test/support/local-shop';
import {sellProducts} from '../../test/support/sell';
import {resolveDayRange} from '../domain/date-selection';
import {addDays, DAY_MS, listDays} from '../domain/day';
import {DASHBOARD_PERIODS, getPreviousRange} from '../domain/period-comparison';
import {TOTALS} from '../storage/totals';
import {readDashboard} from './dashboard.service';
import {createProduct} from './product.service';

describe.each([1, 2])('on each day of random history %i', seed => {
  let context;
  let days;

  beforeAll(async () => {
    context = (await createRandomHistory(seed, 200)).owner;
    const {from, to} = context.view.getPostedDays();
    days = listDays({from, to: addDays(to, 35)});
  });

  async function readExpectedFigures(range) {
    const totals = await context.view.readTotals(TOTALS.dailySales, {range});
    const {revenue, itemQty, saleCount} = totals.sumRows();
    return {revenue, itemQty, saleCount};
  }

  test.each(DASHBOARD_PERIODS)(
    '%s and the period before it equal the daily totals',
    async period => {
      for (const today of days) {
        const {periods} = await readDashboard(context, period, today);
        expect(periods[period]).toEqual({
          current: await readExpectedFigures(resolveDayRange(period, today)),
          previous: await readExpectedFigures(getPreviousRange(period, today)),
        });
      }
    },
  );

  test('the chart has the revenue of the last seven days', async () => {
    const totals = await context.view.readTotals(TOTALS.dailySales);
    for (const today of days) {
      const {dailyRevenue} = await readDashboard(context, 'today', today);
      expect(dailyRevenue).toEqual(
        listDays(resolveDayRange('last7Days', today)).map(day => ({
          day,
          revenue: totals.getRow(day).revenue,
        })),
      );
    }
  });
});

test('a product that tops no single day can top the week', async () => {
  const phone = await createLocalPhone();
  const context = await phone.openStore();
  const addProduct = sellPrice =>
    createProduct(context, {name: 'Produk', sellPrice});
  const steadyId = await addProduct(900);
  for (let dayIndex = 0; dayIndex < 9; dayIndex++) {
    phone.clock.time += DAY_MS;
    const lines = [[steadyId, 1000]];
    while (lines.length < 8) {
      lines.push([await addProduct(1000), 1000]);
    }
    await sellProducts(context, lines);
  }

  const {topProducts} = await readDashboard(context, 'last7Days');
  expect(topProducts[0]).toMatchObject({
    product: {id: steadyId},
    revenue: 6300,
  });
});
