import { sortBy, uniq, uniqBy } from 'es-toolkit';
import { clamp, distance, getDirection } from '../../../../../common/geometry';
import type { Level } from '../../../../../common/levels';
import {
  measureExtent,
  moveSketch,
  type Anchor,
  type Shape,
  type Sketch,
} from '../../format/sketch';
import { loadAccessory, type Accessory } from '../../library/props';
import type { Subject } from '../../library/subjects';
import type { Region } from '../../strokes/regions';
import {
  createFilledRegion,
  getBottom,
  getMidpoint,
  getSide,
  sampleOutlines,
} from '../geometry/measure';
import { toRadians } from '../geometry/transform';
import { hasPart, isPartOf, PART_GROUPS } from '../parts';
import { findAnchor } from './anchors';
import { findFace } from './findFace';
import { addFace, replaceLowerBody } from './mixing';

/** How much of a string or handle, from the grip up, may be stretched. */
const STRETCHY_LENGTH = 450;
/** Wings and capes follow only this share of a back's slope, or they would droop. */
const SHARE_OF_BACK_SLOPE = 0.4;
/** In a side view, the back's middle is at least this share of its length behind the neck. */
const SIDE_VIEW_BACK_OFFSET = 1 / 3;
/** From upright, away from the body, most natural first. The last ones lean across the body. */
const LEANS_IN_DEGREES = [0, 12, 24, 36, 48, 60, 72, 84, -24, -48, -72];
/** Taking the next lean in that list is as bad as this many sample points on the holder. */
const COST_PER_LEAN = 2;

const PARTS_BY_ACCESSORY: Partial<Record<string, string[]>> = PART_GROUPS.sameAsAccessory;

/** A king has his crown already, and a bird its wings. */
const isBuiltIn = (id: string, subject: Subject) =>
  hasPart(subject, PARTS_BY_ACCESSORY[id] ?? [id]);

/** A flower in a paw may be out of sight behind a rim or under water. A balloon never is. */
export function isHeldLow(id: string) {
  const { wornOn, overhead } = loadAccessory(id);
  return wornOn === 'hand' && overhead === undefined;
}

/** Those of `ids` that the picture can show: any that the subject has, and one to an anchor. */
export function listWearable(subject: Subject, ids: string[]): string[] {
  const getAnchorName = (id: string) => loadAccessory(id).wornOn;
  const fitting = ids.filter(
    id => !isBuiltIn(id, subject) && findAnchor(subject, getAnchorName(id)),
  );
  const added = uniqBy(fitting, getAnchorName);
  return uniq(ids).filter(id => isBuiltIn(id, subject) || added.includes(id));
}

export function addAccessories(subject: Subject, ids: string[], level: Level): Subject {
  return ids
    .filter(id => !isBuiltIn(id, subject))
    .map(id => loadAccessory(id, level, chooseView(id, subject)))
    .reduce(addAccessory, subject);
}

/** A dog stands sideways but looks at us, so its glasses and its cape differ in view. */
const chooseView = (id: string, subject: Subject) =>
  loadAccessory(id).wornOn === 'eyes' ? findFace(subject)?.view : getBodyView(subject);

/** Seen from the front, the shoulders lie under the neck. From the side, the back lies behind it. */
function getBodyView({ anchors: { back, neck, hat } }: Subject) {
  const above = neck ?? hat;
  if (!back || !above) return 'front';
  const offset = getMidpoint(back).x - getMidpoint(above).x;
  return offset > distance(...back) * SIDE_VIEW_BACK_OFFSET ? 'side' : 'front';
}

function addAccessory(subject: Subject, accessory: Accessory): Subject {
  const anchor = findAnchor(subject, accessory.wornOn);
  if (!anchor) return subject;
  if (accessory.wornOn === 'waist') return replaceLowerBody(subject, accessory, anchor);
  if (accessory.wornOn === 'face')
    return addFace(subject, fitAccessory(accessory, anchor, subject));
  const shapes = fitAccessory(accessory, anchor, subject);

  if (accessory.layer === 'behind') {
    const steps = [...subject.steps, ...accessory.steps];
    return { ...subject, steps, shapes: [...shapes, ...subject.shapes] };
  }
  return {
    ...subject,
    steps: subject.steps.toSpliced(chooseStepIndex(shapes, subject), 0, ...accessory.steps),
    shapes: subject.shapes.toSpliced(chooseDepth(accessory, subject), 0, ...shapes),
  };
}

function fitAccessory(accessory: Accessory, anchor: Anchor, wearer: Subject): Shape[] {
  if (accessory.wornOn === 'hand') {
    return leanAwayFromHolder(raiseOverhead(accessory, anchor, wearer), anchor, wearer);
  }
  const shareOfSlope = accessory.wornOn === 'back' ? SHARE_OF_BACK_SLOPE : 1;
  return layOnAnchor(accessory, anchor, getDirection(...anchor) * shareOfSlope);
}

/** What is worn on the back lies over the body, but must not hide the head. */
function chooseDepth({ wornOn }: Accessory, { shapes }: Sketch) {
  const head = shapes.findIndex(shape => isPartOf(shape, ['head']));
  const body = shapes.findLastIndex(shape => isPartOf(shape, ['body']));
  return wornOn === 'back' && head > body ? head : shapes.length;
}

/** A hat leaves a gap in the head, so it is taught straight after the first step that it hides. */
function chooseStepIndex(worn: Shape[], { steps, shapes }: Sketch) {
  const isHidden = createFilledRegion(worn);
  const firstHidden = steps.findIndex(step =>
    sampleOutlines(shapes.filter(shape => shape.step === step)).some(isHidden),
  );
  return firstHidden < 0 ? steps.length : firstHidden + 1;
}

const chooseScale = ({ grip, shortest, longest }: Accessory, anchor: Anchor) =>
  clamp(distance(...anchor), shortest, longest) / distance(...grip);

function layOnAnchor(accessory: Accessory, anchor: Anchor, radians: number): Shape[] {
  const scale = chooseScale(accessory, anchor);
  const [cos, sin] = [Math.cos(radians) * scale, Math.sin(radians) * scale];
  const [from, to] = [getMidpoint(accessory.grip), getMidpoint(anchor)];
  return moveSketch(accessory, ({ x, y }) => ({
    x: to.x + (x - from.x) * cos - (y - from.y) * sin,
    y: to.y + (x - from.x) * sin + (y - from.y) * cos,
  })).shapes;
}

/** Lets out a string or a handle until the thing is overhead, even when a low paw holds it. */
function raiseOverhead(accessory: Accessory, hand: Anchor, holder: Subject): Accessory {
  if (accessory.overhead === undefined) return accessory;
  const gripY = getMidpoint(accessory.grip).y;
  const height = gripY - measureExtent(accessory).y;
  const wantedHeight = getMidpoint(hand).y - measureExtent(holder).y + accessory.overhead;
  const lacking = wantedHeight / chooseScale(accessory, hand) - height;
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
