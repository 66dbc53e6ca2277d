import { clamp } from './geometry';

export const sumOf = (values: readonly number[]) => values.reduce((sum, value) => sum + value, 0);

export const meanOf = (values: readonly number[]) => sumOf(values) / values.length;

/** For each share, the value that so many of the others lie below. */
export function quantilesOf(values: ArrayLike<number>, ...shares: number[]) {
  const sorted = Float32Array.from(values).sort();
  return shares.map(share => sorted[Math.round(share * (sorted.length - 1))]);
}

/** 0 at or below `low`, rising evenly to 1 at `high`. */
export const shareOfWay = (value: number, { low, high }: { low: number; high: number }) =>
  clamp((value - low) / (high - low), 0, 1);

/** 1 when two lists rise and fall together, and 0 when they are unrelated or flat. */
export function correlationOf(one: number[], other: number[]) {
  const [a, b] = [one, other].map(values => {
    const mean = meanOf(values);
    return values.map(value => value - mean);
  });
  return sumOf(a.map((value, i) => value * b[i])) / (Math.hypot(...a) * Math.hypot(...b)) || 0;
}

export const quantileOf = (values: ArrayLike<number>, share: number) =>
  quantilesOf(values, share)[0];

export const medianOf = (values: readonly number[]) => quantileOf(values, 0.5);

/** The share of the items that pass the test. Zero when there are none. */
export const shareOf = <Item>(items: readonly Item[], test: (item: Item) => boolean) =>
  items.length === 0 ? 0 : items.filter(test).length / items.length;
