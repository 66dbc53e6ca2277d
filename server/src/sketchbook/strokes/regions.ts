import { polygonArea, polygonContains } from 'd3-polygon';
import {
  interpolatePoint,
  isInBox,
  measureBounds,
  distance,
  type Point,
} from '../../../../common/geometry';

/** Says whether a point lies inside. */
export type Region = (point: Point) => boolean;

export function createRegion(outline: readonly Point[]): Region {
  const box = measureBounds(outline);
  // Most regions are never asked about a point in their box, so the polygon waits until one is.
  let polygon: [number, number][] | undefined;
  return point => {
    if (!isInBox(point, box)) return false;
    polygon ??= outline.map(({ x, y }) => [x, y]);
    return polygonContains(polygon, [point.x, point.y]);
  };
}

export const measureArea = (outline: readonly Point[]) =>
  Math.abs(polygonArea(outline.map(({ x, y }) => [x, y])));

/** The same line with no two neighbouring points further apart than `gap`. */
export function densify(line: readonly Point[], gap: number): Point[] {
  const dense = line.slice(0, 1);
  for (let i = 1; i < line.length; i++) {
    const pieces = Math.ceil(distance(line[i - 1], line[i]) / gap);
    for (let piece = 1; piece <= pieces; piece++) {
      dense.push(interpolatePoint(line[i - 1], line[i], piece / pieces));
    }
  }
  return dense;
}

/** The unbroken stretches of a line's points that lie in a region. */
export function clipToRegion<P extends Point>(line: readonly P[], region: Region): P[][] {
  const runs: P[][] = [];
  let start = 0;
  for (let end = 0; end <= line.length; end++) {
    if (end < line.length && region(line[end])) continue;
    if (end - start > 1) runs.push(line.slice(start, end));
    start = end + 1;
  }
  return runs;
}
