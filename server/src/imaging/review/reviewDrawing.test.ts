import { describe, expect, test } from 'vitest';
import type { Point } from '../../../../common/geometry';
import type { Level } from '../../../../common/levels';
import { A4, PAPER } from '../../../../dev/testing/deskScenes';
import { chanceFrom, times } from '../../../../dev/testing/deskScenesChance';
import { DESKS } from '../../../../dev/testing/deskScenesDesks';
import { PAGE_CENTRE, photoOfPage, scribble } from '../../../../dev/testing/deskScenesDrawings';
import { box, oval, type Mark } from '../../../../dev/testing/deskScenesPaint';
import { hand } from '../../../../dev/testing/deskScenesThings';
import type { RgbImage } from '../raster/readImage';
import { reviewDrawing } from './reviewDrawing';

const ring = (colour: string, width: number, across = 120): Mark => ({
  points: oval(PAGE_CENTRE, across),
  colour,
  width,
});
const disc = (colour: string): Mark => ({ points: oval(PAGE_CENTRE, 90), colour });
const shadow = (blur: number): Mark => ({
  points: box({ x: 150, y: 260 }, 110, 260, 0.4),
  colour: 'black',
  opacity: 0.45,
  blur,
});
const ruling = times(34, row => ({
  points: [0, A4.width].map(x => ({ x, y: 20 + row * 8 })),
  colour: '#8fb0d8',
  width: 0.3,
}));

const reviewOf = async (marks: Mark[], level: Level = 'kid', desk?: string) =>
  reviewDrawing(await photoOfPage(marks, desk), { level, language: 'en' });

const feedbackOf = async (marks: Mark[], level?: Level) => (await reviewOf(marks, level))?.feedback;

async function scanOf(marks: Mark[], desk?: string) {
  const review = await reviewOf(marks, 'kid', desk);
  if (!review) throw new Error('No drawing was seen');
  return review.scan;
}

/** The scan's colour at a place on the sheet, given in millimetres. */
function colourAt({ data, width, height }: RgbImage, { x, y }: Point) {
  const pixel = Math.round((y / A4.height) * height) * width + Math.round((x / A4.width) * width);
  return [...data.subarray(pixel * 3, pixel * 3 + 3)];
}

describe('whether there is a drawing', () => {
  test.each<[string, Mark[]]>([
    ['a blank sheet', []],
    ['a blank sheet under a soft shadow', [shadow(8)]],
    ['a blank sheet under a hard shadow', [shadow(1)]],
    ['a blank sheet under a hand', hand(chanceFrom(1), A4)],
    ['a blank ruled sheet', ruling],
    ['a wooden desk', DESKS.lightWood(chanceFrom(1))],
    ['a stone floor', DESKS.speckled(chanceFrom(1))],
    ['a checked cloth', DESKS.checked(chanceFrom(1))],
  ])('%s has none', async (_, marks) => {
    expect(await feedbackOf(marks)).toBeUndefined();
  });

  test.each<[string, Mark[]]>([
    ["a toddler's scribble", [scribble(1, '#c22')]],
    ['one faint pencil circle', [ring('#c4c2bc', 0.6)]],
    [
      'a row of straight lines',
      times(14, i => ({
        points: [60, 200].map(y => ({ x: 25 + i * 12, y })),
        colour: '#26c',
        width: 1,
      })),
    ],
    ['a circle on ruled paper', [...ruling, ring('#777', 0.6)]],
  ])('%s is one', async (_, marks) => {
    expect(await feedbackOf(marks)).toBeDefined();
  });
});

describe('the scan', () => {
  test("has the sheet's proportions", async () => {
    const { width, height } = await scanOf([ring('#333', 1)]);
    expect(width / height).toBeCloseTo(A4.width / A4.height, 1);
  });

  test('is white where a shadow fell', async () => {
    const scan = await scanOf([ring('#333', 1), shadow(8)]);
    expect(Math.min(...colourAt(scan, { x: 150, y: 260 }))).toBeGreaterThan(245);
  });

  test.each([
    ['pale crayon', '#eadf9c'],
    ['grey tone', '#aaa8a4'],
  ])('keeps a broad area of %s', async (_, colour) => {
    const scan = await scanOf([disc(colour)]);
    expect(Math.min(...colourAt(scan, PAGE_CENTRE))).toBeLessThan(200);
  });

  test('keeps softly smudged shading', async () => {
    const scan = await scanOf([ring('#555', 1), { ...disc('#888'), blur: 8 }]);
    expect(Math.min(...colourAt(scan, PAGE_CENTRE))).toBeLessThan(200);
  });

  test('keeps a sky that is coloured right to the edge of the sheet', async () => {
    const sky = { points: box({ x: 105, y: 20 }, A4.width, 40), colour: '#6af' };
    const [red, , blue] = colourAt(await scanOf([sky, ring('#555', 1)]), { x: 105, y: 35 });
    expect(blue - red).toBeGreaterThan(100);
  });

  test.each<[string, Mark[]]>([
    ['a pale box', [{ points: box(PAGE_CENTRE, 170, 120), colour: '#c0d4ea' }]],
    [
      'a window in a wall',
      [
        { points: box(PAGE_CENTRE, 190, 150), colour: '#a33' },
        { points: box(PAGE_CENTRE, 150, 105), colour: PAPER },
      ],
    ],
  ])('is not cropped to %s in the drawing', async (_, marks) => {
    const { width, height } = await scanOf(marks, PAPER);
    expect([width, height]).toEqual([768, 1024]);
  });
});

describe('the feedback', () => {
  test.each([
    ['red', '#d22730'],
    ['orange', '#ee8222'],
    ['yellow', '#ecd535'],
    ['green', '#3c9c48'],
    ['blue', '#2a62c4'],
    ['purple', '#7a3ba6'],
    ['pink', '#ea8cb4'],
    ['brown', '#7c4c28'],
  ])('names %s crayon', async (name, colour) => {
    expect(await feedbackOf([scribble(1, colour)])).toContain(`this colour: ${name}.`);
  });

  test('names no colour for pencil under a warm lamp', async () => {
    const lamp = { points: oval(PAGE_CENTRE, 900), colour: '#b06010', opacity: 0.15 };
    expect(await feedbackOf([ring('#555', 1), lamp])).not.toContain('colour');
  });

  test('does not name the colour of a hand that holds the sheet', async () => {
    expect(await feedbackOf([ring('#555', 1), ...hand(chanceFrom(1), A4)])).not.toContain('colour');
  });

  test.each<[string, Mark[], string]>([
    ['bold lines', [ring('#111', 2)], 'lines are bold'],
    ['light lines', [ring('#b8b6b0', 0.6)], 'lines are light'],
    ['tone', [disc('#888')], 'areas of tone'],
    ['a small drawing', [ring('#333', 1, 40)], 'try drawing larger'],
    [
      'a full page',
      [{ points: oval(PAGE_CENTRE, 180, 260), colour: '#333', width: 1 }],
      'good use of the page',
    ],
  ])('tells a teen of %s', async (_, marks, words) => {
    expect(await feedbackOf(marks, 'teen')).toContain(words);
  });
});
