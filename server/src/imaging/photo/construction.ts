import { maxBy, range } from 'es-toolkit';
import simplify from 'simplify-js';
import { distance } from '../../../../common/geometry';
import { isChildLevel, type Level } from '../../../../common/levels';
import type { Shape } from '../../sketchbook/format/sketch';
import { distanceTransform } from '../raster/filters';
import { convexHull, type Polyline } from '../raster/lines';
import { indexToPoint, SAMPLE_STRIDE, type Plane } from '../raster/plane';
import { findContours } from './lines/contours';
import { drawCircle, drawEllipse, fitEllipse, measureFitError } from './lines/ellipses';
import { createConstructionLine } from './shapes';

/** The straight lines round the whole may cut this far into it. */
const ENVELOPE_TOLERANCE_PX = 22;
const MAX_CIRCLES = 3;
const MIN_RADIUS_PX = 30;
/** A much smaller circle would only fill a corner that the last one left. */
const MIN_SHARE_OF_LAST_RADIUS = 0.4;
/** Two circles may overlap until their centres are this share of their summed radii apart. */
const MIN_SPACING_SHARE = 0.85;
/** A subject whose edge is this near to an ellipse needs no other shape. */
const MAX_ELLIPSE_ERROR_PX = 5;

/** What Teen and Adult lay in first: a few straight lines round the whole, and a circle for each big mass. */
export function blockIn(mask: Plane, level: Level): Shape[] {
  if (isChildLevel(level)) return [];
  const edge = findContours(mask).flatMap(contour => contour.points);
  const ellipse = fitEllipse(edge);
  if (measureFitError(ellipse, edge) < MAX_ELLIPSE_ERROR_PX) {
    return [createConstructionLine(drawEllipse(ellipse))];
  }
  const envelope = simplify(convexHull(edge), ENVELOPE_TOLERANCE_PX, true);
  return [envelope, ...inscribeCircles(mask)].map(line => createConstructionLine(line));
}

/** The biggest circles that fit inside the mask. A pixel's depth is the radius of the one centred on it. */
function inscribeCircles(mask: Plane): Polyline[] {
  const depth = distanceTransform(mask).data;
  const circles: Polyline[] = [];
  let centres = range(0, depth.length, SAMPLE_STRIDE).filter(
    pixel => depth[pixel] >= MIN_RADIUS_PX,
  );

  while (circles.length < MAX_CIRCLES) {
    const deepest = maxBy(centres, pixel => depth[pixel]);
    if (deepest === undefined) break;
    const centre = indexToPoint(mask, deepest);
    const radius = depth[deepest];
    circles.push(drawCircle(centre, radius));

    const isBigEnough = (pixel: number) => depth[pixel] >= MIN_SHARE_OF_LAST_RADIUS * radius;
    const isFarEnough = (pixel: number) =>
      distance(indexToPoint(mask, pixel), centre) >= MIN_SPACING_SHARE * (radius + depth[pixel]);
    centres = centres.filter(isBigEnough).filter(isFarEnough);
  }
  return circles;
}
