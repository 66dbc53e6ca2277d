import { getCentre, getLongerSide, type Point } from '../../../../../../common/geometry';
import type { Level } from '../../../../../../common/levels';
import { measureExtent } from '../../../format/sketch';
import { loadPiece, placePiece } from '../../figure/pieces';
import { getBottom, getBottomCentre, listShapes } from '../../geometry/measure';
import { isTouching, traceSilhouette } from '../../geometry/silhouette';
import { mirrorSketch, placeSketch, scaleSketch, toRadians } from '../../geometry/transform';
import { listUnsupported } from '../../page/support';
import type { SceneFigure } from '../../sceneFigure';
import { canMirror } from '../../traits';
import { pointLeft } from '../heading';
import { chooseGuestScale } from './guests';

/** The radius of the ring of dashes in its file. */
const RING_RADIUS = 500;
/** A guest is this share of its usual size, and no larger than this scale. */
const GUEST = { sizeShare: 0.75, largestScale: 0.5 };
/** The ring passes this share of a guest's length away from the host. */
const CLEARANCE_SHARE = { inAir: 0.6, onGround: 0.3 };
/** Where the guests go in turn, in degrees clockwise from the right. */
const BEARINGS = { inAir: [-55, 135, -150, 35], onGround: [20, 165, 70, 115] };
/** A ring on the ground is seen from the side: this flat, with its middle this far behind the feet. */
const ON_GROUND = { flatShare: 0.3, stepBack: 55 };

type Ring = { centre: Point; radiusX: number; radiusY: number; isOnGround: boolean };

/** The host with its guests on a ring of dashes: all round it in the air, or else on the ground. */
export function putInOrbit(guests: SceneFigure[], host: SceneFigure, level: Level): SceneFigure {
  const sized = guests.map(guest => {
    const scale = Math.min(GUEST.largestScale, chooseGuestScale(guest, host) * GUEST.sizeShare);
    return scaleSketch(pointLeft(guest), scale);
  });
  const ring = measureRing(sized, host);
  const bearings = ring.isOnGround ? BEARINGS.onGround : BEARINGS.inAir;
  const placed = sized.map((guest, index) => placeOnRing(guest, ring, toRadians(bearings[index])));
  const dashes = drawDashes(ring, [host, ...placed], level);
  return {
    ...host,
    shapes: listShapes([dashes, host, ...placed]),
    steps: [...placed, host, dashes].flatMap(sketch => sketch.steps),
  };
}

function measureRing(guests: SceneFigure[], host: SceneFigure): Ring {
  const [extent, guestLength] = [measureExtent(host), getLongerSide(measureExtent(guests[0]))];
  if (listUnsupported([host, ...guests]).length > 0) {
    const clearance = guestLength * CLEARANCE_SHARE.inAir;
    const [radiusX, radiusY] = [extent.width / 2 + clearance, extent.height / 2 + clearance];
    return { centre: getCentre(extent), radiusX, radiusY, isOnGround: false };
  }
  const radiusX = extent.width / 2 + guestLength * CLEARANCE_SHARE.onGround;
  const centre = { x: getCentre(extent).x, y: getBottom(extent) - ON_GROUND.stepBack };
  return { centre, radiusX, radiusY: radiusX * ON_GROUND.flatShare, isOnGround: true };
}

/** Fliers all go round anticlockwise, and those on the ground face the host. */
function placeOnRing(guest: SceneFigure, ring: Ring, radians: number) {
  const [across, down] = [Math.cos(radians), Math.sin(radians)];
  const facesRight = ring.isOnGround ? across < 0 : down > 0;
  const turned = facesRight && canMirror(guest) ? mirrorSketch(guest) : guest;
  const extent = measureExtent(turned);
  return placeSketch(turned, ring.isOnGround ? getBottomCentre(extent) : getCentre(extent), {
    x: ring.centre.x + ring.radiusX * across,
    y: ring.centre.y + ring.radiusY * down,
  });
}

function drawDashes({ centre, radiusX, radiusY }: Ring, figures: SceneFigure[], level: Level) {
  const piece = loadPiece('orbit', level);
  const obstacles = figures.map(figure => traceSilhouette(figure.shapes));
  const [scaleX, scaleY] = [radiusX / RING_RADIUS, radiusY / RING_RADIUS];
  const shapes = placePiece(piece, { at: centre, scaleX, scaleY, radians: 0 }).filter(
    dash => !obstacles.some(obstacle => isTouching(traceSilhouette([dash]), obstacle)),
  );
  return { ...piece, shapes };
}
