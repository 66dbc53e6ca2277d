import { expect, test } from 'vitest';
import type { Region } from '../../../sketchbook/strokes/regions';
import { distanceTransform } from '../../raster/filters';
import type { Candidate } from '../lines/candidateLines';
import { fillPolygons } from '../lines/contours';
import { placePath } from '../shapes';
import { VIEW } from '../view';
import { favourLegLines } from './legs';

const FAINT = 2;

const toLine = (path: string) => placePath(path, { origin: { x: 0, y: 0 }, scale: 1, tilt: 0 });
const createFaintLine = (path: string): Candidate => ({ line: toLine(path), clarity: FAINT });

function createBody(isInPhoto: Region = () => true) {
  const rings = [toLine('M150 50 H350 V450 H150 Z')];
  return { rings, depth: distanceTransform(fillPolygons(rings, VIEW)), isInPhoto };
}

const BETWEEN_LEGS = createFaintLine('M250 340 V440');

test('an upright line that reaches the feet counts as clearer than it looks', () => {
  const [{ clarity }] = favourLegLines(createBody(), [BETWEEN_LEGS], []);

  expect(clarity).toBeGreaterThan(FAINT);
});

test.each([
  ['ends on the chest', 'M250 200 V300'],
  ['slants across the legs', 'M190 360 L310 440'],
  ['is as short as a toe', 'M250 400 V430'],
  ['runs just inside the outline', 'M165 340 V440'],
])('a line that %s stays faint', (_, path) => {
  const [{ clarity }] = favourLegLines(createBody(), [createFaintLine(path)], []);

  expect(clarity).toBe(FAINT);
});

test('an animal that the photo cuts off gets no legs', () => {
  const body = createBody(({ y }) => y < 445);

  const [{ clarity }] = favourLegLines(body, [BETWEEN_LEGS], []);

  expect(clarity).toBe(FAINT);
});

test('the shadow beside a leg is not drawn as a second line', () => {
  const shadow = createFaintLine('M235 340 V440');

  expect(favourLegLines(createBody(), [BETWEEN_LEGS], [shadow])).not.toContain(shadow);
});
