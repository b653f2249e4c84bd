import fc from 'fast-check';
import {CURRENCIES} from '../models/common.model';
import {isChangeImplausible, suggestCashAmounts} from './cash-amounts';

test.each([
  [0, []],
  [3500, [5000, 10_000, 20_000, 50_000, 100_000]],
  [20_000, [50_000, 100_000]],
  [111_000, [115_000, 120_000, 150_000, 200_000]],
])('suggests banknote amounts for Rp%i', (amountDue, expectedAmounts) => {
  expect(suggestCashAmounts(amountDue, 'IDR')).toEqual(expectedAmounts);
});

test.each([
  [99_999, false],
  [100_000, true],
])('change of Rp%i is implausible: %s', (change, expected) => {
  expect(isChangeImplausible(change, 'IDR')).toBe(expected);
});

test('every suggestion gives plausible change', () => {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.constantFrom(...CURRENCIES),
      (amountDue, currency) =>
        suggestCashAmounts(amountDue, currency).every(
          amount =>
            amount > amountDue &&
            !isChangeImplausible(amount - amountDue, currency),
        ),
    ),
    {seed: 1},
  );
});
