import simplify from 'simplify-js';
import { distance } from '../../../../common/geometry';
import { contoursOf } from './contours';
import { ellipseThrough, rimOf, strayFrom } from './ellipses';
import { distanceTransform } from '../raster/filters';
import { convexHull, type Polyline } from '../raster/lines';
import { indexToPoint, type Plane } from '../raster/plane';

const ENVELOPE_TOLERANCE = 22;
const MOST_MASSES = 3;
const SMALLEST_MASS = 30;
/** A much smaller circle would only fill a corner that the last one left. */
const LEAST_SHARE_OF_LAST = 0.4;
/** Two masses may overlap until their centres are this share of their radii apart. */
const MASS_SPACING = 0.85;
/** A subject whose edge strays less than this from an ellipse needs no other shape. */
const OVAL_STRAY = 5;

/** An artist's block-in: a few straight lines round the whole, and a circle for each big mass. */
export function constructionOf(mask: Plane): Polyline[] {
  const edge = contoursOf(mask).flatMap(contour => contour.points);
  const oval = ellipseThrough(edge);
  if (strayFrom(oval, edge) < OVAL_STRAY) return [rimOf(oval)];
  return [simplify(convexHull(edge), ENVELOPE_TOLERANCE, true), ...massesIn(mask)];
}

function massesIn(mask: Plane): Polyline[] {
  const depth = distanceTransform(mask).data;
  const masses: Polyline[] = [];
  let pixels = [...depth.keys()].filter(pixel => depth[pixel] >= SMALLEST_MASS);
  while (pixels.length > 0 && masses.length < MOST_MASSES) {
    const deepest = pixels.reduce((a, b) => (depth[b] > depth[a] ? b : a));
    const [centre, radius] = [indexToPoint(mask, deepest), depth[deepest]];
    masses.push(rimOf({ centre, radii: [radius, radius], angle: 0 }));
    pixels = pixels
      .filter(pixel => depth[pixel] >= LEAST_SHARE_OF_LAST * radius)
      .filter(
        pixel =>
          distance(indexToPoint(mask, pixel), centre) >= MASS_SPACING * (radius + depth[pixel]),
      );
  }
  return masses;
}
