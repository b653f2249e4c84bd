/** A set of integers as sorted, disjoint, inclusive ranges. */
export type IntegerRanges = readonly IntegerRange[];
export type IntegerRange = readonly [first: number, last: number];

export function addToRanges(
  ranges: IntegerRanges,
  value: number,
): IntegerRanges {
  const lastRange = ranges[ranges.length - 1];
  if (ranges.length === 1 && lastRange?.[1] === value - 1) {
    return [[lastRange[0], value]];
  }
  const before: IntegerRange[] = [];
  const after: IntegerRange[] = [];
  let merged: IntegerRange = [value, value];
  for (const range of ranges) {
    if (range[1] < value - 1) {
      before.push(range);
    } else if (range[0] > value + 1) {
      after.push(range);
    } else {
      merged = [Math.min(merged[0], range[0]), Math.max(merged[1], range[1])];
    }
  }
  return [...before, merged, ...after];
}

export function removeFromRanges(
  ranges: IntegerRanges,
  value: number,
): IntegerRanges {
  return ranges
    .flatMap(([first, last]): IntegerRange[] => [
      [first, Math.min(last, value - 1)],
      [Math.max(first, value + 1), last],
    ])
    .filter(([first, last]) => first <= last);
}

export function countRangeValues(ranges: IntegerRanges): number {
  return ranges.reduce((count, [first, last]) => count + last - first + 1, 0);
}

/** Lists at most `limit` values, starting at `minValue`. */
export function listRangeValues(
  ranges: IntegerRanges,
  minValue: number,
  limit: number,
): number[] {
  const values: number[] = [];
  for (const [first, last] of ranges) {
    for (
      let value = Math.max(first, minValue);
      value <= last && values.length < limit;
      value++
    ) {
      values.push(value);
    }
  }
  return values;
}

/** Returns what is missing between `minValue` and the highest value. */
export function findRangeGaps(
  ranges: IntegerRanges,
  minValue: number,
): IntegerRanges {
  const gaps: IntegerRange[] = [];
  let expected = minValue;
  for (const [first, last] of ranges) {
    if (first > expected) {
      gaps.push([expected, first - 1]);
    }
    expected = last + 1;
  }
  return gaps;
}
