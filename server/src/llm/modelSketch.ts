import * as z from 'zod';
import { measureBounds, getCentre, type Point } from '../../../common/geometry';
import { CANVAS } from '../../../common/guide';
import { flattenPath } from '../sketchbook/format/readSketch';
import { measureExtent, moveSketch, type Shape, type Sketch } from '../sketchbook/format/sketch';
import { ellipsePath } from '../sketchbook/format/svgShapes';
import { loadTexts } from '../language/text/texts';

const LINE_WIDTH = 9;
const FITTED_SIZE = 840;
const LARGEST_BLACK_FILL = 90;
const CONSTRUCTION_SHAPES = 2;
/** A number this far off the canvas would take very long to trace. */
const WILD_NUMBER = /(?<![.\d])\d{5}|\de/i;

export const modelPart = z.object({
  name: z.enum(Object.keys(loadTexts('en', 'parts'))),
  instruction: z.string().max(160),
  path: z.string().max(1200),
  fill: z.enum(['none', 'white', 'black']),
  layer: z.int().min(0).max(9),
});
type ModelPart = z.infer<typeof modelPart>;

/** A model's parts as a sketch that fills the canvas, with a step for each. Nothing if one is broken. */
export function sketchOfParts(parts: ModelPart[]): Sketch | undefined {
  const drawn = parts.map((part, index) => ({
    ...part,
    step: `part${index}`,
    lines: linesOrNone(part.path),
  }));
  if (drawn.length === 0 || drawn.some(part => part.lines.length === 0)) return undefined;

  const shapes = drawn
    .toSorted((a, b) => a.layer - b.layer)
    .flatMap(part => part.lines.map(points => toShape(points, part)));
  const construction = shapes
    .filter(shape => shape.fill === 'white')
    .sort((a, b) => measureLongSide(b.points) - measureLongSide(a.points))
    .slice(0, CONSTRUCTION_SHAPES)
    .map(ovalUnder);
  return fitted({
    shapes: [...shapes, ...construction],
    steps: drawn.map(part => part.step),
    anchors: {},
  });
}

function linesOrNone(path: string): Point[][] {
  if (WILD_NUMBER.test(path)) return [];
  try {
    return flattenPath(path).filter(line => measureLongSide(line) > 0);
  } catch {
    return [];
  }
}

function measureLongSide(points: Point[]) {
  const { width, height } = measureBounds(points);
  return Math.max(width, height);
}

function toShape(points: Point[], { name, step, fill }: ModelPart & { step: string }): Shape {
  const shape: Shape = { points, width: LINE_WIDTH, fill, role: 'line', step, part: name };
  if (fill === 'black' && measureLongSide(points) > LARGEST_BLACK_FILL)
    return { ...shape, fill: 'white', shade: 'dark' };
  return fill === 'white' ? { ...shape, shade: 'round' } : shape;
}

function ovalUnder(shape: Shape): Shape {
  const box = measureBounds(shape.points);
  const { x, y } = getCentre(box);
  const [points] = flattenPath(ellipsePath(x, y, box.width / 2, box.height / 2));
  return { points, width: 1, fill: 'none', role: 'construction', step: 'construct' };
}

function fitted(sketch: Sketch): Sketch {
  const extent = measureExtent(sketch);
  const centre = getCentre(extent);
  const scale = FITTED_SIZE / Math.max(extent.width, extent.height);
  return moveSketch(sketch, ({ x, y }) => ({
    x: CANVAS / 2 + (x - centre.x) * scale,
    y: CANVAS / 2 + (y - centre.y) * scale,
  }));
}
