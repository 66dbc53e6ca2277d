'worklet';

import { spaceEvenly } from './lists';
import type { Pixels } from './pixels';
import { sampleGreen } from './probe';

const COLUMNS = 15;
const ROWS = 20;
/** In levels of 255. Sensor noise stays below this. */
const MIN_CHANGE = 16;
/** A hand that goes on drawing changes less of the picture than this. */
const MAX_CHANGED_SHARE = 0.04;

export const takeThumbnail = (pixels: Pixels) => {
  const columns = spaceEvenly(COLUMNS, pixels.width);
  return spaceEvenly(ROWS, pixels.height).flatMap(y => columns.map(x => sampleGreen(pixels, x, y)));
};

export function isSceneStill(before: number[], now: number[]) {
  const changed = now.filter((level, i) => Math.abs(level - before[i]) >= MIN_CHANGE);
  return changed.length <= now.length * MAX_CHANGED_SHARE;
}
