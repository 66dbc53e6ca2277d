import { dilate, morphOpen } from '../raster/filters';
import { cv, withMats } from '../raster/openCv';
import { indexToPoint, type Plane } from '../raster/plane';
import { findRegions, paintMask, type Region } from './masks';

// Lengths are at 1.7 pixels a millimetre, and come from the sizes of real hands and crayons.

/** Half the width of the thinnest pencil. A drawn line is thinner. */
const SOLID_RADIUS_PX = 3;
/** Covers an object's blurred edge, and the tips that the opening rounds off. */
const FRINGE_PX = 8;
const MAX_HAND_SHARE_OF_PAGE = 0.15;
/** A band of sky or grass runs along a whole side, which is longer than this share of the width. */
const MAX_HAND_SHARE_OF_SIDE = 0.8;
/** A crayon is narrow, long for its width, and nearly fills the rectangle round it. */
const CRAYON = { maxWidthPx: 22, maxPixels: 6000, minElongation: 7, minFill: 0.8 };

/** The parts of a mask that lie on the page and were not drawn on it: hands, thumbs and crayons. */
export function maskObjects(mask: Plane, depth: Plane): Plane {
  const objects = findRegions(morphOpen(mask, SOLID_RADIUS_PX))
    .filter(region => region.length <= depth.data.length * MAX_HAND_SHARE_OF_PAGE)
    .filter(region => reachesInFromEdge(region, depth) || isCrayonShaped(region, depth));
  return dilate(paintMask(mask, objects), FRINGE_PX);
}

export const countEdgePixels = (region: Region, depth: Plane) =>
  region.filter(pixel => depth.data[pixel] <= 1).length;

function reachesInFromEdge(region: Region, depth: Plane) {
  const contact = countEdgePixels(region, depth);
  return contact > 0 && contact <= Math.min(depth.width, depth.height) * MAX_HAND_SHARE_OF_SIDE;
}

function isCrayonShaped(region: Region, page: Plane) {
  if (region.length > CRAYON.maxPixels) return false;
  const { size } = withMats(own => {
    const coordinates = region
      .map(pixel => indexToPoint(page, pixel))
      .flatMap(({ x, y }) => [x, y]);
    return cv.minAreaRect(own(cv.matFromArray(region.length, 1, cv.CV_32SC2, coordinates)));
  });
  const width = Math.min(size.width, size.height);
  const length = Math.max(size.width, size.height);
  return (
    width <= CRAYON.maxWidthPx &&
    length >= width * CRAYON.minElongation &&
    region.length >= width * length * CRAYON.minFill
  );
}
