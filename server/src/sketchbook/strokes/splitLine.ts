import { minBy, range, sortBy, uniqBy } from 'es-toolkit';
import { measureLength, type Point } from '../../../../common/geometry';
import { getFamily, type Movement } from '../format/movements';
import { classifyLine } from './classifyLine';
import { isClosed, measureTraits, rotateRing } from './lineTraits';

// Lengths are in canvas units.

/** A hand follows a line this short in one go, whatever its form. */
export const LONGEST_UNSPLIT = 280;
const SHORTEST_PIECE = 70;
/** A line with no corners may still be cut after every so many points. */
const POINTS_BETWEEN_STOPS = 60;
/** Bounds the work on a ragged outline from a photo. */
const MOST_STOPS_IN_PIECE = 20;

/** Each piece costs 1, and these are added. The cheapest way to cut a line wins. */
const STOP_COST = { corner: 0, changeOfBend: 0.45, midBend: 0.6, elsewhere: 0.7 };
/** A piece of this length costs 1 more, and one twice as long 4 more. */
const TIRING_LENGTH = 520;
const SHORT_PIECE_COST = 0.8;
const FAMILY_COST: Partial<Record<Movement, number>> = {
  follow: 5,
  outline: 5,
  bend: 0.5,
  loop: 0.2,
  hook: 0.6,
  wave: 0.6,
  swerve: 0.3,
  box: 0.3,
  point: 0.2,
};

type Stop = { index: number; cost: number };
type Split<P> = { pieces: P[][]; cost: number };

export const isVague = (movement: Movement) => movement === 'follow' || movement === 'outline';

/** Cuts a line that has no simple form into the fewest pieces that do, at corners where it can. */
export function splitLine<P extends Point>(points: P[]): P[][] {
  if (measureLength(points) < LONGEST_UNSPLIT || !isVague(classifyLine(points))) return [points];
  const line = isClosed(points) ? startAtBestStop(points) : points;
  const stops = listStops(line);

  const cheapestTo: Split<P>[] = [{ pieces: [], cost: 0 }];
  for (const end of range(1, stops.length)) {
    let best: Split<P> = { pieces: [], cost: Infinity };
    for (const start of range(Math.max(0, end - MOST_STOPS_IN_PIECE), end).reverse()) {
      const piece = line.slice(stops[start].index, stops[end].index + 1);
      const leastCost = cheapestTo[start].cost + stops[end].cost + estimateEffort(piece);
      // Classifying is the slow part, so it is skipped for a piece that cannot win.
      if (leastCost >= best.cost) continue;
      const cost = leastCost + (FAMILY_COST[getFamily(classifyLine(piece))] ?? 0);
      if (cost < best.cost) best = { pieces: [...cheapestTo[start].pieces, piece], cost };
    }
    cheapestTo.push(best);
  }
  return cheapestTo[stops.length - 1].pieces;
}

function estimateEffort(piece: Point[]) {
  const length = measureLength(piece);
  return 1 + (length < SHORTEST_PIECE ? SHORT_PIECE_COST : (length / TIRING_LENGTH) ** 2);
}

/** A hand starts a closed outline at its highest corner, or else at its top. */
function startAtBestStop<P extends Point>(ring: P[]) {
  const corners = measureTraits(ring).corners.map(corner => corner.index);
  const candidates = corners.length > 0 ? corners : range(ring.length);
  return rotateRing(ring, minBy(candidates, index => ring[index].y) ?? 0);
}

function listStops(line: Point[]): Stop[] {
  const { corners, bends } = measureTraits(line);
  const ends = [0, line.length - 1, ...corners.map(corner => corner.index)];
  const smoothBends = bends.filter(bend => !bend.some(turn => turn.isCorner));
  const changes = smoothBends.slice(1).map((bend, previous) => {
    const lastTurn = smoothBends[previous][smoothBends[previous].length - 1];
    return Math.round((lastTurn.index + bend[0].index) / 2);
  });
  const stops = [
    ...ends.map(index => ({ index, cost: STOP_COST.corner })),
    ...changes.map(index => ({ index, cost: STOP_COST.changeOfBend })),
    ...smoothBends.map(bend => ({
      index: bend[Math.floor(bend.length / 2)].index,
      cost: STOP_COST.midBend,
    })),
    ...range(0, line.length, POINTS_BETWEEN_STOPS).map(index => ({
      index,
      cost: STOP_COST.elsewhere,
    })),
  ];
  return sortBy(
    uniqBy(stops, stop => stop.index),
    ['index'],
  );
}
