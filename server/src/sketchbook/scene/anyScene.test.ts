import { isUndefined, omitBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LEVELS } from '../../../../common/levels';
import { parsePartKey } from '../../../../common/parts';
import { anyIdea } from '../../../../dev/tools/scenes/anyIdea';
import { buildDrawing } from '../../language/teaching/buildDrawing';
import { loadTexts } from '../../language/text/texts';
import type { Shape, Sketch } from '../format/sketch';
import { loadSetting, settings, type Setting } from '../library/props';
import { isValidGuide } from '../steps/validGuide';
import { buildFigures } from './buildFigures';
import { composeScene } from './composeScene';
import { createFilledRegion, isOutline, listShapes, sampleOutlines } from './geometry/measure';
import type { Idea } from './idea';
import { layOutPage } from './page/layOutPage';
import { findPartShapes, isPartOf, PART_GROUPS } from './parts';
import { trimIdea } from './trimIdea';

const RUNS = { seed: 7, numRuns: 16 };
const INK_CELL = 12;

const anySetting = fc.constantFrom(...settings.ids).map(id => loadSetting(id));
const anyLevel = fc.constantFrom(...LEVELS);
const anyAttempt = fc.nat(12);

const isCovered = (lines: Shape[], solids: Shape[]) =>
  sampleOutlines(lines).some(createFilledRegion(solids));

function layOutForKid(idea: Idea, setting: Setting) {
  const { groups } = buildFigures(trimIdea(idea, 'kid'), { level: 'kid', attempt: 0, setting });
  const page = layOutPage(groups, { size: 1, aside: 0, isMirrored: false }, 'kid', setting);
  return { figures: page.group.figures, scenery: page.scenery };
}

function findInkedCells({ shapes }: Sketch) {
  const points = sampleOutlines(shapes);
  return new Set(
    points.map(({ x, y }) => `${Math.round(x / INK_CELL)},${Math.round(y / INK_CELL)}`),
  );
}

test('any scene gives a valid guide', () => {
  fc.assert(
    fc.property(anyIdea, anyLevel, anyAttempt, (idea, level, attempt) => {
      const { sketch } = composeScene(idea, level, attempt);
      const guide = { title: 'A scene', ...buildDrawing(sketch, { level, language: 'en' }) };
      expect(isValidGuide(guide, level)).toBe(true);
    }),
    RUNS,
  );
});

test('every line is in a step that is taught, and belongs to a part that has a name', () => {
  const names = loadTexts('en', 'parts');
  fc.assert(
    fc.property(anyIdea, anyLevel, anyAttempt, (...request) => {
      const { shapes, steps } = composeScene(...request).sketch;
      const strays = shapes
        .filter(isOutline)
        .filter(
          ({ step, part = '' }) => !steps.includes(step) || !(parsePartKey(part).name in names),
        );
      expect(strays.map(({ step, part }) => `${part} in ${step}`)).toEqual([]);
    }),
    RUNS,
  );
});

test('the subjects in the picture are exactly those that are reported', () => {
  fc.assert(
    fc.property(anyIdea, anyLevel, anyAttempt, (...request) => {
      const { sketch, drawn } = composeScene(...request);
      const inPicture = sketch.shapes.filter(isOutline).flatMap(shape => shape.subject ?? []);
      const reported = drawn.figures.flatMap(({ subject, item }) => [
        subject,
        item?.subject ?? subject,
      ]);
      expect(new Set(inPicture)).toEqual(new Set(reported));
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

test("no figure covers another's face", () => {
  fc.assert(
    fc.property(anyIdea, anySetting, (idea, setting) => {
      const { figures } = layOutForKid(idea, setting);
      for (const [index, figure] of figures.entries()) {
        const inFront = listShapes(figures.slice(index + 1));
        expect(isCovered(findPartShapes(figure, PART_GROUPS.features), inFront)).toBe(false);
      }
    }),
    RUNS,
  );
});

test('small scenery is never cut by a figure', () => {
  fc.assert(
    fc.property(anyIdea, anySetting, (idea, setting) => {
      const { figures, scenery } = layOutForKid(idea, setting);
      const loose = scenery.behind.filter(shape => isPartOf(shape, setting.looseParts));
      expect(isCovered(loose, listShapes(figures))).toBe(false);
    }),
    RUNS,
  );
});

test('an attempt shares under half of its ink with the one before', () => {
  fc.assert(
    fc.property(anyIdea, anyLevel, anyAttempt, (idea, level, attempt) => {
      const before = findInkedCells(composeScene(idea, level, attempt).sketch);
      const after = findInkedCells(composeScene(idea, level, attempt + 1).sketch);
      const shared = [...after].filter(cell => before.has(cell));
      expect(shared.length / new Set([...before, ...after]).size).toBeLessThan(0.5);
    }),
    RUNS,
  );
});

test('a later attempt drops nothing that the first one drew', () => {
  fc.assert(
    fc.property(anyIdea, anyLevel, anyAttempt, (idea, level, attempt) => {
      const { figures } = composeScene(idea, level, 0).drawn;
      expect(composeScene(idea, level, attempt + 1).drawn.figures).toMatchObject(
        figures.map(one => ({
          ...omitBy(one, isUndefined),
          accessories: expect.arrayContaining(one.accessories),
        })),
      );
    }),
    RUNS,
  );
});
