import { minBy, sortBy } from 'es-toolkit';
import { distance, getDirection, type Point } from '../../../../../common/geometry';
import { densify } from '../../../sketchbook/strokes/regions';
import {
  angleDifference,
  getLastPoint,
  isRing,
  measureHeading,
  type Polyline,
} from '../../raster/lines';

/** The way that a line would carry on is judged from this much of its end. */
const HEADING_LENGTH_PX = 7;
/** Across a smaller gap, the direction from one tip to the other is only noise. */
const TOUCHING_GAP_PX = 4;
const MAX_EXTENSION_TURN_RADIANS = 0.7;

/** One end of a line, and the way that the line would carry on. */
type Tip = { point: Point; heading: number };

export type JoinLimits = { maxGapPx: number; maxBendRadians: number };

const getLastTip = (line: Polyline): Tip => ({
  point: getLastPoint(line),
  heading: measureHeading(line, line.length - 1, HEADING_LENGTH_PX),
});

const measureTurnTo = (tip: Tip, target: Point) =>
  Math.abs(angleDifference(tip.heading, getDirection(tip.point, target)));

/** Joins lines that carry on from one another, the closest and straightest pairs first. */
export function joinLines(lines: Polyline[], limits: JoinLimits): Polyline[] {
  // An end is looked up by the identity of its point, so no two lines may share one.
  const result = new Set(lines.map(line => line.map(point => ({ ...point }))));
  const openLines = [...result].filter(line => !isRing(line));
  const lineByFreeEnd = new Map<Point, Polyline>();
  const registerEnds = (line: Polyline) =>
    lineByFreeEnd.set(line[0], line).set(getLastPoint(line), line);
  for (const line of openLines) registerEnds(line);

  for (const { from, to } of listJoints(openLines, limits)) {
    const first = lineByFreeEnd.get(from);
    const second = lineByFreeEnd.get(to);
    if (!first || !second) continue;

    const head = getLastPoint(first) === from ? first : first.toReversed();
    const tail = second[0] === to ? second : second.toReversed();
    const bridged = [...head, ...densify([from, to], 1).slice(1)];
    const joined = first === second ? bridged : [...bridged, ...tail.slice(1)];
    result.delete(first);
    result.delete(second);
    result.add(joined);
    registerEnds(joined);
    lineByFreeEnd.delete(from);
    lineByFreeEnd.delete(to);
  }
  return [...result];
}

/** Every pair of ends that could be joined, best first. */
function listJoints(lines: Polyline[], { maxGapPx, maxBendRadians }: JoinLimits) {
  const tips = lines.flatMap(line => [getLastTip(line), getLastTip(line.toReversed())]);
  const joints = [];
  for (const [index, one] of tips.entries()) {
    for (const other of tips.slice(index + 1)) {
      const gap = distance(one.point, other.point);
      if (gap > maxGapPx) continue;
      const bend = measureBend(one, other);
      if (bend > maxBendRadians) continue;
      joints.push({ from: one.point, to: other.point, cost: bend + gap / maxGapPx });
    }
  }
  return sortBy(joints, ['cost']);
}

function measureBend(one: Tip, other: Tip) {
  const turn = Math.abs(angleDifference(one.heading, other.heading + Math.PI));
  if (distance(one.point, other.point) < TOUCHING_GAP_PX) return turn;
  return Math.max(turn, measureTurnTo(one, other.point) + measureTurnTo(other, one.point));
}

/** Carries a line's loose ends on to lines just ahead, which closes shapes as a colouring book does. */
export function extendToMeet(line: Polyline, others: Polyline[], maxGapPx: number): Polyline {
  if (isRing(line)) return line;
  const targets = others.flat();
  const newStart = findMeetingPoint(getLastTip(line.toReversed()), targets, maxGapPx);
  const newEnd = findMeetingPoint(getLastTip(line), targets, maxGapPx);
  return [
    ...densify([newStart, line[0]], 1),
    ...line.slice(1, -1),
    ...densify([getLastPoint(line), newEnd], 1),
  ];
}

/** The nearest target that lies straight ahead, or the tip's own point when there is none. */
function findMeetingPoint(tip: Tip, targets: Point[], maxGapPx: number) {
  const reachable = targets
    .filter(point => distance(tip.point, point) <= maxGapPx)
    .map(point => ({ point, gap: distance(tip.point, point), turn: measureTurnTo(tip, point) }))
    // A target within a pixel is already met, whichever way it lies.
    .filter(({ gap, turn }) => gap < 1 || turn <= MAX_EXTENSION_TURN_RADIANS);
  return minBy(reachable, ({ gap, turn }) => gap * (1 + turn))?.point ?? tip.point;
}
