import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LEVELS } from '../../../../common/levels';
import { densify, createRegion } from '../strokes/regions';
import type { Shape } from '../format/sketch';
import { buildSteps } from '../steps/buildSteps';
import { isValidGuide } from '../steps/validGuide';
import { subjects } from '../library/subjects';
import { loadTexts } from '../../language/text/texts';
import { accessories, loadSetting, settings } from '../library/props';
import { arrangeFigures } from './arrange';
import { composeScene } from './composeScene';
import { chooseFigureArea } from './figureArea';
import { buildFigures, trimIdea } from './figures';
import type { Idea } from './idea';
import { isOutline } from './measure';
import { fitScenery } from './scenery';

const RUNS = { seed: 7, numRuns: 80 };
const INK_CELL = 12;

const figureFields = {
  subject: fc.constantFrom(...subjects.ids),
  count: fc.constantFrom(...([1, 1, 1, 2, 3] as const)),
  accessories: fc.uniqueArray(fc.constantFrom(...accessories.ids), { maxLength: 2 }),
};
const anySetting = fc.constantFrom(...settings.ids);
const anyLevel = fc.constantFrom(...LEVELS);
const anyAttempt = fc.nat(12);
const anyIdea: fc.Arbitrary<Idea> = fc.record({
  main: fc.record(figureFields),
  other: fc.option(fc.record({ ...figureFields, carries: fc.boolean() }), {
    nil: undefined,
    freq: 2,
  }),
  setting: fc.option(anySetting, { nil: undefined }),
});

const pointsAlong = (shapes: Shape[]) =>
  shapes.filter(isOutline).flatMap(shape => densify(shape.points, INK_CELL / 2));

function overlap(these: Shape[], those: Shape[]) {
  const reachesInto = (lines: Shape[], solids: Shape[]) =>
    solids
      .filter(shape => shape.fill !== 'none')
      .some(shape => pointsAlong(lines).some(createRegion(shape.points)));
  return reachesInto(these, those) || reachesInto(those, these);
}

function arrangeKidFigures(idea: Idea, settingId: string) {
  const [built, setting] = [buildFigures(trimIdea(idea, 'kid'), 'kid'), loadSetting(settingId)];
  const area = chooseFigureArea([...built.main, ...built.others], { size: 1, aside: 0 }, setting);
  return arrangeFigures(built, area, setting);
}

test('any scene gives a valid guide, with a sentence for every step', () => {
  const sentences = loadTexts('en', 'steps');
  fc.assert(
    fc.property(anyIdea, anyLevel, anyAttempt, (idea, level, attempt) => {
      const { sketch } = composeScene(idea, level, attempt);
      const steps = buildSteps(sketch, { level, getSentence: key => sentences[key] });
      expect(sketch.steps.filter(key => !(key in sentences))).toEqual([]);
      expect(isValidGuide({ title: 'A scene', steps }, level)).toBe(true);
    }),
    RUNS,
  );
});

test('the same request gives the same picture', () => {
  fc.assert(
    fc.property(anyIdea, anyLevel, anyAttempt, (...request) => {
      const first = JSON.stringify(composeScene(...request));
      expect(JSON.stringify(composeScene(...request))).toBe(first);
    }),
    RUNS,
  );
});

test('figures never collide', () => {
  fc.assert(
    fc.property(anyIdea, anySetting, (idea, setting) => {
      const figures = arrangeKidFigures(idea, setting);
      for (const [index, { shapes }] of figures.entries()) {
        const earlier = figures.slice(0, index).flatMap(figure => figure.shapes);
        expect(overlap(shapes, earlier)).toBe(false);
      }
    }),
    RUNS,
  );
});

test('small scenery is never cut by a figure', () => {
  fc.assert(
    fc.property(anyIdea, anySetting, (idea, id) => {
      const [figures, setting] = [arrangeKidFigures(idea, id), loadSetting(id)];
      const { behind } = fitScenery(figures, setting);
      const loose = behind.filter(({ part = '' }) => setting.looseParts.includes(part));
      expect(
        overlap(
          loose,
          figures.flatMap(figure => figure.shapes),
        ),
      ).toBe(false);
    }),
    RUNS,
  );
});

test('an attempt shares under half of its ink with the one before', () => {
  const inkedCells = (shapes: Shape[]) =>
    new Set(
      pointsAlong(shapes).map(
        ({ x, y }) => `${Math.round(x / INK_CELL)},${Math.round(y / INK_CELL)}`,
      ),
    );
  fc.assert(
    fc.property(anyIdea, anyLevel, anyAttempt, (idea, level, attempt) => {
      const before = inkedCells(composeScene(idea, level, attempt).sketch.shapes);
      const after = inkedCells(composeScene(idea, level, attempt + 1).sketch.shapes);
      const shared = [...after].filter(cell => before.has(cell));
      expect(shared.length / new Set([...before, ...after]).size).toBeLessThan(0.5);
    }),
    RUNS,
  );
});

test('a later attempt drops nothing that the first one drew', () => {
  fc.assert(
    fc.property(anyIdea, anyLevel, anyAttempt, (idea, level, attempt) => {
      const first = composeScene(idea, level, 0).drawn;
      expect(composeScene(idea, level, attempt + 1).drawn).toMatchObject({
        ...first,
        main: { ...first.main, accessories: expect.arrayContaining(first.main.accessories) },
      });
    }),
    RUNS,
  );
});
