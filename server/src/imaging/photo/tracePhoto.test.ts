import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { measureBounds, getCentre } from '../../../../common/geometry';
import { CANVAS, getAllStrokes, type Stroke } from '../../../../common/guide';
import { LEVELS, type Level } from '../../../../common/levels';
import { parsePath } from '../../../../common/path';
import texts from '../../../text/en/photo.json';
import { densify } from '../../sketchbook/strokes/regions';
import { isValidGuide } from '../../sketchbook/steps/validGuide';
import { readImage } from '../raster/readImage';
import type { CutOut } from './cutOut';
import { createPlane } from '../raster/plane';
import { tracePhoto } from './tracePhoto';

/** SVG for a photo, and for the part of it that the model would cut out. */
type Scene = { shows: string; subject: string };

const WALL = '<rect width="400" height="400" fill="#e8e4dc"/>';
const DISC = '<circle cx="200" cy="200" r="140"/>';
const SHEET = '<path d="M50 40 L360 50 L350 370 L40 360 Z"/>';
const DESK = `<rect width="400" height="400" fill="#6b4a2b"/><g fill="white">${SHEET}</g>`;
const SMILEY = `<g fill="none" stroke="#223" stroke-width="7"><circle cx="200" cy="200" r="110"/>
  <path d="M145 230 Q200 290 255 230"/></g>
  <circle cx="160" cy="170" r="5"/><circle cx="240" cy="170" r="5"/>`;

const ballWith = (marks = ''): Scene => ({
  shows: `${WALL}<clipPath id="ball">${DISC}</clipPath><g fill="#e8902c">${DISC}</g>
    <g clip-path="url(#ball)">${marks}</g>`,
  subject: DISC,
});
const repeated = (count: number, svgOf: (i: number) => string) =>
  Array.from({ length: count }, (_, i) => svgOf(i)).join('');
const STRIPED_BALL = ballWith(
  repeated(6, i => `<rect y="${85 + i * 42}" width="400" height="21" fill="#9fe0ff"/>`),
);

async function photoOf(svg: string) {
  const file = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400">${svg}</svg>`;
  const png = await sharp(Buffer.from(file)).png().toBuffer();
  return readImage(png.toString('base64'));
}

async function trace({ shows, subject }: Scene, level: Level = 'kid', attempt = 0) {
  const shape = await photoOf(subject);
  const cutOut: CutOut = async () => createPlane(shape, pixel => 1 - shape.data[pixel * 3] / 255);
  return tracePhoto(await photoOf(shows), cutOut, { level, language: 'en', attempt });
}

const stepsOf = async (...wanted: Parameters<typeof trace>) =>
  (await trace(...wanted)) ?? expect.unreachable('The photo was refused');
const pictureOf = async (...wanted: Parameters<typeof trace>) =>
  getAllStrokes({ steps: await stepsOf(...wanted) });
const boxOf = (...strokes: Stroke[]) => measureBounds(strokes.flatMap(({ d }) => parsePath(d)));

describe('a real thing', () => {
  test.each(LEVELS)('a plain ball makes a valid %s guide', async level => {
    const steps = await stepsOf(ballWith(), level);

    expect(isValidGuide({ title: texts.title, steps }, level)).toBe(true);
  });

  test('a small subject in a corner is drawn large, in the middle of the page', async () => {
    const subject = '<circle cx="80" cy="90" r="45"/>';

    const box = boxOf(...(await pictureOf({ shows: WALL + subject, subject })));

    expect(box.width).toBeGreaterThan(0.8 * CANVAS);
    expect(Math.abs(getCentre(box).x - CANVAS / 2)).toBeLessThan(15);
  });

  test('the outline stays open where the photo cuts the subject off', async () => {
    const subject = '<circle cx="200" cy="380" r="170"/>';

    const picture = await pictureOf({ shows: WALL + subject, subject });

    const middle = picture
      .flatMap(({ d }) => densify(parsePath(d), 10))
      .filter(({ x }) => x > 300 && x < 700);
    expect(measureBounds(middle).height).toBeLessThan(100);
  });

  test('each instruction says where its lines go', async () => {
    const scene = ballWith(
      '<rect y="280" width="400" height="99" fill="#9fe0ff"/><circle cx="200" cy="110" r="9"/>',
    );

    const instructions = (await stepsOf(scene)).map(step => step.instruction);

    expect(instructions).toEqual([texts.evenOutline, texts.linesBottom, texts.spotsTop]);
  });

  test('eyes that differ a little in the photo are drawn alike', async () => {
    const scene = ballWith(`<circle cx="160" cy="150" r="8"/><circle cx="240" cy="150" r="11"/>
      <circle cx="200" cy="205" r="14"/>`);

    const spots = (await pictureOf(scene)).filter(({ part }) => part === 'spots');

    const eyes = spots.map(spot => boxOf(spot)).filter(box => box.y < 0.4 * CANVAS);
    expect(eyes).toHaveLength(2);
    expect(eyes[0].height).toBeCloseTo(eyes[1].height, 0);
  });

  test('speckled fur gives no lines', async () => {
    const scene = ballWith(`<filter id="fur"><feTurbulence baseFrequency="0.35" seed="1"/>
      <feColorMatrix type="saturate" values="0"/></filter>
      <rect width="400" height="400" filter="url(#fur)"/>`);

    const lines = (await pictureOf(scene)).filter(({ part }) => part === 'pattern');

    expect(lines).toEqual([]);
  });

  test('any heap of shapes makes a valid guide or none', async () => {
    const place = fc.integer({ min: 0, max: 400 });
    const size = fc.integer({ min: 2, max: 220 });
    const ellipse = fc
      .tuple(place, place, size, size)
      .map(([x, y, rx, ry]) => `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}"/>`);
    const colour = fc.hexaString({ minLength: 6, maxLength: 6 });
    const heap = fc.array(fc.record({ ellipse, colour }), { minLength: 1, maxLength: 6 });

    await fc.assert(
      fc.asyncProperty(
        heap,
        fc.constantFrom(...LEVELS),
        fc.nat(9),
        async (shapes, level, attempt) => {
          const shows =
            WALL + shapes.map(one => `<g fill="#${one.colour}">${one.ellipse}</g>`).join('');
          const subject = shapes.map(one => one.ellipse).join('');
          const steps = await trace({ shows, subject }, level, attempt);
          return !steps || isValidGuide({ title: texts.title, steps }, level);
        },
      ),
      { seed: 1, numRuns: 8 },
    );
  });
});

