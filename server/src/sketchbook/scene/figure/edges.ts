import { sortBy } from 'es-toolkit';
import type { Point } from '../../../../../common/geometry';
import type { Sketch } from '../../format/sketch';
import { isClosed, sampleOutlines, type Side } from '../geometry/measure';

/** Missing the wanted height by one unit is as bad as lying this many further in. */
const COST_PER_HEIGHT = 4;

/** The left or right edge of a figure at a height. Whiskers and rays do not count. */
export function findSideEdge({ shapes }: Pick<Sketch, 'shapes'>, y: number, side: Side): Point {
  const solids = shapes.filter(shape => shape.fill === 'white' || isClosed(shape));
  const points = sampleOutlines(solids.some(shape => shape.width > 0) ? solids : shapes);
  return sortBy(points, [point => Math.abs(point.y - y) * COST_PER_HEIGHT - point.x * side])[0];
}
