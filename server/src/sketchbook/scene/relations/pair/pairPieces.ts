import { range } from 'es-toolkit';
import {
  distance,
  getCentre,
  getDirection,
  interpolatePoint,
  type Point,
} from '../../../../../../common/geometry';
import type { Level } from '../../../../../../common/levels';
import { measureExtent, type Sketch } from '../../../format/sketch';
import { densify } from '../../../strokes/regions';
import { loadPiece, placePiece } from '../../figure/pieces';
import { getBottom, listShapes, measureGroup } from '../../geometry/measure';
import {
  findNarrowestGap,
  isNear,
  isTouching,
  measureShiftToClear,
  traceSilhouette,
} from '../../geometry/silhouette';
import { shiftShapes } from '../../geometry/transform';
import { joinSketches, type Group } from '../../group';
import type { LineRecipe, PieceRecipe } from '../relationTable';
import { findSpot, removeFloatingMarks } from '../spots';
import type { Sides } from './spacing';

/** A line's file runs this far to the right from the origin. */
const LINE_LENGTH = 400;
/** A shorter line would not be noticed. */
const SHORTEST_LINE = 90;
/** A piece over a pair is tried this much higher each time, until it is clear of both. */
const SEARCH = { spacing: 20, reach: 1400 };
const GAP_AHEAD = 30;

/** Each gives the point where the piece's origin goes. */
const POSITIONS: Record<PieceRecipe['at'], (sides: Sides, piece: Sketch) => Point> = {
  over: findSpotOver,
  between: findSpotBetween,
  ahead: findSpotAhead,
  hand: sides => findSpot(sides.guests[0], ['hand', 'mouth'], 1) ?? findSpotBetween(sides),
};

export function addPiece(group: Group, sides: Sides, recipe: PieceRecipe, level: Level): Group {
  const [guest] = sides.guests;
  if (recipe.isItem && guest.shapes.some(shape => shape.subject !== guest.id)) return group;
  const piece = loadPiece(recipe.file, level);
  const placed = { ...piece, shapes: shiftShapes(piece.shapes, POSITIONS[recipe.at](sides, piece)) };
  const layer = recipe.at === 'between' ? 'behind' : 'inFront';
  return { ...group, [layer]: joinSketches([group[layer], placed]) };
}

/** Stretches a piece from the guest to the host. Nothing if it has nowhere to start or no room. */
export function addLine(group: Group, sides: Sides, recipe: LineRecipe, level: Level) {
  const start = findSpot(sides.guests[0], recipe.from, 1);
  const end = findSpot(sides.hosts[0], recipe.to, -1);
  if (!start || !end) return undefined;
  const points = recipe.isInGap ? listPointsInGap([start, end], sides) : [start, end];
  const [from, to] = [points.at(0), points.at(-1)];
  if (!from || !to || distance(from, to) < SHORTEST_LINE) return undefined;

  const piece = loadPiece(recipe.file, level);
  const [scaleX, radians] = [distance(from, to) / LINE_LENGTH, getDirection(from, to)];
  const shapes = placePiece(piece, { at: from, scaleX, scaleY: 1, radians });
  return { ...group, inFront: joinSketches([group.inFront, { ...piece, shapes }]) };
}

const traceSides = ({ guests, hosts }: Sides) =>
  [guests, hosts].map(figures => traceSilhouette(listShapes(figures.map(removeFloatingMarks))));

function listPointsInGap(line: Point[], sides: Sides) {
  const [left, right] = traceSides(sides);
  const points = densify(line, SEARCH.spacing);
  return points.slice(
    points.findLastIndex(point => isNear(point, left)) + 1,
    points.findIndex(point => isNear(point, right)),
  );
}

function findSpotBetween(sides: Sides) {
  const [left, right] = traceSides(sides);
  return findNarrowestGap(left, right) ?? getCentre(measureGroup([...sides.guests, ...sides.hosts]));
}

function findSpotOver(sides: Sides, piece: Sketch) {
  const figures = [...sides.guests, ...sides.hosts];
  const [left, right] = [sides.guests[0], sides.hosts[0]].map(
    figure => findSpot(figure, ['eye'], 1) ?? getCentre(measureExtent(figure)),
  );
  const { x, y } = interpolatePoint(left, right, 0.5);
  const [moving, ...obstacles] = [piece, ...figures].map(({ shapes }) => traceSilhouette(shapes));
  const spots = range(0, SEARCH.reach, SEARCH.spacing).flatMap(up =>
    // It may drift over the shorter one, where there is room sooner.
    [0, -0.5, 0.5].map(drift => ({ x: x + up * drift, y: y - up * (1 - Math.abs(drift) / 2) })),
  );
  const isFree = (spot: Point) => !obstacles.some(obstacle => isTouching(moving, obstacle, spot));
  return spots.find(isFree) ?? { x, y: y - SEARCH.reach };
}

function findSpotAhead({ guests, hosts }: Sides, piece: Sketch) {
  const figures = [...guests, ...hosts];
  const feet = figures.map(figure => getBottom(measureExtent(figure)));
  const y = (Math.min(...feet) + Math.max(...feet)) / 2 - getBottom(measureExtent(piece));
  const [still, moving] = [listShapes(figures), piece.shapes].map(traceSilhouette);
  return { x: measureShiftToClear(still, moving, y) + GAP_AHEAD, y };
}
