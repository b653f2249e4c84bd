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

const BOUNDS = {from: '2025-03-10', to: '2028-06-20'};

test('a whole year is one period', () => {
  const range = {from: '2025-12-31', to: '2027-01-31'};
  expect(splitIntoPeriods(range, BOUNDS, 'year')).toEqual([
    '2025-12-31',
    '2026',
    '2027-01',
  ]);
});

test('a period may reach past the bounds', () => {
  const range = {from: '2028-06-01', to: '2028-06-20'};
  expect(splitIntoPeriods(range, BOUNDS, 'year')).toEqual(['2028-06']);
});

test('a range outside the bounds has no periods', () => {
  const range = {from: '2028-06-21', to: '9999-12-31'};
  expect(splitIntoPeriods(range, BOUNDS, 'year')).toEqual([]);
});

test('a range splits into whole months and edge days', () => {
  const range = {from: '2026-11-30', to: '2027-02-02'};
  expect(splitIntoPeriods(range, BOUNDS, 'month')).toEqual([
    '2026-11-30',
    '2026-12',
    '2027-01',
    '2027-02-01',
    '2027-02-02',
  ]);
});
