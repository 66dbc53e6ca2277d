import type { Shape, Sketch } from '../../../format/sketch';
import type { Accessory } from '../../../library/props';
import type { Subject } from '../../../library/subjects';
import { createRegion } from '../../../strokes/regions';
import { keepShapes, removeShapes } from '../../geometry/crop';
import { createFilledRegion, findShapeCentre, sampleOutlines } from '../../geometry/measure';
import { isPartOf, PART_GROUPS } from '../../parts';

/** What lies directly over one of the wearer's shapes, such as a sleeve over an arm. */
export type Cover = { covered: Shape; shapes: Shape[] };

/** A body, a limb or a head, as opposed to the lines and patches drawn on one. */
export const isBodyShape = (shape: Shape) =>
  shape.fill === 'white' && shape.colour !== undefined && !isPartOf(shape, PART_GROUPS.markings);

export const removeReplacedParts = (wearer: Subject, { replacedParts }: Accessory) =>
  removeShapes(wearer, shape => isPartOf(shape, replacedParts));

/** Adds an accessory's placed shapes at the depth that its file asks for. */
export function addLayer(subject: Subject, accessory: Accessory, shapes: Shape[]): Subject {
  const wearer = removeReplacedParts(subject, accessory);
  if (accessory.layer === 'behind') {
    const steps = [...wearer.steps, ...accessory.steps];
    return { ...wearer, steps, shapes: [...shapes, ...wearer.shapes] };
  }
  return {
    ...wearer,
    steps: insertSteps(wearer, accessory, shapes),
    shapes: wearer.shapes.toSpliced(chooseDepth(wearer, accessory), 0, ...shapes),
  };
}

/** Each cover hides its shape and the markings on it, and stays behind whatever was in front. */
export function addCovers(subject: Subject, accessory: Accessory, covers: Cover[]): Subject {
  const shapesUnder = findShapesUnderMarkings(subject);
  const isMoved = (shape: Shape) => covers.some(one => one.covered === shapesUnder.get(shape));
  const shapes = subject.shapes.flatMap(shape => {
    if (isMoved(shape)) return [];
    const covering = covers.filter(one => one.covered === shape).flatMap(one => one.shapes);
    if (covering.length === 0) return shape;
    const isHidden = createFilledRegion(covering);
    const markings = subject.shapes.filter(
      marking => shapesUnder.get(marking) === shape && !marking.points.every(isHidden),
    );
    return [shape, ...markings, ...covering];
  });
  const added = covers.flatMap(one => one.shapes);
  return keepShapes({ ...subject, steps: insertSteps(subject, accessory, added) }, shapes);
}

function findShapesUnderMarkings({ shapes }: Sketch) {
  const bodyShapes = shapes.flatMap((shape, depth) =>
    isBodyShape(shape) ? { shape, depth, contains: createRegion(shape.points) } : [],
  );
  const shapesUnder = new Map<Shape, Shape>();
  for (const [depth, shape] of shapes.entries()) {
    if (isBodyShape(shape) || shape.role === 'construction') continue;
    const middle = findShapeCentre(shape);
    const under = bodyShapes.findLast(body => body.depth < depth && body.contains(middle));
    if (under && !isPartOf(shape, PART_GROUPS.head)) shapesUnder.set(shape, under.shape);
  }
  return shapesUnder;
}

/** A cape lies over the body but under the head, and a mask over the head but under the eyes. */
function chooseDepth({ shapes }: Sketch, { partsInFront }: Accessory) {
  const body = shapes.findLastIndex(shape => isBodyShape(shape) && isPartOf(shape, ['body']));
  const depth = shapes.findIndex((shape, index) => index > body && isPartOf(shape, partsInFront));
  return depth < 0 ? shapes.length : depth;
}

/** A hat leaves a gap in the head, so it is taught straight after the first step that it hides. */
function insertSteps({ steps, shapes }: Sketch, accessory: Accessory, worn: Shape[]) {
  const isHidden = createFilledRegion(worn);
  const firstHidden = steps.findIndex(step =>
    sampleOutlines(shapes.filter(shape => shape.step === step)).some(isHidden),
  );
  return steps.toSpliced(firstHidden < 0 ? steps.length : firstHidden + 1, 0, ...accessory.steps);
}
