import { expect, test } from 'vitest';
import { flattenPath } from '../../sketchbook/format/readSketch';
import { densify } from '../../sketchbook/strokes/regions';
import { joined, reachingTo } from './joining';
import { getLastPoint, isRing } from '../raster/lines';

const JOINTS = { widestGap: 12, sharpestBend: 0.8 };
const drawn = (pathData: string) => flattenPath(pathData).map(line => densify(line, 1));

test('pieces that carry on from one another become one line, whichever way they run', () => {
  expect(joined(drawn('M0 0 H40 M90 0 H48 M98 0 H140'), JOINTS)).toHaveLength(1);
});

test('pieces that meet at a corner stay apart', () => {
  expect(joined(drawn('M0 0 H40 M44 4 V50'), JOINTS)).toHaveLength(2);
});

test('a circle with a small gap is closed', () => {
  const [circle] = joined(drawn('M104 0 A60 60 0 1 1 96 0'), JOINTS);

  expect(isRing(circle)).toBe(true);
});

test('a loose end reaches a line just ahead of it', () => {
  const [line, wall] = drawn('M0 50 H40 M50 0 V100');

  expect(getLastPoint(reachingTo([wall], line, 20))).toEqual({ x: 50, y: 50 });
});

test('a loose end does not turn aside to a line beside it', () => {
  const [line, neighbour] = drawn('M0 50 H40 M0 60 H40');

  expect(getLastPoint(reachingTo([neighbour], line, 20))).toEqual({ x: 40, y: 50 });
});
