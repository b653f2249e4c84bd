export interface Point {
  x: number;
  y: number;
}

const INTERVAL_COUNT = 4;
const STEP_FACTORS = [1, 2, 5, 10];
const MAGNITUDES = [
  {name: 'billion', size: 1e9},
  {name: 'million', size: 1e6},
  {name: 'thousand', size: 1e3},
] as const;

/** Returns ascending round values that cover 0 and every one of `values`. */
export function createAxisTicks(values: readonly number[]): number[] {
  const minValue = Math.min(0, ...values);
  const maxValue = Math.max(1, ...values);
  const roughStep = Math.max(1, (maxValue - minValue) / INTERVAL_COUNT);
  const power = 10 ** Math.floor(Math.log10(roughStep));
  const step =
    power * (STEP_FACTORS.find(factor => factor * power >= roughStep) ?? 10);
  const firstIndex = Math.floor(minValue / step);
  return Array.from(
    {length: Math.ceil(maxValue / step) - firstIndex + 1},
    (_, index) => (firstIndex + index) * step,
  );
}

/** Splits 1,500,000 into 1.5 and `million`. */
export function abbreviateNumber(value: number) {
  const magnitude = MAGNITUDES.find(({size}) => Math.abs(value) >= size);
  return {mantissa: value / (magnitude?.size ?? 1), magnitude: magnitude?.name};
}

/** Returns an SVG path through `points`. Its tangents are level, so it never overshoots a value. */
export function createCurvePath(points: readonly Point[]): string {
  return points
    .map(({x, y}, index) => {
      const previous = points[index - 1];
      if (!previous) {
        return `M ${x} ${y}`;
      }
      const reach = (x - previous.x) / 2.5;
      return `C ${previous.x + reach} ${previous.y} ${x - reach} ${y} ${x} ${y}`;
    })
    .join(' ');
}
