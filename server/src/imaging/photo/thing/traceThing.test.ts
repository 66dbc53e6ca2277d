import { uniq } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { measureBounds } from '../../../../../common/geometry';
import { CANVAS, getNewStrokes } from '../../../../../common/guide';
import { LEVELS } from '../../../../../common/levels';
import { parsePath } from '../../../../../common/path';
import {
  createBall,
  DISC_BOX,
  FUR,
  listPartLines,
  measureStrokes,
  repeatSvg,
  traceScene,
  WALL,
} from '../../../../../dev/testing/photoScenes';
import texts from '../../../../text/en/photo.json';
import { isValidGuide } from '../../../sketchbook/steps/validGuide';
import { densify } from '../../../sketchbook/strokes/regions';
import type { DetectedObject } from '../detector';

const STRIPED_BALL = createBall(
  repeatSvg(6, i => `<rect y="${85 + i * 42}" width="400" height="21" fill="#9fe0ff"/>`),
);
const EYES_AND_NOSE =
  '<circle cx="160" cy="150" r="8"/><circle cx="240" cy="150" r="11"/><circle cx="200" cy="205" r="14"/>';

const createFurryFace = (label: DetectedObject['label']) => ({
  ...createBall(FUR + EYES_AND_NOSE),
  objects: [{ label, score: 0.7, secondScore: 0.7, box: DISC_BOX }],
});

describe('lines', () => {
  test.each(LEVELS)('a plain ball makes a valid %s guide', async level => {
    expect(isValidGuide(await traceScene(createBall(), level), level)).toBe(true);
  });

  test('the outline stays open where the photo cuts the subject off', async () => {
    const subject = '<circle cx="200" cy="380" r="170"/>';

    const { strokes } = await traceScene({ shows: WALL + subject, subject });

    const middle = strokes
      .flatMap(({ d }) => densify(parsePath(d), 10))
      .filter(({ x }) => x > 300 && x < 700);
    expect(measureBounds(middle).height).toBeLessThan(100);
  });

  test('each instruction says where its lines go', async () => {
    const marks =
      '<rect y="280" width="400" height="99" fill="#9fe0ff"/><circle cx="200" cy="110" r="9"/>';

    const { steps } = await traceScene(createBall(marks));

    expect(steps.map(step => step.instruction)).toEqual([
      texts.evenOutline,
      texts.linesBottom,
      texts.spotsTop,
    ]);
  });

  test('speckled fur gives no lines', async () => {
    const { strokes } = await traceScene(createBall(FUR));

    expect(uniq(strokes.map(({ part }) => part))).toEqual(['outline']);
  });

  test('a soft shadow in fur, as beside a haunch, gives a line', async () => {
    const shadow = `<filter id="soft" x="-2" width="5"><feGaussianBlur stdDeviation="6"/></filter>
      <rect x="195" y="200" width="10" height="130" opacity="0.25" filter="url(#soft)"/>`;

    const { strokes } = await traceScene(createBall(FUR + shadow));

    expect(listPartLines(strokes, 'innerLines')).toHaveLength(1);
  });
});

describe("an animal's face", () => {
  test('eyes that differ a little in the photo are drawn alike', async () => {
    const { strokes } = await traceScene(createBall(EYES_AND_NOSE));

    const [left, right] = listPartLines(strokes, 'eyes').map(eye => measureStrokes([eye]));
    expect(left.height).toBeCloseTo(right.height, 0);
  });

  test("a kid's dog has a dot for each eye", async () => {
    const { strokes } = await traceScene(createFurryFace('dog'), 'kid');

    expect(listPartLines(strokes, 'eyes')).toHaveLength(2);
  });

  test("an adult's dog has lids and an iris for each eye", async () => {
    const { strokes } = await traceScene(createFurryFace('dog'), 'adult');

    expect(listPartLines(strokes, 'eyes')).toHaveLength(4);
  });

  test('a cat gets whiskers', async () => {
    const { strokes } = await traceScene(createFurryFace('cat'));

    expect(listPartLines(strokes, 'whiskers')).not.toEqual([]);
  });

  test.each(['person', 'cup'] as const)("a %s gets no animal's nose", async label => {
    const { strokes } = await traceScene(createFurryFace(label));

    expect(listPartLines(strokes, 'nose')).toEqual([]);
  });
});

describe('levels', async () => {
  const toddler = await traceScene(STRIPED_BALL, 'toddler');
  const shadedOnLeft = await traceScene(
    createBall('<rect width="140" height="400" opacity="0.6"/>'),
    'adult',
  );

  test('a toddler gets a handful of strokes', () => {
    expect(toddler.strokes.length).toBeLessThanOrEqual(7);
  });

  test('a toddler hears at most eight words a step', () => {
    const wordCounts = toddler.steps.map(({ instruction }) => instruction.split(' ').length);

    expect(Math.max(...wordCounts)).toBeLessThanOrEqual(8);
  });

  test('a kid gets the outline and both edges of every stripe', async () => {
    const { strokes } = await traceScene(STRIPED_BALL, 'kid');

    expect(strokes).toHaveLength(13);
  });

  test('a second attempt has fewer lines', async () => {
    const { strokes } = await traceScene(STRIPED_BALL, 'toddler', 1);

    expect(strokes.length).toBeLessThan(toddler.strokes.length);
  });

  test('a third attempt has more lines', async () => {
    const { strokes } = await traceScene(STRIPED_BALL, 'toddler', 2);

    expect(strokes.length).toBeGreaterThan(toddler.strokes.length);
  });

  test('a teen starts with construction shapes', async () => {
    const { steps } = await traceScene(STRIPED_BALL, 'teen');

    expect(steps[0].strokes.map(({ role }) => role)).toEqual(['construction']);
  });

  test('hatching lies where the photo is dark, even on the side that is usually lit', () => {
    const box = measureStrokes(shadedOnLeft.strokes.filter(({ role }) => role === 'shade'));

    expect(box.x + box.width).toBeLessThan(CANVAS / 3);
  });

  test("a photo's darkness is hatched in one step, never in layers", () => {
    const shading = shadedOnLeft.steps.filter(step =>
      getNewStrokes(step).some(({ role }) => role === 'shade'),
    );

    expect(shading).toHaveLength(1);
  });
});
