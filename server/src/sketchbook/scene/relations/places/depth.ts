import { maxBy, range } from 'es-toolkit';
import { getCentre, type Point } from '../../../../../../common/geometry';
import { measureExtent } from '../../../format/sketch';
import { removeShapes } from '../../geometry/crop';
import {
  createFilledRegion,
  getBottom,
  getBottomCentre,
  getRight,
  listShapes,
  ORIGIN,
  sampleOutlines,
  type Side,
} from '../../geometry/measure';
import { isNear, isTouching, traceSilhouette } from '../../geometry/silhouette';
import { leanSketch, mirrorSketch, placeSketch, toRadians } from '../../geometry/transform';
import { findPartShapes, hasPart, PART_GROUPS } from '../../parts';
import type { SceneFigure } from '../../sceneFigure';
import { canMirror, livesInAir } from '../../traits';
import { chooseGuestScale, joinInside } from './guests';
import { standInRow } from './stack';

/** A guest slides out from the middle of its host by these distances, until a face is clear. */
const SLIDES = range(0, 900, 20);
/** One who hides leans out by this many degrees, and tries these shares of its usual size. */
const PEEKING = { degrees: 12, sizeShares: [1, 0.82, 0.66, 0.54], leastScale: 0.42 };
/** This much shows all round the features of one who hides. */
const FACE_MARGIN = 20;
/** The share of its lines that is best hidden, and the least that still looks hidden. */
const HIDDEN_SHARE = { best: 0.45, least: 0.12 };
/** What a guest's size counts for, beside how well it is hidden. */
const WORTH_OF_SIZE = 0.45;
/** One on the ground slides out sideways. A flier may also rise, at these many degrees. */
const BEARINGS = { onGround: [0], inAir: [45, 65, 85] };
/** One point in this many is enough to tell how much is hidden. */
const SAMPLE_EVERY = 6;
/** One who hides has its feet this much higher on the page than its host's. */
const STEP_BACK = 45;
/** One in front is this share of its usual size, and this far down and at least this far aside. */
const IN_FRONT = { sizeShare: 0.85, down: 70, aside: 120 };
/** The point of a host that nobody in front may cover is this share of its height down. */
const KEPT_IN_VIEW_SHARE = 0.3;

/** The host with one guest peeking out from behind it, or one at each side. */
export function hideBehind(guests: SceneFigure[], host: SceneFigure) {
  if (guests.length > 2) return undefined;
  const hidden = guests.flatMap((guest, index) => peekOut(guest, host, index === 0 ? -1 : 1) ?? []);
  if (hidden.length < guests.length) return undefined;
  return joinInside(host, hidden, listShapes([...hidden, host]));
}

function peekOut(guest: SceneFigure, host: SceneFigure, side: Side) {
  const turned = side === 1 && canMirror(guest) ? mirrorSketch(guest) : guest;
  const leans = guest.lives === 'land' && hasPart(guest, PART_GROUPS.eyes);
  const leaning = leans ? leanSketch(turned, PEEKING.degrees * side) : turned;
  const feet = getBottomCentre(measureExtent(leaning));
  const isHidden = createFilledRegion(host.shapes);
  const listHidden = (points: Point[], shift: Point) =>
    points.filter(({ x, y }) => isHidden({ x: x + shift.x, y: y + shift.y }));

  const base = getBottomCentre(measureExtent(host));
  const bearings = livesInAir(guest) ? BEARINGS.inAir : BEARINGS.onGround;
  const shifts = SLIDES.flatMap(out =>
    bearings.map(toRadians).map(radians => ({
      x: base.x + out * Math.cos(radians) * side,
      y: base.y - STEP_BACK - out * Math.sin(radians),
    })),
  );

  const choices = PEEKING.sizeShares.flatMap(sizeShare => {
    const scale = Math.max(chooseGuestScale(guest, host) * sizeShare, PEEKING.leastScale);
    const sized = placeSketch(leaning, feet, ORIGIN, scale);
    const face = listFacePoints(sized);
    const shift = shifts.find(one => listHidden(face, one).length === 0);
    if (!shift) return [];
    const points = sampleOutlines(sized.shapes).filter((_, index) => index % SAMPLE_EVERY === 0);
    const hiddenShare = listHidden(points, shift).length / points.length;
    const worth = sizeShare * WORTH_OF_SIZE - Math.abs(hiddenShare - HIDDEN_SHARE.best);
    return hiddenShare < HIDDEN_SHARE.least ? [] : { sized, shift, worth };
  });

  const best = maxBy(choices, choice => choice.worth);
  if (!best) return undefined;
  const placed = placeSketch(best.sized, ORIGIN, best.shift);
  return removeShapes(placed, shape => shape.points.every(isHidden));
}

/** What must show of one who hides: a grid over its features, or the middle of a thing. */
function listFacePoints(figure: SceneFigure): Point[] {
  const shapes = findPartShapes(figure, PART_GROUPS.features);
  if (shapes.length === 0) return [getCentre(measureExtent(figure))];
  const face = measureExtent({ shapes });
  const columns = [face.x - FACE_MARGIN, getCentre(face).x, getRight(face) + FACE_MARGIN];
  const rows = [face.y - FACE_MARGIN, getCentre(face).y, getBottom(face) + FACE_MARGIN];
  return rows.flatMap(y => columns.map(x => ({ x, y })));
}

/** The guests over the foot of their host, as near its middle as leaves it easy to recognise. */
export function standInFront(guests: SceneFigure[], host: SceneFigure) {
  const row = standInRow(guests, host, IN_FRONT.sizeShare);
  const silhouette = traceSilhouette(listShapes(row));
  const face = traceSilhouette(findPartShapes(host, PART_GROUPS.features));
  const extent = measureExtent(host);
  const kept = { x: getCentre(extent).x, y: extent.y + extent.height * KEPT_IN_VIEW_SHARE };
  const isInTheWay = (shift: Point) =>
    isTouching(silhouette, face, shift) ||
    isNear({ x: kept.x - shift.x, y: kept.y - shift.y }, silhouette);

  const y = getBottom(extent) + IN_FRONT.down;
  const shifts = SLIDES.map(out => ({ x: kept.x + IN_FRONT.aside + out, y }));
  const shift = shifts.find(one => !isInTheWay(one));
  return shift && row.map(guest => placeSketch(guest, ORIGIN, shift));
}
