import { join } from 'node:path';
import sharp from 'sharp';
import { CANVAS } from '../../../common/guide';
import type { Language } from '../../../common/languages';
import {
  buildLessonGuide,
  lessonLanguages,
  getLessonStrokes,
  getLessonText,
  type Lesson,
} from './compile';

export const BUNDLE_FOLDER = join(import.meta.dirname, '../../../assets/lessons');

const THUMBNAIL_PIXELS = 384;
const THUMBNAIL_INK = '#222';
/** Outlines of their true width would look frail on a small card. */
const THUMBNAIL_BOLDNESS = 1.35;

const getGuideFileName = ({ id }: Lesson) => `${id}.json`;
export const getThumbnailFileName = ({ id }: Lesson) => `${id}.png`;

/** Every file of the bundle but the thumbnails, by name. */
export const buildTextFiles = (lessons: Lesson[]): Record<string, string> => ({
  ...Object.fromEntries(lessons.map(lesson => [getGuideFileName(lesson), serialiseGuide(lesson)])),
  'catalogue.json': `${JSON.stringify(lessons.map(buildCatalogueEntry), null, 2)}\n`,
  'files.ts': [
    '// Written by `npm run lessons`. Metro bundles only the files that a `require` names in full.',
    'export const guideFiles: Record<string, () => unknown> = {',
    ...lessons.map(getGuideFileName).map(file => `  '${file}': () => require('./${file}'),`),
    '};',
    '',
    'export const thumbnailFiles: Record<string, number> = {',
    ...lessons.map(getThumbnailFileName).map(file => `  '${file}': require('./${file}'),`),
    '};',
    '',
  ].join('\n'),
});

const inEachLanguage = (textIn: (language: Language) => string) =>
  Object.fromEntries(lessonLanguages.map(language => [language, textIn(language)]));

function serialiseGuide(lesson: Lesson) {
  const guides = Object.fromEntries(
    lessonLanguages.map(language => [language, buildLessonGuide(lesson, language)]),
  );
  const steps = guides.en.steps.map(({ newStrokeFrom }, index) => ({
    newStrokeFrom,
    instruction: inEachLanguage(language => guides[language].steps[index].instruction),
  }));
  return `${JSON.stringify({ strokes: getLessonStrokes(lesson), steps })}\n`;
}

const buildCatalogueEntry = (lesson: Lesson) => ({
  id: lesson.id,
  level: lesson.level,
  order: lesson.order,
  title: inEachLanguage(language => getLessonText(lesson, language).title),
  skill: inEachLanguage(language => getLessonText(lesson, language).skill),
  stepCount: lesson.stages.length,
  thumbUrl: getThumbnailFileName(lesson),
  guideJsonUrl: getGuideFileName(lesson),
});

/** The finished picture without its construction lines, as a PNG with no background. */
export function renderThumbnail(lesson: Lesson) {
  const paths = getLessonStrokes(lesson)
    .filter(stroke => stroke.role !== 'construction')
    .map(({ d, width, role }) => {
      const boldness = role === 'shade' ? 1 : THUMBNAIL_BOLDNESS;
      return `<path d="${d}" stroke-width="${width * boldness}"/>`;
    });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS} ${CANVAS}"
    width="${THUMBNAIL_PIXELS}" height="${THUMBNAIL_PIXELS}" fill="none" stroke="${THUMBNAIL_INK}"
    stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png({ palette: true, colours: 16, dither: 0 }).toBuffer();
}
