import { linearStep, findMedian, quantile } from '../../../../../common/statistics';
import { clipToRegion, type Region } from '../../../sketchbook/strokes/regions';
import { detectEdges, detectValleys, type Field } from '../../raster/fields';
import { medianBlur, scaleValues } from '../../raster/filters';
import { offsetLine, type Polyline } from '../../raster/lines';
import { meanAlong, sampleBilinear, sampleWithin, type Plane } from '../../raster/plane';
import { GRAIN_RADIUS_PX, type CloseUp } from '../closeUp';
import { joinLines, type JoinLimits } from './joining';
import { splitAtBends } from './smoothing';
import { traceRidges } from './traceRidges';

/** A line that the photo shows. Its clarity is its contrast over that of the texture round it. */
export type Candidate = { line: Polyline; clarity: number };

/** Light and shade change lightness, while a new part changes hue, so hue counts for more. */
const HUE_WEIGHT = 2.6;
/** A thin dark line counts for this much more than an edge of the same contrast. */
const VALLEY_WEIGHT = 1.7;
/** Each filter has one size on a smooth surface, and grows by up to the second on thick fur. */
const MEDIAN_RADIUS_PX = { smooth: GRAIN_RADIUS_PX, addedForFur: 4 };
const EDGE_SIGMA_PX = { smooth: 1.4, addedForFur: 0.8 };
/** Between these half-widths of its thickest part, a subject goes from slim to bulky. */
const BULK_PX = { low: 45, high: 80 };
/** In levels of 255. It keeps faint lines on a perfectly smooth surface from counting as clear. */
const NOISE_FLOOR = 5;
const NOISE_SHARE = { ofTexture: 0.8, ofMedianEdge: 0.6 };
const FRAGMENT = { minDepthPx: 5, minLengthPx: 10, minClarity: 2 };
/** A less clear line that bends sharply has probably strayed on to something else. */
const MIN_CLARITY_TO_KEEP_BENDS = 7;
/** The colours on the two sides of an edge are compared this far from it. */
const SIDE_OFFSET_PX = 9;
const BROKEN_LINE: JoinLimits = { maxGapPx: 14, maxBendRadians: 0.8 };

/** Every edge and thin dark line inside the subject, with broken ones mended. */
export function findCandidateLines(closeUp: CloseUp): Candidate[] {
  const { lab, mask, depth, texture, furriness } = closeUp;
  // Fur needs wide filters, but those would wipe out the parts of a slim subject.
  const greatestDepth = quantile(sampleWithin(depth, mask), 1);
  const coarseness = furriness * linearStep(greatestDepth, BULK_PX);
  const channels = removeTexture(closeUp, coarseness);
  const edgeSigma = EDGE_SIGMA_PX.smooth + EDGE_SIGMA_PX.addedForFur * coarseness;
  const edges = detectEdges(channels, mask, edgeSigma);
  const valleys = detectValleys(lab.lightness, mask);

  const medianEdge = findMedian(sampleWithin(edges.strength, mask));
  const furNoise = NOISE_SHARE.ofMedianEdge * coarseness * medianEdge;
  const measureNoise = (line: Polyline) =>
    NOISE_FLOOR + Math.max(NOISE_SHARE.ofTexture * meanAlong(texture, line), furNoise);
  const isInside: Region = point => sampleBilinear(depth, point) > FRAGMENT.minDepthPx;

  function traceCandidates(field: Field, measureContrast: (line: Polyline) => number) {
    const measureClarity = (line: Polyline) => measureContrast(line) / measureNoise(line);
    const fragments = traceRidges(field)
      .flatMap(line => clipToRegion(line, isInside))
      .flatMap(line =>
        measureClarity(line) > MIN_CLARITY_TO_KEEP_BENDS ? [line] : splitAtBends(line),
      )
      .filter(line => line.length >= FRAGMENT.minLengthPx)
      .filter(line => measureClarity(line) > FRAGMENT.minClarity);
    return joinLines(fragments, BROKEN_LINE).map(line => ({ line, clarity: measureClarity(line) }));
  }

  // The geometric mean, so that an edge must be both sharp and between different colours.
  const measureEdgeContrast = (line: Polyline) =>
    Math.sqrt(meanAlong(edges.strength, line) * compareSides(channels, line));
  const measureValleyContrast = (line: Polyline) =>
    VALLEY_WEIGHT * meanAlong(valleys.strength, line);
  return [
    ...traceCandidates(edges, measureEdgeContrast),
    ...traceCandidates(valleys, measureValleyContrast),
  ];
}

/** Fur varies mostly in lightness, so only lightness gets the wider filter. */
function removeTexture({ lab, withoutGrain }: CloseUp, coarseness: number) {
  const weightedHues = lab.hues
    .map(hue => medianBlur(hue, MEDIAN_RADIUS_PX.smooth))
    .map(hue => scaleValues(hue, HUE_WEIGHT));
  const radius = Math.round(MEDIAN_RADIUS_PX.smooth + MEDIAN_RADIUS_PX.addedForFur * coarseness);
  const lightness = radius === GRAIN_RADIUS_PX ? withoutGrain : medianBlur(lab.lightness, radius);
  return [lightness, ...weightedHues];
}

/** The difference in colour between a line's two sides. It is small for a strand or a glint. */
function compareSides(channels: Plane[], line: Polyline) {
  const oneSide = offsetLine(line, -SIDE_OFFSET_PX);
  const otherSide = offsetLine(line, SIDE_OFFSET_PX);
  return Math.hypot(
    ...channels.map(plane => meanAlong(plane, oneSide) - meanAlong(plane, otherSide)),
  );
}
