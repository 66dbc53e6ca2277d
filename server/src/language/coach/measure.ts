import { polygonArea, polygonContains, polygonHull } from 'd3-polygon';
import { maxBy, meanBy, windowed } from 'es-toolkit';
import {
  distance,
  getCentre,
  interpolatePoint,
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

/** Nothing when no one place is true of all its pieces, as of windows in both wall and roof. */
export function measurePlace(part: Part, landmark: Part) {
  const [ownBox, box] = [measureBox(part), measureBox(landmark)];
  const centre = getCentre(ownBox);
  if (liesInside(part, landmark)) {
    if (liesTowards('top', centre, box)) return 'insideTop';
    return liesTowards('bottom', centre, box) ? 'insideBottom' : 'inside';
  }
  if (surrounds(part, landmark)) return 'around';

  const pieceCentres = splitIntoPieces(part).map(piece => getCentre(measureBounds(piece)));
  const sides = new Set(pieceCentres.map(point => findSide(point, box)));
  if (sides.size === 2 && sides.has('left') && sides.has('right')) return 'bothSides';

  const side = findSide(centre, box);
  const areAllThere = pieceCentres.every(point => liesTowards(side, point, box));
  if (!areAllThere || !reachesEdge(side, ownBox, box)) return undefined;
  return side === 'top' && touches(part, landmark) ? 'onTop' : side;
}

export function liesInside(part: Part, other: Part) {
  // What lies between two wheels is not on the wheels.
  const isSeveral = other.count !== undefined && other.count > 1;
  const outlines = isSeveral ? splitIntoPieces(other) : [findLargestPiece(other)];
  return measureShareInside(part, outlines) >= INSIDE_SHARE;
}

export const surrounds = (part: Part, other: Part) =>
  measureShareInside(other, [part.lines.flat()]) >= INSIDE_SHARE;

export const liesTowards = (side: Side, point: Point, box: Box) =>
  measureOffsets(point, box)[side] > OFF_CENTRE_SHARE;

/** The side of the box that the point is nearest to, or furthest beyond. */
export function findSide(point: Point, box: Box): Side {
  const offsets = measureOffsets(point, box);
  return maxBy(SIDES, side => offsets[side]);
}

/** A part that is tucked behind another ends on that one's outline. */
export const touches = (part: Part, other: Part) =>
  part.lines.some(line => other.lines.some(outline => endsOn(line, outline)));

function endsOn(line: Point[], points: Point[]) {
  const ends = [line[0], line[line.length - 1]];
  return points.some(point => ends.some(end => distance(point, end) < TOUCHING_DISTANCE));
}

function reachesEdge(side: Side, own: Box, box: Box) {
  const gaps = {
    top: own.y - box.y,
    bottom: box.y + box.height - (own.y + own.height),
    left: own.x - box.x,
    right: box.x + box.width - (own.x + own.width),
  };
  return gaps[side] < TOUCHING_DISTANCE;
}

function measureOffsets(point: Point, box: Box): Record<Side, number> {
  const right = (point.x - getCentre(box).x) / (box.width + 1);
  const bottom = (point.y - getCentre(box).y) / (box.height + 1);
  return { top: -bottom, bottom, left: -right, right };
}

/** The points of each ear, each leg. One outline may be taught as several lines that meet. */
function splitIntoPieces({ lines, count, name }: Part): Point[][] {
  const isWholeFigure = name === undefined;
  if (count === 1 || isWholeFigure) return [lines.flat()];

  const pieces: Point[][] = [];
  for (const line of lines) {
    const joined = pieces.find(piece => endsOn(line, piece));
    if (joined) joined.push(...line);
    else pieces.push([...line]);
  }
  // Petals also meet, but each is a piece.
  return count && pieces.length === 1 && lines.length >= count ? lines : pieces;
}

const findLargestPiece = (part: Part) => maxBy(splitIntoPieces(part), measureArea) ?? [];

const findHull = (points: Point[]) => polygonHull(points.map(({ x, y }) => [x, y]));

function measureArea(points: Point[]) {
  const hull = findHull(points);
  return hull ? Math.abs(polygonArea(hull)) : 0;
}

function measureShareInside({ lines }: Part, outlines: Point[][]) {
  const hulls = outlines.map(findHull).filter(hull => hull !== null);
  // A stripe ends on the outline itself, so the points between its ends are tested.
  const points = lines.flatMap(line =>
    windowed(line, 2).map(([from, to]) => interpolatePoint(from, to, 0.5)),
  );
  return meanBy(points, ({ x, y }) => Number(hulls.some(hull => polygonContains(hull, [x, y]))));
}
