import fc from 'fast-check';
import {
  allocateProportionally,
  multiplyPrice,
  scaleRounded,
} from './arithmetic';

const SEEDED = {seed: 1, numRuns: 500};

test('1.005 kg at 14,500 is 14,573, where floating point gives 14,572', () => {
  expect(multiplyPrice(1005, 14_500)).toBe(14_573);
});

test('scaleRounded is within half a unit of the exact quotient, ties upward', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 0, max: 1e12}),
      fc.integer({min: 0, max: 1e6}),
      fc.integer({min: 1000, max: 20_000}),
      (value, multiplier, divisor) => {
        const error =
          2n *
          (BigInt(scaleRounded(value, multiplier, divisor)) * BigInt(divisor) -
            BigInt(value) * BigInt(multiplier));
        return error > -BigInt(divisor) && error <= BigInt(divisor);
      },
    ),
    SEEDED,
  );
});

test('scaleRounded throws on a fraction', () => {
  expect(() => scaleRounded(1.5, 2, 1)).toThrow(RangeError);
});

test('scaleRounded throws on overflow', () => {
  expect(() => scaleRounded(1e12, 1e10, 1000)).toThrow('not a safe integer');
});

test('shares add up to the amount and never exceed their weights', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(1e9), {minLength: 1}),
      fc.nat(),
      (weights, requested) => {
        const amount = Math.min(
          requested,
          weights.reduce((a, b) => a + b),
        );
        const shares = allocateProportionally(amount, weights);
        expect(shares.reduce((a, b) => a + b)).toBe(amount);
        expect(shares.every((share, index) => share <= weights[index])).toBe(
          true,
        );
      },
    ),
    SEEDED,
  );
});

test('on a tie the earlier line gets the remainder', () => {
  expect(allocateProportionally(479, [1450, 1450, 1450])).toEqual([
    160, 160, 159,
  ]);
});
