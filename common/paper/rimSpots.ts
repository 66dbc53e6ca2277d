import { distance, type Point, type Size } from '../geometry';
import { colourDistance, getWhiteness, pickWhitest, type Colour } from './colour';
import { lineThrough, offsetPoint, type Line } from './line';
import type { Pixels } from './pixels';
import { samplePixel, largestStepAcross, lastingContrast } from './probe';
import { measureShare } from '../statistics';

const SPOTS = 20;
// Distances are shares of the picture's long edge.
/** Colours are read at several depths, so that a drawn line is not taken for the desk. */
const DEPTHS = [0.007, 0.012, 0.017, 0.023];
const CURL = 0.007;
const PAST_CORNER = [0.02, 0.035, 0.05];

/** The share of the contrast that comes in one step. A shadow's edge is softer. */
const SHARP = 0.6;
/** How much plain paper varies over those depths, as it does where it curls away from the light. */
const PAPER_GRAIN = 0.3;
/** Where the frame leaves only a sliver of desk, that sliver must be unmistakable. */
const SLIVER_CONTRAST = 90;
const ONE_COLOUR = 90;

/** One place on the outline: the colour inside, and whether something else starts there. */
export type Spot = { inside: Colour; isPlain: boolean; isBoundary: boolean };
export type Side<Place> = {
  length: number;
  on: Place[];
  runsOnBefore: boolean;
  runsOnAfter: boolean;
};

/** Reads the colours along one side of an outline, and a little past both of its corners. */
export function spotsOfSide(from: Point, to: Point, pixels: Pixels): Side<Spot> {
  const line = lineThrough(from, to);
  const length = distance(from, to);
  const spot = (ahead: number) => spotAt(line, ahead, pixels);
  const past = PAST_CORNER.map(share => share * Math.max(pixels.width, pixels.height));
  return {
    length,
    on: Array.from({ length: SPOTS }, (_, i) => spot(((i + 0.5) * length) / SPOTS)),
    runsOnBefore: isOneBoundary(past.map(gap => spot(-gap))),
    runsOnAfter: isOneBoundary(past.map(gap => spot(length + gap))),
  };
}

/** A patterned desk has boundaries everywhere, but not with one colour all along them. */
const isOneBoundary = (spots: Spot[]) =>
  spots.every(
    spot => spot.isBoundary && colourDistance(spot.inside, spots[0].inside) <= ONE_COLOUR,
  );

function spotAt(line: Line, ahead: number, pixels: Pixels): Spot {
  const longEdge = Math.max(pixels.width, pixels.height);
  const colourTo = (right: number) =>
    samplePixel(pixels, offsetPoint(line, ahead, right * longEdge));
  const insides = DEPTHS.map(colourTo);
  const inside = pickWhitest(insides);
  const grain = getWhiteness(inside) * PAPER_GRAIN;
  const isPlain = measureShare(insides, colour => colourDistance(colour, inside) <= grain) >= 0.5;
  const contrast = Math.min(...DEPTHS.map(depth => colourDistance(inside, colourTo(-depth))));
  const step = largestStepAcross(pixels, line, ahead, Math.ceil(CURL * longEdge));
  const least = isInFrame(offsetPoint(line, ahead, -DEPTHS[2] * longEdge), pixels)
    ? 0
    : SLIVER_CONTRAST;
  const isBoundary = contrast >= Math.max(least, lastingContrast(step)) && step >= contrast * SHARP;
  return { inside, isPlain, isBoundary };
}

const isInFrame = ({ x, y }: Point, { width, height }: Size) =>
  x >= 0 && y >= 0 && x < width && y < height;
