import { compact } from 'es-toolkit';
import { distance, interpolatePoint, type Point } from '../../../../../../common/geometry';
import type { Level } from '../../../../../../common/levels';
import { measureExtent } from '../../../format/sketch';
import type { Subject } from '../../../library/subjects';
import { getMidpoint, getSide, sampleOutlines, type Side } from '../../geometry/measure';
import { mirrorSketch, toRadians } from '../../geometry/transform';
import { findPartCentre, findPartShapes, hasPart, PART_GROUPS } from '../../parts';
import { canMirror } from '../../traits';
import { findArm, measureReach, swingArm, type Arm } from '../arms';
import { findFace, findMouthCentre } from '../face/findFace';
import { findRaisedHand } from '../item/holding';
import { dressFigure } from '../outfit/accessories';
import { createLevelAnchor } from '../outfit/anchors';
import { claimShapes } from '../pieces';

/** A raised arm takes the first of these angles above level that keeps its hand off the head. */
const RAISED_ARM = { degrees: [55, 42, 30, 18], growth: 1.1 };
/** A hand over the head is this far out from its shoulder, and its arm grows at most this many times. */
const OVER_HEAD = { outwards: 190, mostGrowth: 1.9 };
/** A waving hand is no further than this below the eyes. */
const LOWEST_WAVE = 300;
/** A `hand` anchor this near the mouth is the mouth. */
const MOUTH_REACH = 100;
const HAND_WIDTH = 60;

const SIDES: Side[] = [-1, 1];

/** Flippers and claws count. A mouth, a trunk and a paw that is stood on do not. */
export function hasHands(figure: Subject) {
  const [hand, mouth] = [findRaisedHand(figure), findMouthCentre(figure)];
  if (!hand || hasPart(figure, ['trunk'])) return false;
  const isOffMouth = mouth === undefined || distance(hand, mouth) > MOUTH_REACH;
  return hasPart(figure, ['arms', 'hands']) || (isOffMouth && 'eyes' in figure.anchors);
}

/** A crocodile shows both its eyes, but its jaws reach out ahead of them and can hold a tool. */
export function hasLongJaws({ anchors: { eyes, jaws } }: Subject) {
  if (!eyes || !jaws) return false;
  return eyes.every(eye => getMidpoint(jaws).x < eye.x);
}

export const findBothHands = (figure: Subject): Point[] =>
  compact(SIDES.map(side => findArm(figure, side)?.hand));

/** Gives arms to a thing with a face, or to the sun. */
export function addStickArms(thing: Subject, level: Level): Subject {
  if (thing.anchors.hand || !hasPart(thing, PART_GROUPS.eyes)) return thing;
  return claimShapes(dressFigure(thing, ['arms'], level).figure);
}

/** What a figure works at stands on its left, so one whose free hand is on the right turns round. */
export function turnHandForwards(figure: Subject): Subject {
  const { hand } = figure.anchors;
  const isOnRight = hand && getSide(getMidpoint(hand), figure) === 1;
  return isOnRight && hasHands(figure) && canMirror(figure) ? mirrorSketch(figure) : figure;
}

// An arm that cannot move stays as it is, and the rest of the recipe shows the action.
export const raiseArm = (figure: Subject) => moveArm(figure, -1, aimUpwards) ?? figure;
export const raiseArms = (figure: Subject) => moveBothArms(figure, aimUpwards);

/** Turned over, this is a handstand, which takes hands. */
export const reachOverHead = (figure: Subject) =>
  hasHands(figure) ? moveBothArms(figure, aimOverHead) : undefined;

/** Nothing but a hand in the air shows waving. */
export function waveArm(figure: Subject) {
  const waving = raiseArm(figure);
  const hand = hasHands(waving) ? findRaisedHand(waving) : undefined;
  const eyes = findPartCentre(waving, PART_GROUPS.eyes);
  return hand && eyes && hand.y < eyes.y + LOWEST_WAVE ? waving : undefined;
}

type Aim = (figure: Subject, arm: Arm, side: Side) => Point;

/** Where the front arm is part of a coat, the other one rests on a hip and would look broken. */
function moveBothArms(figure: Subject, aim: Aim) {
  const frontMoved = moveArm(figure, -1, aim);
  if (!frontMoved) return figure;
  return { ...(moveArm(frontMoved, 1, aim) ?? frontMoved), anchors: frontMoved.anchors };
}

/** The hand that has moved becomes the one that holds things. */
function moveArm(figure: Subject, side: Side, aim: Aim): Subject | undefined {
  // In a side view, the arm on the right would point backwards.
  const canMove = hasHands(figure) && (side === -1 || findFace(figure)?.view === 'front');
  const arm = canMove ? findArm(figure, side) : undefined;
  // A paw may be a foot.
  if (!arm || arm.shapes.length === 0 || arm.shapes.some(shape => shape.part === 'paws'))
    return undefined;
  const hand = aim(figure, arm, side);
  const anchors = { ...figure.anchors, hand: createLevelAnchor(hand, HAND_WIDTH) };
  return { ...swingArm(figure, arm, hand), anchors };
}

function aimUpwards(figure: Subject, arm: Arm, side: Side) {
  if (arm.hand.y < arm.shoulder.y) return arm.hand;
  const reach = measureReach(arm) * RAISED_ARM.growth;
  const targets = RAISED_ARM.degrees.map(toRadians).map(radians => ({
    x: arm.shoulder.x + Math.cos(radians) * reach * side,
    y: arm.shoulder.y - Math.sin(radians) * reach,
  }));
  const head = sampleOutlines(findPartShapes(figure, PART_GROUPS.head));
  const isClear = (target: Point) => head.every(point => distance(point, target) > HAND_WIDTH);
  return targets.find(isClear) ?? targets[targets.length - 1];
}

function aimOverHead(figure: Subject, arm: Arm, side: Side) {
  const target = { x: arm.shoulder.x + OVER_HEAD.outwards * side, y: measureExtent(figure).y };
  const longest = measureReach(arm) * OVER_HEAD.mostGrowth;
  return interpolatePoint(
    arm.shoulder,
    target,
    Math.min(1, longest / distance(arm.shoulder, target)),
  );
}
