import { maxBy } from 'es-toolkit';
import type { Point } from '../../../../common/geometry';
import type { Movement } from '../format/movements';
import { classifyRing } from './classifyRing';
import {
  findTurns,
  getEnd,
  isClosed,
  measureRise,
  measureTraits,
  sumDegrees,
  sumTurning,
  type LineTraits,
} from './lineTraits';

// These were chosen by eye on the cue sheets of the sketchbook's subjects.

/** In canvas units. */
const LONGEST = { dash: 45, hook: 450, limb: 900 };
/** How far a line strays from the straight way, as a share of the gap between its ends. */
const DEPTH = { straight: 0.05, point: 0.22, arc: 0.33, loop: 0.85 };
/** Degrees from level. */
const RISE = { level: 14, sideways: 20, sloping: 35, bulging: 48, upright: 74 };
/** Degrees turned in all. */
const TURNING = {
  bump: 45,
  elbow: 60,
  sides: 90,
  sharp: 112,
  box: 125,
  hook: 150,
  curvedSides: 190,
  round: 205,
  fullTurn: 345,
  spiral: 430,
};
/** A bend the other way counts when it turns this share of the main bend. */
const COUNTER_BEND_SHARE = 0.3;
/** Straightening out this share of a line's length leaves only its rounded corners. */
const ROUNDED_CORNER_SHARE = 0.03;
/** Most of a circle is this many times as long as its reach, and a narrow loop only twice. */
const ROUND_LENGTH_PER_REACH = 2.6;
/** A foot or a hand makes a limb this much longer than its reach, at most. */
const LIMB_LENGTH_PER_REACH = 3.3;
/** The longest side over the shortest, for a line to look regular. */
const UNEVENNESS = { bumps: 3, zigzag: 4.5, point: 3.5 };

/** The movement that draws a line in its own direction. `follow` and `outline` mean that none does. */
export function classifyLine(line: Point[]): Movement {
  if (isClosed(line)) return classifyRing(line);
  const traits = measureTraits(line);
  if (traits.depth < traits.chord * DEPTH.straight && traits.bends.length < 3)
    return classifyStraight(traits);
  const movement = traits.corners.length > 0 ? classifyCornered(traits) : classifySmooth(traits);
  return movement ?? classifyLimb(traits) ?? 'follow';
}

type Choices = { up: Movement; down: Movement; level: Movement };

function pickByRise(rise: number, leastRise: number, { up, down, level }: Choices) {
  if (Math.abs(rise) < leastRise) return level;
  return rise > 0 ? up : down;
}

const pickByTravel = ({ rise }: LineTraits, choices: Choices) =>
  pickByRise(rise, RISE.sloping, choices);

const pickByBulge = ({ bulgeRise }: LineTraits, choices: Choices) =>
  pickByRise(bulgeRise, RISE.bulging, choices);

const goesOutAndBack = ({ reach, chord }: LineTraits) => reach > chord * DEPTH.loop;

const measureUnevenness = ({ sides }: LineTraits) => Math.max(...sides) / Math.min(...sides);

function classifyStraight({ length, rise }: LineTraits): Movement {
  if (length < LONGEST.dash) return 'dash';
  if (Math.abs(rise) > RISE.upright) return rise > 0 ? 'up' : 'down';
  return pickByRise(rise, RISE.level, { up: 'slantUp', down: 'slantDown', level: 'across' });
}

function classifyCornered(traits: LineTraits): Movement | undefined {
  const { corners, curves } = traits;
  if (isBumpy(traits)) return classifyBumps(traits);
  if (sumTurning(curves) > TURNING.curvedSides) return undefined;
  if (corners.length === 1) return classifyOneCorner(traits);

  const alternates = corners
    .slice(1)
    .every((corner, previous) => corner.degrees * corners[previous].degrees < 0);
  if (!alternates) {
    const isBox =
      corners.length === 2 &&
      sumTurning(corners) > TURNING.box &&
      sumTurning(curves) < TURNING.sides;
    return isBox ? classifyBox(traits) : undefined;
  }
  if (goesOutAndBack(traits)) return corners.length === 3 ? 'twoPoints' : undefined;
  const isSharp = sumTurning(corners) > 2 * sumTurning(curves);
  if (!isSharp || measureUnevenness(traits) > UNEVENNESS.zigzag) return undefined;
  return pickByTravel(traits, { up: 'zigzagUp', down: 'zigzagDown', level: 'zigzag' });
}

/** Bumps curve one way, and every corner between them turns back the other. */
function isBumpy(traits: LineTraits) {
  const { line, corners, curves } = traits;
  const side = Math.sign(sumDegrees(curves));
  const stops = [0, ...corners.map(corner => corner.index), line.length];
  const everySideCurves = stops.slice(1).every((stop, previous) => {
    const turns = curves.filter(({ index }) => index > stops[previous] && index < stop);
    const forwards = sumDegrees(turns) * side;
    return forwards > TURNING.bump && sumTurning(turns) - forwards < TURNING.bump;
  });
  return (
    everySideCurves &&
    corners.every(corner => corner.degrees * side < 0) &&
    measureUnevenness(traits) < UNEVENNESS.bumps
  );
}

