import { sumBy } from 'es-toolkit';
import simplify from 'simplify-js';
import { measureLength, type Point } from '../../../../common/geometry';
import type { Stroke } from '../../../../common/guide';
import { isChildLevel, reachesLevel, type Level } from '../../../../common/levels';
import { toPath } from '../../../../common/path';
import { hatchShape } from './hatching';
import { findOccluders, findVisibleLines } from './hiddenLines';
import type { Form } from './inflate';
import type { Shape, Sketch } from '../format/sketch';

const SIMPLIFY_TOLERANCE = 0.3;
const CONSTRUCTION_WIDTH = 3;
const HATCH_WIDTH = 2.5;
/** Older learners draw with a sharper pencil, so that outlines do not drown the hatching. */
const FINE_PENCIL = 0.65;
/** A step's main shape is its first with this share of the longest one's length. */
const MAIN_SHAPE_SHARE = 0.75;

/** The pencil strokes of each step, by the step's key. */
export type StrokesByStep = Map<string, Stroke[]>;

type Pencil = Pick<Shape, 'width' | 'role' | 'part'>;
type Mark = Pencil & { step: string; lines: Point[][] };

/**
 * Turns whole shapes into the strokes that a level draws. Teen and Adult also get hatching,
 * under the steps `shade`, `deepenShade` and `castShadow`.
 */
export function drawStrokes(
  sketch: Sketch,
  level: Level,
  getTone?: Form['getTone'],
): StrokesByStep {
  const isChild = isChildLevel(level);
  const shapes = sketch.shapes.filter(
    shape => reachesLevel(level, shape.level ?? 'toddler') && (shape.role === 'line' || !isChild),
  );
  const covers = findOccluders(shapes);

  const marks = shapes.flatMap((shape, depth): Mark[] => {
    const { part, role, step } = shape;
    const width = role === 'line' && !isChild ? shape.width * FINE_PENCIL : shape.width;
    const hatching = isChild ? [] : hatchShape(shape, covers[depth], getTone);
    return [
      { part, role, step, width, lines: findVisibleLines(shape, covers[depth]) },
      ...hatching.map((layer): Mark => ({ ...layer, part, role: 'shade', width: HATCH_WIDTH })),
    ];
  });

  const ink: StrokesByStep = new Map();
  for (const step of new Set(marks.map(mark => mark.step))) {
    const strokes = putMainShapeFirst(marks.filter(mark => mark.step === step)).flatMap(mark =>
      mark.lines.map(line => toStroke(line, mark)),
    );
    if (strokes.length > 0) ink.set(step, strokes);
  }
  return ink;
}

export function toStroke(line: Point[], { width, role, part }: Pencil): Stroke {
  return {
    d: toPath(simplify(line, SIMPLIFY_TOLERANCE, true)),
    width: role === 'construction' ? CONSTRUCTION_WIDTH : Math.round(width * 10) / 10,
    ...(part && { part }),
    ...(role !== 'line' && { role }),
  };
}

/** A step opens on its main shape. The others keep the file's order, which keeps rows in order. */
function putMainShapeFirst(marks: Mark[]): Mark[] {
  const lengths = marks.map(({ lines }) => sumBy(lines, measureLength));
  const longest = Math.max(...lengths);
  const main = marks[lengths.findIndex(length => length >= longest * MAIN_SHAPE_SHARE)];
  return [main, ...marks.filter(mark => mark !== main)];
}
