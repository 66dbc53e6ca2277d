import { chunk } from 'es-toolkit';
import {
  crossProduct,
  lineThrough,
  offsetPoint,
  signedDistance,
  type Line,
} from '../../../../common/paper/line';
import { dilate } from '../raster/filters';
import { cv, withMats } from '../raster/openCv';
import { pointToIndex, type Plane } from '../raster/plane';
import { listPixels, paintMask } from './masks';
import { sampleSegment, type Segment } from './quads';

// Lengths are at 1.7 pixels a millimetre. The numbers were chosen on generated ruled pages.

/** Unlike a learner's parallel lines, rules are many, dead straight, and run to the page's edge. */
const MIN_RULES = 8;
const MIN_RULE_SHARE_OF_WIDTH = 0.4;
const MIN_MARGIN_PIXELS = 150;
const HOUGH_ANGLE_STEP_RADIANS = Math.PI / 240;
const MAX_GAP_PX = 4;
/** The sine of the largest angle between two lines that count as parallel. */
const MAX_PARALLEL_SINE = 0.06;
const MIN_SPACING_PX = 5;
const RULE_RADIUS_PX = 2;

/** The printed lines of ruled or squared paper, among a page's thin lines. Empty on plain paper. */
export function maskRuling(thinLines: Plane, isInMargin: (pixel: number) => boolean): Plane {
  // The search is slow, and most pages have nothing in their margins.
  const couldBeRuled = listPixels(thinLines).filter(isInMargin).length >= MIN_MARGIN_PIXELS;
  const segments = couldBeRuled ? detectSegments(thinLines) : [];
  const reachingMargin = segments
    .filter(({ from, to }) => [from, to].some(end => isInMargin(pointToIndex(thinLines, end))))
    .map(({ from, to }) => lineThrough(from, to));
  const isRuled = reachingMargin.some(line => countParallels(line, reachingMargin) >= MIN_RULES);
  if (!isRuled) return paintMask(thinLines, []);

  // A rule fades in and out of sight, so each is followed right across the page.
  const diagonal = Math.hypot(thinLines.width, thinLines.height);
  const pixels = segments
    .map(({ from, to }) => lineThrough(from, to))
    .flatMap(line =>
      sampleSegment({ from: offsetPoint(line, -diagonal), to: offsetPoint(line, diagonal) }),
    )
    .map(point => pointToIndex(thinLines, point));
  return dilate(paintMask(thinLines, [pixels]), RULE_RADIUS_PX);
}

function countParallels(line: Line, lines: Line[]) {
  const offsets = lines
    .filter(other => Math.abs(crossProduct(line, other)) <= MAX_PARALLEL_SINE)
    .map(other => signedDistance(line, other))
    .sort((a, b) => a - b);
  return offsets.filter((offset, i) => i === 0 || offset - offsets[i - 1] >= MIN_SPACING_PX).length;
}

function detectSegments(mask: Plane): Segment[] {
  const minLength = Math.round(MIN_RULE_SHARE_OF_WIDTH * Math.min(mask.width, mask.height));
  const minVotes = Math.round(minLength / 2);
  return withMats(own => {
    const source = own(cv.matFromArray(mask.height, mask.width, cv.CV_8U, mask.data));
    const found = own(new cv.Mat());
    cv.HoughLinesP(source, found, 1, HOUGH_ANGLE_STEP_RADIANS, minVotes, minLength, MAX_GAP_PX);
    return chunk([...found.data32S], 4).map(([x1, y1, x2, y2]) => ({
      from: { x: x1, y: y1 },
      to: { x: x2, y: y2 },
    }));
  });
}
