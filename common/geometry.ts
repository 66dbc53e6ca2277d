export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Box = Point & Size;

// The functions marked 'worklet' also run on the phone's UI thread.

export function clamp(value: number, low: number, high: number) {
  'worklet';
  return Math.min(high, Math.max(low, value));
}

export function distance(a: Point, b: Point) {
  'worklet';
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
}

/** In radians, clockwise on screen from "to the right". */
export function getDirection(from: Point, to: Point) {
  'worklet';
  return Math.atan2(to.y - from.y, to.x - from.x);
}

/** The point that lies `share` of the way from `a` to `b`. */
export function interpolatePoint(a: Point, b: Point, share: number): Point {
  'worklet';
  return { x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share };
}

export function scalePoint({ x, y }: Point, factor: number): Point {
  'worklet';
  return { x: x * factor, y: y * factor };
}

export function measureLength(line: readonly Point[]) {
  let length = 0;
  for (let i = 1; i < line.length; i++) length += distance(line[i - 1], line[i]);
  return length;
}

export function measureBounds(points: readonly Point[]): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export const getCentre = (box: Box): Point => ({
  x: box.x + box.width / 2,
  y: box.y + box.height / 2,
});

export const getLongerSide = ({ width, height }: Size) => Math.max(width, height);

/** Intersection over union: 1 for the same box, and 0 for two that do not meet. */
export function measureOverlap(a: Box, b: Box) {
  const width = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  const height = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  const shared = Math.max(0, width) * Math.max(0, height);
  return shared / (a.width * a.height + b.width * b.height - shared);
}

export const isInBox = ({ x, y }: Point, box: Box) =>
  x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
