import {
  clamp,
  getCentre,
  getDirection,
  interpolatePoint,
} from '../../../../../../common/geometry';
import { measureExtent } from '../../../format/sketch';
import { findArm, findPointInReach, swingArm } from '../../figure/arms';
import { getBottom, getBottomCentre, isSolid } from '../../geometry/measure';
import { getSpan, traceSilhouette } from '../../geometry/silhouette';
import { placeSketch, rotateSketch, scaleSketch, toRadians } from '../../geometry/transform';
import { findPartCentre, findPartShapes, PART_GROUPS } from '../../parts';
import type { SceneFigure } from '../../sceneFigure';
import { chooseGuestScale } from './guests';

/** A climber is this share of its usual size, and no larger than this scale. */
const CLIMBER = { sizeShare: 0.78, largestScale: 0.55 };
/** The stretch of the host's side that is climbed, as shares of its height. */
const HEIGHT_SHARES = [0.3, 0.62];
/** The gentlest and steepest that a side counts as, in degrees. */
const SLOPE = { least: 30, most: 90 };
/** In degrees: how far an upright climber leans back from a sheer side, and how high it reaches. */
const UPRIGHT = { lean: 12, reach: 40 };
/** An upright climber leans into a slope by this share of its angle from the vertical. */
const SHARE_OF_SLOPE = 0.6;
/** The point of an upright climber that meets the side, as shares of its width and height. */
const KNEE = { across: 0.32, down: 0.7 };
/** A figure with no arms that is this many times as wide as it is high goes on all fours. */
const LONG_BODY = 1.1;
/** Feet overlap what they stand on by this much. */
const FOOTHOLD = 22;

/** One guest half-way up the host's rungs, or else its right-hand side. */
export function climbSide(guests: SceneFigure[], host: SceneFigure) {
  const side = findSlope(host);
  if (!side || guests.length > 1) return undefined;
  const scale = Math.min(
    chooseGuestScale(guests[0], host) * CLIMBER.sizeShare,
    CLIMBER.largestScale,
  );
  const climber = scaleSketch(guests[0], scale);
  const [extent, arm] = [measureExtent(climber), findArm(climber, -1)];

  const isLong = 'seat' in climber.anchors || extent.width > extent.height * LONG_BODY;
  if (isLong && !arm) {
    const feet = getBottomCentre(extent);
    const foothold = { ...side.middle, x: side.middle.x - FOOTHOLD };
    return [placeSketch(rotateSketch(climber, feet, side.slope), feet, foothold)];
  }

  const reaching = arm ? swingArm(climber, arm, findPointInReach(arm, -1, UPRIGHT.reach)) : climber;
  const rungs = findPartCentre(host, ['rungs']);
  if (rungs) return [placeSketch(reaching, getCentre(extent), rungs)];
  const knee = {
    x: extent.x + extent.width * KNEE.across,
    y: extent.y + extent.height * KNEE.down,
  };
  const lean = toRadians(UPRIGHT.lean) - (Math.PI / 2 - side.slope) * SHARE_OF_SLOPE;
  return [placeSketch(rotateSketch(reaching, knee, lean), knee, side.middle)];
}

/** The side of a trunk or a stem if the host has a tall one, and otherwise of the whole host. */
function findSlope(host: SceneFigure) {
  const trunk = findPartShapes(host, PART_GROUPS.climbed);
  const isTall = measureExtent({ shapes: trunk }).height > measureExtent(host).height / 3;
  const shapes = isTall ? trunk : host.shapes.filter(isSolid);
  const [extent, silhouette] = [measureExtent({ shapes }), traceSilhouette(shapes)];
  const [low, high] = HEIGHT_SHARES.map(share => {
    const y = getBottom(extent) - extent.height * share;
    const span = getSpan(silhouette, y);
    return span && { x: span.right, y };
  });
  if (!low || !high) return undefined;
  const slope = clamp(getDirection(high, low), toRadians(SLOPE.least), toRadians(SLOPE.most));
  return { middle: interpolatePoint(low, high, 0.5), slope };
}
