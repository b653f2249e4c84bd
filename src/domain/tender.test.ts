import {roundCashDue, settleTenders} from './tender';

const createTender = (methodType, amount) => ({
  methodId: methodType,
  methodName: methodType,
  methodType,
  cashBookId: 'cash',
  amount,
});

test.each([
  [0, 13_875],
  [100, 13_900],
  [500, 13_500],
  [1000, 13_000],
])('step %i rounds 13,875 to %i', (step, expected) => {
  expect(roundCashDue(13_875, step)).toBe(expected);
});

test('change is not a payment', () => {
  expect(
    settleTenders(20_000, [createTender('cash', 50_000)], 0),
  ).toMatchObject({payments: [{amount: 20_000}], change: 30_000, owed: 0});
});

test('non-cash cannot overpay', () => {
  expect(() =>
    settleTenders(20_000, [createTender('qris', 20_001)], 0),
  ).toThrow('exceeds amountDue');
});

test('in a split payment only the cash part is rounded', () => {
  expect(
    settleTenders(
      13_875,
      [createTender('cash', 5000), createTender('qris', 10_010)],
      100,
    ),
  ).toMatchObject({
    payments: [{amount: 3900}, {amount: 10_010}],
    rounding: 35,
    change: 1100,
  });
});

test('a part payment in cash is not rounded', () => {
  expect(
    settleTenders(13_875, [createTender('cash', 5000)], 500),
  ).toMatchObject({rounding: 0, owed: 8875});
});
