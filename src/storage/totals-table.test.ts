import fc from 'fast-check';
import {TotalsTable} from './totals-table';

const COLUMNS = ['qty', 'revenue'];

function createTable(rows) {
  const table = new TotalsTable(COLUMNS);
  rows.forEach(([rowKey, qty]) => table.addRow(rowKey, {qty}));
  return table;
}

test('adding tables sums each row and drops those that reach 0', () => {
  const row = fc.tuple(fc.nat(12).map(String), fc.integer({min: -2, max: 2}));
  fc.assert(
    fc.property(fc.array(fc.array(row)), batches => {
      const table = new TotalsTable(COLUMNS);
      batches.forEach(rows => table.addTable(createTable(rows)));

      const sums = {};
      for (const [rowKey, qty] of batches.flat()) {
        sums[rowKey] = (sums[rowKey] ?? 0) + qty;
      }
      expect(
        table
          .listKeys()
          .map(rowKey => [rowKey, table.getRow(rowKey).qty])
          .sort(),
      ).toEqual(
        Object.entries(sums)
          .filter(([, qty]) => qty !== 0)
          .sort(),
      );
    }),
    {seed: 1, numRuns: 300},
  );
});
