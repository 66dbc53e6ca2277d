import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { distance, getCentre, interpolatePoint } from '../../../../common/geometry';
import { CANVAS } from '../../../../common/guide';
import { LEVELS } from '../../../../common/levels';
import {
  createBall,
  DISC,
  measureStrokes,
  repeatSvg,
  traceScene,
  tryTracing,
  WALL,
} from '../../../../dev/testing/photoScenes';
import { isValidGuide } from '../../sketchbook/steps/validGuide';

const SMALL_BALL = '<circle cx="80" cy="120" r="45"/>';
const SHEET = '<path d="M50 40 L360 50 L350 370 L40 360 Z"/>';
const DESK = `<rect width="400" height="400" fill="#6b4a2b"/><g fill="white">${SHEET}</g>`;
const SMILEY = `<g fill="none" stroke="#223" stroke-width="7"><circle cx="200" cy="200" r="110"/>
  <path d="M145 230 Q200 290 255 230"/></g>
  <circle cx="160" cy="170" r="5"/><circle cx="240" cy="170" r="5"/>`;

describe('a small subject in a corner', async () => {
  const { strokes, photoCorners } = await traceScene({
    shows: WALL + SMALL_BALL,
    subject: SMALL_BALL,
  });
  const drawn = measureStrokes(strokes);

  test('is drawn large', () => {
    expect(drawn.width).toBeGreaterThan(0.8 * CANVAS);
  });

  test('is drawn in the middle of the page', () => {
    expect(distance(getCentre(drawn), { x: CANVAS / 2, y: CANVAS / 2 })).toBeLessThan(15);
  });

  test('lies under its lines when the photo is laid on its corners', () => {
    const [topLeft, topRight, bottomRight, bottomLeft] = photoCorners ?? expect.unreachable();
    const onTopEdge = interpolatePoint(topLeft, topRight, 80 / 400);
    const onBottomEdge = interpolatePoint(bottomLeft, bottomRight, 80 / 400);
    const ballCentre = interpolatePoint(onTopEdge, onBottomEdge, 120 / 400);

    expect(distance(ballCentre, getCentre(drawn))).toBeLessThan(15);
  });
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
        const traced = await tryTracing({ shows, subject }, level, attempt);
        return !traced || isValidGuide({ ...traced, title: 'A heap' }, level);
      },
    ),
    { seed: 1, numRuns: 8 },
  );
});

describe('a line drawing', () => {
  test.each([
    ['the model cuts the figure out', WALL, '<circle cx="200" cy="200" r="113"/>'],
    ['the model finds nothing', WALL, ''],
    ['its sheet lies on a desk', DESK, SHEET],
  ])('each pen stroke is drawn once when %s', async (_, ground, subject) => {
    const { strokes } = await traceScene({ shows: ground + SMILEY, subject });

    expect(strokes.map(({ part }) => part)).toEqual(['outline', 'outline', 'spots', 'spots']);
  });

  test('a page of writing is refused', async () => {
    const words = repeatSvg(
      90,
      i => `<path d="M${75 + (i % 9) * 28} ${80 + Math.floor(i / 9) * 26} l4 9 4 -9 4 9"/>`,
    );
    const shows = `${DESK}<g fill="none" stroke="black" stroke-width="1.5">${words}</g>`;

    expect(await tryTracing({ shows, subject: SHEET })).toBeUndefined();
  });
});

describe('no clear subject', () => {
  test('a speck is refused', async () => {
    const subject = '<circle cx="200" cy="200" r="12"/>';

    expect(await tryTracing({ shows: WALL + subject, subject })).toBeUndefined();
  });

  test('a tiled wall is not taken for a line drawing', async () => {
    const joints = repeatSvg(4, i => `<path d="M${50 + i * 100} 0 V400 M0 ${50 + i * 100} H400"/>`);
    const shows = `${WALL}<g stroke="#555" stroke-width="4">${joints}</g>`;

    expect(await tryTracing({ shows, subject: '' })).toBeUndefined();
  });

  test('a subject that the model is unsure of is refused', async () => {
    expect(
      await tryTracing({ ...createBall(), subject: `<g opacity="0.6">${DISC}</g>` }),
    ).toBeUndefined();
  });
});
