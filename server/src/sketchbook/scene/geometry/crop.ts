import { polygonHull } from 'd3-polygon';
import { interpolatePoint, type Point } from '../../../../../common/geometry';
import { formatPartKey, parsePartKey } from '../../../../../common/parts';
import type { Shape, Sketch } from '../../format/sketch';
import type { Subject } from '../../library/subjects';
import { clipToRegion, createRegion, densify, type Region } from '../../strokes/regions';
import { isPartOf, renameSteps } from '../parts';
import { isClosed, isOutline } from './measure';

/** A cropped line stops no further than this from the edge, so its round end still meets it. */
const SAMPLE_GAP = 3;
/** Fewer sample points than this are a scrap where a line grazes the edge. */
const FEWEST_POINTS = 4;
/** Further than any drawing reaches. */
export const FAR = 5000;

/** All that lies on the upper side of a line that runs from `left` to `right`, as a polygon. */
export function createAreaAbove(left: Point, right: Point): Point[] {
  const scale = FAR / Math.hypot(right.x - left.x, right.y - left.y);
  const [start, end] = [
    interpolatePoint(left, right, -scale),
    interpolatePoint(left, right, scale),
  ];
  const up = { x: (right.y - left.y) * scale, y: (left.x - right.x) * scale };
  return [start, end, ...[end, start].map(({ x, y }) => ({ x: x + up.x, y: y + up.y }))];
}

/** Keeps what lies in the convex hull of `area`, and the whole of any shape that `isSpared`. */
export function cropSketch<S extends Sketch>(
  sketch: S,
  area: Point[],
  isSpared: (shape: Shape) => boolean = () => false,
): S {
  const corners = polygonHull(area.map(({ x, y }) => [x, y])) ?? [];
  const hull = corners.map(([x, y]) => ({ x, y }));
  const isInside = createRegion(hull);
  const shapes = sketch.shapes.flatMap(shape =>
    isSpared(shape) ? shape : cropShape(shape, hull, isInside),
  );
  return keepShapes(sketch, shapes);
}

/** A sentence names its step's parts, so a step that has lost one gets a general sentence. */
export function keepShapes<S extends Sketch>(sketch: S, shapes: Shape[]): S {
  const lines = shapes.filter(isOutline);
  const lost = sketch.shapes
    .filter(isOutline)
    .filter(({ part, step }) => !lines.some(line => line.part === part && line.step === step));
  const steps = sketch.steps.filter(step => lines.some(line => line.step === step));
  return renameSteps({ ...sketch, shapes, steps }, step =>
    lost.some(shape => shape.step === step)
      ? formatPartKey('partsThatShow', parsePartKey(step).figure)
      : step,
  );
}

export function removeShapes<S extends Sketch>(sketch: S, isRemoved: (shape: Shape) => boolean): S {
  const kept = sketch.shapes.filter(shape => !isRemoved(shape));
  return kept.length === sketch.shapes.length ? sketch : keepShapes(sketch, kept);
}

/** The figure without these parts of its own. What it holds or carries keeps them. */
export const removeParts = <S extends Subject>(figure: S, parts: readonly string[]) =>
  removeShapes(figure, shape => shape.subject === figure.id && isPartOf(shape, parts));

/** A shape that is cut becomes its area, which has no line, and the stretches of its line. */
function cropShape(shape: Shape, hull: Point[], isInside: Region): Shape[] {
  if (shape.points.every(isInside)) return [shape];
  const cut = { ...shape, pieces: [], holds: [], facts: undefined };
  const area: Shape = { ...cut, points: clipPolygon(shape.points, hull), width: 0 };
  const lines = cropLine(shape, isInside).map((points): Shape => ({
    ...cut,
    points,
    fill: 'none',
    colour: undefined,
    shade: undefined,
  }));
  const hasArea = area.points.length > 2 && (shape.fill !== 'none' || shape.colour !== undefined);
  return hasArea ? [area, ...lines] : lines;
}

function cropLine(shape: Shape, isInside: Region): Point[][] {
  if (shape.width === 0) return [];
  const points = densify(shape.points, SAMPLE_GAP);
  // Starting outside keeps a closed outline from also breaking where its ends meet.
  const start = isClosed(shape) ? points.findIndex(point => !isInside(point)) : 0;
  const runs = clipToRegion([...points.slice(start), ...points.slice(0, start)], isInside);
  return runs.filter(run => run.length >= FEWEST_POINTS);
}

/** Sutherland–Hodgman clipping: cuts the polygon by each edge of the hull in turn. */
function clipPolygon(polygon: Point[], hull: Point[]): Point[] {
  return hull.reduce(
    (kept, corner, index) => clipByEdge(kept, corner, hull[(index + 1) % hull.length]),
    polygon,
  );
}

function clipByEdge(polygon: Point[], from: Point, to: Point): Point[] {
  // A hull runs anticlockwise, so this cross product is positive inside it.
  const measureSide = ({ x, y }: Point) =>
    (x - from.x) * (to.y - from.y) - (y - from.y) * (to.x - from.x);
  if (polygon.every(point => measureSide(point) >= 0)) return polygon;
  return polygon.flatMap((point, index) => {
    const next = polygon[(index + 1) % polygon.length];
    const [side, nextSide] = [measureSide(point), measureSide(next)];
    const kept = side >= 0 ? [point] : [];
    const crossesEdge = side * nextSide < 0;
    return crossesEdge ? [...kept, interpolatePoint(point, next, side / (side - nextSide))] : kept;
  });
}

/** The box between two opposite corners, as a polygon. */
export const createAreaBetween = (from: Point, to: Point) => [
  from,
  { x: to.x, y: from.y },
  to,
  { x: from.x, y: to.y },
];
