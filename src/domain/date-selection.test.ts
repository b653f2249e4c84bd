import {resolveDayRange} from './date-selection';

test.each([
  ['today', '2028-03-01', '2028-03-01'],
  ['yesterday', '2028-02-29', '2028-02-29'],
  ['last7Days', '2028-02-24', '2028-03-01'],
  ['last30Days', '2028-02-01', '2028-03-01'],
  ['thisMonth', '2028-03-01', '2028-03-01'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
  ['thisYear', '2028-01-01', '2028-03-01'],
])('%s on the day after a leap day is %s to %s', (preset, from, to) => {
  expect(resolveDayRange(preset, '2028-03-01')).toEqual({from, to});
});

test('a fixed range does not move with the current day', () => {
  const range = {from: '2026-12-30', to: '2027-01-02'};
  expect(resolveDayRange(range, '2028-03-01')).toEqual(range);
});
