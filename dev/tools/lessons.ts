// npm run lessons                                    writes assets/lessons
// npm run lessons -- sheet out.png [ids or levels]   finished pictures side by side
// npm run lessons -- steps out.png [ids or levels]   a strip of steps for each
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as z from 'zod';
import {
  BUNDLE_FOLDER,
  buildTextFiles,
  getThumbnailFileName,
  renderThumbnail,
} from './lessons/bundle';
import { buildLessonGuide, lessonsInOrder, getLessonStrokes } from './lessons/compile';
import { inRowsOf, toStepTiles, writeContactSheet } from './sketchbook/contactSheet';

const SHEET_PIXELS = 2000;

const [command = 'bundle', file, ...wanted] = process.argv.slice(2);
const lessons = lessonsInOrder();
const shown = lessons.filter(
  ({ id, level }) => wanted.length === 0 || wanted.includes(id) || wanted.includes(level),
);

async function bundle() {
  const files = new Map<string, string | Buffer>(Object.entries(buildTextFiles(lessons)));
  for (const lesson of lessons)
    files.set(getThumbnailFileName(lesson), await renderThumbnail(lesson));

  await mkdir(BUNDLE_FOLDER, { recursive: true });
  for (const [name, content] of files) await writeFile(join(BUNDLE_FOLDER, name), content);
  for (const name of await readdir(BUNDLE_FOLDER)) {
    if (!files.has(name)) await rm(join(BUNDLE_FOLDER, name));
  }
}

function sheet() {
  const tiles = shown.map(lesson => ({ strokes: getLessonStrokes(lesson), caption: lesson.id }));
  const rows = inRowsOf(Math.ceil(Math.sqrt(tiles.length * 2)), tiles);
  return writeContactSheet(file, rows, SHEET_PIXELS);
}

function steps() {
  const rows = shown.map(lesson => toStepTiles(buildLessonGuide(lesson, 'en').steps));
  return writeContactSheet(file, rows, SHEET_PIXELS);
}

const commands = { bundle, sheet, steps };
await commands[z.enum(['bundle', 'sheet', 'steps']).parse(command)]();
