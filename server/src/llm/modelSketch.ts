import { attempt, sumBy } from 'es-toolkit';
import * as z from 'zod';
import {
  getCentre,
  measureBounds,
  measureLength,
  type Point,
  getLongerSide,
} from '../../../common/geometry';
import { CANVAS } from '../../../common/guide';
import { loadTexts } from '../language/text/texts';
import { flattenPath } from '../sketchbook/format/readSketch';
import { measureExtent, moveSketch, type Shape, type Sketch } from '../sketchbook/format/sketch';
import { ellipsePath } from '../sketchbook/format/svgShapes';

// Sizes and lengths are in canvas units.
const LINE_WIDTH = 9;
const FITTED_SIZE = 840;
const LARGEST_BLACK_FILL = 90;
const CONSTRUCTION_SHAPES = 2;

// Hiding and shading lines takes time that grows with the square of these, and blocks the server.
/** A curve takes six numbers, so this allows ten parts of about eight curves. */
const MOST_NUMBERS = 500;
const MOST_SHAPES = 30;
const MOST_LINE_LENGTH = 15_000;

const NUMBER = /\d*\.?\d+(?:e[+-]?\d+)?/gi;
const LARGEST_NUMBER = 2 * CANVAS;

export const modelPart = z.object({
  name: z.enum(Object.keys(loadTexts('en', 'parts'))),
  instruction: z.string().max(160),
  path: z.string().max(1200),
  fill: z.enum(['none', 'white', 'black']),
  layer: z.int().min(0).max(9),
});
type ModelPart = z.infer<typeof modelPart>;

/**
 * A model's parts as a sketch that fills the canvas, with a step for each.
 * Nothing if one is broken, or if together they are too much work.
 */
export function buildModelSketch(parts: ModelPart[]): Sketch | undefined {
  if (parts.length === 0 || !hasModestNumbers(parts)) return undefined;

  const drawn = parts.map((part, index) => ({
    ...part,
    step: `part${index}`,
    lines: parseLines(part.path),
  }));
  if (drawn.some(part => part.lines.length === 0)) return undefined;

  const shapes = drawn
    .toSorted((a, b) => a.layer - b.layer)
    .flatMap(part => part.lines.map(points => buildShape(points, part)));
  if (shapes.length > MOST_SHAPES) return undefined;

  const sketch = fitToCanvas({ shapes, steps: drawn.map(part => part.step), anchors: {} });
  if (sumBy(sketch.shapes, shape => measureLength(shape.points)) > MOST_LINE_LENGTH)
    return undefined;
  return fitToCanvas({
    ...sketch,
    shapes: [...sketch.shapes, ...buildConstruction(sketch.shapes)],
  });
}

function hasModestNumbers(parts: ModelPart[]) {
  const numbers = parts.flatMap(part => part.path.match(NUMBER) ?? []).map(Number);
  return numbers.length <= MOST_NUMBERS && numbers.every(number => number <= LARGEST_NUMBER);
}

/** No lines for path data that cannot be parsed. The error is left, as it quotes the model's words. */
function parseLines(path: string): Point[][] {
  const [, lines] = attempt(() => flattenPath(path));
  return (lines ?? []).filter(line => measureLongSide(line) > 0);
}

const measureLongSide = (points: Point[]) => getLongerSide(measureBounds(points));

function buildShape(points: Point[], { name, step, fill }: ModelPart & { step: string }): Shape {
  const shape: Shape = { points, width: LINE_WIDTH, fill, role: 'line', step, part: name };
  if (fill === 'black' && measureLongSide(points) > LARGEST_BLACK_FILL)
    return { ...shape, fill: 'white', shade: 'dark' };
  return fill === 'white' ? { ...shape, shade: 'round' } : shape;
}

/** A light oval under each of the biggest shapes. */
function buildConstruction(shapes: Shape[]): Shape[] {
  return shapes
    .filter(shape => shape.fill === 'white')
    .sort((a, b) => measureLongSide(b.points) - measureLongSide(a.points))
    .slice(0, CONSTRUCTION_SHAPES)
    .map(shape => {
      const box = measureBounds(shape.points);
      const { x, y } = getCentre(box);
      const [points] = flattenPath(ellipsePath(x, y, box.width / 2, box.height / 2));
      return { points, width: 1, fill: 'none', role: 'construction', step: 'construct' };
    });
}

function fitToCanvas(sketch: Sketch): Sketch {
  const extent = measureExtent(sketch);
  const centre = getCentre(extent);
  const scale = FITTED_SIZE / Math.max(extent.width, extent.height);
  return moveSketch(sketch, ({ x, y }) => ({
    x: CANVAS / 2 + (x - centre.x) * scale,
    y: CANVAS / 2 + (y - centre.y) * scale,
  }));
}
