import fitCurve from 'fit-curve';
import { interpolatePoint, distance, measureLength } from '../../../../common/geometry';
import { flattenPath } from '../../sketchbook/format/readSketch';
import { densify } from '../../sketchbook/strokes/regions';
import { ellipseThrough, rimOf, strayFrom } from './ellipses';
import { isRing, pointAlong, downsampleLine, measureTurn, type Polyline } from '../raster/lines';

const CORNER = { reach: 8, farReach: 20, leastTurn: 1 };
const PASSES_PER_TOLERANCE = 7;
const FITTING_GAP = 5;
/** An arc is drawn as a whole ellipse when it covers this much of one, and strays this little. */
const ELLIPSE = { leastPoints: 20, leastCover: 0.75, mostStray: 1.6, strayPerRadius: 0.045 };

/** A traced line as a steady hand would draw it, straying by about `tolerance` pixels at most. */
export const smoothed = (line: Polyline, tolerance: number): Polyline =>
  densify(asEllipse(line) ?? asCurves(line, tolerance), 1);

function asEllipse(line: Polyline) {
  if (line.length < ELLIPSE.leastPoints) return undefined;
  const ellipse = ellipseThrough(line);
  const rim = rimOf(ellipse);
  const stray = strayFrom(ellipse, line);
  const fits =
    stray <= Math.min(ELLIPSE.mostStray, ELLIPSE.strayPerRadius * Math.min(...ellipse.radii));
  return fits && measureLength(line) >= ELLIPSE.leastCover * measureLength(rim) ? rim : undefined;
}

function asCurves(line: Polyline, tolerance: number) {
  // A true corner still turns when seen from further along the line. A tuft of fur does not.
  const corners = bendsIn(line).filter(
    i => Math.abs(measureTurn(line, i, CORNER.farReach)) >= CORNER.leastTurn,
  );
  const calm = relaxed(line, new Set(corners), PASSES_PER_TOLERANCE * tolerance);
  return splitAt(corners, calm).flatMap(piece => fitted(piece, tolerance));
}

export const splitAtBends = (line: Polyline) => splitAt(bendsIn(line), line);

function splitAt(indices: number[], line: Polyline) {
  const breaks = [...new Set([0, ...indices, line.length - 1])];
  return breaks.slice(1).map((end, i) => line.slice(breaks[i], end + 1));
}

function bendsIn(line: Polyline) {
  const turns = line.map((_, i) => Math.abs(measureTurn(line, i, CORNER.reach)));
  const sharpestFirst = [...turns.keys()]
    .filter(i => turns[i] >= CORNER.leastTurn)
    .sort((a, b) => turns[b] - turns[a]);
  const bends: number[] = [];
  for (const i of sharpestFirst) {
    if (bends.every(bend => distance(line[bend], line[i]) > CORNER.reach)) bends.push(i);
  }
  return bends.sort((a, b) => a - b);
}

/** Eases each point towards its neighbours. Corners and open ends stay where they are. */
function relaxed(line: Polyline, corners: Set<number>, passes: number) {
  const last = line.length - 1;
  const keepsEnds = !isRing(line) || corners.has(0) || corners.has(last);
  const pinned = keepsEnds ? new Set([0, last, ...corners]) : corners;
  let calm = line;
  for (let pass = 0; pass < passes; pass++) {
    calm = calm.map((point, i, all) => {
      const middle = interpolatePoint(pointAlong(all, i - 1), pointAlong(all, i + 1), 0.5);
      return pinned.has(i) ? point : interpolatePoint(point, middle, 0.6);
    });
  }
  return calm;
}

function fitted(line: Polyline, tolerance: number): Polyline {
  const guides = downsampleLine(2 + Math.ceil(line.length / FITTING_GAP), line);
  const curves = fitCurve(
    guides.map(({ x, y }) => [x, y]),
    tolerance ** 2,
  );
  if (curves.length === 0) return line;
  return flattenPath(`M${curves[0][0]} ${curves.map(curve => `C${curve.slice(1)}`).join(' ')}`)[0];
}
