'worklet';

import { distance, type Point, type Size } from '../geometry';
import { crossProduct, distanceAlong, intersectLines } from './line';
import type { Quad } from './quad';
import { isInView, isSheetShaped } from './sheetShape';
import type { SideCandidate } from './sideCandidates';

// Pixels are the small image's.
const MIN_SIDE_PX = 22;
/** The share of a side that must have an edge under it. */
const MIN_COVERAGE = 0.4;
const MIN_CORNER_SINE = Math.sin(Math.PI / 4);
/** What a pixel of outline costs when no edge lies under it. A clear edge earns 1. */
const GAP_COST = 0.5;
/** A sheet's sides end at its corners, so an edge in this stretch beyond one counts against it. */
const OVERRUN_PX = { from: 3, to: 13 };
const SAME_CORNER_PX = 4;
const MAX_OUTLINES = 4;

/** A right turn on to the candidate numbered `next`, and its distance along both lines. */
type Corner = { point: Point; next: number; arrives: number; leaves: number; overrun: number };
type Side = { end: Corner; score: number };
type Outline = { quad: Quad; score: number };

function findCorners(candidate: SideCandidate, all: SideCandidate[], frame: Size): Corner[] {
  const corners: Corner[] = [];
  all.forEach((onward, next) => {
    if (crossProduct(candidate.line, onward.line) < MIN_CORNER_SINE) return;
    const point = intersectLines(candidate.line, onward.line);
    if (!isInView(point, frame)) return;
    const arrives = distanceAlong(candidate.line, point);
    const leaves = distanceAlong(onward.line, point);
    const overrun =
      candidate.measureWeight(arrives + OVERRUN_PX.from, arrives + OVERRUN_PX.to) +
      onward.measureWeight(leaves - OVERRUN_PX.to, leaves - OVERRUN_PX.from);
    corners.push({ point, next, arrives, leaves, overrun });
  });
  return corners;
}

function scoreSides(start: Corner, candidate: SideCandidate, ends: Corner[]): Side[] {
  const sides: Side[] = [];
  for (const end of ends) {
    const length = end.arrives - start.leaves;
    if (length < MIN_SIDE_PX) continue;
    const covered = candidate.measureCoverage(start.leaves, end.arrives);
    if (covered < length * MIN_COVERAGE) continue;
    const weight = candidate.measureWeight(start.leaves, end.arrives);
    sides.push({ end, score: weight - (length - covered) * GAP_COST - end.overrun });
  }
  return sides;
}

/** Every way to come back to a corner along four sides. */
function findLoops(candidates: SideCandidate[], frame: Size): Outline[] {
  const corners = candidates.map(candidate => findCorners(candidate, candidates, frame));
  const sidesByStart = new Map<Corner, Side[]>();
  for (const corner of corners.flat()) {
    sidesByStart.set(corner, scoreSides(corner, candidates[corner.next], corners[corner.next]));
  }
  const getSides = (corner: Corner) => sidesByStart.get(corner) ?? [];

  // Each loop is walked once: from the corner that turns on to its lowest-numbered candidate.
  const loops: Outline[] = [];
  for (const start of corners.flat()) {
    const getOnwardSides = (corner: Corner) =>
      getSides(corner).filter(side => side.end.next > start.next);
    for (const first of getOnwardSides(start)) {
      for (const second of getOnwardSides(first.end)) {
        for (const third of getOnwardSides(second.end)) {
          const last = getSides(third.end).find(side => side.end === start);
          if (!last) continue;
          loops.push({
            quad: [start.point, first.end.point, second.end.point, third.end.point],
            score: first.score + second.score + third.score + last.score,
          });
        }
      }
    }
  }
  return loops;
}

const isSameOutline = (a: Quad, b: Quad) =>
  a.every(corner => b.some(other => distance(corner, other) < SAME_CORNER_PX));

/** The few sheet-shaped outlines that the edges bear out best, best first. */
export function proposeOutlines(candidates: SideCandidate[], frame: Size): Quad[] {
  const outlines: Quad[] = [];
  for (const { quad } of findLoops(candidates, frame).sort((a, b) => b.score - a.score)) {
    const isNew = !outlines.some(other => isSameOutline(quad, other));
    if (isNew && isSheetShaped(quad, frame)) outlines.push(quad);
    if (outlines.length === MAX_OUTLINES) break;
  }
  return outlines;
}
