import { MAX_STEPS, MIN_STEPS, type Level } from '../../../../common/levels';
import type { Sketch } from '../format/sketch';
import { drawMarks } from '../strokes/drawMarks';
import type { Form } from '../strokes/inflate';
import { planConstructionCues, planCornerCues } from './constructionCues';
import type { CuePlan } from './cuePlan';
import { planLineCues } from './lineCues';
import { planLines } from './planLines';
import { planShadeCues } from './shadeCues';
import { createStages, mergeDownTo, splitUpTo, type Stage } from './stages';

/** Every cue of a sketch at a level. Those of one step are in the order to draw them. */
export function planCues(sketch: Sketch, level: Level, getTone?: Form['getTone']): CuePlan[] {
  const { marks, hatching } = drawMarks(sketch, level, getTone);
  const lines = planLines(marks, sketch.steps);
  return [
    ...(level === 'adult' ? planCornerCues(lines) : []),
    ...planConstructionCues(marks, lines),
    ...planLineCues(lines, level),
    ...planShadeCues(marks, hatching),
  ];
}

/** The steps in which a level learns a sketch: construction, then lines, then shading. */
export function planStages(sketch: Sketch, level: Level, getTone?: Form['getTone']): Stage[] {
  const cues = planCues(sketch, level, getTone);
  const opening = level === 'adult' ? planAdultOpening(cues) : createStages(cues, ['construct']);
  const closing = level === 'adult' ? planAdultClosing(cues) : createStages(cues, ['shade']);
  const room = MAX_STEPS[level] - opening.length - closing.length;
  const lines = mergeDownTo(room, splitUpTo(MIN_STEPS, createStages(cues, sketch.steps)));
  return [...opening, ...lines, ...closing];
}

function planAdultOpening(cues: CuePlan[]): Stage[] {
  const construction = createStages(cues, ['construct']).map(stage => ({
    ...stage,
    keys: ['constructAndCheck'],
  }));
  return [...createStages(cues, ['placeIt']), ...construction];
}

function planAdultClosing(cues: CuePlan[]): Stage[] {
  const darkest = createStages(cues, ['deepenShade', 'castShadow']).flatMap(stage => stage.cues);
  const key = darkest.some(cue => cue.step === 'castShadow') ? 'deepenAndCast' : 'deepenShade';
  return [
    ...createStages(cues, ['shade']),
    ...(darkest.length > 0 ? [{ keys: [key], cues: darkest }] : []),
  ];
}
