import { getCentre, type Point } from '../../../../../../common/geometry';
import { measureExtent, type Sketch } from '../../../format/sketch';
import type { Subject } from '../../../library/subjects';
import { getBottom, getMidpoint, getSide, type Side } from '../../geometry/measure';
import { isTouching, traceSilhouette } from '../../geometry/silhouette';
import { mirrorSketch, placeSketch } from '../../geometry/transform';
import { findPartShapes, hasPart, PART_GROUPS } from '../../parts';
import { aimArm, findArm, removeArm, type Arm } from '../arms';
import { addInFront } from '../pieces';
import { addUnderHand, findRaisedHand } from './holding';

/** A hand holds a creature this share of its width from its middle, and of its height down. */
const GRASP = { across: 0.18, down: 0.85 };
/** A creature's middle is this share of its width from the shoulder, so the arm misses its face. */
const SHARE_FROM_SHOULDER = 0.45;
/** A hand that is less than this share of a creature's height down would cover its face. */
const FACE_SHARE = 0.5;

/** Creatures face left, so the arm on the right goes round the back and is tried first. */
const SIDES: Side[] = [1, -1];

/** A pet or a baby is carried against the chest. Nothing if its holder has no arm to spare. */
export function cradle(holder: Subject, creature: Subject): Subject | undefined {
  const { neck, eyes } = holder.anchors;
  if (!neck || !eyes || !hasPart(holder, ['arms', 'hands'])) return undefined;
  const chinY = getMidpoint(neck).y;
  if (chinY + measureExtent(creature).height > getBottom(measureExtent(holder))) return undefined;

  for (const side of SIDES) {
    const arm = findArm(holder, side);
    if (!arm) continue;
    const turned = side === 1 ? creature : mirrorSketch(creature);
    const hold = arm.shapes.length > 0 ? wrapArmRound : bringToHand;
    const holding = hold(holder, turned, { arm, side, chinY });
    if (holding) return holding;
  }
  return undefined;
}

/** Sits a creature on a hand that is held out. Nothing if it would cover its holder's face. */
export function sitOnHand(holder: Subject, creature: Subject): Subject | undefined {
  const hand = findRaisedHand(holder);
  if (!hand || !hasPart(holder, ['arms', 'hands'])) return undefined;
  const towardsHolder = getSide(hand, holder) === 1 ? -1 : 1;
  const held = placeSketch(creature, findGrasp(creature, towardsHolder), hand);
  const face = traceSilhouette(findPartShapes(holder, PART_GROUPS.features));
  if (isTouching(traceSilhouette(held.shapes), face)) return undefined;
  return addUnderHand(holder, held, hand);
}

type Hold = { arm: Arm; side: Side; chinY: number };

/** A raised arm is left alone, since its elbow would bend the wrong way. */
function wrapArmRound(holder: Subject, creature: Sketch, { arm, side, chinY }: Hold) {
  if (arm.hand.y < arm.shoulder.y) return undefined;
  const extent = measureExtent(creature);
  const top = { x: getCentre(extent).x, y: extent.y };
  const underChin = { x: arm.shoulder.x - side * extent.width * SHARE_FROM_SHOULDER, y: chinY };
  const held = placeSketch(creature, top, underChin);
  const shapes = aimArm(arm, findGrasp(held, side));
  return addInFront(addInFront(removeArm(holder, arm), held), { shapes, steps: [] });
}

/** The arm is one outline with a coat, so the creature comes to the hand, but stays under the chin. */
function bringToHand(holder: Subject, creature: Sketch, { arm, side, chinY }: Hold) {
  const { height } = measureExtent(creature);
  if (arm.hand.y < chinY + height * FACE_SHARE) return undefined;
  const y = Math.max(arm.hand.y, chinY + height * GRASP.down);
  const held = placeSketch(creature, findGrasp(creature, side), { x: arm.hand.x, y });
  return addUnderHand(holder, held, arm.hand);
}

function findGrasp(creature: Sketch, side: Side): Point {
  const { x, y, width, height } = measureExtent(creature);
  return { x: x + width / 2 + side * width * GRASP.across, y: y + height * GRASP.down };
}
