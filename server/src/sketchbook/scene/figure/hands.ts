import { compact } from 'es-toolkit';
import { type Point } from '../../../../../common/geometry';
import type { Level } from '../../../../../common/levels';
import { measureExtent, moveSketch } from '../../format/sketch';
import type { Subject } from '../../library/subjects';
import { getMidpoint, getSide, type Side } from '../geometry/measure';
import { mirrorSketch, toRadians } from '../geometry/transform';
import { findPartShapes, hasPart, PART_GROUPS } from '../parts';
import { findArm, measureReach, swingArm } from '../relations/arms';
import { canMirror } from '../traits';
import { createLevelAnchor } from './anchors';
import { findSideEdge } from './edges';
import { findRaisedHand } from './holding';
import { addBehind, loadPiece } from './pieces';

/** A raised arm points this far above level, and grows this many times longer to clear the head. */
const RAISED_ARM = { degrees: 40, growth: 1.15 };
const HAND_WIDTH = 60;

const SIDES: Side[] = [-1, 1];

/** A gorilla has arms too, but it stands on them. */
export const hasHands = (figure: Subject) =>
  hasPart(figure, ['arms', 'hands']) && findRaisedHand(figure) !== undefined;

export const findBothHands = (figure: Subject): Point[] =>
  compact(SIDES.map(side => findArm(figure, side)?.hand));

/** Gives a pizza or the sun a pair of thin arms, level with its mouth. */
export function addStickArms(thing: Subject, level: Level): Subject {
  const features = findPartShapes(thing, PART_GROUPS.features);
  if (thing.anchors.hand || features.length === 0) return thing;
  const { y, height } = measureExtent({ shapes: features });
  const [left, right] = SIDES.map(side => {
    const shoulder = findSideEdge(thing, y + height, side);
    return moveSketch(loadPiece('stickArm', level), point => ({
      x: shoulder.x - point.x * side,
      y: shoulder.y + point.y,
    }));
  });
  const shapes = [...left.shapes, ...right.shapes].map(shape => ({ ...shape, subject: thing.id }));
  const anchors = { ...thing.anchors, ...left.anchors };
  return addBehind({ ...thing, anchors }, { shapes, steps: left.steps });
}

/** What a figure works at stands on its left, so one whose free hand is on the right turns round. */
export function turnHandForwards(figure: Subject): Subject {
  const { hand } = figure.anchors;
  const isOnRight = hand && getSide(getMidpoint(hand), figure) === 1;
  return isOnRight && findRaisedHand(figure) && canMirror(figure) ? mirrorSketch(figure) : figure;
}

/** Raises whichever arm is free to move, and makes its hand the one that holds things. */
export const raiseArm = (figure: Subject) => raiseArmOn(-1, figure) ?? raiseArmOn(1, figure);

/** A figure with no arms is left as it is, and the rest of its recipe shows the action. */
export function raiseArms(figure: Subject) {
  const oneRaised = raiseArmOn(1, figure) ?? figure;
  return raiseArmOn(-1, oneRaised) ?? oneRaised;
}

function raiseArmOn(side: Side, figure: Subject): Subject | undefined {
  const arm = findArm(figure, side);
  if (!arm || arm.shapes.length === 0 || !findRaisedHand(figure)) return undefined;
  const [radians, reach] = [toRadians(RAISED_ARM.degrees), measureReach(arm) * RAISED_ARM.growth];
  const hand = {
    x: arm.shoulder.x + Math.cos(radians) * reach * side,
    y: arm.shoulder.y - Math.sin(radians) * reach,
  };
  const anchors = { ...figure.anchors, hand: createLevelAnchor(hand, HAND_WIDTH) };
  return { ...swingArm(figure, arm, hand), anchors };
}
