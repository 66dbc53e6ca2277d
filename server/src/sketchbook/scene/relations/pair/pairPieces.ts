import { range } from 'es-toolkit';
import { getCentre, interpolatePoint, type Point } from '../../../../../../common/geometry';
import type { Level } from '../../../../../../common/levels';
import { measureExtent, type Sketch } from '../../../format/sketch';
import { loadPiece } from '../../figure/pieces';
import { getBottom, listShapes, measureGroup, ORIGIN } from '../../geometry/measure';
import {
  findNarrowestGap,
  getSpan,
  isTouching,
  measureShiftToClear,
  traceSilhouette,
} from '../../geometry/silhouette';
import { placeSketch, toRadians } from '../../geometry/transform';

import { getFigureNumber, numberFigure } from '../../parts';
import type { PieceRecipe } from '../relationTable';
import { findSpot } from '../spots';
import { traceBodies, type Pair } from './spacing';

/** A piece over a pair is tried this much further out each time, at these degrees from straight up. */
const SEARCH = { spacing: 20, reach: 1400, bearings: [0, -30, 30] };
/** A piece between two is at least this share of the shorter one's height off the ground. */
const LEAST_HEIGHT_SHARE = 0.72;
const GAP_AHEAD = 30;
/** A held piece starts no further than this inside its holder's outline. */
const DEEPEST_GRIP = 45;

/** Each gives the point where the piece's origin goes. */
const POSITIONS = { over: findPointOver, between: findPointBetween, ahead: findPointAhead };

/** What the guest was asked to hold takes the place of a piece that only stands for an item. */
const isReplaced = ({ guests: [guest] }: Pair, { isItem }: PieceRecipe) =>
  isItem && guest.shapes.some(shape => shape.subject !== guest.id);

/** The piece becomes part of the guest, so that the hosts keep their faces clear of it. */
export function putPieceInHand(pair: Pair, recipe: PieceRecipe, level: Level): Pair {
  const [guest] = pair.guests;
  const hand = findSpot(guest, ['hand', 'mouth', 'edge'], 1);
  if (!hand || isReplaced(pair, recipe)) return pair;
  const piece = numberFigure(loadPiece(recipe.file, level), getFigureNumber(guest));
  // A mouth seen from the front lies deep inside the figure, where the piece would be hidden.
  const edge = getSpan(traceBodies([guest]), hand.y)?.right ?? hand.x;
  const grip = { ...hand, x: Math.max(hand.x, edge - DEEPEST_GRIP) };
  const shapes = listShapes([placeSketch(piece, ORIGIN, grip), guest]);
  const holding = { ...guest, shapes, steps: [...guest.steps, ...piece.steps] };
  return { ...pair, guests: pair.guests.with(0, holding) };
}

/** A piece that belongs to neither side, in its place. */
export function placeSharedPiece(pair: Pair, recipe: PieceRecipe, level: Level) {
  if (recipe.at === 'hand' || isReplaced(pair, recipe)) return undefined;
  const piece = loadPiece(recipe.file, level);
  return placeSketch(piece, ORIGIN, POSITIONS[recipe.at](pair, piece));
}

/** The nearest free point above the two faces. */
function findPointOver({ guests, hosts }: Pair, piece: Sketch): Point {
  const [left, right] = [guests[0], hosts[0]].map(
    figure => findSpot(figure, ['eye'], 1) ?? getCentre(measureExtent(figure)),
  );
  const { x, y } = interpolatePoint(left, right, 0.5);
  const points = range(0, SEARCH.reach, SEARCH.spacing).flatMap(out =>
    SEARCH.bearings
      .map(toRadians)
      .map(radians => ({ x: x + Math.sin(radians) * out, y: y - Math.cos(radians) * out })),
  );
  const [moving, ...obstacles] = [piece, ...guests, ...hosts].map(one =>
    traceSilhouette(one.shapes),
  );
  const isFree = (point: Point) => !obstacles.some(obstacle => isTouching(moving, obstacle, point));
  return points.find(isFree) ?? { x, y: y - SEARCH.reach };
}

function findPointBetween({ guests, hosts }: Pair): Point {
  const boxes = [guests, hosts].map(measureGroup);
  const shorterHeight = Math.min(...boxes.map(box => box.height));
  const lowest = Math.min(...boxes.map(getBottom)) - shorterHeight * LEAST_HEIGHT_SHARE;
  const gap = findNarrowestGap(traceBodies(guests), traceBodies(hosts));
  const { x, y } = gap ?? getCentre(measureGroup([...guests, ...hosts]));
  return { x, y: Math.min(y, lowest) };
}

/** On the ground to the right of them all. */
function findPointAhead({ guests, hosts }: Pair, piece: Sketch): Point {
  const figures = [...guests, ...hosts];
  const feet = figures.map(figure => getBottom(measureExtent(figure)));
  const y = (Math.min(...feet) + Math.max(...feet)) / 2 - getBottom(measureExtent(piece));
  const clear = measureShiftToClear(traceBodies(figures), traceSilhouette(piece.shapes), y);
  return { x: clear + GAP_AHEAD, y };
}
