import { clamp } from '../../../../../common/geometry';
import type { SceneFigure } from '../sceneFigure';

/** Sizes are ranks from 1 to 5. This power spreads them, so that a dog is smaller than a child. */
const SIZE_POWER = 1.4;
/** A big figure grows from no less than this, so that a giant squid is larger than a submarine. */
const LEAST_SCALE_IF_BIG = 0.9;

/** Each figure's scale beside the others, the largest being 1. `least` keeps a mouse drawable. */
export function chooseScales(figures: SceneFigure[], least: number) {
  const largestSize = Math.max(...figures.map(figure => figure.size));
  const scales = figures.map(({ size, sizeFactor }) => {
    const ownLeast = sizeFactor > 1 ? LEAST_SCALE_IF_BIG : least;
    return clamp((size / largestSize) ** SIZE_POWER, ownLeast, 1) * sizeFactor;
  });
  return scales.map(scale => scale / Math.max(...scales));
}
