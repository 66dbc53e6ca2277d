import { between, centreOf, clamp, distance, type Point } from '../../../common/geometry';
import { extentOf, type Anchor } from '../drawing/sketch';
import type { Subject } from '../sketchbook/subjects';
import { bottomOf, feetOf, hasPart, placed } from './moves';
import { silhouetteOf, touches } from './silhouette';

const STOOD_ON = ['skateboard', 'scooter', 'bridge', 'book', 'earth', 'planet'];
const FACE_PARTS = ['head', 'face', 'eye', 'eyes', 'nose', 'mouth'];

/** How much of a rider, from the neck down, hangs below the seat. */
const HANGS = { upright: 0.46, onAllFours: 0.32, sitting: 0.16 };
/** A thing overlaps what it rests on by this much, so that no gap shows on a curved seat. */
const SETTLES_BY = 30;

const SCALE = { least: 0.26, small: 0.45, ofEqualSize: 0.88, most: 1.1 };
/** Riders may be this many times as wide as the seat: only their middles rest on it. */
const OVERHANG = { alone: 2.4, together: 1.9 };
const ELBOW_ROOM = 1.08;

/** Ways to get clear of the carrier's face, best first: slide back along the seat, then shrink. */
const SHUFFLES = [1, 0.9, 0.8, 0.7, 0.6].flatMap(shrink =>
  [0.5, 0.65, 0.8].map(along => ({ shrink, along })),
);

/** `count` riders on the carrier's seat, in the carrier's own canvas. None if they do not fit. */
export function seated(rider: Subject, count: number, carrier: Subject): Subject[] {
  const { seat } = carrier.anchors;
  if (!seat) return [];
  const face = silhouetteOf(carrier.shapes.filter(({ part = '' }) => FACE_PARTS.includes(part)));
  const fullScale = scaleOf(rider, count, carrier, seat);
  const extent = extentOf(rider);

  for (const { shrink, along } of SHUFFLES) {
    const scale = fullScale * shrink;
    if (scale < SCALE.least) break;
    const spacing = (extent.width * scale * ELBOW_ROOM) / (seat[1].x - seat[0].x);
    const riders = Array.from({ length: count }, (_, index) => {
      const spot = between(...seat, along + (index - (count - 1) / 2) * spacing);
      const legRoom = (bottomOf(extentOf(carrier)) - spot.y) / scale;
      const hang = STOOD_ON.includes(carrier.id) ? SETTLES_BY : hangOf(rider);
      return placed(rider, restingPointOf(rider, Math.min(hang, legRoom)), spot, scale);
    });
    if (!riders.some(({ shapes }) => touches(silhouetteOf(shapes), face))) return riders;
  }
  return [];
}

function scaleOf(rider: Subject, count: number, carrier: Subject, seat: Anchor) {
  const bySize = clamp((SCALE.ofEqualSize * rider.size) / carrier.size, SCALE.small, SCALE.most);
  const toFillSeat = distance(...seat) / (extentOf(rider).width * count);
  const byRoom =
    count === 1
      ? Math.max(SCALE.small, toFillSeat * OVERHANG.alone)
      : toFillSeat * OVERHANG.together;
  return Math.min(bySize, byRoom);
}

/** The seat meets a rider's hips or tummy, and the legs hang down in front of the carrier. */
function hangOf(rider: Subject) {
  const { neck } = rider.anchors;
  if (!neck) return SETTLES_BY;
  return HANGS[postureOf(rider)] * (bottomOf(extentOf(rider)) - between(...neck, 0.5).y);
}

function postureOf(rider: Subject): keyof typeof HANGS {
  if (hasPart(rider, 'shoes', 'trousers', 'dress', 'coat', 'shirt')) return 'upright';
  return rider.anchors.seat ? 'onAllFours' : 'sitting';
}

function restingPointOf(rider: Subject, hang: number): Point {
  const feet = feetOf(rider);
  return { x: centreOf(feet).x, y: bottomOf(feet) - hang };
}
