import { polygonHull } from 'd3-polygon';
import { directionOf, distance, type Point } from '../../../common/geometry';
import { meanOf } from '../../../common/statistics';

/** Points in order, about a pixel apart. */
export type Line = Point[];

const SQUIGGLE = 0.11;

export const endOf = (line: Line) => line[line.length - 1];

export const isRing = (line: Line) => distance(line[0], endOf(line)) < 0.01;

export const longestFirst = (lines: Line[]) => lines.toSorted((a, b) => b.length - a.length);

/** In radians, like every angle here. */

export const stepFrom = ({ x, y }: Point, direction: number, length: number): Point => ({
  x: x + Math.cos(direction) * length,
  y: y + Math.sin(direction) * length,
});

/** The shorter turn from one direction to another, from -π to π. */
export const turnBetween = (from: number, to: number) =>
  Math.atan2(Math.sin(to - from), Math.cos(to - from));

/** The point `index` places along. A ring wraps round; an open line stops at its ends. */
export function pointAlong(line: Line, index: number) {
  const last = line.length - 1;
  return line[isRing(line) ? ((index % last) + last) % last : Math.min(last, Math.max(0, index))];
}

export const headingAt = (line: Line, index: number, reach = 3) =>
  directionOf(pointAlong(line, index - reach), pointAlong(line, index + reach));

/** How sharply a line turns at a point, judged from the points `reach` places either side. */
export function turnAt(line: Line, index: number, reach: number) {
  if (!isRing(line) && (index < reach || index >= line.length - reach)) return 0;
  return turnBetween(
    directionOf(pointAlong(line, index - reach), line[index]),
    directionOf(line[index], pointAlong(line, index + reach)),
  );
}

/** A copy of the line, moved sideways. */
export const alongside = (line: Line, offset: number) =>
  line.map((point, i) => stepFrom(point, headingAt(line, i) + Math.PI / 2, offset));

/** 0 on a straight line or an arc, which turns half as much over half the reach. 1 is a squiggle. */
export const wobbleOf = (line: Line) =>
  meanOf(line.map((_, i) => Math.abs(turnAt(line, i, 6) - turnAt(line, i, 12) / 2))) / SQUIGGLE;

/** The ring that a rubber band round the points would make. */
export function hullOf(points: Line): Line {
  const hull = polygonHull(points.map(({ x, y }) => [x, y]))?.map(([x, y]) => ({ x, y })) ?? points;
  return [...hull, hull[0]];
}

/** At most `count` of a line's points, evenly spread and with both its ends. */
export function thinnedTo(count: number, line: Line): Line {
  if (line.length <= count) return line;
  return Array.from(
    { length: count },
    (_, i) => line[Math.round((i * (line.length - 1)) / (count - 1))],
  );
}
