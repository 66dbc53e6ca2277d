import { maxBy, sortBy, sumBy, uniq } from 'es-toolkit';
import { getFigureKey, type CuePlan } from './cuePlan';

/** A step before it is worded: the keys of the sentences that teach it, and its cues. */
export type Stage = { keys: string[]; cues: CuePlan[] };

export const MOST_SENTENCES = 2;
/** Listening to a cue is about as much work as drawing this many strokes. */
const EFFORT_PER_CUE = 3;

/** One stage for each key that has something to draw. */
export const createStages = (cues: CuePlan[], keys: readonly string[]): Stage[] =>
  uniq(keys)
    .map(key => ({ keys: [key], cues: cues.filter(cue => cue.step === key) }))
    .filter(stage => stage.cues.length > 0);

/**
 * Joins neighbours until few enough remain: within a figure before across figures, then where no
 * sentence is lost, then the lightest.
 */
export function mergeDownTo(most: number, stages: Stage[]): Stage[] {
  if (stages.length <= most) return stages;
  const merges = stages.slice(1).map((next, at) => {
    const keys = [...stages[at].keys, ...next.keys];
    const cues = [...stages[at].cues, ...next.cues];
    return {
      at,
      stage: { keys, cues },
      joinsFigures: Number(getFigureKey(cues[0]) !== getFigureKey(next.cues[0])),
      losesSentence: Number(keys.length > MOST_SENTENCES),
      effort: sumBy(cues, cue => EFFORT_PER_CUE + cue.strokes.length),
    };
  });
  const [best] = sortBy(merges, ['joinsFigures', 'losesSentence', 'effort']);
  return mergeDownTo(most, stages.toSpliced(best.at, 2, best.stage));
}

/** Halves the fullest stage until there are enough, or none has two strokes. */
export function splitUpTo(least: number, stages: Stage[]): Stage[] {
  const fullest = maxBy(stages, countStrokes);
  if (stages.length >= least || !fullest || countStrokes(fullest) < 2) return stages;
  const cues = fullest.cues.length > 1 ? fullest.cues : separateStrokes(fullest.cues[0]);
  const half = Math.floor(cues.length / 2);
  const halves = [
    { keys: fullest.keys, cues: cues.slice(0, half) },
    { keys: [], cues: cues.slice(half) },
  ];
  return splitUpTo(least, stages.toSpliced(stages.indexOf(fullest), 1, ...halves));
}

const countStrokes = ({ cues }: Stage) => sumBy(cues, cue => cue.strokes.length);

const separateStrokes = (cue: CuePlan): CuePlan[] =>
  cue.strokes.map(stroke => ({
    ...cue,
    strokes: [stroke],
    label: 'all',
    repeats: 1,
    check: undefined,
  }));
