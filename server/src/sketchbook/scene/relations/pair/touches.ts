import {
  distance,
  getCentre,
  interpolatePoint,
  type Point,
} from '../../../../../../common/geometry';
import type { Level } from '../../../../../../common/levels';
import { measureExtent } from '../../../format/sketch';
import { addArm } from '../../figure/addArm';
import {
  aimArm,
  findArm,
  findPointInReach,
  measureReach,
  removeArm,
  swingArm,
  type Arm,
} from '../../figure/arms';
import { getBottom, getMidpoint, type Side } from '../../geometry/measure';
import { isTouching, traceSilhouette } from '../../geometry/silhouette';
import { findPartShapes, hasPart, PART_GROUPS } from '../../parts';
import type { SceneFigure } from '../../sceneFigure';
import { removeFloatingMarks } from '../spots';
import { bringTogether, measureHostShift, shiftHosts, type Pair } from './spacing';

/** An arm still looks like its owner's at this many times its length. */
const MOST_STRETCH = { inHug: 1.35, handInHand: 2 };
/** Two hands that cannot move look joined when their middles are no further apart than this. */
const HAND_WIDTH = 70;
/** Joined arms slope, so they span this share of their length. */
const SPAN_SHARE = 0.85;
/** Joined hands are this share of an arm's length below the shoulders. */
const SAG_SHARE = { handInHand: 0.45, highFive: -0.9 };
/** An arm goes round a figure this share of the way from its neck to its feet. */
const CHEST_SHARE = 0.32;
/** On a figure with no neck, it goes this share of the height down, which is under the face. */
const WAIST_SHARE = 0.75;

type Touch = (pair: Pair, gap: number, level: Level) => Pair | undefined;

/** Each brings a pair together, and moves the arms of the nearest guest and host. */
export const TOUCHES = {
  embrace,
  joinHands: (pair, gap) => joinHands(pair, gap, SAG_SHARE.handInHand),
  clapHands: (pair, gap) => joinHands(pair, gap, SAG_SHARE.highFive),
  push,
} satisfies Record<string, Touch>;

const replaceNearest = (pair: Pair, guest: SceneFigure, host: SceneFigure): Pair => ({
  ...pair,
  guests: pair.guests.with(0, guest),
  hosts: pair.hosts.with(0, host),
});

/** The pair without the arms that are about to move, which must not keep them apart. */
function removeNearArms(pair: Pair) {
  const [[guest], [host]] = [pair.guests, pair.hosts];
  return replaceNearest(
    pair,
    removeArm(guest, findArm(guest, 1)),
    removeArm(host, findArm(host, -1)),
  );
}

function embrace(apart: Pair, gap: number, level: Level): Pair | undefined {
  if (apart.guests.length + apart.hosts.length > 2) return undefined;
  const pair = shiftHosts(apart, measureHostShift(removeNearArms(apart), gap));
  const { isGuestInFront } = pair;
  const [[guest], [host]] = [pair.guests, pair.hosts];
  const [nearer, further] = isGuestInFront ? [guest, host] : [host, guest];

  const front = reachAcross(nearer, further, isGuestInFront ? 1 : -1);
  const { back, armsInFront } = reachRound(further, nearer, isGuestInFront ? -1 : 1, level);
  const [left, right] = isGuestInFront ? [front, back] : [back, front];
  return { ...replaceNearest(pair, left, right), armsInFront };
}

function reachAcross(nearer: SceneFigure, other: SceneFigure, side: Side) {
  const arm = findArm(nearer, side);
  return arm ? swingArm(nearer, arm, limitReach(arm, findChest(other))) : nearer;
}

/** The further one's arm comes round in front of the other, unless it would cover a face. */
function reachRound(further: SceneFigure, other: SceneFigure, side: Side, level: Level) {
  // The other hides an animal's near leg, so that leg can be drawn again as an arm.
  const own = findArm(further, side);
  const liftsLeg = !own && hasPart(further, ['paws']);
  const { figure, arm } = liftsLeg ? addArm(further, side, level) : { figure: further, arm: own };
  if (!arm) return { back: further };
  const armsInFront = aimArm(arm, limitReach(arm, findChest(other)));
  const face = traceSilhouette(findPartShapes(other, PART_GROUPS.features));
  if (isTouching(traceSilhouette(armsInFront), face)) return { back: further };
  return { back: removeArm(figure, arm), armsInFront };
}

function findChest(figure: SceneFigure): Point {
  const extent = measureExtent(removeFloatingMarks(figure));
  const { neck } = figure.anchors;
  if (!neck) return { x: getCentre(extent).x, y: extent.y + extent.height * WAIST_SHARE };
  const { x, y } = getMidpoint(neck);
  return { x, y: y + (getBottom(extent) - y) * CHEST_SHARE };
}

function limitReach(arm: Arm, target: Point) {
  const share = (measureReach(arm) * MOST_STRETCH.inHug) / distance(arm.shoulder, target);
  return interpolatePoint(arm.shoulder, target, Math.min(1, share));
}

function joinHands(apart: Pair, gap: number, sagShare: number): Pair | undefined {
  if (apart.guests.length + apart.hosts.length > 2) return undefined;
  const [[guest], [host]] = [apart.guests, apart.hosts];
  const [left, right] = [findArm(guest, 1), findArm(host, -1)];
  if (!left || !right) return undefined;

  const [leftReach, rightReach] = [measureReach(left), measureReach(right)];
  const mustRaiseArms = sagShare < 0;
  if (mustRaiseArms && Math.min(leftReach, rightReach) === 0) return undefined;
  const reach = leftReach + rightReach;
  const shift = Math.max(
    left.shoulder.x + reach * SPAN_SHARE - right.shoulder.x,
    measureHostShift(removeNearArms(apart), gap),
  );
  const farShoulder = { ...right.shoulder, x: right.shoulder.x + shift };
  const longest = reach * MOST_STRETCH.handInHand + HAND_WIDTH;
  if (distance(left.shoulder, farShoulder) > longest) return undefined;

  const { x, y } = interpolatePoint(left.shoulder, farShoulder, reach > 0 ? leftReach / reach : 0);
  const hands = { x, y: y + Math.min(leftReach, rightReach) * sagShare };
  const joined = replaceNearest(
    apart,
    swingArm(guest, left, hands),
    swingArm(host, right, { ...hands, x: hands.x - shift }),
  );
  return shiftHosts(joined, shift);
}

/** The guest holds its arm straight out. One with no arm pushes with its nose. */
function push(pair: Pair, gap: number): Pair {
  const [guest] = pair.guests;
  const arm = findArm(guest, 1);
  const pusher = arm ? swingArm(guest, arm, findPointInReach(arm, 1, 0)) : guest;
  return bringTogether(replaceNearest(pair, pusher, pair.hosts[0]), gap);
}
