'worklet';

import { distance, type Point } from '../geometry';
import { getWhiteness } from './colour';
import type { PageKind } from './edges';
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
const MIN_RISE_LEVELS = 5;
const LASTING_STEPS = 4;
/** The share of the rise that comes at once. A shadow's edge is softer. */
const MIN_SHARPNESS = 0.4;
/** A band with less than this share of the paper's whiteness is crayon or a shadow, not a mat. */
const MIN_MAT_SHARE = 0.75;
/** Short, so that the desk beyond a narrow strip of mat does not outweigh the sheet's faint edge. */
const REFIT_REACH = 0.007;
const MIN_RISES_IN_LINE = 8;
/** Strokes of crayon can look like a mat along one side. */
const MIN_SIDES_TO_TRIM: Record<PageKind, number> = { white: 1, coloured: 2 };

/** Walks inwards from a side, to where something whiter than all before it starts. */
function findRise(side: Line, ahead: number, pixels: Pixels): Point | undefined {
  const step = WALK_STEP * getLongEdge(pixels);
  const points = Array.from({ length: WALK_STEPS }, (_, i) =>
    offsetPoint(side, ahead, (i + 1) * step),
  );
  const levels = points.map(point => getWhiteness(samplePixel(pixels, point)));
  let whitestBefore = levels[0];
  for (let i = 2; i + LASTING_STEPS < WALK_STEPS; i++) {
    whitestBefore = Math.max(whitestBefore, levels[i - 1]);
    const minLevel = whitestBefore + MIN_RISE_LEVELS;
    if (levels[i + 1] < minLevel) continue;
    const beyond = Math.min(...levels.slice(i + 1, i + 1 + LASTING_STEPS));
    if (beyond < minLevel) continue;
    const wholeRise = levels[i + LASTING_STEPS] - levels[Math.max(0, i - LASTING_STEPS)];
    const isSharp = beyond - whitestBefore >= wholeRise * MIN_SHARPNESS;
    if (isSharp) return whitestBefore >= beyond * MIN_MAT_SHARE ? points[i] : undefined;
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
export function trimMat(fit: Fit, pixels: Pixels, kind: PageKind): Fit | undefined {
  const sides = listSides(fit.quad).map(({ from, to }) => {
    const outer = lineThrough(from, to);
    return { outer, inner: findInnerEdge(outer, distance(from, to), pixels) };
  });
  if (sides.filter(side => side.inner).length < MIN_SIDES_TO_TRIM[kind]) return fit;
  return refit(
    intersectSides(sides.map(side => side.inner ?? side.outer)),
    pixels,
    kind,
    REFIT_REACH,
  );
}
