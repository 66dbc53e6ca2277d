import { range } from 'es-toolkit';
import {
  distance,
  getDirection,
  interpolatePoint,
  type Point,
  type Size,
} from '../../../../common/geometry';
import { distanceTransform } from '../raster/filters';
import { createPlane, pointToIndex } from '../raster/plane';

/** Lines are sorted into this many directions over half a turn. */
const DIRECTIONS = 8;

/** A point on a line, and the way that the line runs there, in radians. */
export type LinePoint = Point & { angle: number };

/** How far a point is, in pixels, from the nearest line of a picture that runs the same way. */
export type ChamferDistance = (point: LinePoint) => number;

/** Directional chamfer matching: one distance transform for each direction. */
export function buildChamferDistance(points: LinePoint[], size: Size): ChamferDistance {
  const backgrounds = range(DIRECTIONS).map(() => createPlane(size, () => 1));
  for (const point of points) {
    // Each point stands for the directions on both sides of its own, which forgives a slight slant.
    const below = Math.floor(toDirection(point));
    backgrounds[below % DIRECTIONS].data[pointToIndex(size, point)] = 0;
    backgrounds[(below + 1) % DIRECTIONS].data[pointToIndex(size, point)] = 0;
  }
  const distances = backgrounds.map(background => distanceTransform(background).data);
  return point => distances[Math.round(toDirection(point)) % DIRECTIONS][pointToIndex(size, point)];
}

/** From 0 up to `DIRECTIONS`. A line runs the same way from either end. */
function toDirection({ angle }: LinePoint) {
  const halfTurns = angle / Math.PI;
  return (halfTurns - Math.floor(halfTurns)) * DIRECTIONS;
}

/** A point every `spacing` along a line. */
export function sampleLine(line: Point[], spacing: number): LinePoint[] {
  const points: LinePoint[] = [];
  let ahead = spacing / 2;
  for (let i = 1; i < line.length; i++) {
    const [from, to] = [line[i - 1], line[i]];
    const length = distance(from, to);
    for (; ahead < length; ahead += spacing) {
      const { x, y } = interpolatePoint(from, to, ahead / length);
      points.push({ x, y, angle: getDirection(from, to) });
    }
    ahead -= length;
  }
  return points;
}

/** At most `count` of the points, evenly picked. */
export function subsample(points: LinePoint[], count: number) {
  const stride = Math.ceil(points.length / count);
  return points.filter((_, i) => i % stride === 0);
}
