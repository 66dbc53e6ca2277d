import { distance, getDirection, type Point } from '../../../../../../common/geometry';
import { findArm, measureReach, swingArm } from '../../figure/arms';
import { getMidpoint } from '../../geometry/measure';
import { placeSketch, rotateSketch } from '../../geometry/transform';
import type { SceneFigure } from '../../sceneFigure';

/** An arm that reaches for a handle may become this many times as long. */
const ARM_GROWTH = { least: 0.75, most: 1.5 };

/**
 * Sizes and tilts a rider's pose so that it rests on the seat with its hands on the handle.
 * A little girl gets a little bicycle, but a giant, or a tiny bicycle, is meant not to fit.
 */
export function fitToHandle(rider: SceneFigure, host: SceneFigure, seat: Point, handle?: Point) {
  const { rest, hand } = rider.anchors;
  const isMisfit = rider.sizeFactor > 1 || host.sizeFactor !== 1;
  if (!handle || !rest || !hand || isMisfit) return undefined;
  const [from, to] = [rest, hand].map(getMidpoint);
  const scale = distance(seat, handle) / distance(from, to);
  const tilt = getDirection(seat, handle) - getDirection(from, to);
  return rotateSketch(placeSketch(rider, from, seat, scale), seat, tilt);
}

/** A rider in its usual drawing turns its front arm to the handle, if that is in reach. */
export function reachForHandle(rider: SceneFigure, handle?: Point) {
  const arm = handle && rider.isIdle && !rider.anchors.rest && findArm(rider, -1);
  if (!arm) return rider;
  const growth = distance(arm.shoulder, handle) / measureReach(arm);
  const isInReach = growth >= ARM_GROWTH.least && growth <= ARM_GROWTH.most;
  return isInReach ? swingArm(rider, arm, handle) : rider;
}
