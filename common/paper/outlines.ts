import { distance, type Point, type Size } from '../geometry';
import { distanceAlong, intersectLines, crossProduct } from './line';
import type { Quad } from './quad';
import { isInView, isSheetShaped } from './sheetShape';
import type { Track } from './tracks';

// Lengths are in the small copy's pixels.
const SHORTEST_SIDE = 22;
const LEAST_SEEN = 0.4;
const LEAST_TURN = Math.sin(Math.PI / 4);
/** What a pixel of outline costs when no edge lies under it. */
const GAP_COST = 0.5;
/** A sheet's sides end at its corners, so an edge in this stretch beyond one counts against it. */
const OVERRUN = { from: 3, to: 13 };
const SAME_CORNER = 4;
const MOST_OUTLINES = 3;

/** A right turn from one track on to the next, and its place along each. */
type Corner = { point: Point; next: number; arrives: number; leaves: number; overrun: number };
type Side = { end: Corner; score: number };
type Outline = { quad: Quad; score: number };

/** The few sheet-shaped loops of four tracks that the edges bear out best, best first. */
export function likelyOutlines(tracks: Track[], frame: Size): Quad[] {
  const likely: Quad[] = [];
  for (const { quad } of loopsOf(tracks, frame).sort((a, b) => b.score - a.score)) {
    if (!likely.some(other => isSame(quad, other)) && isSheetShaped(quad, frame)) likely.push(quad);
    if (likely.length === MOST_OUTLINES) break;
  }
  return likely;
}

const isSame = (a: Quad, b: Quad) =>
  a.every(corner => b.some(other => distance(corner, other) < SAME_CORNER));

function loopsOf(tracks: Track[], frame: Size): Outline[] {
  const corners = tracks.map(track => cornersOn(track, tracks, frame));
  const known = new Map<Corner, Side[]>();
  function sidesAfter(corner: Corner) {
    const sides = known.get(corner) ?? sidesFrom(corner, tracks[corner.next], corners[corner.next]);
    known.set(corner, sides);
    return sides;
  }

  // Each loop is walked once: from the corner that turns on to its lowest-numbered track.
  const loops: Outline[] = [];
  for (const start of corners.flat()) {
    const onwardFrom = (corner: Corner) =>
      sidesAfter(corner).filter(side => side.end.next > start.next);
    for (const first of onwardFrom(start)) {
      for (const second of onwardFrom(first.end)) {
        for (const third of onwardFrom(second.end)) {
          const last = sidesAfter(third.end).find(side => side.end === start);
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

function cornersOn(track: Track, tracks: Track[], frame: Size): Corner[] {
  const corners: Corner[] = [];
  tracks.forEach((onward, next) => {
    if (crossProduct(track.line, onward.line) < LEAST_TURN) return;
    const point = intersectLines(track.line, onward.line);
    if (!isInView(point, frame)) return;
    const arrives = distanceAlong(track.line, point);
    const leaves = distanceAlong(onward.line, point);
    const overrun =
      track.weight(arrives + OVERRUN.from, arrives + OVERRUN.to) +
      onward.weight(leaves - OVERRUN.to, leaves - OVERRUN.from);
    corners.push({ point, next, arrives, leaves, overrun });
  });
  return corners;
}

function sidesFrom(start: Corner, track: Track, ends: Corner[]): Side[] {
  const sides: Side[] = [];
  for (const end of ends) {
    const length = end.arrives - start.leaves;
    if (length < SHORTEST_SIDE) continue;
    const seen = track.seen(start.leaves, end.arrives);
    if (seen < length * LEAST_SEEN) continue;
    const weight = track.weight(start.leaves, end.arrives);
    sides.push({ end, score: weight - (length - seen) * GAP_COST - end.overrun });
  }
  return sides;
}
