import {
  clamp,
  distance,
  interpolatePoint,
  measureBounds,
  type Box,
  type Point,
} from '../../../../../../common/geometry';
import { moveSketch, type Anchor, type AnchorName, type Shape } from '../../../format/sketch';
import type { Accessory } from '../../../library/props';
import { isCreature } from '../../../library/subjectGroups';
import type { Subject } from '../../../library/subjects';
import {
  createFilledRegion,
  findShapesAround,
  getBottom,
  getMidpoint,
  isOutline,
  sampleOutlines,
} from '../../geometry/measure';
import { findPartShapes, PART_GROUPS } from '../../parts';
import { findFace, getFaceCentre, type Face } from '../face/findFace';
import { findAnchor } from './anchors';
import {
  findFrontOfBody,
  findWaist,
  isBodyLevel,
  measureDownLegs,
  measureFeatures,
  spanAcross,
} from './body';
import { addCovers, addLayer, isBodyShape } from './layers';
import { layOnAnchor, stretchAlongAnchor, stretchOverBox } from './placing';

/** In a side view, a moustache or a beard is this share of the way from the lips to the corner. */
const SHARE_ALONG_SIDE_MOUTH = 0.35;
/** With more of its line hidden than this, an accessory is not recognised. Nobody expects one on a thing. */
const MOST_HIDDEN_SHARE = { onCreature: 0.8, onThing: 0.55 };
const SCALES_BEHIND = [1, 1.45, 1.8];
/** A head with no outline of its own reaches this far under the mouth, and behind a side view's eye. */
const UNMARKED_HEAD = { chin: 35, back: 110 };
/** An apron that hung less far than this would look like a belt. */
const SHORTEST_FRONT = 150;
/** A flatter head is given room above it, so that what goes round it stays round. */
const LEAST_HEAD_HEIGHT_PER_WIDTH = 0.75;

export function putOnAnchor(wearer: Subject, accessory: Accessory) {
  const anchor = findWearerAnchor(wearer, accessory.anchorName);
  if (!anchor) return undefined;
  const shapes =
    accessory.layer === 'behind'
      ? layBehind(wearer, accessory, anchor)
      : layOnAnchor(accessory, anchor);
  return shapes && addLayer(wearer, accessory, shapes);
}

/** A cape grows until enough of it shows round a wide wearer. */
function layBehind(wearer: Subject, accessory: Accessory, anchor: Anchor) {
  const middle = getMidpoint(accessory.grip);
  return SCALES_BEHIND.map(scale =>
    layOnAnchor(
      moveSketch(accessory, point => interpolatePoint(middle, point, scale)),
      anchor,
    ),
  ).find(shapes => !isLostBehind(wearer, shapes));
}

function isLostBehind(wearer: Subject, shapes: Shape[]) {
  const points = sampleOutlines(shapes);
  const hidden = points.filter(createFilledRegion(wearer.shapes));
  const { onCreature, onThing } = MOST_HIDDEN_SHARE;
  return hidden.length > points.length * (isCreature(wearer.id) ? onCreature : onThing);
}

export function putRoundHead(wearer: Subject, accessory: Accessory) {
  const face = findFace(wearer);
  const head = face && measureHead(wearer, face, accessory.enclosedParts);
  return head && addLayer(wearer, accessory, stretchOverBox(accessory, head));
}

export function putRoundWaist(wearer: Subject, accessory: Accessory) {
  const waist = findWaist(wearer);
  if (!waist) return undefined;
  const shapes = stretchAlongAnchor(accessory, waist);
  return addCovers(wearer, accessory, [{ covered: findFrontOfBody(wearer), shapes }]);
}

/** Hangs an accessory from the neck, over the tummy or, on four legs, the chest. */
export function putOnFront(wearer: Subject, accessory: Accessory) {
  const [{ neck }, waist] = [wearer.anchors, findWaist(wearer)];
  if (!neck || !waist) return undefined;
  const width = clamp(
    distance(...(isBodyLevel(waist) ? neck : waist)),
    accessory.shortest,
    accessory.longest,
  );
  const { x, y } = getMidpoint(neck);
  const height = measureDownLegs(wearer, waist, accessory.hem) - y;
  if (height < SHORTEST_FRONT) return undefined;
  const shapes = stretchOverBox(accessory, { x: x - width / 2, y, width, height });
  return addCovers(wearer, accessory, [{ covered: findFrontOfBody(wearer), shapes }]);
}

function findWearerAnchor(wearer: Subject, name: AnchorName): Anchor | undefined {
  if (name !== 'mouth' && name !== 'jaws') return findAnchor(wearer, name);
  const face = findFace(wearer);
  if (!face?.mouth) return undefined;
  if (name === 'mouth') return levelMouth(face, face.mouth);
  return face.canRedrawMouth ? face.mouth : undefined;
}

/** A line as long as the mouth that leans only as the head does, however crooked the smile is. */
function levelMouth({ view, tilt }: Face, mouth: Anchor): Anchor {
  const { x, y } = interpolatePoint(...mouth, view === 'side' ? SHARE_ALONG_SIDE_MOUTH : 0.5);
  const half = distance(...mouth) / 2;
  const [across, down] = [Math.cos(tilt) * half, Math.sin(tilt) * half];
  return [
    { x: x - across, y: y - down },
    { x: x + across, y: y + down },
  ];
}

function measureHead(wearer: Subject, face: Face, otherParts: string[]): Box {
  const parts = ['head', 'face', 'snout', ...PART_GROUPS.features, ...otherParts];
  const outlines = findPartShapes(wearer, parts).filter(isOutline);
  const hasOwnOutline = outlines.some(shape => isBodyShape(shape) && shape.part === 'head');
  const head = measureBounds([
    ...outlines.flatMap(shape => shape.points),
    ...(hasOwnOutline ? [] : listEdgesOfHead(wearer, face)),
  ]);
  const height = Math.max(head.height, head.width * LEAST_HEAD_HEIGHT_PER_WIDTH);
  return { ...head, y: getBottom(head) - height, height };
}

/** A penguin's head is one shape with its body, so it is measured from its face and its hat line. */
function listEdgesOfHead(wearer: Subject, face: Face): Point[] {
  const eyes = getFaceCentre(face);
  const chin = { x: eyes.x, y: getBottom(measureFeatures(wearer)) + UNMARKED_HEAD.chin };
  const sides =
    face.view === 'front'
      ? spanAcross(eyes, findShapesAround(eyes, wearer.shapes).slice(0, 1))
      : [{ x: eyes.x + UNMARKED_HEAD.back, y: eyes.y }];
  return [chin, ...sides, ...(findAnchor(wearer, 'hat') ?? [])];
}
