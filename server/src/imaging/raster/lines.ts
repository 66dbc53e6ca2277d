import { polygonHull } from 'd3-polygon';
import { mean } from 'es-toolkit';
import { clamp, getDirection, distance, type Point } from '../../../../common/geometry';

/** Points in order, about a pixel apart. */
export type Polyline = Point[];

/** Wobble compares a line's turn over these two spans, in points to either side. */
const WOBBLE_REACH = { short: 6, long: 12 };
/** The wobble that counts as a squiggle, chosen on lines traced from photos. */
const SQUIGGLE_RADIANS = 0.11;
/** A line is closed when its ends are this near. */
const RING_GAP_PX = 0.01;
/** A heading is taken between the points this many places to either side. */
const HEADING_REACH = 3;

export const getLastPoint = (line: Polyline) => line[line.length - 1];

export const isRing = (line: Polyline) => distance(line[0], getLastPoint(line)) < RING_GAP_PX;

export const sortLongestFirst = (lines: Polyline[]) =>
  lines.toSorted((a, b) => b.length - a.length);

/** Each point's x and then its y, as OpenCV takes them. */
export function listCoordinates(points: readonly Point[]) {
  const coordinates: number[] = [];
  for (const { x, y } of points) coordinates.push(x, y);
  return coordinates;
}

/** The point that lies `length` away. The direction is in radians, like every angle here. */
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
  if (!isRing(line)) return line[clamp(index, 0, last)];
  // Adding `last` keeps the remainder of a negative index positive.
  return line[((index % last) + last) % last];
}

export const measureHeading = (line: Polyline, index: number, reach = HEADING_REACH) =>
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
export function measureWobble(line: Polyline) {
  const unevenTurns = line.map((_, i) => {
    const short = measureTurn(line, i, WOBBLE_REACH.short);
    const long = measureTurn(line, i, WOBBLE_REACH.long);
    return Math.abs(short - long / 2);
  });
  return mean(unevenTurns) / SQUIGGLE_RADIANS;
}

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
