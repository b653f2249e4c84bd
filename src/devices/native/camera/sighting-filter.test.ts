import {createSightingFilter, SIGHTING_GAP_MS} from './sighting-filter';

const FRAME_INTERVAL_MS = 100;
const GAP_FRAME_COUNT = SIGHTING_GAP_MS / FRAME_INTERVAL_MS;

function getReportedCodes(frames) {
  const getNewCode = createSightingFilter();
  return frames.flatMap(
    (codes, index) => getNewCode(codes, index * FRAME_INTERVAL_MS) ?? [],
  );
}

test('reports a code once however long it stays in the frame', () => {
  expect(getReportedCodes(Array(100).fill(['A']))).toEqual(['A']);
});

test('a few missed frames do not start a new sighting', () => {
  expect(getReportedCodes([['A'], [], [], ['A']])).toEqual(['A']);
});

test('reports a code again after it has left the frame', () => {
  const frames = [['A'], ...Array(GAP_FRAME_COUNT).fill([]), ['A']];
  expect(getReportedCodes(frames)).toEqual(['A', 'A']);
});

test('reports each of two alternating codes once', () => {
  expect(getReportedCodes([['A'], ['B'], ['A'], ['B']])).toEqual(['A', 'B']);
});

test('ignores a code beside the reported one', () => {
  expect(getReportedCodes([['A'], ['B', 'A']])).toEqual(['A']);
});
