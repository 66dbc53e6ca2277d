import type { Level } from '../../../../common/levels';

/** How much of a photo is drawn. */
export type Detail = {
  level: Level;
  maxLines: number;
  maxSpots: number;
  /** What a line must score to be drawn: roughly its length in pixels, were it perfectly clear. */
  minLineScore: number;
  /** How far a stroke may stray from what the photo shows. */
  tolerancePx: number;
  /** This attempt draws so many times the lines that the limits above would give. */
  lineFactor: number;
};

const FIRST_ATTEMPT = {
  toddler: { maxLines: 6, maxSpots: 3, minLineScore: 55, tolerancePx: 3.6 },
  kid: { maxLines: 22, maxSpots: 5, minLineScore: 21, tolerancePx: 2.6 },
  teen: { maxLines: 28, maxSpots: 6, minLineScore: 16, tolerancePx: 2.2 },
  adult: { maxLines: 34, maxSpots: 8, minLineScore: 13, tolerancePx: 1.9 },
};

/**
 * "Try again" goes round these. Less comes first, because a simple subject may have no more
 * lines to give.
 */
const LINE_FACTORS = [1, 0.45, 1.7, 0.7];

export function chooseDetail(level: Level, attempt: number): Detail {
  const usual = FIRST_ATTEMPT[level];
  const lineFactor = LINE_FACTORS[attempt % LINE_FACTORS.length];
  return { ...usual, level, lineFactor, tolerancePx: usual.tolerancePx / Math.sqrt(lineFactor) };
}
