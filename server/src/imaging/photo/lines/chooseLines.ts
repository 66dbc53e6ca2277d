import { orderBy, sumBy } from 'es-toolkit';
import type { Point } from '../../../../../common/geometry';
import { linearStep } from '../../../../../common/statistics';
import { clipToRegion, type Region } from '../../../sketchbook/strokes/regions';
import { measureWobble, type Polyline } from '../../raster/lines';
import type { Detail } from '../detail';
import type { Candidate } from './candidateLines';
import { OccupancyGrid } from './OccupancyGrid';

/** Lines closer than this would run together under a crayon. */
export const MIN_LINE_SPACING_PX = 7;
/** Between these clarities, a line goes from surely noise to surely real. */
const CLARITY = { low: 1.6, high: 6.5 };
const MIN_LENGTH_PX = 16;
/** A score is roughly a line's length in pixels, were it perfectly clear. */
const MIN_SCORE = 6;
/** A high power forgives a slight wobble and leaves next to nothing of a squiggle's score. */
const WOBBLE_POWER = 3;
/** A subject with fewer lines changes as if it had this many, so that a new attempt shows. */
const MIN_LINES_TO_VARY = 4;

/** Where lines may go, and how much a line matters at each place, with 1 as usual. */
export type Placement = { isFree: Region; getWeight: (point: Point) => number };

/** The few lines most worth drawing, best first. None doubles another or leaves the free area. */
export function chooseLines(
  candidates: Candidate[],
  placement: Placement,
  detail: Detail,
): Polyline[] {
  const ranked = rankWithoutOverlap(candidates, placement);
  const goodCount = ranked.filter(({ score }) => score >= detail.minLineScore).length;
  const usualCount = Math.min(goodCount, detail.maxLines);
  const change = Math.round(Math.max(usualCount, MIN_LINES_TO_VARY) * (detail.lineFactor - 1));
  return ranked.slice(0, Math.max(0, usualCount + change)).map(({ line }) => line);
}

/** Takes the best line, trims from the others whatever runs beside it, and goes round again. */
function rankWithoutOverlap(candidates: Candidate[], placement: Placement) {
  const taken = new OccupancyGrid();
  const scoreFreeParts = ({ line, clarity }: Candidate) =>
    clipToRegion(line, point => placement.isFree(point) && !taken.covers(point))
      .filter(part => part.length >= MIN_LENGTH_PX)
      .map(part => ({ line: part, clarity, score: scoreLine(part, clarity, placement) }))
      .filter(({ score }) => score >= MIN_SCORE);
  const isCrowded = ({ line }: Candidate) => line.some(point => taken.covers(point));

  let waiting = candidates.flatMap(scoreFreeParts);
  const ranked: typeof waiting = [];
  while (waiting.length > 0) {
    const [best, ...others] = orderBy(waiting, ['score'], ['desc']);
    ranked.push(best);
    taken.add(best.line, MIN_LINE_SPACING_PX);
    waiting = others.flatMap(other => (isCrowded(other) ? scoreFreeParts(other) : [other]));
  }
  return ranked;
}

/** Long, clear and steady lines score highest. */
function scoreLine(line: Polyline, clarity: number, { getWeight }: Placement) {
  const confidence = linearStep(clarity, CLARITY);
  const boldness = Math.sqrt(Math.max(1, clarity / CLARITY.high));
  const steadiness = 1 / (1 + measureWobble(line) ** WOBBLE_POWER);
  return sumBy(line, getWeight) * confidence * boldness * steadiness;
}
