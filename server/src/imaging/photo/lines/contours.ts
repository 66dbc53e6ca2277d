import { orderBy, range } from 'es-toolkit';
import type { Point, Size } from '../../../../../common/geometry';
import { listCoordinates } from '../../raster/lines';
import { cv, withMats, type Mat } from '../../raster/openCv';
import type { Plane } from '../../raster/plane';

/** The pixels round a patch of a mask or a hole in one. The last point repeats the first. */
export type Contour = { points: Point[]; area: number; isHole: boolean };

/** In pixels. */
type AreaLimits = { min: number; max: number };

/** Largest first. */
export const findContours = (mask: Plane, minArea = 1): Contour[] =>
  withMats(own => {
    const pixels = own(cv.matFromArray(mask.height, mask.width, cv.CV_8U, mask.data));
    return readContours(pixels, { min: minArea, max: Infinity });
  });

/** The contours of the pixels above each of the levels in turn. For values from 0 to 255. */
export const findContoursAbove = (plane: Plane, levels: number[], areas: AreaLimits): Contour[] =>
  withMats(own => {
    const values = own(cv.matFromArray(plane.height, plane.width, cv.CV_8U, plane.data));
    const mask = own(new cv.Mat());
    return levels.flatMap(level => {
      // The values were rounded down to bytes, so those just above a level now equal it.
      cv.threshold(values, mask, level - 1, 1, cv.THRESH_BINARY);
      return readContours(mask, areas);
    });
  });

function readContours(mask: Mat, { min, max }: AreaLimits) {
  const contours = withMats(own => {
    const found = own(new cv.MatVector());
    cv.findContours(mask, found, own(new cv.Mat()), cv.RETR_LIST, cv.CHAIN_APPROX_NONE);

    return range(found.size()).flatMap((index): Contour[] => {
      const contour = own(found.get(index));
      // OpenCV goes the other way round a hole, which gives its area the other sign.
      const signedArea = cv.contourArea(contour, true);
      const area = Math.abs(signedArea);
      if (area < min || area > max) return [];
      return [{ points: readRing(contour.data32S), area, isHole: signedArea > 0 }];
    });
  });
  return orderBy(contours, ['area'], ['desc']);
}

function readRing(coordinates: Int32Array) {
  const points = range(0, coordinates.length, 2).map(i => ({
    x: coordinates[i],
    y: coordinates[i + 1],
  }));
  return [...points, points[0]];
}

/** The mask inside some rings. A ring inside another makes a hole. */
export function fillPolygons(rings: Point[][], { width, height }: Size): Plane {
  return withMats(own => {
    const polygons = own(new cv.MatVector());
    for (const ring of rings) {
      const coordinates = listCoordinates(ring).map(Math.round);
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
