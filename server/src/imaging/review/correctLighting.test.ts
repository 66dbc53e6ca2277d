import { expect, test } from 'vitest';
import { getWhiteness } from '../../../../common/paper/colour';
import { rectangle } from '../../../../common/paper/quad';
import { A4, photographPlainDesk } from '../../../../dev/testing/desk/scenes';
import { PAGE_CENTRE } from '../../../../dev/testing/desk/drawings';
import { box, oval, type Mark } from '../../../../dev/testing/desk/paint';
import { readColour } from '../../../../dev/testing/lostMarks';
import { correctLighting } from './correctLighting';

const PAGE = rectangle(A4.width, A4.height);
const MARGIN = { x: 20, y: 280 };

const paintPage = (colour: string): Mark => ({ points: PAGE, colour });

/** The corrected page, at one pixel a millimetre. */
const correctPage = async (marks: Mark[]) =>
  correctLighting(await photographPlainDesk({ corners: PAGE, frame: A4, marks }));

test.each([
  ['in dim light', '#8a8884'],
  ['under a warm lamp', '#d8c8b4'],
])('makes paper white %s', async (_, colour) => {
  const scan = await correctPage([paintPage(colour)]);
  expect(getWhiteness(readColour(scan, PAGE_CENTRE))).toBeGreaterThan(240);
});

test('lightens the dim end of a page', async () => {
  const dimEnd = { points: box(MARGIN, 600, 200), colour: 'black', opacity: 0.3, blur: 50 };
  expect(getWhiteness(readColour(await correctPage([dimEnd]), MARGIN))).toBeGreaterThan(230);
});

test.each<[string, Mark]>([
  ['a pale grey fill', { points: box(PAGE_CENTRE, 120, 140), colour: '#d2d0cb' }],
  ['a grey fill over most of the page', { points: box(PAGE_CENTRE, 200, 220), colour: '#d2d0cb' }],
  [
    'a broad, soft band of tone',
    { points: box(PAGE_CENTRE, 400, 150), colour: '#b8b6b2', blur: 20 },
  ],
  ['pale crayon', { points: oval(PAGE_CENTRE, 120), colour: '#eadf9c' }],
  ['smudged shading', { points: oval(PAGE_CENTRE, 70), colour: '#999', blur: 15 }],
])('keeps %s darker than the paper', async (_, mark) => {
  const scan = await correctPage([mark]);
  const [paper, fill] = [MARGIN, PAGE_CENTRE].map(point => getWhiteness(readColour(scan, point)));
  expect(paper - fill).toBeGreaterThan(18);
});

test('keeps yellow paper yellow', async () => {
  const [red, , blue] = readColour(await correctPage([paintPage('#f0e080')]), PAGE_CENTRE);
  expect(red - blue).toBeGreaterThan(100);
});

test('keeps a line of chalk lighter than grey paper', async () => {
  const chalk = { points: box(PAGE_CENTRE, 100, 4), colour: '#f2f0ea' };
  const scan = await correctPage([paintPage('#8c8c8c'), chalk]);
  const [paper, line] = [MARGIN, PAGE_CENTRE].map(point => getWhiteness(readColour(scan, point)));
  expect(line - paper).toBeGreaterThan(70);
});
