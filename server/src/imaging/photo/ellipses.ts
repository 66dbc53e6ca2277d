import { mean } from 'es-toolkit';
import { getDirection, distance, type Point } from '../../../../common/geometry';
import { cv, withMats } from '../raster/openCv';
import { stepFrom } from '../raster/lines';

/** The first radius lies along `angle`, in radians. */
export type Ellipse = { centre: Point; radii: [number, number]; angle: number };

const RING_POINTS = 72;

/** The ellipse that passes closest to five or more points. */
export function ellipseThrough(points: readonly Point[]): Ellipse {
  const pairs = points.flatMap(({ x, y }) => [x, y]);
  const { center, size, angle } = withMats(own =>
    cv.fitEllipse(own(cv.matFromArray(points.length, 1, cv.CV_32FC2, pairs))),
  );
  return {
    centre: center,
    radii: [size.width / 2, size.height / 2],
    angle: (angle * Math.PI) / 180,
  };
}

function rimTowards({ centre, radii: [a, b], angle }: Ellipse, direction: number): Point {
  const turn = direction - angle;
  const radius = (a * b) / Math.hypot(b * Math.cos(turn), a * Math.sin(turn));
  return stepFrom(centre, direction, radius);
}

/** How far the points lie from the rim, on average. */
export const strayFrom = (ellipse: Ellipse, points: readonly Point[]) =>
  mean(
    points.map(point => distance(point, rimTowards(ellipse, getDirection(ellipse.centre, point)))),
  );

/** Starts at the top and runs anticlockwise, like the sketchbook's circles. */
export const rimOf = (ellipse: Ellipse) =>
  Array.from({ length: RING_POINTS + 1 }, (_, i) =>
    rimTowards(ellipse, -Math.PI / 2 - (2 * Math.PI * i) / RING_POINTS),
  );
