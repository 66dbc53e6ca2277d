import { maxBy, meanBy, sumBy } from 'es-toolkit';
import {
  distance,
  getCentre,
  measureBounds,
  type Box,
  type Point,
} from '../../../../common/geometry';
import type { Movement } from '../format/movements';
import { fitsForm } from './fitsMovement';
import {
  findCentroid,
  findTurns,
  measureTraits,
  rotateRing,
  startsAtCorner,
  sumDegrees,
  sumTurning,
} from './lineTraits';
import { measureArea } from './regions';

/** How far an ellipse's points may stray on average, as a share of its radius. */
const ELLIPSE_ERROR = 0.04;
/** The longer side over the shorter. */
const ASPECT = { even: 1.16, long: 2.3 };
/** A box fills at least this share of its bounds. */
const BOX_FULLNESS = 0.9;
/** Degrees turned against the way round, and on the sides of a shape with corners. */
const TURNING = { dent: 40, deepDents: 110, sides: 200 };
/** Straightening out this share of a ring's length leaves only its rounded corners. */
const ROUNDED_CORNER_SHARE = 0.025;
/** A corner within this share of the shape's size from a line is on that line. */
const NEAR_SHARE = 0.22;
/** A regular shape's longest side over its shortest. */
const MOST_UNEVENNESS = 3;
const MOST_CORNERS = 8;

type Ring = ReturnType<typeof measureRing>;

/** The movement that draws a closed line. `outline` means that it has no simple form. */
export function classifyRing(points: Point[]): Movement {
  const ring = measureRing(points);
  const likeliest = classifyEllipse(ring) ?? classifyRectangle(ring) ?? classifyByCorners(ring);
  return likeliest && fitsForm(points, likeliest) ? likeliest : 'outline';
}

function measureRing(points: Point[]) {
  const centre = findCentroid(points);
  const farthest = maxBy(points, point => distance(point, centre)) ?? points[0];
  const line = rotateRing(points, points.indexOf(farthest));
  const { corners, curves, bends, length, unevenness } = measureTraits(line);
  const wayRound = sumDegrees([...corners, ...curves]);
  const tips = corners
    .filter(corner => corner.degrees * wayRound > 0)
    .map(({ index }) => line[index]);
  const levelled = levelLongAxis(line, centre);
  const { width, height } = measureBounds(levelled);
  return {
    line,
    levelled,
    length,
    box: measureBounds(line),
    span: Math.max(width, height),
    aspect: Math.max(width / height, height / width),
    tips: startsAtCorner(line) ? [line[0], ...tips] : tips,
    notches: corners.filter(corner => corner.degrees * wayRound < 0),
    dents: bends.filter(bend => sumDegrees(bend) * wayRound < 0),
    isRegular: unevenness < MOST_UNEVENNESS,
    curving: sumTurning(curves),
  };
}

/** Turns the points so that their principal axis is level. */
function levelLongAxis(points: Point[], centre: Point): Point[] {
  const offsets = points.map(({ x, y }) => ({ x: x - centre.x, y: y - centre.y }));
  const covariance = sumBy(offsets, ({ x, y }) => x * y);
  const spread = sumBy(offsets, ({ x, y }) => x * x - y * y);
  const tilt = Math.atan2(2 * covariance, spread) / 2;
  const [cos, sin] = [Math.cos(tilt), Math.sin(tilt)];
  return offsets.map(({ x, y }) => ({ x: x * cos + y * sin, y: y * cos - x * sin }));
}

function pickByAspect({ width, height }: Box, choices: Record<'wide' | 'tall' | 'even', Movement>) {
  if (width > height * ASPECT.even) return choices.wide;
  return height > width * ASPECT.even ? choices.tall : choices.even;
}

function classifyEllipse({ levelled, box, aspect, dents }: Ring): Movement | undefined {
  const bounds = measureBounds(levelled);
  const centre = getCentre(bounds);
  const error = meanBy(levelled, ({ x, y }) => {
    const radius = 2 * Math.hypot((x - centre.x) / bounds.width, (y - centre.y) / bounds.height);
    return Math.abs(radius - 1);
  });
  if (error > ELLIPSE_ERROR || dents.length > 0) return undefined;
  if (aspect < ASPECT.even) return 'circle';
  return pickByAspect(box, { wide: 'ovalWide', tall: 'ovalTall', even: 'oval' });
}

function classifyRectangle({ line, box, dents }: Ring): Movement | undefined {
  if (measureArea(line) < box.width * box.height * BOX_FULLNESS || dents.length > 0)
    return undefined;
  return pickByAspect(box, { wide: 'boxWide', tall: 'boxTall', even: 'square' });
}

function classifyByCorners(ring: Ring): Movement | undefined {
  const { tips, notches, dents, curving } = ring;
  if (dents.length >= 4 && tips.length === dents.length && ring.isRegular) return 'star';
  if (dents.length > MOST_CORNERS && tips.length > dents.length) return 'cog';
  if (notches.length >= 3 && tips.length === 0 && ring.isRegular) return 'cloud';
  if (tips.length === 1 && notches.length === 1 && dents.length === 1 && ring.isRegular)
    return 'heart';
  if (hasTipAtEachEnd(ring) && notches.length === 0 && dents.length <= 1)
    return classifyTwoTips(ring);
  if (notches.length > 0 || sumTurning(dents.flat()) > TURNING.deepDents) return undefined;

  if (tips.length <= 2) return classifyRounded(ring);
  if (curving > TURNING.sides) return undefined;
  if (tips.length === 3) return 'triangle';
  if (tips.length === 4) return isDiamond(ring) ? 'diamond' : 'fourSides';
  return tips.length <= MOST_CORNERS ? 'corners' : undefined;
}

const hasTipAtEachEnd = ({ tips, span }: Ring) =>
  tips.length === 2 && isNear(distance(tips[0], tips[1]), span, span);

const isNear = (a: number, b: number, size: number) => Math.abs(a - b) < size * NEAR_SHARE;

const isOnUprightAxis = ({ x }: Point, box: Box) => isNear(x, getCentre(box).x, box.width / 2);

const isDiamond = ({ tips, box }: Ring) =>
  tips.filter(tip => isOnUprightAxis(tip, box)).length === 2;

function classifyTwoTips({ tips, dents, box }: Ring): Movement {
  if (sumTurning(dents.flat()) > TURNING.dent) return 'crescent';
  if (tips.every(tip => isNear(tip.y, box.y + box.height, box.height))) return 'dome';
  return tips.every(tip => isNear(tip.y, box.y, box.height)) ? 'bowl' : 'leaf';
}

function classifyRounded({ line, length, aspect, tips, dents }: Ring): Movement | undefined {
  // The ring starts at a corner of its own, which is not among its turns.
  const roundedCorners = findTurns(line, length * ROUNDED_CORNER_SHARE).length + 1;
  if (roundedCorners === 3) return 'triangle';
  if (tips.length === 2 && roundedCorners === 4) return 'fourSides';
  if (tips.length === 1 && tips[0] === line[0]) return 'drop';
  if (aspect > ASPECT.long) return 'sausage';
  if (sumTurning(dents.flat()) < TURNING.dent) return 'rounded';
  return dents.length === 1 ? 'bean' : undefined;
}
