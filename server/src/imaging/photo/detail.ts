import type { Level } from '../../../../common/levels';

/** How much of a photo is drawn. Lengths are in pixels of the view. */
export type Detail = {
  mostLines: number;
  mostSpots: number;
  /** What a line must be worth to be drawn: roughly its length, were it perfectly clear. */
  leastWorth: number;
  /** How far a stroke may stray from what the photo shows. */
  tolerance: number;
  /** This attempt's lines, as a share of the number that the limits above would give. */
  amount: number;
};

const USUAL: Record<Level, Omit<Detail, 'amount'>> = {
  toddler: { mostLines: 6, mostSpots: 3, leastWorth: 55, tolerance: 3.6 },
  kid: { mostLines: 22, mostSpots: 5, leastWorth: 21, tolerance: 2.6 },
  teen: { mostLines: 28, mostSpots: 6, leastWorth: 16, tolerance: 2.2 },
  adult: { mostLines: 34, mostSpots: 8, leastWorth: 13, tolerance: 1.9 },
};

/**
 * "Try again" goes round these. Less comes first, because a simple subject may have no more
 * lines to give.
 */
const AMOUNTS = [1, 0.45, 1.7, 0.7];

export function detailFor(level: Level, attempt: number): Detail {
  const amount = AMOUNTS[attempt % AMOUNTS.length];
  return { ...USUAL[level], amount, tolerance: USUAL[level].tolerance / Math.sqrt(amount) };
}
