import type { Point } from '../../../../common/geometry';
import type { Shape } from './sketch';

type PackedShape = Omit<Shape, 'points'> & { points: Float64Array };

/** The sketchbook has over a million points. As objects, they would slow every garbage collection. */
export const packShape = (shape: Shape): PackedShape => ({
  ...shape,
  points: new Float64Array(shape.points.flatMap(({ x, y }) => [x, y])),
});

export function unpackShape(packed: PackedShape): Shape {
  const points: Point[] = [];
  for (let i = 0; i < packed.points.length; i += 2) {
    points.push({ x: packed.points[i], y: packed.points[i + 1] });
  }
  return { ...packed, points };
}
