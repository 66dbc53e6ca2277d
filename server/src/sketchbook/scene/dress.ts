import { interpolatePoint, getCentre, clamp, distance } from '../../../../common/geometry';
import type { Level } from '../../../../common/levels';
import { densify, createRegion, type Region } from '../strokes/regions';
import { measureExtent, moveSketch, type Anchor, type Shape, type Sketch } from '../format/sketch';
import type { Subject } from '../library/subjects';
import { getBottom, hasPart, isOutline, isPartOf } from './moves';
import { loadAccessory, type Accessory } from '../library/props';

const SAMPLE_GAP = 12;
/** How much of a string or handle, from the grip up, may be stretched. */
const STRETCHY_LENGTH = 450;
/** Wings and capes follow a sloping back only this far, or they would droop. */
const BACK_TILT = 0.4;
/** In degrees from upright, away from the body. The last ones lean across it. */
const LEANS = [0, 12, 24, 36, 48, 60, 72, 84, -24, -48, -72];

const middleOf = ([left, right]: Anchor) => interpolatePoint(left, right, 0.5);
const tiltOf = ([left, right]: Anchor) => Math.atan2(right.y - left.y, right.x - left.x);

/** Those of `ids` that the picture can show: one to an anchor, and any that the subject has. */
export function wearableBy(subject: Subject, ids: string[]): string[] {
  const freeAnchors = new Set(Object.keys(subject.anchors));
  return [...new Set(ids)].filter(
    id => hasPart(subject, id) || freeAnchors.delete(loadAccessory(id).wornOn),
  );
}

export function dressed(subject: Subject, ids: string[], level: Level): Subject {
  return ids
    .filter(id => !hasPart(subject, id))
    .map(id => loadAccessory(id, level, viewOf(subject)))
    .reduce(wearing, subject);
}

/** Seen from the front, the shoulders lie under the neck. From the side, the back lies behind it. */
function viewOf({ anchors: { back, neck, hat } }: Subject) {
  const above = neck ?? hat;
  if (!back || !above) return 'front';
  return middleOf(back).x - middleOf(above).x > distance(...back) / 3 ? 'side' : 'front';
}

function wearing(subject: Subject, accessory: Accessory): Subject {
  const anchor = subject.anchors[accessory.wornOn];
  if (!anchor) return subject;
  const shapes =
    accessory.wornOn === 'hand'
      ? heldClearOf(subject, raisedOver(subject, accessory, anchor), anchor)
      : fittedTo(anchor, accessory, tiltOf(anchor) * (accessory.wornOn === 'back' ? BACK_TILT : 1));

  if (accessory.layer === 'behind') {
    const steps = [...subject.steps, ...accessory.steps];
    return { ...subject, steps, shapes: [...shapes, ...subject.shapes] };
  }
  const steps = subject.steps.toSpliced(turnOf(shapes, subject), 0, ...accessory.steps);
  return {
    ...subject,
    steps,
    shapes: subject.shapes.toSpliced(depthOf(accessory, subject), 0, ...shapes),
  };
}

/** What is worn on the back lies over the body, but must not hide the head. */
function depthOf({ wornOn }: Accessory, { shapes }: Sketch) {
  const head = shapes.findIndex(isPartOf(['head']));
  const isOverBody = head > shapes.findLastIndex(isPartOf(['body']));
  return wornOn === 'back' && isOverBody ? head : shapes.length;
}

/** A hat leaves a gap in the head, so it is taught straight after the first step that it hides. */
function turnOf(worn: Shape[], { steps, shapes }: Sketch) {
  const isHidden = regionFilledBy(worn);
  const firstHidden = steps.findIndex(step =>
    pointsAlong(shapes.filter(shape => shape.step === step)).some(isHidden),
  );
  return firstHidden < 0 ? steps.length : firstHidden + 1;
}

const scaleOn = (anchor: Anchor, { grip, shortest, longest }: Accessory) =>
  clamp(distance(...anchor), shortest, longest) / distance(...grip);

function fittedTo(anchor: Anchor, accessory: Accessory, radians: number): Shape[] {
  const scale = scaleOn(anchor, accessory);
  const [cos, sin] = [Math.cos(radians) * scale, Math.sin(radians) * scale];
  const [from, to] = [middleOf(accessory.grip), middleOf(anchor)];
  return moveSketch(accessory, ({ x, y }) => ({
    x: to.x + (x - from.x) * cos - (y - from.y) * sin,
    y: to.y + (x - from.x) * sin + (y - from.y) * cos,
  })).shapes;
}

/** Lets out a string or a handle until the thing is overhead, even when a low paw holds it. */
function raisedOver(holder: Subject, accessory: Accessory, hand: Anchor): Accessory {
  if (accessory.overhead === undefined) return accessory;
  const grip = middleOf(accessory.grip).y;
  const wanted = middleOf(hand).y - measureExtent(holder).y + accessory.overhead;
  const lacking = wanted / scaleOn(hand, accessory) - (grip - measureExtent(accessory).y);
  const extra = Math.max(lacking, -STRETCHY_LENGTH / 2);
  return moveSketch(accessory, ({ x, y }) => ({
    x,
    y: y - extra * clamp((grip - y) / STRETCHY_LENGTH, 0, 1),
  }));
}

/** Leans a held thing no further than it must to keep off its holder and the ground. */
function heldClearOf(holder: Subject, accessory: Accessory, hand: Anchor): Shape[] {
  const extent = measureExtent(holder);
  const outwards = middleOf(hand).x > getCentre(extent).x ? 1 : -1;
  const isOnHolder = regionFilledBy(holder.shapes);
  const isInTheWay: Region = point => point.y > getBottom(extent) || isOnHolder(point);
  const [best] = LEANS.filter(degrees => Math.abs(degrees) <= accessory.mostLean)
    .map((degrees, awkwardness) => {
      const shapes = fittedTo(hand, accessory, (outwards * degrees * Math.PI) / 180);
      return { shapes, cost: awkwardness * 2 + pointsAlong(shapes).filter(isInTheWay).length };
    })
    .sort((a, b) => a.cost - b.cost);
  return best.shapes;
}

const pointsAlong = (shapes: Shape[]) =>
  shapes.filter(isOutline).flatMap(shape => densify(shape.points, SAMPLE_GAP));

function regionFilledBy(shapes: Shape[]): Region {
  const fills = shapes
    .filter(({ fill }) => fill !== 'none')
    .map(({ points }) => createRegion(points));
  return point => fills.some(contains => contains(point));
}
