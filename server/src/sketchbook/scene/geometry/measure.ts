import { minBy } from 'es-toolkit';
import {
  distance,
  getCentre,
  interpolatePoint,
  measureBounds,
  type Box,
  type Point,
} from '../../../../../common/geometry';
import { measureExtent, type Anchor, type Shape, type Sketch } from '../../format/sketch';
import { createRegion, densify, type Region } from '../../strokes/regions';

// Lengths in this folder are in canvas units unless their names say otherwise.

/** Lines this near the bottom of a figure count as its feet. */
const FOOT_HEIGHT = 45;
/** Near enough together to notice when one drawing overlaps another. */
const SAMPLE_GAP = 12;
/** The ends of a closed outline are no further apart than this. */
const CLOSING_GAP = 2;

export const ORIGIN: Point = { x: 0, y: 0 };

export const getBottom = (box: Box) => box.y + box.height;
export const getRight = (box: Box) => box.x + box.width;
export const getBottomCentre = (box: Box): Point => ({ x: getCentre(box).x, y: getBottom(box) });

export const getMidpoint = (anchor: Anchor) => interpolatePoint(...anchor, 0.5);

export const findShapeCentre = ({ points }: Shape) => getCentre(measureBounds(points));

export const listShapes = (figures: Sketch[]) => figures.flatMap(figure => figure.shapes);
export const measureGroup = (figures: Sketch[]) => measureExtent({ shapes: listShapes(figures) });

/** Left (-1) or right (1). */
export type Side = -1 | 1;

/** The side of a figure's middle that a point is on. */
export const getSide = (point: Point, figure: Sketch): Side =>
  point.x > getCentre(measureExtent(figure)).x ? 1 : -1;

export const isOutline = (shape: Shape) => shape.role === 'line' && shape.width > 0;

export const isClosed = ({ points }: Shape) =>
  distance(points[0], points[points.length - 1]) <= CLOSING_GAP;

/** A toddler's drawing colours some outlines without filling them, since nothing lies behind. */
export const isSolid = (shape: Shape) =>
  isOutline(shape) && (shape.fill === 'white' || shape.colour !== undefined);

export const samplePoints = (shape: Shape) => densify(shape.points, SAMPLE_GAP);
export const sampleOutlines = (shapes: Shape[]) => shapes.filter(isOutline).flatMap(samplePoints);

export function measureFeet(sketch: Sketch): Box {
  const ankles = getBottom(measureExtent(sketch)) - FOOT_HEIGHT;
  const outlines = sketch.shapes.filter(isOutline);
  return measureBounds(outlines.flatMap(({ points }) => points.filter(({ y }) => y > ankles)));
}

/** All that the filled ones among the shapes cover. */
export function createFilledRegion(shapes: Shape[]): Region {
  const fills = shapes
    .filter(({ fill }) => fill !== 'none')
    .map(({ points }) => createRegion(points));
  return point => fills.some(contains => contains(point));
}

/** The whole shapes, closed or filled, that a point lies in, from back to front. */
export const findShapesAround = (point: Point, shapes: Shape[]) =>
  shapes.filter(shape => {
    const isWhole = isOutline(shape) && (shape.fill === 'white' || isClosed(shape));
    return isWhole && createRegion(shape.points)(point);
  });

/** The largest scale at which `box` fits into `room`. */
export const measureFit = (box: Box, room: Box) =>
  Math.min(room.width / box.width, room.height / box.height);

/** The point of a thing's outline that is met first when coming at it from `side`, a unit vector. */
export function findEdge(thing: Sketch, side: Point): Point {
  const extent = measureExtent(thing);
  const middle = getCentre(extent);
  const outside = { x: middle.x + side.x * extent.width, y: middle.y + side.y * extent.height };
  // Sparkles and steam round a thing are nothing to hold it by.
  const filled = thing.shapes.filter(shape => shape.fill === 'white');
  const edges = filled.length > 0 ? filled : thing.shapes.filter(isOutline);
  const points = edges.flatMap(samplePoints);
  return minBy(points, point => distance(point, outside)) ?? middle;
}

export const growBox = ({ x, y, width, height }: Box, margin: number): Box => ({
  x: x - margin,
  y: y - margin,
  width: width + 2 * margin,
  height: height + 2 * margin,
});
