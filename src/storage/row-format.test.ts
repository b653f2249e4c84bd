import fc from 'fast-check';
import {packRow, unpackRow} from './row-format';

const FORMAT = {
  fields: ['id', 'lines'],
  nested: {lines: {fields: ['qty', 'note'], isList: true}},
};

test('a row with every field is stored without field names', () => {
  const row = {id: 'a', lines: [{qty: 2, note: null}]};
  expect(packRow(row, FORMAT)).toEqual(['a', [[2, null]]]);
});

test('a row with missing or further fields reads back unchanged', () => {
  const value = fc.oneof(
    fc.integer(),
    fc.string(),
    fc.constant(null),
    fc.array(fc.nat()),
  );
  const line = fc.record(
    {qty: value, note: value, other: value},
    {requiredKeys: []},
  );
  const rows = fc.record(
    {id: value, lines: fc.array(line), other: value},
    {requiredKeys: []},
  );
  fc.assert(
    fc.property(rows, row => {
      const stored = JSON.parse(JSON.stringify(packRow(row, FORMAT)));
      expect(unpackRow(stored, FORMAT)).toEqual(row);
    }),
    {seed: 1},
  );
});
