import { mean } from 'es-toolkit';
import { clamp, type Point, type Size } from '../../../../common/geometry';

/** One number a pixel, in rows from the top. A mask is a plane of ones and zeros. */
export type Plane = Size & { data: Float32Array };

/** In pixels. A prime, so that the samples follow no column. */
export const SAMPLE_STRIDE = 7;
/** Keeps a point just short of the last row and column, so that it has a pixel beyond it. */
const EDGE_INSET_PX = 1.001;

export const createBlankPlane = ({ width, height }: Size): Plane => ({
  data: new Float32Array(width * height),
  width,
  height,
});

export function createPlane({ width, height }: Size, getValue: (pixel: number) => number): Plane {
  const data = new Float32Array(width * height);
  for (let pixel = 0; pixel < data.length; pixel++) data[pixel] = getValue(pixel);
  return { data, width, height };
}

/** The mask of the pixels above a level. */
export function threshold({ data, width, height }: Plane, level: number): Plane {
  const mask = new Float32Array(data.length);
  for (let pixel = 0; pixel < data.length; pixel++) if (data[pixel] > level) mask[pixel] = 1;
  return { data: mask, width, height };
}

export function multiplyPlanes(one: Plane, other: Plane): Plane {
  const data = new Float32Array(one.data.length);
  for (let pixel = 0; pixel < data.length; pixel++)
    data[pixel] = one.data[pixel] * other.data[pixel];
  return { data, width: one.width, height: one.height };
}

export const measureMaskArea = (mask: Plane) => mask.data.reduce((sum, value) => sum + value, 0);

/** A fair sample of the values under a mask. */
export function sampleWithin({ data }: Plane, mask: Plane) {
  const sample: number[] = [];
  for (let pixel = 0; pixel < data.length; pixel += SAMPLE_STRIDE) {
    if (mask.data[pixel] > 0) sample.push(data[pixel]);
  }
  return sample;
}

export const indexToPoint = ({ width }: Size, pixel: number): Point => ({
  x: pixel % width,
  y: Math.floor(pixel / width),
});

/** The pixel nearest to a point, which may lie beyond the plane. */
export const pointToIndex = ({ width, height }: Size, { x, y }: Point) =>
  clamp(Math.round(y), 0, height - 1) * width + clamp(Math.round(x), 0, width - 1);

/** The value between pixels. Beyond the plane it is that of the nearest edge. */
export function sampleBilinear({ data, width, height }: Plane, point: Point) {
  const x = clamp(point.x, 0, width - EDGE_INSET_PX);
  const y = clamp(point.y, 0, height - EDGE_INSET_PX);
  const pixel = Math.floor(y) * width + Math.floor(x);
  const across = x - Math.floor(x);
  const upper = data[pixel] * (1 - across) + data[pixel + 1] * across;
  const lower = data[pixel + width] * (1 - across) + data[pixel + width + 1] * across;
  return upper + (lower - upper) * (y - Math.floor(y));
}

export const meanAlong = (plane: Plane, line: readonly Point[]) =>
  mean(line.map(point => sampleBilinear(plane, point)));
