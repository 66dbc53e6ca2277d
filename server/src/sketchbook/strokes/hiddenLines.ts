import {
  interpolatePoint,
  measureBounds,
  getCentre,
  distance,
  measureLength,
  type Point,
  type Box,
} from '../../../../common/geometry';
import { densify, createRegion, clipToRegion, type Region } from './regions';
import type { Shape } from '../format/sketch';

// Lengths are in canvas units.
const SAMPLE_GAP = 3;
const MEETING_GAP = 1;
/** The gap between the turns of a spiral, in pencil widths. */
const SPIRAL_PITCH = 0.5;
/** A scrap shorter than this is where two outlines graze, not a line worth drawing. */
export const SHORTEST_SCRAP = 11;
/** A speck is shorter than this many pencil widths, and than this share of its shape's longest line. */
const SPECK = { widths: 2.5, share: 0.3 };

/** `share` says how far along its shape's outline the point lies. */
export type OutlinePoint = Point & { share: number };

/** For each shape, what the filled shapes in front cover of it and of a margin round it. */
export function findOccluders(shapes: readonly Shape[], margin: number): Region[] {
  const boxes = shapes.map(shape => measureBounds(shape.points));
  const fills = shapes.flatMap((shape, depth) =>
    shape.fill === 'none' ? [] : [{ depth, contains: createRegion(shape.points) }],
  );
  return boxes.map((box, depth) => {
    const inFront = fills.filter(
      fill => fill.depth > depth && areNear(box, boxes[fill.depth], margin),
    );
    return point => inFront.some(fill => fill.contains(point));
  });
}

const areNear = (a: Box, b: Box, margin: number) =>
  Math.max(a.x, b.x) - margin <= Math.min(a.x + a.width, b.x + b.width) &&
  Math.max(a.y, b.y) - margin <= Math.min(a.y + a.height, b.y + b.height);

/** What the pencil draws of a shape. Construction lines are drawn through everything. */
export function findVisibleLines(shape: Shape, isCovered: Region): OutlinePoint[][] {
  if (shape.width === 0) return [];
  const line = sampleOutline(shape.fill === 'black' ? spiralInto(shape) : shape.points);
  if (line.length < 2) return [];
  if (shape.role === 'construction') return [line];

  const runs = joinAtStart(clipToRegion(line, point => !isCovered(point)));
  const isWhole = runs.length === 1 && runs[0].length === line.length;
  return isWhole ? runs : dropSpecks(runs, shape.width);
}

/** Short lines stay where they are all that shows of a shape, such as the two sides of a neck. */
function dropSpecks(runs: OutlinePoint[][], width: number) {
  const lengths = runs.map(measureLength);
  const longestSpeck = Math.min(width * SPECK.widths, Math.max(...lengths) * SPECK.share);
  return runs.filter((_, index) => lengths[index] >= Math.max(SHORTEST_SCRAP, longestSpeck));
}

export function sampleOutline(outline: Point[]): OutlinePoint[] {
  const points = densify(outline, SAMPLE_GAP);
  const length = measureLength(outline);
  const samples: OutlinePoint[] = [];
  let along = 0;
  let previous = points[0];
  for (const point of points) {
    along += distance(previous, point);
    previous = point;
    samples.push({ x: point.x, y: point.y, share: along / length });
  }
  return samples;
}

/** A closed outline that is cut elsewhere stays one stroke where its ends meet. */
function joinAtStart(runs: OutlinePoint[][]): OutlinePoint[][] {
  if (runs.length < 2) return runs;
  const [first, last] = [runs[0], runs[runs.length - 1]];
  const endsMeet = distance(first[0], last[last.length - 1]) < MEETING_GAP;
  return endsMeet ? [[...last, ...first.slice(1)], ...runs.slice(1, -1)] : runs;
}

/** The outline, then ever smaller copies of it, close enough to colour the shape in. */
function spiralInto({ points, width }: Shape): Point[] {
  const centre = getCentre(measureBounds(points));
  const radius = Math.max(...points.map(point => distance(point, centre)));
  const turns = Math.ceil(radius / (width * SPIRAL_PITCH));
  return Array.from({ length: turns }, (_, turn) =>
    points.map(point => interpolatePoint(point, centre, turn / turns)),
  ).flat();
}
