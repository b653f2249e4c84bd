import {abbreviateNumber, createAxisTicks} from './chart-geometry';

test.each([
  [[1_730_000], [0, 500_000, 1_000_000, 1_500_000, 2_000_000]],
  [[20_000], [0, 5000, 10_000, 15_000, 20_000]],
  [
    [-3000, 9000],
    [-5000, 0, 5000, 10_000],
  ],
  [[0], [0, 1]],
])('the axis for %j is %j', (values, expected) => {
  expect(createAxisTicks(values)).toEqual(expected);
});

test.each([
  [500, 500, undefined],
  [-5000, -5, 'thousand'],
  [1_500_000, 1.5, 'million'],
  [2_000_000_000, 2, 'billion'],
])('%i is abbreviated to %d %s', (value, mantissa, magnitude) => {
  expect(abbreviateNumber(value)).toEqual({mantissa, magnitude});
});
