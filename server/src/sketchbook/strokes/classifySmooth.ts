import type { Movement } from '../format/movements';
import { classifyBox, classifyElbow, classifyLoop, goesOutAndBack, pickByTravel } from './headings';
import { findTurns, sumTurning, type LineTraits } from './lineTraits';

/** The least degrees turned in one bend. */
const TURNING = { corner: 60, kink: 82, hook: 150, round: 205, fullTurn: 345, spiral: 430 };
/** A bend the other way counts when it turns this share of the main bend, or as much as a corner. */
const COUNTER_BEND_SHARE = 0.3;
/** Straightening out this share of a line's length leaves only its rounded corners. */
const ROUNDED_CORNER_SHARE = 0.03;
/** Most of a circle is this many times as long as its reach, and a narrow loop only twice. */
const ROUND_LENGTH_PER_REACH = 2.6;
/** A full arc strays at least this share of the gap between its ends. */
const ARC_DEPTH = 0.33;
/** A hook does at least this share of its turning beyond `from` of its way. */
const CURL = { share: 0.65, from: 0.6 };
// In canvas units.
const LONGEST_KINKED = 600;
const WIDEST_LOOP = 220;

/** The movement of an open line that has no corners, if it has a simple one. */
export function classifySmooth(traits: LineTraits): Movement | undefined {
  const turnings = traits.bends.map(sumTurning);
  const mainTurning = Math.max(0, ...turnings);
  if (mainTurning > TURNING.spiral) return 'spiral';
  if (mainTurning > TURNING.fullTurn) return undefined;

  const leastTurning = Math.min(TURNING.corner, mainTurning * COUNTER_BEND_SHARE);
  const bendCount = turnings.filter(turning => turning > leastTurning).length;
  if (bendCount <= 1) return classifyOneBend(traits, mainTurning);
  if (goesOutAndBack(traits) || mainTurning > TURNING.round) return undefined;
  if (bendCount === 2)
    return pickByTravel(traits, { up: 'swerveUp', down: 'swerveDown', level: 'swerve' });
  if (traits.depth > traits.chord * ARC_DEPTH) return undefined;
  return pickByTravel(traits, { up: 'waveUp', down: 'waveDown', level: 'wave' });
}

function classifyOneBend(traits: LineTraits, turning: number): Movement | undefined {
  const turns = findTurns(traits.line, traits.length * ROUNDED_CORNER_SHARE);
  const degrees = turns.map(turn => Math.abs(turn.degrees));
  const hasStraightSides = Math.min(...degrees) > TURNING.corner;
  const elbow = hasStraightSides && turns.length === 1 && classifyElbow(traits, turns[0].index);
  if (elbow) return elbow;
  if (hasStraightSides && turns.length === 2 && !goesOutAndBack(traits)) return classifyBox(traits);

  const isWide = traits.chord > WIDEST_LOOP;
  const isKinked = Math.max(...degrees) > TURNING.kink;
  return isWide && isKinked && traits.length > LONGEST_KINKED
    ? undefined
    : classifyArc(traits, turning);
}

function curlsAtEnd({ line, curves }: LineTraits) {
  const late = curves.filter(turn => turn.index > line.length * CURL.from);
  return sumTurning(late) > sumTurning(curves) * CURL.share;
}

function classifyArc(traits: LineTraits, turning: number): Movement | undefined {
  const { length, reach, depth, chord, bulgeRise } = traits;
  if (turning > TURNING.hook && curlsAtEnd(traits)) return 'hook';
  if (goesOutAndBack(traits)) {
    if (turning > TURNING.round && length > reach * ROUND_LENGTH_PER_REACH) return 'nearlyRound';
    if (chord < WIDEST_LOOP) return classifyLoop(traits);
  }
  if (depth > chord * ARC_DEPTH) {
    return pickByTravel(traits, {
      up: 'bulgeUp',
      down: 'bulgeDown',
      level: bulgeRise > 0 ? 'arch' : 'cup',
    });
  }
  if (turning > TURNING.hook) return undefined;
  return pickByTravel(traits, {
    up: 'curveUp',
    down: 'curveDown',
    level: bulgeRise > 0 ? 'curveOver' : 'curveUnder',
  });
}
