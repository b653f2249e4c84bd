import {SAMPLE_RECEIPT} from '../../test/escpos/sample-receipt';
import {formatShareText} from './share-text';

test('formats a receipt without padding and keeps its Unicode', () => {
  expect(formatShareText(SAMPLE_RECEIPT).split('\n')).toEqual([
    'Toko Contoh',
    'Jl. Melati 12, Bandung',
    'No.: A1-0042',
    '------------------------',
    'Roti & Teh – Paket Sarapan Café Istimewa 🍞',
    '  2 × 17.500 = 35.000',
    '  Diskon: −5.000',
    '  Tanpa gula',
    '------------------------',
    'Total: Rp30.000',
    'Terima kasih',
    '',
    'Sampai jumpa',
  ]);
});

test('replaces control characters in a value with spaces', () => {
  const block = {type: 'field', label: 'Kasir', value: 'A\nB\x00C'};
  expect(formatShareText({blocks: [block]})).toBe('Kasir: A B C');
});
