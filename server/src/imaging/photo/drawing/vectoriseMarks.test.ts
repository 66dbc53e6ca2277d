import { expect, test } from 'vitest';
import { measureBounds, distance } from '../../../../../common/geometry';
import type { Region } from '../../../sketchbook/strokes/regions';
import { vectoriseMarks } from './vectoriseMarks';
import { createPlane, indexToPoint } from '../../raster/plane';
import { VIEW } from '../view';

const CENTRE = { x: 250, y: 250 };
const createMarks = (region: Region) =>
  createPlane(VIEW, pixel => Number(region(indexToPoint(VIEW, pixel))));

test('a thick ring is one stroke down its middle', () => {
  const { strokes } = vectoriseMarks(
    createMarks(point => Math.abs(distance(point, CENTRE) - 100) < 6),
  );

  const strays = strokes[0].map(point => Math.abs(distance(point, CENTRE) - 100));
  expect(strokes).toHaveLength(1);
  expect(Math.max(...strays)).toBeLessThan(2);
});

test('strokes carry straight on through a crossing', () => {
  const isOnAxis: Region = ({ x, y }) => Math.abs(x - CENTRE.x) < 4 || Math.abs(y - CENTRE.y) < 4;

  const { strokes } = vectoriseMarks(
    createMarks(point => isOnAxis(point) && distance(point, CENTRE) < 150),
  );

  const thicknesses = strokes.map(measureBounds).map(box => Math.min(box.width, box.height));
  expect(strokes).toHaveLength(2);
  expect(Math.max(...thicknesses)).toBeLessThan(4);
});

test('a solid disc is a dot and no stroke', () => {
  const { strokes, dots } = vectoriseMarks(createMarks(point => distance(point, CENTRE) < 9));

  expect([strokes.length, dots.length]).toEqual([0, 1]);
});
