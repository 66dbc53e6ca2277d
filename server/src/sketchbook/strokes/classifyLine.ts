import { distance, type Point } from '../../../../common/geometry';
import type { Movement } from '../format/movements';
import { classifyCornered } from './classifyCornered';
import { classifyRing } from './classifyRing';
import { classifySmooth } from './classifySmooth';
import { fitsTraits, runsItsWay } from './fitsMovement';
import { classifyLoop, goesOutAndBack, pickByRise } from './headings';
import { getEnd, getMiddle, isClosed, measureTraits, type LineTraits } from './lineTraits';
import { measureArea } from './regions';

// The classifier's limits, here and in the files that it calls, were chosen by eye on cue sheets.

/** In canvas units. */
const LONGEST = { dash: 45, stubbyLimb: 500, fingers: 750, limb: 950 };
/** How far a straight line may stray, as a share of the gap between its ends. */
const STRAIGHT_DEPTH = 0.05;
/** Degrees from level. */
const RISE = { level: 14, upright: 74 };
const LIMB = {
  mostLengthPerReach: 3.3,
  leastSidePerReach: 0.95,
  /** As a share of its reach squared. */
  slenderArea: 0.45,
};
const FEWEST_BENDS = { wave: 3, fingers: 6 };
/** Tried in turn when the words of the likeliest movement would claim too much. */
const PLAINER_MOVEMENTS: Movement[] = [
  'curveDown',
  'curveUp',
  'curveOver',
  'curveUnder',
  'curve',
  'upAcross',
  'downAcross',
  'acrossUp',
  'acrossDown',
  'bend',
];

/** The movement that draws a line in its own direction. `follow` and `outline` mean that none does. */
export function classifyLine(line: Point[]): Movement {
  if (isClosed(line)) return classifyRing(line);
  const traits = measureTraits(line);
  const likeliest = classifyOpen(traits);
  if (!likeliest) return 'follow';
  const isTrue = (movement: Movement) => runsItsWay(line, movement) && fitsTraits(traits, movement);
  return [likeliest, ...PLAINER_MOVEMENTS].find(isTrue) ?? 'follow';
}

function classifyOpen(traits: LineTraits): Movement | undefined {
  const isStraight =
    traits.depth < traits.chord * STRAIGHT_DEPTH && traits.bends.length < FEWEST_BENDS.wave;
  if (isStraight) return classifyStraight(traits);
  const movement = traits.corners.length > 0 ? classifyCornered(traits) : classifySmooth(traits);
  return movement ?? classifyLimb(traits);
}

function classifyStraight({ length, rise }: LineTraits): Movement {
  if (length < LONGEST.dash) return 'dash';
  if (Math.abs(rise) > RISE.upright) return rise > 0 ? 'up' : 'down';
  return pickByRise(rise, RISE.level, { up: 'slantUp', down: 'slantDown', level: 'across' });
}

/** A narrow line that goes out and comes back is one movement, whatever is at its end. */
function classifyLimb(traits: LineTraits): Movement | undefined {
  const { line, length, reach, bends } = traits;
  if (!goesOutAndBack(traits) || length > reach * LIMB.mostLengthPerReach) return undefined;
  const middle = getMiddle(line);
  const [out, back] = [line[0], getEnd(line)].map(end => distance(end, middle));
  const isEven = Math.min(out, back) > reach * LIMB.leastSidePerReach;
  const isSlender = measureArea(line) < reach ** 2 * LIMB.slenderArea;
  if (length > (isEven && isSlender ? LONGEST.limb : LONGEST.stubbyLimb)) return undefined;

  if (bends.length < FEWEST_BENDS.fingers) return classifyLoop(traits);
  return length < LONGEST.fingers ? 'fingers' : undefined;
}
