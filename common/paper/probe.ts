import { sum } from 'es-toolkit';
import type { Point } from '../geometry';
import { colourDistance, pickWhitest, type Colour } from './colour';
import { offsetPoint, type Line } from './line';
import type { Pixels } from './pixels';

const LEAST_STEP = 10;
/** A step this large beside the probe's largest may be the paper's edge too. */
const RIVAL_STEP = 0.3;
/** A step is measured between the colours this many pixels to either side. */
const SPAN = 2;
/** Past the paper's edge at least this share of the step remains. Past a line of ink none does. */
const LASTING = 0.15;

export const lastingContrast = (step: number) => Math.max(LEAST_STEP, step * LASTING);

/** The colour of the pixel under a point, or of the nearest one in the frame. */
export function samplePixel({ data, width, height, channels }: Pixels, { x, y }: Point): Colour {
  const column = x < 0 ? 0 : Math.min(Math.floor(x), width - 1);
  const row = y < 0 ? 0 : Math.min(Math.floor(y), height - 1);
  const i = (row * width + column) * channels;
  return [data[i], data[i + 1], data[i + 2]];
}

/** The colours on a short walk across the line, from the sheet's side outwards, and their steps. */
function walkAcross(pixels: Pixels, line: Line, ahead: number, reach: number) {
  const colours: Colour[] = [];
  for (let right = reach + SPAN; right >= -reach - SPAN; right--) {
    colours.push(samplePixel(pixels, offsetPoint(line, ahead, right)));
  }
  const steps: number[] = [];
  for (let i = SPAN; i < colours.length - SPAN; i++) {
    steps.push(colourDistance(colours[i - SPAN], colours[i + SPAN]));
  }
  return { colours, steps };
}

export const largestStepAcross = (pixels: Pixels, line: Line, ahead: number, reach: number) =>
  Math.max(...walkAcross(pixels, line, ahead, reach).steps);

/**
 * Where the paper ends near a place on the line, to a fraction of a pixel. Paper is plain and desks
 * are not, so that is the first step in colour that lasts, and not the largest.
 */
export function paperEndAcross(pixels: Pixels, line: Line, ahead: number, reach: number) {
  const { colours, steps } = walkAcross(pixels, line, ahead, reach);
  const least = Math.max(LEAST_STEP, Math.max(...steps) * RIVAL_STEP);
  for (let i = SPAN; i < steps.length - SPAN; i++) {
    if (steps[i] < least || steps[i] <= steps[i - 1] || steps[i] < steps[i + 1]) continue;
    const paper = pickWhitest(colours.slice(0, i + 1));
    const beyond = colours.slice(i + 2 * SPAN, i + 2 * SPAN + reach);
    const isInk = beyond.some(colour => colourDistance(colour, paper) < lastingContrast(steps[i]));
    if (!isInk) return offsetPoint(line, ahead, reach - centreOfPeak(steps, i));
  }
  return undefined;
}

/** The centre of mass of a peak's upper part. */
function centreOfPeak(values: number[], peak: number) {
  const heights = values
    .slice(peak - SPAN, peak + SPAN + 1)
    .map(value => Math.max(0, value - values[peak] / 3));
  return peak + sum(heights.map((height, i) => height * (i - SPAN))) / sum(heights);
}
