import { clamp } from '../../../../../common/geometry';
import type { SceneFigure } from '../sceneFigure';

/** Sizes are ranks from 1 to 5. This power spreads them, so that a dog is smaller than a child. */
const SIZE_POWER = 1.4;

/** Each figure's scale beside the others, the largest being 1. `least` keeps a mouse drawable. */
export function chooseScales(figures: SceneFigure[], least: number) {
  const largestSize = Math.max(...figures.map(figure => figure.size));
  const scales = figures.map(
    ({ size, sizeFactor }) => clamp((size / largestSize) ** SIZE_POWER, least, 1) * sizeFactor,
  );
  return scales.map(scale => scale / Math.max(...scales));
}
