import { maxBy, meanBy, minBy, partition, sortBy } from 'es-toolkit';
import {
  distance,
  getCentre,
  isInBox,
  measureBounds,
  type Point,
} from '../../../../../../common/geometry';
import { measureExtent, type Shape } from '../../../format/sketch';
import type { Subject } from '../../../library/subjects';
import { clipToRegion } from '../../../strokes/regions';
import { findShapeCentre, getBottom, growBox } from '../../geometry/measure';
import { toRadians } from '../../geometry/transform';
import { findLargestBodyShape } from './body';
import { isBodyShape } from './layers';
import { listLegLines, type LegLine } from './legLines';

/** The end of a leg is its foot, up to this height. */
export const ANKLE_HEIGHT = 62;
/** A leg's direction is measured over this length from its end. */
const SHIN_LENGTH = 170;
/** A leg that leans less than this is taken as upright. */
const LEAST_LEAN = toRadians(32);
/** A foot stands flat if this much of it is this near the ground. */
const FLAT_SOLE = { length: 70, height: 30 };
/** Paws higher than this share of a figure's height are its hands. */
const HIGHEST_FOOT_SHARE = 0.27;
/** Toes and the end of a leg that are this near a foot belong to it. */
const SAME_FOOT_MARGIN = 22;
/** A duck's "feet" are taller than this, and are treated as legs. */
const TALLEST_FOOT = 125;
/** If the lowest stretch of a raised leg is longer than this, the leg is stretched out sideways. */
const LONGEST_RAISED_FOOT = 125;

export type Foot = {
  /** The foot's own shape, or the leg or body whose outline includes it. */
  shape: Shape;
  isOwnShape: boolean;
  outline: Point[];
  /** Empty where a foot comes straight out of the body. */
  leg: Point[];
  /** Clockwise from straight down, in radians. */
  lean: number;
};

export function findFeet(figure: Subject): Foot[] {
  const body = findLargestBodyShape(figure);
  if (!body) return [];
  const [separate, legs] = partition(listLegLines(figure), ({ shape }) => isFootShape(shape));
  const ground = getBottom(measureBounds([...separate, ...legs].flatMap(limb => limb.points)));
  const middle = findShapeCentre(body);
  const highest = ground - measureExtent(figure).height * HIGHEST_FOOT_SHARE;

  const ownFeet = separate.map(foot => attachToLeg(foot, legs, ground));
  const isShod = separate.some(({ shape }) => shape.part === 'shoes');
  const bareLegs = isShod ? [] : legs.filter(leg => !ownFeet.some(foot => foot.leg === leg.points));
  const legEnds = bareLegs.flatMap(leg => findLegEnds(leg, middle, ground));
  const candidates = [...ownFeet, ...sortBy(legEnds, [foot => measureBounds(foot.leg).y])].filter(
    ({ outline }) => getBottom(measureBounds(outline)) > highest,
  );
  return candidates.filter(
    (foot, index) =>
      foot.isOwnShape || !candidates.slice(0, index).some(other => belongsTo(foot, other)),
  );
}

function isFootShape(shape: Shape) {
  const isLow = measureBounds(shape.points).height < TALLEST_FOOT;
  return isBodyShape(shape) && (shape.part === 'shoes' || (shape.part === 'feet' && isLow));
}

function belongsTo(foot: Foot, other: Foot) {
  const box = growBox(measureBounds(other.outline), SAME_FOOT_MARGIN);
  const isFarFoot = isBodyShape(foot.shape) && !other.isOwnShape;
  return !isFarFoot && foot.outline.some(point => isInBox(point, box));
}

function attachToLeg({ shape, points }: LegLine, legs: LegLine[], ground: number): Foot {
  const box = measureBounds(points);
  const countTouching = (leg: LegLine) =>
    leg.points.filter(point => isInBox(point, growBox(box, SAME_FOOT_MARGIN))).length;
  const leg = maxBy(legs.filter(countTouching), countTouching)?.points ?? [];
  const lean = standsFlat(points, ground) ? 0 : measureLean(leg, getCentre(box));
  return { shape, isOwnShape: true, outline: points, leg, lean };
}

function findLegEnds(leg: LegLine, middleOfBody: Point, ground: number): Foot[] {
  const upright = findEndsAlong(leg, 0);
  const isStretchedOut = ({ outline }: Foot) =>
    measureBounds(outline).width > LONGEST_RAISED_FOOT && !standsFlat(outline, ground);
  if (!upright.some(isStretchedOut)) return upright;

  const hip = minBy(leg.points, point => distance(point, middleOfBody)) ?? middleOfBody;
  const tip = maxBy(leg.points, point => distance(point, hip)) ?? hip;
  return findEndsAlong(leg, measureLean(leg.points, tip));
}

/** A foot is a stretch that reaches further in a direction than the line on both sides of it. */
function findEndsAlong({ shape, points }: LegLine, lean: number): Foot[] {
  const measureAlong = ({ x, y }: Point) => y * Math.cos(lean) - x * Math.sin(lean);

  const reaches = points.map(measureAlong);
  const peaks = points.filter(
    (_, at) => !(reaches[at - 1] >= reaches[at]) && !(reaches[at + 1] > reaches[at]),
  );
  return peaks.flatMap(peak => {
    const ankle = measureAlong(peak) - ANKLE_HEIGHT;
    const runs = clipToRegion(points, point => measureAlong(point) > ankle);
    const outline = runs.find(run => maxBy(run, measureAlong) === peak);
    return outline ? { shape, isOwnShape: false, outline, leg: points, lean } : [];
  });
}

const standsFlat = (points: Point[], ground: number) =>
  measureBounds(points.filter(({ y }) => y > ground - FLAT_SOLE.height)).width > FLAT_SOLE.length;

/** The direction from the upper half of the shin to the lower. */
function measureLean(leg: Point[], end: Point) {
  const shin = leg.filter(point => distance(point, end) < SHIN_LENGTH);
  const [lower, upper] = partition(shin, point => distance(point, end) < SHIN_LENGTH / 2);
  if (lower.length === 0 || upper.length === 0) return 0;
  const [from, to] = [upper, lower].map(half => ({
    x: meanBy(half, ({ x }) => x),
    y: meanBy(half, ({ y }) => y),
  }));
  const lean = Math.atan2(from.x - to.x, to.y - from.y);
  return Math.abs(lean) < LEAST_LEAN ? 0 : lean;
}
