// docs/sketchbook.md lists the commands.
import { parseArgs } from 'node:util';
import { chunk } from 'es-toolkit';
import * as z from 'zod';
import { getAllStrokes } from '../../common/guide';
import { LEVELS, type Level } from '../../common/levels';
import { toPath } from '../../common/path';
import { findAnnotationFaults } from './sketchbook/annotationFaults';
import { toStepTiles, writeContactSheet, type Tile } from './sketchbook/contactSheet';
import { toCueTiles } from './sketchbook/cueTiles';
import { draftFile } from './sketchbook/draft';
import { findDrawingFaults } from './sketchbook/faults';
import { findFiles, getTitle, isToddlerTwin, teachFile, type SketchFile } from './sketchbook/files';

const SHEET_PIXELS = 1900;
const COLUMNS = { levels: 8, cues: 10 };
/** A sheet of finished pictures has about this many columns for each row. */
const SHEET_ASPECT = 1.4;
const ANCHOR_WIDTH = 5;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { level: { type: 'string' }, untitled: { type: 'boolean', default: false } },
});
const command = z
  .enum(['sheet', 'steps', 'levels', 'cues', 'check', 'draft'])
  .parse(positionals[0]);
const writesImage = command !== 'check' && command !== 'draft';
const wanted = positionals.slice(writesImage ? 2 : 1);
const chosenLevel = z.enum(LEVELS).optional().parse(values.level);
const files = (wanted.length > 0 ? wanted : ['subjects']).flatMap(findFiles);
/** The level picks between a full drawing and its twin, unless the twin was asked for by name. */
const drawings = files.filter(file => !isToddlerTwin(file) || wanted.includes(getTitle(file)));

function toPictureTile(file: SketchFile, index: number): Tile {
  const drawing = teachFile(file, chosenLevel ?? 'kid');
  const caption = values.untitled ? String(index + 1) : getTitle(file);
  return { strokes: getAllStrokes(drawing), fills: drawing.fills, caption };
}

function toAnchorTile(file: SketchFile, level: Level): Tile {
  const drawing = teachFile(file, level);
  const picture = getAllStrokes(drawing);
  const anchors = Object.values(drawing.sketch.anchors).map(ends => ({
    d: toPath(ends),
    width: ANCHOR_WIDTH,
  }));
  return {
    strokes: [...picture, ...anchors],
    newStrokeFrom: picture.length,
    caption: `${getTitle(file)}, ${level}: ${picture.length} strokes`,
  };
}

const views = {
  sheet: () =>
    chunk(drawings.map(toPictureTile), Math.ceil(Math.sqrt(drawings.length * SHEET_ASPECT))),
  steps: () => drawings.map(file => toStepTiles(teachFile(file, chosenLevel ?? 'kid').steps)),
  levels: () =>
    chunk(
      drawings.flatMap(file => LEVELS.map(level => toAnchorTile(file, level))),
      COLUMNS.levels,
    ),
  cues: () =>
    chunk(
      (chosenLevel ? drawings : files).flatMap(file => toCueTiles(file, chosenLevel)),
      COLUMNS.cues,
    ),
};

function printFaults(file: SketchFile) {
  for (const fault of [...findDrawingFaults(file), ...findAnnotationFaults(file)]) {
    console.log(`${getTitle(file)}: ${fault}`);
  }
}

files.forEach(command === 'draft' ? draftFile : printFaults);
if (writesImage) await writeContactSheet(positionals[1], views[command](), SHEET_PIXELS);
