import {JAKARTA_UTC_OFFSET_MINUTES} from '../../dev/backend/test-accounts';
import {
  createTimeMap,
  listOwnTimes,
  replaceOwnTimes,
} from '../../src/domain/record-times';
import {createSampleRecord} from '../emulator/sample-records';
import {DAY_MS} from './virtual-time';

const AT = Date.UTC(2030, 0, 15, 3);

function moveBackOneDay(record) {
  const timeMap = Object.fromEntries(
    listOwnTimes(record).map(time => [time, time - DAY_MS]),
  );
  return replaceOwnTimes(record, timeMap, JAKARTA_UTC_OFFSET_MINUTES);
}

describe('createTimeMap', () => {
  test.each([
    ['subtracts a known error', 950, [50, 60]],
    ['ends just before `before` with an unknown error', 0, [98, 99]],
    ['starts just after `after` with too large an error', 5000, [11, 12]],
  ])('%s', (_description, errorMs, [first, second]) => {
    expect(
      createTimeMap([1010, 1000, 1010], {errorMs, after: 10, before: 100}),
    ).toEqual({1000: first, 1010: second});
  });
});

describe('replaceOwnTimes', () => {
  test.each([
    ['purchase', time => ({effectiveAt: time - 5})],
    ['product', time => ({rev: time})],
    ['shiftClose', time => ({closedAt: time - 5})],
    [
      'stockMovement',
      time => ({
        type: 'count',
        lines: [{productId: 'rice', qty: 1, countedAt: time - 5}],
      }),
    ],
  ])('moves every time of a %s', (kind, createFields) => {
    const record = createSampleRecord(kind, 'owner', {
      at: AT,
      ...createFields(AT),
    });

    expect(moveBackOneDay(record)).toEqual({
      ...record,
      ...createFields(AT - DAY_MS),
      at: AT - DAY_MS,
      day: '2030-01-14',
    });
  });

  test('keeps a rev that exceeds an earlier patch', () => {
    const record = createSampleRecord('product', 'owner', {
      at: AT,
      rev: AT + 1,
    });

    expect(moveBackOneDay(record).rev).toBe(AT + 1);
  });
});
