import { chunk, orderBy, range } from 'es-toolkit';
import type { Point, Size } from '../../../../../common/geometry';
import { cv, withMats } from '../../raster/openCv';
import type { Plane } from '../../raster/plane';

/** The pixels round a patch of a mask or a hole in one. The last point repeats the first. */
export type Contour = { points: Point[]; area: number; isHole: boolean };

/** Largest first. */
export function findContours(mask: Plane, minArea = 1): Contour[] {
  const contours = withMats(own => {
    const found = own(new cv.MatVector());
    const pixels = own(cv.matFromArray(mask.height, mask.width, cv.CV_8U, mask.data));
    cv.findContours(pixels, found, own(new cv.Mat()), cv.RETR_LIST, cv.CHAIN_APPROX_NONE);

    // OpenCV goes the other way round a hole, which gives its area the other sign.
    return range(found.size())
      .map(index => own(found.get(index)))
      .map(contour => ({ contour, signedArea: cv.contourArea(contour, true) }))
      .filter(({ signedArea }) => Math.abs(signedArea) >= minArea)
      .map(({ contour, signedArea }) => ({
        points: readRing(contour.data32S),
        area: Math.abs(signedArea),
        isHole: signedArea > 0,
      }));
  });
  return orderBy(contours, ['area'], ['desc']);
}

function readRing(coordinates: Int32Array) {
  const points = chunk([...coordinates], 2).map(([x, y]) => ({ x, y }));
  return [...points, points[0]];
}

/** The mask inside some rings. A ring inside another makes a hole. */
export function fillPolygons(rings: Point[][], { width, height }: Size): Plane {
  return withMats(own => {
    const polygons = own(new cv.MatVector());
    for (const ring of rings) {
      const coordinates = ring.flatMap(({ x, y }) => [Math.round(x), Math.round(y)]);
      polygons.push_back(own(cv.matFromArray(ring.length, 1, cv.CV_32SC2, coordinates)));
    }
    const mask = own(cv.Mat.zeros(height, width, cv.CV_32F));
    cv.fillPoly(mask, polygons, new cv.Scalar(1));
    return { data: mask.data32F.slice(), width, height };
  });
}

/** The mask without its patches and holes of less than `minArea` pixels. */
export function despeckle(mask: Plane, minArea: number) {
  const rings = findContours(mask, minArea).map(contour => contour.points);
  return fillPolygons(rings, mask);
}