describe('levels', () => {
  test('a toddler gets a handful of strokes', async () => {
    expect((await pictureOf(STRIPED_BALL, 'toddler')).length).toBeLessThanOrEqual(7);
  });

  test('a toddler hears at most eight words a step', async () => {
    const steps = await stepsOf(STRIPED_BALL, 'toddler');

    const wordCounts = steps.map(({ instruction }) => instruction.split(' ').length);
    expect(Math.max(...wordCounts)).toBeLessThanOrEqual(8);
  });

  test('a kid gets the outline and both edges of every stripe', async () => {
    expect(await pictureOf(STRIPED_BALL, 'kid')).toHaveLength(13);
  });

  test('trying again gives less detail, then more', async () => {
    const [usual, less, more] = await Promise.all(
      [0, 1, 2].map(attempt => pictureOf(STRIPED_BALL, 'toddler', attempt)),
    );

    expect(less.length).toBeLessThan(usual.length);
    expect(more.length).toBeGreaterThan(usual.length);
  });

  test('a teen starts with construction shapes', async () => {
    const [first] = await stepsOf(STRIPED_BALL, 'teen');

    expect(first.strokes.map(({ role }) => role)).toEqual(['construction']);
  });

  test('hatching lies where the photo is dark, even on the side that is usually lit', async () => {
    const scene = ballWith('<rect width="140" height="400" opacity="0.6"/>');

    const hatching = (await pictureOf(scene, 'adult')).filter(({ role }) => role === 'shade');

    const box = boxOf(...hatching);
    expect(box.x + box.width).toBeLessThan(CANVAS / 3);
  });
});

describe('a line drawing', () => {
  test.each([
    ['the model cuts the figure out', WALL, '<circle cx="200" cy="200" r="113"/>'],
    ['the model finds nothing', WALL, ''],
    ['its sheet lies on a desk', DESK, SHEET],
  ])('each pen stroke is drawn once when %s', async (_, ground, subject) => {
    const picture = await pictureOf({ shows: ground + SMILEY, subject });

    expect(picture.map(({ part }) => part)).toEqual(['outline', 'outline', 'spots', 'spots']);
  });

  test('a page of writing is refused', async () => {
    const words = repeated(
      90,
      i => `<path d="M${75 + (i % 9) * 28} ${80 + Math.floor(i / 9) * 26} l4 9 4 -9 4 9"/>`,
    );
    const shows = `${DESK}<g fill="none" stroke="black" stroke-width="1.5">${words}</g>`;

    expect(await trace({ shows, subject: SHEET })).toBeUndefined();
  });
});

describe('no clear subject', () => {
  test('a speck is refused', async () => {
    const subject = '<circle cx="200" cy="200" r="12"/>';

    expect(await trace({ shows: WALL + subject, subject })).toBeUndefined();
  });

  test('a tiled wall is not taken for a line drawing', async () => {
    const joints = repeated(4, i => `<path d="M${50 + i * 100} 0 V400 M0 ${50 + i * 100} H400"/>`);
    const shows = `${WALL}<g stroke="#555" stroke-width="4">${joints}</g>`;

    expect(await trace({ shows, subject: '' })).toBeUndefined();
  });

  test('a subject that the model is unsure of is refused', async () => {
    expect(await trace({ ...ballWith(), subject: `<g opacity="0.6">${DISC}</g>` })).toBeUndefined();
  });
});
