'worklet';

import type { Size } from '../geometry';
import { spaceEvenly } from './lists';
import { getBytesPerRow, getLongEdge, type Pixels } from './pixels';

const SMALL_EDGE_PX = 160;

/** Each pixel's weakest and strongest channel. A sheet's edge shows in one or the other. */
export type SmallImage = Size & { whiteness: Uint8Array; brightness: Uint8Array };

const listByteOffsets = (samples: number, length: number, stride: number) =>
  spaceEvenly(samples, length).map(position => Math.floor(position) * stride);

/** Averages two samples a cell, so that a larger picture costs no more. */
function shrink(pixels: Pixels): SmallImage {
  const { data } = pixels;
  const scale = Math.min(1, SMALL_EDGE_PX / getLongEdge(pixels));
  const width = Math.round(pixels.width * scale);
  const height = Math.round(pixels.height * scale);
  const columns = listByteOffsets(width * 2, pixels.width, pixels.channels);
  const rows = listByteOffsets(height * 2, pixels.height, getBytesPerRow(pixels));
  const whiteness = new Uint8Array(width * height);
  const brightness = new Uint8Array(width * height);

  for (let y = 0, cell = 0; y < height; y++) {
    const upper = rows[2 * y];
    const lower = rows[2 * y + 1];
    for (let x = 0; x < width; x++, cell++) {
      const a = upper + columns[2 * x];
      const b = lower + columns[2 * x + 1];
      const first = data[a] + data[b];
      const second = data[a + 1] + data[b + 1];
      const third = data[a + 2] + data[b + 2];
      whiteness[cell] = Math.min(first, second, third) / 2;
      brightness[cell] = Math.max(first, second, third) / 2;
    }
  }
  return { width, height, whiteness, brightness };
}

/**
 * Picks one value from each three by three. The outermost pixels stay as they are, so that a sliver
 * of desk beside the sheet survives.
 */
function filter3x3(plane: Uint8Array, { width, height }: Size, pick: typeof Math.max) {
  const result = plane.slice();
  for (let y = 0; y < height; y++) {
    const isOuterRow = y === 0 || y === height - 1;
    const rowStep = isOuterRow ? 0 : width;
    const first = y * width;
    let left = plane[first];
    let middle = plane[first + 1];
    for (let i = first + 2; i < first + width; i++) {
      const right = pick(plane[i - rowStep], plane[i], plane[i + rowStep]);
      result[i - 1] = pick(left, middle, right);
      left = middle;
      middle = right;
    }
  }
  return result;
}

/** A morphological closing: a dilation and then an erosion, which swallows thin dark marks. */
function eraseThinLines(plane: Uint8Array, size: Size) {
  const dilated = filter3x3(plane, size, Math.max);
  return filter3x3(dilated, size, Math.min);
}

/** The picture at a size that is quick to search, without its writing and thin lines. */
export function downscale(pixels: Pixels): SmallImage {
  const small = shrink(pixels);
  return {
    ...small,
    whiteness: eraseThinLines(small.whiteness, small),
    brightness: eraseThinLines(small.brightness, small),
  };
}
