import {parseStatusReply} from './escpos';

test.each([
  ['no fault', [0x12, 0x12], 'ready'],
  ['low paper', [0x12, 0x1e], 'ready'],
  ['the paper sensor', [0x12, 0x72], 'out-of-paper'],
  ['a stop for paper', [0x32, 0x12], 'out-of-paper'],
  ['an open cover', [0x16, 0x12], 'cover-open'],
  ['an error', [0x52, 0x12], 'printer-error'],
  ['no reply', [], 'unknown'],
  ['half a reply', [0x32], 'unknown'],
  ['bytes that are no status', [0xff, 0x60], 'unknown'],
])('parses %s', (_description, reply, expected) => {
  expect(parseStatusReply(reply)).toBe(expected);
});
