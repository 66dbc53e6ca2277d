import { scalePoint } from '../../../../../common/geometry';
import { densify } from '../../../sketchbook/strokes/regions';
import { detectValleys } from '../../raster/fields';
import { resizePlane } from '../../raster/filters';
import { createPlane, meanAlong, type Plane } from '../../raster/plane';
import type { Candidate } from './candidateLines';
import { relaxLine } from './smoothing';
import { traceRidges } from './traceRidges';
import { VIEW } from '../view';

/** On a copy this many times smaller, single hairs vanish and a soft shadow becomes a thin line. */
const SHRINK = 4;
const SMALL_VIEW = { width: VIEW.width / SHRINK, height: VIEW.height / SHRINK };
/** Folds are fainter than the lines that `traceRidges` was tuned on, by this factor. */
const GAIN = 2;
const MIN_LENGTH_PX = 56;
/** In levels of 255. It is what is left of the fur's texture on the small copy. */
const NOISE = 3.5;
const RELAXING_PASSES = 4;

/** In fur or hair, a leg or a lock has no edge, and shows only as the soft shadow beside it. */
export function findSoftFolds(lightness: Plane, mask: Plane): Candidate[] {
  const { strength, across } = detectValleys(
    resizePlane(lightness, SMALL_VIEW),
    resizePlane(mask, SMALL_VIEW),
  );
  const amplified = createPlane(strength, pixel => strength.data[pixel] * GAIN);

  return traceRidges({ strength: amplified, across })
    .filter(ridge => ridge.length * SHRINK >= MIN_LENGTH_PX)
    .map(ridge => {
      const fullSize = relaxLine(ridge, RELAXING_PASSES).map(point => scalePoint(point, SHRINK));
      return { line: densify(fullSize, 1), clarity: meanAlong(strength, ridge) / NOISE };
    });
}
