import type { Size } from '../geometry';
import type { Pixels } from './pixels';

const SMALL_EDGE = 160;

/** Each pixel's weakest and strongest colour. A sheet's edge shows in one or the other. */
export type SmallCopy = Size & { whiteness: Uint8Array; brightness: Uint8Array };

/** The picture at a size that is quick to search, without its writing and thin lines. */
export function smallCopyOf(pixels: Pixels): SmallCopy {
  const small = shrink(pixels);
  return {
    ...small,
    whiteness: eraseThinLines(small.whiteness, small),
    brightness: eraseThinLines(small.brightness, small),
  };
}

/** Averages two samples a cell, so that a larger picture costs no more. */
function shrink({ data, channels, ...large }: Pixels): SmallCopy {
  const scale = SMALL_EDGE / Math.max(large.width, large.height, SMALL_EDGE);
  const width = Math.round(large.width * scale);
  const height = Math.round(large.height * scale);
  const columns = sampleOffsets(width * 2, large.width, channels);
  const rows = sampleOffsets(height * 2, large.height, large.width * channels);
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
      whiteness[cell] = Math.min(first, second, third) >> 1;
      brightness[cell] = Math.max(first, second, third) >> 1;
    }
  }
  return { width, height, whiteness, brightness };
}

const sampleOffsets = (samples: number, length: number, stride: number) =>
  Array.from({ length: samples }, (_, i) => Math.floor(((i + 0.5) * length) / samples) * stride);

/** A morphological closing: light spreads by a pixel, then dark does, which swallows thin marks. */
const eraseThinLines = (plane: Uint8Array, size: Size) =>
  spreadAndInvert(spreadAndInvert(plane, size), size);

/**
 * The negative of the highest value in each three by three. The outermost pixels are only
 * inverted, so that a sliver of desk beside the sheet survives.
 */
function spreadAndInvert(plane: Uint8Array, { width, height }: Size) {
  const result = new Uint8Array(plane.length);
  for (let y = 0; y < height; y++) {
    const row = y === 0 || y === height - 1 ? 0 : width;
    const first = y * width;
    const last = first + width - 1;
    let left = plane[first];
    let middle = plane[first + 1];
    for (let i = first + 2; i <= last; i++) {
      const right = Math.max(plane[i - row], plane[i], plane[i + row]);
      const sides = left > right ? left : right;
      result[i - 1] = 255 - (sides > middle ? sides : middle);
      left = middle;
      middle = right;
    }
    result[first] = 255 - plane[first];
    result[last] = 255 - plane[last];
  }
  return result;
}
