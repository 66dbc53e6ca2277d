import { distance, getCentre, interpolatePoint, type Point } from '../../../../../../common/geometry';
import type { Level } from '../../../../../../common/levels';
import { measureExtent } from '../../../format/sketch';
import { getBottom, getMidpoint, type Side } from '../../geometry/measure';
import { hasPart, PART_GROUPS } from '../../parts';
import type { SceneFigure } from '../../sceneFigure';
import { aimArm, findArm, measureReach, removeArm, swingArm, type Arm } from '../arms';
import { removeFloatingMarks } from '../spots';
import { addArm } from './addArm';
import { bringTogether, measureSpacing, shiftHosts, type Sides } from './spacing';

/** An arm still looks like its owner's at this many times its length. */
const MOST_STRETCH = { inHug: 1.35, handInHand: 2 };
/** Two hands that cannot move look joined when their middles are no further apart than this. */
const HAND_WIDTH = 70;
/** Joined arms slope down, so they span this share of their length, and their hands hang this far. */
const JOINED_ARMS = { spanShare: 0.85, sagShare: 0.45 };
/** An arm goes round a figure this share of the way from its neck to its feet. */
const CHEST_SHARE = 0.25;
/** On a figure with no neck, it goes this share of the height down, which is under the face. */
const WAIST_SHARE = 0.75;

type Touch = (sides: Sides, gap: number, level: Level) => Sides | undefined;

/** Each brings the two sides together, and moves the arms of the nearest two. */
export const TOUCHES = { embrace, joinHands, push } satisfies Record<string, Touch>;

const replaceNearest = (sides: Sides, guest: SceneFigure, host: SceneFigure): Sides => ({
  ...sides,
  guests: sides.guests.with(0, guest),
  hosts: sides.hosts.with(0, host),
});

/** The sides without the arms that are about to move, which must not keep them apart. */
function removeNearArms(sides: Sides) {
  const [[guest], [host]] = [sides.guests, sides.hosts];
  return replaceNearest(sides, removeArm(guest, findArm(guest, 1)), removeArm(host, findArm(host, -1)));
}

/** The figure's own arm, or a new one for a figure with no limbs at all, such as the sun. */
function provideArm(figure: SceneFigure, side: Side, level: Level) {
  const arm = findArm(figure, side);
  return arm || hasPart(figure, PART_GROUPS.limbs) ? { figure, arm } : addArm(figure, side, level);
}

function embrace(apart: Sides, gap: number, level: Level): Sides | undefined {
  if (apart.guests.length + apart.hosts.length > 2) return undefined;
  const sides = shiftHosts(apart, measureSpacing(removeNearArms(apart), gap));
  const [[guest], [host]] = [sides.guests, sides.hosts];

  function reachRound(figure: SceneFigure, other: SceneFigure, side: Side, isInFront: boolean) {
    // The one in front hides an animal's near leg, so that leg can be drawn again as an arm.
    const liftsLeg = !isInFront && !findArm(figure, side) && hasPart(figure, ['paws']);
    const armed = liftsLeg ? addArm(figure, side, level) : provideArm(figure, side, level);
    const { arm } = armed;
    const shapes = arm ? aimArm(arm, limitReach(arm, findChest(other))) : [];
    return { figure: removeArm(armed.figure, arm), shapes };
  }

  const left = reachRound(guest, host, 1, sides.isGuestInFront);
  const right = reachRound(host, guest, -1, !sides.isGuestInFront);
  const [near, far] = sides.isGuestInFront ? [left, right] : [right, left];
  // The nearer one's arm stays under its own sleeve, and the other's comes round in front.
  near.figure = { ...near.figure, shapes: [...near.shapes, ...near.figure.shapes] };
  return { ...replaceNearest(sides, left.figure, right.figure), armsInFront: far.shapes };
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

function joinHands(apart: Sides, gap: number, level: Level): Sides | undefined {
  if (apart.guests.length + apart.hosts.length > 2) return undefined;
  const { figure: guest, arm: left } = provideArm(apart.guests[0], 1, level);
  const { figure: host, arm: right } = provideArm(apart.hosts[0], -1, level);
  if (!left || !right) return undefined;

  const [leftReach, rightReach] = [measureReach(left), measureReach(right)];
  const reach = leftReach + rightReach;
  const shift = Math.max(
    left.shoulder.x + reach * JOINED_ARMS.spanShare - right.shoulder.x,
    measureSpacing(removeNearArms(apart), gap),
  );
  const farShoulder = { ...right.shoulder, x: right.shoulder.x + shift };
  const longest = reach * MOST_STRETCH.handInHand + HAND_WIDTH;
  if (distance(left.shoulder, farShoulder) > longest) return undefined;

  const { x, y } = interpolatePoint(left.shoulder, farShoulder, reach > 0 ? leftReach / reach : 0);
  const hands = { x, y: y + Math.min(leftReach, rightReach) * JOINED_ARMS.sagShare };
  const joined = replaceNearest(
    apart,
    swingArm(guest, left, hands),
    swingArm(host, right, { ...hands, x: hands.x - shift }),
  );
  return shiftHosts(joined, shift);
}

/** The guest holds its arm straight out. One with no arm pushes with its nose. */
function push(sides: Sides, gap: number): Sides {
  const [guest] = sides.guests;
  const arm = findArm(guest, 1);
  const ahead = arm && { ...arm.shoulder, x: arm.shoulder.x + measureReach(arm) };
  const pusher = ahead ? swingArm(guest, arm, ahead) : guest;
  return bringTogether(replaceNearest(sides, pusher, sides.hosts[0]), gap);
}
