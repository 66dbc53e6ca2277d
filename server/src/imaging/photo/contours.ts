import type { Point, Size } from '../../../../common/geometry';
import { cv, withMats } from '../raster/openCv';
import type { Plane } from '../raster/plane';

/** The pixels round a patch of a mask or a hole in one. The last point repeats the first. */
export type Contour = { points: Point[]; area: number; isHole: boolean };

/** Largest first. */
export function contoursOf(mask: Plane, leastArea = 1): Contour[] {
  return withMats(own => {
    const found = own(new cv.MatVector());
    const pixels = own(cv.matFromArray(mask.height, mask.width, cv.CV_8U, mask.data));
    cv.findContours(pixels, found, own(new cv.Mat()), cv.RETR_LIST, cv.CHAIN_APPROX_NONE);

    return Array.from({ length: found.size() }, (_, index) => own(found.get(index)))
      .map(contour => ({ contour, signedArea: cv.contourArea(contour, true) }))
      .filter(({ signedArea }) => Math.abs(signedArea) >= leastArea)
      .map(({ contour, signedArea }) => ({
        points: ringOf(contour.data32S),
        area: Math.abs(signedArea),
        isHole: signedArea > 0,
      }))
      .sort((a, b) => b.area - a.area);
  });
}

function ringOf(pairs: Int32Array) {
  const points: Point[] = [];
  for (let i = 0; i < pairs.length; i += 2) points.push({ x: pairs[i], y: pairs[i + 1] });
  return [...points, points[0]];
}

/** The mask inside some rings. A ring inside another makes a hole. */
export function maskInside(rings: Point[][], { width, height }: Size): Plane {
  return withMats(own => {
    const polygons = own(new cv.MatVector());
    for (const ring of rings) {
      const pairs = ring.flatMap(({ x, y }) => [Math.round(x), Math.round(y)]);
      polygons.push_back(own(cv.matFromArray(ring.length, 1, cv.CV_32SC2, pairs)));
    }
    const mask = own(cv.Mat.zeros(height, width, cv.CV_32F));
    cv.fillPoly(mask, polygons, new cv.Scalar(1));
    return { data: mask.data32F.slice(), width, height };
  });
}
