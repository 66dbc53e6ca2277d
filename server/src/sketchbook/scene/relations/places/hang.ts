import { maxBy } from 'es-toolkit';
import { getCentre } from '../../../../../../common/geometry';
import type { Level } from '../../../../../../common/levels';
import { measureExtent } from '../../../format/sketch';
import { findArm, findPointInReach, swingArm } from '../../figure/arms';
import {
  createFilledRegion,
  findEdge,
  getBottom,
  getMidpoint,
  isSolid,
  sampleOutlines,
} from '../../geometry/measure';
import { placeSketch, rotateSketch, scaleSketch, toRadians } from '../../geometry/transform';
import { getFigureNumber, numberFigure } from '../../parts';
import type { SceneFigure } from '../../sceneFigure';
import { livesInAir } from '../../traits';
import { stretchLine } from '../stretchLine';
import { chooseGuestScale } from './guests';

const ROPE_LENGTH = 170;
const SHORTEST_ROPE = 25;
/** Under a host that stands, a guest is no larger than this scale, with its feet this far up. */
const OVER_GROUND = { largestScale: 0.42, clearance: 120 };
/** In degrees: how high the hand reaches, and how far the body swings out under it. */
const BY_ONE_HAND = { reach: 38, swing: 32 };
/** The rope is tied to a line that passes within this distance of being straight above it. */
const KNOT_REACH = 20;

/** One guest on a rope, under a host that flies or has room beneath it. */
export function hangByRope(guests: SceneFigure[], host: SceneFigure, level: Level) {
  const isInAir = livesInAir(host);
  const underside = findUnderside(host, isInAir);
  if (!underside || guests.length > 1) return undefined;

  const largestScale = isInAir ? Infinity : OVER_GROUND.largestScale;
  const scale = Math.min(chooseGuestScale(guests[0], host), largestScale);
  const { figure, grip } = poseHanging(scaleSketch(guests[0], scale));
  const lowestFeet = isInAir ? Infinity : getBottom(measureExtent(host)) - OVER_GROUND.clearance;
  const drop = getBottom(measureExtent(figure)) - grip.y;
  const end = { x: underside.x, y: Math.min(underside.y + ROPE_LENGTH, lowestFeet - drop) };
  // Where there is too little room, the rope starts higher up among the leaves, or is shorter.
  const top = { ...end, y: end.y - ROPE_LENGTH };
  const knot = createFilledRegion(host.shapes)(top) ? top : underside;
  if (end.y - knot.y < SHORTEST_ROPE) return undefined;

  const rope = numberFigure(stretchLine('towRope', knot, end, level), getFigureNumber(figure));
  const { shapes, steps, ...hanging } = placeSketch(figure, grip, end);
  return [{ ...hanging, shapes: [...rope.shapes, ...shapes], steps: [...steps, ...rope.steps] }];
}

function findUnderside(host: SceneFigure, isInAir: boolean) {
  const { under, grip } = host.anchors;
  if (isInAir && grip) return getMidpoint(grip);
  const farBelow = { x: getCentre(measureExtent(host)).x, y: Infinity };
  const below = isInAir ? farBelow : under && getMidpoint(under);
  if (!below) return undefined;
  // A gust of wind under a cloud is nothing to tie a rope to.
  const solids = host.shapes.filter(shape => isSolid(shape) || !isInAir);
  const overhead = sampleOutlines(solids).filter(
    ({ x, y }) => Math.abs(x - below.x) < KNOT_REACH && y < below.y,
  );
  return maxBy(overhead, point => point.y);
}

/** A figure hangs by one hand, or by its top if it has none. */
function poseHanging(figure: SceneFigure) {
  const arm = findArm(figure, -1);
  if (!arm) return { figure, grip: findEdge(figure, { x: 0, y: -1 }) };
  const grip = findPointInReach(arm, -1, BY_ONE_HAND.reach);
  const swing = toRadians(BY_ONE_HAND.swing);
  return { figure: rotateSketch(swingArm(figure, arm, grip), grip, swing), grip };
}
