import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { MAX_SENTENCE_LENGTH } from '../../../../common/guide';
import { LANGUAGES } from '../../../../common/languages';
import { isChildLevel, LEVELS, MAX_STEPS } from '../../../../common/levels';
import {
  BUNDLE_FOLDER,
  buildTextFiles,
  getThumbnailFileName,
  renderLessonThumbnail,
} from '../../../../dev/tools/lessons/bundle';
import { countToddlerLines } from '../../../../dev/tools/sketchbook/faults';
import { getLessonText, buildLessonGuide } from '../../language/teaching/lessonGuide';
import { listLessons, planLessonStages } from './lessons';
import { subjects } from './subjects';

const STALE = 'is stale: run `npm run lessons`';
/** Out of 255. Two builds of the image library may smooth an edge a little differently. */
const OPACITY_TOLERANCE = 64;

const lessons = listLessons();

describe('the bundle', () => {
  const textFiles = buildTextFiles(lessons);

  test('holds the files of the lessons and no others', () => {
    const expected = [...Object.keys(textFiles), ...lessons.map(getThumbnailFileName)];
    expect(readdirSync(BUNDLE_FOLDER).sort()).toEqual(expected.sort());
  });

  test.each(Object.keys(textFiles))('has an up-to-date %s', name => {
    const isCurrent = readFileSync(join(BUNDLE_FOLDER, name), 'utf8') === textFiles[name];
    expect(isCurrent, `${name} ${STALE}`).toBe(true);
  });

  test.each(lessons)('has an up-to-date thumbnail of $id', async lesson => {
    const readOpacity = (png: string | Buffer) =>
      sharp(png).extractChannel('alpha').raw().toBuffer();
    const bundled = await readOpacity(join(BUNDLE_FOLDER, getThumbnailFileName(lesson)));
    const fresh = await readOpacity(await renderLessonThumbnail(lesson));
    const isCurrent = fresh.every((value, i) => Math.abs(value - bundled[i]) < OPACITY_TOLERANCE);
    expect(isCurrent, `${getThumbnailFileName(lesson)} ${STALE}`).toBe(true);
  });
});

test.each(LEVELS)('%s lessons are numbered from 1 with no gap', level => {
  const places = lessons.filter(lesson => lesson.level === level).map(lesson => lesson.order);
  expect(places).toEqual(range(1, places.length + 1));
});

describe.each(lessons)('the lesson $id', lesson => {
  const { steps, shapes } = lesson.sketch;

  test('teaches every shape in one of its steps', () => {
    expect(steps).toEqual(expect.arrayContaining([...new Set(shapes.map(shape => shape.step))]));
  });

  test('draws something in every step', () => {
    expect(planLessonStages(lesson.id).flatMap(stage => stage.keys)).toEqual(steps);
  });

  test('has one sentence for each step, in every language', () => {
    for (const language of LANGUAGES) {
      expect(Object.keys(getLessonText(lesson.id, language).steps).sort(), language).toEqual(
        steps.toSorted(),
      );
    }
  });

  test('has words short enough to merge for a kid, in every language', () => {
    for (const language of LANGUAGES) {
      const { steps } = buildLessonGuide(lesson.id, language, MAX_STEPS.kid);
      const tooLong = steps
        .map(step => step.instruction)
        .filter(text => text.length > MAX_SENTENCE_LENGTH);
      expect(tooLong).toEqual([]);
    }
  });

  test('names a part for every line and every patch of hatching', () => {
    const cues = planLessonStages(lesson.id).flatMap(stage => stage.cues);
    expect(
      cues.filter(cue => cue.kind !== 'construction' && cue.step !== 'castShadow' && !cue.part),
    ).toEqual([]);
  });

  test('is a study only of subjects that are in the sketchbook', () => {
    expect(subjects.ids).toEqual(expect.arrayContaining(lesson.subjects));
  });
});

test.each([
  ['toddler', 8],
  ['kid', 15],
])('a %s instruction has at most %i words', (level, mostWords) => {
  const instructions = lessons
    .filter(lesson => lesson.level === level)
    .flatMap(lesson => Object.values(getLessonText(lesson.id, 'en').steps));
  expect(instructions.filter(words => words.split(' ').length > mostWords)).toEqual([]);
});

test.each(lessons.filter(({ level }) => level === 'toddler'))(
  '$id asks a toddler for at most 14 lines',
  lesson => {
    expect(countToddlerLines(lesson.sketch)).toBeLessThanOrEqual(14);
  },
);

test.each(lessons.filter(({ level }) => !isChildLevel(level)))(
  '$id goes from construction lines to shading',
  ({ id }) => {
    const kinds = planLessonStages(id).map(stage => stage.cues.map(cue => cue.kind));
    expect(kinds.at(0)).toContain('construction');
    expect(kinds.at(-1)).toContain('shade');
  },
);
