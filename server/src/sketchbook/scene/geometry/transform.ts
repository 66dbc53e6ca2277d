import { getCentre, measureBounds, type Point } from '../../../../../common/geometry';
import { CANVAS } from '../../../../../common/guide';
import { measureExtent, moveSketch, type Shape, type Sketch } from '../../format/sketch';
import { densify } from '../../strokes/regions';
import { isPartOf, PART_GROUPS } from '../parts';
import { getBottom, isSolid, measureFeet, ORIGIN } from './measure';

/** Near enough together for a bent line to look smooth. */
const BEND_GAP = 14;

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
  if (scale === 1) return moved;
  const shapes = moved.shapes.map(shape => ({ ...shape, width: shape.width * Math.sqrt(scale) }));
  return { ...moved, shapes };
}

export const scaleSketch = <S extends Sketch>(sketch: S, scale: number) =>
  scale === 1 ? sketch : placeSketch(sketch, ORIGIN, ORIGIN, scale);

/** A function that turns a point clockwise about `pivot`. */
export function createRotation(pivot: Point, radians: number) {
  const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
  return ({ x, y }: Point): Point => ({
    x: pivot.x + (x - pivot.x) * cos - (y - pivot.y) * sin,
    y: pivot.y + (x - pivot.x) * sin + (y - pivot.y) * cos,
  });
}

export const rotateSketch = <S extends Sketch>(sketch: S, pivot: Point, radians: number) =>
  radians === 0 ? sketch : moveSketch(sketch, createRotation(pivot, radians));

/** Scales each axis by itself, about the origin. Lines keep their width. */
export const stretchSketch = <S extends Sketch>(sketch: S, across: number, down: number) =>
  moveSketch(sketch, ({ x, y }) => ({ x: x * across, y: y * down }));

/** Adds points before moving them, so that a straight line can curve. */
export const bendShape = (shape: Shape, move: (point: Point) => Point): Shape => ({
  ...shape,
  points: densify(shape.points, BEND_GAP).map(move),
});

/** Slants a sketch to the right. Unlike a turn, this keeps all its feet on the ground. */
export function leanSketch<S extends Sketch>(sketch: S, degrees: number): S {
  if (degrees === 0) return sketch;
  const [ground, slope] = [getBottom(measureExtent(sketch)), Math.tan(toRadians(degrees))];
  return moveSketch(sketch, ({ x, y }) => ({ x: x + (ground - y) * slope, y }));
}

/** Makes a drawing hide whatever is put behind it, by backing the solids that have no fill. */
export function makeOpaque<S extends Sketch>(sketch: S): S {
  const backing = sketch.shapes
    .filter(shape => isSolid(shape) && shape.fill === 'none')
    .map(({ points, step, part, subject }): Shape => ({
      points,
      step,
      part,
      subject,
      width: 0,
      fill: 'white',
      role: 'line',
    }));
  return { ...sketch, shapes: [...backing, ...sketch.shapes] };
}

export const isCastShadow = (shape: Shape) => shape.shade === 'cast';

export const removeCastShadow = <S extends Sketch>(sketch: S): S => ({
  ...sketch,
  shapes: sketch.shapes.filter(shape => !isCastShadow(shape)),
});

/**
 * Faces the other way. The light stays where it is, so a cast shadow only follows the feet.
 * Writing, such as a sleeper's Zs, changes sides and still reads forwards.
 */
export function mirrorSketch<S extends Sketch>(sketch: S): S {
  const mirrored = moveSketch(sketch, ({ x, y }) => ({ x: CANVAS - x, y }));
  const moveAcross = (shape: Shape, middle: Point) =>
    shiftShapes([shape], { x: CANVAS - 2 * middle.x, y: 0 });
  const shapes = sketch.shapes.flatMap((shape, depth) => {
    if (isCastShadow(shape)) return moveAcross(shape, getCentre(measureFeet(sketch)));
    if (!isPartOf(shape, PART_GROUPS.neverMirrored)) return mirrored.shapes[depth];
    const wholePart = sketch.shapes.filter(other => other.part === shape.part);
    return moveAcross(shape, getCentre(measureBounds(wholePart.flatMap(other => other.points))));
  });
  return { ...mirrored, shapes };
}
