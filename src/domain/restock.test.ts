import {
  calculateDaysLeft,
  calculateShortfall,
  roundUpToUnits,
  selectOrderUnit,
} from './restock';

const TWO_A_DAY = {soldQty: 56_000, dayCount: 28, minStock: 0};

test.each([
  ['stock that lasts 7 days is not due', {stock: 14_000}, 0],
  ['stock that runs out sooner is filled to 14 days', {stock: 13_000}, 15_000],
  ['the minimum comes on top', {stock: 20_000, minStock: 10_000}, 18_000],
  ['negative stock counts as none', {stock: -50_000}, 28_000],
  [
    'an unsold product is filled to its minimum',
    {stock: 2000, minStock: 5000, soldQty: 0},
    3000,
  ],
  ['an unsold product with no minimum is never due', {stock: 0, soldQty: 0}, 0],
])('%s', (_title, demand, expected) => {
  expect(calculateShortfall({...TWO_A_DAY, ...demand})).toBe(expected);
});

test('days left are rounded down', () => {
  expect(calculateDaysLeft({...TWO_A_DAY, stock: 5000})).toBe(2);
});

test.each([
  [40_000, 40_000, 1000],
  [40_001, 40_000, 2000],
  [2250, undefined, 3000],
])(
  '%i thousandths in units of %s round up to %i',
  (baseQty, factor, expected) => {
    expect(roundUpToUnits(baseQty, factor)).toBe(expected);
  },
);

describe('selectOrderUnit', () => {
  const pack = {name: 'pak', factor: 5000};
  const carton = {name: 'dus', factor: 40_000};

  test('prefers the unit of the last purchase', () => {
    expect(selectOrderUnit([pack, carton], 5000)).toBe(pack);
  });

  test('otherwise takes the largest', () => {
    expect(selectOrderUnit([pack, carton])).toBe(carton);
  });

  test('ignores a fraction of the base unit', () => {
    expect(selectOrderUnit([{name: 'ons', factor: 100}])).toBeUndefined();
  });
});
