import { maxBy } from 'es-toolkit';
import { distance, getCentre, type Point } from '../../../../../../common/geometry';
import { measureExtent, type Anchor, type Shape } from '../../../format/sketch';
import type { Subject } from '../../../library/subjects';
import { measureArea, type Region } from '../../../strokes/regions';
import {
  createFilledRegion,
  findShapeCentre,
  getBottom,
  getMidpoint,
} from '../../geometry/measure';
import { findPartShapes, isPartOf, PART_GROUPS } from '../../parts';
import { findFace } from '../face/findFace';
import { isBodyShape } from './layers';

/** In a side view, the back's middle is at least this share of its length behind the neck. */
const SIDE_VIEW_BACK_OFFSET = 1 / 3;
/** An edge is found to within this distance. */
const STRIDE = 4;
/** A waist that a file does not give lies this far under the face, and is at least this wide. */
const INFERRED_WAIST = { underFace: 55, leastWidth: 110 };

export const LEFT = { x: -1, y: 0 };
export const RIGHT = { x: 1, y: 0 };
export const UP = { x: 0, y: -1 };
export const DOWN = { x: 0, y: 1 };

/** Seen from the front, the shoulders lie under the neck. From the side, the back lies behind it. */
export function getBodyView({ anchors: { back, neck, hat } }: Subject) {
  const above = neck ?? hat;
  if (!back || !above) return 'front';
  const offset = getMidpoint(back).x - getMidpoint(above).x;
  return offset > distance(...back) * SIDE_VIEW_BACK_OFFSET ? 'side' : 'front';
}

/** The first point outside a region, going from `start` in a direction of length 1. */
export function walkToEdge(start: Point, direction: Point, isInside: Region): Point {
  let point = start;
  while (isInside(point)) {
    point = { x: point.x + direction.x * STRIDE, y: point.y + direction.y * STRIDE };
  }
  return point;
}

/** The level line through a point, from one edge of the shapes to the other. */
export function spanAcross(point: Point, shapes: Shape[]): Anchor {
  const isInside = createFilledRegion(shapes);
  return [walkToEdge(point, LEFT, isInside), walkToEdge(point, RIGHT, isInside)];
}

/** The box round the eyes, nose and mouth. */
export const measureFeatures = (subject: Subject) =>
  measureExtent({ shapes: findPartShapes(subject, PART_GROUPS.features) });

export const findLargestBodyShape = ({ shapes }: Subject) =>
  maxBy(shapes.filter(isBodyShape), shape => measureArea(shape.points));

/** What goes round the body lies over the legs too, but under arms and wings that are in front. */
export function findFrontOfBody(subject: Subject) {
  const { shapes } = subject;
  const body = shapes.findLast(shape => isBodyShape(shape) && isPartOf(shape, PART_GROUPS.clothed));
  // A thing has no such parts, or only legs that were added behind it.
  return body && !subject.anchors.face ? body : shapes[shapes.length - 1];
}

/** The waist of a creature on four legs, or of a fish, stands upright. */
export const isBodyLevel = ([start, end]: Anchor) =>
  Math.abs(end.y - start.y) > Math.abs(end.x - start.x);

/** An upright waist runs from the tummy to the back, so that the head is "above" it too. */
export function orientWaist([left, right]: Anchor): Anchor {
  const runsDown = right.y - left.y > right.x - left.x;
  return runsDown ? [right, left] : [left, right];
}

/** The file's waist, or else a line round a fish's middle or under a thing's face. */
export function findWaist(subject: Subject): Anchor | undefined {
  if (subject.anchors.waist) return orientWaist(subject.anchors.waist);
  const [face, body] = [findFace(subject), findLargestBodyShape(subject)];
  if (!face || !body) return undefined;
  const isSideOn = face.view === 'side' || getBodyView(subject) === 'side';
  const waist = isSideOn ? spanMiddle(body) : spanUnderFace(subject);
  return distance(...waist) < INFERRED_WAIST.leastWidth ? undefined : waist;
}

function spanMiddle(body: Shape): Anchor {
  const [middle, isInside] = [findShapeCentre(body), createFilledRegion([body])];
  return [walkToEdge(middle, DOWN, isInside), walkToEdge(middle, UP, isInside)];
}

function spanUnderFace(subject: Subject): Anchor {
  const face = measureFeatures(subject);
  const y = getBottom(face) + INFERRED_WAIST.underFace;
  return spanAcross({ x: getCentre(face).x, y }, subject.shapes);
}

/** The height that is a share of the way from the waist, or a level body's tummy, to the ground. */
export function measureDownLegs(subject: Subject, waist: Anchor, share: number) {
  const top = isBodyLevel(waist) ? waist[0].y : getMidpoint(waist).y;
  return top + share * (getBottom(measureExtent(subject)) - top);
}
