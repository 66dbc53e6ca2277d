import { partition } from 'es-toolkit';
import { distance, measureBounds, type Point } from '../../../../../common/geometry';
import { clipToRegion } from '../../../sketchbook/strokes/regions';
import { measureHeading, type Polyline } from '../../raster/lines';
import { meanAlong } from '../../raster/plane';
import type { CloseUp } from '../closeUp';
import type { Candidate } from '../lines/candidateLines';
import { relaxLine } from '../lines/smoothing';

/** A leg's side leans no further than this from upright. */
const MAX_LEAN_RADIANS = 0.7;
/** The lean is judged from this far to each side, so that a tuft does not count. */
const LEAN_REACH_PX = 10;
/** In shares of the animal's height: a leg's side is this long, and ends this near the ground. */
const SIDE = { minLength: 0.14, maxGapToGround: 0.15 };
const MIN_LEG_WIDTH_PX = 25;
/** A line between legs counts as this many times clearer than it looks. */
const CLARITY_GAIN = 3;
/** Smooths away its tufts, for which it would be marked down. */
const RELAXING_PASSES = 60;

type Animal = Pick<CloseUp, 'rings' | 'depth' | 'isInPhoto'>;

/** One leg against another of the same fur makes a faint line, but without it the animal is a blob. */
export function favourLegLines(animal: Animal, lines: Candidate[], folds: Candidate[]) {
  const [legLines, otherLines] = partition(lines, ({ line }) => runsBetweenLegs(line, animal));
  const legPoints = legLines.flatMap(({ line }) => line);
  const isBesideLeg = (point: Point) =>
    legPoints.some(legPoint => distance(point, legPoint) < MIN_LEG_WIDTH_PX);
  return [
    ...legLines.map(({ line, clarity }) => ({
      line: relaxLine(line, RELAXING_PASSES),
      clarity: CLARITY_GAIN * clarity,
    })),
    ...otherLines,
    // The shadow beside a leg would only double its line.
    ...folds.filter(({ line }) => !line.some(isBesideLeg)),
  ];
}

/** Whether a line runs upright to the feet, with room for a leg on each side of it. */
function runsBetweenLegs(line: Polyline, { rings, depth, isInPhoto }: Animal) {
  const body = measureBounds(rings[0]);
  const ground = { x: body.x + body.width / 2, y: body.y + body.height };
  if (!isInPhoto(ground)) return false;

  return listUprightStretches(line).some(stretch => {
    const { y, height } = measureBounds(stretch);
    const isLong = height >= SIDE.minLength * body.height;
    const reachesFeet = ground.y - (y + height) <= SIDE.maxGapToGround * body.height;
    return isLong && reachesFeet && meanAlong(depth, stretch) >= MIN_LEG_WIDTH_PX;
  });
}

function listUprightStretches(line: Polyline) {
  const isUpright = (index: number) =>
    Math.abs(Math.cos(measureHeading(line, index, LEAN_REACH_PX))) <= Math.sin(MAX_LEAN_RADIANS);
  const upright = new Set(line.filter((_, index) => isUpright(index)));
  return clipToRegion(line, point => upright.has(point));
}
