'worklet';

import { distance, type Point } from '../geometry';
import { mean } from './lists';

/** An endless line through a point, with a heading of length 1. The sheet lies to its right. */
export type Line = Point & { dx: number; dy: number };

export function lineThrough(from: Point, to: Point): Line {
  const length = distance(from, to);
  return { x: from.x, y: from.y, dx: (to.x - from.x) / length, dy: (to.y - from.y) / length };
}

/** How far ahead of the line's own point another point lies. */
export const distanceAlong = (line: Line, point: Point) =>
  (point.x - line.x) * line.dx + (point.y - line.y) * line.dy;

/** How far to the right of the line a point lies. */
export const signedDistance = (line: Line, point: Point) =>
  (point.y - line.y) * line.dx - (point.x - line.x) * line.dy;

export const offsetPoint = (line: Line, ahead: number, right = 0): Point => ({
  x: line.x + line.dx * ahead - line.dy * right,
  y: line.y + line.dy * ahead + line.dx * right,
});

/** The sine of the turn from one heading to the other: 1 for a square turn to the right. */
export const crossProduct = (a: Line, b: Line) => a.dx * b.dy - a.dy * b.dx;

/** The cosine of that turn: 1 for the same heading, -1 for the opposite. */
export const dotProduct = (a: Line, b: Line) => a.dx * b.dx + a.dy * b.dy;

export const intersectLines = (a: Line, b: Line) =>
  offsetPoint(a, signedDistance(b, a) / crossProduct(a, b));

export const reverseLine = ({ x, y, dx, dy }: Line): Line => ({ x, y, dx: -dx, dy: -dy });

/** The least-squares line through the points, heading the same way as `rough`. */
export function fitLine(points: readonly Point[], rough: Line): Line {
  const x = mean(points.map(point => point.x));
  const y = mean(points.map(point => point.y));
  let level = 0;
  let diagonal = 0;
  for (const point of points) {
    const right = point.x - x;
    const down = point.y - y;
    level += right * right - down * down;
    diagonal += 2 * right * down;
  }
  const angle = Math.atan2(diagonal, level) / 2;
  const line = { x, y, dx: Math.cos(angle), dy: Math.sin(angle) };
  return dotProduct(line, rough) < 0 ? reverseLine(line) : line;
}
