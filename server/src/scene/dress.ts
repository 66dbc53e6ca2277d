import { between, centreOf, clamp, distance } from '../../../common/geometry';
import type { Level } from '../../../common/levels';
import { densify, regionInside, type Region } from '../drawing/regions';
import { extentOf, moveSketch, type Anchor, type Shape, type Sketch } from '../drawing/sketch';
import type { Subject } from '../sketchbook/subjects';
import { bottomOf, hasPart, isOutline } from './moves';
import { accessoryAt, type Accessory } from './props';

const SAMPLE_GAP = 12;
/** In degrees from upright, away from the body. The last ones lean across it. */
const LEANS = [12, 24, 36, 48, 60, 72, 84, -24, -48, -72];

const middleOf = ([left, right]: Anchor) => between(left, right, 0.5);
const tiltOf = ([left, right]: Anchor) => Math.atan2(right.y - left.y, right.x - left.x);

/** Those of `ids` that the picture can show: one to an anchor, and any that the subject has. */
export function wearableBy(subject: Subject, ids: string[]): string[] {
  const freeAnchors = new Set(Object.keys(subject.anchors));
  return [...new Set(ids)].filter(
    id => hasPart(subject, id) || freeAnchors.delete(accessoryAt('kid', id).wornOn),
  );
}

export function dressed(subject: Subject, ids: string[], level: Level): Subject {
  return ids
    .filter(id => !hasPart(subject, id))
    .map(id => accessoryAt(level, id, viewOf(subject)))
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
      ? heldClearOf(subject, accessory, anchor)
      : fittedTo(anchor, accessory, tiltOf(anchor));

  if (accessory.layer === 'behind') {
    const steps = [...subject.steps, ...accessory.steps];
    return { ...subject, steps, shapes: [...shapes, ...subject.shapes] };
  }
  const steps = subject.steps.toSpliced(turnOf(shapes, subject), 0, ...accessory.steps);
  return { ...subject, steps, shapes: [...subject.shapes, ...shapes] };
}

/** A hat leaves a gap in the head, so it is taught straight after the first step that it hides. */
function turnOf(worn: Shape[], { steps, shapes }: Sketch) {
  const isHidden = regionFilledBy(worn);
  const firstHidden = steps.findIndex(step =>
    pointsAlong(shapes.filter(shape => shape.step === step)).some(isHidden),
  );
  return firstHidden < 0 ? steps.length : firstHidden + 1;
}

function fittedTo(anchor: Anchor, accessory: Accessory, radians: number): Shape[] {
  const { grip, shortest, longest } = accessory;
  const scale = clamp(distance(...anchor), shortest, longest) / distance(...grip);
  const [cos, sin] = [Math.cos(radians) * scale, Math.sin(radians) * scale];
  const [from, to] = [middleOf(grip), middleOf(anchor)];
  return moveSketch(accessory, ({ x, y }) => ({
    x: to.x + (x - from.x) * cos - (y - from.y) * sin,
    y: to.y + (x - from.x) * sin + (y - from.y) * cos,
  })).shapes;
}

/** Leans a held thing no further than it must to keep off its holder and the ground. */
function heldClearOf(holder: Subject, accessory: Accessory, hand: Anchor): Shape[] {
  const extent = extentOf(holder);
  const outwards = middleOf(hand).x > centreOf(extent).x ? 1 : -1;
  const isOnHolder = regionFilledBy(holder.shapes);
  const isInTheWay: Region = point => point.y > bottomOf(extent) || isOnHolder(point);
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
    .map(({ points }) => regionInside(points));
  return point => fills.some(contains => contains(point));
}
