import { parseArgs } from 'node:util';
import * as z from 'zod';
import { getAllStrokes } from '../../common/guide';
import { LEVELS, type Level } from '../../common/levels';
import { toPath } from '../../common/path';
import { loadSubject, subjects } from '../../server/src/sketchbook/library/subjects';
import { inRowsOf, toStepTiles, writeContactSheet, type Tile } from './sketchbook/contactSheet';
import { findSubjectFaults, buildSubjectSteps } from './sketchbook/faults';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    level: { type: 'string', default: 'kid' },
    untitled: { type: 'boolean', default: false },
  },
});
const [view, file, ...wanted] = positionals;
const chosenLevel = z.enum(LEVELS).parse(values.level);
const ids = wanted.length === 0 ? subjects.ids : wanted.flatMap(idsNamed);

function idsNamed(name: string) {
  const group = subjects.ids.filter(id => subjects.getGroup(id) === name);
  return group.length > 0 ? group : [name];
}

const drawSubject = (level: Level, id: string) =>
  getAllStrokes({ steps: buildSubjectSteps(level, id) });

function withAnchors(level: Level, id: string): Tile {
  const picture = drawSubject(level, id);
  const anchors = Object.values(loadSubject(id, level).anchors);
  return {
    strokes: [...picture, ...anchors.map(ends => ({ d: toPath(ends), width: 5 }))],
    newStrokeFrom: picture.length,
    caption: `${id}, ${level}: ${picture.length} strokes`,
  };
}

const views = {
  sheet: () =>
    inRowsOf(
      Math.ceil(Math.sqrt(ids.length * 1.4)),
      ids.map((id, index) => ({
        strokes: drawSubject(chosenLevel, id),
        caption: values.untitled ? String(index + 1) : id,
      })),
    ),
  steps: () => ids.map(id => toStepTiles(buildSubjectSteps(chosenLevel, id))),
  levels: () =>
    inRowsOf(
      8,
      ids.flatMap(id => LEVELS.map(level => withAnchors(level, id))),
    ),
};

await writeContactSheet(file, views[z.enum(['sheet', 'steps', 'levels']).parse(view)]());
for (const id of ids) {
  for (const fault of findSubjectFaults(id)) console.log(`${id}: ${fault}`);
}
