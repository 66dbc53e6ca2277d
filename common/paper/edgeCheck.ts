'worklet';

import { distance } from '../geometry';
import { lineThrough } from './line';
import { spaceEvenly, sum } from './lists';
import { getLongEdge, type Pixels } from './pixels';
import { findPaperEdge } from './probe';
import { listSides, type Quad } from './quad';

const PROBES_PER_SIDE = 8;
// These two are shares of the picture's long edge.
const PROBE_REACH = 0.011;
/** About half a millimetre, on an A4 sheet that nearly fills the frame. */
const SAME_PLACE = 0.0011;

const MIN_STEADY_PROBES_OF_SIDE = 2;
/** An arm may cover one whole side. */
const MIN_STEADY_SIDES = 3;
/** Fingers make a few false edges. A sheet that has turned slightly makes many. */
const MAX_SHIFTED_PER_STEADY = 0.25;

/** For each side, how far from it each probe found the paper's edge, or null where it found none. */
export type EdgeOffsets = (number | null)[][];

/** `quad` is in pixels. Paper curls, so offsets are compared with earlier ones and not with zero. */
export function measureEdgeOffsets(quad: Quad, pixels: Pixels): EdgeOffsets {
  const longEdge = getLongEdge(pixels);
  return listSides(quad).map(({ from, to }) => {
    const line = lineThrough(from, to);
    return spaceEvenly(PROBES_PER_SIDE, distance(from, to)).map(ahead => {
      const offset = findPaperEdge(pixels, line, ahead, Math.round(PROBE_REACH * longEdge));
      return offset === undefined ? null : offset / longEdge;
    });
  });
}

function compareSide(before: EdgeOffsets[number], now: EdgeOffsets[number]) {
  const shifts = before.flatMap((earlier, i) => {
    const later = now[i];
    return earlier === null || later === null ? [] : Math.abs(later - earlier);
  });
  const steady = shifts.filter(shift => shift <= SAME_PLACE).length;
  return { steady, shifted: shifts.length - steady };
}

/** Whether enough of the paper's edge shows just where it was to be sure that it has not moved. */
export function areEdgesInPlace(before: EdgeOffsets, now: EdgeOffsets) {
  const sides = before.map((side, i) => compareSide(side, now[i]));
  const steadySides = sides.filter(side => side.steady >= MIN_STEADY_PROBES_OF_SIDE);
  const steady = sum(sides.map(side => side.steady));
  const shifted = sum(sides.map(side => side.shifted));
  return steadySides.length >= MIN_STEADY_SIDES && shifted <= steady * MAX_SHIFTED_PER_STEADY;
}
