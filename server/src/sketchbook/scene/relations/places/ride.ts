import { distance, getDirection, interpolatePoint } from '../../../../../../common/geometry';
import { measureExtent, type Anchor } from '../../../format/sketch';
import type { Subject } from '../../../library/subjects';
import { getBodyView } from '../../figure/outfit/body';
import { getBottom, getMidpoint, listShapes, measureGroup, ORIGIN } from '../../geometry/measure';
import { isTouching, traceSilhouette } from '../../geometry/silhouette';
import { mirrorSketch, placeSketch, toRadians } from '../../geometry/transform';
import { findPartShapes, PART_GROUPS } from '../../parts';
import type { SceneFigure } from '../../sceneFigure';
import { canMirror, readTraits } from '../../traits';
import { chooseGuestScale, LEAST_SCALE } from './guests';
import { fitToHandle, reachForHandle } from './handle';
import { lineUp } from './huddle';
import { poseSitting, poseStanding } from './posture';

/** Riders may be this many times as wide as the seat: only their middles rest on it. */
const MOST_OVERHANG = 2.4;
/** However narrow the seat, riders may be this wide together. */
const WIDTH_THAT_ALWAYS_FITS = 580;
/** A rider this many times its host's size, like an elephant on a ball, is meant to overhang. */
const DWARFING_RATIO = 2.5;
/** The share of the way from the seat to the host's bottom that feet may reach. */
const LEG_ROOM_SHARE = 0.9;

/** A rider on one end of a seat is this share of its usual size. */
const SHARE_AT_ENDS = 0.85;
const [LEFT_END, RIGHT_END] = [0, 1];
const STEEPEST_BACK_IN_DEGREES = 35;

// To get clear of the host's face, riders slide back along the seat, and then shrink.
const SHARES_ALONG_SEAT = [0.5, 0.65, 0.8, 0.95];
const SHRINKING = [1, 0.85, 0.7, 0.6, 0.5, 0.4];
const LEAST_SHARE_FOR_WHOLE_HEAD = 0.7;

/** A bee or an eagle has no seat, but its back can be ridden. A squirrel's is too steep. */
export function hasLevelBack(host: Subject) {
  const { back } = host.anchors;
  if (!back || getBodyView(host) !== 'side') return false;
  return Math.abs(getDirection(...back)) <= toRadians(STEEPEST_BACK_IN_DEGREES);
}

/** The riders on the host's seat, in the host's own canvas. Nothing if they do not fit. */
export function seatRiders(riders: SceneFigure[], host: SceneFigure, seat: Anchor) {
  if (readTraits(host.id).riders === 'ends') return seatAtEnds(riders, host, seat);

  const handle = host.anchors.handle && getMidpoint(host.anchors.handle);
  const fitted = riders.length === 1 && fitToHandle(riders[0], host, getMidpoint(seat), handle);
  if (fitted) return [fitted];

  const dwarfsHost = riders.length === 1 && riders[0].size >= host.size * DWARFING_RATIO;
  const widest = dwarfsHost
    ? Infinity
    : Math.max(distance(...seat) * MOST_OVERHANG, WIDTH_THAT_ALWAYS_FITS);
  const smallestScale = Math.min(...riders.map(rider => chooseGuestScale(rider, host)));
  const shares = SHRINKING.filter(share => smallestScale * share >= LEAST_SCALE);

  // Where the whole head cannot stay in view, its features will do.
  const demands = [
    { inView: ['head', 'face', ...PART_GROUPS.features], leastShare: LEAST_SHARE_FOR_WHOLE_HEAD },
    { inView: PART_GROUPS.features, leastShare: 0 },
  ];
  for (const { inView, leastShare } of demands) {
    const face = traceSilhouette(findPartShapes(host, inView));
    for (const share of shares.filter(one => one >= leastShare)) {
      const row = lineUp(riders.map(rider => poseRider(rider, host, seat, share)));
      if (measureGroup(row).width > widest) continue;
      const silhouette = traceSilhouette(listShapes(row));
      const spots = SHARES_ALONG_SEAT.map(along => interpolatePoint(...seat, along));
      const spot = spots.find(candidate => !isTouching(silhouette, face, candidate));
      if (spot) return row.map(rider => reachForHandle(placeSketch(rider, ORIGIN, spot), handle));
    }
  }
  return undefined;
}

/** One at each end of a seesaw, facing each other. */
function seatAtEnds(riders: SceneFigure[], host: SceneFigure, seat: Anchor) {
  if (riders.length > 2) return undefined;
  return riders.map((rider, index) => {
    const end = index === 0 ? RIGHT_END : LEFT_END;
    const facingIn = end === LEFT_END && canMirror(rider) ? mirrorSketch(rider) : rider;
    const fitted = fitToHandle(facingIn, host, seat[end], host.anchors.handle?.[end]);
    if (fitted) return fitted;
    const { figure, restsOn } = poseStanding(facingIn);
    return placeSketch(figure, restsOn, seat[end], chooseGuestScale(rider, host) * SHARE_AT_ENDS);
  });
}

/** The rider posed and scaled for the host, resting on the origin. */
function poseRider(rider: SceneFigure, host: SceneFigure, seat: Anchor, share: number) {
  const stands = readTraits(host.id).riders === 'stand';
  const { figure, restsOn } = stands ? poseStanding(rider) : poseSitting(rider);
  const scale = chooseGuestScale(rider, host) * share;
  const legRoom = (getBottom(measureExtent(host)) - getMidpoint(seat).y) * LEG_ROOM_SHARE;
  const highestRest = getBottom(measureExtent(figure)) - legRoom / scale;
  return placeSketch(figure, { x: restsOn.x, y: Math.max(restsOn.y, highestRest) }, ORIGIN, scale);
}
