import { range, sortBy } from 'es-toolkit';
import type { Box, Point } from '../../../../../common/geometry';
import { CANVAS } from '../../../../../common/guide';
import { measureExtent, type Shape } from '../../format/sketch';
import { getBottom, getRight } from '../geometry/measure';
import { isTouching, traceSilhouette, type Silhouette } from '../geometry/silhouette';
import { shiftShapes } from '../geometry/transform';

const PAGE_MARGIN = 30;
/** Free spots are looked for on a grid of this spacing, out to this distance. */
const SEARCH = { spacing: 24, reach: 168 };

const offsets = range(-SEARCH.reach, SEARCH.reach + 1, SEARCH.spacing);
const SHIFTS_NEAREST_FIRST: Point[] = sortBy(
  offsets.flatMap(y => offsets.map(x => ({ x, y }))),
  [({ x, y }) => Math.hypot(x, y)],
);

type Obstacles = { figures: Silhouette[]; backdrop: Silhouette[]; horizon: number };

/** Shapes of one part that follow each other in the file and touch are one cluster: a snowflake. */
export function groupIntoClusters(shapes: Shape[]): Shape[][] {
  const clusters: Shape[][] = [];
  for (const shape of shapes) {
    const last = clusters.at(-1);
    if (last && isContinuedBy(last, shape)) last.push(shape);
    else clusters.push([shape]);
  }
  return clusters;
}

const isContinuedBy = (cluster: Shape[], shape: Shape) =>
  cluster[0].part === shape.part && isTouching(traceSilhouette([shape]), traceSilhouette(cluster));

/**
 * Moves each cluster to the nearest free spot, and drops one that finds none. What stands on the
 * ground stays on it and may hide the backdrop. What hangs in the air keeps clear of that too.
 */
export function moveToFreeSpots(clusters: Shape[][], { figures, backdrop, horizon }: Obstacles) {
  const taken = [...figures];
  const placed: Shape[][] = [];
  for (const shapes of clusters) {
    const [box, silhouette] = [measureExtent({ shapes }), traceSilhouette(shapes)];
    const isOnGround = getBottom(box) > horizon;
    const obstacles = isOnGround ? taken : [...taken, ...backdrop];
    const freeShift = SHIFTS_NEAREST_FIRST.find(shift => {
      const shiftedBox = { ...box, x: box.x + shift.x, y: box.y + shift.y };
      const wouldBeOnGround = getBottom(box) + shift.y > horizon;
      if (!isOnPage(shiftedBox) || wouldBeOnGround !== isOnGround) return false;
      return !obstacles.some(obstacle => isTouching(silhouette, obstacle, shift));
    });
    if (!freeShift) continue;
    const cluster = shiftShapes(shapes, freeShift);
    placed.push(cluster);
    taken.push(traceSilhouette(cluster));
  }
  return placed;
}

const isOnPage = (box: Box) =>
  Math.min(box.x, box.y, CANVAS - getRight(box), CANVAS - getBottom(box)) >= PAGE_MARGIN;
