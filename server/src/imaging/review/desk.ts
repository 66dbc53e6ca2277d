import { range } from 'es-toolkit';
import { interpolatePoint, type Point } from '../../../../common/geometry';
import type { Colour } from '../../../../common/paper/colour';
import { intersectLines, signedDistance, type Line } from '../../../../common/paper/line';
import { listSides, rectangle, type Quad } from '../../../../common/paper/quad';
import { isSheetShaped } from '../../../../common/paper/sheetShape';
import { morphClose, morphOpen } from '../raster/filters';
import { cv, withMats } from '../raster/openCv';
import { pointToIndex, type Plane } from '../raster/plane';
import { getColour, type Channels } from './channels';
import { createMask } from './masks';
import { sampleSegment, scaleAboutCentre } from './quads';

// The numbers were chosen on generated coloured pages, and checked on photos of paper on wood.

/** The desk's colours are sampled on the photo's frame, shrunk by each of these factors. */
const BORDER_SCALES = [0.995, 0.98, 0.965];
/** The side of one bin of the colour histogram, in levels. */
const BIN_LEVELS = 8;
/** Leaves a spare bin at each end, so that every colour's bin has neighbours. */
const BINS = 256 / BIN_LEVELS + 2;
/** The desk beside the page may be this much darker or lighter than at the photo's border. */
const LIGHT_FACTORS = [0.8, 0.9, 1, 1.08];
/** Specks of desk and gaps in the page up to this radius are ignored. */
const SPECK_RADIUS_PX = 2;
/** Each side of the page is looked for from these places along the photo's side. */
const PROBE_SHARES = range(14, 88, 2).map(percent => percent / 100);
const ON_LINE_PX = 1.5;
/** The probes stop just inside the paper, so the outline is grown by about a millimetre. */
const MARGIN_SCALE = 1.008;
/** The other probes may meet a thumb, or paint in the desk's own colour. */
const MIN_SHARE_ON_LINE = 0.55;

const STEPS = [-1, 0, 1];
const NEIGHBOUR_BINS = STEPS.flatMap(red =>
  STEPS.flatMap(green => STEPS.map(blue => (red * BINS + green) * BINS + blue)),
);

/** Whatever has a colour that the photo's border lacks, by histogram back-projection. */
export function maskForeground(photo: Channels): Plane {
  const [size] = photo;
  const frame = rectangle(size.width, size.height);
  const borderColours = BORDER_SCALES.flatMap(scale => listSides(scaleAboutCentre(frame, scale)))
    .flatMap(sampleSegment)
    .map(point => getColour(photo, pointToIndex(size, point)));

  const isDeskBin = new Uint8Array(BINS ** 3);
  for (const light of LIGHT_FACTORS) {
    for (const bin of new Set(borderColours.map(colour => findBin(colour, light)))) {
      for (const step of NEIGHBOUR_BINS) isDeskBin[bin + step] = 1;
    }
  }
  return createMask(size, pixel => !isDeskBin[findBin(getColour(photo, pixel), 1)]);
}

const quantise = (level: number) => 1 + Math.floor(Math.min(255, level) / BIN_LEVELS);

const findBin = (colour: Colour, light: number) =>
  (quantise(colour[0] * light) * BINS + quantise(colour[1] * light)) * BINS +
  quantise(colour[2] * light);

/** The foreground's corners, if it has a sheet's four straight sides. Its colours do not matter. */
export function fitSheet(foreground: Plane): Quad | undefined {
  const solid = morphOpen(morphClose(foreground, 1), SPECK_RADIUS_PX);
  const frame = rectangle(solid.width - 1, solid.height - 1);
  const [top, right, bottom, left] = range(4).map(side => fitSide(solid, frame, side));
  if (!top || !right || !bottom || !left) return undefined;
  const quad: Quad = [
    intersectLines(left, top),
    intersectLines(top, right),
    intersectLines(right, bottom),
    intersectLines(bottom, left),
  ];
  return isSheetShaped(quad, solid) ? scaleAboutCentre(quad, MARGIN_SCALE) : undefined;
}

/** Walks in from one side of the frame, and fits a line to where the foreground begins. */
function fitSide(foreground: Plane, frame: Quad, side: number): Line | undefined {
  const [start, end, farEnd, farStart] = range(4).map(i => frame[(side + i) % 4]);
  const hits = PROBE_SHARES.map(share =>
    sampleSegment({
      from: interpolatePoint(start, end, share),
      to: interpolatePoint(farStart, farEnd, share),
    }).find(point => foreground.data[pointToIndex(foreground, point)] > 0),
  ).filter(hit => hit !== undefined);
  const minHits = PROBE_SHARES.length * MIN_SHARE_ON_LINE;
  if (hits.length < minHits) return undefined;

  const line = fitLineIgnoringOutliers(hits);
  const onLine = hits.filter(hit => Math.abs(signedDistance(line, hit)) <= ON_LINE_PX);
  return onLine.length >= minHits ? line : undefined;
}

function fitLineIgnoringOutliers(points: Point[]): Line {
  // The value that OpenCV's manual advises, for both the distance and the angle.
  const accuracy = 0.01;
  return withMats(own => {
    const coordinates = points.flatMap(({ x, y }) => [x, y]);
    const source = own(cv.matFromArray(points.length, 1, cv.CV_32FC2, coordinates));
    const fitted = own(new cv.Mat());
    cv.fitLine(source, fitted, cv.DIST_WELSCH, 0, accuracy, accuracy);
    const [dx, dy, x, y] = fitted.data32F;
    // A pixel's centre lies half a pixel from the corner that its coordinates name.
    return { x: x + 0.5, y: y + 0.5, dx, dy };
  });
}
