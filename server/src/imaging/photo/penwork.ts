import { interpolatePoint, measureLength } from '../../../../common/geometry';
import { densify } from '../../sketchbook/strokes/regions';
import { centreLinesOf } from './centreLines';
import { contoursOf, maskInside, type Contour } from './contours';
import { ellipseThrough, rimOf } from './ellipses';
import { gaussianBlur, distanceTransform } from '../raster/filters';
import { joined } from './joining';
import { convexHull, longestFirst, type Polyline } from '../raster/lines';
import { threshold, meanAlong, createPlane, type Plane } from '../raster/plane';

const SHORTEST_STROKE = 9;
const DOT = { leastArea: 12, mostArea: 2500, mostStretch: 3, leastInked: 0.72 };
const THROUGH_CROSSING = { widestGap: 12, sharpestBend: 0.9 };
const ROUND_CORNER = { widestGap: 3, sharpestBend: 2.6 };

/** Reads marks on paper back into what the pen did: strokes and dots, the largest first. */
export function penworkIn(marks: Plane): { strokes: Polyline[]; dots: Polyline[] } {
  const ink = threshold(gaussianBlur(marks, 1), 0.35);
  const depth = distanceTransform(ink);
  const dots = contoursOf(ink, DOT.leastArea)
    .filter(mark => isDot(mark, ink))
    .map(dot => dot.points);
  const inDots = maskInside(dots, ink).data;
  const lineInk = createPlane(ink, pixel => ink.data[pixel] * (1 - inDots[pixel]));
  return { strokes: strokesIn(lineInk, depth), dots: dots.map(dot => rimOf(ovalRound(dot))) };
}

/** A roundish mark that touches no line, and is solid but for a glint. */
function isDot({ points, area, isHole }: Contour, ink: Plane) {
  if (isHole || area > DOT.mostArea) return false;
  const oval = ovalRound(points);
  const [narrow, wide] = [Math.min(...oval.radii), Math.max(...oval.radii)];
  const inside = [0.4, 0.6, 0.8].flatMap(share =>
    rimOf(oval).map(point => interpolatePoint(oval.centre, point, share)),
  );
  return wide < DOT.mostStretch * narrow && meanAlong(ink, inside) > DOT.leastInked;
}

const ovalRound = (points: Polyline) => ellipseThrough(densify(convexHull(points), 1));

function strokesIn(ink: Plane, depth: Plane) {
  // Thinning grows a twig towards each bump in a thick stroke, no longer than the stroke is wide.
  const pieces = centreLinesOf(ink).filter(
    line => measureLength(line) > 2 * meanAlong(depth, line) + 1,
  );
  const strokes = joined(joined(pieces, THROUGH_CROSSING), ROUND_CORNER);
  return longestFirst(strokes.filter(line => measureLength(line) >= SHORTEST_STROKE));
}
