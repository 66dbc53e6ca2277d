import { maxBy } from 'es-toolkit';
import simplify from 'simplify-js';
import {
  distance,
  getCentre,
  interpolatePoint,
  measureBounds,
  type Point,
} from '../../../../../../common/geometry';
import { flattenPath } from '../../../format/readSketch';
import type { Anchor, Shape } from '../../../format/sketch';
import { ellipsePath } from '../../../format/svgShapes';
import type { Accessory } from '../../../library/props';
import type { Subject } from '../../../library/subjects';
import { cutPieces } from '../../../strokes/cutPieces';
import { sampleOutline } from '../../../strokes/hiddenLines';
import { measureArea } from '../../../strokes/regions';
import { createAreaBetween, FAR } from '../../geometry/crop';
import {
  findShapesAround,
  getBottom,
  getMidpoint,
  getRight,
  growBox,
} from '../../geometry/measure';
import { findPartShapes, PART_GROUPS } from '../../parts';
import { findWaist, isBodyLevel, measureDownLegs, measureFeatures } from './body';
import { cutDesign, growOutline, intersectOutlines } from './cloth';
import { addCovers, isBodyShape } from './layers';
import { stretchOverBox } from './placing';

/** Cloth stands this far off the body, so that it hides the body's own line. */
const THICKNESS = 7;
/** In square units. A smaller piece of cloth is a scrap. */
const LEAST_PANEL_AREA = 1200;
/** A narrower or shorter garment would not be recognised. */
const LEAST_GARMENT_SIDE = 85;
/** A top hangs at least this far under the neck, even where the waist is nearer. */
const SHORTEST_TOP = 150;
/** Where there is no neck, a garment starts this far from the face. */
const FACE_MARGIN = 25;
/** A body that still shows this far above the neck line is one shape with the neck or the head. */
const ABOVE_NECK = 45;
/** On a level body, the neckline runs on past the nape by this share of its length. */
const PAST_NAPE = 0.3;
/** Added to an arm's length where the hand is a shape of its own. */
const HAND_LENGTH = 110;
/** How far a simplified outline may stray. */
const TOLERANCE = 0.5;

/** The part of one of the wearer's shapes that a garment covers. */
type Panel = { covered: Shape; outline: Point[] };

/** Cuts a garment from the wearer's own outlines. Its file's first shape is the cloth. */
export function putOnClothes(wearer: Subject, garment: Accessory) {
  const waist = findWaist(wearer);
  if (!waist || !findPartShapes(wearer, PART_GROUPS.torso).some(isBodyShape)) return undefined;
  const body = cutBody(wearer, garment, waist);
  const box = measureBounds(body.flatMap(panel => panel.outline));
  if (Math.min(box.width, box.height) < LEAST_GARMENT_SIDE) return undefined;

  const [cloth, ...design] = stretchOverBox(garment, box);
  const covers = [...body, ...cutSleeves(wearer, garment)]
    .filter(({ outline }) => measureArea(outline) >= LEAST_PANEL_AREA)
    .map(({ covered, outline }) => {
      const points = maxBy(growOutline(outline, THICKNESS), measureArea) ?? outline;
      return { covered, shapes: [{ ...cloth, points, pieces: [] }, ...cutDesign(design, points)] };
    });
  return addCovers(wearer, garment, covers);
}

function cutBody(wearer: Subject, garment: Accessory, waist: Anchor): Panel[] {
  const clothed = findClothedShapes(wearer, garment, waist);
  const whole = clothed.map(covered => ({ covered, outline: leaveOutTail(covered) }));
  const rump = getRight(measureBounds(whole.flatMap(panel => panel.outline)));
  const withinHems = isBodyLevel(waist)
    ? createLevelArea(wearer, garment, waist, rump)
    : createUprightArea(wearer, garment, waist);
  const hemmed = cutPanels(whole, withinHems);
  return includesHead(clothed, wearer)
    ? cutPanels(hemmed, createAreaPastHead(wearer, waist))
    : hemmed;
}

function findClothedShapes(wearer: Subject, garment: Accessory, waist: Anchor): Shape[] {
  // The near legs are one shape with a level body, so the far ones are dressed to match.
  const legs = isBodyLevel(waist) ? ['legs'] : [];
  const parts = [...PART_GROUPS.torso, ...garment.enclosedParts, ...legs];
  return findPartShapes(wearer, parts).filter(isBodyShape);
}

