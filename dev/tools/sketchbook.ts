import { parseArgs } from 'node:util';
import * as z from 'zod';
import { finishedPictureOf } from '../../common/guide';
import { LEVELS, type Level } from '../../common/levels';
import { toPath } from '../../common/path';
import { subjectAt, subjects } from '../../server/src/sketchbook/subjects';
import { inRowsOf, tilesOfSteps, writeContactSheet, type Tile } from './sketchbook/contactSheet';
import { faultsOfSubject, stepsOfSubject } from './sketchbook/faults';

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
  const group = subjects.ids.filter(id => subjects.groupOf(id) === name);
  return group.length > 0 ? group : [name];
}

const pictureOf = (level: Level, id: string) =>
  finishedPictureOf({ steps: stepsOfSubject(level, id) });

function withAnchors(level: Level, id: string): Tile {
  const picture = pictureOf(level, id);
  const anchors = Object.values(subjectAt(level, id).anchors);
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
        strokes: pictureOf(chosenLevel, id),
        caption: values.untitled ? String(index + 1) : id,
      })),
    ),
  steps: () => ids.map(id => tilesOfSteps(stepsOfSubject(chosenLevel, id))),
  levels: () =>
    inRowsOf(
      8,
      ids.flatMap(id => LEVELS.map(level => withAnchors(level, id))),
    ),
};

await writeContactSheet(file, views[z.enum(['sheet', 'steps', 'levels']).parse(view)]());
for (const id of ids) {
  for (const fault of faultsOfSubject(id)) console.log(`${id}: ${fault}`);
}
