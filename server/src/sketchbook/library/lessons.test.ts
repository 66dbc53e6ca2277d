import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { isChildLevel, LEVELS } from '../../../../common/levels';
import {
  BUNDLE_FOLDER,
  buildTextFiles,
  getThumbnailFileName,
  renderThumbnail,
} from '../../../../dev/tools/lessons/bundle';
import {
  lessonLanguages,
  lessonsInOrder,
  getLessonStrokes,
  getLessonText,
} from '../../../../dev/tools/lessons/compile';
import { loadTexts } from '../../language/text/texts';

const STALE = 'is stale: run `npm run lessons`';
/** Out of 255. Two builds of the image library may smooth an edge a little differently. */
const OPACITY_TOLERANCE = 64;

const lessons = lessonsInOrder();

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
    const opacityOf = (png: string | Buffer) => sharp(png).extractChannel('alpha').raw().toBuffer();
    const bundled = await opacityOf(join(BUNDLE_FOLDER, getThumbnailFileName(lesson)));
    const fresh = await opacityOf(await renderThumbnail(lesson));
    const isCurrent = fresh.every((value, i) => Math.abs(value - bundled[i]) < OPACITY_TOLERANCE);
    expect(isCurrent, `${getThumbnailFileName(lesson)} ${STALE}`).toBe(true);
  });
});

test.each(LEVELS)('%s has eight lessons, each in a place of its own', level => {
  const places = lessons.filter(lesson => lesson.level === level).map(lesson => lesson.order);
  expect(places).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
});

describe.each(lessons)('the lesson $id', lesson => {
  const { steps, shapes } = lesson.sketch;

  test('teaches every shape in one of its steps', () => {
    expect(steps).toEqual(expect.arrayContaining([...new Set(shapes.map(shape => shape.step))]));
  });

  test('draws something in every step', () => {
    expect(lesson.stages.flatMap(stage => stage.keys)).toEqual(steps);
  });

  test('has one sentence for each step, in every language', () => {
    for (const language of lessonLanguages) {
      expect(Object.keys(getLessonText(lesson, language).steps).sort(), language).toEqual(
        steps.toSorted(),
      );
    }
  });

  test('draws only parts that the coach can name', () => {
    const drawn = getLessonStrokes(lesson).filter(stroke => stroke.role !== 'construction');
    const known = Object.keys(loadTexts('en', 'parts'));
    const parts = [...new Set(drawn.map(({ part = '(none)' }) => part))];
    expect(parts.filter(part => !known.includes(part))).toEqual([]);
  });
});

test.each([
  ['toddler', 8],
  ['kid', 15],
])('a %s instruction has at most %i words', (level, mostWords) => {
  const instructions = lessons
    .filter(lesson => lesson.level === level)
    .flatMap(lesson => Object.values(getLessonText(lesson, 'en').steps));
  expect(instructions.filter(words => words.split(' ').length > mostWords)).toEqual([]);
});

test.each(lessons.filter(({ level }) => level === 'toddler'))(
  '$id asks a toddler for at most 14 strokes',
  lesson => {
    expect(getLessonStrokes(lesson).length).toBeLessThanOrEqual(14);
  },
);

test.each(lessons.filter(({ level }) => !isChildLevel(level)))(
  '$id goes from construction lines to shading',
  ({ stages }) => {
    const roles = stages.map(stage => stage.strokes.map(stroke => stroke.role));
    expect(roles.at(0)).toContain('construction');
    expect(roles.at(-1)).toContain('shade');
  },
);
