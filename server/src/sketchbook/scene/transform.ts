import { getCentre, type Point } from '../../../../common/geometry';
import { CANVAS } from '../../../../common/guide';
import { moveSketch, type Shape, type Sketch } from '../format/sketch';
import { measureFeet } from './measure';

export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

export const shiftShapes = (shapes: Shape[], by: Point): Shape[] =>
  shapes.map(shape => ({
    ...shape,
    points: shape.points.map(({ x, y }) => ({ x: x + by.x, y: y + by.y })),
  }));

/** Scales a sketch and puts its point `from` at `to`. A smaller figure gets a finer line. */
export function placeSketch<S extends Sketch>(sketch: S, from: Point, to: Point, scale = 1): S {
  const moved = moveSketch(sketch, ({ x, y }) => ({
    x: to.x + (x - from.x) * scale,
    y: to.y + (y - from.y) * scale,
  }));
  const shapes = moved.shapes.map(shape => ({ ...shape, width: shape.width * Math.sqrt(scale) }));
  return { ...moved, shapes };
}

/** Faces the other way. The light stays where it is, so a cast shadow only follows the feet. */
export function mirrorSketch<S extends Sketch>(sketch: S): S {
  const mirrored = moveSketch(sketch, ({ x, y }) => ({ x: CANVAS - x, y }));
  const [feetBefore, feetAfter] = [sketch, mirrored].map(one => getCentre(measureFeet(one)));
  const shadowShift = { x: feetAfter.x - feetBefore.x, y: 0 };
  const shapes = sketch.shapes.flatMap((shape, depth) =>
    shape.shade === 'cast' ? shiftShapes([shape], shadowShift) : mirrored.shapes[depth],
  );
  return { ...mirrored, shapes };
}
