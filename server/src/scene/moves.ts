import { boundsOf, centreOf, type Box, type Point } from '../../../common/geometry';
import { CANVAS } from '../../../common/guide';
import { extentOf, moveSketch, type Shape, type Sketch } from '../drawing/sketch';

/** Lines this near the bottom of a figure count as its feet. */
const FOOT_HEIGHT = 45;

export const ORIGIN: Point = { x: 0, y: 0 };

export const bottomOf = (box: Box) => box.y + box.height;
export const rightOf = (box: Box) => box.x + box.width;
export const baseOf = (box: Box): Point => ({ x: centreOf(box).x, y: bottomOf(box) });

export const shapesOf = (figures: Sketch[]) => figures.flatMap(figure => figure.shapes);
export const extentOfAll = (figures: Sketch[]) => extentOf({ shapes: shapesOf(figures) });

export const isOutline = (shape: Shape) => shape.role === 'line' && shape.width > 0;

/** Tests a shape against parts' plain names, so `tail.2` counts as `tail`. */
export const isPartOf =
  (parts: string[]) =>
  ({ part = '' }: Shape) =>
    parts.includes(part.split('.')[0]);

export const hasPart = ({ shapes }: Sketch, ...parts: string[]) => shapes.some(isPartOf(parts));

export const shifted = (shapes: Shape[], by: Point): Shape[] =>
  shapes.map(shape => ({
    ...shape,
    points: shape.points.map(({ x, y }) => ({ x: x + by.x, y: y + by.y })),
  }));

/** Scales a sketch and puts its point `from` at `to`. A smaller figure gets a finer line. */
export function placed<S extends Sketch>(sketch: S, from: Point, to: Point, scale = 1): S {
  const moved = moveSketch(sketch, ({ x, y }) => ({
    x: to.x + (x - from.x) * scale,
    y: to.y + (y - from.y) * scale,
  }));
  const shapes = moved.shapes.map(shape => ({ ...shape, width: shape.width * Math.sqrt(scale) }));
  return { ...moved, shapes };
}

/** Faces the other way. The light stays where it is, so a cast shadow only follows the feet. */
export function mirrored<S extends Sketch>(sketch: S): S {
  const turned = moveSketch(sketch, ({ x, y }) => ({ x: CANVAS - x, y }));
  const stride = { x: centreOf(feetOf(turned)).x - centreOf(feetOf(sketch)).x, y: 0 };
  const shapes = sketch.shapes.flatMap((shape, depth) =>
    shape.shade === 'cast' ? shifted([shape], stride) : turned.shapes[depth],
  );
  return { ...turned, shapes };
}

export function feetOf(sketch: Sketch): Box {
  const ankles = bottomOf(extentOf(sketch)) - FOOT_HEIGHT;
  const points = sketch.shapes.filter(isOutline).flatMap(shape => shape.points);
  return boundsOf(points.filter(point => point.y > ankles));
}
