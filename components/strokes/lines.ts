import {
  distance,
  interpolatePoint,
  measureBounds,
  measureLength,
  type Point,
} from '../../common/geometry';
import type { Stroke, StrokeRole } from '../../common/guide';
import type { Homography } from '../../common/paper/homography';
import { parsePath } from '../../common/path';

/**
 * A stroke, parsed for animation. The pencil's position is one number: how far it has travelled
 * through the whole guide, in canvas units. It draws this line from `start` to `end`.
 */
export type GuideLine = {
  points: Point[];
  start: number;
  end: number;
  role: StrokeRole;
  width: number;
  part?: string;
};

/** Lifting the pencil takes as long as drawing this many canvas units. */
const LIFT_LENGTH = 60;
/** Nearer to the lens than this, a point of a tilted plane would fly off to infinity. */
const LEAST_DEPTH = 0.05;
/** Path data that draws nothing. The native views need some. */
export const EMPTY_PATH = 'M0 0';

export function toGuideLines(strokes: readonly Stroke[]): GuideLine[] {
  const lines: GuideLine[] = [];
  for (const { d, width, part, role = 'line' } of strokes) {
    const points = parsePath(d);
    const start = (lines.at(-1)?.end ?? 0) + LIFT_LENGTH;
    lines.push({ points, start, end: start + measureLength(points), role, width, part });
  }
  return lines;
}

export const measureLines = (lines: GuideLine[]) =>
  measureBounds(lines.flatMap(line => line.points));

function listDrawnPoints({ points, start, end }: GuideLine, travelled: number): Point[] {
  'worklet';
  if (travelled >= end) return points;
  if (travelled <= start) return [];
  let remaining = travelled - start;
  for (let i = 1; i < points.length; i++) {
    const gap = distance(points[i - 1], points[i]);
    if (gap > remaining)
      return [...points.slice(0, i), interpolatePoint(points[i - 1], points[i], remaining / gap)];
    remaining -= gap;
  }
  return points;
}

/** Path data for as much of the lines as the pencil has drawn, with every point taken through `view`. */
export function buildPath(lines: GuideLine[], travelled: number, view: Homography) {
  'worklet';
  // It runs for thousands of points a frame without a JIT, so the projection is written out here.
  const [a, b, c, d, e, f, g, h, i] = view;
  const { round } = Math;
  let path = '';
  for (const line of lines) {
    const points = listDrawnPoints(line, travelled);
    let command = 'M';
    for (let index = 0; index < points.length; index++) {
      const { x, y } = points[index];
      const depth = g * x + h * y + i;
      if (depth <= LEAST_DEPTH) continue;
      const toTenths = 10 / depth;
      const tenthsX = round((a * x + b * y + c) * toTenths);
      const tenthsY = round((d * x + e * y + f) * toTenths);
      // Whole numbers turn into text faster than fractions do, so 12.3 is written as 123e-1.
      path += command + tenthsX + 'e-1 ' + tenthsY + 'e-1';
      command = 'L';
    }
  }
  return path || EMPTY_PATH;
}

/** Where the line being drawn starts, and where the pencil's tip is. Nothing once all are drawn. */
export function locatePencil(lines: GuideLine[], travelled: number) {
  'worklet';
  const line = lines.find(({ end }) => travelled < end);
  if (!line) return undefined;
  const [start] = line.points;
  return { start, tip: listDrawnPoints(line, travelled).at(-1) ?? start };
}
