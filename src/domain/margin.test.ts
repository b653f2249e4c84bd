import {calculateMargin, suggestPrice} from './margin';

test.each([
  [3500, 2800, {profit: 700, rate: 2000}],
  [3000, 1000, {profit: 2000, rate: 6670}],
  [1000, 1200, {profit: -200, rate: null}],
  [0, 0, {profit: 0, rate: null}],
])(
  'a price of %i at a cost of %i has the margin %j',
  (price, cost, expected) => {
    expect(calculateMargin(price, cost)).toEqual(expected);
  },
);

test.each([
  ['keeps the margin rate', 2000, 1000, 1500, 'IDR', 3000],
  ['rounds up to Rp100', 3500, 2800, 2850, 'IDR', 3600],
  ['rounds to the cent', 199, 100, 110, 'USD', 219],
  ['covers the cost of a product sold at a loss', 900, 1000, 1500, 'IDR', 1500],
  ['adds the increase to a cost of 0', 2000, 0, 500, 'IDR', 2500],
])(
  'the suggested price %s',
  (_title, price, oldCost, newCost, currency, expected) => {
    expect(suggestPrice(price, {oldCost, newCost}, currency)).toBe(expected);
  },
);
