// Contact sheets of scenes. docs/scenes.md shows how to call it and how to write a scene.
import { parseArgs } from 'node:util';
import * as z from 'zod';
import { getAllStrokes } from '../../common/guide';
import { LEVELS, type Level } from '../../common/levels';
import { buildSteps } from '../../server/src/sketchbook/steps/buildSteps';
import { buildTitle } from '../../server/src/language/idea/titles';
import { composeScene } from '../../server/src/sketchbook/scene/composeScene';
import type { Figure, Idea } from '../../server/src/sketchbook/scene/idea';
import { settings, getUsualSubject } from '../../server/src/sketchbook/library/props';
import { translateStep } from '../../server/src/language/text/texts';
import { inRowsOf, toStepTiles, writeContactSheet, type Tile } from './sketchbook/contactSheet';

const ATTEMPTS = [0, 1, 2, 3, 4, 5];

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { level: { type: 'string', default: 'kid' } },
});
const [view, file, ...scenes] = positionals;
const chosenLevel = z.enum(LEVELS).parse(values.level);
const everySetting = settings.ids.map(id => `${getUsualSubject(id)}@${id}`);
const ideas = (scenes.length > 0 ? scenes : everySetting).map(parseIdea);

/** Reads `2cat+hat,dog@garden` (beside) or `girl/horse@farm` (riding). */
function parseIdea(scene: string): Idea {
  const [figures, setting] = scene.split('@');
  const [main, other] = figures.split(/[,/]/).map(parseFigure);
  return { main, other: other && { ...other, carries: figures.includes('/') }, setting };
}

function parseFigure(figure: string): Figure {
  const [subject, ...accessories] = figure.replace(/^\d/, '').split('+');
  return { subject, accessories, count: z.literal([1, 2, 3]).parse(parseInt(figure) || 1) };
}

function buildGuide(idea: Idea, level: Level, attempt = 0) {
  const { sketch, drawn } = composeScene(idea, level, attempt);
  const steps = buildSteps(sketch, { level, getSentence: key => translateStep('en', key) });
  return { title: buildTitle(drawn, 'en'), steps };
}

function buildTile(idea: Idea, level: Level, attempt = 0): Tile {
  const guide = buildGuide(idea, level, attempt);
  return { strokes: getAllStrokes(guide), caption: guide.title };
}

const views = {
  sheet: () =>
    inRowsOf(
      Math.ceil(Math.sqrt(ideas.length * 1.6)),
      ideas.map(idea => buildTile(idea, chosenLevel)),
    ),
  steps: () => ideas.map(idea => toStepTiles(buildGuide(idea, chosenLevel).steps)),
  levels: () => ideas.map(idea => LEVELS.map(level => buildTile(idea, level))),
  attempts: () => ideas.map(idea => ATTEMPTS.map(attempt => buildTile(idea, chosenLevel, attempt))),
};

const chosenView = z.enum(['sheet', 'steps', 'levels', 'attempts']).parse(view);
await writeContactSheet(file, views[chosenView]());
