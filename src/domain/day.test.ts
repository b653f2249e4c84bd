import {getMonthRange, splitIntoPeriods, toBusinessDay} from './day';

test("the business day follows the store's offset", () => {
  const at = Date.parse('2027-01-31T16:30:00Z');
  expect([420, 480].map(offset => toBusinessDay(at, offset))).toEqual([
    '2027-01-31',
    '2027-02-01',
  ]);
});

test('a leap February ends on the 29th', () => {
  expect(getMonthRange('2028-02-10')).toEqual({
    from: '2028-02-01',
    to: '2028-02-29',
  });
});

test('a range splits into whole months and edge days', () => {
  expect(splitIntoPeriods({from: '2026-11-30', to: '2027-02-02'})).toEqual([
    '2026-11-30',
    '2026-12',
    '2027-01',
    '2027-02-01',
    '2027-02-02',
  ]);
});
