export const sumOf = (values: readonly number[]) => values.reduce((sum, value) => sum + value, 0);

/** The value that `share` of the values lie below. */
export const quantileOf = (values: readonly number[], share: number) =>
  Float64Array.from(values).sort()[Math.floor((values.length - 1) * share)];

export const medianOf = (values: readonly number[]) => quantileOf(values, 0.5);

/** The share of the items that pass the test. Zero when there are none. */
export const shareOf = <Item>(items: readonly Item[], test: (item: Item) => boolean) =>
  items.length === 0 ? 0 : items.filter(test).length / items.length;
