import type { Point } from '../../../../../common/geometry';
import { quantile } from '../../../../../common/statistics';
import type { Polyline } from '../../raster/lines';
import { sampleBilinear, type Plane } from '../../raster/plane';

/** This share of a line may be fainter than its contrast says. */
const FAINT_SHARE = 0.3;

/** How much darker most of a line is than the points beside it, in levels of 255. */
export function measureLineContrast(
  line: Polyline,
  stepAside: (point: Point) => Point,
  lightness: Plane,
) {
  const drops = line.map(
    point => sampleBilinear(lightness, stepAside(point)) - sampleBilinear(lightness, point),
  );
  return quantile(drops, FAINT_SHARE);
}
