import { clamp, getCentre } from '../../../../../../common/geometry';
import type { Level } from '../../../../../../common/levels';
import { measureExtent } from '../../../format/sketch';
import type { Setting } from '../../../library/props';
import { getBottom, measureGroup, ORIGIN, type Side } from '../../geometry/measure';
import {
  leanSketch,
  mirrorSketch,
  placeSketch,
  rotateSketch,
  scaleSketch,
} from '../../geometry/transform';
import { packInZigzag } from '../../page/packing';
import { chooseScales } from '../../page/scales';
import { listUnsupported } from '../../page/support';
import type { SceneFigure } from '../../sceneFigure';
import { canMirror } from '../../traits';
import { pointLeft } from '../heading';
import type { PairLayout, Behaviour } from '../relationTable';
import { findSpot } from '../spots';
import type { Pair } from './spacing';

/** Of several guests or hosts, every other one stands this share of their height further back. */
const QUEUE_RISE = { ofTwo: 0.3, ofMore: 0.62 };
/** A rise on the ground is a share of no more than this, so that nobody stands on another's head. */
const DEEPEST_GROUND = 480;
/** To bring two faces level, the host grows or shrinks by no more than this many times. */
const MOST_LEVELLING = 1.25;
/** How steeply an aimed flier climbs, for each whole height that its host is above it. */
const SLOPE_PER_RISE = 0.85;

export type PairOptions = { level: Level; setting?: Setting };
type Unposed = Pick<Pair, 'guests' | 'hosts'>;
type PairRecipe = { layout: PairLayout; guest: Behaviour; host: Behaviour };

/** Gives guests and hosts their size, facing, lean and height. They have yet to be moved apart. */
export function posePair(
  unposed: Unposed,
  recipe: PairRecipe,
  { level, setting }: PairOptions,
): Pair {
  const { layout } = recipe;
  const unsupported = listUnsupported([...unposed.guests, ...unposed.hosts], setting);
  const [isGuestInAir, isHostInAir] = [unposed.guests, unposed.hosts].map(figures =>
    figures.every(figure => unsupported.includes(figure)),
  );
  const riseInAir = isHostInAir ? layout.riseInAir : -layout.riseInAir;
  const climb = isGuestInAir && recipe.guest.isAimed ? Math.atan(riseInAir * SLOPE_PER_RISE) : 0;

  const sized = scalePair(unposed, recipe, isHostInAir ? layout.scaleInAir : 1);
  // The first guest is the one that holds any item, so it stands nearest the hosts.
  const guests = queueUp(sized.guests.map(one => turn(one, recipe.guest, 1, climb)).reverse());
  const hosts = queueUp(sized.hosts.map(one => turn(one, recipe.host, -1)));

  const [guestHeight, hostHeight] = [guests, hosts].map(figures => measureGroup(figures).height);
  // An island has no depth to stand further back in. A toddler gets depth only to avoid an overlap.
  const isFlat = setting?.footingStep !== undefined || (level === 'toddler' && layout.gap > 0);
  const lift =
    isGuestInAir || isHostInAir
      ? measureLiftInAir(riseInAir, guestHeight, hostHeight)
      : measureLiftOnGround(isFlat ? 0 : layout.rise, guestHeight, hostHeight);
  return {
    guests: guests.reverse(),
    hosts: hosts.map(host => placeSketch(host, ORIGIN, { x: 0, y: -lift })),
    isGuestInFront: guestHeight < hostHeight,
  };
}

/** How far the hosts' feet are above the guests'. With little rise, their middles are level. */
function measureLiftInAir(rise: number, guestHeight: number, hostHeight: number) {
  const toMiddle = (guestHeight - hostHeight) / 2;
  const risen = rise * (rise > 0 ? guestHeight : hostHeight);
  return Math.abs(risen) > Math.abs(toMiddle) ? risen : toMiddle;
}

/** The taller ones stand further back, so that they hide nothing. */
function measureLiftOnGround(rise: number, guestHeight: number, hostHeight: number) {
  const depth = rise * Math.min(guestHeight, hostHeight, DEEPEST_GROUND);
  return guestHeight < hostHeight ? depth : -depth;
}

function scalePair({ guests, hosts }: Unposed, recipe: PairRecipe, hostShare: number): Unposed {
  const { layout, guest, host } = recipe;
  const bySize = chooseScales([...guests, ...hosts], layout.leastScale);
  const guestScales = bySize.slice(0, guests.length).map(scale => scale * guest.scale);
  let hostScales = bySize.slice(guests.length).map(scale => scale * host.scale * hostShare);
  if (layout.facesMeet) {
    const guestMouth = measureMouthHeight(guests[0]) * guestScales[0];
    const hostMouth = measureMouthHeight(hosts[0]) * hostScales[0];
    const growth = clamp(guestMouth / hostMouth, 1 / MOST_LEVELLING, MOST_LEVELLING);
    hostScales = hostScales.map(scale => scale * growth);
  }
  const largest = Math.max(...guestScales, ...hostScales);
  return {
    guests: guests.map((figure, index) => scaleSketch(figure, guestScales[index] / largest)),
    hosts: hosts.map((figure, index) => scaleSketch(figure, hostScales[index] / largest)),
  };
}

function measureMouthHeight(figure: SceneFigure) {
  const extent = measureExtent(figure);
  return getBottom(extent) - (findSpot(figure, ['mouth', 'eye'], -1) ?? getCentre(extent)).y;
}

/** `partner` is the side on which the other of the pair is. `climb` lifts the nose, in radians. */
function turn(figure: SceneFigure, behaviour: Behaviour, partner: Side, climb = 0) {
  const pointed = behaviour.isAimed || behaviour.action ? pointLeft(figure) : figure;
  const aimed =
    climb === 0 ? pointed : rotateSketch(pointed, getCentre(measureExtent(pointed)), climb);
  const facing = behaviour.faces === 'towards' ? partner : -partner;
  const turned = facing === 1 && canMirror(aimed) ? mirrorSketch(aimed) : aimed;
  return leanSketch(turned, behaviour.lean * partner);
}

const queueUp = (figures: SceneFigure[]) =>
  packInZigzag(figures, figures.length === 2 ? QUEUE_RISE.ofTwo : QUEUE_RISE.ofMore);
