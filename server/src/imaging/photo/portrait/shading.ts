import { findMedian } from '../../../../../common/statistics';
import type { Shape } from '../../../sketchbook/format/sketch';
import { meanAlong, sampleWithin, type Plane } from '../../raster/plane';
import { fillPolygons, findContours } from '../lines/contours';
import { subtractMask, uniteMasks } from '../masks';
import { findShadow } from '../shadow';
import { createHatchedArea } from '../shapes';
import { VIEW } from '../view';
import { maskBeard } from './beard';
import { pickLandmarks, type Face } from './face';
import { BARE_SKIN, ROUND_FEATURES } from './landmarks';
import type { HeadMasks } from './segmentHead';

/** Hair with less than this share of the skin's lightness is hatched all over. */
const DARK_HAIR_SHARE = 0.55;

/** The areas that Teen and Adult hatch, and the one mask that says where on them. */
export function planShading(
  lightness: Plane,
  face: Face,
  { hair, skin }: HeadMasks,
  isBearded: boolean,
): { areas: Shape[]; shadow: Plane } {
  const skinLightness = meanAlong(lightness, pickLandmarks(face, BARE_SKIN));
  const hasDarkHair = findMedian(sampleWithin(lightness, hair)) < DARK_HAIR_SHARE * skinLightness;
  const hairShadow = hasDarkHair ? hair : findShadow(lightness, hair);

  // Hatching among the eyes, nose and mouth would hide them. Skin is compared only with itself,
  // so that dark skin is never taken for shadow.
  const features = fillPolygons([pickLandmarks(face, ROUND_FEATURES)], VIEW);
  const skinShadow = subtractMask(findShadow(lightness, skin), features);

  const createAreas = (mask: Plane, part: string) =>
    findContours(mask)
      .filter(contour => !contour.isHole)
      .map(contour => createHatchedArea(contour.points, part));
  return {
    areas: [...createAreas(hair, 'hair'), ...createAreas(skin, 'face')],
    shadow: uniteMasks(
      hairShadow,
      isBearded ? uniteMasks(skinShadow, maskBeard(face)) : skinShadow,
    ),
  };
}
