import { measureBounds, getCentre, type Box, type Point } from '../../../../common/geometry';
import { CANVAS } from '../../../../common/guide';
import { parsePartKey } from '../../../../common/parts';
import { measureExtent, moveSketch, type Shape, type Sketch } from '../format/sketch';

/** Lines this near the bottom of a figure count as its feet. */
const FOOT_HEIGHT = 45;

export const ORIGIN: Point = { x: 0, y: 0 };

export const getBottom = (box: Box) => box.y + box.height;
export const getRight = (box: Box) => box.x + box.width;
export const getBottomCentre = (box: Box): Point => ({ x: getCentre(box).x, y: getBottom(box) });

export const listShapes = (figures: Sketch[]) => figures.flatMap(figure => figure.shapes);
export const extentOfAll = (figures: Sketch[]) => measureExtent({ shapes: listShapes(figures) });

export const isOutline = (shape: Shape) => shape.role === 'line' && shape.width > 0;

/** Tests a shape against parts' plain names, so `tail.2` counts as `tail`. */
export const isPartOf =
  (parts: string[]) =>
  ({ part = '' }: Shape) =>
    parts.includes(parsePartKey(part).name);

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
  const stride = { x: getCentre(measureFeet(turned)).x - getCentre(measureFeet(sketch)).x, y: 0 };
  const shapes = sketch.shapes.flatMap((shape, depth) =>
    shape.shade === 'cast' ? shifted([shape], stride) : turned.shapes[depth],
  );
  return { ...turned, shapes };
}

export function measureFeet(sketch: Sketch): Box {
  const ankles = getBottom(measureExtent(sketch)) - FOOT_HEIGHT;
  const points = sketch.shapes.filter(isOutline).flatMap(shape => shape.points);
  return measureBounds(points.filter(point => point.y > ankles));
}
