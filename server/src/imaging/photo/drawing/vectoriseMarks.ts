import { interpolatePoint, measureLength } from '../../../../../common/geometry';
import { densify } from '../../../sketchbook/strokes/regions';
import { distanceTransform, gaussianBlur } from '../../raster/filters';
import { convexHull, sortLongestFirst, type Polyline } from '../../raster/lines';
import { meanAlong, threshold, type Plane } from '../../raster/plane';
import { fillPolygons, findContours, type Contour } from '../lines/contours';
import { drawEllipse, fitEllipse } from '../lines/ellipses';
import { joinLines, type JoinLimits } from '../lines/joining';
import { subtractMask } from '../masks';
import { traceCentreLines } from './centreLines';

/** A blur that is cut below one half thickens the marks a little, which mends a grainy line. */
const MENDING = { sigmaPx: 1, level: 0.35 };
const MIN_STROKE_PX = 9;
const DOT = { minAreaPx: 12, maxAreaPx: 2500, maxAspectRatio: 3, minInkedShare: 0.72 };
/** A dot is tested for ink on rings at these shares of its radius. */
const DOT_PROBE_SHARES = [0.4, 0.6, 0.8];
const THROUGH_CROSSING: JoinLimits = { maxGapPx: 12, maxBendRadians: 0.9 };
const ROUND_CORNER: JoinLimits = { maxGapPx: 3, maxBendRadians: 2.6 };

/** Turns a mask of marks on paper into strokes and dots, the largest first. */
export function vectoriseMarks(marks: Plane): { strokes: Polyline[]; dots: Polyline[] } {
  const mended = threshold(gaussianBlur(marks, MENDING.sigmaPx), MENDING.level);
  const dots = findContours(mended, DOT.minAreaPx)
    .filter(contour => isDot(contour, mended))
    .map(contour => contour.points);
  return {
    strokes: traceStrokes(subtractMask(mended, fillPolygons(dots, mended))),
    dots: dots.map(dot => drawEllipse(fitEllipseToHull(dot))),
  };
}

/** A roundish mark that touches no line, and is solid but for a glint. */
function isDot({ points, area, isHole }: Contour, marks: Plane) {
  if (isHole || area > DOT.maxAreaPx) return false;
  const ellipse = fitEllipseToHull(points);
  const isRoundish = Math.max(...ellipse.radii) < DOT.maxAspectRatio * Math.min(...ellipse.radii);
  const probes = DOT_PROBE_SHARES.flatMap(share =>
    drawEllipse(ellipse).map(point => interpolatePoint(ellipse.centre, point, share)),
  );
  return isRoundish && meanAlong(marks, probes) > DOT.minInkedShare;
}

const fitEllipseToHull = (points: Polyline) => fitEllipse(densify(convexHull(points), 1));

function traceStrokes(marks: Plane) {
  const depth = distanceTransform(marks);
  const measureWidth = (line: Polyline) => 2 * meanAlong(depth, line) + 1;
  // Thinning leaves a spur at each bump of a thick stroke, no longer than the stroke is wide.
  const pieces = traceCentreLines(marks).filter(line => measureLength(line) > measureWidth(line));
  const strokes = joinLines(joinLines(pieces, THROUGH_CROSSING), ROUND_CORNER);
  return sortLongestFirst(strokes.filter(line => measureLength(line) >= MIN_STROKE_PX));
}
