import simplify from 'simplify-js';
import type { Point } from '../../../../common/geometry';

/** Twice the area between three points that lie in line but for rounding. */
const ROUNDING_AREA = 1e-6;

/** Most points of a sampled line lie straight between their neighbours. Dropping those first is much quicker. */
export function simplifyLine(line: Point[], tolerance: number) {
  const last = line.length - 1;
  const vertices = line.filter(
    (point, index) =>
      index === 0 || index === last || turnsAt(line[index - 1], point, line[index + 1]),
  );
  return simplify(vertices, tolerance, true);
}

function turnsAt(before: Point, at: Point, after: Point) {
  const cross = (at.x - before.x) * (after.y - at.y) - (at.y - before.y) * (after.x - at.x);
  const dot = (at.x - before.x) * (after.x - at.x) + (at.y - before.y) * (after.y - at.y);
  return Math.abs(cross) > ROUNDING_AREA || dot <= 0;
}
