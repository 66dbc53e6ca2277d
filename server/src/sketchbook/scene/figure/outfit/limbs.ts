import { maxBy } from 'es-toolkit';
import { clamp, getCentre, measureBounds, type Point } from '../../../../../../common/geometry';
import { measureExtent, moveSketch, type Anchor, type Shape } from '../../../format/sketch';
import type { Accessory } from '../../../library/props';
import type { Subject } from '../../../library/subjects';
import { measureArea } from '../../../strokes/regions';
import {
  createFilledRegion,
  getBottom,
  getMidpoint,
  getRight,
  sampleOutlines,
  samplePoints,
} from '../../geometry/measure';
import { isCastShadow, shiftShapes } from '../../geometry/transform';
import { findPartShapes, hasPart, PART_GROUPS } from '../../parts';
import { findFace, getFaceCentre } from '../face/findFace';
import { spanAcross } from './body';
import { addLayer } from './layers';

/** Shoulders are this far under the eyes. */
const SHOULDER_DROP = 70;
/** Legs go under the middle of the lowest part of a thing, which is this share of its height. */
const BASE_SHARE = 0.3;
/** Each leg is this share of that part's width from its middle, within these limits. */
const HIP_OFFSET = { share: 0.2, least: 35, most: 110 };
/** An outline passes over a leg if one of its sample points is this near. */
const LEG_REACH = 8;
/** In square units. Nothing stands on a crumb, a bubble or a sparkle. */
const CRUMB_AREA = 9000;
/** A thing may hang this far below its hips before its legs grow longer. */
const LEG_OVERLAP = 40;
/** Only this much of a leg, from the hip down, is stretched. */
const THIGH_LENGTH = 100;

/** Puts the file's arm on each side of a thing, or of a creature with no limbs. */
export function addArms(subject: Subject, arm: Accessory): Subject | undefined {
  const face = findFace(subject);
  const hasForelegs = !subject.anchors.face && hasPart(subject, PART_GROUPS.legs);
  if (!face || hasForelegs) return undefined;

  const eyes = getFaceCentre(face);
  const shoulders = spanAcross({ ...eyes, y: eyes.y + SHOULDER_DROP }, subject.shapes);
  const isOnBody = createFilledRegion(subject.shapes);
  // An arm hangs down where the body would hide a raised hand.
  const [left, right] = placePair(arm, shoulders).map((raised, side) =>
    sampleOutlines(findPartShapes(raised, ['hands'])).some(isOnBody)
      ? moveSketch(raised, ({ x, y }) => ({ x, y: 2 * shoulders[side].y - y }))
      : raised,
  );
  const palm = measureExtent({ shapes: findPartShapes(left, ['hands']) });
  const { y } = getCentre(palm);
  const hand: Anchor = [
    { x: palm.x, y },
    { x: getRight(palm), y },
  ];
  const withArms = addLayer(subject, arm, [...left.shapes, ...right.shapes]);
  return { ...withArms, anchors: { ...subject.anchors, hand } };
}

/** Stands a thing on two of the file's legs. The one with the higher hip is let down to match. */
export function addLegs(subject: Subject, leg: Accessory): Subject | undefined {
  const hips = findHips(subject);
  if (!hips) return undefined;
  const lowestHip = Math.max(hips[0].y, hips[1].y, getBottom(measureExtent(subject)) - LEG_OVERLAP);
  const legs = placePair(leg, hips).flatMap((placed, side) => {
    const top = hips[side].y;
    const letDown = ({ x, y }: Point) => ({
      x,
      y: y + (lowestHip - top) * clamp((y - top) / THIGH_LENGTH, 0, 1),
    });
    return moveSketch(placed, letDown).shapes;
  });
  return lowerShadow(addLayer(subject, leg, legs), subject);
}

/** Keeps the shadow on the ground under a figure that legs or skates have made taller. */
export function lowerShadow(figure: Subject, before: Subject): Subject {
  const y = getBottom(measureExtent(figure)) - getBottom(measureExtent(before));
  const shapes = figure.shapes.flatMap(shape =>
    isCastShadow(shape) ? shiftShapes([shape], { x: 0, y }) : shape,
  );
  return { ...figure, shapes };
}

function findHips(subject: Subject): Anchor | undefined {
  const points = subject.shapes.filter(isBulky).flatMap(samplePoints);
  const extent = measureBounds(points);
  const base = measureBounds(
    points.filter(({ y }) => y > getBottom(extent) - extent.height * BASE_SHARE),
  );
  const offset = clamp(base.width * HIP_OFFSET.share, HIP_OFFSET.least, HIP_OFFSET.most);
  const [left, right] = [getCentre(base).x - offset, getCentre(base).x + offset].map(x =>
    maxBy(
      points.filter(point => Math.abs(point.x - x) < LEG_REACH),
      point => point.y,
    ),
  );
  return left && right && [left, right];
}

const isBulky = ({ colour, points }: Shape) =>
  colour !== undefined && measureArea(points) > CRUMB_AREA;

/** The file draws the limb on the left, and the other is its mirror image. */
function placePair(limb: Accessory, joints: Anchor) {
  const from = getMidpoint(limb.grip);
  return [1, -1].map((sign, side) =>
    moveSketch(limb, ({ x, y }) => ({
      x: joints[side].x + (x - from.x) * sign,
      y: joints[side].y + y - from.y,
    })),
  );
}
