'worklet';

// This folder runs on the camera's thread. A worklet can call only other worklets that are defined
// above it, so es-toolkit is out of reach, and each file ends with its main function.

export const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);

export const mean = (values: readonly number[]) => sum(values) / values.length;

export const median = (values: readonly number[]) =>
  [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];

/** The share of the items that pass the test. */
export const measureShare = <Item>(items: readonly Item[], test: (item: Item) => boolean) =>
  items.filter(test).length / items.length;

/** The middles of `count` equal parts of a length. */
export const spaceEvenly = (count: number, length: number) =>
  Array.from({ length: count }, (_, i) => ((i + 0.5) * length) / count);

/** The item with the highest score. There must be at least one. */
export function pickBest<Item>(items: readonly Item[], score: (item: Item) => number) {
  const scores = items.map(score);
  return items[scores.indexOf(Math.max(...scores))];
}