/** A penguin's head is one shape with its body, and so is a horse's neck. */
function includesHead(clothed: Shape[], wearer: Subject) {
  const { neck } = wearer.anchors;
  const onHead = neck
    ? { ...getMidpoint(neck), y: getMidpoint(neck).y - ABOVE_NECK }
    : getCentre(measureFeatures(wearer));
  const front = findShapesAround(onHead, wearer.shapes.filter(isBodyShape));
  return !front.some(shape => shape.part === 'head' && !clothed.includes(shape));
}

/** A dinosaur's tail is a stretch of its body's outline, and sticks out of its clothes. */
function leaveOutTail(shape: Shape): Point[] {
  if (!shape.pieces?.some(piece => piece.partName === 'tail')) return shape.points;
  const rest = cutPieces(shape, sampleOutline(shape.points)).filter(({ part }) => part !== 'tail');
  return simplify(
    rest.flatMap(stretch => stretch.points),
    TOLERANCE,
  );
}

/** A sleeve is as much of an arm as lies within its length of the neck. */
function cutSleeves(wearer: Subject, { sleeves }: Accessory): Panel[] {
  if (sleeves === 0 || !wearer.anchors.neck) return [];
  const neck = getMidpoint(wearer.anchors.neck);
  const arms = findPartShapes(wearer, ['arms', 'flippers']).filter(isBodyShape);
  const hand = findPartShapes(wearer, ['hands']).some(isBodyShape) ? HAND_LENGTH : 0;
  return arms.flatMap(arm => {
    const distances = arm.points.map(point => distance(point, neck));
    const [shoulder, fingertips] = [Math.min(...distances), Math.max(...distances) + hand];
    const reach = shoulder + sleeves * (fingertips - shoulder);
    const [circle] = flattenPath(ellipsePath(neck.x, neck.y, reach, reach));
    return cutPanels([{ covered: arm, outline: arm.points }], circle);
  });
}

/** Where a cut leaves a shape in several pieces, only the largest is dressed. */
const cutPanels = (panels: Panel[], area: Point[]) =>
  panels.flatMap(panel => {
    const outline = maxBy(intersectOutlines(panel.outline, area), measureArea);
    return outline ? { ...panel, outline } : [];
  });

function createUprightArea(wearer: Subject, { top, hem }: Accessory, waist: Anchor) {
  const neck = getMidpoint(wearer.anchors.neck ?? waist);
  const bottom = Math.max(measureDownLegs(wearer, waist, hem), neck.y + SHORTEST_TOP);
  const y = top === undefined ? -FAR : measureDownLegs(wearer, waist, top);
  return createAreaBetween({ x: -FAR, y }, { x: FAR, y: bottom });
}

function createLevelArea(wearer: Subject, garment: Accessory, waist: Anchor, rump: number) {
  const middle = getMidpoint(waist).x;
  const measureAlongBack = (share: number) => middle + share * (rump - middle);
  const x = garment.top === undefined ? -FAR : measureAlongBack(garment.top);
  const end = {
    x: measureAlongBack(garment.reach),
    y: measureDownLegs(wearer, waist, garment.hem),
  };
  return createAreaBetween({ x, y: -FAR }, end);
}

function createAreaPastHead(wearer: Subject, waist: Anchor): Point[] {
  if (wearer.anchors.neck) return createAreaUnderNeck(wearer.anchors.neck, waist);
  const face = growBox(measureFeatures(wearer), FACE_MARGIN);
  const start = isBodyLevel(waist)
    ? { x: getRight(face), y: -FAR }
    : { x: -FAR, y: getBottom(face) };
  return createAreaBetween(start, { x: FAR, y: FAR });
}

function createAreaUnderNeck(neck: Anchor, waist: Anchor): Point[] {
  const far = FAR / distance(...neck);
  const front = interpolatePoint(...neck, -far);
  // A back may rise above the neck line, so the cut turns upwards behind the nape.
  const nape = interpolatePoint(...neck, isBodyLevel(waist) ? 1 + PAST_NAPE : far);
  const beyond = 2 * FAR;
  return [
    front,
    nape,
    { x: nape.x, y: -beyond },
    { x: beyond, y: -beyond },
    { x: beyond, y: beyond },
    { x: front.x, y: beyond },
  ];
}
