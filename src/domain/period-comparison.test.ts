import {calculateChangePercent, getPreviousRange} from './period-comparison';

test.each([
  ['today', '2027-01-01', '2026-12-31', '2026-12-31'],
  ['last7Days', '2027-01-08', '2026-12-26', '2027-01-01'],
  ['thisMonth', '2027-01-08', '2026-12-01', '2026-12-08'],
  ['thisMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
])('the period before %s on %s is %s to %s', (period, today, from, to) => {
  expect(getPreviousRange(period, today)).toEqual({from, to});
});

test.each([
  [150, 100, 50],
  [0, 100, -100],
  [100, 0, null],
  [100, -50, null],
])('the change to %i from %i is %p percent', (current, previous, expected) => {
  expect(calculateChangePercent(current, previous)).toBe(expected);
});
