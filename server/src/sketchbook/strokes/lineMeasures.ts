import { measureBounds, type Point } from '../../../../common/geometry';
import type { Measure } from '../format/movements';
import { groupNeighbours } from './groupNeighbours';
import {
  getEnd,
  isClosed,
  measureRise,
  startsAtCorner,
  sumDegrees,
  sumTurning,
  UNSEEN_POINTS,
  type LineTraits,
  type Turn,
} from './lineTraits';

/** The slope at an end is taken over this many points. */
const END_POINTS = 10;
/** Turns within this many points of a place add up to one rounded corner there. */
const ROUNDED_CORNER_REACH = 5;
const SHARP_DEGREES = 65;

/** What the rules of movements set limits on. Slopes and turning are in degrees. */
export const LINE_MEASURES: Record<Measure, (traits: LineTraits) => number> = {
  /** In canvas units. */
  length: ({ length }) => length,
  /** From end to end: 0 is level and 90 is upright. */
  slope: ({ line }) => measureSlope(line),
  startSlope: ({ line }) => measureSlope(line.slice(0, END_POINTS)),
  endSlope: ({ line }) => measureSlope(line.slice(-END_POINTS)),
  /** How far it strays from the straight way, as a share of the gap between its ends. */
  depth: ({ depth, chord }) => depth / chord,
  comeback: measureComeback,
  corners: ({ line, corners }) =>
    countCorners(corners) + Number(isClosed(line) && startsAtCorner(line)),
  sharpCorners: ({ corners }) => countCorners(corners.filter(isSharp)),
  notches: countNotches,
  bends: ({ bends }) => bends.length,
  /** How far its biggest bend turns. */
  turning: ({ bends }) => Math.max(0, ...bends.map(sumTurning)),
  /** How far it turns against its main way round. */
  counterTurning: ({ turns }) => (sumTurning(turns) - Math.abs(sumDegrees(turns))) / 2,
  sharpestTurn: measureSharpestTurn,
  /** How far it curves between its corners, if it has any. */
  sideCurving: ({ corners, curves }) => (corners.length > 0 ? sumTurning(curves) : 0),
  unevenness: ({ unevenness }) => unevenness,
  lopsidedness: measureLopsidedness,
};

const isSharp = ({ degrees }: Turn) => Math.abs(degrees) >= SHARP_DEGREES;

const measureSlope = (line: Point[]) => Math.abs(measureRise(line[0], getEnd(line)));

/** Corners that are too close to tell apart count as one. */
const countCorners = (corners: Turn[]) =>
  groupNeighbours(corners, (a, b) => b.index - a.index <= UNSEEN_POINTS).length;

/** The sharp corners that turn against its main way round. */
function countNotches({ corners, turns }: LineTraits) {
  const wayRound = sumDegrees(turns);
  return countCorners(corners.filter(corner => isSharp(corner) && corner.degrees * wayRound < 0));
}

/** The lower side of a hill or a dip, as a share of the higher. It is 0 for a line that only rises or falls. */
function measureComeback({ line, bulgeRise }: LineTraits) {
  const { y, height } = measureBounds(line);
  const peak = bulgeRise > 0 ? y : y + height;
  const sides = [line[0], getEnd(line)].map(end => Math.abs(end.y - peak));
  return Math.min(...sides) / Math.max(...sides);
}

/** The most that it turns in one place. */
function measureSharpestTurn({ turns }: LineTraits) {
  const listNear = ({ index }: Turn) =>
    turns.filter(turn => Math.abs(turn.index - index) <= ROUNDED_CORNER_REACH);
  return Math.max(0, ...turns.map(turn => Math.abs(sumDegrees(listNear(turn)))));
}

/** The longer of its first and last sides, over the shorter. */
function measureLopsidedness({ sides }: LineTraits) {
  const ratio = sides[0] / sides[sides.length - 1];
  return Math.max(ratio, 1 / ratio);
}