function classifyBumps({ line, curves, sides, rise }: LineTraits): Movement {
  const travel = getEnd(line).x - line[0].x;
  const hangs = Math.abs(rise) < RISE.sloping && sumDegrees(curves) * travel < 0;
  if (sides.length === 2) return hangs ? 'twoDips' : 'twoBumps';
  return hangs ? 'scallops' : 'bumps';
}

function classifyOneCorner(traits: LineTraits): Movement | undefined {
  const [corner] = traits.corners;
  const curving = sumTurning(traits.curves);
  const elbow = curving < TURNING.elbow && classifyElbow(traits, corner.index);
  if (elbow) return elbow;

  const netTurn = sumDegrees([corner, ...traits.curves]) * Math.sign(corner.degrees);
  const isTip =
    netTurn > TURNING.bump &&
    traits.depth > traits.chord * DEPTH.point &&
    measureUnevenness(traits) < UNEVENNESS.point;
  if (isTip) return pickByBulge(traits, { up: 'pointUp', down: 'pointDown', level: 'point' });
  return curving < TURNING.elbow ? 'bend' : undefined;
}

/** A line with one upright side and one level side. */
function classifyElbow({ line }: LineTraits, index: number): Movement | undefined {
  const first = measureRise(line[0], line[index]);
  const second = measureRise(line[index], getEnd(line));
  const isLevel = (rise: number) => Math.abs(rise) < RISE.sideways;
  const isUpright = (rise: number) => Math.abs(rise) > 90 - RISE.sideways;
  if (isUpright(first) && isLevel(second)) return first > 0 ? 'upAcross' : 'downAcross';
  if (isLevel(first) && isUpright(second)) return second > 0 ? 'acrossUp' : 'acrossDown';
  return undefined;
}

const classifyBox = (traits: LineTraits) =>
  pickByBulge(traits, { up: 'boxUp', down: 'boxDown', level: 'box' });

function classifySmooth(traits: LineTraits): Movement | undefined {
  const mainTurning = sumTurning(maxBy(traits.bends, sumTurning) ?? []);
  if (mainTurning > TURNING.fullTurn) return mainTurning > TURNING.spiral ? 'spiral' : undefined;
  const leastTurning = Math.min(TURNING.elbow, mainTurning * COUNTER_BEND_SHARE);
  const bends = traits.bends.filter(bend => sumTurning(bend) > leastTurning);
  if (bends.length <= 1) return classifyRoundedCorners(traits) ?? classifyArc(traits, mainTurning);
  if (goesOutAndBack(traits) || mainTurning > TURNING.round) return undefined;
  if (bends.length === 2)
    return pickByTravel(traits, { up: 'swerveUp', down: 'swerveDown', level: 'swerve' });
  if (traits.depth > traits.chord * DEPTH.arc) return undefined;
  return pickByTravel(traits, { up: 'waveUp', down: 'waveDown', level: 'wave' });
}

function classifyRoundedCorners(traits: LineTraits): Movement | undefined {
  const turns = findTurns(traits.line, traits.length * ROUNDED_CORNER_SHARE);
  if (turns.some(turn => Math.abs(turn.degrees) < TURNING.elbow)) return undefined;
  if (turns.length === 1) return classifyElbow(traits, turns[0].index);
  return turns.length === 2 && !goesOutAndBack(traits) ? classifyBox(traits) : undefined;
}

function classifyArc(traits: LineTraits, turning: number): Movement | undefined {
  const { length, reach, depth, chord, bulgeRise } = traits;
  if (turning > TURNING.round && length > reach * ROUND_LENGTH_PER_REACH && goesOutAndBack(traits))
    return 'nearlyRound';
  if (goesOutAndBack(traits)) return classifyLoop(traits);
  if (depth > chord * DEPTH.arc) {
    return pickByTravel(traits, {
      up: 'bulgeUp',
      down: 'bulgeDown',
      level: bulgeRise > 0 ? 'arch' : 'cup',
    });
  }
  if (turning > TURNING.hook) return length < LONGEST.hook ? 'hook' : undefined;
  return pickByTravel(traits, {
    up: 'curveUp',
    down: 'curveDown',
    level: bulgeRise > 0 ? 'curveOver' : 'curveUnder',
  });
}

const classifyLoop = (traits: LineTraits) =>
  pickByBulge(traits, { up: 'loopUp', down: 'loopDown', level: 'loop' });

/** A short, narrow line that goes out and comes back is one movement, whatever is at its end. */
function classifyLimb(traits: LineTraits): Movement | undefined {
  const isNarrow = traits.length < traits.reach * LIMB_LENGTH_PER_REACH;
  return goesOutAndBack(traits) && isNarrow && traits.length < LONGEST.limb
    ? classifyLoop(traits)
    : undefined;
}
