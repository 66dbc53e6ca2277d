import { distance, measureBounds, measureLength } from '../../../../common/geometry';
import { getFamily, type Movement } from '../format/movements';
import { fitsForm } from '../strokes/fitsMovement';
import { groupNeighbours } from '../strokes/groupNeighbours';
import { getMiddle, measureTraits } from '../strokes/lineTraits';
import type { PencilLine } from './planLines';

/** Marks no bigger than this across, in canvas units, are taught together. */
const SMALL_MARK = 150;
/** This many of a kind are taught together whatever their size, as petals and strings are. */
const MANY = { shapes: 5, lines: 3 };
const MOST_LENGTH_RATIO = 3;
const MOST_EXTRA_BENDS = 2;
/** Two lines cross when their middles are within this share of their length. */
const CROSSING_SHARE = 0.12;

/** Gathers the lines into cues: one line each, or one mark repeated. A group's lines share a movement. */
export function groupRepeats(lines: PencilLine[]): PencilLine[][] {
  const whole = new Set(
    lines.filter((line, index) => !line.continues && !lines[index + 1]?.continues),
  );
  return groupNeighbours(lines, (a, b) => whole.has(a) && whole.has(b) && areAlike(a, b)).flatMap(
    group => {
      if (!isOneCue(group)) return group.map(line => [line]);
      const movement = findSharedMovement(group);
      return [group.map(line => ({ ...line, movement }))];
    },
  );
}

const areAlike = (a: PencilLine, b: PencilLine) =>
  a.part === b.part &&
  a.shape.step === b.shape.step &&
  a.isInside === b.isInside &&
  a.shape.label === b.shape.label &&
  canShareWords(a, b) &&
  hasLikeForm(a, b);

function canShareWords(a: PencilLine, b: PencilLine) {
  if (a.movement === a.stated || b.movement === b.stated) return a.movement === b.movement;
  const family = getFamily(a.movement);
  if (family !== getFamily(b.movement) || !isOfLikeLength(a, b)) return false;
  return a.movement === b.movement || [a, b].every(line => fitsForm(line.points, family));
}

/** "Round the hand" is true of a fist and of a wave, so the same words do not make two loops alike. */
function hasLikeForm(a: PencilLine, b: PencilLine) {
  if (getFamily(a.movement) !== 'loop') return true;
  const [first, second] = [a, b].map(line => measureTraits(line.points).bends.length);
  return isOfLikeLength(a, b) && Math.abs(first - second) <= MOST_EXTRA_BENDS;
}

function isOfLikeLength(a: PencilLine, b: PencilLine) {
  const ratio = measureLength(a.points) / measureLength(b.points);
  return Math.max(ratio, 1 / ratio) < MOST_LENGTH_RATIO;
}

function isOneCue(group: PencilLine[]) {
  const [{ shape, isInside, movement }] = group;
  if (shape.label) return shape.label !== 'one';
  if (movement === 'cross' || group.every(isSmall)) return true;
  if (isInside && group.every(line => line.movement === movement)) return true;
  return group.length >= (shape.fill === 'white' ? MANY.shapes : MANY.lines);
}

function isSmall({ points }: PencilLine) {
  const { width, height } = measureBounds(points);
  return Math.max(width, height) <= SMALL_MARK;
}

function findSharedMovement([first, ...others]: PencilLine[]): Movement {
  if (others.every(line => line.movement === first.movement)) return first.movement;
  const family = getFamily(first.movement);
  const crossesFirst = ({ points }: PencilLine) =>
    distance(getMiddle(points), getMiddle(first.points)) < measureLength(points) * CROSSING_SHARE;
  return family === 'straight' && others.some(crossesFirst) ? 'cross' : family;
}
