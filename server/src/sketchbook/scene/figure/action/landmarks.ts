import { compact, range, sortBy } from 'es-toolkit';
import { distance, getCentre, type Point } from '../../../../../../common/geometry';
import { measureExtent, type Sketch } from '../../../format/sketch';
import type { Subject } from '../../../library/subjects';
import { removeShapes } from '../../geometry/crop';
import {
  createFilledRegion,
  findEdge,
  getMidpoint,
  isClosed,
  measureFeet,
  sampleOutlines,
  type Side,
} from '../../geometry/measure';
import { findPartCentre, findPartShapes, isPartOf, PART_GROUPS } from '../../parts';
import { findMouthCentre } from '../face/findFace';
import { findRaisedHand } from '../item/holding';
import { findBothHands, hasHands, hasLongJaws } from './hands';

/** As shares of a figure's height from the top. */
const SHARE_DOWN = { rump: 0.66, front: 0.6, frontFoot: 0.86 };
/** Sides from which to come at a figure's outline. */
const LOW_FRONT = { x: -0.95, y: 0.1 };
const TOP_FRONT = { x: -0.5, y: -0.85 };
/** At an edge, missing the wanted height by one unit is as bad as lying this many further in. */
const COST_PER_HEIGHT = 4;
/** Spots on a body are tried on a grid, and keep their distance from its edge, its face and each other. */
const SPOTS = { grid: 36, fromEdge: 36, fromFace: 105, apart: 170, most: 4 };

/** The points of a figure where a piece can go. There are none if the figure lacks the place. */
export const LANDMARKS = {
  middle: figure => [getCentre(measureExtent(figure))],
  top: findTop,
  ceiling: figure => [{ x: getCentre(measureExtent(figure)).x, y: measureDown(figure, 0) }],
  front: figure => [findSideEdge(figure, measureDown(figure, SHARE_DOWN.front), -1)],
  face: figure => compact([findPartCentre(figure, PART_GROUPS.eyes)]),
  mouth: figure => compact([findMouthCentre(figure)]),
  breath: figure => compact([findMouthCentre(figure)]),
  hand: figure => [findWorkingHand(figure)],
  eachHand: findBothHands,
  spout: figure => [
    findRaisedHand(figure) ?? findMouthCentre(figure) ?? findEdge(figure, TOP_FRONT),
  ],
  tummy: figure => findSpotsOnBody(figure).slice(0, 1),
  allOver: findSpotsOnBody,
  rump: findRump,
  ground: figure => [{ x: getCentre(measureFeet(figure)).x, y: measureDown(figure, 1) }],
  frontFoot: findFrontFoot,
} satisfies Record<string, (figure: Subject) => Point[]>;

export type Landmark = keyof typeof LANDMARKS;

function measureDown(figure: Subject, share: number) {
  const { y, height } = measureExtent(figure);
  return y + height * share;
}

/** Over the head, even where an ear or a raised hand is the highest point. */
function findTop(figure: Subject) {
  const [edge, { hat }] = [findEdge(figure, { x: 0, y: -1 }), figure.anchors];
  return [{ x: hat ? getMidpoint(hat).x : edge.x, y: edge.y }];
}

/** An animal works with its mouth. If it faces us, a tool there would cross its face. */
function findWorkingHand(figure: Subject) {
  const hand = findRaisedHand(figure);
  const isClearOfFace = hasHands(figure) || hasLongJaws(figure) || !figure.anchors.eyes;
  return hand && isClearOfFace ? hand : findEdge(figure, LOW_FRONT);
}

/** The left or right edge of a figure at a height. Whiskers and rays do not count. */
function findSideEdge({ shapes }: Pick<Sketch, 'shapes'>, y: number, side: Side): Point {
  const solid = sampleOutlines(shapes.filter(shape => shape.fill === 'white' || isClosed(shape)));
  return findOutermost(solid.length > 0 ? solid : sampleOutlines(shapes), y, side);
}

function findOutermost(points: Point[], y: number, side: Side) {
  return sortBy(points, [point => Math.abs(point.y - y) * COST_PER_HEIGHT - point.x * side])[0];
}

function findRump(figure: Subject) {
  const torso = removeShapes(figure, shape => isPartOf(shape, PART_GROUPS.hangingFromUpperBody));
  return [findSideEdge(torso, measureDown(figure, SHARE_DOWN.rump), 1)];
}

/** Open lines count here, since a toddler's figure has stick legs. */
function findFrontFoot(figure: Subject) {
  const ankleY = measureDown(figure, SHARE_DOWN.frontFoot);
  const { x } = findOutermost(sampleOutlines(figure.shapes), ankleY, -1);
  return [{ x, y: measureDown(figure, 1) }];
}

/** The one nearest the middle of the body comes first. */
function findSpotsOnBody(figure: Subject): Point[] {
  const { x, y, width, height } = measureExtent(figure);
  const isOnFigure = createFilledRegion(figure.shapes);
  const face = sampleOutlines(findPartShapes(figure, PART_GROUPS.features));
  const isFree = (spot: Point) =>
    [-SPOTS.fromEdge, SPOTS.fromEdge].every(
      reach =>
        isOnFigure({ ...spot, x: spot.x + reach }) && isOnFigure({ ...spot, y: spot.y + reach }),
    ) && face.every(point => distance(point, spot) > SPOTS.fromFace);

  const grid = range(0, width, SPOTS.grid).flatMap(across =>
    range(0, height, SPOTS.grid).map(down => ({ x: x + across, y: y + down })),
  );
  const middle = { x: x + width / 2, y: y + height * SHARE_DOWN.front };
  const spots: Point[] = [];
  for (const spot of sortBy(grid, [point => distance(point, middle)])) {
    const isApart = spots.every(other => distance(other, spot) > SPOTS.apart);
    if (spots.length < SPOTS.most && isApart && isFree(spot)) spots.push(spot);
  }
  return spots;
}
