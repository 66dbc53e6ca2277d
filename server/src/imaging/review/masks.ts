import type { Point, Size } from '../../../../common/geometry';
import { cv, withMats } from '../raster/openCv';
import { createPlane, measureMaskArea, type Plane } from '../raster/plane';

/** The pixels of one connected component of a mask. */
export type Region = number[];

export const createMask = (size: Size, isInside: (pixel: number) => boolean) =>
  createPlane(size, pixel => (isInside(pixel) ? 1 : 0));

export function listPixels({ data }: Plane) {
  const pixels: number[] = [];
  for (let pixel = 0; pixel < data.length; pixel++) if (data[pixel] > 0) pixels.push(pixel);
  return pixels;
}

export function paintMask({ width, height }: Size, regions: Region[]): Plane {
  const data = new Float32Array(width * height);
  for (const region of regions) {
    for (const pixel of region) data[pixel] = 1;
  }
  return { data, width, height };
}

/** The share of the picture that a mask covers. */
export const measureCoverage = (mask: Plane) => measureMaskArea(mask) / mask.data.length;

export function fillConvexPolygon({ width, height }: Size, corners: Point[]): Plane {
  return withMats(own => {
    const mask = own(cv.Mat.zeros(height, width, cv.CV_32F));
    const coordinates = corners.flatMap(({ x, y }) => [Math.round(x), Math.round(y)]);
    const polygon = own(cv.matFromArray(corners.length, 1, cv.CV_32SC2, coordinates));
    cv.fillConvexPoly(mask, polygon, new cv.Scalar(1));
    return { data: mask.data32F.slice(), width, height };
  });
}

export function findRegions(mask: Plane): Region[] {
  return withMats(own => {
    const source = own(cv.matFromArray(mask.height, mask.width, cv.CV_8U, mask.data));
    const labelled = own(new cv.Mat());
    // Label 0 is the background.
    const count = cv.connectedComponents(source, labelled) - 1;
    const regions = Array.from({ length: count }, (): Region => []);
    const labels = labelled.data32S;
    for (let pixel = 0; pixel < labels.length; pixel++) {
      if (labels[pixel] > 0) regions[labels[pixel] - 1].push(pixel);
    }
    return regions;
  });
}
