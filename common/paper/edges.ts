import { clamp } from '../geometry';
import type { Line } from './line';
import type { SmallCopy } from './smallCopy';

/** Sobel's answer to a step of four levels in 255: a sheet on a light desk shows little more. */
const LEAST_GRADIENT = 16;
/** A steeper step counts no more, or a bold tablecloth would outvote the sheet. */
const CLEAR_GRADIENT = 80;
/** The light side is read at three depths, since a patterned cloth is not white at them all. */
const NEAR = 2;
const MIDDLE = 5;
const FAR = 9;
/** Paper may be a little darker than what it lies on, such as a white desk. */
const DARKEST_AGAINST_DESK = 0.85;
const WHITEST_QUANTILE = 0.95;

/** One pixel of a boundary, heading along it with the lighter side on its right. */
export type Edge = Line & {
  /** From 0 to 1: how clear the step is, and how much its light side looks like paper. */
  weight: number;
  /** Whether the darker side could be the paper as well. */
  isReversible: boolean;
};

/** The boundaries in the small copy, thinned to one pixel. */
export function edgesOf(small: SmallCopy): Edge[] {
  const { width, height, whiteness } = small;
  const { rightward, downward, squared } = gradientsOf(small);
  const whitest = whiteness.slice().sort()[Math.floor(whiteness.length * WHITEST_QUANTILE)] + 1;
  const whitenessAt = (x: number, y: number) =>
    whiteness[clamp(Math.round(y), 0, height - 1) * width + clamp(Math.round(x), 0, width - 1)];

  const edges: Edge[] = [];
  for (let i = width, end = width * (height - 1); i < end; i++) {
    if (squared[i] < LEAST_GRADIENT * LEAST_GRADIENT) continue;
    const stride = Math.abs(rightward[i]) > Math.abs(downward[i]) ? 1 : width;
    if (squared[i] < squared[i - stride] || squared[i] <= squared[i + stride]) continue;

    const x = i % width;
    const y = (i - x) / width;
    const gradient = Math.sqrt(squared[i]);
    const dx = downward[i] / gradient;
    const dy = -rightward[i] / gradient;
    const dark = whitenessAt(x + dy * NEAR, y - dx * NEAR);
    const light = whitenessAt(x - dy * NEAR, y + dx * NEAR);
    const middle = whitenessAt(x - dy * MIDDLE, y + dx * MIDDLE);
    const far = whitenessAt(x - dy * FAR, y + dx * FAR);
    const likeness = Math.min(light, middle, far, whitest) / whitest;
    const weight = likeness * likeness * Math.sqrt(Math.min(1, gradient / CLEAR_GRADIENT));
    const isReversible = dark >= light * DARKEST_AGAINST_DESK;
    edges.push({ x: x + 0.5, y: y + 0.5, dx, dy, weight, isReversible });
  }
  return edges;
}

/** Sobel's gradient at each pixel, from whichever plane changes more there. */
function gradientsOf({ width, height, whiteness, brightness }: SmallCopy) {
  const rightward = new Int16Array(width * height);
  const downward = new Int16Array(width * height);
  const squared = new Int32Array(width * height);
  for (const plane of [whiteness, brightness]) {
    for (let y = 1; y < height - 1; y++) {
      for (let i = y * width + 1, end = i + width - 2; i < end; i++) {
        const falling = plane[i + width + 1] - plane[i - width - 1];
        const rising = plane[i - width + 1] - plane[i + width - 1];
        const right = falling + rising + 2 * (plane[i + 1] - plane[i - 1]);
        const down = falling - rising + 2 * (plane[i + width] - plane[i - width]);
        const strength = right * right + down * down;
        if (strength <= squared[i]) continue;
        rightward[i] = right;
        downward[i] = down;
        squared[i] = strength;
      }
    }
  }
  return { rightward, downward, squared };
}
