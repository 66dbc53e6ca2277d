import { expect, test } from 'vitest';
import { rectangle, type Quad } from '../../../../common/paper/quad';
import { A4, PAPER, photographPlainDesk } from '../../../../dev/testing/desk/scenes';
import { times } from '../../../../dev/testing/desk/chance';
import { PAGE_CENTRE } from '../../../../dev/testing/desk/drawings';
import { box, oval, type Mark } from '../../../../dev/testing/desk/paint';
import { splitChannels } from './channels';
import { isWholeSheet } from './checkCrop';
import { cropPage } from './cropPage';
import { maskForeground } from './desk';

const OUTLINE = { x: 0.1, y: 0.07, width: 0.8, height: 0.86 };
const DESK = '#7a5230';
const PIXELS_PER_MM = 1.7;
const CORNERS = locateBelow(0);

/** The corners in the photo of the page below a line this many millimetres from its top. */
function locateBelow(top: number): Quad {
  const locate = (x: number, y: number) => ({
    x: 60 + x * PIXELS_PER_MM,
    y: 65 + y * PIXELS_PER_MM,
  });
  return [locate(0, top), locate(A4.width, top), locate(A4.width, A4.height), locate(0, A4.height)];
}

const paintTop = (colour: string, height: number): Mark => ({
  points: rectangle(A4.width, height),
  colour,
});
const photograph = (marks: Mark[], desk = DESK) =>
  photographPlainDesk({ corners: CORNERS, marks, desk });

async function checkQuad(quad: Quad, marks: Mark[], desk?: string) {
  const photo = await splitChannels(await photograph(marks, desk), 640);
  return isWholeSheet(quad, photo, maskForeground(photo));
}

test.each([
  ['white paper', []],
  ['black paper', [paintTop('#202022', A4.height)]],
])('crops %s at its own corners', async (_, marks) => {
  const { crop } = await cropPage(await photograph(marks), OUTLINE);
  const nearCorners = CORNERS.map(({ x, y }) => ({
    x: expect.closeTo(x, -1),
    y: expect.closeTo(y, -1),
  }));
  expect(crop).toEqual(nearCorners);
});

test.each([
  ['a band of sky', [paintTop('#6af', 40)]],
  ['paint all over', [paintTop('#3c9c48', A4.height), paintTop('#6af', 200)]],
])('crops a page with %s a little outside its edge', async (_, marks) => {
  const { crop = CORNERS } = await cropPage(await photograph(marks), OUTLINE);
  const marginMm = (CORNERS[0].y - crop[0].y) / PIXELS_PER_MM;
  expect(marginMm).toBeGreaterThan(1.5);
  expect(marginMm).toBeLessThan(5);
});

test('takes the page itself for a whole sheet', async () => {
  expect(await checkQuad(CORNERS, [])).toBe(true);
});

test("does not cut off a band that has nearly the desk's colour", async () => {
  expect(await checkQuad(locateBelow(20), [paintTop('#6a4629', 20)])).toBe(false);
});

test('does not cut off a mark that lies against one side', async () => {
  const mark = { points: box({ x: 105, y: -5 }, 100, 10), colour: '#2a1a0e' };
  expect(await checkQuad(CORNERS, [mark])).toBe(false);
});

test('does not cut off a sky that runs out of the photo', async () => {
  const sky = { points: box({ x: 105, y: -50 }, 400, 100), colour: '#27408b' };
  expect(await checkQuad(CORNERS, [sky])).toBe(false);
});

test('does not crop on a patterned cloth, where crayon could pass for the pattern', async () => {
  const stripes = times(12, row => ({
    points: box({ x: 105, y: 15 + row * 24 }, 400, 12),
    colour: '#d8b088',
  }));
  expect(await checkQuad(CORNERS, [...stripes, paintTop(PAPER, A4.height)])).toBe(false);
});

test('does not crop to a shape that no paper has', async () => {
  expect(await checkQuad(locateBelow(70), [paintTop(DESK, 70)])).toBe(false);
});

test('does not crop to a painted box on white paper that fills the photo', async () => {
  expect(await checkQuad(CORNERS, [paintTop('#a33', A4.height)], PAPER)).toBe(false);
});

test('does not crop to a border drawn on yellow paper that fills the photo', async () => {
  expect(await checkQuad(CORNERS, [paintTop('#f0dc5a', A4.height)], '#f0dc5a')).toBe(false);
});

const SMALL_WALL = [
  paintTop('#27408b', A4.height),
  { points: box(PAGE_CENTRE, 110, 150), colour: PAPER },
  { points: oval({ x: 170, y: 30 }, 30), colour: '#ecd535' },
];

test('does not crop to a white wall that is far smaller than the outline', async () => {
  const { crop } = await cropPage(await photograph(SMALL_WALL, '#27408b'), OUTLINE);
  expect(crop).toBeUndefined();
});

test('crops to a small sheet that fills a small outline', async () => {
  const outline = { x: 0.3, y: 0.3, width: 0.4, height: 0.4 };
  const { crop } = await cropPage(await photograph(SMALL_WALL, '#27408b'), outline);
  expect(crop).toBeDefined();
});
