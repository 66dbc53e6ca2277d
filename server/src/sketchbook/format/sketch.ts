import { measureBounds, type Point } from '../../../../common/geometry';
import type { StrokeRole } from '../../../../common/guide';
import type { Level } from '../../../../common/levels';

export const SHADES = ['round', 'flat', 'dark', 'cast'] as const;
export const ANCHORS = ['hat', 'eyes', 'neck', 'back', 'hand', 'seat'] as const;
export type AnchorName = (typeof ANCHORS)[number];
export type Anchor = [left: Point, right: Point];

/** One unbroken outline. docs/sketchbook.md explains the fields. */
export type Shape = {
  points: Point[];
  /** Zero for a shape that hides or takes shading, and is not drawn itself. */
  width: number;
  fill: 'none' | 'white' | 'black';
  role: StrokeRole;
  step: string;
  part?: string;
  level?: Level;
  shade?: (typeof SHADES)[number];
};

/** Whole shapes from back to front, and the order in which their steps are taught. */
export type Sketch = {
  shapes: Shape[];
  steps: string[];
  anchors: Partial<Record<AnchorName, Anchor>>;
};

/** The sketch with every point moved, as when it is placed in a scene. */
export function moveSketch<S extends Sketch>(sketch: S, move: (point: Point) => Point): S {
  return {
    ...sketch,
    shapes: sketch.shapes.map(shape => ({ ...shape, points: shape.points.map(move) })),
    anchors: Object.fromEntries(
      Object.entries(sketch.anchors).map(([name, ends]) => [
        name,
        ends.map(move).sort((a, b) => a.x - b.x),
      ]),
    ),
  };
}

/** The box around what is drawn in line, leaving out construction and shadows. */
export const measureExtent = ({ shapes }: Pick<Sketch, 'shapes'>) =>
  measureBounds(
    shapes.filter(shape => shape.role === 'line' && shape.width > 0).flatMap(shape => shape.points),
  );
