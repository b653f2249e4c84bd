import fc from 'fast-check';
import {SAMPLE_RECEIPT} from '../../test/escpos/sample-receipt';
import {layOutDocument} from './print-layout';

function getLines(blocks, paperWidth = 58) {
  return layOutDocument({blocks}, paperWidth).map(line => line.text);
}

test('lays out a receipt at 32 columns', () => {
  expect(getLines(SAMPLE_RECEIPT.blocks)).toEqual([
    '          Toko Contoh',
    '     Jl. Melati 12, Bandung',
    'No.                      A1-0042',
    '--------------------------------',
    'Roti & Teh - Paket Sarapan Cafe',
    'Istimewa',
    '  2 x 17.500              35.000',
    '  Diskon                  -5.000',
    '  Tanpa gula',
    '--------------------------------',
    'Total                   Rp30.000',
    '          Terima kasih',
    '',
    '          Sampai jumpa',
  ]);
});

test('uses 48 columns on 80 mm paper', () => {
  expect(getLines([{type: 'rule'}], 80)).toEqual(['-'.repeat(48)]);
});

test('moves an amount that does not fit to a line of its own', () => {
  const item = {
    type: 'item',
    name: 'Emas',
    quantity: '1.250,5 gram',
    unitPrice: '1.900.000',
    amount: '2.375.950.000',
  };
  expect(getLines([item])).toEqual([
    'Emas',
    '  1.250,5 gram x 1.900.000',
    '                   2.375.950.000',
  ]);
});

test('wraps a long field value flush right', () => {
  const value = 'Koperasi Karyawan Sejahtera Bersama Abadi';
  expect(getLines([{type: 'field', label: 'Pelanggan', value}])).toEqual([
    'Pelanggan',
    '     Koperasi Karyawan Sejahtera',
    '                   Bersama Abadi',
  ]);
});

test('a line feed in a name cannot start a line', () => {
  const block = {type: 'field', label: 'Kasir', value: 'A\nLUNAS'};
  expect(getLines([block])).toEqual(['Kasir                    A LUNAS']);
});

test('wrapping loses no visible character', () => {
  fc.assert(
    fc.property(fc.string({maxLength: 200, size: 'max'}), text => {
      const lines = getLines([{type: 'text', text, align: 'center'}]);
      expect(lines.join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
    }),
    {seed: 32},
  );
});
