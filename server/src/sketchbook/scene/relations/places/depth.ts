import { maxBy, range } from 'es-toolkit';
import { getCentre, type Point } from '../../../../../../common/geometry';
import { measureExtent } from '../../../format/sketch';
import { keepShapes } from '../../geometry/crop';
import {
  createFilledRegion,
  getBottom,
  getBottomCentre,
  listShapes,
  ORIGIN,
  sampleOutlines,
  type Side,
} from '../../geometry/measure';
import { isTouching, traceSilhouette } from '../../geometry/silhouette';
import { leanSketch, mirrorSketch, placeSketch } from '../../geometry/transform';
import { findPartShapes, PART_GROUPS } from '../../parts';
import type { SceneFigure } from '../../sceneFigure';
import { canMirror } from '../../traits';
import { chooseGuestScale, joinInside } from './guests';
import { standInRow } from './stack';

/** A guest slides out from the middle of its host by these distances, until a face is clear. */
const SLIDES = range(0, 900, 15);
/** One who hides leans out by this many degrees, and tries these shares of its usual size. */
const PEEKING = { degrees: 12, shares: [1, 0.82, 0.66, 0.54] };
/** The share of its lines that is best hidden, and the least that still looks hidden. */
const HIDDEN_SHARE = { best: 0.45, least: 0.12 };
/** What a whole step in size is worth, beside a whole step in hidden share. */
const WORTH_OF_SIZE = 0.45;
/** In the air, a guest slides up by this share of its slide sideways. */
const SLOPE_IN_AIR = 1.1;
/** How much higher or lower on the page than its host's a guest's feet are. */
const DEPTH = { behind: 25, inFront: 70 };
/** One point in this many is enough to tell how much is hidden. */
const SAMPLE_EVERY = 6;

/** The host with one guest peeking out from behind it, or one at each side. */
export function hideBehind(guests: SceneFigure[], host: SceneFigure) {
  if (guests.length > 2) return undefined;
  const hidden = guests.flatMap((guest, index) => peekOut(guest, host, index === 0 ? -1 : 1) ?? []);
  if (hidden.length < guests.length) return undefined;
  return joinInside(host, hidden, listShapes([...hidden, host]));
}

function peekOut(guest: SceneFigure, host: SceneFigure, side: Side) {
  const turned = side === 1 && canMirror(guest) ? mirrorSketch(guest) : guest;
  const hasFace = findPartShapes(guest, PART_GROUPS.eyes).length > 0;
  const leaning = hasFace && guest.lives === 'land' ? leanSketch(turned, PEEKING.degrees * side) : turned;
  const solids = host.shapes.filter(shape => shape.fill === 'white');
  const [wall, isHidden] = [traceSilhouette(solids), createFilledRegion(solids)];
  const base = getBottomCentre(measureExtent(host));
  const slope = guest.lives === 'air' || guest.lives === 'space' ? SLOPE_IN_AIR : 0;
  const spots = SLIDES.map(out => ({ x: base.x + out * side, y: base.y - DEPTH.behind - out * slope }));

  const choices = PEEKING.shares.flatMap(share => {
    const feet = getBottomCentre(measureExtent(leaning));
    const sized = placeSketch(leaning, feet, ORIGIN, chooseGuestScale(guest, host) * share);
    const face = traceFace(sized);
    const spot = spots.find(one => !isTouching(face, wall, one));
    if (!spot) return [];
    const points = sampleOutlines(sized.shapes).filter((_, index) => index % SAMPLE_EVERY === 0);
    const hidden = points.filter(({ x, y }) => isHidden({ x: x + spot.x, y: y + spot.y }));
    const hiddenShare = hidden.length / points.length;
    const worth = share * WORTH_OF_SIZE - Math.abs(hiddenShare - HIDDEN_SHARE.best);
    return hiddenShare < HIDDEN_SHARE.least ? [] : { sized, spot, worth };
  });

  const best = maxBy(choices, choice => choice.worth);
  if (!best) return undefined;
  const placed = placeSketch(best.sized, ORIGIN, best.spot);
  return keepShapes(placed, placed.shapes.filter(shape => !shape.points.every(isHidden)));
}

/** What must show of one who hides: its features, or the middle of a thing. */
function traceFace(figure: SceneFigure) {
  const features = findPartShapes(figure, PART_GROUPS.features);
  const middle: Point = getCentre(measureExtent(figure));
  const [outline] = figure.shapes.filter(shape => shape.role === 'line' && shape.width > 0);
  return traceSilhouette(features.length > 0 ? features : [{ ...outline, points: [middle] }]);
}

/** The guests over the foot of their host, as near its middle as leaves its face in view. */
export function standInFront(guests: SceneFigure[], host: SceneFigure) {
  const row = standInRow(guests, host, 0.85);
  const extent = measureExtent(host);
  const silhouette = traceSilhouette(listShapes(row));
  const face = traceSilhouette(findPartShapes(host, PART_GROUPS.features));
  const spots = SLIDES.map(out => ({ x: getCentre(extent).x + 120 + out, y: getBottom(extent) + DEPTH.inFront }));
  const spot = spots.find(one => !isTouching(silhouette, face, one));
  return spot && row.map(guest => placeSketch(guest, ORIGIN, spot));
}
