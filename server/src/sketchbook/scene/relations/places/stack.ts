import { orderBy, range } from 'es-toolkit';
import { clamp, getCentre, measureBounds, type Point } from '../../../../../../common/geometry';
import { measureExtent, type Anchor } from '../../../format/sketch';
import {
  getBottom,
  getBottomCentre,
  getRight,
  listShapes,
  measureFit,
  measureGroup,
  ORIGIN,
} from '../../geometry/measure';
import { isTouching, traceSilhouette } from '../../geometry/silhouette';
import { placeSketch } from '../../geometry/transform';
import { packInZigzag } from '../../page/packing';
import { hasPart } from '../../parts';
import type { SceneFigure } from '../../sceneFigure';
import { chooseGuestScale, LEAST_SCALE } from './guests';
import { lineUp, listHuddles } from './huddle';
import { poseStanding } from './posture';

// Each function here gives the guests in their places, in the host's own canvas.

const SCALE_ON_TOP = 0.36;
/** In open air a guest needs no place to fit, so it is drawn this many times larger. */
const OPEN_AIR_GROWTH = 1.15;
/** One figure sinks towards another in steps of this size, and at most this share of its height. */
const SINKING = { spacing: 24, mostShare: 0.3 };
const AIR_GAP = 40;
/** Several guests may be this many times as wide as their box, unless they are shut in. */
const CROWD_OVERHANG = 1.55;
const HEADROOM = { wanted: 380, longestStep: 90 };
/** Every other one of a flock flies higher by this share of its height. */
const FLOCK_RISE = 0.6;

/** Stands the guests on the floor of the box that `diagonal` crosses. Nothing if they do not fit. */
export function standInBox(guests: SceneFigure[], host: SceneFigure, diagonal: Anchor) {
  const box = measureBounds(diagonal);
  const maySpill =
    guests.length > 1 &&
    !hasPart(host, ['glass', 'bubbles']) &&
    guests.every(guest => guest.lives !== 'water');
  const room = { ...box, width: box.width * (maySpill ? CROWD_OVERHANG : 1) };
  const huddles = listHuddles(standAtOrigin(guests, host, 1)).map(figures => {
    const extent = measureGroup(figures);
    return { figures, feet: getBottomCentre(extent), share: Math.min(1, measureFit(extent, room)) };
  });
  const [{ figures, feet, share }] = orderBy(huddles, ['share'], ['desc']);
  if (guests.some(guest => chooseGuestScale(guest, host) * share < LEAST_SCALE)) return undefined;
  return figures.map(guest => placeSketch(guest, feet, getBottomCentre(box), share));
}

/** Under a low host, such as a bed, guests gain room by standing a little nearer than it does. */
export function standUnder(guests: SceneFigure[], host: SceneFigure, diagonal: Anchor) {
  const box = measureBounds(diagonal);
  const step = clamp(HEADROOM.wanted - box.height, 0, HEADROOM.longestStep);
  return standInBox(guests, host, [box, { x: getRight(box), y: getBottom(box) + step }]);
}

/** There is room for one on a head or a tip. */
export function standOnTop(guests: SceneFigure[], top: Point) {
  if (guests.length > 1) return undefined;
  const { figure, restsOn } = poseStanding(guests[0]);
  return [placeSketch(figure, restsOn, top, SCALE_ON_TOP)];
}

export function hoverAbove(guests: SceneFigure[], host: SceneFigure) {
  const row = packInZigzag(standAtOrigin(guests, host, OPEN_AIR_GROWTH), FLOCK_RISE);
  const shift = measureShiftToStack(row, [host]);
  return row.map(guest => placeSketch(guest, ORIGIN, shift));
}

export function standBelow(guests: SceneFigure[], host: SceneFigure) {
  const row = standInRow(guests, host, OPEN_AIR_GROWTH);
  const shift = measureShiftToStack([host], row);
  return row.map(guest => placeSketch(guest, shift, ORIGIN));
}

export const standInRow = (guests: SceneFigure[], host: SceneFigure, growth: number) =>
  lineUp(standAtOrigin(guests, host, growth));

const standAtOrigin = (guests: SceneFigure[], host: SceneFigure, growth: number) =>
  guests.map(guest => {
    const feet = getBottomCentre(measureExtent(guest));
    return placeSketch(guest, feet, ORIGIN, chooseGuestScale(guest, host) * growth);
  });

/** How far `upper` must move to be over the middle of `lower`, as low as it can without touching. */
function measureShiftToStack(upper: SceneFigure[], lower: SceneFigure[]) {
  const [top, base] = [measureGroup(upper), measureGroup(lower)];
  const [moving, still] = [upper, lower].map(figures => traceSilhouette(listShapes(figures)));
  const x = getCentre(base).x - getCentre(top).x;
  const highest = base.y - getBottom(top);
  const lowest = highest + Math.min(top.height, base.height) * SINKING.mostShare;
  const touching = range(0, lowest - highest, SINKING.spacing)
    .map(down => highest + down)
    .find(y => isTouching(moving, still, { x, y }));
  return { x, y: (touching ?? lowest) - AIR_GAP };
}
