import type { Size } from '../geometry';
import { homographyBetween } from './homography';
import { mapQuad, rectangle, type Quad } from './quad';

/** A phone's main lens (27 mm in full-frame terms), as a share of the picture's diagonal. */
const FOCAL_LENGTH = 0.63;

/** The sheet's top and right sides as they lie in space, up to one shared scale. */
function sidesInSpace(quad: Quad, { width, height }: Size) {
  const focalLength = FOCAL_LENGTH * Math.hypot(width, height);
  const rays = mapQuad(quad, ({ x, y }) => ({
    x: (x - width / 2) / focalLength,
    y: (y - height / 2) / focalLength,
  }));
  const h = homographyBetween(rectangle(1, 1), rays);
  return { top: [h[0], h[3], h[6]], right: [h[1], h[4], h[7]] };
}

/** The real sheet's top side over its right side, with the perspective undone. */
export function measureSheetAspect(quad: Quad, frame: Size): number {
  const { top, right } = sidesInSpace(quad, frame);
  return Math.hypot(...top) / Math.hypot(...right);
}

/** How far the real shape's corners are from square, in radians. Near zero for any rectangle. */
export function measureSheetSkew(quad: Quad, frame: Size): number {
  const { top, right } = sidesInSpace(quad, frame);
  const overlap = top[0] * right[0] + top[1] * right[1] + top[2] * right[2];
  return Math.asin(Math.abs(overlap) / (Math.hypot(...top) * Math.hypot(...right)));
}
