import { orderBy, sortBy, uniq, uniqWith } from 'es-toolkit';
import fitCurve from 'fit-curve';
import { distance, interpolatePoint, measureLength } from '../../../../../common/geometry';
import { flattenPath } from '../../../sketchbook/format/readSketch';
import { densify } from '../../../sketchbook/strokes/regions';
import { downsampleLine, isRing, measureTurn, pointAlong, type Polyline } from '../../raster/lines';
import { drawEllipse, fitEllipse, measureFitError } from './ellipses';

const MIN_BEND_RADIANS = 1;
/** A turn is judged from this far to each side. A corner still turns from further off, and a tuft does not. */
const REACH_PX = { bend: 8, corner: 20 };
const PASSES_PER_TOLERANCE_PX = 7;
/** In each pass, a point moves this share of the way to the middle of its neighbours. */
const RELAXING_SHARE = 0.6;
/** Curves are fitted to points about this far apart. */
const FITTING_GAP_PX = 5;
/** An arc is drawn as a whole ellipse when it covers this much of one, and fits it this closely. */
const ELLIPSE = { minLengthPx: 20, minShare: 0.75, maxErrorPx: 1.6, maxErrorInRadii: 0.045 };

/** A traced line as a steady hand would draw it, straying by about `tolerancePx` at most. */
export const smoothLine = (line: Polyline, tolerancePx: number): Polyline =>
  snapToEllipse(line) ?? smoothBetweenCorners(line, tolerancePx);

function snapToEllipse(line: Polyline) {
  if (line.length < ELLIPSE.minLengthPx) return undefined;
  const ellipse = fitEllipse(line);
  const ring = drawEllipse(ellipse);
  const maxError = Math.min(
    ELLIPSE.maxErrorPx,
    ELLIPSE.maxErrorInRadii * Math.min(...ellipse.radii),
  );
  const fits = measureFitError(ellipse, line) <= maxError;
  const coversEnough = measureLength(line) >= ELLIPSE.minShare * measureLength(ring);
  return fits && coversEnough ? densify(ring, 1) : undefined;
}

/** Unlike `smoothLine`, this never closes an arc. */
export function smoothBetweenCorners(line: Polyline, tolerancePx: number) {
  const corners = findBends(line).filter(
    index => Math.abs(measureTurn(line, index, REACH_PX.corner)) >= MIN_BEND_RADIANS,
  );
  const relaxed = relaxLine(line, PASSES_PER_TOLERANCE_PX * tolerancePx, corners);
  const curves = splitAt(relaxed, corners).flatMap(piece => fitBeziers(piece, tolerancePx));
  return densify(curves, 1);
}

export const splitAtBends = (line: Polyline) => splitAt(line, findBends(line));

function splitAt(line: Polyline, indices: number[]) {
  const breaks = uniq([0, ...indices, line.length - 1]);
  return breaks.slice(1).map((end, previous) => line.slice(breaks[previous], end + 1));
}

/** The index of the sharpest point of each bend, in order. */
function findBends(line: Polyline) {
  const sharp = line
    .map((point, index) => ({
      point,
      index,
      turn: Math.abs(measureTurn(line, index, REACH_PX.bend)),
    }))
    .filter(({ turn }) => turn >= MIN_BEND_RADIANS);
  const sharpest = uniqWith(
    orderBy(sharp, ['turn'], ['desc']),
    (a, b) => distance(a.point, b.point) <= REACH_PX.bend,
  );
  return sortBy(sharpest, ['index']).map(({ index }) => index);
}

/** Laplacian smoothing, which eases each point towards its neighbours. Corners and open ends stay put. */
export function relaxLine(line: Polyline, passes: number, corners: number[] = []) {
  const ends = [0, line.length - 1];
  const keepsEnds = !isRing(line) || ends.some(end => corners.includes(end));
  const pinned = new Set(keepsEnds ? [...ends, ...corners] : corners);
  let relaxed = line;
  for (let pass = 0; pass < passes; pass++) {
    relaxed = relaxed.map((point, i, all) => {
      const middle = interpolatePoint(pointAlong(all, i - 1), pointAlong(all, i + 1), 0.5);
      return pinned.has(i) ? point : interpolatePoint(point, middle, RELAXING_SHARE);
    });
  }
  return relaxed;
}

function fitBeziers(line: Polyline, tolerancePx: number): Polyline {
  const innerPoints = Math.ceil(line.length / FITTING_GAP_PX);
  const pairs = downsampleLine(innerPoints + 2, line).map(({ x, y }) => [x, y]);
  const curves = fitCurve(pairs, tolerancePx ** 2);
  if (curves.length === 0) return line;
  const [[start]] = curves;
  const commands = curves.map(([, ...controlsAndEnd]) => `C${controlsAndEnd.join(' ')}`);
  return flattenPath(`M${start} ${commands.join(' ')}`)[0];
}
