import type { Point } from '../../../../common/geometry';
import type { Stroke } from '../../../../common/guide';
import { isChildLevel, reachesLevel, type Level } from '../../../../common/levels';
import { toPath } from '../../../../common/path';
import type { Shape, Sketch } from '../format/sketch';
import { hatchShape, SHADOW_REACH } from './hatching';
import { findOccluders, findVisibleLines, type OutlinePoint } from './hiddenLines';
import type { Form } from './inflate';
import { simplifyLine } from './simplifyLine';

// Lengths are in canvas units.
const SIMPLIFY_TOLERANCE = 0.3;
const HATCHED_OUTLINE_TOLERANCE = 1;
const CONSTRUCTION_WIDTH = 3;
/** Older learners draw with a sharper pencil, so that outlines do not drown the hatching. */
const FINE_PENCIL_SHARE = 0.65;

/** What the pencil draws of one shape's outline. */
export type Mark = { shape: Shape; lines: OutlinePoint[][] };

/** One layer of the hatching that a shape's `data-shade` asks for. */
export type Hatching = { shape: Shape; step: string; lines: Point[][] };

export const selectShapes = ({ shapes }: Pick<Sketch, 'shapes'>, level: Level) =>
  shapes.filter(
    shape =>
      reachesLevel(level, shape.level ?? 'toddler') &&
      (shape.role === 'line' || !isChildLevel(level)),
  );

/**
 * Turns whole shapes into the lines that a level draws. Teen and Adult also get hatching,
 * under the steps `shade`, `deepenShade` and `castShadow`.
 */
export function drawMarks(sketch: Sketch, level: Level, getTone?: Form['getTone']) {
  const isChild = isChildLevel(level);
  const shapes = selectShapes(sketch, level).map(shape => (isChild ? shape : sharpenPencil(shape)));
  const covers = findOccluders(shapes, 0);

  const marks = shapes.map((shape, depth): Mark => ({
    shape,
    lines: findVisibleLines(shape, covers[depth]),
  }));

  return {
    marks: marks.filter(mark => mark.lines.length > 0),
    hatching: isChild ? [] : hatchShapes(shapes, getTone),
  };
}

function hatchShapes(shapes: Shape[], getTone?: Form['getTone']): Hatching[] {
  // Each hatch is tested against the outlines at every few units, which is quicker with fewer corners.
  const rough = shapes.map(shape => ({
    ...shape,
    points: simplifyLine(shape.points, HATCHED_OUTLINE_TOLERANCE),
  }));
  const covers = findOccluders(rough, SHADOW_REACH);
  return shapes
    .flatMap((shape, depth) =>
      hatchShape(rough[depth], covers[depth], getTone).map(layer => ({ ...layer, shape })),
    )
    .filter(layer => layer.lines.length > 0);
}

const sharpenPencil = (shape: Shape) =>
  shape.role === 'line' ? { ...shape, width: shape.width * FINE_PENCIL_SHARE } : shape;

export const toSimplePath = (line: Point[]) => toPath(simplifyLine(line, SIMPLIFY_TOLERANCE));

export function toStroke(
  line: Point[],
  { width, role, part }: Pick<Shape, 'width' | 'role' | 'part'>,
): Stroke {
  return {
    d: toSimplePath(line),
    width: role === 'construction' ? CONSTRUCTION_WIDTH : Math.round(width * 10) / 10,
    ...(part && { part }),
    ...(role !== 'line' && { role }),
  };
}
