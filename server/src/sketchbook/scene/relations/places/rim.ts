import { maxBy } from 'es-toolkit';
import { clamp, distance, getCentre, measureBounds } from '../../../../../../common/geometry';
import { measureExtent, type Anchor, type Shape } from '../../../format/sketch';
import { removeTail } from '../../figure/mixing';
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
import { findPartShapes, PART_GROUPS } from '../../parts';
import type { SceneFigure } from '../../sceneFigure';
import { chooseGuestScale, joinInside, LEAST_SCALE } from './guests';
import { listHuddles } from './huddle';

/** Passengers may be this many times as wide as a rim, since their arms hang over it. */
const MOST_OVERHANG = 1.25;
/** However narrow the rim, one, two and three passengers are drawn at these scales. */
const SCALES_THAT_ALWAYS_FIT = [0.42, 0.33, 0.25];
/** Passengers stay in one row if they fit at this scale. */
const ROOMY_SCALE = 0.3;
/** This share of what is below a passenger's face shows above the rim. */
const SHARE_ABOVE_RIM = 0.45;
/** The near wall is the shape that lies this far under the rim. Passengers end there, unseen. */
const WALL_DEPTH = 40;
/** A hull slopes in under its ends, so this much of each end hides no one. */
const WALL_END_WIDTH = 20;

/** The host with passengers behind its near wall, as in a boat or a cup. */
export function putBehindRim(passengers: SceneFigure[], host: SceneFigure, rim: Anchor) {
  const middle = getMidpoint(rim);
  const wall = findShapesAround({ ...middle, y: middle.y + WALL_DEPTH }, host.shapes).at(-1);
  const scales = passengers.map(passenger => chooseGuestScale(passenger, host));
  // The tip of a land animal's tail would poke up by itself, and look like a mistake.
  const tucked = passengers.map(one => (one.lives === 'land' ? removeTail(one) : one));
  const huddles = listHuddles(
    tucked.map((one, index) => placeSketch(one, findChest(one), ORIGIN, scales[index])),
  );
  const measureShare = (huddle: SceneFigure[]) =>
    Math.min(1, (distance(...rim) * MOST_OVERHANG) / measureGroup(huddle).width);
  const row = huddles.find(one => Math.min(...scales) * measureShare(one) >= ROOMY_SCALE) ?? maxBy(huddles, measureShare) ?? [];
  const extent = measureGroup(row);
  const leastShare = (SCALES_THAT_ALWAYS_FIT[row.length - 1] ?? 0) / Math.min(...scales);
  const share = clamp(measureShare(row), leastShare, 1);
  if (!wall || Math.min(...scales) * share < LEAST_SCALE) return undefined;

  // Passengers slide towards the wall's middle until none hangs off its end. One may spread its arms.
  const wallBox = measureBounds(wall.points);
  const slack = (wallBox.width - extent.width * share) / 2 - WALL_END_WIDTH;
  if (slack < 0 && row.length > 1) return undefined;
  const [wallX, reach] = [getCentre(wallBox).x, Math.max(slack, 0)];
  const from = { x: getCentre(extent).x, y: 0 };
  const to = { x: clamp(middle.x, wallX - reach, wallX + reach), y: middle.y };

  const [left, right] = rim.map(({ x, y }) => ({ x, y: y + WALL_DEPTH }));
  const aboard = row.map(one =>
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

/** The point of a passenger that comes level with the rim. */
function findChest(figure: SceneFigure) {
  const extent = measureExtent(figure);
  const features = findPartShapes(figure, PART_GROUPS.features).flatMap(shape => shape.points);
  const chin = features.length > 0 ? getBottom(measureBounds(features)) : getCentre(extent).y;
  return { x: getCentre(extent).x, y: chin + (getBottom(extent) - chin) * SHARE_ABOVE_RIM };
}
