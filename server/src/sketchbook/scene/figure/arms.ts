import { maxBy, minBy } from 'es-toolkit';
import {
  clamp,
  distance,
  getCentre,
  getDirection,
  getLongerSide,
  interpolatePoint,
  measureBounds,
  type Point,
} from '../../../../../common/geometry';
import { measureExtent, type Shape } from '../../format/sketch';
import type { Subject } from '../../library/subjects';
import {
  findShapeCentre,
  getMidpoint,
  isOutline,
  samplePoints,
  type Side,
} from '../geometry/measure';
import { toRadians } from '../geometry/transform';
import { hasPart, isPartOf, PART_GROUPS } from '../parts';

/** As shares of an arm's length: how much of it is the shoulder, and where its hand's middle is. */
const ALONG_ARM = { shoulder: 0.25, hand: 0.88 };
/** An arm stretches between its shoulder and this share of its length, so the hand keeps its size. */
const STRETCHY_SHARE = 0.75;
/** An arm that is held out is this many times as long, so that it clears a big head. */
const HELD_OUT_GROWTH = 1.2;
/** What lies within this share of a figure's height of a hand or an arm is joined to it. */
const NEAR_SHARE = 0.075;

/** An arm that cannot move has no shapes, and its shoulder is at its hand. */
export type Arm = { shapes: Shape[]; shoulder: Point; hand: Point };

export const measureReach = ({ shoulder, hand }: Arm) => distance(shoulder, hand);

/** Where the hand goes when the arm is held out to one side, this many degrees above level. */
export function findPointInReach(arm: Arm, side: Side, degrees: number): Point {
  const [reach, radians] = [measureReach(arm) * HELD_OUT_GROWTH, toRadians(degrees)];
  const { x, y } = arm.shoulder;
  return { x: x + Math.cos(radians) * reach * side, y: y - Math.sin(radians) * reach };
}

/** The arm on one side. It cannot move if it holds something, or is one outline with a coat. */
export function findArm(figure: Subject, side: Side): Arm | undefined {
  const extent = measureExtent(figure);
  const neck = figure.anchors.neck ? getMidpoint(figure.anchors.neck) : getCentre(extent);
  const near = extent.height * NEAR_SHARE;
  const own = figure.shapes.filter(shape => shape.subject === figure.id);
  const onSide = own.filter(shape => (findShapeCentre(shape).x - neck.x) * side > 0);

  const arm = findSeparateArm(onSide, neck, near);
  const hand = arm?.hand ?? findHand(figure, onSide);
  if (!hand) return undefined;
  const isHeld = (shape: Shape) =>
    (shape.subject !== figure.id || isPartOf(shape, PART_GROUPS.heldThings)) &&
    samplePoints(shape).some(point => distance(point, hand) < near);
  return arm && !figure.shapes.some(isHeld) ? arm : { shapes: [], shoulder: hand, hand };
}

function findSeparateArm(shapes: Shape[], neck: Point, near: number): Arm | undefined {
  // A paw counts only where there is no arm, since a teddy's other paws are its feet.
  const limbs =
    PART_GROUPS.arms
      .map(part => shapes.filter(shape => isPartOf(shape, [part])))
      .find(found => found.length > 0) ?? [];
  // An open line on a paw is only its toes.
  const outlines = limbs.filter(
    shape => isOutline(shape) && (shape.fill === 'white' || !isPartOf(shape, PART_GROUPS.hands)),
  );
  const points =
    maxBy(outlines.map(samplePoints), line => getLongerSide(measureBounds(line))) ?? [];
  const root = minBy(points, point => distance(point, neck));
  const tip = root && maxBy(points, point => distance(point, root));
  if (!root || !tip) return undefined;

  const isJoined = (shape: Shape) =>
    [findShapeCentre(shape), shape.points[0]].some(one =>
      points.some(point => distance(point, one) < near),
    );
  const joined = shapes
    .filter(shape => limbs.includes(shape) || isPartOf(shape, PART_GROUPS.hands))
    .filter(isJoined);
  const palm = joined.find(shape => shape.fill === 'white' && !limbs.includes(shape));
  const shoulderSize = distance(root, tip) * ALONG_ARM.shoulder;
  const isLine = joined.every(shape => shape.fill === 'none' || shape === palm);
  const top = isLine ? [root] : points.filter(point => distance(point, root) < shoulderSize);
  const shoulder = getCentre(measureBounds(top));
  const hand = palm
    ? findShapeCentre(palm)
    : interpolatePoint(shoulder, tip, isLine ? 1 : ALONG_ARM.hand);
  return { shapes: joined, shoulder, hand };
}

function findHand(figure: Subject, onSide: Shape[]) {
  const palm = onSide.find(shape => isOutline(shape) && isPartOf(shape, ['hands']));
  if (palm) return findShapeCentre(palm);
  const { hand } = figure.anchors;
  return hand && hasPart(figure, ['arms']) ? getMidpoint(hand) : undefined;
}

/** The arm's shapes, turned about the shoulder and stretched until the hand is at `target`. */
export function aimArm(arm: Arm, target: Point): Shape[] {
  const { shoulder, hand } = arm;
  const [from, to] = [getDirection(shoulder, hand), getDirection(shoulder, target)];
  const growth = distance(shoulder, target) - measureReach(arm);
  const move = (point: Point) => {
    const [radius, angle] = [distance(shoulder, point), getDirection(shoulder, point) - from];
    const [before, across] = [radius * Math.cos(angle), radius * Math.sin(angle)];
    const along = before + growth * clamp(before / (measureReach(arm) * STRETCHY_SHARE), 0, 1);
    return {
      x: shoulder.x + along * Math.cos(to) - across * Math.sin(to),
      y: shoulder.y + along * Math.sin(to) + across * Math.cos(to),
    };
  };
  return arm.shapes.map(shape => ({ ...shape, points: shape.points.map(move) }));
}

export function swingArm<S extends Subject>(figure: S, arm: Arm, target: Point): S {
  const aimed = aimArm(arm, target);
  const shapes = figure.shapes.map(shape => aimed[arm.shapes.indexOf(shape)] ?? shape);
  return { ...figure, shapes };
}

export const removeArm = <S extends Subject>(figure: S, arm?: Arm): S => ({
  ...figure,
  shapes: figure.shapes.filter(shape => !arm?.shapes.includes(shape)),
});
