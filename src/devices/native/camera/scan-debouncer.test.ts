import {createScanDebouncer, SCAN_DEBOUNCE_MS} from './scan-debouncer';

const FRAME_INTERVAL_MS = 100;
const DEBOUNCE_FRAME_COUNT = SCAN_DEBOUNCE_MS / FRAME_INTERVAL_MS;

function getReportedCodes(frames) {
  const getNewCode = createScanDebouncer();
  return frames.flatMap(
    (codes, index) => getNewCode(codes, index * FRAME_INTERVAL_MS) ?? [],
  );
}

test('reports a code once however long it stays in the frame', () => {
  expect(getReportedCodes(Array(100).fill(['A']))).toEqual(['A']);
});

test('a few missed frames do not start a new scan', () => {
  expect(getReportedCodes([['A'], [], [], ['A']])).toEqual(['A']);
});

test('reports a code again after it has left the frame', () => {
  const frames = [['A'], ...Array(DEBOUNCE_FRAME_COUNT).fill([]), ['A']];
  expect(getReportedCodes(frames)).toEqual(['A', 'A']);
});

test('reports each of two alternating codes once', () => {
  expect(getReportedCodes([['A'], ['B'], ['A'], ['B']])).toEqual(['A', 'B']);
});

test('ignores a code beside the reported one', () => {
  expect(getReportedCodes([['A'], ['B', 'A']])).toEqual(['A']);
});
