'worklet';

import type { Point, Size } from '../geometry';
import { getLongEdge } from './pixels';
import { isClockwiseConvex, measureQuadArea, type Quad } from './quad';
import { FOCAL_LENGTHS, unproject } from './sheetAspect';

/** A corner that grazes the frame is still in view. A share of the frame's long edge. */
const FRAME_TOLERANCE = 0.015;
const MIN_SHARE_OF_FRAME = 0.08;
/** Long side over short side. */
const MAX_ASPECT = 1.9;
/** Leaves room for other lenses, and for paper that does not lie flat. */
const MAX_SKEW_RADIANS = 0.2;

export function isInView({ x, y }: Point, frame: Size) {
  const margin = FRAME_TOLERANCE * getLongEdge(frame);
  return x >= -margin && y >= -margin && x <= frame.width + margin && y <= frame.height + margin;
}

/** Whether a camera could see a whole sheet of paper as this quad. */
export function isSheetShaped(quad: Quad, frame: Size) {
  if (measureQuadArea(quad) < MIN_SHARE_OF_FRAME * frame.width * frame.height) return false;
  if (!isClockwiseConvex(quad) || !quad.every(corner => isInView(corner, frame))) return false;
  const { aspect, skew } = unproject(quad, frame, FOCAL_LENGTHS.main);
  return Math.max(aspect, 1 / aspect) <= MAX_ASPECT && skew <= MAX_SKEW_RADIANS;
}
