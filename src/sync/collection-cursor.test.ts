import {
  advanceHead,
  getHead,
  INITIAL_CURSOR,
  settleWindows,
} from './collection-cursor';

const MINUTE_MS = 60_000;
const createCursor = (minute, id = 'a') => ({
  seconds: minute * 60,
  nanoseconds: 0,
  id,
});

test('documents that were final when read are settled at once', () => {
  const cursor = advanceHead(
    INITIAL_CURSOR,
    [createCursor(1), createCursor(9)],
    10 * MINUTE_MS,
  );

  expect(cursor).toEqual({
    settled: createCursor(1),
    settledCount: 1,
    windows: [{through: createCursor(9), count: 1}],
  });
});

test('a document at or behind the head is not counted again', () => {
  const cursor = advanceHead(INITIAL_CURSOR, [createCursor(1, 'b')], 0);

  expect(
    advanceHead(cursor, [createCursor(1, 'a'), createCursor(1, 'b')], 0),
  ).toEqual(cursor);
});

test('a matching count settles only the final windows', () => {
  const cursor = advanceHead(
    INITIAL_CURSOR,
    [createCursor(1), createCursor(7)],
    0,
  );

  expect(settleWindows(cursor, 2, 8 * MINUTE_MS)).toMatchObject({
    settled: createCursor(1),
    windows: [{through: createCursor(7)}],
  });
});

test('a higher count moves the head back to the settled cursor', () => {
  const cursor = advanceHead(
    INITIAL_CURSOR,
    [createCursor(1), createCursor(7)],
    7 * MINUTE_MS,
  );

  expect(getHead(settleWindows(cursor, 2, 20 * MINUTE_MS))).toEqual(
    createCursor(1),
  );
});

test('a month of unsettled documents takes a bounded number of windows', () => {
  const cursors = Array.from({length: 43_200}, (_, minute) =>
    createCursor(minute),
  );

  expect(advanceHead(INITIAL_CURSOR, cursors, 0).windows).toHaveLength(12);
});
