import {
  measureCornerError,
  PAPER,
  photographPlainDesk,
  photographRandomDesk,
  judgeOutline,
} from '../../dev/testing/desk/scenes';
import { box, oval } from '../../dev/testing/desk/paint';
import { findSheet } from './findSheet';
import type { Pixels } from './pixels';
import { mapQuad, rectangle, type Quad } from './quad';

const corners: Quad = [
  { x: 130.3, y: 110.6 },
  { x: 390.8, y: 140.2 },
  { x: 400.5, y: 540.4 },
  { x: 70.1, y: 500.7 },
];
const SHEET_CENTRE = { x: 105, y: 148 };
const TOP_SHEET = { points: rectangle(210, 297), colour: PAPER };

function measureError(pixels: Pixels) {
  const found = findSheet(pixels);
  return found ? measureCornerError(found, corners) : Infinity;
}

test('finds the corners of a tilted sheet to within half a pixel', async () => {
  expect(measureError(await photographPlainDesk({ corners }))).toBeLessThan(0.5);
});

test('starts from the top left when the sheet lies upside down', async () => {
  const [a, b, c, d] = corners;
  const found = findSheet(await photographPlainDesk({ corners: [c, d, a, b] }));
  expect(found?.[0]).toEqual({ x: expect.closeTo(a.x, 0), y: expect.closeTo(a.y, 0) });
});

test('finds a corner that lies under a hand', async () => {
  const hand = { points: oval({ x: 210, y: 297 }, 130), colour: '#d9a584' };
  expect(measureError(await photographPlainDesk({ corners, marks: [hand] }))).toBeLessThan(1);
});

test('does not take the edge of a shadow for a side', async () => {
  const points = box({ x: 105, y: 330 }, 600, 200);
  const shadow = { points, colour: 'black', opacity: 0.45, blur: 1 };
  expect(measureError(await photographPlainDesk({ corners, marks: [shadow] }))).toBeLessThan(1);
});

test('finds a sheet on a desk that is nearly as light', async () => {
  expect(measureError(await photographPlainDesk({ corners, desk: '#dcd8d0' }))).toBeLessThan(2);
});

test('reads BGRA pixels as it reads RGB', async () => {
  const rgb = await photographPlainDesk({ corners });
  const data = new Uint8Array(rgb.width * rgb.height * 4).map((_, i) =>
    i % 4 === 3 ? 255 : rgb.data[(i >> 2) * 3 + 2 - (i % 4)],
  );
  expect(findSheet({ ...rgb, data, channels: 4 })).toEqual(findSheet(rgb));
});

test('finds nothing when a corner is out of view', async () => {
  const shifted = mapQuad(corners, ({ x, y }) => ({ x: x - 110, y }));
  expect(findSheet(await photographPlainDesk({ corners: shifted }))).toBeUndefined();
});

test('does not take a drawn rectangle for a sheet', async () => {
  const outline = box(SHEET_CENTRE, 160, 220);
  const marks = [{ points: [...outline, outline[0]], colour: 'black', width: 4 }];
  expect(findSheet(await photographPlainDesk({ corners, desk: PAPER, marks }))).toBeUndefined();
});

test('does not take the edge of a painted sky for a side', async () => {
  const sky = { points: box({ x: 105, y: 25 }, 210, 50), colour: '#6af' };
  expect(measureError(await photographPlainDesk({ corners, marks: [sky] }))).toBeLessThan(1);
});

test('finds a page that is half coloured in', async () => {
  const crayon = { points: box({ x: 105, y: 75 }, 210, 150), colour: '#1a9c40' };
  expect(measureError(await photographPlainDesk({ corners, marks: [crayon] }))).toBeLessThan(1);
});

test('finds a yellow page', async () => {
  const page = { points: rectangle(210, 297), colour: '#f2df55' };
  expect(measureError(await photographPlainDesk({ corners, marks: [page] }))).toBeLessThan(1);
});

test('finds the sheet, and not the pale mat under it', async () => {
  const mat = { points: box(SHEET_CENTRE, 260, 350, 0.03), colour: '#dcdcd2' };
  expect(
    measureError(await photographPlainDesk({ corners, marks: [mat, TOP_SHEET] })),
  ).toBeLessThan(2);
});

test.each([
  ['shifted', box({ x: 117, y: 160 }, 210, 297)],
  ['askew', box({ x: 110, y: 153 }, 210, 297, 0.09)],
])('finds nothing when a second sheet lies %s underneath', async (_, points) => {
  const marks = [{ points, colour: PAPER }];
  expect(findSheet(await photographPlainDesk({ corners, marks }))).toBeUndefined();
});

test('finds a sheet that is taped down at its corners', async () => {
  const marks = rectangle(210, 297).map((corner, i) => ({
    points: box(corner, 50, 19, i % 2 === 0 ? -0.8 : 0.8),
    colour: '#e6dcc0',
  }));
  expect(measureError(await photographPlainDesk({ corners, marks }))).toBeLessThan(1);
});

test('finds a corner under a hand that has the colour of the desk', async () => {
  const hand = { points: oval({ x: 210, y: 297 }, 100), colour: '#7a5230' };
  expect(measureError(await photographPlainDesk({ corners, marks: [hand] }))).toBeLessThan(1);
});

test('does not take a coloured book for a sheet', async () => {
  const book = { points: box(SHEET_CENTRE, 220, 305), colour: '#e0b030' };
  expect(findSheet(await photographPlainDesk({ corners, marks: [book] }))).toBeUndefined();
});

test.each([
  [1, 1],
  [640, 1],
  [3, 640],
])('finds nothing in a picture of %i by %i pixels', (width, height) => {
  const data = new Uint8Array(width * height * 3).fill(200);
  expect(findSheet({ data, width, height, channels: 3 })).toBeUndefined();
});

test('finds nine sheets in ten among clutter, shadows and hands', async () => {
  const scenes = await Promise.all(
    Array.from({ length: 10 }, (_, seed) => photographRandomDesk(seed)),
  );
  const found = scenes.filter(
    scene => judgeOutline(findSheet(scene.pixels), scene.corners, scene.pixels) === 'found',
  );
  expect(found.length).toBeGreaterThanOrEqual(9);
});
