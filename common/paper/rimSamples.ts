'worklet';

import { distance, type Point, type Size } from '../geometry';
import {
  colourDistance,
  getBrightness,
  getWhiteness,
  isSameTint,
  pickWhitest,
  type Colour,
} from './colour';
import { lineThrough, offsetPoint, type Line } from './line';
import { measureShare, median, spaceEvenly } from './lists';
import { getLongEdge, type Pixels } from './pixels';
import { getLastingContrast, measureLargestStep, samplePixel } from './probe';

const SAMPLES_PER_SIDE = 20;

// Distances are shares of the picture's long edge.
/** Colours are read at several depths, so that a drawn line is not taken for the desk. */
const DEPTHS = [0.007, 0.012, 0.017, 0.023];
/** How far a curled edge strays from the straight side. */
const MAX_CURL = 0.007;
const PAST_CORNER = [0.02, 0.035, 0.05];

/** The share of the contrast that comes in one step. A shadow's edge is softer. */
const MIN_SHARPNESS = 0.6;
/** Plain paper varies by this share of its level, where it curls away from the light. */
const PAPER_GRAIN_SHARE = 0.3;
/** A boundary past a corner that is fainter than this share of the side's own is wood grain. */
const MIN_RUN_ON_SHARE = 0.25;
// These two are colour distances.
/** Where the frame leaves only a sliver of desk, that sliver must be unmistakable. */
const MIN_SLIVER_CONTRAST = 90;
const SAME_COLOUR = 90;

/** One place on the outline: the colours to each side, and whether something else starts there. */
export type RimSample = { inside: Colour; outside: Colour; isPlain: boolean; isBoundary: boolean };
export type SampledSide = {
  line: Line;
  length: number;
  samples: RimSample[];
  /** Whether the boundary carries straight on past the side's first and last corner. */
  runsOnBefore: boolean;
  runsOnAfter: boolean;
};

const isInFrame = ({ x, y }: Point, { width, height }: Size) =>
  x >= 0 && y >= 0 && x < width && y < height;

function sampleRim(line: Line, ahead: number, pixels: Pixels): RimSample {
  const longEdge = getLongEdge(pixels);
  const locate = (depth: number) => offsetPoint(line, ahead, depth * longEdge);
  const insides = DEPTHS.map(depth => samplePixel(pixels, locate(depth)));
  const outsides = DEPTHS.map(depth => samplePixel(pixels, locate(-depth)));
  const inside = pickWhitest(insides);

  const grain = ((getWhiteness(inside) + getBrightness(inside)) / 2) * PAPER_GRAIN_SHARE;
  const isPlain = measureShare(insides, colour => colourDistance(colour, inside) <= grain) >= 0.5;

  const contrast = Math.min(...outsides.map(colour => colourDistance(inside, colour)));
  const step = measureLargestStep(pixels, line, ahead, Math.ceil(MAX_CURL * longEdge));
  const isSliver = !isInFrame(locate(-DEPTHS[2]), pixels);
  const minContrast = Math.max(getLastingContrast(step), isSliver ? MIN_SLIVER_CONTRAST : 0);
  const isBoundary = contrast >= minContrast && step >= contrast * MIN_SHARPNESS;
  return { inside, outside: outsides[0], isPlain, isBoundary };
}

/** A patterned desk has boundaries everywhere, but not with one colour all along them. */
function isOneBoundary(samples: RimSample[], minContrast: number) {
  const [first] = samples;
  return samples.every(({ isBoundary, inside, outside }) => {
    const isSameInside = colourDistance(inside, first.inside) <= SAME_COLOUR;
    // Crayon is too grainy to match itself.
    const isCrayonBesideDesk =
      colourDistance(outside, first.outside) <= SAME_COLOUR && !isSameTint(inside, outside);
    const isClear = isBoundary && colourDistance(inside, outside) >= minContrast;
    return isClear && (isSameInside || isCrayonBesideDesk);
  });
}

/** Reads the colours along one side of an outline, and a little past both of its corners. */
export function sampleSide(from: Point, to: Point, pixels: Pixels): SampledSide {
  const line = lineThrough(from, to);
  const length = distance(from, to);
  const sample = (ahead: number) => sampleRim(line, ahead, pixels);
  const samples = spaceEvenly(SAMPLES_PER_SIDE, length).map(sample);
  const contrast = median(samples.map(({ inside, outside }) => colourDistance(inside, outside)));
  const runsOn = (places: number[]) =>
    isOneBoundary(places.map(sample), contrast * MIN_RUN_ON_SHARE);
  const gaps = PAST_CORNER.map(share => share * getLongEdge(pixels));
  return {
    line,
    length,
    samples,
    runsOnBefore: runsOn(gaps.map(gap => -gap)),
    runsOnAfter: runsOn(gaps.map(gap => length + gap)),
  };
}
