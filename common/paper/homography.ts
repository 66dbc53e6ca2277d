'worklet';

import type { Point } from '../geometry';
import type { Quad } from './quad';

/** A perspective map from one plane to another: a 3×3 matrix, row by row. */
export type Homography = [number, number, number, number, number, number, number, number, number];

export function project(h: Homography, { x, y }: Point): Point {
  const depth = h[6] * x + h[7] * y + h[8];
  return { x: (h[0] * x + h[1] * y + h[2]) / depth, y: (h[3] * x + h[4] * y + h[5]) / depth };
}

export function invert(h: Homography): Homography {
  const determinant =
    h[0] * (h[4] * h[8] - h[5] * h[7]) +
    h[1] * (h[5] * h[6] - h[3] * h[8]) +
    h[2] * (h[3] * h[7] - h[4] * h[6]);
  return [
    (h[4] * h[8] - h[5] * h[7]) / determinant,
    (h[2] * h[7] - h[1] * h[8]) / determinant,
    (h[1] * h[5] - h[2] * h[4]) / determinant,
    (h[5] * h[6] - h[3] * h[8]) / determinant,
    (h[0] * h[8] - h[2] * h[6]) / determinant,
    (h[2] * h[3] - h[0] * h[5]) / determinant,
    (h[3] * h[7] - h[4] * h[6]) / determinant,
    (h[1] * h[6] - h[0] * h[7]) / determinant,
    (h[0] * h[4] - h[1] * h[3]) / determinant,
  ];
}

/** The map that applies `b`, then `a`. */
export function multiply(a: Homography, b: Homography): Homography {
  return [
    a[0] * b[0] + a[1] * b[3] + a[2] * b[6],
    a[0] * b[1] + a[1] * b[4] + a[2] * b[7],
    a[0] * b[2] + a[1] * b[5] + a[2] * b[8],
    a[3] * b[0] + a[4] * b[3] + a[5] * b[6],
    a[3] * b[1] + a[4] * b[4] + a[5] * b[7],
    a[3] * b[2] + a[4] * b[5] + a[5] * b[8],
    a[6] * b[0] + a[7] * b[3] + a[8] * b[6],
    a[6] * b[1] + a[7] * b[4] + a[8] * b[7],
    a[6] * b[2] + a[7] * b[5] + a[8] * b[8],
  ];
}

function mapFromUnitSquare(quad: Quad): Homography {
  const [a, b, c, d] = quad;
  // How far the quad is from a parallelogram decides how depth grows across and down it.
  const skewX = a.x - b.x + c.x - d.x;
  const skewY = a.y - b.y + c.y - d.y;
  const spread = (b.x - c.x) * (d.y - c.y) - (d.x - c.x) * (b.y - c.y);
  const across = (skewX * (d.y - c.y) - skewY * (d.x - c.x)) / spread;
  const down = (skewY * (b.x - c.x) - skewX * (b.y - c.y)) / spread;
  return [
    b.x - a.x + across * b.x,
    d.x - a.x + down * d.x,
    a.x,
    b.y - a.y + across * b.y,
    d.y - a.y + down * d.y,
    a.y,
    across,
    down,
    1,
  ];
}

/** The map that takes each corner of `from` to the same corner of `to`. Both must be convex. */
export function homographyBetween(from: Quad, to: Quad): Homography {
  return multiply(mapFromUnitSquare(to), invert(mapFromUnitSquare(from)));
}
