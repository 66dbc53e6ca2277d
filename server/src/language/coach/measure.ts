import { polygonArea, polygonContains, polygonHull } from 'd3-polygon';
import { maxBy, meanBy } from 'es-toolkit';
import {
  distance,
  getCentre,
  measureBounds,
  type Box,
  type Point,
} from '../../../../common/geometry';
import type { Part } from './picture';

/** In canvas units. Lines nearer than this look joined. */
const TOUCHING_DISTANCE = 30;
/** The share of a part's points that must lie on another part for it to be inside that one. */
const INSIDE_SHARE = 0.85;
/** How far from a box's centre a point is clearly off it, as a share of the box's side. */
const OFF_CENTRE_SHARE = 0.15;

export const SIDES = ['top', 'bottom', 'left', 'right'] as const;
export type Side = (typeof SIDES)[number];
export type Dimension = 'area' | 'height' | 'width' | 'length';

export const measureBox = (part: Part) => measureBounds(part.lines.flat());

/** Of one ear, not of the pair. */
export function measureSize(part: Part): Record<Dimension, number> {
  const piece = findLargestPiece(part);
  const { width, height } = measureBounds(piece);
  // One is added so that a level line, which has no height, can still be divided by.
  return {
    area: measureArea(piece) + 1,
    height: height + 1,
    width: width + 1,
    length: Math.max(width, height) + 1,
  };
}

export function measurePlace(part: Part, landmark: Part) {
  const [centre, box] = [getCentre(measureBox(part)), measureBox(landmark)];
  if (liesInside(part, landmark)) {
    if (liesTowards('top', centre, box)) return 'insideTop';
    return liesTowards('bottom', centre, box) ? 'insideBottom' : 'inside';
  }
  if (measureShareInside(landmark, part.lines.flat()) >= INSIDE_SHARE) return 'around';

  const pieceSides = new Set(
    splitIntoPieces(part).map(piece => findSide(getCentre(measureBounds(piece)), box)),
  );
  const side = findSide(centre, box);
  if (pieceSides.has('left') && pieceSides.has('right') && pieceSides.size === 2)
    return 'bothSides';
  return side === 'top' && touches(part, landmark) ? 'onTop' : side;
}

export const liesInside = (part: Part, other: Part) =>
  measureShareInside(part, findLargestPiece(other)) >= INSIDE_SHARE;

export const liesTowards = (side: Side, point: Point, box: Box) =>
  measureOffsets(point, box)[side] > OFF_CENTRE_SHARE;

/** The side of the box that the point is nearest to, or furthest beyond. */
export function findSide(point: Point, box: Box): Side {
  const offsets = measureOffsets(point, box);
  return maxBy(SIDES, side => offsets[side]);
}

/** A part that is tucked behind another ends on that one's outline. */
export function touches(part: Part, other: Part) {
  const ends = part.lines.flatMap(line => [line[0], line[line.length - 1]]);
  return other.lines.some(line => line.some(point => ends.some(end => areNear(point, end))));
}

const areNear = (a: Point, b: Point) => distance(a, b) < TOUCHING_DISTANCE;

function measureOffsets(point: Point, box: Box): Record<Side, number> {
  const right = (point.x - getCentre(box).x) / (box.width + 1);
  const bottom = (point.y - getCentre(box).y) / (box.height + 1);
  return { top: -bottom, bottom, left: -right, right };
}

/** The points of each ear, each leg. One outline may be taught as several lines, end to end. */
function splitIntoPieces({ lines, count, name }: Part): Point[][] {
  const isWholeFigure = name === undefined;
  if (count === 1 || isWholeFigure) return [lines.flat()];

  const pieces: Point[][] = [];
  for (const line of lines) {
    const last = pieces.at(-1);
    if (last && areNear(last[last.length - 1], line[0])) last.push(...line);
    else pieces.push([...line]);
  }
  // Petals also run end to end, but each is a piece.
  return count && pieces.length < count && lines.length >= count ? lines : pieces;
}

const findLargestPiece = (part: Part) => maxBy(splitIntoPieces(part), measureArea) ?? [];

const findHull = (points: Point[]) => polygonHull(points.map(({ x, y }) => [x, y]));

function measureArea(points: Point[]) {
  const hull = findHull(points);
  return hull ? Math.abs(polygonArea(hull)) : 0;
}

function measureShareInside(part: Part, outline: Point[]) {
  const hull = findHull(outline);
  return hull ? meanBy(part.lines.flat(), ({ x, y }) => Number(polygonContains(hull, [x, y]))) : 0;
}
