import { partition } from 'es-toolkit';
import {
  distance,
  getCentre,
  getDirection,
  interpolatePoint,
  type Point,
} from '../../../../../../common/geometry';
import { measureExtent, type Sketch } from '../../../format/sketch';
import type { Subject } from '../../../library/subjects';
import type { Region } from '../../../strokes/regions';
import {
  createFilledRegion,
  findEdge,
  findShapeCentre,
  getBottom,
  getMidpoint,
  getSide,
  ORIGIN,
  sampleOutlines,
} from '../../geometry/measure';
import { isTouching, measureShiftToClear, traceSilhouette } from '../../geometry/silhouette';
import { placeSketch, rotateSketch, toRadians } from '../../geometry/transform';
import { findPartShapes, isPartOf, PART_GROUPS } from '../../parts';
import { addBehind, addInFront } from '../pieces';

/** Where a held thing may lie from the hand, in degrees outwards from upright, best first. */
const BEARINGS = [20, 45, 70, 95, 130, 170, -25, -60];
/** A thing with a handle leans no further than this many degrees. */
const MOST_LEAN = 70;
/** A thing with no handle is held this share of the way from its edge to its middle. */
const GRASP_DEPTH = 0.2;
/** What counts against a way of holding. Lying wholly over the holder costs 1. */
const COST = { perBearing: 0.06, overHair: 0.4, overEyes: 3, whollyUnderground: 8 };
/** A thing that overlaps its holder less than this goes behind, so that the fingers show. */
const MOST_SHARE_BEHIND = 0.3;
/** A hand's shapes have their middles within this distance of the point where it holds. */
const HAND_RADIUS = 70;
/** A "hand" this near the ground is a paw that the creature stands on. */
const PAW_HEIGHT = 130;
/** A thing under a paw lies this share of its width over its holder. */
const SHARE_OVER_PAW = 0.45;
/** Where a guitar's neck points, clockwise from the right, and how much it grows to be played. */
const INSTRUMENT = { degrees: -22, growth: 1.25 };

/** The hand, trunk or mouth that holds things, unless it is a paw on the ground. */
export function findRaisedHand(figure: Subject): Point | undefined {
  const hand = figure.anchors.hand && getMidpoint(figure.anchors.hand);
  return hand && hand.y < getBottom(measureExtent(figure)) - PAW_HEIGHT ? hand : undefined;
}

/** Puts a thing in the figure's hand or mouth, or on the ground against its paw. */
export function holdOrSetDown(figure: Subject, thing: Sketch): Subject {
  const { hand } = figure.anchors;
  if (hand && (findRaisedHand(figure) || thing.anchors.grip))
    return putInHand(figure, thing, getMidpoint(hand));
  return setDownAhead(figure, thing, measureExtent(thing).width * SHARE_OVER_PAW);
}

/** Puts a book or an instrument under the figure's chin. A guitar's neck slants up. */
export function holdAgainstChest(figure: Subject, thing: Sketch): Subject {
  const { neck } = figure.anchors;
  if (!neck) return holdOrSetDown(figure, thing);
  const middle = getCentre(measureExtent(thing));
  const { grip } = thing.anchors;
  const turn = grip ? toRadians(INSTRUMENT.degrees) - getDirection(middle, getMidpoint(grip)) : 0;
  const slanted = rotateSketch(thing, middle, turn);
  const extent = measureExtent(slanted);
  const top = { x: getCentre(extent).x, y: extent.y };
  return addInFront(
    figure,
    placeSketch(slanted, top, getMidpoint(neck), grip ? INSTRUMENT.growth : 1),
  );
}

/** Stands a thing on the ground before the figure. With no `overlap`, it is just clear of it. */
export function setDownAhead(figure: Subject, thing: Sketch, overlap = 0): Subject {
  const down = getBottom(measureExtent(figure)) - getBottom(measureExtent(thing));
  const [left, right] = [thing, figure].map(({ shapes }) => traceSilhouette(shapes));
  const shift = { x: overlap - measureShiftToClear(left, right, -down), y: down };
  return addInFront(figure, placeSketch(thing, ORIGIN, shift));
}

function putInHand(holder: Subject, thing: Sketch, hand: Point): Subject {
  const extent = measureExtent(holder);
  const outwards = getSide(hand, holder);
  const isOnHolder = createFilledRegion(holder.shapes);
  const eyes = traceSilhouette(findPartShapes(holder, PART_GROUPS.eyes));
  const hair = traceSilhouette(findPartShapes(holder, ['hair']));

  function tryBearing(rank: number) {
    const held = placeAtBearing(thing, hand, outwards * BEARINGS[rank]);
    const points = sampleOutlines(held.shapes);
    const measureShare = (region: Region) => points.filter(region).length / points.length;
    const overlap = measureShare(isOnHolder);
    const silhouette = traceSilhouette(held.shapes);
    const cost =
      overlap +
      rank * COST.perBearing +
      measureShare(({ y }) => y > getBottom(extent)) * COST.whollyUnderground +
      (isTouching(silhouette, hair) ? COST.overHair : 0) +
      (isTouching(silhouette, eyes) ? COST.overEyes : 0);
    return { held, overlap, cost };
  }

  // The search ends once a bearing's rank alone would cost more than the best so far.
  let best = tryBearing(0);
  for (let rank = 1; rank < BEARINGS.length && rank * COST.perBearing < best.cost; rank++) {
    const next = tryBearing(rank);
    if (next.cost < best.cost) best = next;
  }
  const { held, overlap } = best;
  return overlap > MOST_SHARE_BEHIND ? addUnderHand(holder, held, hand) : addBehind(holder, held);
}

/** Puts a thing over its holder, and then the hand over the thing, if it is a shape of its own. */
export function addUnderHand(holder: Subject, thing: Sketch, hand: Point): Subject {
  const [handShapes, others] = partition(
    holder.shapes,
    shape =>
      isPartOf(shape, ['hands', 'fingers']) && distance(findShapeCentre(shape), hand) < HAND_RADIUS,
  );
  return { ...addInFront(holder, thing), shapes: [...others, ...thing.shapes, ...handShapes] };
}

/** A thing with a `grip` leans about it. Any other stays upright, and the hand meets its edge. */
function placeAtBearing(thing: Sketch, hand: Point, degrees: number): Sketch {
  const { grip } = thing.anchors;
  if (grip) {
    const lean = Math.sign(degrees) * Math.min(Math.abs(degrees), MOST_LEAN);
    return rotateSketch(placeSketch(thing, getMidpoint(grip), hand), hand, toRadians(lean));
  }
  const radians = toRadians(degrees);
  const edge = findEdge(thing, { x: -Math.sin(radians), y: Math.cos(radians) });
  const grasp = interpolatePoint(edge, getCentre(measureExtent(thing)), GRASP_DEPTH);
  return placeSketch(thing, grasp, hand);
}
