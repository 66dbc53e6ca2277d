// Contact sheets of scenes. docs/scenes.md shows how to call it and how to write a scene.
import { parseArgs } from 'node:util';
import * as z from 'zod';
import { finishedPictureOf } from '../../common/guide';
import { LEVELS, type Level } from '../../common/levels';
import { teach } from '../../server/src/drawing/teach';
import { titleOf } from '../../server/src/guide/titles';
import { composeScene } from '../../server/src/scene/composeScene';
import type { Figure, Idea } from '../../server/src/scene/idea';
import { settings, usualSubjectOf } from '../../server/src/scene/props';
import { say } from '../../server/src/text/texts';
import { inRowsOf, tilesOfSteps, writeContactSheet, type Tile } from './sketchbook/contactSheet';

const ATTEMPTS = [0, 1, 2, 3, 4, 5];

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { level: { type: 'string', default: 'kid' } },
});
const [view, file, ...scenes] = positionals;
const chosenLevel = z.enum(LEVELS).parse(values.level);
const everySetting = settings.ids.map(id => `${usualSubjectOf(id)}@${id}`);
const ideas = (scenes.length > 0 ? scenes : everySetting).map(ideaOf);

/** Reads `2cat+hat,dog@garden` (beside) or `girl/horse@farm` (riding). */
function ideaOf(scene: string): Idea {
  const [figures, setting] = scene.split('@');
  const [main, other] = figures.split(/[,/]/).map(figureOf);
  return { main, other: other && { ...other, carries: figures.includes('/') }, setting };
}

function figureOf(figure: string): Figure {
  const [subject, ...accessories] = figure.replace(/^\d/, '').split('+');
  return { subject, accessories, count: z.literal([1, 2, 3]).parse(parseInt(figure) || 1) };
}

function guideOf(idea: Idea, level: Level, attempt = 0) {
  const { sketch, drawn } = composeScene(idea, level, attempt);
  const steps = teach(sketch, { level, sentenceOf: key => say('en', `steps:${key}`) });
  return { title: titleOf(drawn, 'en'), steps };
}

function tileOf(idea: Idea, level: Level, attempt = 0): Tile {
  const guide = guideOf(idea, level, attempt);
  return { strokes: finishedPictureOf(guide), caption: guide.title };
}

const views = {
  sheet: () =>
    inRowsOf(
      Math.ceil(Math.sqrt(ideas.length * 1.6)),
      ideas.map(idea => tileOf(idea, chosenLevel)),
    ),
  steps: () => ideas.map(idea => tilesOfSteps(guideOf(idea, chosenLevel).steps)),
  levels: () => ideas.map(idea => LEVELS.map(level => tileOf(idea, level))),
  attempts: () => ideas.map(idea => ATTEMPTS.map(attempt => tileOf(idea, chosenLevel, attempt))),
};

const chosenView = z.enum(['sheet', 'steps', 'levels', 'attempts']).parse(view);
await writeContactSheet(file, views[chosenView]());
