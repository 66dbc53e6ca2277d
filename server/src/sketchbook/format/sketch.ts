import { measureBounds, type Point } from '../../../../common/geometry';
import type { StrokeRole } from '../../../../common/guide';
import type { Level } from '../../../../common/levels';
import type { Facts, HeldPart } from './facts';
import type { Movement } from './movements';
import type { Paint } from './palette';

export const SHADES = ['round', 'flat', 'dark', 'cast'] as const;
export const ANCHORS = [
  'hat',
  'eyes',
  'neck',
  'back',
  'hand',
  'seat',
  'handle',
  'rest',
  'mouth',
  'jaws',
  'face',
  'waist',
  'grip',
  'rim',
  'window',
  'perch',
  'under',
] as const;
export type AnchorName = (typeof ANCHORS)[number];
export type Anchor = [left: Point, right: Point];

export const LABELS = ['one', 'inside', 'all'] as const;

/** A stretch of an outline that is drawn in one go. It ends where the next one starts. */
export type Piece = {
  /** Where it starts, as a share of the outline's length, so that moving the shape keeps it true. */
  from: number;
  movement: Movement;
  /** Set when it draws another part than its shape's. It has no figure number. */
  partName?: string;
};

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
  /** The subject whose figure it belongs to. Scenery has none. */
  subject?: string;
  /** With no width and no fill, the shape is only a patch of this colour. */
  colour?: Paint;
  /** Of the whole part, and the same on each of its shapes. */
  facts?: Facts;
  holds?: HeldPart[];
  /** A closed outline starts with the first. Without any, the line's geometry decides how it is taught. */
  pieces?: Piece[];
  label?: (typeof LABELS)[number];
  /** Within a step, lower turns are drawn first. */
  turn?: number;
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
export function measureExtent({ shapes }: Pick<Sketch, 'shapes'>) {
  const outlines = shapes.filter(shape => shape.role === 'line' && shape.width > 0);
  // A layout calls this often, and joining the boxes is much quicker than joining the points.
  const corners = outlines.flatMap(({ points }) => {
    const { x, y, width, height } = measureBounds(points);
    return [
      { x, y },
      { x: x + width, y: y + height },
    ];
  });
  return measureBounds(corners);
}
