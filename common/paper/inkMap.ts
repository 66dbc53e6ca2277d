'worklet';

import { clamp, type Point } from '../geometry';
import { homographyBetween, project } from './homography';
import { mean, sum } from './lists';
import type { Pixels } from './pixels';
import { sampleGreen } from './probe';
import { rectangle, type Quad } from './quad';

/** The sheet is split into this many rows, and as many columns. */
export const INK_ROWS = 14;
/** In cells. It keeps the desk out of the outermost ones. */
const MARGIN = 0.5;
const SAMPLES_ACROSS_CELL = 18;
/** A line is darker than the paper on both sides by a share from this range. A hand's edge is not. */
const FAINT_LINE = 0.06;
const CLEAR_LINE = 0.16;
/** In full cells. Less ink than this, such as a pencil's tip, says nothing about the way up. */
const MIN_INK = 5;

/** For each cell of the sheet, row by row, how surely a line crosses it, from 0 to 1. */
export type InkMap = number[][];

function measureInk(from: Point, to: Point, pixels: Pixels) {
  const stepX = (to.x - from.x) / SAMPLES_ACROSS_CELL;
  const stepY = (to.y - from.y) / SAMPLES_ACROSS_CELL;
  const levels: number[] = [];
  for (let i = -2; i < SAMPLES_ACROSS_CELL + 2; i++) {
    levels.push(sampleGreen(pixels, from.x + i * stepX, from.y + i * stepY));
  }
  let deepestDip = 0;
  for (let i = 2; i < levels.length - 2; i++) {
    const around = Math.min(levels[i - 2], levels[i + 2]);
    if (levels[i] < around) deepestDip = Math.max(deepestDip, 1 - levels[i] / around);
  }
  return clamp((deepestDip - FAINT_LINE) / (CLEAR_LINE - FAINT_LINE), 0, 1);
}

/** Walks across and down each cell of one row. `quad` is in pixels. */
export function readInkRow(quad: Quad, row: number, pixels: Pixels) {
  const side = INK_ROWS + 2 * MARGIN;
  const toPixels = homographyBetween(rectangle(side, side), quad);
  const locate = (x: number, y: number) => project(toPixels, { x: x + MARGIN, y: y + MARGIN });
  return Array.from({ length: INK_ROWS }, (_, column) => {
    const across = measureInk(locate(column, row + 0.5), locate(column + 1, row + 0.5), pixels);
    const down = measureInk(locate(column + 0.5, row), locate(column + 0.5, row + 1), pixels);
    return Math.max(across, down);
  });
}

export const readInkMap = (quad: Quad, pixels: Pixels): InkMap =>
  Array.from({ length: INK_ROWS }, (_, row) => readInkRow(quad, row, pixels));

function subtractMean(values: number[]) {
  const average = mean(values);
  return values.map(value => value - average);
}

/** 1 for the same drawing the same way up, and about 0 for unrelated or blank pages. */
export function correlateInk(one: InkMap, other: InkMap) {
  if (sum(one.flat()) < MIN_INK || sum(other.flat()) < MIN_INK) return 0;
  const a = subtractMean(one.flat());
  const b = subtractMean(other.flat());
  const spread = Math.hypot(...a) * Math.hypot(...b);
  return spread === 0 ? 0 : sum(a.map((value, i) => value * b[i])) / spread;
}
