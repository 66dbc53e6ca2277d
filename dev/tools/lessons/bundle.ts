import { join } from 'node:path';
import { uniq } from 'es-toolkit';
import { getAllStrokes } from '../../../common/guide';
import { LANGUAGES, type Language } from '../../../common/languages';
import { buildLessonGuide, getLessonText } from '../../../server/src/language/teaching/lessonGuide';
import type { Lesson } from '../../../server/src/sketchbook/library/lessons';
import { renderThumbnail } from '../../../server/src/sketchbook/library/thumbnail';
import { isValidGuide } from '../../../server/src/sketchbook/steps/validGuide';

// src/inspiration/lessons.ts reads these files, and declares their types.

export const BUNDLE_FOLDER = join(import.meta.dirname, '../../../assets/lessons');

const THUMBNAIL_PIXELS = 384;

const getGuideFileName = ({ id }: Lesson) => `${id}.json`;
export const getThumbnailFileName = ({ id }: Lesson) => `${id}.png`;

export const renderLessonThumbnail = ({ sketch, level }: Lesson) =>
  renderThumbnail(sketch, level, THUMBNAIL_PIXELS);

/** Every file of the bundle but the thumbnails, by name. */
export function buildTextFiles(lessons: Lesson[]): Record<string, string> {
  const guideFiles = Object.fromEntries([
    ...lessons.map(lesson => [getGuideFileName(lesson), serialiseDrawing(lesson)]),
    ...LANGUAGES.map(language => [`words.${language}.json`, serialiseWords(lessons, language)]),
  ]);
  const index = [
    '// Written by `npm run lessons`. Metro bundles only the files that a `require` names in full.',
    'export const guideFiles: Record<string, () => unknown> = {',
    ...Object.keys(guideFiles).map(file => `  '${file}': () => require('./${file}'),`),
    '};',
    '',
    'export const thumbnailFiles: Record<string, number> = {',
    ...lessons.map(getThumbnailFileName).map(file => `  '${file}': require('./${file}'),`),
    '};',
    '',
  ];
  return {
    ...guideFiles,
    'catalogue.json': `${JSON.stringify(lessons.map(buildCatalogueEntry), null, 2)}\n`,
    'files.ts': index.join('\n'),
  };
}

function serialiseDrawing({ id, level }: Lesson) {
  const guide = buildLessonGuide(id, 'en');
  if (!isValidGuide(guide, level))
    throw new Error(`The lesson ${id} has too many steps or leaves the canvas`);
  const steps = guide.steps.map(({ newStrokeFrom, cues = [] }) => ({
    newStrokeFrom,
    strokeCounts: cues.map(cue => cue.strokeCount),
  }));
  return `${JSON.stringify({ strokes: getAllStrokes(guide), steps, fills: guide.fills, parts: guide.parts })}\n`;
}

/** Lessons share many cues, so each sentence is stored once and named by its place in the list. */
function serialiseWords(lessons: Lesson[], language: Language) {
  const scripts = lessons.map(({ id }) => ({
    id,
    steps: buildLessonGuide(id, language).steps.map(({ instruction, cues = [] }) => [
      instruction,
      ...cues.map(cue => cue.text),
    ]),
  }));
  const sentences = uniq(scripts.flatMap(script => script.steps.flat()));
  const numbered = scripts.map(({ id, steps }) => [
    id,
    steps.map(said => said.map(sentence => sentences.indexOf(sentence))),
  ]);
  return `${JSON.stringify({ sentences, lessons: Object.fromEntries(numbered) })}\n`;
}

function buildCatalogueEntry(lesson: Lesson) {
  const collectTranslations = (field: 'title' | 'skill') =>
    Object.fromEntries(
      LANGUAGES.map(language => [language, getLessonText(lesson.id, language)[field]]),
    );
  return {
    id: lesson.id,
    level: lesson.level,
    order: lesson.order,
    title: collectTranslations('title'),
    skill: collectTranslations('skill'),

    thumbUrl: getThumbnailFileName(lesson),
    guideJsonUrl: getGuideFileName(lesson),
  };
}
