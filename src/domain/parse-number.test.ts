import fc from 'fast-check';
import {CURRENCIES} from '../models/common.model';
import {LIMITS} from '../models/limits';
import {formatMoney, formatQuantity} from './format-number';
import {parseMoney, parsePercent, parseQuantity} from './parse-number';

const SEEDED = {seed: 1, numRuns: 500};

test.each([
  '17.500',
  '17,500',
  'Rp17.500,-',
  'Rp. 17.500',
  'rp\u00a017500',
  ' 17 500 ',
  '17.500,00',
  '17,500.00',
  '17,5rb',
  '17.5k',
  'IDR 17500',
])('money %j is 17500', text => {
  expect(parseMoney(text, 'IDR')).toEqual({ok: true, value: 17_500});
});

test.each([
  ['1,25jt', 'IDR', 1_250_000],
  ['$17.5', 'USD', 1750],
  ['17,50', 'EUR', 1750],
  ['1,234', 'USD', 123_400],
])('money %j in %s is %i', (text, currency, value) => {
  expect(parseMoney(text, currency)).toEqual({ok: true, value});
});

test.each([
  ['', 'numberRequired'],
  ['Rp', 'numberInvalid'],
  ['17.50.0', 'numberInvalid'],
  ['8.99E+12', 'numberInvalid'],
  ['1500.000', 'numberInvalid'],
  ['Rp1000,000', 'numberInvalid'],
  ['17,5', 'numberTooPrecise'],
  ['-Rp5', 'numberNegative'],
  ['1000000000000', 'numberTooLarge'],
])('money %j is refused with %s', (text, code) => {
  expect(parseMoney(text, 'IDR')).toEqual({ok: false, code});
});

test.each([
  ['0,25', 250],
  ['1.250', 1250],
  ['.5', 500],
  ['12', 12_000],
  ['1.250,5', 1_250_500],
])('quantity %j is %i thousandths', (text, value) => {
  expect(parseQuantity(text)).toEqual({ok: true, value});
});

test('a given decimal mark overrides the inferred one', () => {
  expect(parseQuantity('1.250', {decimalMark: ','})).toEqual({
    ok: true,
    value: 1_250_000,
  });
});

test('money may end in three zero decimals when the decimal mark is given', () => {
  expect(parseMoney('17500.000', 'IDR', {decimalMark: '.'})).toEqual({
    ok: true,
    value: 17_500,
  });
});

test('a percentage is read in basis points', () => {
  expect(parsePercent('2,5 %')).toEqual({ok: true, value: 250});
});

test('a percentage above 100 is refused', () => {
  expect(parsePercent('100.01')).toEqual({ok: false, code: 'numberTooLarge'});
});

test('formatted money parses back', () => {
  fc.assert(
    fc.property(
      fc.integer({min: -LIMITS.money, max: LIMITS.money}),
      fc.constantFrom(...CURRENCIES),
      (value, currency) => {
        expect(
          parseMoney(formatMoney(value, currency), currency, {
            allowNegative: true,
          }),
        ).toEqual({ok: true, value});
      },
    ),
    SEEDED,
  );
});

test('a formatted quantity parses back', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 0, max: LIMITS.quantity}),
      fc.constantFrom('id', 'en'),
      (value, language) => {
        expect(parseQuantity(formatQuantity(value, language))).toEqual({
          ok: true,
          value,
        });
      },
    ),
    SEEDED,
  );
});

test('any text gives a safe integer or an error code', () => {
  fc.assert(
    fc.property(
      fc.string({unit: fc.constantFrom(...'0123456789., -Rpk')}),
      text => {
        const result = parseMoney(text, 'IDR');
        return result.ok
          ? Number.isSafeInteger(result.value)
          : result.code.startsWith('number');
      },
    ),
    SEEDED,
  );
});
