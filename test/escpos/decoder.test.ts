import {decodeEscPos, decodeEscPosChunk} from './decoder';
import {getPaperText, renderPaper} from './paper';

const parseHex = (hex: string) => Buffer.from(hex.replaceAll(' ', ''), 'hex');

test.each([
  ['1b 40', {type: 'initialize'}],
  ['1b 45 01', {type: 'bold', isEnabled: true}],
  ['1d 21 10', {type: 'size', widthScale: 2, heightScale: 1}],
  ['1d 56 01', {type: 'cut'}],
  ['1b 70 00 32 fa', {type: 'drawer-pulse'}],
  ['10 04 04', {type: 'status-query', statusType: 4}],
])('decodes %s', (hex, expected) => {
  expect(decodeEscPos(parseHex(hex))).toEqual([expected]);
});

test.each([
  ['a NUL in text', '41 00', 'Unknown command at offset 1'],
  ['a byte above ASCII', 'c3 ba', 'Unknown command'],
  ['an unknown escape', '1b 99', 'Unknown command'],
  ['a truncated drawer pulse', '1b 70 00 32', 'Truncated command'],
  ['a lone escape', '41 1b', 'Truncated command at offset 1'],
  ['a maker-specific code page', '1b 74 10', 'Invalid parameter'],
])('rejects %s', (_description, hex, expectedMessage) => {
  expect(() => decodeEscPos(parseHex(hex))).toThrow(expectedMessage);
});

test('returns the incomplete last command of a chunk', () => {
  const {remainder} = decodeEscPosChunk(parseHex('41 1d 56'));
  expect([...remainder]).toEqual([0x1d, 0x56]);
});

test('initializing discards text that has no line feed', () => {
  const commands = decodeEscPos(parseHex('41 1b 40 42 0a'));
  expect(getPaperText(renderPaper(commands))).toBe('B');
});
