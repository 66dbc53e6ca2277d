import { measureBounds, type Point } from '../../../../common/geometry';
import {
  MEASURES,
  MOVEMENTS,
  type Heading,
  type Movement,
  type MovementRule,
} from '../format/movements';
import { LINE_MEASURES } from './lineMeasures';
import {
  getEnd,
  measureCourse,
  measureRise,
  measureTraits,
  type Course,
  type LineTraits,
} from './lineTraits';

/** The gap between a line's ends, as a share of its length. */
const GAP = { nearlyClosed: 0.2, open: 0.02 };
/** A bulge strays at least this share of the gap between its ends. */
const BULGE_DEPTH = 0.02;
/** The least degrees from level at which a line goes, or bulges, up or down. */
const LEAST_RISE = { elbow: 3, straight: 12, open: 20, winding: 25, bulging: 20 };

/** Whether a line has the form that a movement's words claim, when it is drawn the movement's way. */
export function fitsForm(points: Point[], movement: Movement): boolean {
  const rule: MovementRule = MOVEMENTS[movement];
  const line = runsItsWay(points, movement) ? points : points.toReversed();
  // Turns are slow to measure, so that is done only for a rule with limits.
  if (rule.least || rule.most) return fitsTraits(measureTraits(line), movement);
  return rule.path === 'any' || followsPath(measureCourse(line), rule);
}

export function fitsTraits(traits: LineTraits, movement: Movement): boolean {
  const rule: MovementRule = MOVEMENTS[movement];
  return followsPath(traits, rule) && isWithinLimits(traits, rule);
}

/** Whether a line travels up or down, where the movement says that it does. */
export function runsItsWay(line: Point[], movement: Movement): boolean {
  const { path, heading }: MovementRule = MOVEMENTS[movement];
  if (path === 'any' || path === 'closed' || path === 'bulging') return true;
  return hasHeading(measureRise(line[0], getEnd(line)), LEAST_RISE[path], heading);
}

function followsPath(
  { line, length, chord, depth, bulgeRise }: Course,
  { path, heading }: MovementRule,
) {
  switch (path) {
    case 'closed':
      return chord < length * GAP.nearlyClosed && hasLongerSide(line, heading);
    case 'straight':
    case 'open':
    case 'elbow':
      return chord > length * GAP.open;
    case 'bulging':
      return depth > chord * BULGE_DEPTH && hasHeading(bulgeRise, LEAST_RISE.bulging, heading);
    case 'winding':
    case 'any':
      return true;
  }
}

function isWithinLimits(traits: LineTraits, { least = {}, most = {} }: MovementRule) {
  return MEASURES.filter(measure => measure in least || measure in most).every(measure => {
    const value = LINE_MEASURES[measure](traits);
    return value >= (least[measure] ?? -Infinity) && value <= (most[measure] ?? Infinity);
  });
}

function hasHeading(rise: number, leastRise: number, heading?: Heading) {
  if (heading === 'up') return rise > leastRise;
  if (heading === 'down') return rise < -leastRise;
  return true;
}

function hasLongerSide(line: Point[], heading?: Heading) {
  if (!heading) return true;
  const { width, height } = measureBounds(line);
  return heading === 'across' ? width > height : height > width;
}
