import {
  distance,
  getCentre,
  getDirection,
  interpolatePoint,
  type Point,
} from '../../../../../../common/geometry';
import type { Level } from '../../../../../../common/levels';
import { measureExtent, type Anchor } from '../../../format/sketch';
import { isCreature, isInGroup } from '../../../library/subjectGroups';
import type { Subject } from '../../../library/subjects';
import { findEdge, getMidpoint, getSide } from '../../geometry/measure';
import { isTouching, traceSilhouette } from '../../geometry/silhouette';
import { createRotation, placeSketch, rotateSketch, toRadians } from '../../geometry/transform';
import { findPartShapes, hasPart, PART_GROUPS } from '../../parts';
import { findArm, swingArm } from '../arms';
import type { Face } from '../face/findFace';
import { addBeside, addInFront, loadPiece, TOWARDS } from '../pieces';
import { takeBite } from './bite';
import { addUnderHand, holdOrSetDown } from './holding';
import { separateHand } from './separateHand';

/** With no hand to lift it, food comes at a mouth from ahead and below, at this many degrees. */
const APPROACH = { side: -20, front: -50 };
/** Food meets a mouth this share of the way along it. */
const ALONG_MOUTH = 0.4;
/** An open mouth seen from the front hangs about this far below the line of its corners. */
const FRONT_MOUTH_DEPTH = 22;
/** How many degrees an arm may turn to bring its hand near the mouth, best first. */
const ARM_TURNS = [-20, -35, 0, -50, 20, -70, 40, -90, 60, 80];
/** Food may shrink or grow this much to reach from a hand to the mouth. */
const SCALE_IN_HAND = { least: 0.55, most: 1.15 };
/** A hand that lifts food is at least this far below the mouth. */
const LEAST_LIFT = 50;

/** The figure with the food at its mouth, and crumbs. Nothing if it cannot eat that. */
export function eat(eater: Subject, food: Subject, face: Face, level: Level) {
  const isEdible = !isCreature(food.id) || isInGroup('edibleCreatures', food.id);
  if (!face.mouth || !isEdible) return undefined;
  const lips = findLips(face.mouth, face.view);
  const { hand } = eater.anchors;
  const usesHand = hand && face.view === 'front' && hasPart(eater, ['arms']);
  const eating = usesHand
    ? (liftToMouth(eater, food, lips) ?? holdBitten(eater, food, hand))
    : addInFront(eater, pointAtMouth(food, lips, toRadians(APPROACH[face.view])));
  const served = eating.shapes.filter(shape => food.steps.includes(shape.step));
  const middle = getCentre(measureExtent({ shapes: served }));
  const directions = [TOWARDS.aheadAndDown, TOWARDS.behindAndDown];
  return addBeside(eating, loadPiece('crumbs', level), middle, directions);
}

function findLips(mouth: Anchor, view: Face['view']): Point {
  const { x, y } = interpolatePoint(...mouth, ALONG_MOUTH);
  return { x, y: view === 'front' ? y + FRONT_MOUTH_DEPTH : y };
}

const holdBitten = (eater: Subject, food: Subject, hand: Anchor) =>
  holdOrSetDown(eater, takeBite(food, getSide(getMidpoint(hand), eater)));

/** Turns the front arm until the food reaches from its hand to the mouth. Nothing if it never does. */
function liftToMouth(eater: Subject, food: Subject, lips: Point) {
  const arm = findArm(eater, -1);
  if (!arm) return undefined;
  const eyes = traceSilhouette(findPartShapes(eater, PART_GROUPS.eyes));
  const hands = ARM_TURNS.map(turn => createRotation(arm.shoulder, toRadians(turn))(arm.hand));
  for (const hand of hands.filter(({ y }) => y >= lips.y + LEAST_LIFT)) {
    const lifted = fitBetween(food, hand, lips);
    if (lifted && !isTouching(traceSilhouette(lifted.shapes), eyes))
      return addUnderHand(separateHand(swingArm(eater, arm, hand), hand), lifted, hand);
  }
  return undefined;
}

function fitBetween(food: Subject, hand: Point, lips: Point) {
  const radians = getDirection(hand, lips);
  const pointed = pointAtMouth(food, lips, radians);
  const { grip } = pointed.anchors;
  const heldAt = grip ? getMidpoint(grip) : findEnd(pointed, radians + Math.PI);
  const scale = distance(hand, lips) / distance(heldAt, lips);
  if (scale < SCALE_IN_HAND.least || scale > SCALE_IN_HAND.most) return undefined;
  const tilt = radians - getDirection(heldAt, lips);
  return rotateSketch(placeSketch(pointed, lips, lips, scale), lips, tilt);
}

/** Food with a `grip`, such as a carrot, turns so that its other end is eaten first. */
function pointAtMouth(food: Subject, lips: Point, radians: number): Subject {
  const middle = getCentre(measureExtent(food));
  const { grip } = food.anchors;
  const turn = grip ? radians - getDirection(getMidpoint(grip), middle) : 0;
  const turned = rotateSketch(food, middle, turn);
  return placeSketch(turned, findEnd(turned, radians), lips);
}

const findEnd = (food: Subject, radians: number) =>
  findEdge(food, { x: Math.cos(radians), y: Math.sin(radians) });
