import { interpolatePoint, distance, measureLength, type Point } from '../../common/geometry';
import type { Stroke, StrokeRole } from '../../common/guide';
import { project, type Homography } from '../../common/paper/homography';
import { parsePath, toPath } from '../../common/path';

/** A stroke, and the stretch of its step's time, from 0 to 1, in which it is drawn. */
export type TimedLine = { points: Point[]; length: number; from: number; to: number };

/** Strokes that look alike, and so share one native path. */
export type StrokeGroup = { key: string; role: StrokeRole; width: number; lines: TimedLine[] };

/** Lifting the pencil takes as long as drawing this much line. */
const LIFT = 90;
/** Nearer to the lens than this, a point of a tilted plane would fly off to infinity. */
const LEAST_DEPTH = 0.05;

export function groupStrokes(strokes: readonly Stroke[]): StrokeGroup[] {
  const lines = strokes.map(stroke => parsePath(stroke.d));
  const lengths = lines.map(measureLength);
  const total = lengths.reduce((sum, length) => sum + length + LIFT, 0);

  const pens = new Map<string, StrokeGroup>();
  let travelled = 0;
  strokes.forEach(({ role = 'line', width }, i) => {
    const key = `${role} ${width}`;
    const pen = pens.get(key) ?? { key, role, width, lines: [] };
    const from = (travelled + LIFT) / total;
    travelled += LIFT + lengths[i];
    pen.lines.push({ points: lines[i], length: lengths[i], from, to: travelled / total });
    pens.set(key, pen);
  });
  return [...pens.values()];
}

function drawnPartOf({ points, length, from, to }: TimedLine, progress: number): Point[] {
  'worklet';
  if (progress >= to) return points;
  if (progress <= from) return [];
  let left = (length * (progress - from)) / (to - from);
  for (let i = 1; i < points.length; i++) {
    const gap = distance(points[i - 1], points[i]);
    if (gap > left)
      return [...points.slice(0, i), interpolatePoint(points[i - 1], points[i], left / gap)];
    left -= gap;
  }
  return points;
}

/** Path data for as much of the lines as is drawn by then, with every point taken through `view`. */
export function pathAt(progress: number, lines: TimedLine[], view: Homography) {
  'worklet';
  let path = '';
  for (const line of lines) {
    const seen: Point[] = [];
    for (const point of drawnPartOf(line, progress)) {
      if (view[6] * point.x + view[7] * point.y + view[8] > LEAST_DEPTH)
        seen.push(project(view, point));
    }
    path += toPath(seen);
  }
  return path || 'M0 0';
}

/** Where the stroke being drawn began. Once all are drawn, where the first one begins. */
export function startAt(progress: number, starts: { to: number; point: Point }[]) {
  'worklet';
  const current = progress < 1 ? starts.find(start => progress < start.to) : undefined;
  return (current ?? starts[0]).point;
}
