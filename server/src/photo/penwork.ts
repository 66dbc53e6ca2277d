import { between, lengthOf } from '../../../common/geometry';
import { densify } from '../drawing/regions';
import { centreLinesOf } from './centreLines';
import { contoursOf, maskInside, type Contour } from './contours';
import { ellipseThrough, rimOf } from './ellipses';
import { blurred, depthIn } from '../pictures/filters';
import { joined } from './joining';
import { hullOf, longestFirst, type Line } from '../pictures/lines';
import { maskAbove, meanAlong, planeOf, type Plane } from '../pictures/plane';

const SHORTEST_STROKE = 9;
const DOT = { leastArea: 12, mostArea: 2500, mostStretch: 3, leastInked: 0.72 };
const THROUGH_CROSSING = { widestGap: 12, sharpestBend: 0.9 };
const ROUND_CORNER = { widestGap: 3, sharpestBend: 2.6 };

/** Reads marks on paper back into what the pen did: strokes and dots, the largest first. */
export function penworkIn(marks: Plane): { strokes: Line[]; dots: Line[] } {
  const ink = maskAbove(blurred(marks, 1), 0.35);
  const depth = depthIn(ink);
  const dots = contoursOf(ink, DOT.leastArea)
    .filter(mark => isDot(mark, ink))
    .map(dot => dot.points);
  const inDots = maskInside(dots, ink).data;
  const lineInk = planeOf(ink, pixel => ink.data[pixel] * (1 - inDots[pixel]));
  return { strokes: strokesIn(lineInk, depth), dots: dots.map(dot => rimOf(ovalRound(dot))) };
}

/** A roundish mark that touches no line, and is solid but for a glint. */
function isDot({ points, area, isHole }: Contour, ink: Plane) {
  if (isHole || area > DOT.mostArea) return false;
  const oval = ovalRound(points);
  const [narrow, wide] = [Math.min(...oval.radii), Math.max(...oval.radii)];
  const inside = [0.4, 0.6, 0.8].flatMap(share =>
    rimOf(oval).map(point => between(oval.centre, point, share)),
  );
  return wide < DOT.mostStretch * narrow && meanAlong(ink, inside) > DOT.leastInked;
}

const ovalRound = (points: Line) => ellipseThrough(densify(hullOf(points), 1));

function strokesIn(ink: Plane, depth: Plane) {
  // Thinning grows a twig towards each bump in a thick stroke, no longer than the stroke is wide.
  const pieces = centreLinesOf(ink).filter(line => lengthOf(line) > 2 * meanAlong(depth, line) + 1);
  const strokes = joined(joined(pieces, THROUGH_CROSSING), ROUND_CORNER);
  return longestFirst(strokes.filter(line => lengthOf(line) >= SHORTEST_STROKE));
}
