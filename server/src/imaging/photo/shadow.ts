import { quantiles } from '../../../../common/statistics';
import type { Region } from '../../sketchbook/strokes/regions';
import { filterAtHalfSize, gaussianBlur, medianBlur } from '../raster/filters';
import { createPlane, sampleWithin, type Plane } from '../raster/plane';
import type { CloseUp } from './closeUp';
import { despeckle } from './lines/contours';
import { maskToRegion } from './masks';

/** A shadow is among this darkest share of the subject. */
const MAX_SHADOW_SHARE = 0.3;
/** It is also this many levels of 255 darker than the lit side, which is this quantile. */
const MIN_DROP_LEVELS = 30;
const LIT_QUANTILE = 0.75;
/** These filters leave only the broad shapes, as squinting does. */
const MEDIAN_RADIUS_PX = 7;
const BLUR_SIGMA_PX = 2;
const MIN_PATCH_AREA_PX = 500;

/**
 * The subject's broad shadows, as a single mask that is hatched in a single step. A photo must
 * not be split into several layers of darkness: see the legal review in docs/releasing.md.
 */
export function findShadow(lightness: Plane, mask: Plane): Plane {
  const broad = gaussianBlur(
    filterAtHalfSize(medianBlur, lightness, MEDIAN_RADIUS_PX),
    BLUR_SIGMA_PX,
  );
  const [dark, lit] = quantiles(sampleWithin(broad, mask), MAX_SHADOW_SHARE, LIT_QUANTILE);
  // One more level takes in the whole of an evenly dark patch.
  const limit = Math.min(dark + 1, lit - MIN_DROP_LEVELS);
  const shadow = createPlane(mask, pixel => (broad.data[pixel] <= limit ? mask.data[pixel] : 0));
  return despeckle(shadow, MIN_PATCH_AREA_PX);
}

/** Hatching stops where the outline does, at the edge of the photo. */
export function createShadowRegion(shadow: Plane, { isInPhoto }: CloseUp): Region {
  const isInShadow = maskToRegion(shadow);
  return point => isInShadow(point) && isInPhoto(point);
}
