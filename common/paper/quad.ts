'worklet';

import { distance, getDirection, scalePoint, type Point } from '../geometry';
import { pickBest } from './lists';

/** Four corners, clockwise on screen from the top left. */
export type Quad = [Point, Point, Point, Point];

/** False when sides cross, a corner points inwards or lies flat, or the order is mirrored. */
export function isClockwiseConvex(quad: Quad) {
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
  return [move(quad[0]), move(quad[1]), move(quad[2]), move(quad[3])];
}

/** The corners of an upright rectangle whose top left is the origin. */
export function rectangle(width: number, height: number): Quad {
  return [
    { x: 0, y: 0 },
    { x: width, y: 0 },
    { x: width, y: height },
    { x: 0, y: height },
  ];
}

export const measureQuadArea = ([a, b, c, d]: Quad) =>
  Math.abs((c.x - a.x) * (d.y - b.y) - (c.y - a.y) * (d.x - b.x)) / 2;

export const scaleQuad = (quad: Quad, factor: number) =>
  mapQuad(quad, corner => scalePoint(corner, factor));

export const listSides = (quad: Quad) => quad.map((from, i) => ({ from, to: quad[(i + 1) % 4] }));

/** The farthest that any corner of one quad lies from the same corner of the other. */
export const measureCornerShift = (a: Quad, b: Quad) =>
  Math.max(...a.map((corner, i) => distance(corner, b[i])));

/** The same outline, starting from each of its corners in turn. */
export const listCornerOrders = ([a, b, c, d]: Quad): Quad[] => [
  [a, b, c, d],
  [b, c, d, a],
  [c, d, a, b],
  [d, a, b, c],
];

/** The same corners, starting with the side that runs most nearly left to right. */
export const orderFromTopLeft = (quad: Quad) =>
  pickBest(listCornerOrders(quad), ([from, to]) => Math.cos(getDirection(from, to)));

/** How far a quad has turned clockwise, in radians from -π to π. */
export function measureTurn(from: Quad, to: Quad) {
  const turn = getDirection(to[0], to[1]) - getDirection(from[0], from[1]);
  return Math.atan2(Math.sin(turn), Math.cos(turn));
}
