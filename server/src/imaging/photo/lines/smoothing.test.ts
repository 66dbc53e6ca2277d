import { expect, test } from 'vitest';
import { measureBounds, distance } from '../../../../../common/geometry';
import { flattenPath } from '../../../sketchbook/format/readSketch';
import { densify } from '../../../sketchbook/strokes/regions';
import { isRing } from '../../raster/lines';
import { smoothLine } from './smoothing';

const TOLERANCE = 2.5;
const drawPath = (pathData: string) => densify(flattenPath(pathData)[0], 1);

test('a trembling line comes out straight', () => {
  const trembling = drawPath('M0 0 H200').map(({ x }) => ({
    x,
    y: 2 * Math.sin((x * Math.PI) / 4),
  }));

  expect(measureBounds(smoothLine(trembling, TOLERANCE)).height).toBeLessThan(1);
});

test('a corner stays sharp', () => {
  const gaps = smoothLine(drawPath('M0 0 H100 V100'), TOLERANCE).map(point =>
    distance(point, { x: 100, y: 0 }),
  );

  expect(Math.min(...gaps)).toBeLessThan(1);
});

test('most of a circle becomes a whole one', () => {
  expect(isRing(smoothLine(drawPath('M120 0 A60 60 0 1 1 80 0'), TOLERANCE))).toBe(true);
});

test('half a circle stays open', () => {
  expect(isRing(smoothLine(drawPath('M0 0 A60 60 0 0 1 120 0'), TOLERANCE))).toBe(false);
});
