import type { Movement } from '../format/movements';
import { classifyBox, classifyElbow, goesOutAndBack, pickByTravel } from './headings';
import { getEnd, measureRise, sumDegrees, sumTurning, type LineTraits } from './lineTraits';

/** The most degrees that the sides between the corners may curve in all. */
const CURVING = { straight: 60, box: 90, any: 190, outAndBack: 290 };
/** The least degrees turned in all. */
const TURNING = { bump: 45, point: 45, sharpPoint: 95, box: 125 };
/** The longest side over the shortest, at most. */
const UNEVENNESS = { bumpsPerCorner: 2, teeth: 3, point: 3.5, twoPoints: 5, zigzagPerCorner: 1.6 };
/** A point strays at least this share of the gap between its ends. */
const POINT_DEPTH = 0.22;
/** Each side of a point that goes up or down slopes at least this many degrees. */
const POINT_SLOPE = 20;
/** In canvas units. */
const LONGEST_BUMP = 260;
const FEWEST_TOOTH_BENDS = 4;

/** The movement of an open line that has corners, if it has a simple one. */
export function classifyCornered(traits: LineTraits): Movement | undefined {
  const { corners, curves } = traits;
  if (isBumpy(traits)) return classifyBumps(traits);
  const mostCurving = goesOutAndBack(traits) ? CURVING.outAndBack : CURVING.any;
  if (sumTurning(curves) > mostCurving) return undefined;
  if (corners.length === 1) return classifyOneCorner(traits);

  const alternates = corners
    .slice(1)
    .every((corner, previous) => corner.degrees * corners[previous].degrees < 0);
  if (alternates) return classifyZigzag(traits);
  if (hasSquareTeeth(traits)) return 'battlements';
  const isBox =
    corners.length === 2 && sumTurning(corners) > TURNING.box && sumTurning(curves) < CURVING.box;
  return isBox ? classifyBox(traits) : undefined;
}

/** Bumps all curve one way, and every corner between them turns back the other. */
function isBumpy({ line, length, corners, curves, unevenness }: LineTraits) {
  const side = Math.sign(sumDegrees(curves));
  const stops = [0, ...corners.map(corner => corner.index), line.length];
  const everySideCurves = stops.slice(1).every((stop, previous) => {
    const turns = curves.filter(({ index }) => index > stops[previous] && index < stop);
    const netTurn = sumDegrees(turns) * side;
    return netTurn > TURNING.bump && sumTurning(turns) - netTurn < TURNING.bump;
  });
  return (
    everySideCurves &&
    corners.every(corner => corner.degrees * side < 0) &&
    unevenness < corners.length * UNEVENNESS.bumpsPerCorner &&
    length < (corners.length + 1) * LONGEST_BUMP
  );
}

const hasSquareTeeth = ({ bends, curves, unevenness }: LineTraits) =>
  bends.length >= FEWEST_TOOTH_BENDS &&
  bends.slice(1, -1).every(bend => bend.length === 2) &&
  sumTurning(curves) < CURVING.straight &&
  unevenness < UNEVENNESS.teeth;

function classifyBumps(traits: LineTraits): Movement {
  const { line, corners, curves } = traits;
  const bumps = corners.length === 1 ? 'twoBumps' : 'bumps';
  const dips = corners.length === 1 ? 'twoDips' : 'scallops';
  const hangs = sumDegrees(curves) * (getEnd(line).x - line[0].x) < 0;
  return pickByTravel(traits, { up: bumps, down: bumps, level: hangs ? dips : bumps });
}

function classifyOneCorner(traits: LineTraits): Movement | undefined {
  const { line, corners, curves, depth, chord, unevenness } = traits;
  const hasStraightSides = sumTurning(curves) < CURVING.straight;
  const elbow = hasStraightSides && classifyElbow(traits, corners[0].index);
  if (elbow) return elbow;

  const netTurn = sumDegrees([...corners, ...curves]) * Math.sign(corners[0].degrees);
  if (netTurn > TURNING.point && depth > chord * POINT_DEPTH && unevenness < UNEVENNESS.point) {
    const tip = line[corners[0].index];
    const rises = [line[0], getEnd(line)].map(end => measureRise(end, tip));
    if (Math.min(...rises) > POINT_SLOPE) return 'pointUp';
    if (Math.max(...rises) < -POINT_SLOPE) return 'pointDown';
    if (netTurn > TURNING.sharpPoint) return 'point';
  }
  return hasStraightSides ? 'bend' : undefined;
}

function classifyZigzag(traits: LineTraits): Movement | undefined {
  const { corners, curves, unevenness } = traits;
  if (goesOutAndBack(traits)) {
    return corners.length === 3 && unevenness < UNEVENNESS.twoPoints ? 'twoPoints' : undefined;
  }
  const isSharp = sumTurning(corners) > 2 * sumTurning(curves);
  if (!isSharp || unevenness > corners.length * UNEVENNESS.zigzagPerCorner) return undefined;
  return pickByTravel(traits, { up: 'zigzagUp', down: 'zigzagDown', level: 'zigzag' });
}
