'worklet';

import type { Point } from '../geometry';
import { colourDistance, pickWhitest, type Colour } from './colour';
import { offsetPoint, type Line } from './line';
import { sum } from './lists';
import { getBytesPerRow, type Pixels } from './pixels';

// A probe is a short walk across a line, from the sheet's side outwards. Steps in colour are
// measured with `colourDistance`.
const MIN_STEP = 10;
/** A step that is this share of the probe's largest may be the paper's edge too. */
const RIVAL_STEP_SHARE = 0.3;
/** A step is measured between the colours this far to either side. */
const SPAN_PX = 2;
/** Past the paper's edge at least this share of the step remains. Past a line of ink none does. */
const LASTING_SHARE = 0.15;
/** The part of a peak below this share of its height is noise, and does not decide its centre. */
const PEAK_FLOOR_SHARE = 1 / 3;

export const getLastingContrast = (step: number) => Math.max(MIN_STEP, step * LASTING_SHARE);

/** Where the pixel under a point starts, or the nearest one in the frame. */
function getByteIndex(pixels: Pixels, x: number, y: number) {
  const column = x < 0 ? 0 : Math.min(Math.floor(x), pixels.width - 1);
  const row = y < 0 ? 0 : Math.min(Math.floor(y), pixels.height - 1);
  return row * getBytesPerRow(pixels) + column * pixels.channels;
}

export function samplePixel(pixels: Pixels, { x, y }: Point): Colour {
  const i = getByteIndex(pixels, x, y);
  return [pixels.data[i], pixels.data[i + 1], pixels.data[i + 2]];
}

/** A quick stand-in for lightness, which is in the same place in RGB and BGR. */
export const sampleGreen = (pixels: Pixels, x: number, y: number) =>
  pixels.data[getByteIndex(pixels, x, y) + 1];

function walkAcross(pixels: Pixels, line: Line, ahead: number, reach: number) {
  const colours: Colour[] = [];
  for (let right = reach + SPAN_PX; right >= -reach - SPAN_PX; right--) {
    colours.push(samplePixel(pixels, offsetPoint(line, ahead, right)));
  }
  const steps: number[] = [];
  for (let i = SPAN_PX; i < colours.length - SPAN_PX; i++) {
    steps.push(colourDistance(colours[i - SPAN_PX], colours[i + SPAN_PX]));
  }
  return { colours, steps };
}

export const measureLargestStep = (pixels: Pixels, line: Line, ahead: number, reach: number) =>
  Math.max(...walkAcross(pixels, line, ahead, reach).steps);

/** The centre of mass of a peak's upper part. */
function findPeakCentre(values: number[], peak: number) {
  const heights = values
    .slice(peak - SPAN_PX, peak + SPAN_PX + 1)
    .map(value => Math.max(0, value - values[peak] * PEAK_FLOOR_SHARE));
  return peak + sum(heights.map((height, i) => height * (i - SPAN_PX))) / sum(heights);
}

/**
 * How far to the right of the line the paper ends, to a fraction of a pixel. Paper is plain and
 * desks are not, so that is the first step in colour that lasts, and not the largest.
 */
export function findPaperEdge(pixels: Pixels, line: Line, ahead: number, reach: number) {
  const { colours, steps } = walkAcross(pixels, line, ahead, reach);
  const minStep = Math.max(MIN_STEP, Math.max(...steps) * RIVAL_STEP_SHARE);
  for (let i = SPAN_PX; i < steps.length - SPAN_PX; i++) {
    const isPeak = steps[i] >= minStep && steps[i] > steps[i - 1] && steps[i] >= steps[i + 1];
    if (!isPeak) continue;
    const paper = pickWhitest(colours.slice(0, i + 1));
    const beyond = colours.slice(i + 2 * SPAN_PX, i + 2 * SPAN_PX + reach);
    const minContrast = getLastingContrast(steps[i]);
    const isInk = beyond.some(colour => colourDistance(colour, paper) < minContrast);
    if (!isInk) return reach - findPeakCentre(steps, i);
  }
  return undefined;
}
