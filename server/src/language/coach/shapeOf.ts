import { polygonArea, polygonHull, polygonLength } from 'd3-polygon';
import { distance, measureLength, type Point } from '../../../../common/geometry';

const LARGEST_DOT = 64;

/** The everyday shape that an outline is most like. */
export function shapeOf(line: Point[]) {
  const length = measureLength(line);
  const gap = distance(line[0], line[line.length - 1]);
  const hull = polygonHull(line.map(({ x, y }) => [x, y]));
  if (!hull || gap >= length * 0.98) return 'straight';

  const [area, perimeter] = [Math.abs(polygonArea(hull)), polygonLength(hull)];
  const { span, near, far } = spreadOf(hull.map(([x, y]) => ({ x, y })));
  const roundness = (4 * Math.PI * area) / perimeter ** 2;
  const detour = (length + gap) / perimeter;
  const isClosed = gap < length * 0.15;

  if (span < LARGEST_DOT && roundness > 0.85) return 'dot';
  if (detour > 1.15) return 'bumpy';
  if (roundness > 0.975) return 'circle';
  if ((span * far) / 2 > area * 0.72) return 'triangle';
  if ((span * (near + far)) / 2 > area * 0.86) return 'box';
  if (isClosed && roundness > 0.8 && detour < 1.01) return 'oval';
  if (gap > length * 0.6) return 'curve';
  return near + far < span * 0.4 ? 'long' : 'rounded';
}

/** The longest line across a shape, and how far the shape reaches on either side of that line. */
function spreadOf(corners: Point[]) {
  const furthestFrom = (from: Point) =>
    corners.reduce((best, corner) =>
      distance(from, corner) > distance(from, best) ? corner : best,
    );
  const a = furthestFrom(furthestFrom(corners[0]));
  const b = furthestFrom(a);
  const span = distance(a, b);
  const offsets = corners.map(
    ({ x, y }) => ((b.x - a.x) * (y - a.y) - (b.y - a.y) * (x - a.x)) / span,
  );
  const [near, far] = [Math.max(...offsets), -Math.min(...offsets)].sort((x, y) => x - y);
  return { span, near, far };
}
