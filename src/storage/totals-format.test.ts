import fc from 'fast-check';
import {selectColumns} from './totals';
import {parseTotals, serializeTotals, TOP_ROW_COUNT} from './totals-format';
import {TotalsTable} from './totals-table';

const COLUMNS = ['qty', 'revenue'];
const TOTALS = {columns: COLUMNS, storedColumns: COLUMNS, rankedBy: 'revenue'};

function serializeRows(rows) {
  const table = new TotalsTable(TOTALS.columns);
  rows.forEach(([rowKey, amounts]) => table.addRow(rowKey, amounts));
  return serializeTotals(TOTALS, table);
}

const listRows = table => table.listKeys().map(key => [key, table.getRow(key)]);

const rowsArbitrary = fc.uniqueArray(
  fc.tuple(
    fc.oneof(fc.nat(), fc.constantFrom('', 0, ',', '\x1e', '"]'), fc.string()),
    fc.record({
      qty: fc.maxSafeInteger(),
      revenue: fc.integer({min: -5, max: 5}),
    }),
  ),
  {selector: ([rowKey]) => rowKey, maxLength: 100, size: 'max'},
);

test('joined tables hold the rows of each', () => {
  fc.assert(
    fc.property(rowsArbitrary, fc.nat(20), (rows, splitIndex) => {
      const texts = [
        serializeRows(rows.slice(0, splitIndex)),
        null,
        serializeRows(rows.slice(splitIndex)),
      ];
      expect(listRows(parseTotals(TOTALS, texts))).toEqual(rows);
    }),
    {seed: 1},
  );
});

test('a selected column is read without the others', () => {
  const text = serializeRows([['a', {qty: 1, revenue: 2}]]);
  expect(
    listRows(parseTotals(selectColumns(TOTALS, ['revenue']), [text])),
  ).toEqual([['a', {revenue: 2}]]);
});

test('the top rows are those that fewer than TOP_ROW_COUNT rows exceed', () => {
  fc.assert(
    fc.property(rowsArbitrary, rows => {
      const expected = rows.filter(
        ([, {revenue}]) =>
          rows.filter(([, other]) => other.revenue > revenue).length <
          TOP_ROW_COUNT,
      );
      const table = parseTotals(TOTALS, [serializeRows(rows)], {
        isTopOnly: true,
      });
      expect(listRows(table)).toEqual(expected);
    }),
    {seed: 1},
  );
});
