import type { Movement } from '../format/movements';
import { getEnd, measureRise, type LineTraits } from './lineTraits';

/** Degrees from level. */
const RISE = { elbowArm: 20, travelling: 35, bulging: 48 };
/** A line goes out and back when it reaches this share of the gap between its ends. */
const OUT_AND_BACK_REACH = 0.85;

type Choices = { up: Movement; down: Movement; level: Movement };

export function pickByRise(rise: number, leastRise: number, { up, down, level }: Choices) {
  if (Math.abs(rise) < leastRise) return level;
  return rise > 0 ? up : down;
}

export const pickByTravel = ({ rise }: LineTraits, choices: Choices) =>
  pickByRise(rise, RISE.travelling, choices);

export const pickByBulge = ({ bulgeRise }: LineTraits, choices: Choices) =>
  pickByRise(bulgeRise, RISE.bulging, choices);

export const goesOutAndBack = ({ reach, chord }: LineTraits) => reach > chord * OUT_AND_BACK_REACH;

export const classifyLoop = (traits: LineTraits) =>
  pickByBulge(traits, { up: 'loopUp', down: 'loopDown', level: 'loop' });

export const classifyBox = (traits: LineTraits) =>
  pickByBulge(traits, { up: 'boxUp', down: 'boxDown', level: 'box' });

/** A line that is upright on one side of its point `index`, and level on the other. */
export function classifyElbow({ line }: LineTraits, index: number): Movement | undefined {
  const first = measureRise(line[0], line[index]);
  const second = measureRise(line[index], getEnd(line));
  const isLevel = (rise: number) => Math.abs(rise) < RISE.elbowArm;
  const isUpright = (rise: number) => Math.abs(rise) > 90 - RISE.elbowArm;
  if (isUpright(first) && isLevel(second)) return first > 0 ? 'upAcross' : 'downAcross';
  if (isLevel(first) && isUpright(second)) return second > 0 ? 'acrossUp' : 'acrossDown';
  return undefined;
}
