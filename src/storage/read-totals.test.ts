import fc from 'fast-check';
import {createLocalPhone} from '../../test/support/local-shop';
import {sellProducts} from '../../test/support/sell';
import {addDays, DAY_MS} from '../domain/day';
import {createProduct} from '../services/product.service';
import {commitRecords, createEnvelope} from '../services/records';
import {splitIntoChunks, sumBy} from '../utils/collections';
import {TOTALS} from './totals';

test('totals over any range of three years equal the sum of its sales', async () => {
  const phone = await createLocalPhone();
  const context = await phone.openStore();
  const productId = await createProduct(context, {
    name: 'Gula',
    sellPrice: 1000,
  });
  const sales = [];
  for (let index = 1; index <= 90; index++) {
    phone.clock.time += 11 * DAY_MS;
    sales.push(await sellProducts(context, [[productId, index * 1000]]));
  }
  const day = fc.oneof(
    fc.nat(1200).map(dayCount => addDays('2026-12-01', dayCount)),
    fc.constantFrom('2027-12-31', '2028-01-01', '2028-12-31', '2029-01-01'),
  );
  const employeeIds = fc.constantFrom(undefined, context.userId);

  await fc.assert(
    fc.asyncProperty(
      fc.tuple(day, day),
      employeeIds,
      async (days, employeeId) => {
        const [from, to] = days.sort();
        const results = await context.view.readSummary(
          [TOTALS.dailySales, TOTALS.productSales],
          {range: {from, to}, employeeId},
        );
        const expected = sumBy(
          sales.filter(sale => sale.day >= from && sale.day <= to),
          sale => sale.total,
        );
        expect(results.map(totals => totals.sumRows().revenue)).toEqual([
          expected,
          expected,
        ]);
      },
    ),
    {seed: 1, numRuns: 200},
  );
});

test.each([
  ['a day', {from: '2027-01-04', to: '2027-01-04'}],
  ['a year', {from: '2027-01-01', to: '2027-12-31'}],
])(
  'the totals of %s have a row for each of 5,000 products',
  async (_name, range) => {
    const phone = await createLocalPhone();
    const context = await phone.openStore();
    const lines = Array.from({length: 5000}, (_, index) => ({
      productId: `product${index}`,
      qty: index + 1,
    }));
    const adjustStock = chunk =>
      commitRecords(context, [
        {
          ...createEnvelope(context),
          kind: 'stockMovement',
          type: 'opening',
          lines: chunk,
        },
      ]);
    for (const chunk of splitIntoChunks(lines, 1000)) {
      await adjustStock(chunk);
    }
    // With totals on a second day, one day is no longer read as the whole year.
    phone.clock.time += DAY_MS;
    await sellProducts(context, [
      [await createProduct(context, {name: 'Jasa', sellPrice: 1}), 1000],
    ]);

    const flows = await context.view.readTotals(TOTALS.stockFlows, {range});
    expect(
      flows
        .listKeys()
        .map(productId => ({productId, qty: flows.getRow(productId).adjusted})),
    ).toEqual(lines);
  },
);
