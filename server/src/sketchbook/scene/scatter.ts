import type { Box, Point } from '../../../../common/geometry';
import { CANVAS } from '../../../../common/guide';
import { measureExtent, type Shape } from '../format/sketch';
import { getBottom, getRight, shifted } from './moves';
import { silhouetteOf, touches, type Silhouette } from './silhouette';

const MARGIN = 30;
const STRIDE = 24;
const MOST_STRIDES = 7;

const strides = Array.from({ length: MOST_STRIDES * 2 + 1 }, (_, i) => (i - MOST_STRIDES) * STRIDE);
const SHIFTS_NEAREST_FIRST: Point[] = strides
  .flatMap(y => strides.map(x => ({ x, y })))
  .sort((a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y));

type Surroundings = { figures: Silhouette[]; backdrop: Silhouette[]; horizon: number };

/** Shapes of one part that follow each other in the file and touch are one piece: a snowflake. */
export function piecesOf(shapes: Shape[]): Shape[][] {
  const pieces: Shape[][] = [];
  for (const shape of shapes) {
    const piece = pieces.at(-1);
    const belongs =
      piece && piece[0].part === shape.part && touches(silhouetteOf([shape]), silhouetteOf(piece));
    if (belongs) piece.push(shape);
    else pieces.push([shape]);
  }
  return pieces;
}

/**
 * Moves each piece to the nearest free spot, and drops one that finds none. What stands on the
 * ground stays on it and may hide the backdrop. What hangs in the air keeps clear of that too.
 */
export function scattered(pieces: Shape[][], { figures, backdrop, horizon }: Surroundings) {
  const taken = [...figures];
  const settled: Shape[][] = [];
  for (const shapes of pieces) {
    const [box, silhouette] = [measureExtent({ shapes }), silhouetteOf(shapes)];
    const standsAt = (shift: number) => getBottom(box) + shift > horizon;
    const obstacles = standsAt(0) ? taken : [...taken, ...backdrop];
    const freeShift = SHIFTS_NEAREST_FIRST.find(
      shift =>
        isOnPage({ ...box, x: box.x + shift.x, y: box.y + shift.y }) &&
        standsAt(shift.y) === standsAt(0) &&
        !obstacles.some(obstacle => touches(silhouette, obstacle, shift)),
    );
    if (!freeShift) continue;
    const piece = shifted(shapes, freeShift);
    settled.push(piece);
    taken.push(silhouetteOf(piece));
  }
  return settled;
}

const isOnPage = (box: Box) =>
  Math.min(box.x, box.y, CANVAS - getRight(box), CANVAS - getBottom(box)) >= MARGIN;
