'worklet';

import type { Size } from '../geometry';
import { homographyBetween } from './homography';
import { pickBest } from './lists';
import { mapQuad, rectangle, type Quad } from './quad';

/** Phones' usual lenses (26 and 13 mm in full-frame terms), as shares of the picture's diagonal. */
export const FOCAL_LENGTHS = { main: 0.6, ultraWide: 0.3 };
export type LensName = keyof typeof FOCAL_LENGTHS;

/** A real lens is tried at each of these shares above and below the usual one. */
const LENS_ERRORS = Array.from({ length: 71 }, (_, i) => (i - 35) / 100);
const USUAL_LENS_ERROR = 0.1;
/** The skew that half a pixel of error in the corners gives. */
const USUAL_SKEW_RADIANS = 0.003;

/**
 * The real shape that a lens of this focal length would see as the quad. Its skew is how far its
 * corners are from square, in radians.
 */
export function unproject(quad: Quad, { width, height }: Size, focalLength: number) {
  const depth = focalLength * Math.hypot(width, height);
  const rays = mapQuad(quad, ({ x, y }) => ({
    x: (x - width / 2) / depth,
    y: (y - height / 2) / depth,
  }));
  // The first two columns are the top and right sides as they lie in space, up to one scale.
  const h = homographyBetween(rectangle(1, 1), rays);
  const top = Math.hypot(h[0], h[3], h[6]);
  const right = Math.hypot(h[1], h[4], h[7]);
  const dotProduct = h[0] * h[1] + h[3] * h[4] + h[6] * h[7];
  return { aspect: top / right, skew: Math.asin(Math.abs(dotProduct) / (top * right)) };
}

/**
 * The real sheet's top side over its right side, with the perspective undone. Lenses differ, so it
 * takes the focal length near the usual one that makes the sheet's corners most nearly square.
 */
export function measureSheetAspect(quad: Quad, frame: Size, lens: LensName = 'main') {
  const shapes = LENS_ERRORS.map(error => {
    const { aspect, skew } = unproject(quad, frame, FOCAL_LENGTHS[lens] * (1 + error));
    const cost = (skew / USUAL_SKEW_RADIANS) ** 2 + (error / USUAL_LENS_ERROR) ** 2;
    return { aspect, cost };
  });
  return pickBest(shapes, shape => -shape.cost).aspect;
}
