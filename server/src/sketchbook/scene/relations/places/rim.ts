import { maxBy } from 'es-toolkit';
import { clamp, distance, getCentre, measureBounds } from '../../../../../../common/geometry';
import { measureExtent, type Anchor, type Shape } from '../../../format/sketch';
import { removeTail } from '../../figure/outfit/mixing';
import { createAreaAbove, cropSketch } from '../../geometry/crop';
import {
  findShapesAround,
  getBottom,
  getMidpoint,
  listShapes,
  measureGroup,
  ORIGIN,
} from '../../geometry/measure';
import { placeSketch } from '../../geometry/transform';
import { findPartShapes, isPartOf, PART_GROUPS } from '../../parts';
import type { SceneFigure } from '../../sceneFigure';
import { chooseGuestScale, joinInside, LEAST_SCALE } from './guests';
import { listHuddles } from './huddle';

/** Passengers may be this many times as wide as a rim, since their arms hang over it. */
const MOST_OVERHANG = 1.25;
/** However narrow the rim, one, two and three passengers are drawn at these scales. */
const SCALES_THAT_ALWAYS_FIT = [0.42, 0.34, 0.28];
/** Passengers stay in one row if they fit at this scale. */
const ROOMY_SCALE = 0.25;
/** This share of what is below a passenger's face shows above the rim. */
const SHARE_ABOVE_RIM = 0.45;
/** The near wall is the shape that lies this far under the rim. Passengers end there, unseen. */
const WALL_DEPTH = 40;
/** A hull slopes in under its ends, so this much of each end hides no one. */
const WALL_END_WIDTH = 20;
/** To show what it holds, a passenger rises until no more than this share of its height shows. */
const MOST_SHOWN_SHARE = 0.8;

/** The host with passengers behind its near wall, as in a boat or a cup. */
export function putBehindRim(passengers: SceneFigure[], host: SceneFigure, rim: Anchor) {
  const middle = getMidpoint(rim);
  const underRim = findShapesAround({ ...middle, y: middle.y + WALL_DEPTH }, host.shapes);
  // A star or a porthole on the wall is too narrow to be the wall itself.
  const wall = underRim.findLast(shape => measureBounds(shape.points).width > distance(...rim) / 2);
  if (!wall) return undefined;
  const wallBox = measureBounds(wall.points);
  const huddle = fitHuddle(passengers, host, distance(...rim), wallBox.width);
  if (!huddle) return undefined;

  // Passengers slide towards the wall's middle until none hangs off its end.
  const { figures, extent, share } = huddle;
  const slack = Math.max((wallBox.width - extent.width * share) / 2 - WALL_END_WIDTH, 0);
  const wallX = getCentre(wallBox).x;
  const from = { x: getCentre(extent).x, y: 0 };
  const to = { x: clamp(middle.x, wallX - slack, wallX + slack), y: middle.y };

  const [left, right] = rim.map(({ x, y }) => ({ x, y: y + WALL_DEPTH }));
  const aboard = figures.map(one =>
    cropSketch(placeSketch(one, from, to, share), createAreaAbove(left, right)),
  );
  // Portholes are on the wall and stay in front. A sail rises above it, so it goes behind.
  const onWall = host.shapes
    .slice(host.shapes.indexOf(wall) + 1)
    .filter(shape => measureBounds(shape.points).y >= wallBox.y);
  const farSide = host.shapes.filter(shape => shape !== wall && !onWall.includes(shape));
  const solidWall: Shape = { ...wall, fill: 'white' };
  return joinInside(host, aboard, [...farSide, ...listShapes(aboard), solidWall, ...onWall]);
}

/** The passengers with their chests at the origin, and the share of that size at which they fit. */
function fitHuddle(
  passengers: SceneFigure[],
  host: SceneFigure,
  rimWidth: number,
  wallWidth: number,
) {
  const scales = passengers.map(passenger => chooseGuestScale(passenger, host));
  const smallest = Math.min(...scales);
  // The tip of a land animal's tail would poke up by itself, and look like a mistake.
  const tucked = passengers.map(one => (one.lives === 'land' ? removeTail(one) : one));
  const sized = tucked.map((one, index) =>
    placeSketch(one, findPointAtRim(one), ORIGIN, scales[index]),
  );
  const leastShare = (SCALES_THAT_ALWAYS_FIT[passengers.length - 1] ?? 0) / smallest;
  // One may spread its arms past the wall's ends, but one of several would sit in mid-air.
  const widest = passengers.length > 1 ? wallWidth + 2 * WALL_END_WIDTH : Infinity;

  const huddles = listHuddles(sized).map(figures => {
    const extent = measureGroup(figures);
    const toFit = clamp((rimWidth * MOST_OVERHANG) / extent.width, leastShare, 1);
    return { figures, extent, share: Math.min(toFit, widest / extent.width) };
  });
  const roomy = huddles.find(({ share }) => smallest * share >= ROOMY_SCALE);
  const best = roomy ?? maxBy(huddles, ({ share }) => share);
  return best && smallest * best.share >= LEAST_SCALE ? best : undefined;
}

/** The point of a passenger that comes level with the rim. What it holds stays above that. */
function findPointAtRim(figure: SceneFigure) {
  const extent = measureExtent(figure);
  const features = findPartShapes(figure, PART_GROUPS.features).flatMap(shape => shape.points);
  const chin = features.length > 0 ? getBottom(measureBounds(features)) : getCentre(extent).y;
  const chest = chin + (getBottom(extent) - chin) * SHARE_ABOVE_RIM;
  const held = figure.shapes.filter(
    shape => shape.subject !== figure.id || isPartOf(shape, PART_GROUPS.heldThings),
  );
  const lowest = extent.y + extent.height * MOST_SHOWN_SHARE;
  const underHeld =
    held.length > 0 ? Math.min(getBottom(measureExtent({ shapes: held })), lowest) : chest;
  return { x: getCentre(extent).x, y: Math.max(chest, underHeld) };
}
