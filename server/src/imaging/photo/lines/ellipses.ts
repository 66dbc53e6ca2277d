import { meanBy, range } from 'es-toolkit';
import { distance, getDirection, type Point } from '../../../../../common/geometry';
import { listCoordinates, stepFrom, type Polyline } from '../../raster/lines';
import { cv, withMats } from '../../raster/openCv';

/** The first radius lies along `angle`, in radians. */
export type Ellipse = { centre: Point; radii: [number, number]; angle: number };

const RING_POINTS = 72;

/** The ellipse that passes closest to five or more points. */
export function fitEllipse(points: readonly Point[]): Ellipse {
  const coordinates = listCoordinates(points);
  const { center, size, angle } = withMats(own =>
    cv.fitEllipse(own(cv.matFromArray(points.length, 1, cv.CV_32FC2, coordinates))),
  );
  return {
    centre: center,
    radii: [size.width / 2, size.height / 2],
    angle: (angle * Math.PI) / 180,
  };
}

/** Where a ray from the centre meets the ellipse. */
export function getEllipsePoint(
  { centre, radii: [a, b], angle }: Ellipse,
  direction: number,
): Point {
  const turn = direction - angle;
  const radius = (a * b) / Math.hypot(b * Math.cos(turn), a * Math.sin(turn));
  return stepFrom(centre, direction, radius);
}

/** How far the points lie from the ellipse, on average. */
export const measureFitError = (ellipse: Ellipse, points: readonly Point[]) =>
  meanBy(points, point =>
    distance(point, getEllipsePoint(ellipse, getDirection(ellipse.centre, point))),
  );

/** Starts at the top and runs anticlockwise, like the sketchbook's circles. */
export const drawEllipse = (ellipse: Ellipse): Polyline =>
  range(RING_POINTS + 1).map(i =>
    getEllipsePoint(ellipse, -Math.PI / 2 - (2 * Math.PI * i) / RING_POINTS),
  );

export const drawCircle = (centre: Point, radius: number) =>
  drawEllipse({ centre, radii: [radius, radius], angle: 0 });
