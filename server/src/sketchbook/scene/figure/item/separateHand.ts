import { maxBy } from 'es-toolkit';
import { distance, type Point } from '../../../../../../common/geometry';
import type { Shape } from '../../../format/sketch';
import type { Subject } from '../../../library/subjects';
import { findShapesAround, isClosed, samplePoints } from '../../geometry/measure';
import { findPartShapes } from '../../parts';

/** A wrist is about this far from the middle of its hand. */
const WRIST_DISTANCE = 62;

/** Cuts an arm that is one outline with its hand at the wrist, so that a thing can lie between. */
export function separateHand(figure: Subject, hand: Point): Subject {
  const [arm] = findShapesAround(hand, findPartShapes(figure, ['arms'])).filter(isClosed);
  const isSeparate = findShapesAround(hand, findPartShapes(figure, ['hands'])).length > 0;
  if (!arm || isSeparate) return figure;
  const shapes = figure.shapes.flatMap(shape => (shape === arm ? cutAtWrist(arm, hand) : shape));
  return { ...figure, shapes };
}

function cutAtWrist(arm: Shape, hand: Point): Shape[] {
  const ring = samplePoints(arm);
  const shoulder = ring.indexOf(maxBy(ring, point => distance(point, hand)) ?? ring[0]);
  const points = [...ring.slice(shoulder), ...ring.slice(1, shoulder)];
  const isOnHand = (point: Point) => distance(point, hand) < WRIST_DISTANCE;
  const [first, last] = [points.findIndex(isOnHand), points.findLastIndex(isOnHand)];
  if (first <= 0 || first === last) return [arm];
  return [
    { ...arm, points: [...points.slice(last), ...points.slice(0, first + 1)], pieces: [] },
    {
      ...arm,
      points: points.slice(first, last + 1),
      part: 'hands',
      facts: arm.holds?.find(({ name }) => name === 'hands'),
      holds: [],
      pieces: [{ from: 0, movement: 'hand' }],
    },
  ];
}
