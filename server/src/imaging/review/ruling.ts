import type { Point } from '../../../../common/geometry';
import {
  signedDistance,
  lineThrough,
  offsetPoint,
  crossProduct,
  type Line,
} from '../../../../common/paper/line';
import { densify } from '../../sketchbook/strokes/regions';
import { dilate } from '../raster/filters';
import { pointToIndex, type Plane } from '../raster/plane';
import { cv, withMats } from '../raster/openCv';
import { maskOf, pixelsOf } from './masks';

/** Unlike a learner's parallel lines, rules are many, dead straight, and run to the page's edge. */
const LEAST_RULES = 8;
/** As a share of the page's shorter side. */
const SHORTEST_RULE = 0.4;
const LEAST_EDGE_PIXELS = 150;
const ANGLE_STEP = Math.PI / 240;
const LONGEST_GAP = 4;
const PARALLEL = 0.06;
const LEAST_SPACING = 5;
const RULE_RADIUS = 3;

type Segment = [Point, Point];

const lineOf = (ends: Segment) => lineThrough(...ends);

/** The printed lines of ruled or squared paper, among a page's thin lines. Empty on plain paper. */
export function rulingIn(thinLines: Plane, isAtPageEdge: (pixel: number) => boolean): Plane {
  // The search is slow, and most pages have nothing near their edges.
  const couldBeRuled = pixelsOf(thinLines).filter(isAtPageEdge).length >= LEAST_EDGE_PIXELS;
  const segments = couldBeRuled ? straightSegmentsIn(thinLines) : [];
  const toEdge = segments
    .filter(ends => ends.some(end => isAtPageEdge(pointToIndex(thinLines, end))))
    .map(lineOf);
  const isRuled = toEdge.some(line => countParallels(line, toEdge) >= LEAST_RULES);
  if (!isRuled) return maskOf(thinLines, []);

  // A rule fades in and out of sight, so each is followed right across the page.
  const reach = Math.hypot(thinLines.width, thinLines.height);
  const rules = segments
    .map(lineOf)
    .map(line =>
      densify([offsetPoint(line, -reach), offsetPoint(line, reach)], 1).map(point =>
        pointToIndex(thinLines, point),
      ),
    );
  return dilate(maskOf(thinLines, rules), RULE_RADIUS);
}

function countParallels(line: Line, lines: Line[]) {
  const offsets = lines
    .filter(other => Math.abs(crossProduct(line, other)) <= PARALLEL)
    .map(other => signedDistance(line, other))
    .sort((a, b) => a - b);
  return offsets.filter((offset, i) => i === 0 || offset - offsets[i - 1] >= LEAST_SPACING).length;
}

function straightSegmentsIn(mask: Plane): Segment[] {
  const shortest = Math.round(SHORTEST_RULE * Math.min(mask.width, mask.height));
  return withMats(own => {
    const pixels = own(cv.matFromArray(mask.height, mask.width, cv.CV_8U, mask.data));
    const found = own(new cv.Mat());
    cv.HoughLinesP(pixels, found, 1, ANGLE_STEP, shortest >> 1, shortest, LONGEST_GAP);
    const ends = found.data32S;
    const endAt = (i: number): Point => ({ x: ends[i], y: ends[i + 1] });
    return Array.from({ length: ends.length / 4 }, (_, i) => [endAt(4 * i), endAt(4 * i + 2)]);
  });
}
