'worklet';

import { distance, type Point } from '../geometry';
import { couldBePaper, getWhiteness } from './colour';
import { fitLine, lineThrough, offsetPoint, type Line } from './line';
import { spaceEvenly } from './lists';
import { getLongEdge, type Pixels } from './pixels';
import { samplePixel } from './probe';
import { listSides } from './quad';
import { findInliers, intersectSides, refit, type Fit } from './refit';

/** A share of the picture's long edge. */
const WALK_STEP = 0.004;
const WALK_STEPS = 40;
const WALKS_PER_SIDE = 20;
/** The sheet starts with a rise of this many levels in 255, which lasts this many steps. */
const MIN_RISE_LEVELS = 3;
const LASTING_STEPS = 4;
const MIN_RISES_IN_LINE = 8;

/** Walks inwards from a side, to where something whiter than all before it starts. */
function findRise(side: Line, ahead: number, pixels: Pixels): Point | undefined {
  const step = WALK_STEP * getLongEdge(pixels);
  const points = Array.from({ length: WALK_STEPS }, (_, i) =>
    offsetPoint(side, ahead, (i + 1) * step),
  );
  const colours = points.map(point => samplePixel(pixels, point));
  // A band of strong colour is crayon on the sheet.
  if (!couldBePaper(colours[0])) return undefined;

  const levels = colours.map(getWhiteness);
  let whitestBefore = levels[0];
  for (let i = 2; i + LASTING_STEPS < WALK_STEPS; i++) {
    whitestBefore = Math.max(whitestBefore, levels[i - 1]);
    const beyond = levels.slice(i + 1, i + 1 + LASTING_STEPS);
    if (Math.min(...beyond) >= whitestBefore + MIN_RISE_LEVELS) return points[i];
  }
  return undefined;
}

function findInnerEdge(side: Line, length: number, pixels: Pixels) {
  const rises = spaceEvenly(WALKS_PER_SIDE, length).flatMap(
    ahead => findRise(side, ahead, pixels) ?? [],
  );
  const inLine = findInliers(rises, WALK_STEP * getLongEdge(pixels));
  return inLine.length >= MIN_RISES_IN_LINE ? fitLine(inLine, side) : undefined;
}

/**
 * A pale mat stands out from the desk more than the sheet does from the mat, so an outline may have
 * some of the mat's sides. This moves each of those inwards, on to the sheet's edge.
 */
export function trimMat(fit: Fit, pixels: Pixels): Fit | undefined {
  const sides = listSides(fit.quad).map(({ from, to }) => {
    const outer = lineThrough(from, to);
    return { outer, inner: findInnerEdge(outer, distance(from, to), pixels) };
  });
  if (sides.every(side => !side.inner)) return fit;
  return refit(intersectSides(sides.map(side => side.inner ?? side.outer)), pixels, 'white');
}
