import { describe, expect, test } from 'vitest';
import type { Level } from '../../../../common/levels';
import { getWhiteness } from '../../../../common/paper/colour';
import { rectangle } from '../../../../common/paper/quad';
import { A4, PAPER } from '../../../../dev/testing/desk/scenes';
import { createChance, times } from '../../../../dev/testing/desk/chance';
import { DESKS } from '../../../../dev/testing/desk/desks';
import { PAGE_CENTRE, photographPage, drawScribble } from '../../../../dev/testing/desk/drawings';
import { box, oval, type Mark } from '../../../../dev/testing/desk/paint';
import { paintHand } from '../../../../dev/testing/desk/things';
import { readColour } from '../../../../dev/testing/lostMarks';
import { reviewDrawing } from './reviewDrawing';

const drawRing = (colour: string, width: number, across = 120): Mark => ({
  points: oval(PAGE_CENTRE, across),
  colour,
  width,
});
const RING = drawRing('#555', 1);
const SHADOW = {
  points: box({ x: 150, y: 260 }, 110, 260, 0.4),
  colour: 'black',
  opacity: 0.45,
  blur: 1,
};
const RULING = times(34, row => ({
  points: [0, A4.width].map(x => ({ x, y: 20 + row * 8 })),
  colour: '#8fb0d8',
  width: 0.3,
}));
const THUMBS = [0, A4.width].map(x => ({ points: oval({ x, y: 25 }, 60, 24), colour: '#e0ac8a' }));

const review = async (marks: Mark[], level: Level = 'kid', desk?: string) =>
  reviewDrawing(await photographPage(marks, desk), { level, language: 'en' });

describe('whether there is a drawing', () => {
  test.each<[string, Mark[]]>([
    ['a blank sheet under a hard shadow', [SHADOW]],
    ['a blank sheet under a hand', paintHand(createChance(1), A4)],
    ['a blank ruled sheet', RULING],
    ['a wooden desk', DESKS.lightWood(createChance(1))],
    ['a stone floor', DESKS.speckled(createChance(1))],
    ['a checked cloth', DESKS.checked(createChance(1))],
  ])('%s has none', async (_, marks) => {
    expect((await review(marks))?.feedback).toBeUndefined();
  });

  test('a circle on ruled paper is one', async () => {
    expect(await review([...RULING, drawRing('#777', 0.6)])).toBeDefined();
  });

  test('a scribble on paper that fills the photo is one', async () => {
    expect(await review([drawScribble(1, '#c22')], 'kid', PAPER)).toBeDefined();
  });
});

test('the scan deepens faint pencil', async () => {
  const line = {
    points: [40, 170].map(x => ({ x, y: PAGE_CENTRE.y })),
    colour: '#d4d2cc',
    width: 1,
  };
  const scan = (await review([line]))?.scan;
  const centre = scan && readColour(scan, { x: scan.width / 2, y: scan.height / 2 });
  expect(centre && getWhiteness(centre)).toBeLessThan(215);
});

describe('the feedback', () => {
  test.each<[string, Mark]>([
    ['a warm lamp', { points: oval(PAGE_CENTRE, 900), colour: '#b06010', opacity: 0.15 }],
    ['yellow paper', { points: rectangle(A4.width, A4.height), colour: '#f0dc5a' }],
    [
      'a crayon lying on the page',
      { points: box({ x: 100, y: 240 }, 90, 8, 0.3), colour: '#d22730' },
    ],
  ])('does not praise the colour of %s', async (_, mark) => {
    expect((await review([mark, RING]))?.feedback).not.toContain('colour');
  });

  test('does not take pencil over orange for brown', async () => {
    const fill = { points: oval(PAGE_CENTRE, 120), colour: '#ee8222' };
    const lines = [30, 50, 70, 90, 110].map(across => drawRing('#444', 1, across));
    expect((await review([fill, ...lines]))?.feedback).toContain('this colour: orange.');
  });

  test('names the colour of a sky, and not of the thumbs on it', async () => {
    const sky = { points: rectangle(A4.width, 50), colour: '#5b9be0' };
    expect((await review([sky, RING, ...THUMBS]))?.feedback).toContain('this colour: blue.');
  });

  test.each<[string, Mark, string]>([
    ['bold lines', drawRing('#111', 2), 'lines are bold'],
    ['light lines', drawRing('#b8b6b0', 0.6), 'lines are light'],
    ['tone', { points: oval(PAGE_CENTRE, 90), colour: '#888' }, 'areas of tone'],
    ['a small drawing', drawRing('#333', 1, 40), 'try drawing larger'],
    [
      'a full page',
      { points: oval(PAGE_CENTRE, 170, 250), colour: '#777', width: 1 },
      'good use of the page',
    ],
  ])('tells a teen of %s', async (_, mark, words) => {
    expect((await review([mark], 'teen'))?.feedback).toContain(words);
  });
});
