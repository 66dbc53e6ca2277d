import { clamp } from '../../../../../common/geometry';
import type { SceneFigure } from '../sceneFigure';

/** Each figure's scale beside the others, the largest being 1. `least` keeps a mouse drawable. */
export function chooseScales(figures: SceneFigure[], least: number) {
  const largestSize = Math.max(...figures.map(figure => figure.size));
  const scales = figures.map(
    ({ size, sizeFactor }) => clamp(size / largestSize, least, 1) * sizeFactor,
  );
  return scales.map(scale => scale / Math.max(...scales));
}
