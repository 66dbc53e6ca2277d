import { sum, mean } from 'es-toolkit';
import { clamp } from './geometry';

/** For each share, the value that so many of the others lie below. */
export function quantiles(values: ArrayLike<number>, ...shares: number[]) {
  const sorted = Float32Array.from(values).sort();
  return shares.map(share => sorted[Math.round(share * (sorted.length - 1))]);
}

/** 0 at or below `low`, rising evenly to 1 at `high`. */
export const linearStep = (value: number, { low, high }: { low: number; high: number }) =>
  clamp((value - low) / (high - low), 0, 1);

/** 1 when two lists rise and fall together, and 0 when they are unrelated or flat. */
export function correlation(one: number[], other: number[]) {
  const [a, b] = [one, other].map(values => {
    const average = mean(values);
    return values.map(value => value - average);
  });
  return sum(a.map((value, i) => value * b[i])) / (Math.hypot(...a) * Math.hypot(...b)) || 0;
}

export const quantile = (values: ArrayLike<number>, share: number) => quantiles(values, share)[0];

export const findMedian = (values: readonly number[]) => quantile(values, 0.5);

/** The share of the items that pass the test. Zero when there are none. */
export const measureShare = <Item>(items: readonly Item[], test: (item: Item) => boolean) =>
  items.length === 0 ? 0 : items.filter(test).length / items.length;
