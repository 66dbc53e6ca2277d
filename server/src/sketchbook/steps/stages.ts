import { measureLength } from '../../../../common/geometry';
import type { Step, Stroke } from '../../../../common/guide';
import { parsePath } from '../../../../common/path';
import type { StrokesByStep } from '../strokes/drawStrokes';

/** A step before it is worded: the keys of what it teaches, and its new strokes. */
export type Stage = { keys: string[]; strokes: Stroke[] };

const MOST_SENTENCES = 2;
/** Lifting and placing the pencil is about as much work as this much line. */
const EFFORT_PER_STROKE = 120;

/** One stage for each key that has something to draw. */
export const createStages = (ink: StrokesByStep, keys: readonly string[]): Stage[] =>
  [...new Set(keys)]
    .map(key => ({ keys: [key], strokes: ink.get(key) ?? [] }))
    .filter(stage => stage.strokes.length > 0);

/** Joins the lightest neighbours until few enough remain, first where no sentence is lost. */
export function mergeDownTo(most: number, stages: Stage[]): Stage[] {
  if (stages.length <= most) return stages;
  const [best] = stages
    .slice(1)
    .map((next, at) => {
      const keys = [...stages[at].keys, ...next.keys];
      const strokes = [...stages[at].strokes, ...next.strokes];
      const losesSentence = Number(keys.length > MOST_SENTENCES);
      return { at, stage: { keys, strokes }, losesSentence, effort: estimateEffort(strokes) };
    })
    .sort((a, b) => a.losesSentence - b.losesSentence || a.effort - b.effort);
  return mergeDownTo(most, stages.toSpliced(best.at, 2, best.stage));
}

const estimateEffort = (strokes: Stroke[]) =>
  strokes.reduce((sum, { d }) => sum + EFFORT_PER_STROKE + measureLength(parsePath(d)), 0);

/** Halves the fullest stage until there are enough, or none has two strokes. */
export function splitUpTo(least: number, stages: Stage[]): Stage[] {
  const most = Math.max(...stages.map(stage => stage.strokes.length));
  if (stages.length >= least || most < 2) return stages;
  const at = stages.findIndex(stage => stage.strokes.length === most);
  const { keys, strokes } = stages[at];
  const half = Math.floor(most / 2);
  const halves = [
    { keys, strokes: strokes.slice(0, half) },
    { keys: ['thenTheRest'], strokes: strokes.slice(half) },
  ];
  return splitUpTo(least, stages.toSpliced(at, 1, ...halves));
}

export function wordStages(stages: Stage[], getSentence: (key: string) => string): Step[] {
  return stages.map(({ keys, strokes }, index) => {
    const earlier = stages.slice(0, index).flatMap(stage => stage.strokes);
    const sentences = [...new Set(keys.map(getSentence))];
    const said =
      sentences.length > MOST_SENTENCES ? [sentences[0], getSentence('thenTheRest')] : sentences;
    return {
      instruction: said.join(' '),
      strokes: [...earlier, ...strokes],
      newStrokeFrom: earlier.length,
    };
  });
}
