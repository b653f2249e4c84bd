import {toPrintableAscii} from './printable-text';

test.each([
  ['Café Crème', 'Cafe Creme'],
  ['2×3 – “Jum’at”…', '2x3 - "Jum\'at"...'],
  ['Rp\u00a010.000', 'Rp 10.000'],
  ['−€5,00', '-EUR5,00'],
  ['Pipa 1½″', "Pipa 1 1/2''"],
  ['Gula ½ kg', 'Gula 1/2 kg'],
  ['Terima kasih 🙏🏽 ❤️ ya', 'Terima kasih ya'],
  ['Teh 绿茶', 'Teh ??'],
  ['A\x00B\tC\x1bp\x7f\x9bD', 'A B C p D'],
])('prints %j as %j', (text, expected) => {
  expect(toPrintableAscii(text)).toBe(expected);
});
