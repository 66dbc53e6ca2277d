import type { Point, Size } from '../geometry';
import { measureQuadArea, isClockwiseConvex, type Quad } from './quad';
import { measureSheetAspect, measureSheetSkew } from './sheetAspect';

/** A corner that grazes the frame is still in view. A share of the frame's long edge. */
const GRAZE = 0.015;
const LEAST_FILL = 0.08;
const LONGEST_ASPECT = 1.9;
/** In radians. Leaves room for other lenses, and for paper that does not lie flat. */
const MOST_SKEW = 0.2;

export function isInView({ x, y }: Point, { width, height }: Size) {
  const graze = GRAZE * Math.max(width, height);
  return x >= -graze && y >= -graze && x <= width + graze && y <= height + graze;
}

/** Whether a camera could see a whole sheet of paper as this quad. */
export function isSheetShaped(quad: Quad, frame: Size) {
  if (measureQuadArea(quad) < LEAST_FILL * frame.width * frame.height) return false;
  if (!isClockwiseConvex(quad) || !quad.every(corner => isInView(corner, frame))) return false;
  const aspect = measureSheetAspect(quad, frame);
  return (
    Math.max(aspect, 1 / aspect) <= LONGEST_ASPECT && measureSheetSkew(quad, frame) <= MOST_SKEW
  );
}
