import simplify from 'simplify-js';
import { measureBounds, type Box, type Point, type Size } from '../../../../common/geometry';
import { contoursOf, maskInside } from './contours';
import { gaussianBlur, morphClose, cropPlane, distanceTransform, dilate } from '../raster/filters';
import type { Polyline } from '../raster/lines';
import { threshold, meanAlong, createPlane, sampleWithin, type Plane } from '../raster/plane';
import { quantiles } from '../../../../common/statistics';
import { frameAround, inPhoto, inView, VIEW } from './view';

const WIDEST_MARK_RADIUS = 13;
const PAPER = { leastLightness: 100, leastBlankShare: 0.7, margin: 8 };
/** Ink is measured as the share of the paper's lightness that it takes away. */
const INK = { ofGrain: 0.045, faintest: 0.04 };
const LEAST_OUTLINED_SHARE = 0.975;
/** How far a sheet's side may curve, as a share of its size. */
const MOST_BOW = 0.018;
const SMALLEST_MARK = 12;
const SMALLEST_DRAWING = 60;

/** Whether what was cut out has four straight sides, as a sheet on a desk does. */
export function isSheet(edge: Polyline) {
  const { width, height } = measureBounds(edge);
  const corners = simplify(edge, MOST_BOW * Math.max(width, height), true).slice(1, -1);
  return corners.length <= 4;
}

/** The marks on a page of mostly blank paper, as a mask that they fill. */
export function marksOnPage(lightness: Plane, page: Point[]): Plane | undefined {
  const frame = frameAround(measureBounds(page));
  const pageIn = (shown: Box) => {
    const depth = distanceTransform(maskInside([page.map(inView(shown))], VIEW));
    return threshold(depth, (PAPER.margin * frame.width) / shown.width);
  };
  const area = pageIn(frame);
  const { ink, paper } = inkIn(lightness, frame);
  const isLight = quantiles(sampleWithin(paper, area), 0.5)[0] >= PAPER.leastLightness;
  const isBlank = quantiles(sampleWithin(ink, area), PAPER.leastBlankShare)[0] <= INK.ofGrain;
  if (!isLight || !isBlank) return undefined;

  const marks = edgesOf(marksIn(ink, area));
  const { width, height } = measureBounds(marks);
  if (Math.min(width, height) < SMALLEST_DRAWING) return undefined;

  const closeUp = frameAround(measureBounds(marks.map(inPhoto(frame))));
  return marksIn(inkIn(lightness, closeUp).ink, pageIn(closeUp));
}

export const cornersOf = ({ width, height }: Size): Point[] => [
  { x: 0, y: 0 },
  { x: width, y: 0 },
  { x: width, y: height },
  { x: 0, y: height },
];

/** Whether a dark line runs all round what was cut out, as it does round a cartoon. */
export function isOutlined(lightness: Plane, edge: Polyline) {
  const frame = frameAround(measureBounds(edge));
  const ring = edge.map(inView(frame));
  const marks = marksIn(inkIn(lightness, frame).ink, maskInside([ring], VIEW));
  return meanAlong(dilate(marks, 5), ring) >= LEAST_OUTLINED_SHARE;
}

/** Whether marks run from one side of the photo to the other, as the joints of tiles or planks do. */
export function isPatterned(lightness: Plane) {
  const frame = frameAround(measureBounds(cornersOf(lightness)));
  const corners = cornersOf(lightness).map(inView(frame));
  const marks = marksIn(inkIn(lightness, frame).ink, maskInside([corners], VIEW));
  const [marked, whole] = [measureBounds(edgesOf(marks)), measureBounds(corners)];
  return Math.min(whole.width - marked.width, whole.height - marked.height) < PAPER.margin;
}

const edgesOf = (marks: Plane) => contoursOf(marks, SMALLEST_MARK).flatMap(mark => mark.points);

function inkIn(lightness: Plane, frame: Box) {
  const seen = gaussianBlur(cropPlane(lightness, frame, VIEW), 0.8);
  const paper = morphClose(seen, WIDEST_MARK_RADIUS);
  const ink = createPlane(VIEW, pixel => 1 - (seen.data[pixel] + 1) / (paper.data[pixel] + 1));
  return { ink, paper };
}

/** Each line is cut at a share of its own darkness, so that bold ones do not run together. */
function marksIn(ink: Plane, area: Plane) {
  const [grain, boldest] = quantiles(sampleWithin(ink, area), 0.4, 0.998);
  const faintest = Math.max(INK.faintest, 2.2 * grain, boldest / 4);
  const peaks = dilate(ink, 3).data;
  return createPlane(VIEW, pixel =>
    ink.data[pixel] > Math.max(faintest, 0.6 * peaks[pixel]) ? area.data[pixel] : 0,
  );
}
