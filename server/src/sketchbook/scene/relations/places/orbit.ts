import { getCentre, getLongerSide } from '../../../../../../common/geometry';
import type { Level } from '../../../../../../common/levels';
import { measureExtent } from '../../../format/sketch';
import { loadPiece, placePiece } from '../../figure/pieces';
import { getBottom, listShapes } from '../../geometry/measure';
import { isTouching, traceSilhouette } from '../../geometry/silhouette';
import { mirrorSketch, placeSketch, toRadians } from '../../geometry/transform';
import { listAloft } from '../../page/support';
import type { SceneFigure } from '../../sceneFigure';
import { canMirror } from '../../traits';
import { pointLeft } from '../heading';
import { chooseGuestScale } from './guests';

/** The radius of the ring of dashes in its file. */
const RING_RADIUS = 500;
/** A guest is this share of its usual size, and its middle is this share of its length off the host. */
const GUEST = { sizeShare: 0.75, largestScale: 0.5, clearShare: 0.6 };
/** Where the guests go in turn, in degrees clockwise from the right. */
const BEARINGS = { inAir: [-55, 135, -150, 35], onGround: [20, 165, 70, 115] };
/** A ring on the ground is seen from the side, so it is this share as high as it is wide. */
const FLAT_SHARE = 0.3;

/** The host with its guests on a ring of dashes: all round it in the air, or else on the ground. */
export function putInOrbit(guests: SceneFigure[], host: SceneFigure, level: Level): SceneFigure {
  const extent = measureExtent(host);
  const isOnGround = listAloft([host, ...guests]).length === 0;
  const scales = guests.map(guest => Math.min(GUEST.largestScale, chooseGuestScale(guest, host) * GUEST.sizeShare));
  const clearance = getLongerSide(measureExtent(guests[0])) * scales[0] * GUEST.clearShare;
  const radiusX = extent.width / 2 + (isOnGround ? clearance / 2 : clearance);
  const radiusY = isOnGround ? radiusX * FLAT_SHARE : extent.height / 2 + clearance;
  const centre = isOnGround ? { x: getCentre(extent).x, y: getBottom(extent) - radiusY / 3 } : getCentre(extent);

  const placed = guests.map((guest, index) => {
    const radians = toRadians(BEARINGS[isOnGround ? 'onGround' : 'inAir'][index]);
    const spot = { x: centre.x + radiusX * Math.cos(radians), y: centre.y + radiusY * Math.sin(radians) };
    const facesRight = isOnGround ? spot.x < centre.x : spot.y > centre.y;
    const turned = facesRight && canMirror(guest) ? mirrorSketch(pointLeft(guest)) : pointLeft(guest);
    const box = measureExtent(turned);
    const from = isOnGround ? { x: getCentre(box).x, y: getBottom(box) } : getCentre(box);
    return placeSketch(turned, from, spot, scales[index]);
  });

  const ring = loadPiece('orbit', level);
  const obstacles = [host, ...placed].map(figure => traceSilhouette(figure.shapes));
  const [scaleX, scaleY] = [radiusX / RING_RADIUS, radiusY / RING_RADIUS];
  const dashes = placePiece(ring, { at: centre, scaleX, scaleY, radians: 0 }).filter(
    dash => !obstacles.some(obstacle => isTouching(traceSilhouette([dash]), obstacle)),
  );
  return {
    ...host,
    shapes: [...dashes, ...listShapes([host, ...placed])],
    steps: [...placed, host, ring].flatMap(sketch => sketch.steps),
  };
}
