import { polygonHull } from 'd3-polygon';
import { mean } from 'es-toolkit';
import { getDirection, distance, type Point } from '../../../../common/geometry';

/** Points in order, about a pixel apart. */
export type Polyline = Point[];

const SQUIGGLE = 0.11;

export const getLastPoint = (line: Polyline) => line[line.length - 1];

export const isRing = (line: Polyline) => distance(line[0], getLastPoint(line)) < 0.01;

export const longestFirst = (lines: Polyline[]) => lines.toSorted((a, b) => b.length - a.length);

/** In radians, like every angle here. */

export const stepFrom = ({ x, y }: Point, direction: number, length: number): Point => ({
  x: x + Math.cos(direction) * length,
  y: y + Math.sin(direction) * length,
});

/** The shorter turn from one direction to another, from -π to π. */
export const angleDifference = (from: number, to: number) =>
  Math.atan2(Math.sin(to - from), Math.cos(to - from));

/** The point `index` places along. A ring wraps round; an open line stops at its ends. */
export function pointAlong(line: Polyline, index: number) {
  const last = line.length - 1;
  return line[isRing(line) ? ((index % last) + last) % last : Math.min(last, Math.max(0, index))];
}

export const measureHeading = (line: Polyline, index: number, reach = 3) =>
  getDirection(pointAlong(line, index - reach), pointAlong(line, index + reach));

/** How sharply a line turns at a point, judged from the points `reach` places either side. */
export function measureTurn(line: Polyline, index: number, reach: number) {
  if (!isRing(line) && (index < reach || index >= line.length - reach)) return 0;
  return angleDifference(
    getDirection(pointAlong(line, index - reach), line[index]),
    getDirection(line[index], pointAlong(line, index + reach)),
  );
}

/** A copy of the line, moved sideways. */
export const offsetLine = (line: Polyline, offset: number) =>
  line.map((point, i) => stepFrom(point, measureHeading(line, i) + Math.PI / 2, offset));

/** 0 on a straight line or an arc, which turns half as much over half the reach. 1 is a squiggle. */
export const measureWobble = (line: Polyline) =>
  mean(line.map((_, i) => Math.abs(measureTurn(line, i, 6) - measureTurn(line, i, 12) / 2))) /
  SQUIGGLE;

/** The ring that a rubber band round the points would make. */
export function convexHull(points: Polyline): Polyline {
  const hull = polygonHull(points.map(({ x, y }) => [x, y]))?.map(([x, y]) => ({ x, y })) ?? points;
  return [...hull, hull[0]];
}

/** At most `count` of a line's points, evenly spread and with both its ends. */
export function downsampleLine(count: number, line: Polyline): Polyline {
  if (line.length <= count) return line;
  return Array.from(
    { length: count },
    (_, i) => line[Math.round((i * (line.length - 1)) / (count - 1))],
  );
}
