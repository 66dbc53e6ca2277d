import { measureBounds, type Point } from '../../../../common/geometry';
import { MOVEMENTS, type Heading, type Movement, type MovementRule } from '../format/movements';
import { measureCourse, measureTraits } from './lineTraits';

// The limits are loose. An illustrator's choice of words stands unless it is plainly false.

/** The gap between a line's ends, as a share of its length. */
const GAP = { nearlyClosed: 0.2, open: 0.02 };
/** How far a line strays from the straight way, as a share of the gap between its ends. */
const DEPTH = { mostForStraight: 0.16, leastForBulge: 0.02 };
/** Degrees from level. */
const RISE = { leastTravel: 3, leastBulge: 12, mostAcross: 35 };

/** Whether a movement's words can be true of a line that is drawn in its own direction. */
export function fitsMovement(line: Point[], movement: Movement): boolean {
  const { path, heading }: MovementRule = MOVEMENTS[movement];
  if (path === 'any') return true;
  const { length, chord, depth, rise, bulgeRise } = measureCourse(line);
  const travelsThatWay = hasHeading(rise, RISE.leastTravel, heading);

  switch (path) {
    case 'closed':
      return chord < length * GAP.nearlyClosed && hasLongerSide(line, heading);
    case 'straight':
      return depth < chord * DEPTH.mostForStraight && travelsThatWay;
    case 'open':
      return chord > length * GAP.open && travelsThatWay;
    case 'bulging':
      return depth > chord * DEPTH.leastForBulge && hasHeading(bulgeRise, RISE.leastBulge, heading);
    case 'winding':
      return travelsThatWay && measureTraits(line).bends.length >= 2;
  }
}

function hasHeading(rise: number, leastRise: number, heading?: Heading) {
  if (heading === 'up') return rise > leastRise;
  if (heading === 'down') return rise < -leastRise;
  return !heading || Math.abs(rise) < RISE.mostAcross;
}

function hasLongerSide(line: Point[], heading?: Heading) {
  if (!heading) return true;
  const { width, height } = measureBounds(line);
  return heading === 'across' ? width > height : height > width;
}
