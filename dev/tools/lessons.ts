// npm run lessons                                    writes assets/lessons
// npm run lessons -- sheet out.png [ids or levels]   finished pictures side by side
// npm run lessons -- steps out.png [ids or levels]   a strip of steps for each
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { chunk } from 'es-toolkit';
import * as z from 'zod';
import { getAllStrokes } from '../../common/guide';
import { buildLessonGuide } from '../../server/src/language/teaching/lessonGuide';
import { listLessons } from '../../server/src/sketchbook/library/lessons';
import {
  BUNDLE_FOLDER,
  buildTextFiles,
  getThumbnailFileName,
  renderLessonThumbnail,
} from './lessons/bundle';
import { toStepTiles, writeContactSheet } from './sketchbook/contactSheet';

const SHEET_PIXELS = 2000;

const [command = 'bundle', file, ...wanted] = process.argv.slice(2);
const lessons = listLessons();
const shown = lessons.filter(
  ({ id, level }) => wanted.length === 0 || wanted.includes(id) || wanted.includes(level),
);

async function writeBundle() {
  const files = new Map<string, string | Buffer>(Object.entries(buildTextFiles(lessons)));
  for (const lesson of lessons)
    files.set(getThumbnailFileName(lesson), await renderLessonThumbnail(lesson));

  await mkdir(BUNDLE_FOLDER, { recursive: true });
  for (const [name, content] of files) await writeFile(join(BUNDLE_FOLDER, name), content);
  for (const name of await readdir(BUNDLE_FOLDER)) {
    if (!files.has(name)) await rm(join(BUNDLE_FOLDER, name));
  }
}

function showPictures() {
  const tiles = shown.map(({ id }) => {
    const guide = buildLessonGuide(id, 'en');
    return { strokes: getAllStrokes(guide), fills: guide.fills, caption: id };
  });
  const rows = chunk(tiles, Math.ceil(Math.sqrt(tiles.length * 2)));
  return writeContactSheet(file, rows, SHEET_PIXELS);
}

function showSteps() {
  const rows = shown.map(lesson => toStepTiles(buildLessonGuide(lesson.id, 'en').steps));
  return writeContactSheet(file, rows, SHEET_PIXELS);
}

const commands = { bundle: writeBundle, sheet: showPictures, steps: showSteps };
await commands[z.enum(['bundle', 'sheet', 'steps']).parse(command)]();
