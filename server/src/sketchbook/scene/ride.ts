import { interpolatePoint, measureBounds, clamp, distance } from '../../../../common/geometry';
import { measureExtent, type Anchor } from '../format/sketch';
import type { Subject } from '../library/subjects';
import { getBottom, getMidpoint, ORIGIN } from './measure';
import { findPartShapes, hasPart, isPartOf, PART_GROUPS } from './parts';
import { poseSitting, poseStanding } from './posture';
import { isTouching, traceSilhouette } from './silhouette';
import { readTraits } from './traits';
import { placeSketch } from './transform';

const SCALE = { inHollow: 0.36, small: 0.45, ofEqualSize: 0.88, most: 1.1 };
const LEAST_SCALE = { alone: 0.35, together: 0.2 };
/** Riders may be this many times as wide as the seat: only their middles rest on it. */
const OVERHANG = { alone: 2.4, together: 2.3, inHollow: 1.6 };
const ELBOW_ROOM = 1.08;
/** The share of the way from the seat to the carrier's bottom that feet may reach. */
const LEG_ROOM = { outside: 0.9, inHollow: 0.35 };

// To get clear of the carrier's face, a rider slides back along the seat, and then shrinks.
const PLACES_ALONG_SEAT = [0.5, 0.65, 0.8, 0.95];
const SHRINKING = [1, 0.85, 0.7, 0.6, 0.5];

/** A bicycle has a basket too, but its rider belongs on the saddle. */
const isHollow = (carrier: Subject) =>
  hasPart(carrier, PART_GROUPS.hollow) && !hasPart(carrier, ['seat']);

/** `count` riders on the carrier's seat, in the carrier's own canvas. None if they do not fit. */
export function seatRiders(rider: Subject, count: number, carrier: Subject): Subject[] {
  const { seat } = carrier.anchors;
  if (!seat) return [];
  const sizes = listRiderSizes(rider, count, carrier, seat);

  // Where the whole head cannot stay in view, its features will do.
  for (const inView of [['head', 'face', ...PART_GROUPS.features], PART_GROUPS.features]) {
    const face = traceSilhouette(findPartShapes(carrier, inView));
    for (const { figure, silhouette } of sizes) {
      const width = measureExtent(figure).width * ELBOW_ROOM;
      const spots = PLACES_ALONG_SEAT.map(along => spaceAlongSeat(seat, along, count, width)).find(
        row => row.every(spot => !isTouching(silhouette, face, spot)),
      );
      if (spots) return spots.map(spot => placeSketch(figure, ORIGIN, spot));
    }
  }
  return [];
}

/** `count` spots on a seat, `width` apart, around the point that is `along` of the way along it. */
function spaceAlongSeat(seat: Anchor, along: number, count: number, width: number) {
  const spacing = width / (seat[1].x - seat[0].x);
  return Array.from({ length: count }, (_, index) =>
    interpolatePoint(...seat, along + (index - (count - 1) / 2) * spacing),
  );
}

/** The posed rider at each size worth trying, largest first, resting on the origin. */
function listRiderSizes(rider: Subject, count: number, carrier: Subject, seat: Anchor) {
  const { figure, restsOn } =
    readTraits(carrier.id).riders === 'stand' ? poseStanding(rider) : poseSitting(rider);
  const soles = getBottom(measureExtent(figure));
  const depth = getBottom(measureExtent(carrier)) - getMidpoint(seat).y;
  const legRoom = depth * (isHollow(carrier) ? LEG_ROOM.inHollow : LEG_ROOM.outside);
  const fullScale = chooseRiderScale(rider, count, carrier, seat);

  return SHRINKING.map(share => fullScale * share)
    .filter(scale => scale >= (count === 1 ? LEAST_SCALE.alone : LEAST_SCALE.together))
    .map(scale => {
      const from = { x: restsOn.x, y: Math.max(restsOn.y, soles - legRoom / scale) };
      const sized = placeSketch(figure, from, ORIGIN, scale);
      return { figure: sized, silhouette: traceSilhouette(sized.shapes) };
    });
}

function chooseRiderScale(rider: Subject, count: number, carrier: Subject, seat: Anchor) {
  const bySize = clamp((SCALE.ofEqualSize * rider.size) / carrier.size, SCALE.small, SCALE.most);
  const toFillSeat = distance(...seat) / (measureExtent(rider).width * count);
  if (isHollow(carrier)) {
    return clamp(toFillSeat * OVERHANG.inHollow, count === 1 ? SCALE.inHollow : 0, bySize);
  }
  if (count === 1) return clamp(toFillSeat * OVERHANG.alone, SCALE.small, bySize);
  return Math.min(toFillSeat * OVERHANG.together, bySize);
}

/** The carrier and its seated riders as one figure, with the riders taught first. */
export function joinRiders(carrier: Subject, riders: Subject[]): Subject {
  const aboard = riders.flatMap(rider => rider.shapes).filter(shape => shape.shade !== 'cast');
  const hollow = carrier.shapes.findIndex(shape => isPartOf(shape, PART_GROUPS.hollow));
  const brim = measureExtent({ shapes: findPartShapes(carrier, PART_GROUPS.hollow) }).y;
  const nearSide = isHollow(carrier)
    ? carrier.shapes.slice(hollow).filter(({ points }) => measureBounds(points).y >= brim)
    : [];
  const farSide = carrier.shapes.filter(shape => !nearSide.includes(shape));
  return {
    ...carrier,
    shapes: [...farSide, ...aboard, ...nearSide],
    steps: [...riders[0].steps, ...carrier.steps],
  };
}
