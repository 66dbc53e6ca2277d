import { maxBy } from 'es-toolkit';
import { getCentre, type Point } from '../../../../../../common/geometry';
import type { Level } from '../../../../../../common/levels';
import { measureExtent, type Shape } from '../../../format/sketch';
import { isCreature } from '../../../library/subjectGroups';
import { findArm, findPointInReach, measureReach, swingArm } from '../../figure/arms';
import { removeParts } from '../../geometry/crop';
import {
  createFilledRegion,
  findEdge,
  getBottom,
  getMidpoint,
  isSolid,
  sampleOutlines,
} from '../../geometry/measure';
import { placeSketch, rotateSketch, scaleSketch, toRadians } from '../../geometry/transform';
import { findPartShapes, getFigureNumber, hasPart, numberFigure, PART_GROUPS } from '../../parts';
import type { SceneFigure } from '../../sceneFigure';
import { listPosesShown, livesInAir } from '../../traits';
import { stretchLine } from '../stretchLine';
import { chooseGuestScale } from './guests';

const ROPE_LENGTH = 170;
const SHORTEST_ROPE = 25;
/** Under a host that stands, a guest is no larger than this scale, and this far off the ground. */
const OVER_GROUND = { largestScale: 0.42, clearance: 120 };
/** In degrees: how high the hand reaches, and how far the body swings out under it. */
const BY_ONE_HAND = { reach: 38, swing: 32 };
/** As shares of a figure's height. With less, the rope would seem to end at its neck. */
const LEAST_SHARE = { arm: 0.16, ropeToHead: 0.05 };
/** The rope is tied to a line that passes within this distance of being straight above it. */
const KNOT_REACH = 20;
/** This share of the height of one who hangs by its feet overlaps the host. */
const GRIP_SHARE = 0.08;

/** One guest under a host that flies or has room beneath it. */
export function hangUnder(guests: SceneFigure[], host: SceneFigure, level: Level) {
  const underside = findUnderside(host);
  if (!underside || guests.length > 1) return undefined;
  const largestScale = livesInAir(host) ? Infinity : OVER_GROUND.largestScale;
  const guest = scaleSketch(guests[0], Math.min(chooseGuestScale(guests[0], host), largestScale));
  const hanging = listPosesShown(guest.id, guest.variant).includes('hang')
    ? hangByPose(guest, host, underside)
    : hangByRope(guest, host, underside, level);
  return hanging && [hanging];
}

/** A bat or a sloth swaps the branch in its own drawing for the host. */
function hangByPose(guest: SceneFigure, host: SceneFigure, underside: Point) {
  const bare = removeParts(guest, ['branches', 'leaves']);
  const extent = measureExtent(bare);
  const grip = { x: getCentre(extent).x, y: extent.y + extent.height * GRIP_SHARE };
  const y = Math.min(underside.y, findLowestY(host) - (getBottom(extent) - grip.y));
  return placeSketch(bare, grip, { ...underside, y });
}

const findLowestY = (host: SceneFigure) =>
  livesInAir(host) ? Infinity : getBottom(measureExtent(host)) - OVER_GROUND.clearance;

function hangByRope(guest: SceneFigure, host: SceneFigure, underside: Point, level: Level) {
  const posed = poseOnRope(guest);
  if (!posed) return undefined;
  const { figure, grip } = posed;
  const drop = getBottom(measureExtent(figure)) - grip.y;
  const end = { x: underside.x, y: Math.min(underside.y + ROPE_LENGTH, findLowestY(host) - drop) };
  // Where there is too little room, the rope starts higher up among the leaves, or is shorter.
  const top = { ...end, y: end.y - ROPE_LENGTH };
  const knot = createFilledRegion(host.shapes)(top) ? top : underside;
  if (end.y - knot.y < SHORTEST_ROPE) return undefined;

  const rope = numberFigure(stretchLine('towRope', knot, end, level), getFigureNumber(figure));
  const { shapes, steps, ...hanging } = placeSketch(figure, grip, end);
  return { ...hanging, shapes: [...rope.shapes, ...shapes], steps: [...steps, ...rope.steps] };
}

function findUnderside(host: SceneFigure) {
  const { under, grip } = host.anchors;
  if (under) return findLineAbove(getMidpoint(under), host.shapes);
  if (!livesInAir(host)) return undefined;
  if (grip) return getMidpoint(grip);
  // A gust of wind under a cloud is nothing to hang from.
  const farBelow = { x: getCentre(measureExtent(host)).x, y: Infinity };
  return findLineAbove(farBelow, host.shapes.filter(isSolid));
}

function findLineAbove(below: Point, shapes: Shape[]) {
  const overhead = sampleOutlines(shapes).filter(
    ({ x, y }) => Math.abs(x - below.x) < KNOT_REACH && y < below.y,
  );
  return maxBy(overhead, point => point.y);
}

/**
 * A thing is tied on by its top. Anyone with a face would look hanged that way, and so must hold
 * the rope in a hand that is clear of the head.
 */
function poseOnRope(figure: SceneFigure) {
  if (!isCreature(figure.id) && !hasPart(figure, PART_GROUPS.eyes))
    return { figure, grip: findEdge(figure, { x: 0, y: -1 }) };

  const arm = findArm(figure, -1);
  const { height } = measureExtent(figure);
  if (!arm || measureReach(arm) < height * LEAST_SHARE.arm) return undefined;
  const grip = findPointInReach(arm, -1, BY_ONE_HAND.reach);
  const swung = rotateSketch(swingArm(figure, arm, grip), grip, toRadians(BY_ONE_HAND.swing));
  const head = measureExtent({ shapes: findPartShapes(swung, ['head', ...PART_GROUPS.features]) });
  return head.x - grip.x >= height * LEAST_SHARE.ropeToHead ? { figure: swung, grip } : undefined;
}
