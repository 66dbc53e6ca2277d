import { clamp, getCentre, getDirection } from '../../../../../../common/geometry';
import { measureExtent } from '../../../format/sketch';
import type { Setting } from '../../../library/props';
import { keepShapes } from '../../geometry/crop';
import { getBottom, measureGroup, ORIGIN, type Side } from '../../geometry/measure';
import {
  leanSketch,
  mirrorSketch,
  placeSketch,
  rotateSketch,
  scaleSketch,
} from '../../geometry/transform';
import { measureFootprint, packFigures } from '../../page/packing';
import { chooseScales } from '../../page/scales';
import { listAloft } from '../../page/support';
import { findPartShapes } from '../../parts';
import type { SceneFigure } from '../../sceneFigure';
import { canMirror } from '../../traits';
import type { PairLayout, Role } from '../relationTable';
import { findMiddle, findSpot, removeFloatingMarks } from '../spots';
import type { Sides } from './spacing';

/** Where several share a side, every other one stands this share of their height further back. */
const QUEUE_RISE = 0.62;
/** To bring two faces level, the host grows or shrinks by no more than this many times. */
const MOST_LEVELLING = 1.45;
/** The slope of the way between two in the air, for each whole height that one is above the other. */
const SLOPE_PER_RISE = 0.85;

type Unposed = Pick<Sides, 'guests' | 'hosts'>;
type PairRecipe = { pair: PairLayout; guest: Role; host: Role };

/** Gives each side its size, facing, lean and height. They have yet to be moved apart. */
export function poseSides(unposed: Unposed, recipe: PairRecipe, setting?: Setting): Sides {
  const aloft = listAloft([...unposed.guests, ...unposed.hosts], setting);
  const [isGuestAloft, isHostAloft] = [unposed.guests, unposed.hosts].map(figures =>
    figures.every(figure => aloft.includes(figure)),
  );
  const rise = chooseRise(recipe.pair, isGuestAloft, isHostAloft);
  const climb = isGuestAloft && recipe.guest.isAimed ? Math.atan(rise * SLOPE_PER_RISE) : 0;

  const sized = scaleSides(unposed, recipe, isHostAloft ? recipe.pair.scaleInAir : 1);
  // The first of each side is the one that holds any item, so it stands nearest the other side.
  const guests = queueUp(sized.guests.map(one => turn(one, recipe.guest, 1, climb)).reverse());
  const hosts = queueUp(sized.hosts.map(one => turn(one, recipe.host, -1, 0)));

  const [guestHeight, hostHeight] = [guests, hosts].map(side => measureGroup(side).height);
  // On the ground the taller side is the further one, so that it hides nothing.
  const isGuestFurther = !isGuestAloft && !isHostAloft && guestHeight > hostHeight;
  const up = (isGuestFurther ? -rise : rise) * chooseRiseUnit();
  function chooseRiseUnit() {
    if (isHostAloft) return guestHeight;
    return isGuestAloft ? hostHeight : Math.min(guestHeight, hostHeight);
  }
  const toMiddle = isHostAloft || isGuestAloft ? (guestHeight - hostHeight) / 2 : 0;
  const lift = Math.abs(up) > Math.abs(toMiddle) ? up : toMiddle;
  return {
    guests: guests.reverse(),
    hosts: hosts.map(host => placeSketch(host, ORIGIN, { x: 0, y: -lift })),
    isGuestInFront: guestHeight <= hostHeight,
  };
}

/** How far the hosts are above the guests, as a share of a height. */
function chooseRise({ rise, riseInAir }: PairLayout, isGuestAloft: boolean, isHostAloft: boolean) {
  if (isHostAloft) return riseInAir;
  return isGuestAloft ? -riseInAir : rise;
}

function scaleSides({ guests, hosts }: Unposed, recipe: PairRecipe, hostShare: number): Unposed {
  const scales = chooseScales([...guests, ...hosts], recipe.pair.leastScale);
  const guestScales = scales.slice(0, guests.length).map(scale => scale * recipe.guest.scale);
  const hostScales = scales.slice(guests.length).map(scale => scale * recipe.host.scale * hostShare);
  const toLevel = recipe.pair.hasLevelFaces
    ? (measureMouthHeight(guests[0]) * guestScales[0]) / (measureMouthHeight(hosts[0]) * hostScales[0])
    : 1;
  const levelled = hostScales.map(scale => scale * clamp(toLevel, 1 / MOST_LEVELLING, MOST_LEVELLING));
  const largest = Math.max(...guestScales, ...levelled);
  return {
    guests: guests.map((guest, index) => scaleSketch(guest, guestScales[index] / largest)),
    hosts: hosts.map((host, index) => scaleSketch(host, levelled[index] / largest)),
  };
}

function measureMouthHeight(figure: SceneFigure) {
  const extent = measureExtent(figure);
  return getBottom(extent) - (findSpot(figure, ['mouth', 'eye'], -1) ?? getCentre(extent)).y;
}

/** `partner` is the side on which the other of the pair is. `climb` lifts the nose, in radians. */
function turn(figure: SceneFigure, role: Role, partner: Side, climb: number) {
  const level = role.isAimed || role.action ? pointLeft(figure) : figure;
  const aimed = climb === 0 ? level : rotateSketch(level, getCentre(measureExtent(level)), climb);
  const facing = role.faces === 'towards' ? partner : -partner;
  const turned = facing === 1 && canMirror(aimed) ? mirrorSketch(aimed) : aimed;
  return leanSketch(turned, role.lean * partner);
}

/** Side views face left, but a rocket is drawn going up, away from its flames. */
function pointLeft(figure: SceneFigure) {
  const flames = findMiddle(findPartShapes(figure, ['flames']));
  if (figure.lives !== 'space' || !flames) return figure;
  const body = keepShapes(figure, removeFloatingMarks(figure).shapes);
  const middle = getCentre(measureExtent(body));
  return rotateSketch(body, middle, -getDirection(middle, flames));
}

/** Stands one side's figures from left to right, with the nearest feet at y = 0. */
function queueUp(figures: SceneFigure[]) {
  if (figures.length === 1) {
    const feet = getBottom(measureExtent(figures[0]));
    return [placeSketch(figures[0], { x: 0, y: feet }, ORIGIN)];
  }
  const footprints = figures.map((figure, index) =>
    measureFootprint(figure, index % 2 === 0 ? 'front' : 'back', false),
  );
  const shifts = packFigures(footprints, { back: QUEUE_RISE, air: 0 });
  return figures.map((figure, index) => placeSketch(figure, ORIGIN, shifts[index]));
}
