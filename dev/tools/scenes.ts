// Contact sheets of scenes. docs/scenes.md shows how to call it and how to write a scene.
import { parseArgs } from 'node:util';
import { chunk, range } from 'es-toolkit';
import fc from 'fast-check';
import * as z from 'zod';
import { getAllStrokes } from '../../common/guide';
import { LEVELS } from '../../common/levels';
import { buildDrawing } from '../../server/src/language/teaching/buildDrawing';
import { getUsualSubject, settings } from '../../server/src/sketchbook/library/props';
import { subjects } from '../../server/src/sketchbook/library/subjects';
import { composeScene } from '../../server/src/sketchbook/scene/composeScene';
import { ACTIONS, MOODS, type Idea } from '../../server/src/sketchbook/scene/idea';
import { formatIdea } from '../testing/formatIdea';
import { anyIdea } from './scenes/anyIdea';
import { parseScene } from './scenes/notation';
import { listTrials } from './scenes/trials';
import { toStepTiles, writeContactSheet, type Tile } from './sketchbook/contactSheet';

const SHEET_PIXELS = 2000;
const ATTEMPT_COUNT = 6;
const RANDOM_SCENE_COUNT = 30;
/** Tiles are taller than wide, so this many columns to a row make a squarish sheet. */
const COLUMNS_PER_ROW = 1.2;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    level: { type: 'string', default: 'kid' },
    seed: { type: 'string', default: '1' },
    colour: { type: 'boolean', default: false },
  },
});
const [view, file, ...wanted] = positionals;
const chosenLevel = z.enum(LEVELS).parse(values.level);

function listIdeas() {
  const everySetting = settings.ids.map(id => `${getUsualSubject(id)}@${id}`);
  return (wanted.length > 0 ? wanted : everySetting).map(parseScene);
}

const listSubjects = () =>
  subjects.ids.filter(id => wanted.includes(id) || wanted.includes(subjects.getGroup(id)));

function drawIdea(idea: Idea, level = chosenLevel, attempt = 0) {
  const { sketch, drawn } = composeScene(idea, level, attempt);
  return { drawn, ...buildDrawing(sketch, { level, language: 'en' }) };
}

/** The caption is what was really drawn. Where that is not what was asked, both are printed. */
function buildTile(idea: Idea, level = chosenLevel, attempt = 0): Tile {
  const drawing = drawIdea(idea, level, attempt);
  const [asked, caption] = [idea, drawing.drawn].map(formatIdea);
  if (attempt === 0 && caption !== asked) console.log(`${asked} is drawn as ${caption}`);
  const fills = values.colour ? drawing.fills : undefined;
  return { strokes: getAllStrokes(drawing), fills, caption };
}

function buildSheet(ideas: Idea[], columns = Math.sqrt(ideas.length * COLUMNS_PER_ROW)) {
  const tiles = ideas.map(idea => buildTile(idea));
  return chunk(tiles, Math.ceil(columns));
}

function buildTwistSheet() {
  const scenes = listSubjects().flatMap(id => listTrials(id, chosenLevel));
  return buildSheet(scenes.map(parseScene));
}

function buildSheetOfEach(twists: string[]) {
  const scenes = listSubjects().flatMap(id => twists.map(twist => `${id}+${twist}`));
  return buildSheet(scenes.map(parseScene));
}

const views: Partial<Record<string, () => Tile[][]>> = {
  sheet: () => buildSheet(listIdeas()),
  steps: () => listIdeas().map(idea => toStepTiles(drawIdea(idea).steps)),
  levels: () => listIdeas().map(idea => LEVELS.map(level => buildTile(idea, level))),
  attempts: () =>
    listIdeas().map(idea =>
      range(ATTEMPT_COUNT).map(attempt => buildTile(idea, chosenLevel, attempt)),
    ),
  twists: buildTwistSheet,
  moods: () => buildSheetOfEach(MOODS),
  actions: () => buildSheetOfEach(ACTIONS),
  random: () =>
    buildSheet(fc.sample(anyIdea, { seed: Number(values.seed), numRuns: RANDOM_SCENE_COUNT })),
};

const buildRows = views[view];
if (!buildRows) throw new Error(`The views are: ${Object.keys(views).join(', ')}`);
await writeContactSheet(file, buildRows(), SHEET_PIXELS);
