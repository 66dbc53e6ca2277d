import { sortBy } from 'es-toolkit';
import { clamp, distance } from '../../../../../../common/geometry';
import { measureExtent, moveSketch, type Anchor, type Shape } from '../../../format/sketch';
import type { Accessory } from '../../../library/props';
import type { Subject } from '../../../library/subjects';
import type { Region } from '../../../strokes/regions';
import {
  createFilledRegion,
  getBottom,
  getMidpoint,
  getSide,
  sampleOutlines,
} from '../../geometry/measure';
import { toRadians } from '../../geometry/transform';
import { addLayer } from './layers';
import { chooseAccessoryScale, layOnAnchor } from './placing';

/** How much of a string or handle, from the grip up, may be stretched. */
const STRETCHY_LENGTH = 450;
/** From upright, away from the body, most natural first. The last ones lean across the body. */
const LEANS_IN_DEGREES = [0, 12, 24, 36, 48, 60, 72, 84, -24, -48, -72];
/** Taking the next lean in that list is as bad as this many sample points on the holder. */
const COST_PER_LEAN = 2;

export function holdAccessory(holder: Subject, accessory: Accessory) {
  const { hand } = holder.anchors;
  if (!hand) return undefined;
  const shapes = leanAwayFromHolder(raiseOverhead(accessory, hand, holder), hand, holder);
  return addLayer(holder, accessory, shapes);
}

/** Lets out a string or a handle until the thing is overhead, even when a low paw holds it. */
function raiseOverhead(accessory: Accessory, hand: Anchor, holder: Subject): Accessory {
  if (accessory.overhead === undefined) return accessory;
  const gripY = getMidpoint(accessory.grip).y;
  const height = gripY - measureExtent(accessory).y;
  const wantedHeight = getMidpoint(hand).y - measureExtent(holder).y + accessory.overhead;
  const lacking = wantedHeight / chooseAccessoryScale(accessory, distance(...hand)) - height;
  const stretch = Math.max(lacking, -STRETCHY_LENGTH / 2);
  return moveSketch(accessory, ({ x, y }) => ({
    x,
    y: y - stretch * clamp((gripY - y) / STRETCHY_LENGTH, 0, 1),
  }));
}

/** Leans a held thing no further than it must to keep off its holder and the ground. */
function leanAwayFromHolder(accessory: Accessory, hand: Anchor, holder: Subject): Shape[] {
  const extent = measureExtent(holder);
  const outwards = getSide(getMidpoint(hand), holder);
  const isOnHolder = createFilledRegion(holder.shapes);
  const isInTheWay: Region = point => point.y > getBottom(extent) || isOnHolder(point);
  const leans = LEANS_IN_DEGREES.filter(degrees => Math.abs(degrees) <= accessory.mostLean);
  const choices = leans.map((degrees, rank) => {
    const shapes = layOnAnchor(accessory, hand, toRadians(outwards * degrees));
    const overlap = sampleOutlines(shapes).filter(isInTheWay).length;
    return { shapes, cost: rank * COST_PER_LEAN + overlap };
  });
  return sortBy(choices, ['cost'])[0].shapes;
}
