import { maxBy } from 'es-toolkit';
import { getCentre, getDirection, interpolatePoint } from '../../../../../../common/geometry';
import type { Level } from '../../../../../../common/levels';
import { measureExtent } from '../../../format/sketch';
import { findEdge } from '../../figure/holding';
import { loadPiece, placePiece } from '../../figure/pieces';
import { getBottom, getBottomCentre, getMidpoint, measureFeet, sampleOutlines } from '../../geometry/measure';
import { getSpan, traceSilhouette } from '../../geometry/silhouette';
import { placeSketch, rotateSketch, scaleSketch, toRadians } from '../../geometry/transform';
import { findPartShapes } from '../../parts';
import type { SceneFigure } from '../../sceneFigure';
import { findArm, measureReach, swingArm } from '../arms';
import { chooseGuestScale } from './guests';

/** A climber is this share of its usual size, and holds on between these shares of the host's height. */
const CLIMBER = { sizeShare: 0.75, from: 0.3, to: 0.62 };
/** One who climbs upright leans in, and reaches up, by these many degrees. */
const UPRIGHT = { lean: 14, reach: 40 };
/** A figure this many times as wide as it is high goes on all fours. */
const LONG_BODY = 1.1;
/** Feet overlap what they stand on by this much. */
const FOOTHOLD = 22;

/** One guest half-way up the host's right-hand side, or its trunk. */
export function climbSide(guests: SceneFigure[], host: SceneFigure) {
  const edge = findSideEdge(host);
  if (!edge || guests.length > 1) return undefined;
  const climber = scaleSketch(guests[0], chooseGuestScale(guests[0], host) * CLIMBER.sizeShare);
  const extent = measureExtent(climber);
  const hold = interpolatePoint(edge.low, edge.high, 0.5);
  const arm = findArm(climber, -1);
  const slope = getDirection(edge.high, edge.low);

  if (!arm && extent.width > extent.height * LONG_BODY) {
    const feet = getBottomCentre(extent);
    return [placeSketch(rotateSketch(climber, feet, slope), feet, { ...hold, x: hold.x - FOOTHOLD })];
  }
  const up = toRadians(UPRIGHT.reach);
  const reaching = arm
    ? swingArm(climber, arm, {
        x: arm.shoulder.x - Math.cos(up) * measureReach(arm),
        y: arm.shoulder.y - Math.sin(up) * measureReach(arm),
      })
    : climber;
  const hips = { x: getCentre(extent).x - extent.width * 0.18, y: extent.y + extent.height * 0.7 };
  return [placeSketch(rotateSketch(reaching, hips, toRadians(UPRIGHT.lean) + (slope - Math.PI / 2) * 0.6), hips, hold)];
}

function findSideEdge(host: SceneFigure) {
  const trunk = findPartShapes(host, ['treeTrunk']);
  const shapes = trunk.length > 0 && measureExtent({ shapes: trunk }).height > 300 ? trunk : host.shapes.filter(shape => shape.fill === 'white');
  const [extent, silhouette] = [measureExtent({ shapes }), traceSilhouette(shapes)];
  const [low, high] = [CLIMBER.from, CLIMBER.to].map(share => {
    const y = getBottom(extent) - extent.height * share;
    const span = getSpan(silhouette, y);
    return span && { x: span.right, y };
  });
  return low && high && { low, high };
}

export function hangByRope(guests: SceneFigure[], host: SceneFigure, level: Level) {
  const isAloft = host.lives === 'air' || host.lives === 'space';
  const { under } = host.anchors;
  if (guests.length > 1 || (!isAloft && !under)) return undefined;
  const extent = measureExtent(host);
  const { x } = under ? getMidpoint(under) : getCentre(extent);
  const floor = under && !isAloft ? getMidpoint(under).y : Infinity;
  const overhead = sampleOutlines(host.shapes).filter(point => Math.abs(point.x - x) < 20 && point.y < floor);
  const knot = maxBy(overhead, point => point.y);
  if (!knot) return undefined;
  const length = isAloft ? 200 : 130;
  const room = isAloft ? Infinity : getBottom(extent) - knot.y - 90;
  const scale = Math.min(chooseGuestScale(guests[0], host), room / measureExtent(guests[0]).height);
  if (scale < 0.21) return undefined;
  const sized = scaleSketch(guests[0], scale);
  const arm = findArm(sized, -1);
  const grip = arm && arm.shapes.length > 0 ? { x: arm.shoulder.x - measureReach(arm) * 1.0, y: arm.shoulder.y - measureReach(arm) * 0.75 } : arm?.hand;
  const hanging = arm && grip ? rotateSketch(swingArm(sized, arm, grip), grip, toRadians(32)) : sized;
  const drop = grip ? length : length / 2;
  const placed = placeSketch(hanging, grip ?? findEdge(sized, { x: 0, y: -1 }), { x: knot.x, y: knot.y + drop });
  const rope = loadPiece('towRope', level);
  const shapes = placePiece(rope, { at: knot, scaleX: drop / 400, scaleY: 1, radians: Math.PI / 2 });
  return [{ ...placed, shapes: [...shapes, ...placed.shapes], steps: [...placed.steps, ...rope.steps] }];
}
