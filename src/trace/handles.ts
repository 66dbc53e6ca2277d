'worklet';

import { distance, type Point } from '../../common/geometry';
import type { Quad } from '../../common/paper/quad';
import { clampToFrame } from './placement';

// Lengths are in frame widths.
const MAX_BEYOND_FRAME = 0.6;

/** A corner that is out of view has its handle at the frame's edge, where it can be reached. */
export const locateHandle = (corner: Point) => clampToFrame(corner);

/** Moves the corner nearest to where the finger landed, so that the finger need not cover it. */
export function dragNearestCorner(corners: Quad, from: Point, to: Point): Quad {
  const distances = corners.map(corner => distance(locateHandle(corner), from));
  const nearest = distances.indexOf(Math.min(...distances));
  const { x, y } = corners[nearest];
  const dragged: Quad = [...corners];
  dragged[nearest] = clampToFrame(
    { x: x + to.x - from.x, y: y + to.y - from.y },
    -MAX_BEYOND_FRAME,
  );
  return dragged;
}
