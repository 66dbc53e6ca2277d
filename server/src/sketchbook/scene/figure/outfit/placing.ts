import {
  clamp,
  distance,
  getDirection,
  measureBounds,
  type Box,
} from '../../../../../../common/geometry';
import { moveSketch, type Anchor, type Shape } from '../../../format/sketch';
import type { Accessory } from '../../../library/props';
import { getMidpoint } from '../../geometry/measure';
import { rotateSketch } from '../../geometry/transform';

export const chooseAccessoryScale = ({ grip, shortest, longest }: Accessory, length: number) =>
  clamp(length, shortest, longest) / distance(...grip);

/** Puts the middle of an accessory's own line on the middle of the wearer's. */
export function layOnAnchor(
  accessory: Accessory,
  anchor: Anchor,
  radians = getDirection(...anchor) * accessory.shareOfTilt,
): Shape[] {
  const scale = chooseAccessoryScale(accessory, distance(...anchor));
  const [from, to] = [getMidpoint(accessory.grip), getMidpoint(anchor)];
  const moved = moveSketch(accessory, ({ x, y }) => ({
    x: to.x + (x - from.x) * scale,
    y: to.y + (y - from.y) * scale,
  }));
  return rotateSketch(moved, to, radians).shapes;
}

/** Like `layOnAnchor`, but lets out the accessory's middle until the two lines are as long. */
export function stretchAlongAnchor(accessory: Accessory, anchor: Anchor): Shape[] {
  const [length, gripLength] = [distance(...anchor), distance(...accessory.grip)];
  const lacking = length / chooseAccessoryScale(accessory, length) - gripLength;
  const middle = getMidpoint(accessory.grip).x;
  const widened = moveSketch(accessory, ({ x, y }) => ({
    x: x + lacking * clamp((x - middle) / gripLength, -0.5, 0.5),
    y,
  }));
  return layOnAnchor(widened, anchor);
}

/** The accessory's own line is the diagonal of a box, which is stretched to match `box`. */
export function stretchOverBox(accessory: Accessory, box: Box): Shape[] {
  const own = measureBounds(accessory.grip);
  return moveSketch(accessory, ({ x, y }) => ({
    x: box.x + ((x - own.x) * box.width) / own.width,
    y: box.y + ((y - own.y) * box.height) / own.height,
  })).shapes;
}
