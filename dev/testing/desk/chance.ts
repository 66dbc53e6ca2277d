/** Random choices that are the same for the same seed. */
export function createChance(seed: number) {
  let state = seed;
  // Mulberry32, which gives unrelated runs even for neighbouring seeds.
  function next() {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }
  return {
    between: (low: number, high: number) => low + next() * (high - low),
    within: (reach: number) => (next() * 2 - 1) * reach,
    happens: (likelihood: number) => next() < likelihood,
    oneOf: <Item>(items: readonly Item[]) => items[Math.floor(next() * items.length)],
  };
}

export type Chance = ReturnType<typeof createChance>;

export const times = <Item>(count: number, make: (index: number) => Item) =>
  Array.from({ length: Math.round(count) }, (_, index) => make(index));
