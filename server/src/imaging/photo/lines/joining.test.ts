import { expect, test } from 'vitest';
import { flattenPath } from '../../../sketchbook/format/readSketch';
import { densify } from '../../../sketchbook/strokes/regions';
import { extendToMeet, joinLines } from './joining';
import { getLastPoint, isRing } from '../../raster/lines';

const LIMITS = { maxGapPx: 12, maxBendRadians: 0.8 };
const drawPath = (pathData: string) => flattenPath(pathData).map(line => densify(line, 1));

test('pieces that carry on from one another become one line, whichever way they run', () => {
  expect(joinLines(drawPath('M0 0 H40 M90 0 H48 M98 0 H140'), LIMITS)).toHaveLength(1);
});

test('pieces that meet at a corner stay apart', () => {
  expect(joinLines(drawPath('M0 0 H40 M44 4 V50'), LIMITS)).toHaveLength(2);
});

test('a circle with a small gap is closed', () => {
  const [circle] = joinLines(drawPath('M104 0 A60 60 0 1 1 96 0'), LIMITS);

  expect(isRing(circle)).toBe(true);
});

test('a loose end reaches a line just ahead of it', () => {
  const [line, wall] = drawPath('M0 50 H40 M50 0 V100');

  expect(getLastPoint(extendToMeet(line, [wall], 20))).toEqual({ x: 50, y: 50 });
});

test('a loose end does not turn aside to a line beside it', () => {
  const [line, neighbour] = drawPath('M0 50 H40 M0 60 H40');

  expect(getLastPoint(extendToMeet(line, [neighbour], 20))).toEqual({ x: 40, y: 50 });
});
