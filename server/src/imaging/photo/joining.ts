import { getDirection, distance, type Point } from '../../../../common/geometry';
import { densify } from '../../sketchbook/strokes/regions';
import {
  getLastPoint,
  measureHeading,
  isRing,
  angleDifference,
  type Polyline,
} from '../raster/lines';

const HEADING_REACH = 7;
const WIDEST_AIM = 0.7;

/** One end of a line, and the way that the line would carry on. */
type Tip = { point: Point; heading: number };

const lastTipOf = (line: Polyline): Tip => ({
  point: getLastPoint(line),
  heading: measureHeading(line, line.length - 1, HEADING_REACH),
});

const aimOf = (tip: Tip, target: Point) =>
  Math.abs(angleDifference(tip.heading, getDirection(tip.point, target)));

export type Joints = { widestGap: number; sharpestBend: number };

/** Joins lines that carry on from one another, the closest and straightest pairs first. */
export function joined(lines: Polyline[], { widestGap, sharpestBend }: Joints): Polyline[] {
  const whole = new Set(lines.map(line => line.map(point => ({ ...point }))));
  const open = [...whole].filter(line => !isRing(line));
  const lineEndingAt = new Map(
    open.flatMap(line => [
      [line[0], line],
      [getLastPoint(line), line],
    ]),
  );
  const tips = open.flatMap(line => [lastTipOf(line), lastTipOf(line.toReversed())]);
  const pairs = tips
    .flatMap((a, i) =>
      tips
        .filter((b, j) => j > i && distance(a.point, b.point) <= widestGap)
        .map(b => ({ a: a.point, b: b.point, bend: bendBetween(a, b) })),
    )
    .filter(({ bend }) => bend <= sharpestBend)
    .map(pair => ({ ...pair, cost: pair.bend + distance(pair.a, pair.b) / widestGap }))
    .sort((one, other) => one.cost - other.cost);

  for (const { a, b } of pairs) {
    const [first, second] = [lineEndingAt.get(a), lineEndingAt.get(b)];
    if (!first || !second) continue;
    const head = getLastPoint(first) === a ? first : first.toReversed();
    const tail = first === second ? [] : second[0] === b ? second : second.toReversed();
    const line = [...head, ...densify([a, b], 1).slice(1), ...tail.slice(1)];
    whole.delete(first);
    whole.delete(second);
    whole.add(line);
    lineEndingAt.set(line[0], line).set(getLastPoint(line), line);
    lineEndingAt.delete(a);
    lineEndingAt.delete(b);
  }
  return [...whole];
}

function bendBetween(a: Tip, b: Tip) {
  const turn = Math.abs(angleDifference(a.heading, b.heading + Math.PI));
  const touch = distance(a.point, b.point) < 4;
  return touch ? turn : Math.max(turn, aimOf(a, b.point) + aimOf(b, a.point));
}

/** Carries a line's loose ends on to lines just ahead, which closes shapes as a colouring book does. */
export function reachingTo(others: Polyline[], line: Polyline, reach: number): Polyline {
  if (isRing(line)) return line;
  const targets = others.flat();
  const landingOf = (tip: Tip) =>
    targets
      .filter(target => distance(tip.point, target) <= reach)
      .map(target => ({ target, gap: distance(tip.point, target), aim: aimOf(tip, target) }))
      .filter(({ gap, aim }) => gap < 1 || aim <= WIDEST_AIM)
      .sort((a, b) => a.gap * (1 + a.aim) - b.gap * (1 + b.aim))
      .slice(0, 1)
      .map(({ target }) => target);
  const [before, after] = [line.toReversed(), line].map(way => landingOf(lastTipOf(way)));
  return [
    ...densify([...before, line[0]], 1),
    ...line.slice(1, -1),
    ...densify([getLastPoint(line), ...after], 1),
  ];
}
