import {
  clamp,
  distance,
  getCentre,
  getDirection,
  getLongerSide,
  measureBounds,
} from '../../../../../../common/geometry';
import { flattenPath } from '../../../format/readSketch';
import { measureExtent, moveSketch, type Anchor, type Shape } from '../../../format/sketch';
import { ellipsePath } from '../../../format/svgShapes';
import type { Accessory } from '../../../library/props';
import type { Subject } from '../../../library/subjects';
import { createRegion } from '../../../strokes/regions';
import { createAreaAbove, cropSketch, removeShapes } from '../../geometry/crop';
import {
  createFilledRegion,
  findShapeCentre,
  getMidpoint,
  sampleOutlines,
} from '../../geometry/measure';
import { removeCastShadow, rotateSketch } from '../../geometry/transform';
import { findPartShapes, isPartOf, PART_GROUPS } from '../../parts';
import { addInFront } from '../pieces';
import { orientWaist } from './body';
import { layOnAnchor } from './placing';

/** The clear patch round a face has radii of these shares of its features' width and height. */
const CLEAR_PATCH = { ofWidth: 0.7, ofHeight: 0.85 };
/** A tail starts as wide as the waist, and comes to the width of its own file over this length. */
const TAPER_LENGTH = 330;

/** Puts a face on a thing. Seeds and spots in its way go, and longer lines pass behind it. */
export function addFace(thing: Subject, face: Accessory): Subject | undefined {
  if (!thing.anchors.face) return undefined;
  const features = layOnAnchor(face, thing.anchors.face);
  const box = measureExtent({ shapes: features });
  const { x, y } = getCentre(box);
  const [points] = flattenPath(
    ellipsePath(x, y, box.width * CLEAR_PATCH.ofWidth, box.height * CLEAR_PATCH.ofHeight),
  );
  const isOnFace = createRegion(points);
  const isInTheWay = (shape: Shape) =>
    getLongerSide(measureBounds(shape.points)) < box.width &&
    sampleOutlines([shape]).some(isOnFace);

  const { step } = features[0];
  const mask: Shape = { points, step, width: 0, fill: 'white', role: 'line' };
  const cleared = removeShapes(thing, isInTheWay);
  return addInFront(cleared, { shapes: [mask, ...features], steps: [step] });
}

/** Swaps all that is below a creature's waist, or behind it on four legs, for a mermaid's tail. */
export function replaceLowerBody(creature: Subject, tail: Accessory): Subject | undefined {
  if (!creature.anchors.waist) return undefined;
  const line = orientWaist(creature.anchors.waist);
  const withoutTail = removeTail(removeCastShadow(creature));
  const isSpared = (shape: Shape) =>
    isPartOf(shape, [...PART_GROUPS.hangingFromUpperBody, ...PART_GROUPS.head]);
  const upperBody = cropSketch(withoutTail, createAreaAbove(...line), isSpared);
  const swimmer: Subject = { ...upperBody, lives: 'water', settings: ['underwater'] };
  return addInFront(swimmer, fitTail(tail, line));
}

/** The creature's own tail goes, with the stripes or tuft on it. */
export function removeTail<S extends Subject>(creature: S): S {
  const isOnTail = createFilledRegion(findPartShapes(creature, ['tail']));
  const isOnBody = createFilledRegion(findPartShapes(creature, ['body', ...PART_GROUPS.head]));
  return removeShapes(creature, shape => {
    const centre = findShapeCentre(shape);
    return isPartOf(shape, ['tail']) || (isOnTail(centre) && !isOnBody(centre));
  });
}

function fitTail(tail: Accessory, waist: Anchor): Accessory {
  const [from, to] = [getMidpoint(tail.grip), getMidpoint(waist)];
  const waistScale = distance(...waist) / distance(...tail.grip);
  const hanging = moveSketch(tail, ({ x, y }) => {
    const tapered = clamp((y - from.y) / TAPER_LENGTH, 0, 1);
    const eased = (1 - Math.cos(tapered * Math.PI)) / 2;
    const scale = waistScale + (1 - waistScale) * eased;
    return { x: to.x + (x - from.x) * scale, y: to.y + y - from.y };
  });
  return rotateSketch(hanging, to, getDirection(...waist));
}
