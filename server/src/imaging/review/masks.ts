import type { Size } from '../../../../common/geometry';
import { createPlane, indexToPoint, type Plane } from '../raster/plane';
import { cv, withMats } from '../raster/openCv';

export const maskWhere = (size: Size, isIn: (pixel: number) => boolean) =>
  createPlane(size, pixel => (isIn(pixel) ? 1 : 0));

export const without = (mask: Plane, other: Plane) =>
  createPlane(mask, pixel => (other.data[pixel] > 0 ? 0 : mask.data[pixel]));

export function pixelsOf({ data }: Plane) {
  const pixels: number[] = [];
  for (let pixel = 0; pixel < data.length; pixel++) if (data[pixel] > 0) pixels.push(pixel);
  return pixels;
}

/** The share of the picture that a mask covers. */
export const coverOf = (mask: Plane) => pixelsOf(mask).length / mask.data.length;

/** How many pixels lie between a pixel and the picture's nearest border. */
export function depthOf(size: Size, pixel: number) {
  const { x, y } = indexToPoint(size, pixel);
  return Math.min(x, y, size.width - 1 - x, size.height - 1 - y);
}

/** The pixels of each connected patch of a mask. */
export function patchesOf(mask: Plane): number[][] {
  return withMats(own => {
    const labels = own(new cv.Mat());
    const pixels = own(cv.matFromArray(mask.height, mask.width, cv.CV_8U, mask.data));
    // Label 0 is the background.
    const count = cv.connectedComponents(pixels, labels) - 1;
    const patches = Array.from({ length: count }, (): number[] => []);
    const labelOf = labels.data32S;
    for (const pixel of pixelsOf(mask)) patches[labelOf[pixel] - 1].push(pixel);
    return patches;
  });
}

export function maskOf({ width, height }: Size, patches: number[][]): Plane {
  const data = new Float32Array(width * height);
  for (const patch of patches) for (const pixel of patch) data[pixel] = 1;
  return { data, width, height };
}

export const touchesBorder = (size: Size, patch: number[]) =>
  patch.some(pixel => depthOf(size, pixel) === 0);

/** Whether a patch enters broadly from outside the picture, as a shadow, a hand or a desk does. */
export const comesFromOutside = (size: Size, patch: number[]) =>
  patch.filter(pixel => depthOf(size, pixel) === 0).length >= Math.sqrt(patch.length) / 2;
