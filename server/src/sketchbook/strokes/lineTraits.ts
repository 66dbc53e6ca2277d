import { meanBy, sumBy } from 'es-toolkit';
import {
  distance,
  getDirection,
  interpolatePoint,
  measureLength,
  type Point,
} from '../../../../common/geometry';
import { groupNeighbours } from './groupNeighbours';
import { simplifyLine } from './simplifyLine';

// Lengths are in canvas units and angles in degrees. Lines here have a point every few units.

const MEETING_GAP = 2;
/** Wobbles smaller than this share of a line's length are not turns. */
const WOBBLE_SHARE = 0.003;
const LEAST_WOBBLE = 0.8;
/** A corner turns this much within `CORNER_REACH` points on either side. */
const CORNER_DEGREES = 42;
const CORNER_REACH = 2;
/** Between two straight sides this long, a smaller turn shows as a corner too. */
const KINK = { side: 30, degrees: 25 };
const LEAST_BEND_DEGREES = 22;
/** The pencil's own width hides a stretch of this many points. */
export const UNSEEN_POINTS = 3;

/** A change of direction at a line's point `index`. Clockwise is positive. */
export type Turn = { index: number; degrees: number; isCorner: boolean };

export type Course = ReturnType<typeof measureCourse>;

export type LineTraits = ReturnType<typeof measureTraits>;

export const getEnd = <P extends Point>(line: readonly P[]) => line[line.length - 1];

export const getMiddle = <P extends Point>(line: readonly P[]) => line[Math.floor(line.length / 2)];

export const isClosed = (line: readonly Point[]) => distance(line[0], getEnd(line)) < MEETING_GAP;

export const sumDegrees = (turns: readonly Turn[]) => sumBy(turns, turn => turn.degrees);

export const sumTurning = (turns: readonly Turn[]) => sumBy(turns, turn => Math.abs(turn.degrees));

export const findCentroid = (line: readonly Point[]): Point => ({
  x: meanBy(line, point => point.x),
  y: meanBy(line, point => point.y),
});

/** 90 is straight up, 0 is level either way, and -90 is straight down. */
export const measureRise = (from: Point, to: Point) =>
  toDegrees(Math.atan2(from.y - to.y, Math.abs(to.x - from.x)));

/** Where a line goes as a whole. It is much quicker to measure than its turns. */
export function measureCourse(line: Point[]) {
  const [start, end] = [line[0], getEnd(line)];
  const between = interpolatePoint(start, end, 0.5);
  const chord = distance(start, end);
  let reach = 0;
  let depth = 0;
  for (const point of line) {
    reach = Math.max(reach, distance(point, between));
    depth = Math.max(depth, measureOffset(point, start, end, chord));
  }
  return {
    line,
    length: measureLength(line),
    /** The gap between its ends. */
    chord,
    /** How far it gets from the spot between its ends. */
    reach,
    /** How far it strays to the side of the straight way. */
    depth,
    rise: measureRise(start, end),
    bulgeRise: measureRise(between, findCentroid(line)),
  };
}

export function measureTraits(line: Point[]) {
  const course = measureCourse(line);
  const wobble = Math.max(LEAST_WOBBLE, course.length * WOBBLE_SHARE);
  const turns = findTurns(line, wobble).filter(turn => !isCornerAtEnd(turn, line));
  const corners = turns.filter(turn => turn.isCorner);
  const stops = [0, ...corners.map(corner => corner.index), line.length - 1];
  const sides = stops
    .slice(1)
    .map((stop, previous) => measureLength(line.slice(stops[previous], stop + 1)));
  return {
    turns,
    corners,
    /** The lengths from corner to corner. */
    sides,
    curves: turns.filter(turn => !turn.isCorner),
    /** The stretches over which it keeps turning the same way. */
    bends: groupBends(turns),
    /** The longest side from corner to corner, over the shortest. */
    unevenness: Math.max(...sides) / Math.min(...sides),
    ...course,
  };
}

/** The turns that remain when everything smaller than `tolerance` is straightened out. */
export function findTurns(line: Point[], tolerance: number): Turn[] {
  const vertices = simplifyLine(line, tolerance);
  return vertices.slice(1, -1).map((vertex, previous) => {
    const index = line.indexOf(vertex);
    const before = line[Math.max(0, index - CORNER_REACH)];
    const after = line[Math.min(line.length - 1, index + CORNER_REACH)];
    const [from, to] = [vertices[previous], vertices[previous + 2]];
    const hasLongSides = Math.min(distance(from, vertex), distance(vertex, to)) > KINK.side;
    return {
      index,
      degrees: measureTurn(from, vertex, to),
      isCorner: isCorner(before, vertex, after, hasLongSides ? KINK.degrees : CORNER_DEGREES),
    };
  });
}

export const startsAtCorner = (ring: Point[]) =>
  ring.length > 2 * CORNER_REACH &&
  isCorner(ring[ring.length - 1 - CORNER_REACH], ring[0], ring[CORNER_REACH]);

/** The same closed line, starting and ending at its point `index`. */
export const rotateRing = <P extends Point>(ring: P[], index: number) => [
  ...ring.slice(index, -1),
  ...ring.slice(0, index + 1),
];

const isCorner = (before: Point, at: Point, after: Point, leastDegrees = CORNER_DEGREES) =>
  Math.abs(measureTurn(before, at, after)) >= leastDegrees;

const isCornerAtEnd = (turn: Turn, line: Point[]) =>
  turn.isCorner &&
  !isClosed(line) &&
  Math.min(turn.index, line.length - 1 - turn.index) <= UNSEEN_POINTS;

function groupBends(turns: Turn[]) {
  const groupBySide = (list: Turn[]) => groupNeighbours(list, (a, b) => a.degrees * b.degrees > 0);
  const clear = groupBySide(turns).filter(bend => sumTurning(bend) >= LEAST_BEND_DEGREES);
  return groupBySide(clear.flat());
}

function measureTurn(before: Point, at: Point, after: Point) {
  const radians = getDirection(at, after) - getDirection(before, at);
  return toDegrees(Math.atan2(Math.sin(radians), Math.cos(radians)));
}

function measureOffset(point: Point, start: Point, end: Point, chord: number) {
  const cross = (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
  return chord < MEETING_GAP ? distance(point, start) : Math.abs(cross) / chord;
}

const toDegrees = (radians: number) => (radians * 180) / Math.PI;
