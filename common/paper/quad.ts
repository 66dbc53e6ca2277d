import type { Point } from '../geometry';

/** Four corners, clockwise on screen from the top left. */
export type Quad = [Point, Point, Point, Point];

/** False when sides cross, a corner points inwards or lies flat, or the order is mirrored. */
export function isClockwiseConvex(quad: Quad) {
  'worklet';
  for (let i = 0; i < 4; i++) {
    const before = quad[i];
    const corner = quad[(i + 1) % 4];
    const after = quad[(i + 2) % 4];
    const turnsRight =
      (corner.x - before.x) * (after.y - corner.y) > (corner.y - before.y) * (after.x - corner.x);
    if (!turnsRight) return false;
  }
  return true;
}

export function mapQuad(quad: Quad, move: (corner: Point) => Point): Quad {
  'worklet';
  return [move(quad[0]), move(quad[1]), move(quad[2]), move(quad[3])];
}

/** The corners of an upright rectangle whose top left is the origin. */
export function rectangle(width: number, height: number): Quad {
  'worklet';
  return [
    { x: 0, y: 0 },
    { x: width, y: 0 },
    { x: width, y: height },
    { x: 0, y: height },
  ];
}

export const measureQuadArea = ([a, b, c, d]: Quad) =>
  Math.abs((c.x - a.x) * (d.y - b.y) - (c.y - a.y) * (d.x - b.x)) / 2;

/** The same corners, starting with the side that runs most nearly left to right. */
export function orderFromTopLeft(quad: Quad): Quad {
  const at = (index: number) => quad[index % 4];
  const slants = quad.map(({ x, y }, i) => Math.abs(Math.atan2(at(i + 1).y - y, at(i + 1).x - x)));
  const first = slants.indexOf(Math.min(...slants));
  return [at(first), at(first + 1), at(first + 2), at(first + 3)];
}
