import fc from 'fast-check';
import {QRIS_PAYLOAD} from '../../test/support/till-products';
import {calculateQrisChecksum, parseQris} from './qris';

function createVariant(oldText, newText) {
  const body = QRIS_PAYLOAD.slice(0, -4).replace(oldText, newText);
  return body + calculateQrisChecksum(body);
}

test('matches the CRC-16/CCITT-FALSE check value', () => {
  expect(calculateQrisChecksum('123456789')).toBe('29B1');
});

test('reads the merchant and keeps the payload unchanged', () => {
  expect(parseQris(` ${QRIS_PAYLOAD}\n`)).toEqual({
    ok: true,
    value: {
      payload: QRIS_PAYLOAD,
      merchantName: 'TOKO CONTOH',
      merchantCity: 'JAKARTA',
    },
  });
});

test.each([
  ['a link', 'https://example.com', 'qrisInvalid'],
  ['a product barcode', '8991002101234', 'qrisInvalid'],
  ['a truncated code', QRIS_PAYLOAD.slice(0, -10), 'qrisChecksum'],
  [
    'a code without a merchant',
    createVariant('5911TOKO CONTOH', ''),
    'qrisInvalid',
  ],
  ['a wrong field length', createVariant('5911', '5912'), 'qrisInvalid'],
  ['a single-payment code', createVariant('010211', '010212'), 'qrisDynamic'],
  [
    'a code with an amount',
    createVariant('5802ID', '5405100005802ID'),
    'qrisDynamic',
  ],
])('refuses %s', (_, text, code) => {
  expect(parseQris(text)).toEqual({ok: false, code});
});

test('refuses any change of one character', () => {
  fc.assert(
    fc.property(
      fc.nat(QRIS_PAYLOAD.length - 1),
      fc.string({minLength: 1, maxLength: 1}),
      (index, character) => {
        fc.pre(character !== QRIS_PAYLOAD[index]);
        expect(
          parseQris(
            QRIS_PAYLOAD.slice(0, index) +
              character +
              QRIS_PAYLOAD.slice(index + 1),
          ).ok,
        ).toBe(false);
      },
    ),
    {seed: 1, numRuns: 500},
  );
});
