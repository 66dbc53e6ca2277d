'worklet';

import { clamp } from '../geometry';
import type { SmallImage } from './downscale';
import type { Line } from './line';

/** Sobel's answer to a step of four levels in 255: a sheet on a light desk shows little more. */
const MIN_GRADIENT = 16;
/** A steeper step counts no more, or a bold tablecloth would outvote the sheet. */
const CLEAR_GRADIENT = 80;
/** The light side is read at three depths, since a patterned cloth is not white at them all. */
const NEAR_PX = 2;
const MIDDLE_PX = 5;
const FAR_PX = 9;
/** Paper may be this much as light as what it lies on, such as a white desk. */
const MIN_SHARE_OF_DESK_LEVEL = 0.85;
const LIGHTEST_QUANTILE = 0.95;

/** One pixel of a boundary, heading along it with the lighter side on its right. */
export type Edge = Line & {
  /** From 0 to 1: how clear the step is, and how much its light side looks like paper. */
  weight: number;
  /** Whether the darker side could be the paper as well. */
  isReversible: boolean;
};

/** A `coloured` page is yellow, or has been coloured in up to its edge. */
export type PageKind = 'white' | 'coloured';

/** Sobel's gradient at each pixel, from whichever plane changes more there. */
function measureGradients({ width, height, whiteness, brightness }: SmallImage) {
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

/** The boundaries in the small image, thinned to one pixel. */
export function detectEdges(small: SmallImage, kind: PageKind): Edge[] {
  const { width, height } = small;
  const { rightward, downward, squared } = measureGradients(small);
  const levels = kind === 'white' ? small.whiteness : small.brightness;
  const lightest = levels.slice().sort()[Math.floor(levels.length * LIGHTEST_QUANTILE)] + 1;
  const readLevel = (x: number, y: number) =>
    levels[clamp(Math.round(y), 0, height - 1) * width + clamp(Math.round(x), 0, width - 1)];

  const edges: Edge[] = [];
  for (let i = width, end = width * (height - 1); i < end; i++) {
    if (squared[i] < MIN_GRADIENT * MIN_GRADIENT) continue;
    const stride = Math.abs(rightward[i]) > Math.abs(downward[i]) ? 1 : width;
    const isLocalMaximum = squared[i] >= squared[i - stride] && squared[i] > squared[i + stride];
    if (!isLocalMaximum) continue;

    const x = i % width;
    const y = (i - x) / width;
    const gradient = Math.sqrt(squared[i]);
    const dx = downward[i] / gradient;
    const dy = -rightward[i] / gradient;
    const dark = readLevel(x + dy * NEAR_PX, y - dx * NEAR_PX);
    const light = readLevel(x - dy * NEAR_PX, y + dx * NEAR_PX);
    const middle = readLevel(x - dy * MIDDLE_PX, y + dx * MIDDLE_PX);
    const far = readLevel(x - dy * FAR_PX, y + dx * FAR_PX);
    const paperLikeness = Math.min(light, middle, far, lightest) / lightest;
    const clarity = Math.sqrt(Math.min(1, gradient / CLEAR_GRADIENT));
    const weight = paperLikeness * paperLikeness * clarity;
    const isReversible = kind === 'coloured' || dark >= light * MIN_SHARE_OF_DESK_LEVEL;
    edges.push({ x: x + 0.5, y: y + 0.5, dx, dy, weight, isReversible });
  }
  return edges;
}
