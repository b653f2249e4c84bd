import fc from 'fast-check';
import {
  createCodeReader,
  createScanDetector,
  findTrailingBarcode,
} from './scanner-keys';

describe('createCodeReader', () => {
  test('reads back any sequence of codes, repeats included', () => {
    const scans = fc.array(
      fc.record({
        code: fc.constantFrom('111', '1111', '899123', 'KP-01'),
        delayMs: fc.nat(5000),
      }),
    );
    fc.assert(
      fc.property(scans, sequence => {
        const reader = createCodeReader();
        let text = '';
        let time = 0;
        for (const {code, delayMs} of sequence) {
          time += delayMs;
          for (const key of code) {
            text += key;
            reader.trackChange(text, ++time);
          }
          expect(reader.readCode(text)).toBe(code);
        }
      }),
      {seed: 1},
    );
  });

  test('reads nothing from the second Enter of a CR LF suffix', () => {
    const reader = createCodeReader();
    reader.readCode('899123');
    expect(reader.readCode('899123')).toBe('');
  });

  test('ignores a stray key from long before the scan', () => {
    const reader = createCodeReader();
    reader.trackChange('x', 10_000);
    reader.trackChange('x899123', 20_000);
    expect(reader.readCode('x899123')).toBe('899123');
  });

  test('reads a code after Backspace erased consumed text', () => {
    const reader = createCodeReader();
    reader.readCode('111');
    reader.trackChange('11', 1);
    expect(reader.readCode('11222')).toBe('222');
  });
});

describe('createScanDetector', () => {
  function submitKeys(keys, intervalMs) {
    const detector = createScanDetector();
    [...keys].forEach((_, index) =>
      detector.trackKey(`50${keys.slice(0, index)}`, index * intervalMs),
    );
    return detector.getTextBeforeScan(keys.length * intervalMs);
  }

  test('returns the text from before a burst', () => {
    expect(submitKeys('89910021', 10)).toBe('50');
  });

  test('does not take fast typing for a scan', () => {
    expect(submitKeys('89910021', 120)).toBeUndefined();
  });

  test('does not take a short burst for a scan', () => {
    expect(submitKeys('000', 10)).toBeUndefined();
  });
});

test.each([
  ['8991002101234', '8991002101234'],
  ['ber8991002101234', '8991002101234'],
  ['aqua 600', undefined],
])('the barcode at the end of %j is %s', (text, expectedBarcode) => {
  expect(findTrailingBarcode(text)).toBe(expectedBarcode);
});
